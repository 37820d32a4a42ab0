import type { MenuItem } from '../../shared/schemas/menu';
import { useOwnRecipe } from '../recipes/useOwnRecipe';

/** The recipe that a meal came from or was saved as: null if there is none, undefined while it is read. */
export const useSourceRecipe = ({ recipeId }: MenuItem) =>
  useOwnRecipe(recipeId ?? '').data;
