import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refreshQueries } from './refreshQueries';

it('restarts a first load that began before the write', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce('after the write');
  const observer = new QueryObserver(queryClient, { queryKey: ['posts'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await refreshQueries(queryClient, ['posts']);

  expect(observer.getCurrentResult().data).toBe('after the write');
  unsubscribe();
});
