import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useToast } from '../../components/overlays/Toast';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { useOwnRecipe } from '../../hooks/recipes/useOwnRecipe';
import { useSettleLostVersion } from '../../hooks/sync/useSettleLostVersion';
import { useStack, type ScreenProps } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import type { LostVersionChoice } from '../../services/collection/Recipes';
import type { LostVersion, Recipe } from '../../shared/schemas/recipe';
import { Differences } from './Differences';
import { formatSavedAt } from './formatSavedAt';

const DONE: Record<LostVersionChoice, string> = {
  restore: 'Version restored',
  keepBoth: 'Saved as a second recipe',
  dismiss: 'Other version discarded',
};

const header = <BackHeader title="Other version" />;

export function LostVersionScreen({ route }: ScreenProps<'LostVersion'>) {
  const { recipeId, versionId } = route.params;
  const { data: recipe, error, isPending, refetch } = useOwnRecipe(recipeId);
  const version = recipe?.lostVersions.find(({ id }) => id === versionId);
  if (recipe && version) return <Choice recipe={recipe} version={version} />;

  return (
    <Screen header={header}>
      <ScrollBody>
        {error && <ErrorState message={messageOf(error)} onRetry={refetch} />}
        {isPending && <LoadingState />}
        {!error && !isPending && (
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

function Choice({ recipe, version }: { recipe: Recipe; version: LostVersion }) {
  const navigation = useStack();
  const toast = useToast();
  const settle = useSettleLostVersion(recipe, version);

  async function choose(choice: LostVersionChoice) {
    try {
      await settle.mutateAsync(choice);
      toast(DONE[choice]);
      navigation.goBack();
    } catch (error) {
      toast(messageOf(error));
    }
  }

  return (
    <Screen header={header}>
      <ScrollBody>
        <View className="gap-1">
          <Text role="heading" variant="headline">
            {version.draft.title}
          </Text>
          <Text variant="small">Saved {formatSavedAt(version.updatedAt)}</Text>
        </View>
        <Differences current={recipe} other={version.draft} />
        <View className="gap-2">
          <Text variant="small" className="pb-1">
            Restoring replaces the current version. Keeping both makes this one
            a recipe of its own.
          </Text>
          <Button
            label="Restore this version"
            onPress={() => choose('restore')}
          />
          <Button
            label="Keep both"
            variant="outline"
            onPress={() => choose('keepBoth')}
          />
          <Button
            label="Discard this version"
            variant="dangerOutline"
            onPress={() => choose('dismiss')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
