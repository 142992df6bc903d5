import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 150;

/** Polls `readValue` until it returns a truthy value. Rejects after `timeoutMs`. */
export async function waitForValue<Value>(
  description: string,
  timeoutMs: number,
  readValue: () => Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
