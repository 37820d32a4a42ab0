import { hasMeasure, isCounted } from '../card/line-kinds';
import { buildOf, type Line } from '../html/line';
import { groupsIn, listsNutrients, namesStaples } from './food-groups';

const MAX_LINES = 1000;

/** Lists that nothing names or heads, but whose rows have measures. */
export function measuredRuns(lines: Line[]): Line[][] {
  const runs = foodRuns(groupsIn(lines.slice(0, MAX_LINES)));
  const buildsOf = (run: Line[]) =>
    run.filter(row => row.isListItem && hasMeasure(row)).map(buildOf);
  // A sauce's short list is known by being built like the long one.
  const known = new Set(runs.filter(isWellMeasured).flatMap(buildsOf));
  return runs.filter(
    run => isWellMeasured(run) || buildsOf(run).some(build => known.has(build)),
  );
}

const isWellMeasured = (run: Line[]) =>
  run.filter(hasMeasure).length >= (run.filter(isCounted).length > 4 ? 2 : 3);

const listsFoods = (group: Line[]) =>
  (group.some(isCounted) && !listsNutrients(group)) || namesStaples(group);

/** Groups of foods, with no more than a heading between them. */
function foodRuns(groups: Line[][]): Line[][] {
  const areFoods = groups.map(listsFoods);
  const runs: Line[][] = [[]];
  groups.forEach((group, at) => {
    if (areFoods[at]) {
      runs.at(-1)?.push(...group);
      return;
    }
    if (group.length > 1 || !areFoods[at + 1]) runs.push([]);
    const heading = group.at(-1);
    if (areFoods[at + 1] && heading?.standsOut) runs.at(-1)?.push(heading);
  });
  return runs;
}
