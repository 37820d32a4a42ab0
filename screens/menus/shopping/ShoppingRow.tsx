import clsx from 'clsx';
import isEqual from 'fast-deep-equal';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { CheckRow } from '../../../components/controls/CheckRow';
import { IconButton } from '../../../components/controls/IconButton';
import { useDevice } from '../../../contexts/DeviceContext';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import type { ShoppingChange } from '../../../shared/schemas/menu';
import type { ShoppingLine } from '../../../shared/shopping/shoppingList';
import type { LineRow } from './toRows';

interface Props extends LineRow {
  menuId: string;
  onOpen: (lineId: string) => void;
}

/** One slice of its aisle's card. A tick builds every line anew, so they are compared by value. */
export const ShoppingRow = memo(Row, isEqual);

function Row({ menuId, line, isFirst, isLast, onOpen }: Props) {
  const { haptics } = useDevice();
  const edit = useMenuEditor(menuId);
  const change = (fields: ShoppingChange) =>
    edit(editor => editor.changeShoppingLine(line, fields));

  function tick(checked: boolean) {
    haptics.tap();
    return change({ checked });
  }

  return (
    <View
      className={clsx(
        'flex-row items-center border-x border-t border-separator bg-surface pl-4 pr-0.5',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {line.removed ? (
        <View className="flex-1 py-2.5">
          <LineText line={line} />
        </View>
      ) : (
        <CheckRow checked={line.checked} onChange={tick} className="flex-1">
          <LineText line={line} />
        </CheckRow>
      )}
      {line.removed || line.own ? (
        <IconButton
          icon={line.removed ? Undo2 : X}
          label={`${line.removed ? 'Put back' : 'Remove'} ${line.name}`}
          tone={line.removed ? 'accent' : 'control'}
          onPress={() => change({ removed: !line.removed })}
        />
      ) : (
        <IconButton
          icon={Ellipsis}
          label={`More on ${line.name}`}
          tone="control"
          onPress={() => onOpen(line.id)}
        />
      )}
    </View>
  );
}

function LineText({ line }: { line: ShoppingLine }) {
  const { name, amount, meals, checked, removed, needsMore } = line;
  const tone = checked || removed ? 'muted' : 'strong';
  return (
    <>
      <Text tone={tone} className={checked ? 'line-through' : 'no-underline'}>
        {amount ? (
          <Text variant="amount" tone={tone}>
            {amount}{' '}
          </Text>
        ) : null}
        {name}
      </Text>
      <Text variant="small" numberOfLines={1}>
        {neededBy(meals)}
      </Text>
      {needsMore && (
        <Text variant="smallLabel" tone="warning">
          You need more than you ticked
        </Text>
      )}
    </>
  );
}

function neededBy(meals: string[]) {
  if (meals.length === 0) return 'Added by you';
  const titles = meals.join(' · ');
  return meals.length > 1 ? `${meals.length} meals: ${titles}` : titles;
}
