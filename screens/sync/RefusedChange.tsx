import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToastOnError } from '../../components/overlays/Toast';
import { useDiscardChange } from '../../hooks/sync/useDiscardChange';
import { useRetryChange } from '../../hooks/sync/useRetryChange';
import { useStack } from '../../navigation/types';
import type { UnsentChange } from '../../services/collection/unsentChanges';

/** Opens the screen where the refused thing can be changed, if there is one. */
function useFix({ entries }: UnsentChange) {
  const navigation = useStack();
  const write = entries[0]?.write;
  switch (write?.kind) {
    case 'saveRecipe':
      return () => navigation.navigate('Editor', { recipeId: write.recipeId });
    case 'saveCategory':
      return () => navigation.navigate('Categories');
    case 'saveMenu':
    case 'editShoppingItem':
      return () => navigation.popTo('Tabs', { screen: 'Menus' });
    case 'updateProfile':
      return () => navigation.navigate('EditProfile');
    default:
      return null;
  }
}

export function RefusedChange({ change }: { change: UnsentChange }) {
  const [confirming, setConfirming] = useState(false);
  const fix = useFix(change);
  const retry = useRetryChange();
  const discard = useDiscardChange();
  const toastOnError = useToastOnError();

  return (
    <Card className="gap-1">
      <Text role="heading" variant="cardTitle">
        {change.title}
      </Text>
      <Text variant="small">{change.summary}</Text>
      <Text tone="danger">{change.refusal}</Text>
      <View className="flex-row flex-wrap gap-2 pt-2">
        {fix && <Button compact label="Fix" variant="dark" onPress={fix} />}
        <Button
          compact
          label="Try again"
          variant="outline"
          onPress={() => retry.mutate(change, toastOnError)}
        />
        <Button
          compact
          label="Discard"
          variant="dangerOutline"
          onPress={() => setConfirming(true)}
        />
      </View>
      <ConfirmDialog
        destructive
        visible={confirming}
        title="Discard this change?"
        message="Only this phone has it, so it will be gone for good. What the server has stays as it is."
        confirmLabel="Discard change"
        onClose={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          discard.mutate(change, toastOnError);
        }}
      />
    </Card>
  );
}
