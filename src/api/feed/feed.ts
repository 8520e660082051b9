import { MAX_FILTER_VALUE_COUNT, splitIntoChunks } from '@garaa/domain/common/chunk';
import { FEED_VACANCY_MAX_AGE_MS, type FeedItem } from '@garaa/domain/feed/feedItem';
import { postSchema } from '@garaa/domain/feed/post';
import { isVacancyOpen, vacancySummarySchema } from '@garaa/domain/jobs/vacancy';
import { query, Timestamp, where, type DocumentSnapshot, type Query } from 'firebase/firestore';
import { fetchSnapshots, parseDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import {
  buildPageQuery,
  getPageCursor,
  PAGE_SIZE,
  type Page,
  type PageCursor,
} from '../core/pages';
import { getVacanciesReference } from '../jobs/vacancies';
import { fetchJoinedClubIds } from '../network/clubs';
import { fetchLikedPostIds, toViewedPost } from './likes';
import { getPostsReference } from './posts';

const ORDER_FIELD = 'createdAt';

export interface FeedCursor {
  position: PageCursor;
  /** Read with the first page, so that every page merges the same sources. */
  clubIds: string[];
}

function listSources(firebase: FirebaseHandles, clubIds: string[]): Query[] {
  const posts = getPostsReference(firebase);
  return [
    query(posts, where('clubId', '==', null)),
    query(
      getVacanciesReference(firebase),
      where('status', '==', 'open'),
      where(ORDER_FIELD, '>=', Timestamp.fromMillis(Date.now() - FEED_VACANCY_MAX_AGE_MS)),
    ),
    ...splitIntoChunks(clubIds, MAX_FILTER_VALUE_COUNT).map((chunk) =>
      query(posts, where('clubId', 'in', chunk)),
    ),
  ];
}

/** Firestore's own order, to the nanosecond: any other would make a shared cursor skip items. */
function compareNewestFirst(left: DocumentSnapshot, right: DocumentSnapshot): number {
  const leftTime: Timestamp = left.get(ORDER_FIELD);
  const rightTime: Timestamp = right.get(ORDER_FIELD);
  return (
    rightTime.seconds - leftTime.seconds ||
    rightTime.nanoseconds - leftTime.nanoseconds ||
    (left.id < right.id ? 1 : -1)
  );
}

function isPostSnapshot(snapshot: DocumentSnapshot): boolean {
  return snapshot.ref.parent.id === 'posts';
}

function toFeedItem(snapshot: DocumentSnapshot, likedPostIds: ReadonlySet<string>): FeedItem {
  return isPostSnapshot(snapshot)
    ? { kind: 'post', post: toViewedPost(parseDocument(snapshot, postSchema), likedPostIds) }
    : { kind: 'vacancy', vacancy: parseDocument(snapshot, vacancySummarySchema) };
}

/** Reads one page from each source after the same cursor, and keeps the newest page of them all. */
export async function fetchFeedPage(
  firebase: FirebaseHandles,
  cursor: FeedCursor | null,
): Promise<Page<FeedItem, FeedCursor>> {
  const clubIds = cursor?.clubIds ?? (await fetchJoinedClubIds(firebase));
  const pageOptions = { orderField: ORDER_FIELD, cursor: cursor?.position ?? null };
  const sourcePages = await Promise.all(
    listSources(firebase, clubIds).map((source) =>
      fetchSnapshots(buildPageQuery(source, pageOptions)),
    ),
  );
  const snapshots = sourcePages.flat().sort(compareNewestFirst).slice(0, PAGE_SIZE);
  const likedPostIds = await fetchLikedPostIds(
    firebase,
    snapshots.filter(isPostSnapshot).map(({ id }) => id),
  );
  const lastOfFullPage = snapshots[PAGE_SIZE - 1];
  return {
    items: snapshots
      .map((snapshot) => toFeedItem(snapshot, likedPostIds))
      .filter((item) => item.kind === 'post' || isVacancyOpen(item.vacancy, Date.now())),
    nextCursor: lastOfFullPage
      ? { position: getPageCursor(lastOfFullPage, ORDER_FIELD), clubIds }
      : null,
  };
}
