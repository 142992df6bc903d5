import { countries } from 'countries-list';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';

import type { PhoneRegion } from '../input/phone';

/** Common names that neither the English nor the native name contains. */
const SEARCH_ALIASES: Partial<Record<PhoneRegion, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  US: 'USA America',
};

export function getRegionName(region: PhoneRegion): string {
  return countries[region].name;
}

export function formatCallingCode(region: PhoneRegion): string {
  return `+${getCountryCallingCode(region)}`;
}

/** Splits `text` into words, without differences of case, width and accents. */
function toSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .split(/[\s()+-]+/);
}

function matchesRegion(region: PhoneRegion, queryWords: readonly string[]): boolean {
  const { name, native } = countries[region];
  const terms = [name, native, region, getCountryCallingCode(region), SEARCH_ALIASES[region]];
  const regionWords = toSearchWords(terms.join(' '));
  return queryWords.every((prefix) => regionWords.some((word) => word.startsWith(prefix)));
}

/** Lists, by English name, the regions in which each word of `query` begins a name or a code. */
export function searchRegions(query: string): PhoneRegion[] {
  const queryWords = toSearchWords(query);
  return getCountries()
    .filter((region) => matchesRegion(region, queryWords))
    .map((region) => ({ region, sortKey: toSearchWords(getRegionName(region)).join(' ') }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ region }) => region);
}
