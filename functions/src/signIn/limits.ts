import { Timestamp } from 'firebase-admin/firestore';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_TRIES_PER_CODE = 5;
export const AUTHORIZATION_CODE_LIFETIME_MS = 60_000;

/** At most `count` events in any period of `windowMs`. */
interface RateLimit {
  count: number;
  windowMs: number;
}

export const MAILS_PER_MINUTE: RateLimit = { count: 1, windowMs: MINUTE_MS };
export const MAILS_PER_HOUR: RateLimit = { count: 5, windowMs: HOUR_MS };
export const WRONG_CODES_PER_DAY: RateLimit = { count: 20, windowMs: DAY_MS };

function selectRecentTimes(times: readonly number[] | undefined, limit: RateLimit, now: number) {
  return (times ?? []).filter((time) => time > now - limit.windowMs);
}

/** Returns the milliseconds until `limit` admits another event, or 0 if it does now. */
export function getRetryDelay(
  times: readonly number[] | undefined,
  limit: RateLimit,
  now: number,
): number {
  const blockingTime = selectRecentTimes(times, limit, now).at(-limit.count);
  return blockingTime === undefined ? 0 : blockingTime + limit.windowMs - now;
}

/** Returns `times` with `now` appended and the entries outside the window removed. */
export function appendTime(
  times: readonly number[] | undefined,
  limit: RateLimit,
  now: number,
): number[] {
  return [...selectRecentTimes(times, limit, now), now];
}

/** Returns the `expiresAt` for Firestore's TTL policy. It covers the longest window. */
export function getDocumentExpiry(now: number): Timestamp {
  return Timestamp.fromMillis(now + DAY_MS);
}
