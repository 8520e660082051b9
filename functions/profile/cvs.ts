import { cvEntrySchema, MAX_CV_ENTRY_COUNT, type CvEntry } from '@garaa/domain/profile/cv';
import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocuments } from '../core/documents';

export function getCvReference(userId: string): DocumentReference {
  return firestore.doc(`cvs/${userId}`);
}

/** Checks no visibility: the caller decides who may receive the entries. */
export function readCvEntries(userId: string): Promise<CvEntry[]> {
  const entries = getCvReference(userId).collection('entries').limit(MAX_CV_ENTRY_COUNT);
  return findDocuments(entries, cvEntrySchema);
}
