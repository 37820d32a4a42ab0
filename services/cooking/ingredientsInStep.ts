import { searchWords } from '../../shared/search/searchText';
import { list } from '../../shared/text/patterns';
import type { CookStep } from './layOutRecipe';

/** What follows these describes the food: "oil for frying", "huile d'olive". */
const LINKING_WORDS = new Set(
  list(`to, for, in, with, from, at, or, zum, zur, fur, mit, nach, oder,
    de, d, du, a, au, pour, ou, di, da, per, para, en, voor, met, naar`),
);

/** A step says "garlic" and "chicken" for "garlic cloves" and "chicken thighs". */
const PARTS = new Set(
  list(`breast, breasts, thigh, thighs, fillet, fillets, clove, cloves,
    leaf, leaves, sprig, sprigs, stalk, stalks, cheese, extract`),
);

const ENDINGS = ['', 's', 'es', 'e', 'n', 'en', 'er', 'x'];

/** The word by which a step would call this food. */
function callingWord(name: string) {
  const words = searchWords(name);
  const link = words.findIndex(word => LINKING_WORDS.has(word));
  const food = link > 0 ? words.slice(0, link) : words;
  return food.filter(word => !PARTS.has(word)).pop() ?? food.pop() ?? '';
}

const areSameWord = (a: string, b: string) =>
  ENDINGS.some(ending => a === b + ending || b === a + ending);

/** The ingredients that a step names. Of two butters, it takes its own section's. */
export function ingredientsInStep<
  Line extends { name: string; section: string | null },
>(step: CookStep, ingredients: Line[]) {
  const stepWords = searchWords(step.text);
  const named = ingredients
    .map(line => ({ line, word: callingWord(line.name) }))
    .filter(
      ({ word }) =>
        word.length > 1 && stepWords.some(other => areSameWord(word, other)),
    );

  const inSection = named.filter(
    ({ line }) => step.section && line.section === step.section,
  );
  return named
    .filter(
      found =>
        inSection.includes(found) ||
        !inSection.some(({ word }) => areSameWord(word, found.word)),
    )
    .map(({ line }) => line);
}
