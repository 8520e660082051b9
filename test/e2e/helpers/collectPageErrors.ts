import type { ConsoleMessage, Page } from '@playwright/test';
import { FIRESTORE_EMULATOR_URL } from '../../../dev/emulators/addresses';
import { API_URL } from './callables';

/**
 * Chromium itself logs every failed request. A callable's refusal is an HTTP error status that the
 * app handles, and Firestore's channel requests fail whenever a stream is closed.
 */
function isHandledRequestFailure(message: ConsoleMessage) {
  const { url } = message.location();
  const isAbortedByTest = message.text().includes('net::ERR_FAILED');
  return (
    message.text().startsWith('Failed to load resource') &&
    (url === API_URL || url.startsWith(FIRESTORE_EMULATOR_URL) || isAbortedByTest)
  );
}

export function collectPageErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' || isHandledRequestFailure(message)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
}
