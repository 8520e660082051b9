import {
  MAX_SHARD_COUNT,
  shardDocumentSchema,
  VACANCY_INDEX_COLLECTION,
} from '@garaa/domain/jobs/shardFormat';
import { vacancySummarySchema, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import {
  collection,
  limit,
  query,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import { fetchDocuments, fetchSnapshots, parseDocument } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { buildPageQuery, getPageCursor, type PageCursor } from '../core/pages';
import { watchSnapshots, type Watch } from '../core/watch';
import { getVacanciesReference } from './vacancies';

const CHANGE_PAGE_SIZE = 200;

/** How far the changes have been read: past the shards' watermark, then past `cursor`. */
export interface ChangePosition {
  watermarkMs: number;
  cursor: PageCursor | null;
}

export interface ChangePage {
  vacancies: VacancySummary[];
  /** The cursor of the page's last vacancy; null for an empty page. */
  cursor: PageCursor | null;
  isFull: boolean;
}

/** Empty until the server's first build. */
export async function fetchShardPayloads({ firestore }: FirebaseHandles): Promise<string[]> {
  const shardsQuery = query(
    collection(firestore, VACANCY_INDEX_COLLECTION),
    limit(MAX_SHARD_COUNT),
  );
  return (await fetchDocuments(shardsQuery, shardDocumentSchema)).map(({ payload }) => payload);
}

function buildChangeQuery(
  firebase: FirebaseHandles,
  { watermarkMs, cursor }: ChangePosition,
): Query {
  return buildPageQuery(
    query(
      getVacanciesReference(firebase),
      where('updatedAt', '>', Timestamp.fromMillis(watermarkMs)),
    ),
    { orderField: 'updatedAt', direction: 'asc', cursor, pageSize: CHANGE_PAGE_SIZE },
  );
}

function toChangePage(snapshots: DocumentSnapshot[]): ChangePage {
  const lastSnapshot = snapshots.at(-1);
  return {
    vacancies: snapshots.map((snapshot) => parseDocument(snapshot, vacancySummarySchema)),
    cursor: lastSnapshot ? getPageCursor(lastSnapshot, 'updatedAt') : null,
    isFull: snapshots.length === CHANGE_PAGE_SIZE,
  };
}

export async function fetchChangePage(
  firebase: FirebaseHandles,
  position: ChangePosition,
): Promise<ChangePage> {
  return toChangePage(await fetchSnapshots(buildChangeQuery(firebase, position)));
}

/** Emits the whole page after `position` each time it changes. A full page receives nothing newer. */
export function watchChangePage(
  firebase: FirebaseHandles,
  position: ChangePosition,
): Watch<ChangePage> {
  return watchSnapshots(buildChangeQuery(firebase, position), ({ docs }) => toChangePage(docs));
}
