import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Banner } from '../../../components/states/Banner';
import { ProgressBar } from '../../../components/states/ProgressBar';
import type { Menu } from '../../../shared/schemas/menu';
import type { ShoppingLine } from '../../../shared/shopping/shoppingList';

export function ShoppingProgress({
  menu,
  lines,
}: {
  menu: Menu;
  lines: ShoppingLine[];
}) {
  const ticked = lines.filter(line => line.checked).length;
  const unwritten = menu.items.filter(item => !item.recipe?.ingredients.length);

  return (
    <View className="gap-3 pt-1">
      {lines.length > 0 && (
        <View className="gap-2.5 rounded-card bg-success-tint p-4">
          <Text variant="label" tone="success" aria-live="polite">
            {ticked === lines.length
              ? 'Everything is in the basket'
              : `${ticked} of ${lines.length} in the basket`}
          </Text>
          <ProgressBar
            label="Items ticked"
            hue="success"
            fraction={ticked / lines.length}
          />
        </View>
      )}
      {unwritten.length > 0 && (
        <Banner
          hue="warning"
          title="The list isn’t complete"
          message={`It has no ingredients yet for ${
            unwritten.length > 2
              ? `${unwritten.length} meals`
              : unwritten.map(({ title }) => title).join(' or ')
          }.`}
        />
      )}
    </View>
  );
}
