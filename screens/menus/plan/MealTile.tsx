import clsx from 'clsx';
import isEqual from 'fast-deep-equal';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { TouchableCard } from '../../../components/layout/Card';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useStack } from '../../../navigation/types';
import type { Slot } from '../../../shared/menus/slots';
import type { MenuItem } from '../../../shared/schemas/menu';
import { joinPresent } from '../../../shared/text/cleanText';
import { MealPicture } from '../MealPicture';
import { costText, MEAL_NAMES, slotName } from '../wording';
import type { MealNote } from './noteOn';

interface Props {
  menuId: string;
  currency: string;
  item: MenuItem;
  note: MealNote;
  /** A row, for a meal that has the day to itself. Otherwise it is an upright tile. */
  isWide: boolean;
  onSwap: (slot: Slot) => void;
}

/** A meal in the grid. Compared by value, so that another meal's progress or a shopping tick leaves it alone. */
export const MealTile = memo(Tile, isEqual);

function Tile({ menuId, currency, item, note, isWide, onSwap }: Props) {
  const { day, meal, title, locked } = item;
  const stack = useStack();
  const edit = useMenuEditor(menuId);
  const cost = costText(item.estCost, currency);

  return (
    <View className="grow">
      <TouchableCard
        aria-label={joinPresent([slotName(item), title, cost, note.text], ', ')}
        className={clsx(
          'grow',
          isWide && 'flex-row flex-wrap items-center gap-3.5',
        )}
        onPress={() => stack.navigate('Meal', { menuId, slot: { day, meal } })}
      >
        <MealPicture item={item} size={isWide ? 64 : 52} />
        <View
          className={clsx(
            'shrink grow gap-0.5',
            isWide ? 'basis-[8rem] pr-6' : 'pt-3',
          )}
        >
          <Text variant="overline" tone="accent">
            {isWide ? `Day ${day}` : MEAL_NAMES[meal]}
          </Text>
          <Text variant="cardTitle" numberOfLines={4} className="grow">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-x-2 pt-0.5">
            <Text variant="smallLabel">{cost}</Text>
            <Text variant="small" tone={note.tone}>
              {note.text}
            </Text>
          </View>
        </View>
      </TouchableCard>
      <View className="absolute right-1 top-1">
        {locked ? (
          <IconButton
            icon={Lock}
            label={`Unlock ${title}`}
            tone="accent"
            onPress={() =>
              edit(editor => editor.changeMeal(item, { locked: false }))
            }
          />
        ) : (
          <IconButton
            icon={ArrowLeftRight}
            label={`Swap ${title}`}
            tone="muted"
            onPress={() => onSwap({ day, meal })}
          />
        )}
      </View>
    </View>
  );
}
