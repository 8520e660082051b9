import { AppError } from '@garaa/domain/common/errors';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { firestore } from './admin';

const BATCH_SIZE = 200;

/** Parses the snapshot's fields together with its `id`. */
export function parseDocument<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export async function findDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseDocument(snapshot, schema) : null;
}

/** Like `findDocument`, but throws `not_found` for a missing document. */
export async function requireDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema>> {
  const document = await findDocument(reference, schema, transaction);
  if (document === null) throw new AppError('not_found', `No document at path=${reference.path}`);
  return document;
}

export async function findDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema>[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => parseDocument(snapshot, schema));
}

/** Passes every match of `query` to `handlePage`, one page at a time. */
export async function forEachPage(
  query: Query,
  handlePage: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(BATCH_SIZE).get();
  while (!page.empty) {
    await handlePage(page.docs);
    if (page.size < BATCH_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(BATCH_SIZE).get();
  }
}

/** Adds one write for every match of `query`, and commits them in batches. */
export function writeInBatches(
  query: Query,
  addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void,
): Promise<void> {
  return forEachPage(query, (snapshots) => {
    const batch = firestore.batch();
    for (const snapshot of snapshots) addWrite(batch, snapshot);
    return batch.commit();
  });
}

export function deleteDocuments(query: Query): Promise<void> {
  return writeInBatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}

const ALREADY_EXISTS_STATUS = 6;

/**
 * Creates the document unless it exists, and resolves with whether it did. The writes in `batch`
 * are committed only with it.
 */
export async function createOnce(
  reference: DocumentReference,
  data: object,
  batch = firestore.batch(),
): Promise<boolean> {
  try {
    await batch.create(reference, data).commit();
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === ALREADY_EXISTS_STATUS)
      return false;
    throw error;
  }
}
