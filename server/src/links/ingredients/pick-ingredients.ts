import { canNameSection } from '../card/entries';
import {
  hasAmount,
  instructs,
  isAboutCooking,
  isProse,
} from '../card/line-kinds';
import { contentOf, type ListKind, listsIn } from '../card/lists';
import { opensTip, partHeadedBy } from '../card/page-words';
import { buildOf, type Line } from '../html/line';
import { closest, kindOf, buildOfBox } from '../html/tree';
import { namesStaples, withoutStrayGroups } from './food-groups';
import { isSeasoning } from './food-words';
import { ingredientRowsOf } from './ingredient-rows';

const INGREDIENTS: ListKind = {
  styleOf: ({ block, isListItem }) => (isListItem ? 'row' : kindOf(block)),
  fits: hasAmount,
};

/** Of the runs that may be the recipe's ingredients, the lines that read most like them. */
export function pickIngredients(runs: Line[][]): Line[] | undefined {
  const content = contentOf(runs, withoutOtherTopics)
    .map(ingredientRowsOf)
    .map(withoutStrayGroups);
  return listsIn(content, INGREDIENTS)
    .map(parts =>
      parts
        .flatMap(({ rows, below }) => untilTheListEnds(rows, below))
        .filter(
          (row, at, rows) =>
            !isProse(row) || isWordyFood(row, rows[at - 1], rows[at + 1]),
        ),
    )
    .find(hasEnoughAmounts);
}

/** "Salt and freshly ground black pepper, to taste." Other prose must have rows around it. */
function isWordyFood(row: Line, above?: Line, below?: Line) {
  const isRow = (other?: Line) =>
    other && hasAmount(other) && buildOf(other) === buildOf(row);
  const isOpenEnded = /\p{N}.*[^.!?:]$/u.test(row.text.slice(-100));
  return (
    row.text.length <= (isOpenEnded ? 100 : 60) &&
    !isAboutCooking(row) &&
    !opensTip(row.text) &&
    (isSeasoning(row.text)
      ? isRow(above) || isRow(below)
      : isRow(above) && (isOpenEnded || isRow(below)))
  );
}

/** A menu of "recipes by ingredient" is named like a list of ingredients too. */
function hasEnoughAmounts(rows: Line[]) {
  const amounts = rows.filter(hasAmount);
  return (
    rows.length > 1 &&
    amounts.length >= rows.length / (namesStaples(rows) ? 6 : 4) &&
    (amounts.length > 1 || amounts.some(({ text }) => /^\p{N}+ /u.test(text)))
  );
}

/** Tools, allergens and nutrients are often listed in the ingredients' box. */
function withoutOtherTopics(run: Line[]): Line[] {
  let isOther = false;
  const rest = run.filter(({ text, isListItem, standsOut }, at) => {
    const isRow = (offset: number) => run[at + offset]?.block?.name === 'li';
    const opensGroup = standsOut || (isRow(-1) && isRow(1));
    if (!isListItem && partHeadedBy(text) === 'other') isOther = true;
    else if (!isListItem && opensGroup) isOther = false;
    return !isOther;
  });
  // "Per serving" may stand over the ingredients themselves.
  return rest.some(hasAmount) ? rest : run;
}

/** After its last amount, a list may go on with "salt", or give way to links and buttons. */
function untilTheListEnds(rows: Line[], below: Line[]): Line[] {
  const lines = [...rows, ...below];
  const last = rows.findLastIndex(hasAmount);
  const builds = new Set(rows.filter(hasAmount).map(buildOf));
  const isRow = (line?: Line) =>
    line && closest(line.block, box => builds.has(buildOfBox(box)));
  const isLinkBelow = ({ block, element }: Line, above?: Line) =>
    element?.name === 'a' &&
    isRow(above) &&
    block?.parent !== above?.block?.parent;
  const end = lines.findIndex((line, at) => {
    if (at <= last) return false;
    if (isProse(line) && instructs(line)) return true;
    return isRow(line)
      ? isLinkBelow(line, lines[at - 1])
      : !(canNameSection(line) && isRow(lines[at + 1]));
  });
  return end < 0 ? lines : lines.slice(0, end);
}
