import fc from 'fast-check';
import { formatAmount, formatMoney, toMajor, toMinor } from './money';
import { parseAmount } from './parseAmount';

const currency = fc.constantFrom('EUR', 'JPY', 'KWD');
const minorUnits = fc.integer({ min: 0, max: 1_000_000_000 });

test.each([
  [6, 'EUR', '6 EUR'],
  [6.5, 'EUR', '6.50 EUR'],
  [1.005, 'EUR', '1.01 EUR'],
  [5.999, 'EUR', '6 EUR'],
  [1200.4, 'JPY', '1200 JPY'],
  [1.25, 'KWD', '1.250 KWD'],
])('%d %s is written %s', (amount, code, written) => {
  expect(formatMoney(amount, code)).toBe(written);
});

test.each([
  ['45,50', 'EUR', 45.5],
  ['45.5', 'EUR', 45.5],
  ['45,', 'EUR', 45],
  [',5', 'EUR', 0.5],
  [' € 45 ', 'EUR', 45],
  ['45,50 EUR', 'EUR', 45.5],
  ['45,-', 'EUR', 45],
  ['1,200', 'USD', 1200],
  ['1.200', 'EUR', 1200],
  ['1.200,50', 'EUR', 1200.5],
  ['1\u202f200,50', 'EUR', 1200.5],
  ["1'200.50", 'CHF', 1200.5],
  ['1,20,000', 'INR', 120_000],
  ['1.500.000', 'IDR', 1_500_000],
  ['８，０００円', 'JPY', 8000],
  ['1.250', 'KWD', 1.25],
  ['1,200.250', 'KWD', 1200.25],
  ['٤٥٫٥', 'KWD', 45.5],
])('%j in %s reads as %d', (typed, code, amount) => {
  expect(parseAmount(typed, code)).toBe(amount);
});

test.each([
  ['', 'EUR'],
  ['plenty', 'EUR'],
  ['-5', 'EUR'],
  ['40-50', 'EUR'],
  ['1e3', 'EUR'],
  ['5k', 'JPY'],
  ['4.5.6', 'EUR'],
  ['0,125', 'EUR'],
  ['45.5', 'JPY'],
])('%j in %s is no amount', (typed, code) => {
  expect(parseAmount(typed, code)).toBeNull();
});

test('any amount survives being written and read back', () => {
  fc.assert(
    fc.property(minorUnits, currency, (minor, code) => {
      const written = formatAmount(toMajor(minor, code), code);
      for (const typed of [written, written.replace('.', ',')]) {
        expect(toMinor(parseAmount(typed, code), code)).toBe(minor);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
