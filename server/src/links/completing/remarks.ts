import { parseIngredient } from '../../../../shared/ingredients/parseIngredient';
import { PREPARATIONS } from '../../../../shared/ingredients/vocabulary/noteWords';
import { RECIPE_LIMITS } from '../../../../shared/schemas/recipe';
import { trimSeparators } from '../../../../shared/text/cleanText';
import { anyOf, pattern, WORD_END } from '../../../../shared/text/patterns';
import type { Entry } from '../page/page-recipe';
import type { ShownEntry } from './shown-rows';

/** About two lines on a phone. */
const LONGEST_IN_A_ROW = 70;
const MOST_ADVICE = RECIPE_LIMITS.tips / 2;
const SAYS_HOW_TO_PREPARE = pattern`^\W*(?:\S+ ){0,2}${anyOf(PREPARATIONS)}${WORD_END}`;

/**
 * Gives each of the page's remarks a place. Most stay beside their food. Long
 * advice would bury the list that a cook works from, so it becomes a tip.
 */
export function placeRemarks(entries: ShownEntry[]) {
  const advice: string[] = [];
  const ingredients = entries.map(({ remark = '', ...entry }): Entry => {
    const isAdvice =
      remark.length > LONGEST_IN_A_ROW && !SAYS_HOW_TO_PREPARE.test(remark);
    if (isAdvice && [...advice, remark].join('\n').length <= MOST_ADVICE) {
      advice.push(asTip(entry.text, remark));
      return { ...entry, text: `${entry.text}, see tips` };
    }
    // On the page, only its type may set a remark off from the food.
    return {
      ...entry,
      text: entry.text + remark.replace(/^ (?=\p{L})/u, ', '),
    };
  });
  return { ingredients, advice };
}

function asTip(ingredient: string, remark: string) {
  const { name } = parseIngredient(ingredient);
  const words = trimSeparators(remark).replace(/^\(([^()]*)\)$/, '$1');
  return `${name.charAt(0).toUpperCase()}${name.slice(1)}: ${words}`;
}
