import { decimalsOf } from './money';

const AMOUNT_WITH_SYMBOL = /^[^\d.,−–-]*(\d[\d.,]*|[.,]\d+)[^\d]*$/;
const SHORTHAND = /\d\s*[km]$/i;

/** Whole units, plain or in groups: 1234567, 1,234,567 or India's 12,34,567. */
const WHOLE = /^(\d*|[1-9]\d{0,2}([.,])(\d{2,3}\2)*\d{3})$/;

/** A phone's keypad types the digits and the decimal mark of its language. */
const withLatinDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.');

/**
 * Reads money as cooks type it: `45,50`, `€45.50`, `1 200`, `1.200,50`.
 * Null if it is no amount, or has more decimals than the currency.
 */
export function parseAmount(text: string, currency: string): number | null {
  const typed = withLatinDigits(text).replace(/[\s'’٬]/g, '');
  const number = AMOUNT_WITH_SYMBOL.exec(typed)?.[1];
  if (!number || SHORTHAND.test(typed)) return null;

  const [, whole = number, mark = '', fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const decimals = decimalsOf(currency);
  // 1,200 is over a thousand euros or yen, but a little over one dinar.
  const marksThousands =
    !mark || whole.includes(mark) || (fraction.length === 3 && decimals < 3);

  const digitsOf = (grouped: string) => grouped.replace(/[.,]/g, '');
  if (marksThousands) {
    return WHOLE.test(number) ? Number(digitsOf(number)) : null;
  }
  return WHOLE.test(whole) && fraction.replace(/0+$/, '').length <= decimals
    ? Number(`${digitsOf(whole)}.${fraction}`)
    : null;
}
