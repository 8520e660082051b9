import { Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';
import { firestore } from './admin';

/**
 * Stores a value computed from a query in `field` of an existing document, but only if it was read
 * later than the stored one, so duplicate and reordered trigger deliveries agree.
 */
export async function storeAggregate(
  reference: DocumentReference,
  field: string,
  { value, readTime }: { value: unknown; readTime: Timestamp },
): Promise<void> {
  const readTimeField = `countedAt.${field}`;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedReadTime: unknown = snapshot.get(readTimeField);
    const isStale = storedReadTime instanceof Timestamp && storedReadTime >= readTime;
    if (!snapshot.exists || isStale) return;
    transaction.update(reference, { [field]: value, [readTimeField]: readTime });
  });
}

/** Recounts `query` into `field`. */
export async function storeCount(
  reference: DocumentReference,
  field: string,
  query: Query,
): Promise<void> {
  const aggregate = await query.count().get();
  await storeAggregate(reference, field, {
    value: aggregate.data().count,
    readTime: aggregate.readTime,
  });
}
