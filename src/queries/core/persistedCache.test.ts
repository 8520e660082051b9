import { AppError } from '@garaa/domain/common/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearOtherAccounts, createAccountStorage } from '../../storage/accountStorage';
import { createQueryClient } from './createQueryClient';
import { persistCache, restoreCache } from './persistedCache';

async function startClient(userId = 'anu') {
  const queryClient = createQueryClient({ reportError: jest.fn() });
  const storage = createAccountStorage(userId);
  await restoreCache(queryClient, storage);
  persistCache(queryClient, storage);
  return queryClient;
}

async function readAfterRestart(queryKey, userId = 'anu') {
  await jest.advanceTimersByTimeAsync(1000);
  return (await startClient(userId)).getQueryData(queryKey);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

it('restores a result after a restart', async () => {
  (await startClient()).setQueryData(['list'], [1, 2]);
  expect(await readAfterRestart(['list'])).toEqual([1, 2]);
});

it('stores a first result without delay', async () => {
  (await startClient()).setQueryData(['user'], 'Ану');
  await jest.advanceTimersByTimeAsync(0);
  expect((await startClient()).getQueryData(['user'])).toBe('Ану');
});

it("does not restore another account's result", async () => {
  (await startClient()).setQueryData(['list'], [1, 2]);
  expect(await readAfterRestart(['list'], 'bat')).toBeUndefined();
});

it('leaves nothing on the phone after sign-out', async () => {
  (await startClient()).setQueryData(['list'], [1, 2]);
  await jest.advanceTimersByTimeAsync(1000);
  await clearOtherAccounts(null);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('does not store a query that opts out', async () => {
  await (
    await startClient()
  ).fetchQuery({ queryKey: ['cv'], queryFn: () => 'private', meta: { isPersisted: false } });
  expect(await readAfterRestart(['cv'])).toBeUndefined();
});

it.each([
  ['unavailable', [1]],
  ['forbidden', undefined],
])('after a refetch fails as %s, restores %j', async (code, expectedData) => {
  const queryClient = await startClient();
  queryClient.setQueryData(['list'], [1]);
  await jest.advanceTimersByTimeAsync(1000);
  await queryClient.prefetchQuery({
    queryKey: ['list'],
    queryFn: () => Promise.reject(new AppError(code, 'refetch failed')),
    staleTime: 0,
    retry: false,
  });
  expect(await readAfterRestart(['list'])).toEqual(expectedData);
});

it('stores only the first two pages of a list', async () => {
  (await startClient()).setQueryData(['list'], { pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });
  expect(await readAfterRestart(['list'])).toEqual({ pages: [1, 2], pageParams: ['a', 'b'] });
});

it('drops a corrupt entry and keeps the others', async () => {
  (await startClient()).setQueryData(['list'], [1]);
  await AsyncStorage.setItem('account:anu:query:["other"]', '{"version":1,');
  expect(await readAfterRestart(['list'])).toEqual([1]);
});

it('keeps a result in memory when storage is full', async () => {
  const queryClient = await startClient();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  queryClient.setQueryData(['list'], [1]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(queryClient.getQueryData(['list'])).toEqual([1]);
});
