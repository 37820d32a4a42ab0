import pluralize from 'pluralize';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { FormField } from '../../components/fields/FormField';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { Banner } from '../../components/states/Banner';
import { useMenuEditor } from '../../hooks/menus/useMenuEditor';
import { useStack, type ScreenProps } from '../../navigation/types';
import { itemAt, slotsOf } from '../../shared/menus/slots';
import { formatAmount } from '../../shared/money/money';
import { menuDetailsSchema, type Menu } from '../../shared/schemas/menu';
import { BudgetField } from './form/BudgetField';
import { GridFields } from './form/GridFields';
import { useMenuForm } from './form/useMenuForm';
import { WishFields } from './form/WishFields';
import { WithMenu } from './WithMenu';

export function EditMenuScreen({ route }: ScreenProps<'EditMenu'>) {
  return (
    <WithMenu menuId={route.params.menuId}>
      {({ menu }) => <EditMenu menu={menu} />}
    </WithMenu>
  );
}

function EditMenu({ menu }: { menu: Menu }) {
  const stack = useStack();
  const edit = useMenuEditor(menu.id);
  const [done, setDone] = useState(false);
  const { control, handleSubmit, formState } = useMenuForm({
    ...menuDetailsSchema.parse(menu),
    budgetAmount: formatAmount(menu.budgetAmount, menu.currency),
    note: menu.note ?? '',
  });
  const [days, mealTypes] = useWatch({ control, name: ['days', 'mealTypes'] });
  const slots = slotsOf({ days, mealTypes });
  const lost = menu.items.filter(item => !itemAt(slots, item));

  const { dirtyFields } = formState;
  const submit = handleSubmit(async details => {
    // Another phone may have changed the other fields since the form opened.
    const changed = Object.fromEntries(
      Object.entries(details).filter(([field]) => field in dirtyFields),
    );
    setDone(await edit(editor => editor.changeDetails(changed)));
  });
  useEffect(() => {
    if (done) stack.goBack();
  }, [done, stack]);

  return (
    <Screen
      header={<BackHeader title="Edit menu" />}
      footer={<Button label="Done" onPress={() => submit()} />}
    >
      <ScrollBody>
        <FormField control={control} name="title" label="Title" />
        <BudgetField control={control} label={`Budget in ${menu.currency}`} />
        <GridFields control={control} />
        {lost.length > 0 && (
          <Banner
            hue="warning"
            title={`This removes ${pluralize('meal', lost.length, true)}`}
            message={lost.map(({ title }) => title).join(', ')}
          />
        )}
        <WishFields control={control} />
      </ScrollBody>
      <DiscardGuard active={formState.isDirty && !done} />
    </Screen>
  );
}
