import type { Profile } from '../schemas/profile';
import { readDiet } from './dietRules';
import { matcherOf, toFoodLine } from './foodMatcher';
import { toClauses } from './foodWords';

/** The profile's wishes, and the note of one request, which may name a diet too. */
export type Diet = Pick<Profile, 'diet' | 'avoidFoods'> & {
  note?: string | null;
};

interface Forbidden {
  text: string;
  /** The avoided food that the text names, such as "nuts" for "50 g almonds". */
  food: string;
}

/** The first of some ingredients or titles that the cook doesn't eat. */
export const findForbidden = (
  texts: string[],
  diet: Diet,
): Forbidden | undefined => allForbidden(texts, diet)[0];

export function allForbidden(
  texts: string[],
  { diet, avoidFoods, note }: Diet,
): Forbidden[] {
  const rules = [
    ...avoidFoods.flatMap(food => food.split(/[,;/]/)),
    ...foodsRuledOutBy(diet ?? ''),
    ...foodsRuledOutBy(note ?? ''),
  ].map(food => ({ food: food.trim(), isNamedIn: matcherOf(food) }));
  if (rules.length === 0) return [];

  return texts.flatMap(text => {
    const line = toFoodLine(toClauses(text));
    const rule = rules.find(({ isNamedIn }) => isNamedIn(line));
    return rule ? [{ text, food: rule.food }] : [];
  });
}

function foodsRuledOutBy(words: string): string[] {
  const { ruledOut, allowances } = readDiet(words);
  const allowed = toFoodLine(allowances.flatMap(toClauses));
  return ruledOut.filter(food => !matcherOf(food)(allowed));
}
