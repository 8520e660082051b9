import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type OrderByDirection,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { fetchSnapshots, parseDocument } from './documents';

export const PAGE_SIZE = 20;

/** The position after a document. It is plain JSON, so that a cached list can go on paging. */
export interface PageCursor {
  value: string | number | { seconds: number; nanoseconds: number };
  id: string;
}

export interface Page<Item, Cursor = PageCursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface PageOptions {
  /** A timestamp, string or number field. The document id breaks ties. */
  orderField: string;
  direction?: OrderByDirection;
  cursor: PageCursor | null;
  pageSize?: number;
}

export function getPageCursor(snapshot: DocumentSnapshot, orderField: string): PageCursor {
  const value: Timestamp | string | number = snapshot.get(orderField, {
    serverTimestamps: 'estimate',
  });
  return {
    value:
      value instanceof Timestamp
        ? { seconds: value.seconds, nanoseconds: value.nanoseconds }
        : value,
    id: snapshot.id,
  };
}

export function buildPageQuery(
  source: Query,
  { orderField, direction = 'desc', cursor, pageSize = PAGE_SIZE }: PageOptions,
): Query {
  const firstPageQuery = query(
    source,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    limit(pageSize),
  );
  if (!cursor) return firstPageQuery;
  const { value, id } = cursor;
  const fieldValue =
    typeof value === 'object' ? new Timestamp(value.seconds, value.nanoseconds) : value;
  return query(firstPageQuery, startAfter(fieldValue, id));
}

/** Reads one page of `source`, a collection query with filters but no order or limit. */
export async function fetchPage<Schema extends z.ZodType>(
  source: Query,
  schema: Schema,
  options: PageOptions,
): Promise<Page<z.output<Schema>>> {
  const snapshots = await fetchSnapshots(buildPageQuery(source, options));
  const lastOfFullPage = snapshots[(options.pageSize ?? PAGE_SIZE) - 1];
  return {
    items: snapshots.map((snapshot) => parseDocument(snapshot, schema)),
    nextCursor: lastOfFullPage ? getPageCursor(lastOfFullPage, options.orderField) : null,
  };
}
