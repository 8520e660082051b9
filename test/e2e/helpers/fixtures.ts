import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Switches } from '../../../dev/preview/switches';
import type { TestAccountName } from '../../../dev/testAccounts';
import { collectPageErrors } from './collectPageErrors';

export interface OpenAppOptions {
  /** Null or omitted, with no `userId`, opens the app signed out. */
  account?: TestAccountName | null;
  /** Any seeded user; takes precedence over `account`. */
  userId?: string;
  /** A deep-link path such as `/jobs/abc`. */
  path?: string;
  switches?: Partial<Switches>;
  /** Runs before the app loads, to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

export function buildAppUrl(
  { account, userId, path = '/', switches }: OpenAppOptions,
  baseUrl?: string,
) {
  const url = new URL(path, baseUrl);
  const parameters = { panel: false, ...switches, ...(userId ? { userId } : { account }) };
  for (const [name, value] of Object.entries(parameters)) {
    if (value != null) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** `openApp` gives each call its own browser context. A console or page error fails the test. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provideFixture(async (options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectPageErrors(page, errors);
      await options.beforeLoad?.(page);
      await page.goto(buildAppUrl(options, baseURL));
      await page.waitForFunction(() => document.getElementById('root')?.innerText);
      return page;
    });

    const errorsBeforeClosing = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorsBeforeClosing, 'console and page errors').toEqual([]);
  },
});

export { expect };
