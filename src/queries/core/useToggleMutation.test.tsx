import { AppError } from '@garaa/domain/common/errors';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { showErrorToast } from '../../components/toast';
import { createQueryClient } from './createQueryClient';
import { useToggleMutation } from './useToggleMutation';

jest.mock('../../components/toast');
jest.mock('firebase/firestore', () => ({}));

function renderToggle(write) {
  const queryClient = createQueryClient({ reportError: jest.fn() });
  const state = { isOn: false };
  const { result } = renderHook(
    () =>
      useToggleMutation({
        getKey: (id) => id,
        updateCache: (_id, isOn) => (state.isOn = isOn),
        write,
      }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  return { state, pressToggle: () => result.current('post', !state.isOn) };
}

const advanceTime = (timeMs) => act(() => jest.advanceTimersByTimeAsync(timeMs));
const createSlowWrite = () => jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

it('changes the state before the write finishes', async () => {
  const { state, pressToggle } = renderToggle(createSlowWrite());
  pressToggle();
  await advanceTime(10);
  expect(state.isOn).toBe(true);
});

it('writes only the first and the last of ten fast presses', async () => {
  const write = createSlowWrite();
  const { pressToggle } = renderToggle(write);
  for (let index = 0; index < 10; index += 1) pressToggle();
  await advanceTime(1000);
  expect(write.mock.calls).toEqual([
    ['post', true],
    ['post', false],
  ]);
});

it('reverts when the write is refused', async () => {
  const { state, pressToggle } = renderToggle(() =>
    Promise.reject(new AppError('forbidden', 'denied')),
  );
  pressToggle();
  await advanceTime(10);
  expect(state.isOn).toBe(false);
});

it('reports a timeout after 15 s without an answer', async () => {
  renderToggle(() => new Promise(() => undefined)).pressToggle();
  await advanceTime(15_010);
  expect(showErrorToast).toHaveBeenLastCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('blocks the write with a toast while offline', async () => {
  onlineManager.setOnline(false);
  renderToggle(createSlowWrite()).pressToggle();
  await advanceTime(10);
  expect(showErrorToast).toHaveBeenLastCalledWith(expect.objectContaining({ code: 'offline' }));
});
