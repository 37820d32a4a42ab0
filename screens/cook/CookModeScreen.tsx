import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { useSavedProgress } from '../../hooks/cook/useProgress';
import { useOwnRecipe } from '../../hooks/recipes/useOwnRecipe';
import type { ScreenProps } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import { Cooking } from './Cooking';

export function CookModeScreen({ route }: ScreenProps<'CookMode'>) {
  const { recipeId, servings } = route.params;
  const recipe = useOwnRecipe(recipeId);
  const saved = useSavedProgress(recipeId);

  if (recipe.isError) {
    return (
      <Notice>
        <ErrorState
          message={messageOf(recipe.error)}
          onRetry={recipe.refetch}
        />
      </Notice>
    );
  }
  if (recipe.isPending || saved.isPending) return null;
  if (!recipe.data?.steps.length) {
    return (
      <Notice>
        <EmptyState
          icon={CookingPot}
          title="No steps to follow"
          message={
            recipe.data
              ? 'Edit the recipe to add its steps.'
              : 'This recipe is no longer in your collection.'
          }
        />
      </Notice>
    );
  }
  return (
    <Cooking
      key={recipeId}
      recipe={recipe.data}
      servings={servings}
      saved={saved.data ?? null}
    />
  );
}

function Notice({ children }: { children: ReactNode }) {
  return (
    <Screen header={<BackHeader closes />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
