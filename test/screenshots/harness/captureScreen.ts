import type { Page } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/core/documents';
import { failCallable, holdCallable } from '../../e2e/helpers/callables';
import { goOffline } from '../../e2e/helpers/device';
import { expect, test, type OpenAppOptions } from '../../e2e/helpers/fixtures';
import { enlargeText } from './enlargeText';
import { holdReads } from './holdReads';
import { getSkeletons, waitUntilLoaded, waitUntilStable } from './waitUntilLoaded';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const COMPACT_VIEWPORT = { width: 360, height: 780 };
const SESSION_READ_PATTERN = /"documents":\["[^"]*\/documents\/users\/([^/"]+)"\]/;

interface ScreenSetup extends OpenAppOptions {
  /** Runs on the loaded screen: first the screen's, then the state's. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface ScreenState extends ScreenSetup {
  /** `loading` leaves the screen's reads unanswered, and `error` then fails them. */
  condition?: 'loading' | 'error' | 'offline';
  /** The collections that `loading` and `error` affect. By default, all but the session's user. */
  collections?: string[];
  /** The callables that `loading` and `error` affect, for a screen that reads through one. */
  callables?: string[];
}

interface Screen extends ScreenSetup {
  states: Record<string, ScreenState>;
}

export const LOADING = { condition: 'loading' } satisfies ScreenState;
export const ERROR = { condition: 'error' } satisfies ScreenState;
export const OFFLINE = { condition: 'offline' } satisfies ScreenState;

async function interceptReads(page: Page, state: ScreenState) {
  const { condition, collections, callables = [] } = state;
  if (condition !== 'loading' && condition !== 'error') return;
  if (condition === 'error') await page.clock.install();
  const interceptCallable = condition === 'loading' ? holdCallable : failCallable;
  await Promise.all(callables.map((name) => interceptCallable(page, name)));

  // The first user document that the app reads is the session's.
  let sessionUserId: string | undefined;
  await holdReads(page, (requestJson) => {
    if (collections) {
      return collections.some((name) =>
        new RegExp(`"${name}"|/${name}/[^/"]+"\\]`).test(requestJson),
      );
    }
    const userId = SESSION_READ_PATTERN.exec(requestJson)?.[1];
    sessionUserId ??= userId;
    return !userId || userId !== sessionUserId;
  });
}

async function reachState(page: Page, screen: Screen, state: ScreenState) {
  const hasHeldReads = state.condition === 'loading' || state.condition === 'error';
  for (const prepare of [screen.prepare, state.prepare]) {
    if (!prepare) continue;
    if (!hasHeldReads) await waitUntilLoaded(page);
    await prepare(page);
  }
  if (state.condition === 'loading') {
    await expect(getSkeletons(page), 'visible skeletons').not.toHaveCount(0);
    return waitUntilStable(page);
  }
  if (state.condition === 'error') {
    await waitUntilStable(page);
    await page.evaluate(() => window.preview.disconnectFirestore());
    // A listener never fails while disconnected; the app times it out.
    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  }
  await waitUntilLoaded(page);
  if (state.condition === 'offline') {
    await goOffline(page);
    await waitUntilStable(page);
  }
}

/**
 * Declares a test for each state, which writes screenshots/<screen>.<state>.png. The `default`
 * state also writes `dark`, `narrow` and `large-text`. A state's options override the screen's.
 */
export function captureScreen(screenName: string, screen: Screen) {
  for (const [stateName, state] of Object.entries(screen.states)) {
    test(`${screenName}.${stateName}`, async ({ openApp }) => {
      const options = { ...screen, ...state };
      const page = await openApp({
        ...options,
        async beforeLoad(newPage) {
          await interceptReads(newPage, state);
          await options.beforeLoad?.(newPage);
        },
      });
      const saveScreenshot = (name: string) =>
        page.screenshot({ path: `screenshots/${screenName}.${name}.png`, animations: 'disabled' });

      await reachState(page, screen, state);
      await saveScreenshot(stateName);
      if (stateName !== 'default') return;

      await page.emulateMedia({ colorScheme: 'dark' });
      await waitUntilLoaded(page);
      await saveScreenshot('dark');

      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(NARROW_VIEWPORT);
      await waitUntilLoaded(page);
      await saveScreenshot('narrow');

      await page.setViewportSize(COMPACT_VIEWPORT);
      await waitUntilLoaded(page);
      await enlargeText(page);
      await waitUntilStable(page);
      await saveScreenshot('large-text');
    });
  }
}
