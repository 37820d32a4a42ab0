import { headedRuns } from '../card/headed-runs';
import { instructs, isAboutCooking } from '../card/line-kinds';
import type { Runs } from '../card/named-runs';
import type { ShownList } from '../card/shown-list';
import { type Line, placeOf } from '../html/line';
import { countUsed, phrasesIn, shareAmong, usesMostOf } from '../page/words';
import { type Method, methodsIn } from './pick-steps';
import { proseAfter, proseRuns } from './prose-runs';

export interface Candidate extends Method {
  foundBy: 'markup' | 'heading' | 'wording';
}

/** Every list on the page that may be the method, the surest kinds first. */
export function methodCandidates(
  lines: Line[],
  named: Runs,
  ingredients: ShownList,
): Candidate[] {
  const found = (foundBy: Candidate['foundBy'], methods: Method[]) =>
    methods.map(method => ({ ...method, foundBy }));
  const marked = [
    ...found('markup', methodsIn(named.steps)),
    ...found('heading', methodsIn(headedRuns(lines, 'steps'))),
  ];
  const lastFood = placeOf(ingredients.rows.at(-1), lines);
  const isEnough = marked.some(
    ({ rows, foundBy, isNumbered }) =>
      (placeOf(rows[0], lines) > lastFood &&
        (isNumbered || rows.some(instructs))) ||
      ((foundBy === 'markup' || isNumbered) &&
        usesMostOf(ingredients.entries, rows)),
  );
  const unheaded = isEnough ? [] : unheadedMethods(lines, named, ingredients);
  return withoutExcerpts([...marked, ...found('wording', unheaded)]);
}

/** A method with no heading that we know speaks of cooking, or of the ingredients. */
function unheadedMethods(lines: Line[], named: Runs, ingredients: ShownList) {
  const { rows, entries: foods } = ingredients;
  const asides = new Set([...named.other, ...named.tips].flat());
  const below = placeOf(rows.at(-1), lines) + 1;
  const elsewhere = [lines.slice(below), lines.slice(0, below)].flatMap(side =>
    proseRuns(side.filter(line => !asides.has(line))),
  );
  // A news story speaks of what it lists too, but doesn't call it ingredients.
  const areIngredients =
    ingredients.isNamed || headedRuns(lines, 'ingredients').length > 0;
  const usesThem = (method: Method) =>
    usesMostOf(foods, method.rows) ||
    (method.isNumbered && countUsed(foods, method.rows) > 2);
  return [[proseAfter(rows, lines)], elsewhere]
    .flatMap(methodsIn)
    .filter(
      method => speaksOfCooking(method) || (areIngredients && usesThem(method)),
    );
}

const speaksOfCooking = ({ rows, isNumbered }: Method) =>
  rows.filter(isAboutCooking).length >= Math.max(2, rows.length / 2) ||
  (isNumbered && rows.every(instructs));

/** A run of prose may break off in mid-method. A step-by-step view shows a step again, on its own. */
function withoutExcerpts(candidates: Candidate[]): Candidate[] {
  const all = candidates
    .filter(({ rows }) => rows.length > 0)
    .map(candidate => ({ ...candidate, phrases: phrasesIn(candidate.rows) }));
  return all.filter(
    ({ rows, phrases }, at) =>
      !all.some(
        (whole, place) =>
          (place < at || (rows.length === 1 && whole.isNumbered)) &&
          whole.rows.length > rows.length &&
          shareAmong(phrases, whole.phrases) > 0.95,
      ),
  );
}
