// One slip turns a shorter word into too many others.
const MIN_LETTERS = 4;
const MAX_LETTERS = 30;
const ANY_LETTER = '[^ ]';

function withOneSlip([first = '', ...rest]: string[]): string {
  const [second, ...afterSecond] = rest;
  if (second === undefined) return '';
  const tail = rest.join('');
  const slips = [
    `${first}${withOneSlip(rest)}`,
    `${ANY_LETTER}?${tail}`,
    `${ANY_LETTER}${first}${tail}`,
    `${second}${first}${afterSecond.join('')}`,
  ];
  return `(?:${slips.join('|')})`;
}

/**
 * A regular expression, for JavaScript and PostgreSQL alike, that finds a
 * needle typed with one wrong, extra, missing or swapped letter. Null where a
 * typo can't be told from another word.
 */
export function typoPattern(needle: string): string | null {
  const [lead, ...letters] = needle;
  const forgivable =
    lead === ' ' &&
    letters.length >= MIN_LETTERS &&
    letters.length <= MAX_LETTERS &&
    !/\d/.test(needle);
  return forgivable ? ` ${withOneSlip(letters)}` : null;
}

/**
 * Where an index finds what a needle's pattern matches. Such a word has one of these beginnings:
 * as it is, without its first letter, or without its second.
 */
export function typoBeginnings(needle: string) {
  const [, first = '', second = '', third = '', ...others] = needle;
  const rest = third + others.join('');
  return {
    whole: [
      ` ${first}${second}`,
      ` ${first}${third}`,
      ` ${second}${first}${rest}`,
      ` ${second}${rest}`,
    ],
    withoutFirst: [needle, ` ${second}${rest}`],
    withoutSecond: [needle, ` ${first}${rest}`],
  };
}
