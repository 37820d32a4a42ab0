import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { useMenu } from '../../hooks/menus/useMenu';
import type { MenuView } from '../../hooks/menus/menuView';

interface Props {
  menuId: string;
  children: (view: MenuView) => ReactNode;
}

/** Reads a menu for a screen. Another phone may delete it at any time. */
export function WithMenu({ menuId, children }: Props) {
  const { data: view, error } = useMenu(menuId);

  if (error) throw error;
  if (view === undefined) return null;
  if (view) return children(view);
  return (
    <Screen header={<BackHeader />}>
      <ScrollBody>
        <EmptyState
          icon={CalendarX}
          title="This menu was deleted"
          message="Go back to see your other menus."
        />
      </ScrollBody>
    </Screen>
  );
}
