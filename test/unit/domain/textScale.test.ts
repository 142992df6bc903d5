import { formatTextScale, stepTextScale } from '../../../src/domain/textScale';

test.each([
  [1, 1, 1.1],
  [1.1, 1, 1.2],
  [1.9, 1, 2],
  [1.3, -1, 1.2],
  [2, 1, 2],
  [1, -1, 1],
])('stepTextScale(%d, %d) is %d', (textScale, stepCount, expected) => {
  expect(stepTextScale(textScale, stepCount)).toBe(expected);
});

test('formats a scale as a whole percentage', () => {
  expect(formatTextScale(1.1)).toBe('110%');
});
