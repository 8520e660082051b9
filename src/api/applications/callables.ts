import {
  changeStageContract,
  closeVacancyContract,
  openApplicationContract,
  withdrawApplicationContract,
  type ApplicantDetails,
  type ChangeStageInput,
  type CloseVacancyInput,
} from '@garaa/domain/applications/contracts';
import { invokeCallable } from '../core/callables';
import type { FirebaseHandles } from '../core/firebase';

export function openApplication(
  firebase: FirebaseHandles,
  applicationId: string,
): Promise<ApplicantDetails> {
  return invokeCallable(firebase, openApplicationContract, { applicationId });
}

export function changeStage(firebase: FirebaseHandles, input: ChangeStageInput): Promise<null> {
  return invokeCallable(firebase, changeStageContract, input);
}

export function withdrawApplication(
  firebase: FirebaseHandles,
  applicationId: string,
): Promise<null> {
  return invokeCallable(firebase, withdrawApplicationContract, { applicationId });
}

export function closeVacancy(
  firebase: FirebaseHandles,
  input: CloseVacancyInput,
): Promise<{ rejectedCount: number }> {
  return invokeCallable(firebase, closeVacancyContract, input);
}
