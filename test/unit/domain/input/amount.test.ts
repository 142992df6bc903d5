import { amountInput, stepAmount } from '../../../../src/domain/input/amount';

describe('amountInput', () => {
  test.each([
    ['2', 2],
    ['2.', 2],
    ['0.5', 0.5],
    ['.5', 0.5],
    ['0,5', 0.5],
    ['0,125', 0.125],
    ['0·5', 0.5],
    ['1/2', 0.5],
    ['1 / 4', 0.25],
    ['1/10', 0.1],
    ['½', 0.5],
    ['1/3', 0.3333],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    ['2 ¾', 2.75],
    ['１．５', 1.5],
    ['１／２', 0.5],
    ['\u0661\u066B\u0665', 1.5],
    ['\u06F1\u06F0', 10],
    ['\u00A0 3\u200B\n', 3],
  ])('parses %j as %d', (text, expected) => {
    expect(amountInput.parse(text)).toBe(expected);
  });

  test.each([
    ['', /Enter an amount/],
    ['0', /more than 0/],
    ['1,000', /comma/],
    ['2,500', /comma/],
    ['10000', /9999 at most/],
    ['0.00001', /decimal places/],
    ['-1', /only a number/],
    ['1-2', /only a number/],
    ['1 2', /only a number/],
    ['11/2', /only a number/],
    ['3/2', /only a number/],
    ['25/100', /only a number/],
    ['1 50/200', /only a number/],
    ['1/0', /only a number/],
    ['1e3', /only a number/],
    ['1²', /only a number/],
    ['1.2.3', /only a number/],
    ['2 tablets', /only a number/],
  ])('refuses %j with a message that names the cause', (text, expectedMessage) => {
    expect(amountInput.safeParse(text).error?.issues[0].message).toMatch(expectedMessage);
  });
});

describe('stepAmount', () => {
  test.each([
    [1, 1, 1.5],
    [1, -1, 0.75],
    [0.5, 1, 0.75],
    [1.5, -1, 1],
    [1.2, 1, 1.5],
    [1.2, -1, 1],
    [0.25, -1, 0.25],
    [9999, 1, 9999],
  ] as const)('steps %d by %d to %d', (amount, direction, expected) => {
    expect(stepAmount(amount, direction)).toBe(expected);
  });
});
