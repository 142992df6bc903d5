import { z } from 'zod';

import {
  createOptionalTextInput,
  createRequiredTextInput,
  parseDraft,
} from '../../../../src/domain/input/draft';

const schema = z.object({
  name: createRequiredTextInput(12, 'Enter a name.'),
  note: createOptionalTextInput(12),
});

test.each([
  ['surrounding spaces', ' \u3000Ann\u00a0', 'Ann'],
  ['Windows line breaks', 'a\r\nb', 'a\nb'],
  ['invisible characters', '\ufeffA\u200bnn\u0000', 'Ann'],
  ['an unpaired surrogate', 'Ann\ud83d', 'Ann'],
  ['a joined emoji', '👩‍⚕️', '👩‍⚕️'],
])('text with %s is normalised', (_title, name, expected) => {
  expect(parseDraft(schema, { name, note: ' ' })).toEqual({
    ok: true,
    value: { name: expected, note: null },
  });
});

test('each invalid field gets its own message', () => {
  expect(parseDraft(schema, { name: ' ', note: 'x'.repeat(13) }).refusal.fieldErrors).toEqual({
    name: 'Enter a name.',
    note: 'This is 13 characters long. Please shorten it to 12.',
  });
});
