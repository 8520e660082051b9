import { foldQuery } from '@garaa/domain/search/fold';
import { z } from 'zod';
import { useStoredValue } from '../core/useStoredValue';

const MAX_RECENT_SEARCH_COUNT = 8;
const recentSearchesSchema = z.array(z.string());

interface RecentSearches {
  /** Newest first. */
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
}

export function useRecentSearches(): RecentSearches {
  const { value, setValue } = useStoredValue('recentJobSearches', recentSearchesSchema);
  const queries = value ?? [];

  function storeQueries(nextQueries: string[]): void {
    // With storage full the list stays in memory, which is enough for a history.
    setValue(nextQueries).catch(() => undefined);
  }

  return {
    queries,
    addQuery(query) {
      const key = foldQuery(query).join();
      if (key === '') return;
      const otherQueries = queries.filter((other) => foldQuery(other).join() !== key);
      storeQueries([query.trim(), ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearQueries: () => storeQueries([]),
  };
}
