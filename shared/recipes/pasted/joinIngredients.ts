import { readAmount } from '../../ingredients/readAmount';
import { MANNERS, PREPARATIONS } from '../../ingredients/vocabulary/noteWords';
import { hasBullet, withoutBullet } from '../../text/cleanText';
import { anyOf, pattern } from '../../text/patterns';
import { hasStepNumber, sectionOpenedBy, withoutStepMark } from '../lineMarks';
import { beginsWithAmount } from './lineKinds';
import { PARTS_OF_A_DISH } from './proseWords';
import { hasAmount } from './stepLikeness';

const FEWEST_ITEMS_IN_A_LINE = 3;
const LONGEST_INLINE_LIST = 5000;
const COUNT_AND_DASH = /^\d+ ?[-–—] /;
const BETWEEN_ITEMS = /[,;] (?![^()]{0,250}\))/;
const LAST_TWO = /^(.{0,80}\D) (?:and|und|et|y|e|en) (.+)$/;
const MORE_OF_THE_SAME = / (?:each|extra|for|cut|or so|in all|total)\b/;
/** Longer than "MSG" and "EVOO". */
const IN_CAPITALS = /^[A-ZÀ-Þ][A-ZÀ-Þ ]{4,30}$/;
const PART_IN_CAPITALS = new RegExp(
  `^\\D+ (?:SAUCE|${PARTS_OF_A_DISH.join('|').toUpperCase()})$`,
);
const ONLY_A_PREPARATION = pattern`^(?:[\d/½¼¾]{1,3} )?(?:${anyOf(MANNERS)} )?${anyOf(PREPARATIONS)}$`;

/** "2 slices bread (white, thick), butter" has two. */
export function itemsIn(line: string) {
  const items = line.replace(/(?<=[^ .]{3})\.$/, '').split(BETWEEN_ITEMS);
  const [, first, last = ''] =
    LAST_TWO.exec(items[items.length - 1] ?? '') ?? [];
  if (items.length > 1 && first && beginsWithAmount(last))
    items.splice(-1, 1, first, last);
  // "1 onion, chopped" is one.
  return items.reduce<string[]>((joined, item) => {
    const isNote = joined.length > 0 && ONLY_A_PREPARATION.test(item);
    joined.push(isNote ? `${joined.pop()}, ${item}` : item);
    return joined;
  }, []);
}

/** Notes such as "leaves only" and "about 1 kg" don't count. */
const amountsIn = (line: string) =>
  itemsIn(line.length > LONGEST_INLINE_LIST ? '' : line).filter(
    item =>
      /^[\d½¼¾]/.test(item) &&
      beginsWithAmount(item) &&
      !MORE_OF_THE_SAME.test(item),
  ).length;

export const isInlineList = (line: string) =>
  amountsIn(line) >= FEWEST_ITEMS_IN_A_LINE;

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

/** In "3 peppers, 2 red, 1 green" the later amounts divide the first. */
function dividesOneAmount(line: string) {
  const [whole, ...parts] = itemsIn(line).map(
    item => readAmount(item)?.quantity ?? 0,
  );
  return parts.length > 1 && whole === parts.reduce((sum, part) => sum + part);
}

/** One line of two amounts may be one food ("2 fillets, 200 g each"). Several are a habit. */
function withOneItemALine(lines: string[]) {
  const isPair = (line: string) => line.includes(', ') && amountsIn(line) > 1;
  const isHabit = lines.filter(isPair).length > 1;
  return lines.flatMap(line =>
    !hasBullet(line) &&
    (isInlineList(line) || (isHabit && isPair(line))) &&
    !(lines.length > 1 && dividesOneAmount(line))
      ? itemsIn(line)
      : line,
  );
}

/** "Dressing" or "TOMATO SAUCE" heads the amounts under it, even with no colon. */
function withColon(line: string, at: number, lines: readonly string[]) {
  const below = lines[at + 1] ?? '';
  // With only one of these signs it may be a food: "TABASCO", "Syrup".
  const signs = [
    !lines[at - 1],
    PARTS_OF_A_DISH.includes(line.toLowerCase()) || PART_IN_CAPITALS.test(line),
    IN_CAPITALS.test(line) && /[a-z]{3}/.test(below),
  ];
  const isHeading = signs.filter(Boolean).length > 1 && hasAmount(below);
  return isHeading ? `${line}:` : line;
}

/** A list of only one part needs no heading, so its first line is a food. */
function withColons(lines: readonly string[]) {
  const headed = lines.map(withColon).filter(Boolean);
  return headed.slice(1).some(sectionOpenedBy) ? headed : lines;
}

/** Gathers pasted lines into one for each ingredient. */
export function joinIngredients(pasted: readonly string[]) {
  const lines = withOneItemALine(withColons(pasted).filter(withoutBullet));

  // By itself, "4 cloves" is a whole ingredient.
  const isTable =
    lines.filter(isOnlyAnAmount).length >
    Math.max(1, lines.filter(beginsWithAmount).length);
  return isTable ? withAmountsAttached(lines) : withoutListNumbers(lines);
}
