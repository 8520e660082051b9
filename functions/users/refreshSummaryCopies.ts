import { DELETED_USER_SUMMARY, toUserSummary } from '@garaa/domain/users/user';
import { AREAS } from '../areas';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';
import { findUser } from './users';

/** Rewrites every stored copy of the user's summary; a deleted user's copies become anonymous. */
export async function refreshSummaryCopies(userId: string): Promise<void> {
  for (const { query, field } of AREAS.flatMap((area) => area.listSummaryCopies?.(userId) ?? [])) {
    // Reading the user in the transaction keeps a slow refresh from restoring an older name.
    await forEachPage(query, (snapshots) =>
      firestore.runTransaction(async (transaction) => {
        const summary = toUserSummary(
          (await findUser(userId, transaction)) ?? DELETED_USER_SUMMARY,
        );
        for (const snapshot of snapshots) transaction.update(snapshot.ref, { [field]: summary });
      }),
    );
  }
}
