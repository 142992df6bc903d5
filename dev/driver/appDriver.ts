import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { REPEAT_RADIUS, REPEAT_WINDOW_MS } from '../../src/constants/motion';
import type { EntityRecord } from '../../src/domain/records/entities';
import type { Profile } from '../../src/domain/records/profile';
import type { AccountIdentity } from '../../src/types/auth';
import type { AppVisibility } from '../../src/types/device';
import type { SessionRecord } from '../../src/types/session';
import { provisionAccount } from '../backend/accounts';
import { LOOPBACK_HOST } from '../backend/addresses';
import { DEVICE_STATE_KEY, type DeviceState } from '../browser/deviceState';
import { createManualClock } from '../memory/manualClock';
import { createRecordFactory, type RecordFactory } from '../sample/recordFactory';
import { SAMPLE_NAME } from '../sample/samplePatient';
import { updateServerProfile, writeServerRecords } from '../sample/serverRecords';
import { createSignedInStorage } from './signedInStorage';

export const DEFAULT_NOW = '2026-05-20T12:05:00+01:00';
const LAUNCH_TIMEOUT_MS = 90_000;
const BACKEND_URL_PATTERN = `http://${LOOPBACK_HOST}:*/**`;

type TestAccount = AccountIdentity & { email: string };

interface LaunchOptions {
  /** The phone's clock stays at this time until `setTime` is called. */
  now?: string;
  device?: Partial<DeviceState>;
  /** "/#emergency" launches by the home-screen shortcut. */
  path?: string;
  storage?: Record<string, string>;
}

interface OpenOptions extends LaunchOptions {
  records?: (factory: RecordFactory) => EntityRecord[];
  profile?: Partial<Profile>;
  session?: Partial<SessionRecord>;
  /** Signs in to an existing account, as a second phone. */
  account?: TestAccount;
  /** False launches a new phone that has yet to restore the diary. */
  isRestored?: boolean;
}

export async function createTestAccount(): Promise<TestAccount> {
  const email = `${randomUUID()}@example.com`;
  return { email, ...(await provisionAccount({ email, displayName: SAMPLE_NAME })) };
}

/** Operates the app as a person with a steady hand would. */
export function createAppDriver(page: Page) {
  let lastTap = { x: -Infinity, y: -Infinity, time: 0, name: '' };

  async function launch({ now = DEFAULT_NOW, device, path = '/', storage }: LaunchOptions = {}) {
    const entries = {
      ...storage,
      [DEVICE_STATE_KEY]: JSON.stringify({ fixedTime: Date.parse(now), ...device }),
    };
    await page.addInitScript(
      ({ entries, markerKey }) => {
        const isFirstLaunch = location.hostname === 'localhost' && !localStorage.getItem(markerKey);
        if (isFirstLaunch) Object.assign(localStorage, entries);
      },
      { entries, markerKey: DEVICE_STATE_KEY },
    );
    await relaunch(path);
  }

  async function relaunch(path = '/') {
    await page.goto('about:blank');
    await page.goto(path);
    await expect(page.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async function open(options: OpenOptions = {}) {
    const { now = DEFAULT_NOW, records, profile, session, isRestored = true } = options;
    const account = options.account ?? (await createTestAccount());
    const { email, ...identity } = account;
    await writeServerRecords(records?.(createRecordFactory(account.userId)) ?? []);
    if (profile) await updateServerProfile(account.userId, profile);
    const storage = await createSignedInStorage(identity, {
      clock: createManualClock(now, 'UTC'),
      session,
      isRestored,
    });
    await launch({ ...options, storage: { ...storage, ...options.storage } });
    return account;
  }

  /** Finds the visible control whose accessible name is exactly `name`, or matches it. */
  function getControl(name: string | RegExp, scope: Page | Locator = page): Locator {
    const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
    return roles
      .map((role) => scope.getByRole(role, { name, exact: true }))
      .reduce((all, next) => all.or(next));
  }

  /** Taps a control by name or locator, pausing if the tap would look like a tremor's repeat. */
  async function tap(target: string | RegExp | Locator) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    // An open sheet comes last in the document, and only its controls can be reached.
    const control = isName
      ? getControl(target, page.locator('body').or(page.getByRole('dialog')).last())
      : target;
    await control.scrollIntoViewIfNeeded();
    const box = await control.boundingBox();
    if (!box) throw new Error(`Control ${String(target)} has no bounding box`);

    const isNearLastTap =
      lastTap.x > box.x - REPEAT_RADIUS &&
      lastTap.x < box.x + box.width + REPEAT_RADIUS &&
      lastTap.y > box.y - REPEAT_RADIUS &&
      lastTap.y < box.y + box.height + REPEAT_RADIUS;
    if (isNearLastTap || String(target) === lastTap.name)
      await page.waitForTimeout(Math.max(0, lastTap.time + REPEAT_WINDOW_MS - Date.now()));
    await control.tap();
    lastTap = {
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      time: Date.now(),
      name: String(target),
    };
  }

  function updateDevice(changes: Partial<DeviceState>) {
    return page.evaluate((changes) => window.phone.updateState(changes), changes);
  }

  return {
    page,
    launch,
    relaunch,
    open,
    getControl,
    tap,
    updateDevice,
    /** Finds text on the screen in front, ignoring the screens and tabs behind it. */
    getText: (text: string | RegExp) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden=true] *)')),
    setTime: (isoTime: string) => updateDevice({ fixedTime: Date.parse(isoTime) }),
    setVisibility: (visibility: AppVisibility) =>
      page.evaluate((visibility) => window.phone.setVisibility(visibility), visibility),
    /** Cuts off the backend. The app's own files still load, as they do on a phone. */
    goOffline: () =>
      page.context().route(BACKEND_URL_PATTERN, (route) => route.abort('internetdisconnected')),
    async goOnline() {
      await page.context().unroute(BACKEND_URL_PATTERN);
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
