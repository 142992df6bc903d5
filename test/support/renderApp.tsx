import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '../../app/root';
import { REPEAT_WINDOW_MS } from '../../src/constants/motion';
import type { Platform } from '../../src/types/platform';
import { createTestPlatform, type TestDevice } from './createTestPlatform';
import { seedSession, type SessionSeed } from './seedSession';

interface RenderAppOptions extends SessionSeed {
  /** An ISO 8601 time. Without an offset, it is read in `zone`. */
  now?: string;
  zone?: string;
  signedIn?: boolean;
  /** Replaces individual members of services, such as `{ telephony: { composeSms } }`. */
  platform?: { [Service in keyof Platform]?: Partial<Platform[Service]> };
  beforeLaunch?: (device: TestDevice) => unknown;
}

/** Renders the real root on a test platform, and resolves once the first screen is shown. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { now, zone, signedIn = true, platform: overrides = {}, beforeLaunch } = options;
  const device = createTestPlatform({ now, zone });
  const { platform } = device;
  if (signedIn) await seedSession(device, options);
  for (const [service, members] of Object.entries(overrides)) {
    Object.assign(platform[service], members);
  }
  await beforeLaunch?.(device);

  async function launchApp() {
    platform.system.hideSplashScreen.mockClear();
    render(<Root platform={platform} />);
    await waitFor(() => expect(platform.system.hideSplashScreen).toHaveBeenCalled());
    await act(async () => undefined);
  }

  async function relaunchApp(whileClosed?: () => unknown) {
    await screen.unmountAsync();
    await whileClosed?.();
    await launchApp();
  }

  await launchApp();
  return { ...device, relaunchApp };
}

let pressCount = 0;

/** Presses a control. Consecutive presses are timed apart, so the tremor filter accepts each. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  pressCount += 1;
  const timestamp = performance.now() + pressCount * REPEAT_WINDOW_MS;
  await act(async () => {
    // Not a spy: restoring one erases the preset's own mock, which React's scheduler reads.
    const { now } = performance;
    performance.now = () => timestamp;
    fireEvent.press(control);
    performance.now = now;
  });
}

/** Waits until sync has stored `text`. A screen behind the front one does not show it yet. */
export function waitForStoredText({ storage }: Platform, text: string) {
  return waitFor(async () => {
    expect((await storage.getMany(await storage.listKeys())).join()).toContain(text);
  });
}

export async function renderMedications(options?) {
  const app = await renderApp(options);
  await pressControl('Health', 'tab');
  await pressControl(/^Medications/);
  return app;
}
