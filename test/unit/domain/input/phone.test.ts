import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';

import {
  createOptionalPhoneInput,
  createPhoneInput,
  emergencyNumberInput,
  formatPhone,
  resolvePhoneRegion,
} from '../../../../src/domain/input/phone';
import { phoneField } from '../../../../src/domain/records/fields';

function getErrorMessage(text, region) {
  return createPhoneInput(region).safeParse(text).error?.issues[0].message;
}

describe('phone input', () => {
  test.each([
    ['020 7946 0123', 'GB', '+442079460123'],
    [' (020) 7946-0123\n', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['(+44) 20 7946 0123', 'US', '+442079460123'],
    ['+ 44 20 7946 0123', 'US', '+442079460123'],
    ['0044 20 7946 0123', 'DE', '+442079460123'],
    ['tel:+442079460123', null, '+442079460123'],
    ['\u202A+1\u00A0(202)\u202F555\u20110143\u202C', 'GB', '+12025550143'],
    ['\u200E202.555.0143', 'US', '+12025550143'],
    ['０９０ー１２３４−５６７８', 'JP', '+819012345678'],
    ['＋８１\u3000（９０）１２３４－５６７８', null, '+819012345678'],
    ['٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
    ['030/23125 123', 'DE', '+493023125123'],
  ])('reads %j in %s as %s', (text, region, expected) => {
    expect(createPhoneInput(region).parse(text)).toBe(expected);
  });

  test.each([
    [' ', 'GB', /Enter a phone number/],
    ['020 7946 0123 ext. 45', 'GB', /extension/],
    ['020 7946 0123 (ext 45)', 'GB', /extension/],
    ['202-555-0143x7', 'US', /extension/],
    ['+12025550143;ext=7', 'US', /extension/],
    ['03-1234-5678 内線12', 'JP', /extension/],
    ['202 555 0143,,12', 'US', /Pauses/],
    ['202 555 0143;12', 'US', /Pauses/],
    ['2025550143p12', 'US', /Pauses/],
    ['*67 202 555 0143', 'US', /Pauses/],
    ['1-800-FLOWERS', 'US', /without letters/],
    ['O20 7946 0123', 'GB', /without letters/],
    ['020 7946 0123 / 020 7946 0456', 'GB', /two numbers/],
    ['020 7946 0123, 020 7946 0456', 'GB', /two numbers/],
    ['020 7946 0123 or 020 7946 0456', 'GB', /two numbers/],
    ['+442079460123\n+442079460456', null, /two numbers/],
    ['030 23125123/24', 'DE', /two numbers/],
    ['090-1234-567', 'JP', /not a valid/],
    ['555 01', 'US', /too short\. Check/],
    ['202 555 01433', 'US', /too long/],
    ['1 '.repeat(5000), 'US', /too long/],
    ['020 7946 0123', null, /choose a country/],
  ])('refuses input %#, naming the cause', (text, region, expected) => {
    expect(getErrorMessage(text, region)).toMatch(expected);
  });

  test.each(['112', '911', '999', '119', '000'])(
    'points %s to the card in every region',
    (text) => {
      for (const region of [...getCountries(), null]) {
        expect(getErrorMessage(text, region)).toMatch(/emergency card/);
      }
    },
  );

  test('refuses a number that is valid nationally but exceeds the 15 digits of E.164', () => {
    expect(getErrorMessage('+49 30 1234 5678 9012', 'DE')).toMatch(/too long/);
  });

  test('a formatted number keeps its value when it is read in another region', () => {
    for (const region of getCountries()) {
      const phone = getExampleNumber(region, examples).number;
      expect(createPhoneInput('JP').parse(formatPhone(phone))).toBe(phone);
    }
  });

  test('every accepted input satisfies the stored schema', () => {
    const inputs = fc.stringMatching(/^\+?[\d ]{6,20}$/);
    fc.assert(
      fc.property(inputs, fc.constantFrom('DE', 'AT', 'ID', 'JP'), (text, region) => {
        const parsed = createPhoneInput(region).safeParse(text);
        fc.pre(parsed.success);
        expect(phoneField.safeParse(parsed.data).success).toBe(true);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('an optional number that holds only invisible characters is null', () => {
    expect(createOptionalPhoneInput('GB').parse(' \u202C')).toBeNull();
  });

  test('an optional number is still validated', () => {
    expect(createOptionalPhoneInput('GB').safeParse('020 79').success).toBe(false);
  });
});

describe('emergency number input', () => {
  test.each([
    ['１１９', '119'],
    ['\u0669\u0669\u0667', '997'],
    [' 9-1-1 ', '911'],
    ['000', '000'],
    ['', null],
  ])('reads %j as %j', (text, expected) => {
    expect(emergencyNumberInput.parse(text)).toBe(expected);
  });

  test.each(['9', '112 999', '112/999', '+442079460123', 'nine'])('refuses %j', (text) => {
    expect(emergencyNumberInput.safeParse(text).success).toBe(false);
  });

  test('a short code is displayed unchanged', () => {
    expect(formatPhone('112')).toBe('112');
  });
});

test.each([
  ['JP', 'GB', 'JP'],
  [null, 'GB', 'GB'],
  ['AQ', 'GB', 'GB'],
  [null, '419', null],
  [null, null, null],
])('the region for choice %s on a device in %s is %s', (chosenRegion, deviceRegion, expected) => {
  expect(resolvePhoneRegion(chosenRegion, deviceRegion)).toBe(expected);
});
