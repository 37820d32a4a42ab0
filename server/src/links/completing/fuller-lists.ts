import type { Runs } from '../card/named-runs';
import { shownListOf } from '../card/shown-list';
import { stepsInState } from '../data/steps-in-state';
import { shownIngredients } from '../ingredients/shown-ingredients';
import type { Page } from '../page/page';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { shownSteps } from '../steps/shown-steps';
import { agreeingCard } from './agreeing-card';
import { fullerIngredients } from './fuller-ingredients';
import { fullerSteps, mayBeCutShort } from './fuller-steps';

/**
 * A page's data is written for search engines, and may be cut short or lack
 * amounts. This takes each list from the data, unless the page shows a fuller one.
 */
export function fullerLists(
  data: PageRecipe,
  { lines, elements }: Page,
  named: Runs,
) {
  const card = agreeingCard(data, lines, named);
  if (card)
    return {
      lists: data,
      lines: card,
      shown: { ingredients: card, steps: card },
      hasSureIngredients: true,
      isMarkedUp: true,
    };

  const listed = shownIngredients(lines, named);
  const foods = listed.entries.length ? listed.entries : data.ingredients;
  const method = mayBeCutShort(data.steps, named.steps)
    ? shownSteps(lines, named, { ...listed, entries: foods })
    : shownListOf([], false);
  const stepsWith = (some: Entry[]) =>
    fullerSteps(data, { ingredients: some, steps: method.entries });
  // Each list vouches for the other: further steps for further foods, and a further part for its steps.
  const ingredients = fullerIngredients(
    { ...data, steps: stepsWith(data.ingredients) },
    listed.entries,
  );
  const steps = stepsWith(ingredients);
  const isDrawnLater = steps.length === 0 && ingredients.length > 0;
  const drawn = isDrawnLater ? stepsInState(elements, ingredients) : [];
  const hasSureIngredients = data.ingredients.length > 0 || listed.isNamed;
  const hasSureSteps = data.steps.length + drawn.length > 0 || method.isNamed;
  return {
    lists: { ingredients, steps: [...steps, ...drawn] },
    lines,
    shown: { ingredients: listed.rows, steps: method.rows },
    hasSureIngredients,
    isMarkedUp: hasSureIngredients && hasSureSteps,
  };
}
