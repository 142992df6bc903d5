import { getCountries } from 'libphonenumber-js/max';

import { getRegionName, searchRegions } from '../../../../src/domain/contacts/regions';

test('an empty query lists every supported region', () => {
  expect(searchRegions('').sort()).toEqual(getCountries().sort());
});

test('regions are ordered by English name', () => {
  const names = searchRegions('').map(getRegionName);
  expect(names.filter((name) => /^(United|Guinea)/.test(name))).toEqual([
    'Guinea',
    'Guinea-Bissau',
    'United Arab Emirates',
    'United Kingdom',
    'United States',
  ]);
});

test.each([
  [' united  KING ', 'GB'],
  ['Scotland', 'GB'],
  ['us', 'US'],
  ['osterreich', 'AT'],
  ['日本', 'JP'],
  ['＋８１', 'JP'],
])('the query %j finds only %s', (query, expected) => {
  expect(searchRegions(query)).toEqual([expected]);
});

test('pattern characters in a query are plain text', () => {
  expect(searchRegions('.*(')).toEqual([]);
});
