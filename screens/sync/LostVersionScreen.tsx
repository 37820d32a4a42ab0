import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RecipeCover } from '../../components/pictures/RecipePicture';
import { RecipeBody } from '../../components/recipe/RecipeBody';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { useOwnRecipe } from '../../hooks/recipes/useOwnRecipe';
import type { ScreenProps } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import { Differences } from './Differences';
import { formatSavedAt } from './formatSavedAt';
import { VersionChoices } from './VersionChoices';

export function LostVersionScreen({ route }: ScreenProps<'LostVersion'>) {
  const { recipeId, versionId } = route.params;
  const { data: recipe, error, isPending, refetch } = useOwnRecipe(recipeId);
  const version = recipe?.lostVersions.find(({ id }) => id === versionId);

  return (
    <Screen header={<BackHeader title="Other version" />}>
      <ScrollBody>
        {error && <ErrorState message={messageOf(error)} onRetry={refetch} />}
        {isPending && <LoadingState />}
        {recipe && version && (
          <>
            <View className="gap-1">
              <Text role="heading" variant="headline">
                {version.draft.title}
              </Text>
              <Text variant="small">
                Saved {formatSavedAt(version.updatedAt)}
              </Text>
            </View>
            <Differences current={recipe} other={version.draft} />
            <VersionChoices recipe={recipe} version={version} />
            {version.draft.photoUrl && <RecipeCover recipe={version.draft} />}
            <RecipeBody recipe={version.draft} />
          </>
        )}
        {recipe !== undefined && !version && (
          <EmptyState
            icon={CircleCheck}
            hue="success"
            title="Nothing left to choose"
            message="This version has already been restored or discarded."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
