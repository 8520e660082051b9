import { splitIntoChunks } from '@garaa/domain/common/chunk';
import { isPushDue, jobAlertSchema, type JobAlert } from '@garaa/domain/jobs/jobAlert';
import { vacancySummarySchema, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { getVacancyReference } from '../companies/references';
import { firestore, TRIGGER_OPTIONS } from '../core/admin';
import { findDocument, parseDocument } from '../core/documents';
import { pushService, storeNotification, type NewNotification } from '../notifications/pushService';
import { getUserReference } from '../users/users';
import { filterMatchingAlerts, findCandidateAlerts } from './findMatchingAlerts';

const CONCURRENT_USER_COUNT = 50;

/** Starts the hourly interval of each alert that is due, and resolves with whether any was. */
function claimPush(
  { id, recipientId }: NewNotification,
  alerts: JobAlert[],
  vacancyId: string,
): Promise<boolean> {
  const user = getUserReference(recipientId);
  return firestore.runTransaction(async (transaction) => {
    const [notification, ...snapshots] = await transaction.getAll(
      user.collection('notifications').doc(id),
      ...alerts.map((alert) => user.collection('jobAlerts').doc(alert.id)),
    );
    if (notification?.exists) return false;
    const dueSnapshots = snapshots.filter(
      (snapshot) =>
        snapshot.exists &&
        isPushDue(parseDocument(snapshot, jobAlertSchema), vacancyId, Date.now()),
    );
    for (const { ref } of dueSnapshots) {
      transaction.update(ref, {
        lastNotifiedAt: FieldValue.serverTimestamp(),
        lastNotifiedVacancyId: vacancyId,
      });
    }
    return dueSnapshots.length > 0;
  });
}

async function notifyUser(
  userId: string,
  candidates: JobAlert[],
  vacancy: VacancySummary,
): Promise<void> {
  const alerts = await filterMatchingAlerts(userId, candidates, vacancy);
  if (alerts.length === 0) return;
  const notification: NewNotification = {
    // One id for all of the user's alerts and every delivery of the event.
    id: `job_alert_${vacancy.id}`,
    recipientId: userId,
    kind: 'job_alert',
    actorId: null,
    actorName: vacancy.company.name,
    subject: vacancy.title,
    link: `jobs/${vacancy.id}`,
  };
  if (await claimPush(notification, alerts, vacancy.id)) await pushService.send(notification);
  else await storeNotification(notification);
}

/** Reads the vacancy anew, so that a late delivery does not announce one that has closed since. */
export async function sendJobAlerts(vacancyId: string): Promise<void> {
  const vacancy = await findDocument(getVacancyReference(vacancyId), vacancySummarySchema);
  if (vacancy?.status !== 'open') return;
  const candidates = [...(await findCandidateAlerts(vacancy))];
  for (const chunk of splitIntoChunks(candidates, CONCURRENT_USER_COUNT)) {
    await Promise.all(chunk.map(([userId, alerts]) => notifyUser(userId, alerts, vacancy)));
  }
}

export const onVacancyCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'vacancies/{vacancyId}', timeoutSeconds: 540 },
  ({ params }) => sendJobAlerts(params.vacancyId),
);
