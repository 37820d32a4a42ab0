import { useToast } from '../../components/overlays/Toast';
import { useDevice } from '../../contexts/DeviceContext';
import { recipeAsText } from '../../shared/recipes/recipeAsText';
import type { Draft } from '../../shared/schemas/recipe';
import { useProfile } from '../profile/useProfile';

/** Opens the share sheet with the recipe as text, as the cook sees it. */
export function useShareRecipe() {
  const { share } = useDevice();
  const { unitSystem } = useProfile();
  const toast = useToast();

  return (recipe: Draft, servings: number) =>
    share
      .text(recipe.title, recipeAsText(recipe, servings, unitSystem))
      .catch(() => toast('Couldn’t share this recipe. Try again.'));
}
