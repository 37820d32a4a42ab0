// ISO 4217 gives every other currency two decimals.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Whole cents, yen or fils. All arithmetic on money is done in these. */
export function toMinor(major: number, currency: string): number {
  // In binary, 1.005 × 100 is 100.49999…, which would round down.
  return Math.round(
    Number((major * 10 ** decimalsOf(currency)).toPrecision(15)),
  );
}

export const toMajor = (minor: number, currency: string) =>
  minor / 10 ** decimalsOf(currency);

export const roundMoney = (major: number, currency: string) =>
  toMajor(toMinor(major, currency), currency);

/** "6" or "6.50". */
export function formatAmount(major: number, currency: string): string {
  const amount = roundMoney(major, currency);
  return amount.toFixed(Number.isInteger(amount) ? 0 : decimalsOf(currency));
}

/** "6 EUR" or "6.50 EUR". */
export const formatMoney = (major: number, currency: string) =>
  `${formatAmount(major, currency)} ${currency}`;
