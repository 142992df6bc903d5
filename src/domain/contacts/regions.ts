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

/** Removes differences of case, width and accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

function getSearchText(region: PhoneRegion): string {
  const { name, native } = countries[region];
  const terms = [name, native, region, formatCallingCode(region), SEARCH_ALIASES[region]];
  return normalizeSearchText(terms.join(' '));
}

/** Lists, in order of English name, the regions whose names or codes contain all of `query`. */
export function searchRegions(query: string): PhoneRegion[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return getCountries()
    .map((region) => ({ region, searchText: getSearchText(region) }))
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({ region }) => region);
}
