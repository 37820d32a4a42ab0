import dayjs from 'dayjs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { OnlineButton } from '../../components/controls/OnlineButton';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useMenus } from '../../hooks/menus/useMenus';
import { useStartMenu } from '../../hooks/menus/useStartMenu';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { BudgetField } from './form/BudgetField';
import { GridFields } from './form/GridFields';
import { useMenuForm } from './form/useMenuForm';
import { WishFields } from './form/WishFields';

export function NewMenuScreen({ navigation }: ScreenProps<'NewMenu'>) {
  const start = useStartMenu();
  // Households change little from one week to the next.
  const last = useMenus().data?.[0]?.menu;
  const { control, handleSubmit, formState } = useMenuForm({
    title: `Menu for ${dayjs().format('D MMMM')}`,
    people: last?.people ?? 2,
    days: last?.days ?? 5,
    mealTypes: last?.mealTypes ?? ['dinner'],
    preferMine: last?.preferMine ?? false,
    budgetAmount: '',
    currency: useProfile().currency,
    note: '',
  });

  const menuId = start.data;
  useEffect(() => {
    if (menuId) navigation.replace('Plan', { menuId });
  }, [menuId, navigation]);

  const submit = (withAi: boolean) =>
    handleSubmit(details => start.mutate({ details, withAi }))();
  const started = start.isPending || start.isSuccess;

  return (
    <Screen
      header={<BackHeader title="New menu" />}
      footer={
        <OnlineButton
          label="Plan my menu"
          icon={Sparkles}
          disabled={started}
          onPress={() => submit(true)}
        />
      }
    >
      <ScrollBody>
        <ErrorBanner error={start.error} />
        <View className="flex-row flex-wrap gap-3">
          <BudgetField
            control={control}
            className="shrink grow-[3] basis-[9rem]"
          />
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <CurrencyField
                className="grow basis-[6rem]"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        <GridFields control={control} />
        <WishFields control={control} />
        <Button
          label="Choose the meals myself"
          variant="outline"
          icon={BookOpen}
          disabled={started}
          onPress={() => submit(false)}
        />
      </ScrollBody>
      <DiscardGuard active={!!formState.dirtyFields.note && !started} />
    </Screen>
  );
}
