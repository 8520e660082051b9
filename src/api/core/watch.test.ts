import { withResubscription } from './watch';

jest.mock('firebase/firestore', () => ({}));

function startWatch() {
  const subscriptions = [];
  const stop = withResubscription((onData, onError) => {
    subscriptions.push({ onData, onError, startedAtMs: Date.now() });
    return () => undefined;
  })(jest.fn(), jest.fn());
  const failAndWait = () => {
    subscriptions.at(-1).onError(new Error('unavailable'));
    jest.runAllTimers();
  };
  return { subscriptions, stop, failAndWait };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('doubles the delay after each consecutive error', () => {
  const { subscriptions, failAndWait } = startWatch();
  [1, 2, 3].forEach(failAndWait);
  expect(subscriptions.map(({ startedAtMs }) => startedAtMs)).toEqual([0, 1000, 3000, 7000]);
});

it('resets the delay once data arrives', () => {
  const { subscriptions, failAndWait } = startWatch();
  failAndWait();
  subscriptions[1].onData('data');
  failAndWait();
  expect(subscriptions[2].startedAtMs).toBe(2000);
});

it('does not resubscribe after being stopped during the delay', () => {
  const { subscriptions, stop } = startWatch();
  subscriptions[0].onError(new Error('unavailable'));
  stop();
  jest.runAllTimers();
  expect(subscriptions).toHaveLength(1);
});
