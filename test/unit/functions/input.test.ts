import { generateAccountId } from '../../../functions/src/accounts/accountId';
import { APPLICANT_FORMS, parseCode } from '../../../functions/src/signIn/input';
import { TEXT_LIMITS } from '../../../src/domain/records/limits';

function parseIdentifier(identifier) {
  return APPLICANT_FORMS['sign-in'].safeParse({ identifier }).data;
}

function parseName(name) {
  return APPLICANT_FORMS['create-account'].safeParse({ name, email: 'ann@example.com' }).data
    ?.displayName;
}

test.each([
  '01234567',
  ' 0123 4567\n',
  '0123-4567',
  '０１２３\u3000４５６７',
  '\u200B0123\u00A04567',
])('reads the code %j', (text) => expect(parseCode(text)).toBe('01234567'));

test.each(['', '0123456', '012345678', 'O1234567'])('rejects the code %j', (text) => {
  expect(parseCode(text)).toBeNull();
});

test.each(['ACDE-3479-WXYH', 'acde3479wxyh', ' acde 3479–wxyh ', 'ＡＣＤＥー３４７９ーＷＸＹＨ'])(
  'reads the account ID %j',
  (text) => {
    expect(parseIdentifier(text)).toEqual({ kind: 'account-id', identifier: 'ACDE-3479-WXYH' });
  },
);

test.each([' Ann@Example.COM\n', 'ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ', '\u202Aann@example.com\u202C'])(
  'reads the address %j',
  (text) => expect(parseIdentifier(text)).toEqual({ kind: 'email', identifier: 'ann@example.com' }),
);

test.each([
  undefined,
  '',
  'ACDE-3479',
  '../accounts/x',
  'ann@example',
  'ann@example.com, bob@example.com',
  'ann@example.com\r\nBcc: bob@example.com',
  '"<b>Ann</b>" <ann@example.com>',
  `${'a'.repeat(250)}@example.com`,
])('rejects the identifier %j', (text) => expect(parseIdentifier(text)).toBeUndefined());

test.each([
  ['  Ann\r\nLee\u0000 ', 'Ann Lee'],
  ['Zoe\u0308 O’Neil', 'Zoë O’Neil'],
  ['山田\u3000花子', '山田 花子'],
])('stores the name %j as %j', (text, expected) => expect(parseName(text)).toBe(expected));

test('rejects a name with no visible character', () => {
  expect(parseName(' \u200B ')).toBeUndefined();
});

test("limits the name to the app's length", () => {
  expect(parseName('a'.repeat(TEXT_LIMITS.name))).toHaveLength(TEXT_LIMITS.name);
  expect(parseName('a'.repeat(TEXT_LIMITS.name + 1))).toBeUndefined();
});

test('generated account IDs have no look-alike characters', () => {
  expect(Array.from({ length: 200 }, generateAccountId).join('')).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
});
