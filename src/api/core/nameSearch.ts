import { matchesText } from '@garaa/domain/search/matchesText';
import { getNameQueryKey } from '@garaa/domain/search/nameKeys';
import { query, where, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import { fetchPage, type Page, type PageOptions } from './pages';

const MAX_SCANNED_PAGE_COUNT = 5;

interface NameSearchOptions<Item> extends PageOptions {
  text: string;
  getName: (item: Item) => string;
}

/** One page of the documents of `source` whose name matches `text`, found by their `nameKeys`. */
export async function fetchNameMatches<Schema extends z.ZodType>(
  source: Query,
  schema: Schema,
  { text, getName, ...pageOptions }: NameSearchOptions<z.output<Schema>>,
): Promise<Page<z.output<Schema>>> {
  const nameKey = getNameQueryKey(text);
  if (nameKey === null) return { items: [], nextCursor: null };
  const candidates = query(source, where('nameKeys', 'array-contains', nameKey));

  // Firestore matches one word, so a whole page can fail on the others.
  let { cursor } = pageOptions;
  for (let pageCount = 1; ; pageCount += 1) {
    const page = await fetchPage(candidates, schema, { ...pageOptions, cursor });
    const items = page.items.filter((item) => matchesText(text, getName(item)));
    cursor = page.nextCursor;
    if (items.length > 0 || !cursor || pageCount === MAX_SCANNED_PAGE_COUNT) {
      return { items, nextCursor: cursor };
    }
  }
}
