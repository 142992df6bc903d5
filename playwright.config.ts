import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';
import { PREVIEW_SERVER_ARGUMENTS, PREVIEW_URL } from './dev/previewServer';

/** Set to test against a running `npm run dev` instead of a fresh optimised build. */
const runningAppUrl = process.env.DAYTIDE_APP_URL;
const baseURL = runningAppUrl ?? PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screens', testMatch: '*.screens.ts' },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm run -s build:preview && sirv ${PREVIEW_SERVER_ARGUMENTS.join(' ')}`,
        url: baseURL,
        timeout: 900_000,
      },
});
