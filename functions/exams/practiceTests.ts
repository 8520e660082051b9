import { AppError } from '@garaa/domain/common/errors';
import { paperSchema } from '@garaa/domain/exams/paper';
import { practiceTestSchema, type PracticeTest } from '@garaa/domain/exams/practiceTest';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument, requireDocument } from '../core/documents';
import { hashToId } from '../core/hash';

// Leaves room for field names and overhead within Firestore's 1 MiB document limit.
const MAX_TEST_BYTES = 800_000;

function getPaperReference(lessonId: string): DocumentReference {
  return firestore.doc(`testPapers/${lessonId}`);
}

function getVersionReference(lessonId: string, version: string): DocumentReference {
  return getPaperReference(lessonId).collection('versions').doc(version);
}

/** The version that new attempts use, or null if the lesson has no test. */
export async function findCurrentVersion(
  lessonId: string,
  transaction?: Transaction,
): Promise<string | null> {
  const paper = await findDocument(
    getPaperReference(lessonId),
    paperSchema.pick({ version: true }),
    transaction,
  );
  return paper?.version ?? null;
}

/** One version of a test with its answer keys. */
export function requirePracticeTest(lessonId: string, version: string): Promise<PracticeTest> {
  return requireDocument(getVersionReference(lessonId, version), practiceTestSchema);
}

/**
 * Makes `test` the lesson's current paper and returns its version. Earlier versions stay, because
 * attempts in progress are scored, and past attempts reviewed, against the version they used.
 */
export function writePracticeTest(
  transaction: Transaction,
  lessonId: string,
  test: PracticeTest,
): string {
  const serializedTest = JSON.stringify(test);
  const byteCount = Buffer.byteLength(serializedTest);
  if (byteCount > MAX_TEST_BYTES) {
    throw new AppError('test_too_large', `Test byteCount=${byteCount} max=${MAX_TEST_BYTES}`);
  }
  const version = hashToId(serializedTest);
  transaction.set(getVersionReference(lessonId, version), test);
  transaction.set(getPaperReference(lessonId), paperSchema.parse({ ...test, version }));
  return version;
}

export function storePracticeTest(lessonId: string, test: PracticeTest): Promise<string> {
  return firestore.runTransaction(async (transaction) =>
    writePracticeTest(transaction, lessonId, test),
  );
}
