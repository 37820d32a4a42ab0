import { searchNeedles } from '../../shared/search/searchText';
import { typoPattern } from '../../shared/search/typoPattern';
import type { ListedRecipe } from '../store/listedRecipe';

type Matcher = (words: string) => boolean;

/** A word counts as mistyped only if no recipe has it as it stands. */
function matcherFor(needle: string, recipes: ListedRecipe[]): Matcher {
  const exact: Matcher = words => words.includes(needle);
  const pattern = typoPattern(needle);
  if (!pattern || recipes.some(recipe => matches(recipe, exact))) return exact;
  const forgiving = new RegExp(pattern);
  return words => forgiving.test(words);
}

const matches = (recipe: ListedRecipe, matcher: Matcher) =>
  matcher(recipe.titleWords) || matcher(recipe.ingredientWords);

/** Null if some word isn't among the ingredients either. */
function wordsNotInTitle(recipe: ListedRecipe, matchers: Matcher[]) {
  let count = 0;
  for (const matcher of matchers) {
    if (matcher(recipe.titleWords)) continue;
    if (!matcher(recipe.ingredientWords)) return null;
    count += 1;
  }
  return count;
}

/**
 * The recipes that have every word of the query. The more of them in the
 * title, the earlier; equals keep their order. The words were folded when each
 * recipe was stored, so a scan is quick and there is no index to build.
 */
export function searchRecipes(
  recipes: ListedRecipe[],
  query: string,
  wholeCollection: ListedRecipe[],
) {
  const matchers = searchNeedles(query).map(needle =>
    matcherFor(needle, wholeCollection),
  );
  if (matchers.length === 0) {
    const symbols = query.trim();
    return symbols
      ? recipes.filter(recipe => recipe.title.includes(symbols))
      : recipes;
  }

  const byWordsNotInTitle = Array.from(
    { length: matchers.length + 1 },
    (): ListedRecipe[] => [],
  );
  for (const recipe of recipes) {
    const distance = wordsNotInTitle(recipe, matchers);
    if (distance !== null) byWordsNotInTitle[distance]?.push(recipe);
  }
  // Many times quicker than `flat`.
  return byWordsNotInTitle.reduce((all, next) => all.concat(next));
}
