const FRACTIONS: [value: number, sign: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];

/** Close enough for 0.33 to be a third, and not for 0.13 to be an eighth. */
const TOLERANCE = 0.004;

export function formatDecimal(value: number) {
  const written = Number(value.toFixed(4));
  // Nobody writes 166.6667: such a value was computed, and is shown as 167.
  const wasWritten = Math.abs(written - value) < 1e-9;
  if (wasWritten) return String(written);
  return String(
    value >= 100 ? Math.round(value) : Number(value.toPrecision(3)),
  );
}

/** "1½" or "⅔" where a cook's fraction fits, else a decimal. */
export function formatFraction(value: number) {
  const whole = Math.floor(value);
  const sign = FRACTIONS.find(
    ([part]) => Math.abs(value - whole - part) < TOLERANCE,
  )?.[1];
  return sign ? `${whole || ''}${sign}` : formatDecimal(value);
}

/** Rounds a scaled quantity to two significant digits, halves upwards. */
export const roundScaled = (value: number) =>
  // In binary, 1.15 is a hair under itself and would round down.
  Number((value * (1 + 1e-12)).toPrecision(2));
