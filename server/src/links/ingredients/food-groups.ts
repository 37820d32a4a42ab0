import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import {
  hasAmount,
  isCounted,
  isFurniture,
  isLink,
  isProse,
  isSentence,
} from '../card/line-kinds';
import { buildOf, type Line } from '../html/line';
import { isStaple, NUTRIENT } from './food-words';

/** Without amounts, salt or oil tells foods from tools, a menu or a table of nutrients. */
export const namesStaples = (rows: Line[]) =>
  rows.some(row => isStaple(row.text) && !isLink(row)) &&
  rows.filter(isSentence).length < rows.length / 3 &&
  !listsNutrients(rows);

export const listsNutrients = (rows: Line[]) =>
  rows.filter(({ text }) => NUTRIENT.test(text)).length > 1;

/** Neighbours that are built alike. Prose parts them. */
export function groupsIn(run: Line[]): Line[][] {
  const groups: Line[][] = [];
  for (const [at, line] of run.entries()) {
    const above = run[at - 1];
    const joins =
      above &&
      buildOf(above) === buildOf(line) &&
      isProse(above) === isProse(line);
    if (joins) groups.at(-1)?.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** A box of ingredients may also hold wines or hints, in lists of another make or beyond some prose. */
export function withoutStrayGroups(run: Line[]): Line[] {
  const groups = groupsIn(run);
  const counts = groups.map(group => group.filter(hasAmount).length);
  const mainAt = counts.indexOf(Math.max(...counts));
  const main = groups[mainAt] ?? [];
  return groups.flatMap((group, at) => {
    const isAlike = buildOf(group[0]) === buildOf(main[0]);
    // "In your box" beside "2 people" looks like a row.
    if (!isAlike && group.every(row => row.pieces?.some(isFurniture)))
      return [];

    const between = groups.slice(Math.min(at, mainAt), Math.max(at, mainAt));
    const isApart =
      between.flat().filter(isProse).length > 1 ||
      (!isAlike && group.length > 1);
    return isApart && listsSomethingElse(group) ? [] : group;
  });
}

/** It has numbers or sentences, but no amount of a food. "Riesling 75cl" links to a shop. */
function listsSomethingElse(group: Line[]) {
  const saysMore = (row: Line) =>
    hasAmount(row) || (row.isListItem && isSentence(row));
  const isFood = (row: Line) =>
    beginsWithAmount(row.text) || (isCounted(row) && !isLink(row));
  return group.some(saysMore) && !group.some(isFood) && !namesStaples(group);
}
