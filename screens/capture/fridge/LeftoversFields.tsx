import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Stepper } from '../../../components/controls/Stepper';
import { ChipField } from '../../../components/fields/ChipField';
import { TextField } from '../../../components/fields/TextField';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import type { LeftoversForm } from '../../../hooks/capture/useLeftoversForm';
import { useProfile } from '../../../hooks/profile/useProfile';
import { useStack } from '../../../navigation/types';
import { type Diet, allForbidden } from '../../../shared/diet/findForbidden';
import { FRIDGE_LIMITS } from '../../../shared/schemas/ai';

const OFTEN_LEFT = [
  'eggs',
  'cheese',
  'tomatoes',
  'potatoes',
  'chicken',
  'rice',
  'carrots',
  'mushrooms',
  'pasta',
];

const describe = ({ diet, avoidFoods }: Diet) =>
  [diet, ...avoidFoods.map(food => `no ${food}`)].filter(Boolean).join(', ');

export function LeftoversFields({ form }: { form: LeftoversForm }) {
  const stack = useStack();
  const { entry, note, errors, change } = form;
  const profile = useProfile();
  const avoided = (foods: string[]) =>
    allForbidden(foods, { ...profile, note }).map(({ text }) => text);
  const leftOut = avoided(entry.chips);
  const notOffered = [...avoided(OFTEN_LEFT), ...entry.chips];
  const offered = OFTEN_LEFT.filter(
    food => !notOffered.some(other => food.startsWith(other.toLowerCase())),
  );

  return (
    <>
      <View className="gap-1">
        <ChipField
          label="What do you have left?"
          placeholder="Such as leeks"
          value={entry}
          error={errors.ingredients?.[0]}
          onChange={changed => change({ entry: changed })}
        />
        {leftOut.length > 0 && (
          <Text role="status" variant="small" tone="warning">
            Left out to suit your diet: {leftOut.join(', ')}
          </Text>
        )}
        <QuickAdd
          foods={offered}
          onAdd={food =>
            change({
              entry: { ...entry, chips: [...entry.chips, food] },
            })
          }
        />
      </View>
      <RowsCard>
        <View className="py-2.5">
          <Stepper
            label="Servings"
            value={form.servings}
            max={FRIDGE_LIMITS.servings}
            onChange={servings => change({ servings })}
          />
        </View>
        <LinkRow
          title="Diet and foods to avoid"
          detail={describe(profile) || 'None set'}
          onPress={() => stack.navigate('FoodPreferences')}
        />
      </RowsCard>
      <TextField
        label="Note (optional)"
        placeholder="Quick, no oven…"
        value={note}
        error={errors.note?.[0]}
        enterKeyHint="done"
        onChangeText={text => change({ note: text })}
      />
    </>
  );
}

function QuickAdd({
  foods,
  onAdd,
}: {
  foods: string[];
  onAdd: (food: string) => void;
}) {
  return (
    <View className="-mx-gutter -mb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-5 px-gutter">
          {foods.map(food => (
            <Button
              variant="link"
              key={food}
              label={food}
              aria-label={`Add ${food}`}
              icon={Plus}
              onPress={() => onAdd(food)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
