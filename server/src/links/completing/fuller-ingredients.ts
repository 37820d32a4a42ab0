import { readAmount } from '../../../../shared/ingredients/readAmount';
import { AT_HOME, isStaple } from '../ingredients/food-words';
import type { Entry, PageRecipe } from '../page/page-recipe';
import {
  countUsed,
  foodWordsOf,
  shareAmong,
  type Worded,
  wordsIn,
  wordsOf,
} from '../page/words';

const MAX_ENTRIES = 150;

const countAmounts = (entries: Entry[]) =>
  entries.filter(({ text }) => /\p{N}/u.test(text)).length;

const quantityOf = ({ text }: Worded) => readAmount(text)?.quantity;

/** The data's ingredients, with the amounts, foods or order that only the page has. */
export function fullerIngredients(stated: PageRecipe, shown: Entry[]): Entry[] {
  const data = stated.ingredients;
  // A lone line without an amount holds keywords: "Leek, Lentil".
  if (data.length <= 1 && countAmounts(data) === 0 && shown.length > 0)
    return shown;
  if (
    Math.max(data.length, shown.length) > MAX_ENTRIES ||
    !isSameRecipe(data, shown)
  )
    return data;

  const lacksAmounts = countAmounts(data) < 0.6 * data.length;
  const isRunTogether =
    data.length === 1 || shareAmong(wordsIn(shown), wordsIn(data)) > 0.9;
  if (
    (lacksAmounts || isRunTogether) &&
    countAmounts(shown) > 1.5 * countAmounts(data) + 1
  )
    return shown;

  const statedAs = pairUp(shown, data);
  const leftOut = shown.filter(row => !statedAs.has(row));
  // A meal kit's data lists only what is in the box.
  const withPantry = [
    ...data,
    ...leftOut.filter(
      row => AT_HOME.test(row.section ?? '') && !countUsed([row], data),
    ),
  ];
  if (statedAs.size < data.length) return withPantry;
  // The page's wording is mostly the better, where its amount is the data's.
  const merged = shown.map(row => {
    const { text } = statedAs.get(row) ?? row;
    return quantityOf(row) === quantityOf({ text }) ? row : { ...row, text };
  });
  if (leftOut.length > 0)
    return isSameSize(statedAs) && belongTo(stated, leftOut)
      ? merged
      : withPantry;

  // Data in another order than the page would put foods under the wrong headings.
  const moved = shown.filter((row, at) => statedAs.get(row) !== data[at]);
  return moved.length > data.length / 3 ? merged : data;
}

function isSameRecipe(data: Entry[], shown: Entry[]) {
  const shownWords = wordsIn(shown);
  const stated = data.map(({ text }) => text).join(' ');
  return [wordsOf, foodWordsOf].some(
    words => shareAmong(words(stated), shownWords) >= 0.75,
  );
}

/** For each row that has one, the data's entry. The likest are paired first. */
function pairUp(shown: Entry[], data: Entry[]): Map<Entry, Entry> {
  const stated = data.map(entry => ({ entry, words: wordsOf(entry.text) }));
  const pairs = shown.flatMap(row => {
    const seen = wordsOf(row.text);
    return stated
      .map(({ entry, words }) => ({
        row,
        entry,
        likeness: (shareAmong(words, seen) + shareAmong(seen, words)) / 2,
      }))
      .filter(({ likeness }) => likeness > 0.5);
  });
  const statedAs = new Map<Entry, Entry>();
  const unpaired = new Set(data);
  for (const { row, entry } of pairs.sort((a, b) => b.likeness - a.likeness)) {
    if (!statedAs.has(row) && unpaired.delete(entry)) statedAs.set(row, entry);
  }
  return statedAs;
}

/** A page may show other servings than its data states. */
function isSameSize(statedAs: Map<Entry, Entry>) {
  const differing = [...statedAs].filter(pair => {
    const [seen, stated] = pair.map(quantityOf);
    return seen && stated && seen !== stated;
  });
  return differing.length <= statedAs.size / 5;
}

/** Some data holds only one of a recipe's groups. Unlike a second recipe's foods, the others are then spoken of. */
function belongTo(
  { title = '', ingredients, steps }: PageRecipe,
  rows: Entry[],
) {
  const inTitle = (some: Entry[]) => countUsed(some, [{ text: title }]);
  // "Margarine instead of butter" is spoken of only through the butter.
  const otherFoods = rows
    .map(foodOf)
    .filter(food => !countUsed([food], ingredients));
  const areSpokenOf =
    countUsed(otherFoods, steps) >=
      Math.max(otherFoods.length / 2, rows.length / 3) ||
    (inTitle(rows) > 1 && inTitle(ingredients) === 0);
  const known = wordsIn(ingredients);
  const areNew = rows.map(
    ({ text }) => shareAmong(foodWordsOf(text), known) < 1,
  );
  // The list again in other units, or pieces of its rows, would bring few new words.
  return (
    areSpokenOf &&
    areNew.filter(Boolean).length > 0.7 * rows.length &&
    rows.some(isSurelyFood)
  );
}

const foodOf = ({ text }: Entry) => ({
  text: [...foodWordsOf(text)].join(' '),
});

const isSurelyFood = ({ text }: Entry) =>
  isStaple(text) || /mass|volume/.test(readAmount(text)?.unit?.kind ?? '');
