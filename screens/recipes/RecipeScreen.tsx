import BookX from 'lucide-react-native/icons/book-x';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { useOwnRecipe } from '../../hooks/recipes/useOwnRecipe';
import type { ScreenProps } from '../../navigation/types';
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
    <Screen header={<BackHeader />}>
      <ScrollBody>
        <EmptyState
          icon={BookX}
          title="This recipe isn’t available"
          message="It was deleted or made private."
        />
      </ScrollBody>
    </Screen>
  );
}
