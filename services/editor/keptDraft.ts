import type { Recipe } from '../../shared/schemas/recipe';
import type { RecipeValues } from './recipeForm';

export const DRAFTS_SHELF = 'drafts';

/** What the Editor keeps on the phone until the cook saves or discards it. */
export interface KeptDraft {
  /** The id that the recipe has, or will get. */
  recipeId: string;
  /** The recipe as it was when the editing began; null for a new one. */
  base: Recipe | null;
  values: RecipeValues;
  keptAt: number;
}

/** The switch on Recipe detail may have moved since. Unless the draft moved it too, it shows the truth. */
export function withPresentVisibility(
  kept: KeptDraft,
  recipe: Recipe | null,
): KeptDraft {
  const { base, values } = kept;
  if (!base || values.visibility !== base.visibility) return kept;
  const visibility = recipe?.visibility ?? 'private';
  return {
    ...kept,
    base: { ...base, visibility },
    values: { ...values, visibility },
  };
}
