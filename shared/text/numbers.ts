import { NUMBER_WORDS, RANGE_WORDS } from './numberWords';
import { anyOf, WORD_END } from './patterns';

export const FRACTION_SIGNS = '¼½¾⅐-⅞';

const FRACTION = String.raw`(?:\d{1,2} ?[/⁄] ?[1-9]\d?(?!\d)|[${FRACTION_SIGNS}])`;
const MIXED = String.raw`\d{1,4}(?:(?: (?:and|und|et|en|e|y|i) | ?& ?| ?\+ ?|[ –-])${FRACTION}|[${FRACTION_SIGNS}])`;
const DECIMAL = String.raw`(?:\d{1,7}(?:[.,]\d{1,20})?|\.\d{1,20})(?!\d)`;

/** A pattern for "2", "0,75", "2/3", "½", "1½" or "2 1/4". */
export const NUMERAL = `(?:${MIXED}|${FRACTION}|${DECIMAL})`;

/** A pattern for a numeral or a number in words. */
export const NUMBER = `(?:${NUMERAL}|${anyOf([...NUMBER_WORDS.keys()])}(?:(?<=['’])|${WORD_END}))`;

/** A pattern for what joins the ends of a range: "3-5", "3 to 5", "3- to 5". */
export const RANGE_JOINER = `(?:[ -]{1,2}${anyOf(RANGE_WORDS)}[ -]| ?[-‐‑‒–—−~] ?)`;

const FRACTION_SIGN = new RegExp(`[${FRACTION_SIGNS}]`);
// Copying "1 1/2" often loses its space, and nobody means eleven halves.
const RUN_TOGETHER = /^(\d)(?=(?:1\/[2348]|2\/3|3\/4)$)/;

/** The value of text that matched `NUMBER`. */
export function numberValue(text: string): number {
  const named = NUMBER_WORDS.get(text.toLowerCase().replace('’', "'"));
  if (named) return named;

  const spelled = text
    .replace('⁄', '/')
    .replace(RUN_TOGETHER, '$1 ')
    .replace(FRACTION_SIGN, sign => ` ${sign.normalize('NFKD')}`);
  if (!/[/⁄]/.test(spelled)) return Number(spelled.replace(',', '.'));

  const [denominator = 1, numerator = 0, whole = 0] = (
    spelled.match(/\d+/g) ?? []
  )
    .map(Number)
    .reverse();
  return whole + numerator / denominator;
}
