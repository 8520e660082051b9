import { renderHook } from '@testing-library/react-native';
import type { PaginatedQueryState } from './queryState';
import { useNextPageRequest } from './useNextPageRequest';

/** Requests the next page in `initialState`, and then lets the query become idle. */
function requestNextPage(initialState: Partial<PaginatedQueryState>) {
  const fetchNextPage = jest.fn();
  const idleQuery: PaginatedQueryState = {
    data: [],
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    hasNextPage: true,
    fetchNextPage,
  };
  const { result, rerender } = renderHook(useNextPageRequest, {
    initialProps: { ...idleQuery, ...initialState },
  });
  result.current();
  rerender(idleQuery);
  return fetchNextPage;
}

test('fetches the next page of an idle query', () => {
  expect(requestNextPage({})).toHaveBeenCalledTimes(1);
});

test('fetches a page that was requested during a refetch', () => {
  expect(requestNextPage({ fetchStatus: 'fetching' })).toHaveBeenCalledTimes(1);
});

test('ignores a request while the next page is loading', () => {
  const fetchNextPage = requestNextPage({ fetchStatus: 'fetching', isFetchingNextPage: true });
  expect(fetchNextPage).not.toHaveBeenCalled();
});
