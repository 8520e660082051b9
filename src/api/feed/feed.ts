import type { FeedItem } from '@garaa/domain/feed/feedItem';
import { isVacancyOpen } from '@garaa/domain/jobs/vacancy';
import type { FirebaseHandles } from '../core/firebase';
import { PAGE_SIZE, type Page } from '../core/pages';
import {
  fetchFeedSources,
  fetchSourceItems,
  type FeedPosition,
  type FeedSource,
  type PositionedItem,
} from './feedSources';

/** Up to 29 joined clubs there are two sources, which then read one page together. */
const BUFFER_SIZE = PAGE_SIZE / 2;

interface SourceReader {
  source: FeedSource;
  /** Items that were read and belong to a later page, newest first. */
  buffer: PositionedItem[];
  /** Of the last item that was read. */
  position: FeedPosition | null;
  isExhausted: boolean;
}

/** The sources are fixed by the first page, so that every page merges the same ones. */
export interface FeedCursor {
  readers: SourceReader[];
}

async function createReaders(firebase: FirebaseHandles): Promise<SourceReader[]> {
  const sources = await fetchFeedSources(firebase);
  return sources.map((source) => ({ source, buffer: [], position: null, isExhausted: false }));
}

async function fillBuffer(firebase: FirebaseHandles, reader: SourceReader): Promise<SourceReader> {
  const { source, buffer, position, isExhausted } = reader;
  const missingCount = BUFFER_SIZE - buffer.length;
  if (isExhausted || missingCount === 0) return reader;
  const items = await fetchSourceItems(firebase, source, position, missingCount);
  return {
    source,
    buffer: [...buffer, ...items],
    position: items.at(-1)?.position ?? position,
    isExhausted: items.length < missingCount,
  };
}

/** Firestore's own order, in which each source is read. */
function compareNewestFirst(left: PositionedItem, right: PositionedItem): number {
  const [leftTime, rightTime] = [left.position.value, right.position.value];
  return (
    rightTime.seconds - leftTime.seconds ||
    rightTime.nanoseconds - leftTime.nanoseconds ||
    (left.position.id < right.position.id ? 1 : -1)
  );
}

/** Merges the buffers until one runs out, since its source's next item may be the newest. */
function mergeBuffers(readers: SourceReader[]): PositionedItem[] {
  const items = readers.flatMap(({ buffer }) => buffer).sort(compareNewestFirst);
  const lastIndex = items.findIndex((item) =>
    readers.some(({ buffer, isExhausted }) => !isExhausted && buffer.at(-1) === item),
  );
  return lastIndex === -1 ? items : items.slice(0, lastIndex + 1);
}

/** A k-way merge of the sources that reads each document once. */
export async function fetchFeedPage(
  firebase: FirebaseHandles,
  cursor: FeedCursor | null,
): Promise<Page<FeedItem, FeedCursor>> {
  const previousReaders = cursor?.readers ?? (await createReaders(firebase));
  const readers = await Promise.all(previousReaders.map((reader) => fillBuffer(firebase, reader)));
  const items = mergeBuffers(readers);
  const nextReaders = readers.map((reader) => ({
    ...reader,
    buffer: reader.buffer.filter((item) => !items.includes(item)),
  }));
  return {
    items: items.filter((item) => item.kind === 'post' || isVacancyOpen(item.vacancy, Date.now())),
    nextCursor: readers.every(({ isExhausted }) => isExhausted) ? null : { readers: nextReaders },
  };
}
