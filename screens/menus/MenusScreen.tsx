import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/Headers';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState, OfflineState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { useAccount } from '../../contexts/AccountContext';
import { useMenus } from '../../hooks/menus/useMenus';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useStack } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import type { MenuView } from '../../hooks/menus/menuView';
import { SyncIndicator } from '../sync/SyncIndicator';
import { MenuCard } from './list/MenuCard';

const renderCard = ({ item }: { item: MenuView }) => <MenuCard {...item} />;
const idOf = ({ menu }: MenuView) => menu.id;

export function MenusScreen() {
  const stack = useStack();
  const { sync } = useAccount();
  const { data: menus, error, refetch } = useMenus();
  const startMenu = () => stack.navigate('NewMenu');

  return (
    <Screen
      header={
        <TabHeader title="Menus">
          <SyncIndicator />
          <IconButton
            icon={Plus}
            label="New menu"
            variant="accent"
            onPress={startMenu}
          />
        </TabHeader>
      }
    >
      {error ? (
        <ErrorState message={messageOf(error)} onRetry={refetch} />
      ) : (
        <ListBody
          data={menus}
          renderItem={renderCard}
          keyExtractor={idOf}
          ListEmptyComponent={menus && <NoMenus onStart={startMenu} />}
          onRefresh={() => sync.now()}
        />
      )}
    </Screen>
  );
}

function NoMenus({ onStart }: { onStart: () => void }) {
  const { loaded, online } = useSyncStatus();
  if (loaded) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No menus yet"
        message="Plan up to a week of meals to a budget, and get the shopping list with it."
      >
        <Button label="Plan a menu" icon={Plus} onPress={onStart} />
      </EmptyState>
    );
  }
  return online ? (
    <LoadingState label="Fetching your menus…" />
  ) : (
    <OfflineState message="Your menus come to this phone once you’re online." />
  );
}
