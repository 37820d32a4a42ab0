import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { CheckRow } from '../../components/controls/CheckRow';
import { RowsCard } from '../../components/layout/Card';
import { IngredientLine } from '../../components/recipe/IngredientLine';
import { useDevice } from '../../contexts/DeviceContext';
import type { CookIngredient } from '../../services/cooking/layOutRecipe';
import type { Progress } from '../../services/cooking/progress';

export interface ChecklistProps {
  ingredients: CookIngredient[];
  progress: Progress;
  onChange: (changes: Partial<Progress>) => void;
}

export function IngredientChecklist({
  title,
  ingredients,
  progress: { ticked },
  onChange,
}: ChecklistProps & { title: string | null }) {
  const { haptics } = useDevice();
  if (ingredients.length === 0) return null;
  const mixesSections = new Set(ingredients.map(line => line.section)).size > 1;

  function tick(key: string, checked: boolean) {
    haptics.tap();
    onChange({
      ticked: checked
        ? [...ticked, key]
        : ticked.filter(other => other !== key),
    });
  }

  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="overline" className="pt-1">
          {title}
        </Text>
      ) : null}
      <RowsCard>
        {ingredients.map(({ key, section, ...line }) => (
          <CheckRow
            key={key}
            checked={ticked.includes(key)}
            onChange={checked => tick(key, checked)}
          >
            <View className="py-1">
              {ticked.includes(key) ? (
                <Text tone="muted" className="line-through">
                  {line.text}
                </Text>
              ) : (
                <IngredientLine {...line} />
              )}
              {mixesSections && section ? (
                <Text variant="small">{section}</Text>
              ) : null}
            </View>
          </CheckRow>
        ))}
      </RowsCard>
    </View>
  );
}
