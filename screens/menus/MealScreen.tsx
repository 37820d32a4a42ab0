import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RecipeBody } from '../../components/recipe/RecipeBody';
import { EmptyState } from '../../components/states/EmptyState';
import type { MenuView } from '../../hooks/menus/menuView';
import type { ScreenProps } from '../../navigation/types';
import { concerns } from '../../services/planning/tasks';
import { itemAt, type Slot } from '../../shared/menus/slots';
import { MealHeading } from './meal/MealHeading';
import { MealJobs } from './meal/MealJobs';
import { MealSettings } from './meal/MealSettings';
import { SaveAsRecipeButton } from './meal/SaveAsRecipeButton';
import { SwapSheet } from './SwapSheet';
import { WithMenu } from './WithMenu';
import { slotName } from './wording';

export function MealScreen({ route }: ScreenProps<'Meal'>) {
  const { menuId, slot } = route.params;
  return (
    <WithMenu menuId={menuId}>
      {view => <Meal {...view} slot={slot} />}
    </WithMenu>
  );
}

function Meal({ menu, jobs, slot }: MenuView & { slot: Slot }) {
  const [swapping, setSwapping] = useState(false);
  const item = itemAt(menu.items, slot);

  return (
    <Screen
      header={<BackHeader title={slotName(slot)} subtitle={menu.title} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={item ? 'Swap' : 'Choose a meal'}
            variant={item ? 'outline' : 'primary'}
            disabled={item?.locked}
            className="grow"
            onPress={() => setSwapping(true)}
          />
          {item && <SaveAsRecipeButton menuId={menu.id} item={item} />}
        </View>
      }
    >
      <ScrollBody>
        {item && <MealHeading item={item} people={menu.people} />}
        <MealJobs
          menuId={menu.id}
          item={item}
          jobs={jobs.filter(job => concerns(job, slot))}
        />
        {item ? (
          <MealSettings menu={menu} item={item} />
        ) : (
          <EmptyState
            icon={CalendarMinus}
            title="Nothing planned"
            message="Leave it free, or choose a meal for it."
          />
        )}
        {item?.recipe && (
          <RecipeBody recipe={item.recipe} servings={menu.people} />
        )}
      </ScrollBody>
      <SwapSheet
        menu={menu}
        slot={slot}
        visible={swapping}
        onClose={() => setSwapping(false)}
      />
    </Screen>
  );
}
