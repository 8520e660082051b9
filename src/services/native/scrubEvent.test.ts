import { scrubEvent } from './scrubEvent';

function scrubException(exception) {
  return scrubEvent({ exception: { values: [exception] } }).exception.values[0];
}

test.each([
  ['GET https://host.example/media/key?token=1 failed', 'GET [url] failed'],
  ['Unknown email=anu@example.mn', 'Unknown email=[email]'],
  ['No document: users/Xk3PqLm9ZtR2vB7nYc4WdE8sHa1J', 'No document: users/[id]'],
  ['Invalid phone=+976 9911-2233', 'Invalid phone=[number]'],
  ['getLastNotificationResponse is undefined', 'getLastNotificationResponse is undefined'],
])('rewrites "%s" as "%s"', (value, expectedValue) => {
  expect(scrubException({ value }).value).toBe(expectedValue);
});

test('keeps the stack trace', () => {
  const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', colno: 1234567 }] };
  expect(scrubException({ value: 'Failure', stacktrace }).stacktrace).toEqual(stacktrace);
});

test('drops the user, request, extra data and breadcrumbs', () => {
  const event = {
    level: 'error',
    user: { id: 'u1' },
    request: { url: 'https://host.example' },
    extra: { text: 'Сайн уу' },
    breadcrumbs: [{ message: 'Ану' }],
  };
  expect(scrubEvent(event)).toEqual({ level: 'error' });
});
