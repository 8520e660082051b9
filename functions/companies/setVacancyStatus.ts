import type { VacancyStatus } from '@garaa/domain/jobs/vacancy';
import { FieldValue } from 'firebase-admin/firestore';
import { getVacancyReference } from './references';

/** Checks no access. With `isClosedByModerator`, the company can never reopen the vacancy. */
export async function setVacancyStatus(
  vacancyId: string,
  status: VacancyStatus,
  moderation?: { isClosedByModerator: true },
): Promise<void> {
  await getVacancyReference(vacancyId).update({
    ...moderation,
    status,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
