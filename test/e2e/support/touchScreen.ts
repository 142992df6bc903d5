import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

interface TouchOptions {
  /** Time since the previous touch ended. */
  gapMs?: number;
  durationMs?: number;
  /** How far the finger moves before it lifts. */
  slide?: Point;
}

const DELIBERATE_GAP_MS = 1500;
const TAP_DURATION_MS = 40;

/** Scrolls `control` to the middle of the screen, clear of the toast, and returns its centre. */
export async function getControlCenter(control: Locator): Promise<Point> {
  return control.evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Sends real touch events. Their timestamps are explicit, so machine load cannot change a gap. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let timestampMs = Date.now();

  function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
    delayMs: number,
  ) {
    timestampMs += delayMs;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timestampMs / 1000,
    });
  }

  async function touchPoint(point: Point, options: TouchOptions = {}) {
    const { gapMs = DELIBERATE_GAP_MS, durationMs = TAP_DURATION_MS, slide } = options;
    // Awaiting each event would let a busy browser turn a tap into a long press.
    const events = [dispatchTouch('touchStart', [point], gapMs)];
    if (slide)
      events.push(dispatchTouch('touchMove', [{ x: point.x + slide.x, y: point.y + slide.y }], 1));
    if (durationMs > TAP_DURATION_MS) await page.waitForTimeout(durationMs);
    events.push(dispatchTouch('touchEnd', [], durationMs));
    await Promise.all(events);
  }

  return { touchPoint };
}
