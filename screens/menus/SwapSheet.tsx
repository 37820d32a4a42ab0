import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  ChoiceSheet,
  type Choice,
} from '../../components/overlays/ChoiceSheet';
import { useMenuEditor } from '../../hooks/menus/useMenuEditor';
import { useOnline } from '../../hooks/sync/useOnline';
import { useStack } from '../../navigation/types';
import { mealTask } from '../../services/planning/tasks';
import { itemAt, type Slot } from '../../shared/menus/slots';
import type { Menu } from '../../shared/schemas/menu';
import { peopleCount, slotName } from './wording';

interface Props {
  menu: Menu;
  slot: Slot;
  visible: boolean;
  onClose: () => void;
}

/** The ways to fill a slot, whether it is empty or not. */
export function SwapSheet({ menu, slot, ...sheet }: Props) {
  const stack = useStack();
  const online = useOnline();
  const edit = useMenuEditor(menu.id);
  const item = itemAt(menu.items, slot);

  const fillings: Choice[] = [
    {
      icon: Sparkles,
      title: item ? 'Suggest another dish' : 'Suggest a dish',
      detail: online ? 'AI finds one that fits the budget' : 'Needs connection',
      disabled: !online,
      onChoose: () =>
        edit(editor => editor.ask([mealTask('swap', item ?? slot)])),
    },
    {
      icon: BookOpen,
      hue: 'success',
      title: 'Pick one of my recipes',
      detail: `Scaled to ${peopleCount(menu.people)}`,
      onChoose: () => stack.navigate('PickRecipe', { menuId: menu.id, slot }),
    },
  ];
  const clearing: Choice = {
    icon: CalendarMinus,
    hue: 'danger',
    title: 'Skip this meal',
    detail: 'For leftovers or eating out',
    onChoose: () => edit(editor => editor.clearMeal(slot)),
  };

  return (
    <ChoiceSheet
      {...sheet}
      title={slotName(slot)}
      choices={item ? [...fillings, clearing] : fillings}
    />
  );
}
