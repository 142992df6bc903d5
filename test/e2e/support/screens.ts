import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { AppDriver } from '../../../dev/driver/appDriver';
import { MIN_TARGET_SIZE } from '../../../src/constants/layout';
import { APPEARANCE_KEY } from '../../../src/services/session/sessionStorage';
import { expect, test } from './fixtures';
import { findLayoutFaults, measureHiddenHeight } from './layoutFaults';

const PHONES = [
  { viewport: { width: 390, height: 844 }, textScale: 1 },
  { viewport: { width: 320, height: 568 }, textScale: 2 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_CAPTURE_HEIGHT = 6000;
const TOUR_TIMEOUT_MS = 600_000;

/** Saves and checks what `page` (the app's by default) shows now, in both themes. */
type CaptureScreen = (screenName: string, page?: Page) => Promise<void>;

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // The navigator keeps the screens behind the front one mounted.
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function waitForPaint(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
      ),
  );
}

async function captureScreen(
  page: Page,
  screenName: string,
  viewport: { width: number; height: number },
) {
  await page.setViewportSize(viewport);
  await waitForPaint(page);
  expect.soft(await page.evaluate(findLayoutFaults, MIN_TARGET_SIZE), screenName).toEqual([]);

  const fullHeight = viewport.height + (await page.evaluate(measureHiddenHeight));
  await page.setViewportSize({ ...viewport, height: Math.min(fullHeight, MAX_CAPTURE_HEIGHT) });
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({
      path: `screenshots/${screenName}.${viewport.width}.${colorScheme}.png`,
    });
    expect.soft(await findAxeViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(viewport);
}

/** Runs `visitScreens` on a 390 pt phone, and on a 320 pt phone with text at 2.0. */
export function defineScreenTour(
  title: string,
  visitScreens: (app: AppDriver, capture: CaptureScreen) => Promise<void>,
) {
  for (const { viewport, textScale } of PHONES) {
    test(`${title} at ${viewport.width} pt`, async ({ app }) => {
      test.setTimeout(TOUR_TIMEOUT_MS);
      await app.page.setViewportSize(viewport);
      const storage = { [APPEARANCE_KEY]: JSON.stringify({ theme: 'system', textScale }) };
      const scaledApp: AppDriver = {
        ...app,
        launch: (options) =>
          app.launch({ ...options, storage: { ...storage, ...options?.storage } }),
        open: (options) =>
          app.open({
            ...options,
            storage: { ...storage, ...options?.storage },
            profile: { textScale, ...options?.profile },
          }),
      };
      await visitScreens(scaledApp, (screenName, page = app.page) =>
        captureScreen(page, screenName, viewport),
      );
    });
  }
}
