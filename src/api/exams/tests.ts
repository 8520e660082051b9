import { testAttemptSchema, type TestAttempt } from '@garaa/domain/exams/attempt';
import { paperSchema, type Paper } from '@garaa/domain/exams/paper';
import { collection, doc, query, where, type CollectionReference } from 'firebase/firestore';
import { fetchDocument } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';

function getAttemptCollection(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'testAttempts');
}

export function fetchPaper({ firestore }: FirebaseHandles, lessonId: string): Promise<Paper> {
  return fetchDocument(doc(firestore, 'testPapers', lessonId), paperSchema);
}

export function fetchAttempt(firebase: FirebaseHandles, attemptId: string): Promise<TestAttempt> {
  return fetchDocument(doc(getAttemptCollection(firebase), attemptId), testAttemptSchema);
}

export function fetchAttempts(
  firebase: FirebaseHandles,
  lessonId: string,
  cursor: PageCursor | null,
): Promise<Page<TestAttempt>> {
  return fetchPage(
    query(getAttemptCollection(firebase), where('lessonId', '==', lessonId)),
    testAttemptSchema,
    { orderField: 'finishedAt', cursor },
  );
}
