import type { ChangeStageInput, CloseVacancyInput } from '@garaa/domain/applications/contracts';
import { MINUTE_MS } from '@garaa/domain/common/dates';
import { changeStage, closeVacancy, withdrawApplication } from '../../api/applications/callables';
import { submitApplication, type ApplicationDraft } from '../../api/applications/submitApplication';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { FEED_KEY } from '../feed/postCache';
import { VACANCIES_KEY } from '../jobs/vacancies';
import { APPLICANTS_KEY } from './applicants';

export function useApplyMutation(): AppMutation<ApplicationDraft, void> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  return useAppMutation({
    mutationFn: (draft: ApplicationDraft) => submitApplication(firebase, user, draft),
  });
}

export function useWithdrawMutation(): AppMutation<string, null> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (applicationId: string) => withdrawApplication(firebase, applicationId),
  });
}

export function useChangeStageMutation(): AppMutation<ChangeStageInput, null> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (input: ChangeStageInput) => changeStage(firebase, input),
    invalidates: [APPLICANTS_KEY],
  });
}

export function useCloseVacancyMutation(): AppMutation<
  CloseVacancyInput,
  { rejectedCount: number }
> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (input: CloseVacancyInput) => closeVacancy(firebase, input),
    invalidates: [VACANCIES_KEY, FEED_KEY],
    // Rejecting and notifying a thousand applicants outlasts the default timeout.
    timeoutMs: MINUTE_MS,
  });
}
