import type { Ingredient } from '../schemas/recipe';
import { anyOf, list, pattern, WORD_END } from '../text/patterns';
import { TIME_WORDS } from '../text/timeWords';
import { formatAmount } from './formatIngredient';
import { inflectFood } from './inflectFood';
import { replaceMeasures, type Measure } from './measures';
import { HEDGE, packNote, saysEach, saysTotal, unpackNote } from './qualifiers';
import { findUnit, inflectUnit, isMeasured, readUnit } from './units';
import { PLUS } from './vocabulary/amountWords';

/** Turns a quantity as written into the quantity wanted. */
export type Scale = (quantity: number) => number;

const CLAUSE = /(?:[^,;()]|,(?=\d))+/g;
const BEFORE_A_COUNT = pattern`^ ?(?:(?:from|or|oder|ou|o|with|${anyOf(PLUS)}) )?(?:${HEDGE} ?)?$`;
const NOT_COUNTED = pattern`^(?:$|\S| [%°x×] ?| ${anyOf([...TIME_WORDS.keys(), ...list('percent, degrees, proof, count, months, years, weeks, times, by')])}${WORD_END})`;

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
export function isAmountOfFood({ unit, hyphenated }: Measure, after: string) {
  if (!unit) return !NOT_COUNTED.test(after);

  if (hyphenated || unit.kind === 'length') return false;
  const next = readUnit(after.trimStart());
  return !next || isMeasured(next.unit);
}

/** Scales "plus 2 tbsp for the tin" and "about 3 lemons", but not "150 g each". */
function scaleWords(text: string, scale: Scale, isPackaged = false) {
  return text.replace(CLAUSE, clause => {
    if (saysEach(clause) || (isPackaged && !saysTotal(clause))) return clause;
    return replaceMeasures(clause, (measure, before, after) =>
      isAmountOfFood(measure, after) &&
      (measure.unit || BEFORE_A_COUNT.test(before))
        ? scaleMeasure(measure, scale)
        : null,
    );
  });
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
        ? inflectFood(ingredient.name, most)
        : ingredient.name,
    note: packNote(
      qualifiers.map(({ role, text }) =>
        role === 'itemSize' ? text : scaleWords(text, scale),
      ),
      scaleWords(remark, scale, unit?.kind === 'package'),
    ),
  };
}
