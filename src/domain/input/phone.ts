import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import { z } from 'zod';

import { emergencyNumberField } from '../records/emergencyCard';
import { phoneField } from '../records/fields';
import { normalizeCharacters } from './normalizeCharacters';

export type PhoneRegion = CountryCode;

const MAX_INPUT_LENGTH = 80;

const MESSAGES = {
  empty: 'Enter a phone number.',
  multiple: 'This looks like two numbers. Please enter only one.',
  extension: 'An extension cannot be saved. Please enter the number without it.',
  pause: 'Pauses and keys such as , ; * and # cannot be saved. Please enter only the number.',
  letters: 'Please enter the number in digits, without letters.',
  shortCode:
    'This is too short. A number such as 112 or 911 has its own field on the emergency card.',
  noRegion: 'Begin with + and the country code, or choose a country.',
  tooShort: 'This number is too short. Check that it includes the area code.',
  tooLong: 'This number is too long. Check for a repeated digit.',
  invalid: 'This is not a valid phone number. Check the digits and the country.',
  emergencyNumber: 'Enter 2 to 6 digits, such as 112 or 911.',
};

const EXTENSION_PATTERN = /\d[\s,;(]*(?:ext(?:n|ension)?|x|#|~|内線)[\s.:=]*\d/i;
const PAUSE_PATTERN = /[,;*#]|\d\s*[pw]+\s*\d/i;
const SEPARATOR_PATTERN = /\s*(?:[/,;]|\bor\b|\band\b)\s*|\s+/gi;

/** Returns the first supported region: the user's choice, then the device's. */
export function resolvePhoneRegion(
  chosenRegion: string | null,
  deviceRegion: string | null,
): PhoneRegion | null {
  for (const region of [chosenRegion, deviceRegion]) {
    if (region !== null && isSupportedCountry(region)) return region;
  }
  return null;
}

/** Address books wrap numbers in direction marks. A Japanese keyboard types U+30FC for "-". */
function normalizePhoneText(text: string): string {
  return normalizeCharacters(text)
    .replace(/[\p{Pd}\u2212\u30FC]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^tel:\s*/i, '')
    .replace(/^\(\s*\+/, '+(');
}

/** Returns the E.164 form of `text`, or `null` unless all of `text` is one valid number. */
function parseE164(text: string, region: PhoneRegion | undefined): string | null {
  const parsed = parsePhoneNumberFromString(text, { defaultCountry: region, extract: false });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

function hasMultipleNumbers(text: string, region: PhoneRegion | undefined): boolean {
  const isSingleNumber = parseE164(text, region) !== null;
  return Array.from(text.matchAll(SEPARATOR_PATTERN)).some(({ 0: separator, index }) => {
    if (!parseE164(text.slice(0, index), region)) return false;
    const remainder = text.slice(index + separator.length);
    // "030 123456/57" lists an alternative ending, yet parses as one longer number.
    const isAlternativeEnding = separator.includes('/') && /^\d{1,2}$/.test(remainder);
    return isAlternativeEnding || (!isSingleNumber && parseE164(remainder, region) !== null);
  });
}

function findSyntaxError(text: string, region: PhoneRegion | undefined): string | null {
  if (text === '') return MESSAGES.empty;
  if (text.length > MAX_INPUT_LENGTH) return MESSAGES.tooLong;
  if (hasMultipleNumbers(text, region)) return MESSAGES.multiple;
  if (EXTENSION_PATTERN.test(text)) return MESSAGES.extension;
  if (PAUSE_PATTERN.test(text)) return MESSAGES.pause;
  return /\p{L}/u.test(text) ? MESSAGES.letters : null;
}

function describeInvalidNumber(text: string, region: PhoneRegion | undefined): string {
  if (/^\d{2,4}$/.test(text.replace(/[ -]/g, ''))) return MESSAGES.shortCode;
  if (!region && !text.startsWith('+')) return MESSAGES.noRegion;
  const lengthError = validatePhoneNumberLength(text, region);
  if (lengthError === 'TOO_SHORT') return MESSAGES.tooShort;
  return lengthError === 'TOO_LONG' ? MESSAGES.tooLong : MESSAGES.invalid;
}

/**
 * Schema from typed text to E.164. A number without a country code is read in `region`. The last
 * check is needed because some national plans allow more than E.164's 15 digits.
 */
export function createPhoneInput(region: PhoneRegion | null) {
  const defaultRegion = region ?? undefined;
  return z
    .string()
    .overwrite(normalizePhoneText)
    .transform((text, context) => {
      const syntaxError = findSyntaxError(text, defaultRegion);
      const phone = syntaxError ? null : parseE164(text, defaultRegion);
      if (phone) return phone;
      context.addIssue(syntaxError ?? describeInvalidNumber(text, defaultRegion));
      return z.NEVER;
    })
    .refine((phone) => phoneField.safeParse(phone).success, { error: MESSAGES.tooLong });
}

/** As `createPhoneInput`, with empty text stored as `null`. */
export function createOptionalPhoneInput(region: PhoneRegion | null) {
  return z
    .string()
    .transform((text) => normalizePhoneText(text) || null)
    .pipe(createPhoneInput(region).nullable());
}

/** Schema from typed text to a short code such as "112", or `null` when empty. */
export const emergencyNumberInput = z
  .string()
  .transform((text) => normalizePhoneText(text) || null)
  // Only single digits are joined ("9-1-1"): "112 999" is two numbers, and must be refused.
  .transform((text) => (text && /^\d([ -]\d)+$/.test(text) ? text.replace(/\D/g, '') : text))
  .refine((text) => emergencyNumberField.nullable().safeParse(text).success, {
    error: MESSAGES.emergencyNumber,
  });

/** Formats E.164 with its country code, so that the text means the same in every region. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
