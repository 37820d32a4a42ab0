import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useState } from 'react';
import { Text } from '../../components/base/Text';
import { IconButton } from '../../components/controls/IconButton';
import { BackHeader } from '../../components/layout/Headers';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { useToastOnError } from '../../components/overlays/Toast';
import { EmptyState } from '../../components/states/EmptyState';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useShoppingList } from '../../hooks/menus/useShoppingList';
import type { ScreenProps } from '../../navigation/types';
import type { Menu } from '../../shared/schemas/menu';
import { shoppingListAsText } from '../../shared/shopping/shoppingList';
import { AddItemField } from './shopping/AddItemField';
import { LineSheet } from './shopping/LineSheet';
import { ShoppingProgress } from './shopping/ShoppingProgress';
import { ShoppingRow } from './shopping/ShoppingRow';
import { toRows } from './shopping/toRows';
import { WithMenu } from './WithMenu';

export function ShoppingScreen({ route }: ScreenProps<'Shopping'>) {
  return (
    <WithMenu menuId={route.params.menuId}>
      {({ menu }) => <Shopping menu={menu} />}
    </WithMenu>
  );
}

function Shopping({ menu }: { menu: Menu }) {
  const { sync } = useAccount();
  const { share } = useDevice();
  const { onError } = useToastOnError();
  const lines = useShoppingList(menu);
  const listed = lines.filter(line => !line.removed);

  // The line outlasts `sheetOpen`, so that the sheet keeps its content as it slides away.
  const [openedId, setOpenedId] = useState<string>();
  const [sheetOpen, setSheetOpen] = useState(false);
  const opened = lines.find(({ id }) => id === openedId);

  const open = useCallback(
    (lineId: string) => {
      setOpenedId(lineId);
      setSheetOpen(true);
    },
    [setOpenedId, setSheetOpen],
  );

  const shareList = () =>
    share
      .text(menu.title, shoppingListAsText(menu.title, lines))
      .catch(onError);

  return (
    <Screen
      header={
        <BackHeader title="Shopping list" subtitle={menu.title}>
          <IconButton
            icon={Share2}
            label="Share the list"
            disabled={listed.every(line => line.checked)}
            onPress={shareList}
          />
        </BackHeader>
      }
      footer={<AddItemField menuId={menu.id} />}
    >
      <ListBody
        data={toRows(lines)}
        keyExtractor={row => row.key}
        getItemType={row => ('line' in row ? 'line' : 'heading')}
        renderItem={({ item: { key, ...row } }) =>
          'line' in row ? (
            <ShoppingRow menuId={menu.id} {...row} onOpen={open} />
          ) : (
            <Text role="heading" variant="heading" className="pb-2.5 pt-5">
              {row.heading}
            </Text>
          )
        }
        ListHeaderComponent={<ShoppingProgress menu={menu} lines={listed} />}
        ListEmptyComponent={
          <EmptyState
            icon={ShoppingBasket}
            title="Nothing to buy yet"
            message="The meals’ ingredients gather here. You can add items of your own below."
          />
        }
        onRefresh={() => sync.now()}
      />
      {opened && (
        <LineSheet
          menu={menu}
          line={opened}
          visible={sheetOpen}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
