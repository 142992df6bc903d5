import { getCallerAddress } from '../../../functions/src/signIn/callerAddress';

test.each([
  ['192.0.2.1', '198.51.100.7, 192.0.2.1'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
  [undefined, 'not an address'],
])('%p and %p are the same caller', (first, second) => {
  expect(getCallerAddress(first)).toBe(getCallerAddress(second));
});

test.each([
  ['192.0.2.1', '192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%p and %p are different callers', (first, second) => {
  expect(getCallerAddress(first)).not.toBe(getCallerAddress(second));
});
