import pluralize from 'pluralize';
import type { Profile } from '../schemas/profile';
import { foldText } from '../search/foldText';
import { readDiet } from './dietRules';
import { FOOD_GROUPS, LOOKALIKES } from './foodGroups';

/** The profile's wishes, and the note of one request, which may name a diet too. */
export type Diet = Pick<Profile, 'diet' | 'avoidFoods'> & {
  note?: string | null;
};

export interface Forbidden {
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
  ].map(food => ({ food: food.trim(), isNamedIn: matcherOf(toWords(food)) }));

  return texts.flatMap(text => {
    const words = toWords(text);
    const rule = rules.find(({ isNamedIn }) => isNamedIn(words));
    return rule ? [{ text, food: rule.food }] : [];
  });
}

function foodsRuledOutBy(words: string): string[] {
  const { ruledOut, allowances } = readDiet(words);
  const allowed = toWords(allowances.join(' '));
  return ruledOut.filter(food => !matcherOf(toWords(food))(allowed));
}

const singular = (word: string) => pluralize.singular(word) || word;

/** Folded, singular words with a space on each side: " 2 red onion ". */
function toWords(text: string): string {
  const words = foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return ` ${words.map(singular).join(' ')} `;
}

function anyOf(list: string): string {
  const options = list
    .replace(/[a-z]+\b(?!\*)/g, singular)
    .replace(/\*/g, '\\S*')
    .replace(/,\s*/g, '|');
  return ` (?:${options})`;
}

const GROUPS = FOOD_GROUPS.map(({ names, foods, substitutes }) => ({
  name: new RegExp(`^${anyOf(names)} $`),
  member: new RegExp(`${anyOf(`${names}, ${foods}`)} `),
  substitute:
    substitutes && new RegExp(`${anyOf(substitutes)}( \\S+){1,2}`, 'g'),
}));

const unmask = (words: string) =>
  LOOKALIKES.reduce((text, lookalike) => text.replace(lookalike, '$1'), words);

function matcherOf(food: string): (words: string) => boolean {
  if (!food.trim()) return () => false;
  // Someone who avoids "peanut butter" means just that.
  if (unmask(food) !== food) return words => words.includes(food);

  const freeOfIt = new RegExp(`${food}free( \\S+){0,2}`, 'g');
  const groups = GROUPS.filter(({ name }) => name.test(food));
  const spelling = spellingsOf(food.trim());
  return line => {
    const words = unmask(line).replace(freeOfIt, '');
    if (groups.length === 0) return spelling.test(words);
    return groups.some(({ member, substitute }) =>
      member.test(substitute ? words.replace(substitute, '') : words),
    );
  };
}

const ENDING = '(?:en|[aeion]|ов|[аиы])';
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

/**
 * A long word also counts inside a compound ("Zwiebel" in "Frühlingszwiebeln").
 * A short one must stand alone, or "pea" would rule out peaches.
 */
function spellingsOf(food: string): RegExp {
  if (UNSPACED_SCRIPT.test(food)) return new RegExp(food);
  const stem = food.replace(new RegExp(`${ENDING}$`), '');
  if (stem.length >= 6) return new RegExp(stem);
  if (stem.length >= 4) return new RegExp(` ${stem}${ENDING}? |\\S{3}${food} `);
  return new RegExp(` ${food} `);
}
