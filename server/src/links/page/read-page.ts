import { findRecipeInText } from '../../../../shared/recipes/findRecipeInText';
import { tidyRecipe } from '../../../../shared/recipes/tidyRecipe';
import type { CapturedDraft } from '../../../../shared/schemas/recipe';
import { cardNotes, notesBelow } from '../card/card-notes';
import { namedRuns } from '../card/named-runs';
import { completeLists } from '../completing/complete-lists';
import { fullerLists } from '../completing/fuller-lists';
import { mendSteps } from '../completing/mend-steps';
import { completeFacts } from '../completing/page-facts';
import { readJsonLd } from '../data/json-ld';
import { readMicrodata } from '../data/microdata';
import { linesAbove } from '../html/line';
import type { Page } from './page';
import { isWhole, mergeRecipes, type PageRecipe } from './page-recipe';

const MAX_TEXT_LENGTH = 1_000_000;

export interface Reading {
  recipe: PageRecipe;
  /** Data or card markup gave the ingredients, so they weren't guessed from headings. */
  hasSureIngredients: boolean;
  /** The same goes for the steps too. */
  isMarkedUp: boolean;
  /** The page as a reader sees it, title first. */
  text: string;
}

export function readPage(page: Page): Reading {
  const { lines } = page;
  const data = mergeRecipes(readJsonLd(page), readMicrodata(page));
  const named = namedRuns(lines);
  const {
    lists,
    lines: showing,
    shown,
    ...certainty
  } = fullerLists(data, page, named);
  const { ingredients, steps } = completeLists(lists, showing);
  const recipe = {
    ...completeFacts(data, page, linesAbove(shown.ingredients, lines)),
    ingredients,
    steps: mendSteps(steps),
    tips: cardNotes(named.tips[0] ?? notesBelow(shown.steps, lines)),
  };
  return {
    recipe,
    ...certainty,
    text: [recipe.title, ...lines.map(line => line.text)]
      .join('\n')
      .slice(0, MAX_TEXT_LENGTH),
  };
}

/** The best that rules can do. Null unless the page has both ingredients and steps. */
export function draftWithoutModel({
  recipe,
  hasSureIngredients,
  text,
}: Reading): CapturedDraft | null {
  if (isWhole(recipe)) return tidyRecipe(recipe);
  const found = findRecipeInText(text);
  if (!found) return null;
  const { ingredients } = hasSureIngredients ? recipe : found;
  return tidyRecipe({ ...recipe, ingredients, steps: found.steps });
}
