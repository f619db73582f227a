import fc from 'fast-check';
import { formatAmount, formatMoney, parseMoney } from '../../utils/money';

test.each([
  ['19.99', 1999],
  [' $110.7 ', 11070],
  ['1,099', 109900],
  ['1,099.00', 109900],
  ['12,50', 1250],
  ['1.099,50', 109950],
  ['1 099,50', 109950],
  ['.5', 50],
  ['35 USD', 3500],
  ['0', 0],
  ['100000', 10000000],
])('parses %p as %i cents', (text, cents) => {
  expect(parseMoney(text)).toEqual({ cents });
});

test.each([
  ['-5', /negative/],
  ['-$5', /negative/],
  ['100000.01', /\$100,000/],
  ['1e3', /such as/],
  ['12.345', /two digits/],
  ['1,2,3', /such as/],
  ['0,500', /such as/],
  ['.', /such as/],
  ['', /Enter an amount/],
])('refuses %p with its reason', (text, reason) => {
  expect(parseMoney(text)).toEqual({ error: expect.stringMatching(reason) });
});

test('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10000000 }),
      fc.constantFrom(formatAmount, formatMoney),
      (cents, format) => {
        expect(parseMoney(format(cents))).toEqual({ cents });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('returns whole cents in range, or an error, for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.stringMatching(/^[\d$,. -]{0,12}$/)),
      text => {
        const { cents, error } = parseMoney(text);
        expect(Number.isInteger(cents) && cents >= 0 && cents <= 10000000).toBe(
          !error,
        );
      },
    ),
    { seed: 2, numRuns: 3000 },
  );
});

test('reads a sum', () => {
  expect(parseMoney('4.20+7.15')).toEqual({ cents: 1135 });
});

test.each(['4+', '+4', '4+-1', '99999+2'])('refuses the sum %p', text => {
  expect(parseMoney(text).error).toBeDefined();
});
