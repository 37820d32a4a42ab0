import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { useToast } from '../../components/overlays/Toast';
import { useSettleLostVersion } from '../../hooks/sync/useSettleLostVersion';
import { useStack } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import type { LostVersionChoice } from '../../services/collection/Recipes';
import type { LostVersion, Recipe } from '../../shared/schemas/recipe';

const DONE: Record<LostVersionChoice, string> = {
  restore: 'Version restored',
  keepBoth: 'Saved as a second recipe',
  dismiss: 'Other version discarded',
};

interface Props {
  recipe: Recipe;
  version: LostVersion;
}

export function VersionChoices({ recipe, version }: Props) {
  const navigation = useStack();
  const toast = useToast();
  const settle = useSettleLostVersion(recipe, version);

  async function choose(choice: LostVersionChoice) {
    // First, or the cook would watch this screen empty itself.
    navigation.goBack();
    toast(await settle.mutateAsync(choice).then(() => DONE[choice], messageOf));
  }

  return (
    <View className="gap-2">
      <Text variant="small" className="pb-1">
        Restoring replaces the current version. Keeping both makes this one a
        recipe of its own.
      </Text>
      <Button label="Restore this version" onPress={() => choose('restore')} />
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
  );
}
