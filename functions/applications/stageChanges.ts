import { getStageHistory, type Application } from '@garaa/domain/applications/application';
import {
  applyStageChange,
  isChangeApplied,
  type StageChange,
} from '@garaa/domain/applications/stageChange';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { refreshApplicantCounts } from './applicantCounts';
import { getApplicationReference, requireApplication } from './applications';
import { notifyOtherParty } from './notifyOtherParty';
import { refreshResponseMetrics } from './responseMetrics';

/** Writes the stage and its history entry. `application` must have been read in `transaction`. */
export function writeStageChange(
  transaction: Transaction,
  application: Application,
  change: StageChange,
): Application {
  const fields = applyStageChange(application, change, Date.now());
  transaction.update(getApplicationReference(application.id), {
    ...fields,
    updatedAt: Timestamp.fromMillis(fields.updatedAt),
  });
  return { ...application, ...fields };
}

/** Notifies and recounts after the application's latest change. Safe to repeat. */
export async function publishStageChange(application: Application): Promise<void> {
  const changedStages = getStageHistory(application)
    .slice(-2)
    .map(({ stage }) => stage);
  await Promise.all([
    notifyOtherParty(application),
    refreshApplicantCounts(application, changedStages),
    changedStages.includes('submitted') && refreshResponseMetrics(application.companyId),
  ]);
}

/** Repeating a change writes no second entry. `onStageChanged` notifies and recounts. */
export function commitStageChange(applicationId: string, change: StageChange): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const application = await requireApplication(applicationId, transaction);
    if (!isChangeApplied(application, change)) writeStageChange(transaction, application, change);
  });
}
