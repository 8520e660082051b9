import {
  accessRequestSchema,
  entitlementSchema,
  type AccessRequest,
  type AccessStatus,
} from '@garaa/domain/learning/access';
import { MAX_COURSE_COUNT } from '@garaa/domain/learning/course';
import { collection, limit, query, where } from 'firebase/firestore';
import { parseDocument } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { watchDocuments, watchSnapshots, type Watch } from '../core/watch';
import { getUserCollection } from './userCollection';

export function watchEntitledCourseIds(firebase: FirebaseHandles): Watch<string[]> {
  const entitlements = query(getUserCollection(firebase, 'entitlements'), limit(MAX_COURSE_COUNT));
  return watchSnapshots(entitlements, ({ docs }) =>
    docs.map((snapshot) => parseDocument(snapshot, entitlementSchema).courseId),
  );
}

export function watchOwnAccessRequests(firebase: FirebaseHandles): Watch<AccessRequest[]> {
  const requests = query(
    collection(firebase.firestore, 'accessRequests'),
    where('userId', '==', requireUserId(firebase)),
    limit(MAX_COURSE_COUNT),
  );
  return watchDocuments(requests, accessRequestSchema);
}

export function fetchAccessRequests(
  { firestore }: FirebaseHandles,
  status: AccessStatus,
  cursor: PageCursor | null,
): Promise<Page<AccessRequest>> {
  const requests = query(collection(firestore, 'accessRequests'), where('status', '==', status));
  return fetchPage(requests, accessRequestSchema, { orderField: 'updatedAt', cursor });
}
