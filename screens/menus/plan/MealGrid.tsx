import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { concerns } from '../../../services/planning/tasks';
import { itemAt, slotsOf, type Slot } from '../../../shared/menus/slots';
import { SwapSheet } from '../SwapSheet';
import { MEAL_NAMES, slotName } from '../wording';
import { MealTile } from './MealTile';
import { OpenSlot } from './OpenSlot';
import type { PlanProps } from './PlanProps';

/** A row for each day and a column for each meal. The columns stack when the text is large. */
export function MealGrid({ menu, jobs }: PlanProps) {
  const slots = slotsOf(menu);
  const days = [...new Set(slots.map(({ day }) => day))];
  const hasColumns = menu.mealTypes.length > 1;

  return (
    <View className={hasColumns ? 'gap-5' : 'gap-2.5'}>
      {days.map(day => (
        <View key={day} className="gap-2">
          {hasColumns && (
            <Text role="heading" variant="heading">
              Day {day}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-2.5">
            {slots
              .filter(slot => slot.day === day)
              .map(slot => (
                <Cell key={slot.meal} menu={menu} jobs={jobs} slot={slot} />
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function Cell({ menu, jobs, slot }: PlanProps & { slot: Slot }) {
  const [choosing, setChoosing] = useState(false);
  const item = itemAt(menu.items, slot);
  const choose = () => setChoosing(true);
  const isComing = jobs.pending.some(
    job => job.input.kind === 'plan' || concerns(job, slot),
  );

  return (
    <View className="shrink grow basis-[8rem]">
      {item ? (
        <MealTile menu={menu} jobs={jobs} item={item} onSwap={choose} />
      ) : (
        <OpenSlot
          slot={slot}
          label={
            menu.mealTypes.length > 1 ? MEAL_NAMES[slot.meal] : slotName(slot)
          }
          isComing={isComing}
          onPress={choose}
        />
      )}
      <SwapSheet
        menu={menu}
        slot={slot}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
