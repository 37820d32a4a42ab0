import { readPastedRecipe } from '../../shared/recipes/readPastedRecipe';
import { UNTITLED } from '../../shared/recipes/tidyRecipe';
import { DEFAULT_SERVINGS } from '../../shared/schemas/recipe';
import { joinPresent } from '../../shared/text/cleanText';
import { valuesOf, type RecipeValues } from './recipeForm';
import { inOrder, isBlank, listOf, type ListName } from './rows';

/** Fills the form from a pasted recipe. What the cook has typed already stays. */
export function withPastedRecipe(
  typed: RecipeValues,
  text: string,
): RecipeValues {
  const draft = readPastedRecipe(text);
  const pasted = valuesOf(draft);
  const pastedTitle = draft.title === UNTITLED ? '' : draft.title;
  const title = typed.title.trim() || pastedTitle;
  const both = (list: ListName) =>
    listOf(
      [typed[list], pasted[list]]
        .flatMap(inOrder)
        .map(({ row }) => row)
        .filter(row => row.isHeading || !isBlank(row)),
    );

  return {
    ...typed,
    title,
    servings: draft.servingsAssumed ? typed.servings : draft.servings,
    servingsAssumed:
      pasted.servingsAssumed && typed.servings === DEFAULT_SERVINGS,
    yieldText: typed.yieldText || pasted.yieldText,
    prepMin: typed.prepMin || pasted.prepMin,
    cookMin: typed.cookMin || pasted.cookMin,
    ingredients: both('ingredients'),
    steps: both('steps'),
    tips: joinPresent(
      [
        typed.tips,
        pastedTitle.toLowerCase() !== title.toLowerCase() && pastedTitle,
        pasted.tips,
      ],
      '\n\n',
    ),
    sourceUrl: typed.sourceUrl || pasted.sourceUrl,
  };
}
