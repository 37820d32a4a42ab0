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
