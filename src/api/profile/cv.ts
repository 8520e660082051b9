import { cvEntrySchema, MAX_CV_ENTRY_COUNT, type CvEntry } from '@garaa/domain/profile/cv';
import {
  cvViewSchema,
  recordProfileCvViewContract,
  type CvView,
} from '@garaa/domain/profile/cvView';
import {
  collection,
  doc,
  limit,
  query,
  serverTimestamp,
  writeBatch,
  type DocumentReference,
  type WriteBatch,
} from 'firebase/firestore';
import { invokeCallable } from '../core/callables';
import { fetchDocuments } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';

function getOwnCvReference(firebase: FirebaseHandles): DocumentReference {
  return doc(firebase.firestore, 'cvs', requireUserId(firebase));
}

function getOwnEntryReference(firebase: FirebaseHandles, entryId: string): DocumentReference {
  return doc(getOwnCvReference(firebase), 'entries', entryId);
}

function createCvBatch(firebase: FirebaseHandles): WriteBatch {
  return writeBatch(firebase.firestore).update(getOwnCvReference(firebase), {
    updatedAt: serverTimestamp(),
  });
}

export function fetchCvEntries({ firestore }: FirebaseHandles, userId: string): Promise<CvEntry[]> {
  const entries = collection(firestore, 'cvs', userId, 'entries');
  return fetchDocuments(query(entries, limit(MAX_CV_ENTRY_COUNT)), cvEntrySchema);
}

export function saveCvEntry(firebase: FirebaseHandles, { id, ...fields }: CvEntry): Promise<void> {
  return createCvBatch(firebase).set(getOwnEntryReference(firebase, id), fields).commit();
}

export function deleteCvEntry(firebase: FirebaseHandles, entryId: string): Promise<void> {
  return createCvBatch(firebase).delete(getOwnEntryReference(firebase, entryId)).commit();
}

export function fetchCvViews(
  firebase: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<CvView>> {
  const views = collection(getOwnCvReference(firebase), 'views');
  return fetchPage(views, cvViewSchema, { orderField: 'viewedAt', cursor });
}

export function recordProfileCvView(firebase: FirebaseHandles, userId: string): Promise<null> {
  return invokeCallable(firebase, recordProfileCvViewContract, { userId });
}
