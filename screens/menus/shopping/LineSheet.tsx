import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useStack } from '../../../navigation/types';
import { slotKey, type Slot } from '../../../shared/menus/slots';
import type { Menu } from '../../../shared/schemas/menu';
import type { ShoppingLine } from '../../../shared/shopping/shoppingList';
import { slotName } from '../wording';

interface Props {
  menu: Menu;
  line: ShoppingLine;
  visible: boolean;
  onClose: () => void;
}

/** Every meal that needs an item, and the way to take it off the list. */
export function LineSheet({ menu, line, visible, onClose }: Props) {
  const stack = useStack();
  const edit = useMenuEditor(menu.id);
  const meals = menu.items.filter(({ title }) => line.meals.includes(title));

  function open({ day, meal }: Slot) {
    onClose();
    stack.navigate('Meal', { menuId: menu.id, slot: { day, meal } });
  }

  function remove() {
    onClose();
    return edit(editor => editor.changeShoppingLine(line, { removed: true }));
  }

  return (
    <Sheet
      title={line.name.replace(/^./, first => first.toUpperCase())}
      visible={visible}
      onClose={onClose}
    >
      <Text>{line.amount ? `${line.amount} in all, for:` : 'Needed for:'}</Text>
      <RowsCard>
        {meals.map(item => (
          <LinkRow
            key={slotKey(item)}
            title={item.title}
            detail={slotName(item)}
            onPress={() => open(item)}
          />
        ))}
      </RowsCard>
      <Button label="Remove from the list" variant="outline" onPress={remove} />
    </Sheet>
  );
}
