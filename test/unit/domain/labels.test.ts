import { formatMedicationName } from '../../../src/domain/labels';

test.each([
  ['Rasagiline', '1 mg', 'Rasagiline 1\u00A0mg'],
  ['Rasagiline 1 mg', null, 'Rasagiline 1\u00A0mg'],
  ['Pramipexole', '88  µg', 'Pramipexole 88\u00A0µg'],
  ['レボドパ', '１００ ｍｇ', 'レボドパ １００\u00A0ｍｇ'],
  ['Ropinirole', '2 mg prolonged release', 'Ropinirole 2\u00A0mg prolonged release'],
])('%s with the strength %j keeps each number with its unit', (name, strength, expected) => {
  expect(formatMedicationName(name, strength)).toBe(expected);
});

test('a combined strength can break between its parts', () => {
  expect(formatMedicationName('Stalevo', '100 mg/25 mg')).toBe(
    'Stalevo 100\u00A0mg/\u200B25\u00A0mg',
  );
});
