import {
  applicationSchema,
  MAX_ATTEMPT_COUNT,
  type Application,
} from '@garaa/domain/applications/application';
import { ACTIVE_STAGES } from '@garaa/domain/applications/stages';
import {
  collection,
  limit,
  query,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import { fetchCount, parseDocument } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { buildPageQuery, fetchPage, type Page, type PageCursor } from '../core/pages';
import { watchSnapshots, type Watch } from '../core/watch';

export const OWN_APPLICATION_PAGE_SIZE = 50;

const PAGE_OPTIONS = { orderField: 'updatedAt', pageSize: OWN_APPLICATION_PAGE_SIZE };

function buildOwnQuery(firebase: FirebaseHandles): Query {
  return query(
    collection(firebase.firestore, 'applications'),
    where('userId', '==', requireUserId(firebase)),
  );
}

function buildAttemptsQuery(firebase: FirebaseHandles, vacancyId: string): Query {
  return query(
    buildOwnQuery(firebase),
    where('vacancyId', '==', vacancyId),
    limit(MAX_ATTEMPT_COUNT),
  );
}

/** An application is not sent until the server has accepted it. */
function parseCommitted(snapshots: DocumentSnapshot[]): Application[] {
  return snapshots
    .filter((snapshot) => !snapshot.metadata.hasPendingWrites)
    .map((snapshot) => parseDocument(snapshot, applicationSchema));
}

function parseLatestAttempt(snapshots: DocumentSnapshot[]): Application | null {
  const attempts = parseCommitted(snapshots);
  return attempts.sort((left, right) => right.attemptNumber - left.attemptNumber)[0] ?? null;
}

export function watchLatestApplication(
  firebase: FirebaseHandles,
  vacancyId: string,
): Watch<Application | null> {
  return watchSnapshots(buildAttemptsQuery(firebase, vacancyId), ({ docs }) =>
    parseLatestAttempt(docs),
  );
}

/** Asks for a count, which unlike a document read ignores this phone's own pending writes. */
export async function hasActiveApplication(
  firebase: FirebaseHandles,
  vacancyId: string,
): Promise<boolean> {
  const active = query(
    buildAttemptsQuery(firebase, vacancyId),
    where('stage', 'in', ACTIVE_STAGES),
  );
  return (await fetchCount(active)) > 0;
}

/** The first page of `fetchOwnApplications`, live. Any stage change moves an application into it. */
export function watchRecentApplications(firebase: FirebaseHandles): Watch<Application[]> {
  return watchSnapshots(
    buildPageQuery(buildOwnQuery(firebase), { ...PAGE_OPTIONS, cursor: null }),
    ({ docs }) => parseCommitted(docs),
  );
}

export function fetchOwnApplications(
  firebase: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<Application>> {
  return fetchPage(buildOwnQuery(firebase), applicationSchema, { ...PAGE_OPTIONS, cursor });
}
