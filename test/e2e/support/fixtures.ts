import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { createAppDriver, type AppDriver } from '../../../dev/driver/appDriver';

// The browser logs each failed request itself, and React Native Web warns of its own deprecations.
const BROWSER_MESSAGES = /^Failed to load resource|props\.pointerEvents is deprecated/;

interface Fixtures {
  /** Console warnings and errors that the test provokes on purpose. */
  expectedConsoleMessage: RegExp | null;
  /** Console warnings, uncaught errors and foreign requests. Any of them fails the test. */
  violations: string[];
  app: AppDriver;
  /** A second phone. */
  otherApp: AppDriver;
}

async function watchContext(context: BrowserContext, violations: string[]) {
  context.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !BROWSER_MESSAGES.test(message.text())) violations.push(message.text());
  });
  context.on('weberror', (error) => violations.push(String(error.error())));
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (!['', 'localhost', LOOPBACK_HOST].includes(hostname))
      violations.push(`Request to ${request.url()}`);
  });
  // Against `npm run dev`, a saved file would otherwise reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
}

export const test = baseTest.extend<Fixtures>({
  expectedConsoleMessage: [null, { option: true }],
  violations: async ({ expectedConsoleMessage }, use) => {
    const violations: string[] = [];
    await use(violations);
    expect(violations.filter((text) => !expectedConsoleMessage?.test(text))).toEqual([]);
  },
  app: async ({ page, violations }, use) => {
    await watchContext(page.context(), violations);
    await use(createAppDriver(page));
  },
  otherApp: async ({ browser, violations }, use) => {
    const context = await browser.newContext();
    await watchContext(context, violations);
    await use(createAppDriver(await context.newPage()));
    await context.close();
  },
});

export { expect };
