import { AppError } from '@garaa/domain/common/errors';
import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import {
  ALERT_IDS,
  buildNewAlert,
  haveSameFilters,
  jobAlertSchema,
  MAX_ALERT_COUNT,
  type JobAlert,
} from '@garaa/domain/jobs/jobAlert';
import type { MatchLevel } from '@garaa/domain/search/wordMatcher';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  type CollectionReference,
} from 'firebase/firestore';
import { fetchDocuments } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

function getAlertsReference(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'jobAlerts');
}

/** Newest first. */
export function fetchJobAlerts(firebase: FirebaseHandles): Promise<JobAlert[]> {
  return fetchDocuments(
    query(getAlertsReference(firebase), orderBy('createdAt', 'desc'), limit(MAX_ALERT_COUNT)),
    jobAlertSchema,
  );
}

export function setJobAlertActive(
  firebase: FirebaseHandles,
  alertId: string,
  active: boolean,
): Promise<void> {
  return updateDoc(doc(getAlertsReference(firebase), alertId), { active });
}

/** An alert with the same filters is resumed instead, so a retry leaves one. */
export async function createJobAlert(
  firebase: FirebaseHandles,
  filters: VacancyFilters,
  matchLevel: MatchLevel,
): Promise<void> {
  const alerts = await fetchJobAlerts(firebase);
  const duplicate = alerts.find((alert) => haveSameFilters(alert, filters));
  if (duplicate) return setJobAlertActive(firebase, duplicate.id, true);

  const freeId = ALERT_IDS.find((id) => alerts.every((alert) => alert.id !== id));
  if (freeId === undefined)
    throw new AppError(
      'alert_limit_reached',
      `All of MAX_ALERT_COUNT=${MAX_ALERT_COUNT} ids are in use`,
    );
  return setDoc(doc(getAlertsReference(firebase), freeId), {
    ...buildNewAlert(filters, matchLevel),
    createdAt: serverTimestamp(),
  });
}

export function deleteJobAlert(firebase: FirebaseHandles, alertId: string): Promise<void> {
  return deleteDoc(doc(getAlertsReference(firebase), alertId));
}
