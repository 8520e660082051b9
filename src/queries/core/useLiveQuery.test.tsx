import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useLiveQuery } from './useLiveQuery';

const QUERY_KEY = ['greeting'];

function renderCachedQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  queryClient.setQueryData(QUERY_KEY, 'cached');
  const stop = jest.fn();
  const watch = jest.fn(() => stop);
  const wrapper = ({ children }: PropsWithChildren) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const hook = renderHook(() => useLiveQuery({ queryKey: QUERY_KEY, createWatch: () => watch }), {
    wrapper,
  });
  return { ...hook, watch, stop };
}

const runNextTask = () => act(() => jest.advanceTimersByTimeAsync(0));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns cached data before it starts the listener', async () => {
  const { result, watch } = renderCachedQuery();
  expect(result.current.data).toBe('cached');
  expect(watch).not.toHaveBeenCalled();

  await runNextTask();
  expect(watch).toHaveBeenCalledTimes(1);
});

it('stops the listener on unmount', async () => {
  const { unmount, stop } = renderCachedQuery();
  await runNextTask();
  unmount();
  expect(stop).toHaveBeenCalledTimes(1);
});

it('starts no listener after an immediate unmount', async () => {
  const { unmount, watch } = renderCachedQuery();
  unmount();
  await runNextTask();
  expect(watch).not.toHaveBeenCalled();
});
