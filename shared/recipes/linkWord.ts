import type { Link } from '../ingredients/vocabulary/unitNames';
import type { Step } from '../schemas/recipe';
import { list } from '../text/patterns';

const STEPS_TO_READ = 5;
const FEWEST_TELLTALES = 3;

/** Short, frequent words that only languages with this link have. English needs none. */
const TELLTALES: [Link | null, string[]][] = [
  [null, list('the, and, with, until, und, mit, het, een, met')],
  ["de/d'", list('et, les, dans, avec, puis, au, aux, du, une, pendant')],
  ['de', list('y, el, los, las, hasta, durante, com, até, uma, os, em')],
  ['di', list('il, di, gli, nel, nella, della, poi, fino, che')],
];

/**
 * "200 g de farine" and "200 g di farina" share their unit, so only the
 * recipe's language tells which word goes between the unit and the food.
 */
export function linkWordOf(steps: readonly Step[]): Link | null {
  const words = steps
    .slice(0, STEPS_TO_READ)
    .flatMap(({ text }) => text.toLowerCase().split(' '));
  const [best] = TELLTALES.map(([link, telltales]) => ({
    link,
    count: words.filter(word => telltales.includes(word)).length,
  })).sort((a, b) => b.count - a.count);
  return best && best.count >= FEWEST_TELLTALES ? best.link : null;
}
