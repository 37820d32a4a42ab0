import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Segments } from '../../../components/controls/Segments';
import { Stepper } from '../../../components/controls/Stepper';
import { RowsCard } from '../../../components/layout/Card';
import { MEAL_TYPES } from '../../../shared/menus/slots';
import { MENU_LIMITS } from '../../../shared/schemas/menu';
import type { MenuFormControl } from './useMenuForm';

const MEAL_CHOICES = [
  { value: 'lunch', label: 'Lunch' },
  { value: 'dinner', label: 'Dinner' },
  { value: 'both', label: 'Both' },
] as const;

/** Who eats, and when. */
export function GridFields({ control }: { control: MenuFormControl }) {
  const people = useController({ control, name: 'people' }).field;
  const days = useController({ control, name: 'days' }).field;
  const meals = useController({ control, name: 'mealTypes' }).field;
  const [onlyMeal] = meals.value.length === 1 ? meals.value : [];

  return (
    <RowsCard>
      <View className="py-3">
        <Stepper
          label="People"
          max={MENU_LIMITS.people}
          value={people.value}
          onChange={people.onChange}
        />
      </View>
      <View className="py-3">
        <Stepper
          label="Days"
          max={MENU_LIMITS.days}
          value={days.value}
          onChange={days.onChange}
        />
      </View>
      <View className="gap-2.5 pb-4 pt-3.5">
        <Text variant="label">Meals per day</Text>
        <Segments
          label="Meals per day"
          options={MEAL_CHOICES}
          value={onlyMeal ?? 'both'}
          onChange={choice =>
            meals.onChange(choice === 'both' ? [...MEAL_TYPES] : [choice])
          }
        />
      </View>
    </RowsCard>
  );
}
