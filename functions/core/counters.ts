import { Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';
import { firestore } from './admin';

/**
 * Recounts `query` into `field` of an existing document. A count is stored only if it was read
 * later than the stored one, so duplicate and reordered trigger deliveries agree.
 */
export async function storeCount(
  reference: DocumentReference,
  field: string,
  query: Query,
): Promise<void> {
  const readTimeField = `countedAt.${field}`;
  const aggregate = await query.count().get();
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedReadTime: unknown = snapshot.get(readTimeField);
    const isStale = storedReadTime instanceof Timestamp && storedReadTime >= aggregate.readTime;
    if (!snapshot.exists || isStale) return;
    transaction.update(reference, {
      [field]: aggregate.data().count,
      [readTimeField]: aggregate.readTime,
    });
  });
}
