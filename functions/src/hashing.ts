import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the SHA-256 digest in base64url. */
export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** Returns the HMAC-SHA-256 of `parts` in base64url. */
export function computeKeyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}

/** Compares in constant time. Hashing first gives both inputs the same length. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeHash(first)), Buffer.from(computeHash(second)));
}
