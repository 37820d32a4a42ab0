import { readAmount } from '../../ingredients/readAmount';
import { withoutBullet } from '../../text/cleanText';
import { hasStepNumber, sectionOpenedBy, withoutStepMark } from '../lineMarks';
import { beginsWithAmount } from './lineKinds';

const FEWEST_ITEMS_IN_A_LINE = 3;
const COUNT_AND_DASH = /^\d+ ?[-–—] /;

/** "2 slices bread (white, thick), butter" has two. */
export const itemsIn = (line: string) => line.split(/[,;] (?![^()]{0,80}\))/);

function isOnlyAnAmount(line = '') {
  const amount = readAmount(withoutBullet(line));
  return Boolean(amount?.quantity) && amount?.rest === '';
}

/** In "1. flour, 2. eggs" the numbers are the list's. In "1 - leek, 2 - eggs" they are amounts. */
function withoutListNumbers(lines: string[]) {
  const numbers = lines
    .filter(line => !sectionOpenedBy(line))
    .map(line =>
      hasStepNumber(line) && !COUNT_AND_DASH.test(line)
        ? Number(/\d+/.exec(line.normalize('NFKC')))
        : NaN,
    );
  const isNumbered = numbers.every(
    (number, at) => number === 1 || number === (numbers[at - 1] ?? 0) + 1,
  );
  return lines.map(line =>
    hasStepNumber(line) &&
    (isNumbered || readAmount(withoutStepMark(line))?.quantity)
      ? withoutStepMark(line)
      : line.replace(/^(\d+)[.)] /, '$1 '),
  );
}

/** A table that was copied from a page has "500 g" and "beef" on a line each, in either order. */
function withAmountsAttached(lines: string[]) {
  const amountsFollow =
    lines.every(line => !beginsWithAmount(line)) &&
    !isOnlyAnAmount(lines[0]) &&
    isOnlyAnAmount(lines[lines.length - 1]);
  const joined: string[] = [];
  for (const line of lines) {
    const above = joined[joined.length - 1] ?? '';
    const [amount, food] = amountsFollow ? [line, above] : [above, line];
    const isPair =
      food &&
      isOnlyAnAmount(amount) &&
      !/^\d/.test(food) &&
      !sectionOpenedBy(food);
    if (isPair) joined[joined.length - 1] = `${amount} ${withoutBullet(food)}`;
    else joined.push(line);
  }
  return joined;
}

/** Gathers pasted lines into one for each ingredient. */
export function joinIngredients(pasted: readonly string[]) {
  const lines = pasted.filter(withoutBullet);
  const items = lines.length === 1 ? lines.flatMap(itemsIn) : [];
  if (items.filter(beginsWithAmount).length >= FEWEST_ITEMS_IN_A_LINE)
    return items;

  // By itself, "4 cloves" is a whole ingredient.
  const isTable =
    lines.filter(isOnlyAnAmount).length >
    Math.max(1, lines.filter(beginsWithAmount).length);
  return isTable ? withAmountsAttached(lines) : withoutListNumbers(lines);
}
