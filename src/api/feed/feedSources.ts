import { MAX_FILTER_VALUE_COUNT, splitIntoChunks } from '@garaa/domain/common/chunk';
import { FEED_VACANCY_MAX_AGE_MS, type FeedItem } from '@garaa/domain/feed/feedItem';
import { postSchema } from '@garaa/domain/feed/post';
import { vacancySummarySchema } from '@garaa/domain/jobs/vacancy';
import { or, query, Timestamp, where, type DocumentSnapshot, type Query } from 'firebase/firestore';
import { fetchSnapshots, parseDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { buildPageQuery } from '../core/pages';
import { getVacanciesReference } from '../jobs/vacancies';
import { fetchJoinedClubIds } from '../network/clubs';
import { fetchLikedPostIds, toViewedPost } from './likes';
import { getPostsReference } from './posts';

const ORDER_FIELD = 'createdAt';

/** One query of the feed. A null in `clubIds` stands for the general posts. */
export type FeedSource = { kind: 'vacancy' } | { kind: 'post'; clubIds: (string | null)[] };

/** A document's `createdAt`, to the nanosecond, and its id. */
export interface FeedPosition {
  value: { seconds: number; nanoseconds: number };
  id: string;
}

export type PositionedItem = FeedItem & { position: FeedPosition };

export async function fetchFeedSources(firebase: FirebaseHandles): Promise<FeedSource[]> {
  const clubIds = [null, ...(await fetchJoinedClubIds(firebase))];
  const postSources = splitIntoChunks(clubIds, MAX_FILTER_VALUE_COUNT).map((chunk): FeedSource => ({
    kind: 'post',
    clubIds: chunk,
  }));
  return [{ kind: 'vacancy' }, ...postSources];
}

function buildSourceQuery(firebase: FirebaseHandles, source: FeedSource): Query {
  if (source.kind === 'post') {
    // An `in` filter never matches null.
    const clubFilters = source.clubIds.map((clubId) => where('clubId', '==', clubId));
    return query(getPostsReference(firebase), or(...clubFilters));
  }
  return query(
    getVacanciesReference(firebase),
    where('status', '==', 'open'),
    where(ORDER_FIELD, '>=', Timestamp.fromMillis(Date.now() - FEED_VACANCY_MAX_AGE_MS)),
  );
}

function getPosition(snapshot: DocumentSnapshot): FeedPosition {
  const { seconds, nanoseconds }: Timestamp = snapshot.get(ORDER_FIELD);
  return { value: { seconds, nanoseconds }, id: snapshot.id };
}

/** The source's next `pageSize` items after `cursor`, newest first. */
export async function fetchSourceItems(
  firebase: FirebaseHandles,
  source: FeedSource,
  cursor: FeedPosition | null,
  pageSize: number,
): Promise<PositionedItem[]> {
  const options = { orderField: ORDER_FIELD, cursor, pageSize };
  const snapshots = await fetchSnapshots(
    buildPageQuery(buildSourceQuery(firebase, source), options),
  );
  if (source.kind === 'vacancy') {
    return snapshots.map((snapshot) => ({
      kind: 'vacancy',
      vacancy: parseDocument(snapshot, vacancySummarySchema),
      position: getPosition(snapshot),
    }));
  }
  const likedPostIds = await fetchLikedPostIds(
    firebase,
    snapshots.map(({ id }) => id),
  );
  return snapshots.map((snapshot) => ({
    kind: 'post',
    post: toViewedPost(parseDocument(snapshot, postSchema), likedPostIds),
    position: getPosition(snapshot),
  }));
}
