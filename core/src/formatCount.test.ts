import fc from 'fast-check';
import { formatCount, formatQuantity } from './formatCount';

test('formatCount groups digits as the en-US locale does', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(20_000), fc.maxSafeNat()), (count) => {
      expect(formatCount(count)).toBe(count.toLocaleString('en-US'));
    }),
    { seed: 73 },
  );
});

test.each([
  [0, '0 calls'],
  [1, '1 call'],
  [2028, '2,028 calls'],
])('formatQuantity(%i) is "%s"', (count, expectedText) => {
  expect(formatQuantity(count, 'call')).toBe(expectedText);
});
