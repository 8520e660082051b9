import { withTimeout } from '@garaa/domain/common/async';
import { AppError } from '@garaa/domain/common/errors';
import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

// Every read here goes to the server: offline, `getDocs` succeeds with an empty result, which
// would replace a cached list.

export const REQUEST_TIMEOUT_MS = 15_000;

/** Parses the snapshot's fields together with its `id`. */
export function parseDocument<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

export async function fetchOptionalDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const snapshot = await withTimeout(getDocFromServer(reference), REQUEST_TIMEOUT_MS);
  return snapshot.exists() ? parseDocument(snapshot, schema) : null;
}

/** Rejects with `not_found` for a missing document. */
export async function fetchDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
): Promise<z.output<Schema>> {
  const document = await fetchOptionalDocument(reference, schema);
  if (document === null) throw new AppError('not_found', `No document at path=${reference.path}`);
  return document;
}

export async function fetchSnapshots(query: Query): Promise<DocumentSnapshot[]> {
  return (await withTimeout(getDocsFromServer(query), REQUEST_TIMEOUT_MS)).docs;
}

export async function fetchDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  return (await fetchSnapshots(query)).map((snapshot) => parseDocument(snapshot, schema));
}

export async function fetchCount(query: Query): Promise<number> {
  return (await withTimeout(getCountFromServer(query), REQUEST_TIMEOUT_MS)).data().count;
}
