import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { BelowTheFold } from '../../../components/layout/BelowTheFold';
import { concerns } from '../../../services/planning/tasks';
import { itemAt, slotsOf, type Slot } from '../../../shared/menus/slots';
import { SwapSheet } from '../SwapSheet';
import { MEAL_NAMES, slotName } from '../wording';
import { MealTile } from './MealTile';
import { noteOn } from './noteOn';
import { OpenSlot } from './OpenSlot';
import type { PlanProps } from './PlanProps';

const LEAST_HEIGHT = { aboveGrid: 180, wideDay: 105, dayOfColumns: 205 };

/** A row for each day and a column for each meal. The columns stack when the text is large. */
export function MealGrid({ menu, jobs }: PlanProps) {
  const slots = slotsOf(menu);
  const days = [...new Set(slots.map(({ day }) => day))];
  const hasColumns = menu.mealTypes.length > 1;
  const dayHeight = hasColumns
    ? LEAST_HEIGHT.dayOfColumns
    : LEAST_HEIGHT.wideDay;

  // The slot outlasts `visible`, so that the sheet keeps its content as it slides away.
  const [sheet, setSheet] = useState<{ slot: Slot; visible: boolean }>();
  const choose = useCallback(
    (slot: Slot) => setSheet({ slot, visible: true }),
    [],
  );

  return (
    <View className={hasColumns ? 'gap-5' : 'gap-2.5'}>
      {days.map((day, index) => (
        <BelowTheFold
          key={day}
          top={LEAST_HEIGHT.aboveGrid + index * dayHeight}
        >
          <View className="gap-2">
            {hasColumns && (
              <Text role="heading" variant="heading">
                Day {day}
              </Text>
            )}
            <View className="flex-row flex-wrap gap-2.5">
              {slots
                .filter(slot => slot.day === day)
                .map(slot => (
                  <Cell
                    key={slot.meal}
                    {...{ menu, jobs, slot }}
                    onChoose={choose}
                  />
                ))}
            </View>
          </View>
        </BelowTheFold>
      ))}
      {sheet && (
        <SwapSheet
          {...sheet}
          menu={menu}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </View>
  );
}

interface CellProps extends PlanProps {
  slot: Slot;
  onChoose: (slot: Slot) => void;
}

function Cell({ menu, jobs, slot, onChoose }: CellProps) {
  const item = itemAt(menu.items, slot);
  const isWide = menu.mealTypes.length === 1;
  const isComing = jobs.pending.some(
    job => job.input.kind === 'plan' || concerns(job, slot),
  );

  return (
    <View className="shrink grow basis-[8rem]">
      {item ? (
        <MealTile
          menuId={menu.id}
          currency={menu.currency}
          item={item}
          note={noteOn(item, jobs)}
          isWide={isWide}
          onSwap={onChoose}
        />
      ) : (
        <OpenSlot
          slot={slot}
          label={isWide ? slotName(slot) : MEAL_NAMES[slot.meal]}
          isComing={isComing}
          onPress={() => onChoose(slot)}
        />
      )}
    </View>
  );
}
