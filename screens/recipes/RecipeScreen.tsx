import { useOwnRecipe } from '../../hooks/recipes/useOwnRecipe';
import type { ScreenProps } from '../../navigation/types';
import { FriendRecipe } from './detail/FriendRecipe';
import { OwnRecipe } from './detail/OwnRecipe';

/** Recipe detail: from the phone's store if the recipe is the cook's own, else from the server. */
export function RecipeScreen({ route }: ScreenProps<'RecipeDetail'>) {
  const { recipeId } = route.params;
  const { data: recipe, error } = useOwnRecipe(recipeId);

  if (error) throw error;
  if (recipe === undefined) return null;
  return recipe ? (
    <OwnRecipe key={recipeId} recipe={recipe} />
  ) : (
    <FriendRecipe key={recipeId} id={recipeId} />
  );
}
