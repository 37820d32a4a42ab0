import clsx from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { TouchableCard } from '../../../components/layout/Card';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import type { MenuJobs } from '../../../hooks/menus/useMenuJobs';
import { useStack } from '../../../navigation/types';
import {
  concerns,
  ofKind,
  type MenuJob,
} from '../../../services/planning/tasks';
import { formatMinutes } from '../../../shared/recipes/durations';
import type { MenuItem } from '../../../shared/schemas/menu';
import { joinPresent } from '../../../shared/text/cleanText';
import type { Tone } from '../../../theme/classes';
import { MealPicture } from '../MealPicture';
import { costText, MEAL_NAMES, slotName } from '../wording';
import type { PlanProps } from './PlanProps';

interface Props extends PlanProps {
  item: MenuItem;
  onSwap: () => void;
}

/** A meal in the grid: a wide row when it has the day to itself, else an upright tile. */
export function MealTile({ menu, jobs, item, onSwap }: Props) {
  const { day, meal, title, locked } = item;
  const stack = useStack();
  const edit = useMenuEditor(menu.id);
  const isWide = menu.mealTypes.length === 1;
  const cost = costText(item.estCost, menu.currency);
  const note = noteOn(item, jobs);

  return (
    <View className="grow">
      <TouchableCard
        aria-label={joinPresent([slotName(item), title, cost, note.text], ', ')}
        className={clsx(
          'grow',
          isWide && 'flex-row flex-wrap items-center gap-3.5',
        )}
        onPress={() =>
          stack.navigate('Meal', { menuId: menu.id, slot: { day, meal } })
        }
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
            onPress={onSwap}
          />
        )}
      </View>
    </View>
  );
}

const ACTIVITIES = { swap: 'Swapping…', recipe: 'Writing…', price: 'Pricing…' };

/** What is being done to the meal, or else how long it takes to cook. */
function noteOn(
  item: MenuItem,
  { running, pending, failed }: MenuJobs,
): { text: string; tone?: Tone } {
  const isMine = (job: MenuJob) => concerns(job, item);
  const [active] = [
    ...ofKind(pending, 'swap'),
    ...(running ? [running] : []),
  ].filter(isMine);
  if (active && 'slot' in active.input) {
    return { text: ACTIVITIES[active.input.kind], tone: 'accent' };
  }
  if (ofKind(failed, 'recipe').some(isMine)) {
    return { text: 'No recipe', tone: 'danger' };
  }
  const minutes = (item.recipe?.prepMin ?? 0) + (item.recipe?.cookMin ?? 0);
  return { text: minutes > 0 ? formatMinutes(minutes) : '' };
}
