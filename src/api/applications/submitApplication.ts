import { getApplicationId } from '@garaa/domain/applications/application';
import { buildNewApplication } from '@garaa/domain/applications/newApplication';
import { AppError } from '@garaa/domain/common/errors';
import { isVacancyOpen } from '@garaa/domain/jobs/vacancy';
import type { User } from '@garaa/domain/users/user';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { getErrorCode } from '../core/errors';
import type { FirebaseHandles } from '../core/firebase';
import { fetchVacancy } from '../jobs/vacancies';
import { fetchAccount } from '../users/users';
import { hasActiveApplication } from './ownApplications';

export interface ApplicationDraft {
  vacancyId: string;
  attemptNumber: number;
  /** Empty for none. */
  coverNote: string;
}

/** Creates the application. Repeating it succeeds and leaves the first one unchanged. */
export async function submitApplication(
  firebase: FirebaseHandles,
  user: User,
  { vacancyId, attemptNumber, coverNote }: ApplicationDraft,
): Promise<void> {
  // The rules compare the application's copy with the current vacancy, so a cached one will not do.
  const [vacancy, { availability }] = await Promise.all([
    fetchVacancy(firebase, vacancyId),
    fetchAccount(firebase),
  ]);
  const hasCoverNote = coverNote !== '';
  const applicationId = getApplicationId(vacancyId, user.id, attemptNumber);
  const reference = doc(firebase.firestore, 'applications', applicationId);
  const batch = writeBatch(firebase.firestore).set(reference, {
    ...buildNewApplication({ vacancy, user, availability, attemptNumber, hasCoverNote }),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
  if (hasCoverNote) batch.set(doc(reference, 'private', 'coverNote'), { text: coverNote });

  try {
    await batch.commit();
  } catch (error) {
    if (getErrorCode(error) !== 'forbidden') throw error;
    // A write that timed out may have committed since, and the rules refuse to overwrite it.
    if (await hasActiveApplication(firebase, vacancyId)) return;
    if (isVacancyOpen(vacancy, Date.now())) throw error;
    throw new AppError('application_vacancy_closed', `vacancyId=${vacancyId} is not open`);
  }
}
