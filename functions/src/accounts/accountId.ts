import { randomInt } from 'node:crypto';

/** Omits the look-alike groups 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const LENGTH = 12;
const PATTERN = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`);

function insertDashes(characters: string): string {
  return [characters.slice(0, 4), characters.slice(4, 8), characters.slice(8)].join('-');
}

export function generateAccountId(): string {
  return insertDashes(
    Array.from({ length: LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(''),
  );
}

/** Returns the canonical form of `characters`, which has no separators, or `null` if invalid. */
export function parseAccountId(characters: string): string | null {
  const upperCase = characters.toUpperCase();
  return PATTERN.test(upperCase) ? insertDashes(upperCase) : null;
}
