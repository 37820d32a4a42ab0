/**
 * An amount is often more than a number and a unit: "about 1 heaped cup (180 g)".
 * The other parts, its qualifiers, are stored in brackets at the start of the
 * note, "(about) (heaped) (180 g) rinsed", and go back in place when shown.
 */
import { readBracket } from '../text/brackets';
import { joinPresent } from '../text/cleanText';
import {
  anyOf,
  LETTERS,
  pattern,
  WORD_END,
  WORD_START,
} from '../text/patterns';
import { readMeasure } from './measures';
import { isMeasured, type Unit } from './units';
import {
  EACH,
  FROM,
  FRUIT_PARTS,
  HEDGES,
  IN_TOTAL,
  MINUS,
  OR,
  PLUS,
  SIZES,
  VAGUE_COUNTS,
  WEIGHING,
} from './vocabulary/amountWords';

export type QualifierRole =
  /** Before the number: "about", "juice of". */
  | 'leadIn'
  /** Before the unit: "heaped", "large". */
  | 'size'
  /** What one item holds, whatever the servings: the 400 g of a tin. */
  | 'itemSize'
  /** "plus 2 tbsp" */
  | 'addition'
  /** "minus 2 tbsp", or the far end of a range in another unit: "to 1 kg". */
  | 'adjustment'
  /** The whole amount again, in other units. */
  | 'secondMeasure';

export interface Qualifier {
  role: QualifierRole;
  text: string;
}

const ONE_SIZE = `(?:(?:very |extra[ -])?${anyOf(SIZES)}(?:[ -]sized?)?|[${LETTERS}]{1,12}[ -]sized?)`;

export const HEDGE = anyOf(HEDGES);
/** A pattern for "large", "thumb-sized" or "small to medium". */
export const SIZE = `${ONE_SIZE}(?:(?:,? |-|[ -](?:to|or)[ -])${ONE_SIZE}){0,2}`;
/** A pattern for "about", "a few" or "finely grated zest and juice of". */
export const LEAD_IN = `(?:${HEDGE}|je|jeweils|${anyOf(VAGUE_COUNTS)}|(?:[${LETTERS}&]{1,20} ){0,5}${anyOf(FRUIT_PARTS)} ${anyOf(FROM)}(?: ${HEDGE})?|(?:grated )?(?:juice|zest)(?: and (?:juice|zest))?)`;
/** What an adjustment begins with. After "or" comes the same amount again. */
export const ADJUSTING = pattern`^(?:${anyOf([...MINUS, 'to', 'bis', 'tot', 'até'])} |[-–] ?)`;
export const OR_ELSE = pattern`^${anyOf(OR)} `;

const LEADING_HEDGE = pattern`^${HEDGE}(?: |(?=\d))`;
const IS_LEAD_IN = pattern`^${LEAD_IN}$`;
const IS_SIZE = pattern`^${SIZE}$`;
const BEFORE_MEASURE = pattern`^(?:(${anyOf(PLUS)}) ?|(?:${anyOf(OR)} |each |from |à |je )?(?:${HEDGE} ?)?)`;
const SAYS_EACH = pattern`${WORD_START}${anyOf(EACH)}${WORD_END}|^ ?${anyOf(WEIGHING)} `;
const SAYS_TOTAL = pattern`${WORD_START}${anyOf(IN_TOTAL)}${WORD_END}`;

export const withoutHedge = (text: string) => text.replace(LEADING_HEDGE, '');
export const saysEach = (text: string) => SAYS_EACH.test(text);
export const saysTotal = (text: string) => SAYS_TOTAL.test(text);

/** The measure in "180 g", "about 2 cups" or "plus 1 tbsp". */
export const measureIn = (text: string) =>
  readMeasure(text.replace(BEFORE_MEASURE, ''));

/** What the words say of an amount in `unit`, or null if they aren't about it. */
export function roleOf(text: string, unit: Unit | null): QualifierRole | null {
  if (IS_LEAD_IN.test(text)) return 'leadIn';
  if (IS_SIZE.test(text)) return 'size';

  const adjustment =
    ADJUSTING.test(text) && readMeasure(text.replace(ADJUSTING, ''));
  if (adjustment && adjustment.unit && text.endsWith(adjustment.text))
    return 'adjustment';

  const measure = measureIn(text);
  if (!measure || text.includes('%')) return null;
  if (!measure.unit && /^[a-z]/i.test(measure.text)) return null;
  if (BEFORE_MEASURE.exec(text)?.[1]) {
    return text.endsWith(measure.text) ? 'addition' : null;
  }
  if (saysTotal(text) || OR_ELSE.test(text) || (unit && isMeasured(unit)))
    return 'secondMeasure';
  const isOfOneItem =
    unit?.kind !== 'count' ||
    measure.unit?.kind === 'length' ||
    measure.hyphenated ||
    saysEach(text);
  return isOfOneItem ? 'itemSize' : 'secondMeasure';
}

/** A stored note, as the amount's qualifiers and the remark that follows them. */
export function unpackNote(note: string | null, unit: Unit | null) {
  const qualifiers: Qualifier[] = [];
  let remark = note ?? '';
  for (;;) {
    const bracket = readBracket(remark);
    const role = bracket && roleOf(bracket.inside, unit);
    if (!role) return { qualifiers, remark };
    qualifiers.push({ role, text: bracket.inside });
    remark = bracket.rest.replace(/^, ?/, '');
  }
}

export const packNote = (qualifiers: readonly string[], remark: string) =>
  joinPresent([...qualifiers.map(text => `(${text})`), remark], ' ') || null;
