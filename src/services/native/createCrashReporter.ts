import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types';
import { scrubEvent } from './scrubEvent';

/** Starts Sentry, which then also reports uncaught errors. Nothing is sent without `dsn`. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: dsn !== undefined,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and console output, and a native crash bypasses `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
