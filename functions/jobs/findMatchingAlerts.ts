import { MAX_FILTER_VALUE_COUNT, splitIntoChunks } from '@garaa/domain/common/chunk';
import { jobAlertSchema, listVacancyLookupKeys, type JobAlert } from '@garaa/domain/jobs/jobAlert';
import { matchesVacancy } from '@garaa/domain/jobs/matchesVacancy';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { accountSchema } from '@garaa/domain/users/account';
import { firestore } from '../core/admin';
import { findDocument, forEachPage } from '../core/documents';
import { getAccountReference } from '../users/users';

/** The active alerts that share a lookup key with `vacancy`, by their owner's id. */
export async function findCandidateAlerts(
  vacancy: VacancySummary,
): Promise<Map<string, JobAlert[]>> {
  const alertsByUserId = new Map<string, JobAlert[]>();
  for (const keys of splitIntoChunks(listVacancyLookupKeys(vacancy), MAX_FILTER_VALUE_COUNT)) {
    const query = firestore
      .collectionGroup('jobAlerts')
      .where('lookupKeys', 'array-contains-any', keys)
      .where('active', '==', true);
    await forEachPage(query, async (snapshots) => {
      for (const snapshot of snapshots) {
        const userId = snapshot.ref.parent.parent?.id;
        // Clients write alerts, and one that is malformed must not fail every other user's.
        const alert = jobAlertSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data;
        if (userId && alert)
          alertsByUserId.set(userId, [...(alertsByUserId.get(userId) ?? []), alert]);
      }
    });
  }
  return alertsByUserId;
}

/** Those of one user's `alerts` whose search would list `vacancy`. */
export async function filterMatchingAlerts(
  userId: string,
  alerts: JobAlert[],
  vacancy: VacancySummary,
): Promise<JobAlert[]> {
  const account = alerts.some(({ fitsFreeTime }) => fitsFreeTime)
    ? await findDocument(getAccountReference(userId), accountSchema)
    : null;
  const context = { nowMs: Date.now(), availability: account?.availability ?? null };
  return alerts.filter((alert) => matchesVacancy(vacancy, alert, context, alert.matchLevel));
}
