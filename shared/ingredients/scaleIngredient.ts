import type { Ingredient } from '../schemas/recipe';
import { NUMERAL, RANGE_JOINER } from '../text/numbers';
import {
  anyOf,
  LETTERS,
  pattern,
  WORD_END,
  WORD_START,
} from '../text/patterns';
import { TIME_WORDS } from '../text/timeWords';
import { formatAmount } from './formatIngredient';
import { inflectFood, withNounAgreeing } from './inflectFood';
import { findMeasures, replaceMeasures, type Measure } from './measures';
import {
  HEDGE,
  OR_ELSE,
  packNote,
  saysEach,
  saysTotal,
  SIZE,
  unpackNote,
} from './qualifiers';
import { findUnit, inflectUnit, isMeasured, readUnit } from './units';
import {
  FROM,
  FRUIT_PARTS,
  NOT_THINGS,
  OR,
  PLUS,
  WEIGHING,
} from './vocabulary/amountWords';
import { BEFORE_MORE } from './vocabulary/noteWords';

/** Turns a quantity as written into the quantity wanted. */
export type Scale = (quantity: number) => number;

const CLAUSE = /(?:[^,;()]|,(?=\d))+/g;
const BEFORE_A_COUNT = pattern`(?:^ ?(?:${anyOf([...BEFORE_MORE, ...PLUS])} )?|${anyOf(FRUIT_PARTS)} ${anyOf(FROM)} )(?:${HEDGE} ?)?$`;
/** After another food, "or 2 peaches" is a count, but "or 550 flour" is a grade. */
const AFTER_A_FOOD = pattern`[${LETTERS}] ${anyOf(OR)} $`;
const LARGEST_CHOICE = 12;
/** In "200 g (or 2) onions" and "4 + 1 eggs". A number all alone may be a footnote's. */
const FURTHER_COUNT = pattern`^(?:${anyOf(OR)} |\+ ?)${NUMERAL}(?:${RANGE_JOINER}${NUMERAL})?$`;
/** The second count of "1 large or 2 small onions" stands in the name. */
export const OTHER_SIZE = pattern`^(${SIZE}) ${anyOf(OR)} ${NUMERAL}(?:${RANGE_JOINER}${NUMERAL})? ${SIZE}${WORD_END}`;
const NOT_COUNTED = pattern`^(?:$|\S| [%°x×] ?| ${anyOf([...TIME_WORDS.keys(), ...NOT_THINGS])}${WORD_END})`;
/** The 2 of "2 x 400 g" and of "2 x 20 cm cakes" counts, unlike the 9 of "9 x 13 inch". */
const TIMES_A_SIZE = pattern`^(?:${NUMERAL} ?[x×] ?${NUMERAL}[ -]?(?:k?g|m?l|oz|ounce|lb|pound)|[1-4] ?[x×] ?\d\d ?cm)`;
const BEFORE_A_SIZE = pattern`(?:${WORD_START}(?<!cerca )${anyOf(WEIGHING)} |\d ?[x×] ?)$`;

export const scaleMeasure = (
  { quantity, quantityMax, writtenUnit }: Measure,
  scale: Scale,
) =>
  formatAmount({
    quantity: scale(quantity),
    quantityMax: quantityMax && scale(quantityMax),
    unit: writtenUnit,
  });

/** Tells an amount of food from a size, as in "2 cm cubes" or "a 400 g tin". */
export function isAmountOfFood(
  { unit, hyphenated, text }: Measure,
  before: string,
  after: string,
) {
  if (!unit) return TIMES_A_SIZE.test(text + after) || !NOT_COUNTED.test(after);

  if (hyphenated || unit.kind === 'length' || BEFORE_A_SIZE.test(before))
    return false;
  const next = readUnit(after.trimStart());
  return !next || isMeasured(next.unit);
}

const isCountAfter = (before: string, { quantity }: Measure) =>
  BEFORE_A_COUNT.test(before) ||
  (quantity <= LARGEST_CHOICE && AFTER_A_FOOD.test(before));

/** Scales "plus 2 tbsp for the tin" and "about 3 lemons", but not "150 g each". */
function scaleWords(text: string, scale: Scale, isPackaged = false) {
  return text.replace(CLAUSE, clause => {
    if (saysEach(clause) || (isPackaged && !saysTotal(clause))) return clause;
    let isCount = false;
    const scaled = replaceMeasures(clause, (measure, before, after) => {
      const scales =
        FURTHER_COUNT.test(clause) ||
        (isAmountOfFood(measure, before, after) &&
          (measure.unit !== null || isCountAfter(before, measure)));
      isCount ||= scales && !measure.unit && !measure.quantityMax;
      return scales ? scaleMeasure(measure, scale) : null;
    });
    return isCount ? withNounAgreeing(scaled) : scaled;
  });
}

/** The name of a counted food, in agreement with the count that stands last before it. */
function scaleName(name: string, count: number, scale: Scale) {
  const [other] = OTHER_SIZE.test(name) ? findMeasures(name) : [];
  if (!other) return inflectFood(name, count);
  return inflectFood(
    name.replace(other.text, scaleMeasure(other, scale)),
    scale(other.quantityMax ?? other.quantity),
  );
}

/** Scales the quantity, a range and second measures. Package sizes stay. */
export function scaleIngredient(
  ingredient: Ingredient,
  scale: Scale,
): Ingredient {
  const unit = findUnit(ingredient.unit);
  const { qualifiers, remark } = unpackNote(ingredient.note, unit);
  const quantity = ingredient.quantity && scale(ingredient.quantity);
  const quantityMax = ingredient.quantityMax && scale(ingredient.quantityMax);
  const most = quantityMax ?? quantity;
  const describesPackage = unit?.kind === 'package' && !OR_ELSE.test(remark);

  return {
    ...ingredient,
    quantity,
    quantityMax,
    unit:
      most && ingredient.unit
        ? inflectUnit(ingredient.unit, most)
        : ingredient.unit,
    name:
      most && !ingredient.unit
        ? scaleName(ingredient.name, most, scale)
        : ingredient.name,
    note: packNote(
      qualifiers.map(({ role, text }) =>
        role === 'itemSize' ? text : scaleWords(text, scale),
      ),
      scaleWords(remark, scale, describesPackage),
    ),
  };
}
