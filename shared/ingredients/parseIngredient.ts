import { RECIPE_LIMITS, type Ingredient } from '../schemas/recipe';
import {
  cleanLine,
  joinPresent,
  trimSeparators,
  withoutBullet,
} from '../text/cleanText';
import { cutText } from '../text/cutText';
import { FRACTION_SIGNS } from '../text/numbers';
import { isCountedFood } from './inflectFood';
import { findMeasures } from './measures';
import { inPlainSpelling } from './plainSpelling';
import { packNote, roleOf } from './qualifiers';
import { readAmount, type Amount } from './readAmount';
import { isOnlyMeasures } from './readQualifier';
import { splitFood } from './splitFood';

type Parts = Pick<
  Amount,
  'quantity' | 'quantityMax' | 'writtenUnit' | 'qualifiers'
> &
  ReturnType<typeof splitFood>;

const NO_AMOUNT = {
  quantity: null,
  quantityMax: null,
  writtenUnit: null,
  qualifiers: [],
};
const NAME_AND_BRACKET = /^([^,;(]{1,80}) \(([^()]{1,40})\)/;
const LABEL = /^(optional|garnish|topping|(?:to|for) [^:]{1,30}): /i;
const BEFORE_LATE_AMOUNT = new RegExp(
  `(: ?| [-–—] | [x×] ?)(?=[\\d${FRACTION_SIGNS}])|,? (?=[\\d${FRACTION_SIGNS}])`,
  'g',
);

/** The bracket of "1 cup sugar (200 g)" belongs to the amount, unless another stands between them. */
function withLateMeasure(amount: Amount): Amount {
  const [all, name = '', inside = ''] =
    NAME_AND_BRACKET.exec(amount.rest) ?? [];
  return all &&
    amount.unit &&
    isOnlyMeasures(inside) &&
    !findMeasures(name).some(({ unit }) => unit && unit.kind !== 'length')
    ? {
        ...amount,
        qualifiers: [...amount.qualifiers, inside],
        rest: name + amount.rest.slice(all.length),
      }
    : amount;
}

/** "200 g flour, sifted" */
function amountFirst(line: string): Parts | null {
  const opening = readAmount(line);
  if (!opening) return null;

  const amount = withLateMeasure(opening);
  const food = splitFood(amount.rest);
  // In "4 cloves, crushed", what looked like the unit is the food.
  const unitIsTheFood =
    amount.unit?.kind === 'count' &&
    (!food.name || amount.rest.startsWith(','));
  if (!unitIsTheFood) {
    const named = food.name ? food : splitFood(food.remark);
    return named.name ? { ...amount, ...named } : null;
  }
  if (amount.quantity === null) return null;
  const isSize = (text: string) => roleOf(text, null) === 'size';
  const words = [
    ...amount.qualifiers.filter(isSize),
    amount.writtenUnit,
    amount.rest,
  ];
  return {
    ...amount,
    writtenUnit: null,
    qualifiers: amount.qualifiers.filter(text => !isSize(text)),
    ...splitFood(words.join(' ')),
  };
}

/** "Flour: 200 g", "Farina 00 200 g", "eggs x2". A bare number is no amount: "flour type 405". */
function amountLast(line: string): Parts | null {
  for (const { index, 0: gap, 1: separator } of line
    .slice(0, RECIPE_LIMITS.ingredientName)
    .matchAll(BEFORE_LATE_AMOUNT)) {
    const amount = readAmount(line.slice(index + gap.length));
    if (!amount?.quantity || !/^(?:$|[,(])/.test(amount.rest)) continue;
    const before = line.slice(0, index);
    const isCount = separator || isCountedFood(before);
    if (amount.unit ? amount.unit.kind === 'length' : !isCount) continue;
    if (splitFood(before).name !== before.replace(/ \([^()]+\)$/, ''))
      return null;
    return { ...amount, ...splitFood(`${before} ${amount.rest}`) };
  }
  return null;
}

/** "Milk (1 cup, warm)" */
function amountInBrackets(line: string): Parts | null {
  const { name, remark } = splitFood(line);
  return name && remark ? amountLast(`${name}, ${remark}`) : null;
}

/** "Optional: 1 tsp thyme" */
function amountAfterLabel(line: string): Parts | null {
  const [start, label] = LABEL.exec(line) ?? [];
  const parts = start ? amountFirst(line.slice(start.length)) : null;
  return parts?.quantity
    ? { ...parts, remark: joinPresent([parts.remark, label], ', ') }
    : null;
}

/** "pepper to taste" */
function noAmount(line: string): Parts {
  const food = splitFood(line);
  return { ...NO_AMOUNT, ...(food.name ? food : { name: line, remark: '' }) };
}

/**
 * Reads one ingredient line, in any of seven languages. Every word ends up in
 * the unit, the name or the note, and a line with no amount gets no quantity.
 */
export function parseIngredient(text: string): Ingredient {
  const line = inPlainSpelling(withoutBullet(cleanLine(text)));
  const parts =
    amountFirst(line) ??
    amountLast(line) ??
    amountInBrackets(line) ??
    amountAfterLabel(line) ??
    noAmount(line);
  const { head, overflow } = cutText(parts.name, RECIPE_LIMITS.ingredientName);
  return {
    quantity: parts.quantity,
    quantityMax: parts.quantityMax,
    unit: parts.writtenUnit,
    name: trimSeparators(head) || head,
    note: packNote(
      parts.qualifiers,
      joinPresent([overflow, parts.remark], ', '),
    ),
    section: null,
  };
}
