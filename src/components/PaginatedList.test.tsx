import { AppError } from '@garaa/domain/common/errors';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppText } from './AppText';
import { PaginatedList } from './PaginatedList';
import type { PaginatedQueryState } from './queryState';

const timeoutError = new AppError('timeout', 'Timed out');

function renderList(
  overrides: Partial<PaginatedQueryState> & { data?: string[] },
  hasDeferredRows = false,
) {
  return renderAsync(
    <PaginatedList
      query={{
        data: undefined,
        error: null,
        fetchStatus: 'idle',
        refetch: jest.fn(),
        ...overrides,
      }}
      items={overrides.data ?? []}
      keyExtractor={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
      hasDeferredRows={hasDeferredRows}
      empty={<AppText>Хоосон</AppText>}
    />,
  );
}

test('shows a skeleton during the first fetch', async () => {
  await renderList({ fetchStatus: 'fetching' });
  expect(screen.getByLabelText('Ачаалж байна')).toBeOnTheScreen();
});

test('shows the empty element for an empty result', async () => {
  await renderList({ data: [] });
  expect(screen.getByText('Хоосон')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  await renderList({ fetchStatus: 'paused' });
  expect(screen.getByText('Интернэт холболт алга')).toBeOnTheScreen();
});

test('refetches from the error state', async () => {
  const refetch = jest.fn();
  await renderList({ error: timeoutError, refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Дахин оролдох' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached items after a failed refetch', async () => {
  await renderList({ data: ['Бариста'], error: timeoutError });
  expect(screen.getByText('Бариста')).toBeOnTheScreen();
});

test('hides cached items once access is denied', async () => {
  await renderList({ data: ['Бариста'], error: new AppError('forbidden', 'Denied') });
  expect(screen.queryByText('Бариста')).toBeNull();
});

test('retries a failed next page from the footer', async () => {
  const fetchNextPage = jest.fn();
  await renderList({
    data: ['Бариста'],
    error: timeoutError,
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Дахин оролдох' }));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('mounts the deferred rows after the first render', async () => {
  await renderList({ data: ['Бариста', 'Зөөгч', 'Тогооч'] }, true);
  expect(await screen.findByText('Тогооч')).toBeOnTheScreen();
});

test('does not take the rows of the first frame for the end of the list', async () => {
  const fetchNextPage = jest.fn();
  const data = Array.from({ length: 200 }, (_, index) => `Мөр ${index}`);
  await renderList({ data, hasNextPage: true, fetchNextPage }, true);
  await screen.findByText('Мөр 2');
  expect(fetchNextPage).not.toHaveBeenCalled();
});
