import { applicationSchema } from '@garaa/domain/applications/application';
import { closeVacancyContract } from '@garaa/domain/applications/contracts';
import { ACTIVE_STAGES, canChangeStage } from '@garaa/domain/applications/stages';
import { HOUR_MS } from '@garaa/domain/common/dates';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { setVacancyStatus } from '../companies/setVacancyStatus';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { forEachPage, parseDocument } from '../core/documents';
import { requireCompanyMember } from '../users/users';
import { refreshApplicantCounts } from './applicantCounts';
import { getApplicationCollection, getApplicationReference, requireVacancy } from './applications';
import { notifyOtherParty } from './notifyOtherParty';
import { writeStageChange } from './stageChanges';

/** Skips any application that has reached a final stage since it was listed. */
function rejectPage(references: DocumentReference[], note: string): Promise<number> {
  return firestore.runTransaction(async (transaction) => {
    const unanswered = (await transaction.getAll(...references))
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => parseDocument(snapshot, applicationSchema))
      .filter(({ stage }) => canChangeStage(stage, 'rejected', 'closing'));
    for (const application of unanswered) {
      writeStageChange(transaction, application, { stage: 'rejected', cause: 'closing', note });
      transaction.update(getApplicationReference(application.id), { isNotificationPending: true });
    }
    return unanswered.length;
  });
}

/** `isNotificationPending` is committed with a rejection, so an interrupted call loses nobody. */
function sendPendingNotifications(vacancyId: string): Promise<void> {
  const pending = getApplicationCollection()
    .where('vacancyId', '==', vacancyId)
    .where('isNotificationPending', '==', true);
  return forEachPage(pending, async (snapshots) => {
    const applications = snapshots.map((snapshot) => parseDocument(snapshot, applicationSchema));
    await Promise.all(applications.map(notifyOtherParty));
    const batch = firestore.batch();
    for (const { ref } of snapshots)
      batch.update(ref, { isNotificationPending: FieldValue.delete() });
    await batch.commit();
  });
}

async function rejectUnanswered(vacancyId: string, note: string): Promise<number> {
  const unanswered = getApplicationCollection()
    .where('vacancyId', '==', vacancyId)
    .where('stage', 'in', ACTIVE_STAGES)
    .select();
  let rejectedCount = 0;
  await forEachPage(unanswered, async (snapshots) => {
    const references = snapshots.map(({ ref }) => ref);
    rejectedCount += await rejectPage(references, note);
  });
  return rejectedCount;
}

/** Safe to repeat: a later call rejects and notifies only those whom an earlier one left. */
export const closeVacancy = defineCallable(
  closeVacancyContract,
  { roles: ['employer'], rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ vacancyId, rejectionNote }, user) => {
    const { companyId, status } = await requireVacancy(vacancyId);
    requireCompanyMember(user, companyId);
    // Closing comes first, so that no application arrives after the rejections.
    if (status === 'open') await setVacancyStatus(vacancyId, 'closed');
    if (rejectionNote === null) return { rejectedCount: 0 };

    const rejectedCount = await rejectUnanswered(vacancyId, rejectionNote);
    await sendPendingNotifications(vacancyId);
    // Last, so that after an interruption the applicant list still offers to answer everyone.
    await refreshApplicantCounts({ companyId, vacancyId }, ['rejected', ...ACTIVE_STAGES]);
    return { rejectedCount };
  },
);
