import { readAmount } from '../../../../shared/ingredients/readAmount';
import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import { closest, kindOf, parentOf } from '../html/tree';
import { bestLists, contentOf, type ListKind } from './best-list';
import { canNameSection, hasAmount, isSentence } from './entries';
import { partHeadedBy } from './page-words';

const INGREDIENTS: ListKind = {
  styleOf: ({ block, isListItem }) => (isListItem ? 'row' : kindOf(block)),
  fits: hasAmount,
};

/** Of the runs that may be the recipe's ingredients, the lines that read most like them. */
export function pickIngredients(runs: Line[][]): Line[] | undefined {
  const rows = bestLists(
    contentOf(runs.map(withoutOtherTopics)).map(joinLoneAmounts).map(joinNotes),
    INGREDIENTS,
  )
    .flatMap(list => untilTheListEnds(list.rows, list.below))
    .filter(
      row => row.isListItem || !isSentence(row) || beginsWithAmount(row.text),
    );
  // A menu of "recipes by ingredient" is named like a list of ingredients too.
  const amounts = rows.filter(hasAmount);
  const isList =
    rows.length > 1 &&
    amounts.length >= rows.length / 4 &&
    (amounts.length > 1 || amounts.some(({ text }) => /^\p{N}+ /u.test(text)));
  return isList ? rows : undefined;
}

/** Tools, allergens and nutrients are often listed in the ingredients' box. */
function withoutOtherTopics(run: Line[]): Line[] {
  let isOther = false;
  return run.filter(({ text, isListItem }, at) => {
    const isRow = (offset: number) => run[at + offset]?.block?.name === 'li';
    if (!isListItem && isRow(-2) && partHeadedBy(text) === 'other')
      isOther = true;
    else if (!isListItem && isRow(-1) && isRow(1)) isOther = false;
    return !isOther;
  });
}

/** In a grid, "40 g" and "bacon" are neighbours with no row around them. */
function joinLoneAmounts(run: Line[]): Line[] {
  const joinsNext = run.map(({ text, block }, at) => {
    const next = run[at + 1];
    return (
      next &&
      block?.name !== 'li' &&
      /^\p{N}.{0,20}$/u.test(text) &&
      readAmount(`${text} food`)?.rest === 'food' &&
      !/^\p{N}/u.test(next.text)
    );
  });
  return run.flatMap((line, at) => {
    if (joinsNext[at] || !/\p{L}/u.test(line.text)) return [];
    return joinsNext[at - 1]
      ? { ...line, text: `${run[at - 1]?.text} ${line.text}` }
      : line;
  });
}

/** A note in a list of its own, inside an ingredient's row, is no further ingredient. */
function joinNotes(run: Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of run) {
    const row = rows.at(-1);
    const isItsNote =
      row?.block?.name === 'li' &&
      /note/i.test(line.block?.attribs.class ?? '') &&
      closest(line.block, box => box === row.block);
    if (isItsNote)
      rows.splice(-1, 1, { ...row, text: `${row.text}, ${line.text}` });
    else rows.push(line);
  }
  return rows;
}

/** After its last amount, a list may go on with "salt", or give way to links and buttons. */
function untilTheListEnds(rows: Line[], below: Line[]): Line[] {
  const lines = [...rows, ...below];
  const last = rows.findLastIndex(hasAmount);
  const builds = new Set(rows.filter(hasAmount).map(row => buildOf(row.block)));
  const isRow = (line?: Line) =>
    line && closest(line.block, box => builds.has(buildOf(box)));
  const isLinkBelow = ({ block, element }: Line, above?: Line) =>
    element?.name === 'a' &&
    isRow(above) &&
    block?.parent !== above?.block?.parent;
  const end = lines.findIndex((line, at) => {
    if (at <= last) return false;
    return isRow(line)
      ? isLinkBelow(line, lines[at - 1])
      : !(canNameSection(line) && isRow(lines[at + 1]));
  });
  return end < 0 ? lines : lines.slice(0, end);
}

const buildOf = (block: Line['block']) =>
  `${kindOf(parentOf(block))} ${block?.name === 'li' ? 'li' : kindOf(block)}`;
