import { MINUTE_MS } from '../../domain/time/calendar';
import type { Clock } from '../../types/clock';

/** Long enough to send a text, pick a contact or read a mail without unlocking again. */
export const LOCK_TIMEOUT_MINUTES = 5;

/** A network time correction smaller than this is not treated as a changed clock. */
const CLOCK_TOLERANCE_MS = 5_000;

/**
 * Measures time in the background on two clocks: the user can set the wall clock backwards, and
 * Android's monotonic clock stops while the device sleeps.
 */
export function createBackgroundTimer(clock: Clock) {
  let startedAt: { wallMs: number; monotonicMs: number } | null = null;

  function start() {
    startedAt ??= { wallMs: clock.now(), monotonicMs: performance.now() };
  }

  function reset() {
    startedAt = null;
  }

  function hasExpired(): boolean {
    if (!startedAt) return false;
    const wallElapsedMs = clock.now() - startedAt.wallMs;
    const monotonicElapsedMs = performance.now() - startedAt.monotonicMs;
    const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MINUTES * MINUTE_MS;
  }

  return { start, reset, hasExpired };
}
