import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/commands/findChromium';
import { EMULATOR_HOST } from './dev/emulators/addresses';
import { TEST_PREVIEW_PORT } from './dev/preview/address';

// `npm run test:e2e` and `npm run screenshots` serve the preview and start the emulators.
export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  // The tests share one seeded database.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${EMULATOR_HOST}:${TEST_PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'mn-MN',
    timezoneId: 'Asia/Ulaanbaatar',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-gpu',
      ],
    },
  },
});
