import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import type { IngredientParts } from '../../../services/editor/ingredientParts';
import { joinPresent } from '../../../shared/text/cleanText';

/** Shows at a glance how a line was read: the amount that will scale, and the food to shop for. */
export function ParsedLine({
  parts: { quantity, unit, name },
}: {
  parts: IngredientParts;
}) {
  const amount = joinPresent([quantity, unit], ' ');
  if (!amount) return null;
  return (
    <View
      pointerEvents="none"
      className="-mt-2 flex-row items-center gap-1.5 pb-2.5"
    >
      <View className="shrink rounded-md bg-accent-tint px-1.5 py-0.5">
        <Text variant="caption" tone="accent">
          {amount}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {name}
      </Text>
    </View>
  );
}
