import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useToast } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { useMenuEditor } from '../../hooks/menus/useMenuEditor';
import { useMenuJobs } from '../../hooks/menus/useMenuJobs';
import { useStack, type ScreenProps } from '../../navigation/types';
import type { MenuView } from '../../hooks/menus/menuView';
import { BudgetCard } from './plan/BudgetCard';
import { DeleteMenuButton } from './plan/DeleteMenuButton';
import { MealGrid } from './plan/MealGrid';
import { PlanningStatus } from './plan/PlanningStatus';
import { WithMenu } from './WithMenu';
import { describeMenu } from './wording';

export function PlanScreen({ route }: ScreenProps<'Plan'>) {
  return (
    <WithMenu menuId={route.params.menuId}>
      {view => <Plan {...view} />}
    </WithMenu>
  );
}

function Plan(view: MenuView) {
  const { menu, saved } = view;
  const stack = useStack();
  const toast = useToast();
  const { sync } = useAccount();
  const edit = useMenuEditor(menu.id);
  const jobs = useMenuJobs(view.jobs);

  async function save() {
    if (await edit(editor => editor.save())) toast('Menu saved');
  }

  return (
    <Screen
      header={
        <BackHeader title={menu.title} subtitle={describeMenu(menu)}>
          <IconButton
            icon={Pencil}
            label="Edit menu"
            onPress={() => stack.navigate('EditMenu', { menuId: menu.id })}
          />
          <DeleteMenuButton menu={menu} />
        </BackHeader>
      }
      footer={
        (saved || menu.items.length > 0) && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Shopping list"
              icon={saved ? ShoppingBasket : undefined}
              variant={saved ? 'primary' : 'outline'}
              className="grow"
              onPress={() => stack.navigate('Shopping', { menuId: menu.id })}
            />
            {!saved && (
              <Button label="Save menu" className="grow" onPress={save} />
            )}
          </View>
        )
      }
    >
      <ScrollBody onRefresh={() => sync.now()}>
        <BudgetCard menu={menu} jobs={jobs} />
        <PlanningStatus menu={menu} jobs={jobs} />
        <MealGrid menu={menu} jobs={jobs} />
      </ScrollBody>
    </Screen>
  );
}
