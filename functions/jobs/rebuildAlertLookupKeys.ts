import { jobAlertSchema, listAlertLookupKeys } from '@garaa/domain/jobs/jobAlert';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';

/** Recomputes the `lookupKeys` of every alert from its filters. Safe to repeat. */
export function rebuildAlertLookupKeys(): Promise<void> {
  return forEachPage(firestore.collectionGroup('jobAlerts').select(), (page) =>
    // Read in the transaction, because a deleted alert's id is reused for the user's next alert.
    firestore.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...page.map(({ ref }) => ref))) {
        // A deleted or malformed alert does not parse, and is never matched.
        const alert = jobAlertSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data;
        if (!alert) continue;
        transaction.update(snapshot.ref, {
          lookupKeys: listAlertLookupKeys(alert, alert.matchLevel),
        });
      }
    }),
  );
}
