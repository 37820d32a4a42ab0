import pluralize from 'pluralize';
import { searchNeedles } from '../../shared/search/searchText';
import { INGREDIENT_SEPARATOR, type ListedRecipe } from '../store/listedRecipe';

const MOST_MATCHES = 5;

export interface FoodMatch {
  recipe: ListedRecipe;
  /** The foods that the recipe uses, as the cook wrote them. */
  matched: string[];
  /** How many other ingredients it needs. */
  missing: number;
}

/** A whole word in either number, so "egg" finds eggs and not eggplant. */
function wordPattern(needle: string) {
  if (!needle.startsWith(' ')) return new RegExp(needle);
  const word = needle.trim();
  const forms = [
    word,
    pluralize.singular(word),
    pluralize.plural(word),
    // Plurals of German and Dutch, such as "Tomaten" and "Eier".
    word.replace(/(..)(n|er)$/, '$1'),
  ];
  return new RegExp(` (${forms.join('|')})(s|e?n|er)?( |$)`);
}

/** The recipes that use the most of these foods, and then need the least besides. */
export function matchFoods(
  recipes: ListedRecipe[],
  foods: string[],
): FoodMatch[] {
  const wanted = foods
    .map(name => ({ name, words: searchNeedles(name).map(wordPattern) }))
    .filter(({ words }) => words.length > 0)
    .map(({ name, words }) => ({
      name,
      isIn: (text: string) => words.every(word => word.test(text)),
    }));

  return recipes
    .filter(recipe => wanted.some(food => food.isIn(recipe.ingredientWords)))
    .map(recipe => {
      const ingredients = recipe.ingredientWords.split(INGREDIENT_SEPARATOR);
      const used = wanted.filter(food => ingredients.some(food.isIn));
      const others = ingredients.filter(
        ingredient => !used.some(food => food.isIn(ingredient)),
      );
      const matched = used.map(food => food.name);
      return { recipe, matched, missing: others.length };
    })
    .filter(({ matched }) => matched.length > 0)
    .sort(
      (a, b) => b.matched.length - a.matched.length || a.missing - b.missing,
    )
    .slice(0, MOST_MATCHES);
}
