import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deliverPendingPushes } from '../push/deliverPendingPushes';
import { registerPushTask } from './registerPushTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('../push/deliverPendingPushes', () => ({ deliverPendingPushes: jest.fn() }));

const services = { firebase: {}, localNotifier: {}, crashReporter: { reportError: jest.fn() } };

function runTask() {
  registerPushTask(services);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

beforeEach(() => jest.clearAllMocks());

test('schedules the task at a 15-minute interval', () => {
  registerPushTask(services);
  expect(registerTaskAsync).toHaveBeenCalledWith('deliver-pending-pushes', { minimumInterval: 15 });
});

test('succeeds once the pushes are delivered', async () => {
  expect(await runTask()).toBe('success');
});

test('fails when delivery fails', async () => {
  jest.mocked(deliverPendingPushes).mockRejectedValueOnce({ code: 'unavailable' });
  expect(await runTask()).toBe('failed');
});

test.each([
  ['a lost connection', { code: 'unavailable' }, 0],
  ['an unexpected error', new TypeError('Failure'), 1],
])('sends a crash report only if needed: %s', async (_description, error, expectedReportCount) => {
  jest.mocked(deliverPendingPushes).mockRejectedValueOnce(error);
  await runTask();
  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(expectedReportCount);
});
