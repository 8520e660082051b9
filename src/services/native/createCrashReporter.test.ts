import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter';
import { scrubEvent } from './scrubEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

test('starts Sentry without personal data or breadcrumbs', () => {
  createCrashReporter(DSN);
  expect(jest.mocked(Sentry.init).mock.lastCall[0]).toMatchObject({
    dsn: DSN,
    enabled: true,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
});

test('disables Sentry without a DSN', () => {
  createCrashReporter(undefined);
  expect(jest.mocked(Sentry.init).mock.lastCall[0].enabled).toBe(false);
});

test('passes a reported error to Sentry', () => {
  const error = new Error('Failure');
  createCrashReporter(DSN).reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
