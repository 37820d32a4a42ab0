import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Badge } from '../../../components/base/Badge';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { ofKind } from '../../../services/planning/tasks';
import { useStack } from '../../../navigation/types';
import type { MenuView } from '../../../hooks/menus/menuView';
import { budgetLeft } from '../../../shared/menus/budget';
import { slotKey } from '../../../shared/menus/slots';
import { formatAmount, formatMoney } from '../../../shared/money/money';
import { BudgetBar } from '../BudgetBar';
import { MealPicture } from '../MealPicture';
import { describeMenu } from '../wording';

const PICTURES_SHOWN = 4;

export function MenuCard({ menu, saved, jobs }: MenuView) {
  const { id: menuId, title, items, currency } = menu;
  const stack = useStack();
  const planning = ofKind(jobs, 'plan', 'recipe').some(
    ({ state }) => state === 'pending',
  );
  const budget = formatMoney(menu.budgetAmount, currency);
  const left = budgetLeft(menu);

  return (
    <RowsCard className="mb-4">
      <Touchable
        className="gap-3 py-4"
        onPress={() => stack.navigate('Plan', { menuId })}
      >
        <View className="gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small">{describeMenu(menu)}</Text>
        </View>
        {(planning || !saved) && (
          <View className="flex-row flex-wrap gap-2">
            {!saved && <Badge label="Not saved yet" hue="warning" />}
            {planning && (
              <Badge label="Planning" icon={Sparkles} hue="accent" />
            )}
          </View>
        )}
        {items.length > 0 && (
          <View className="flex-row flex-wrap items-center gap-1.5">
            {items.slice(0, PICTURES_SHOWN).map(item => (
              <MealPicture key={slotKey(item)} item={item} size={46} />
            ))}
            {items.length > PICTURES_SHOWN && (
              <Text variant="smallLabel" tone="muted" className="pl-1">
                +{items.length - PICTURES_SHOWN}
              </Text>
            )}
          </View>
        )}
        <BudgetBar menu={menu} />
        <Text variant="smallLabel" tone={left < 0 ? 'danger' : 'body'}>
          {menu.estimatedTotal > 0
            ? `Estimated ${formatAmount(menu.estimatedTotal, currency)} of ${budget}`
            : `Budget ${budget}`}
        </Text>
      </Touchable>
      <LinkRow
        icon={ShoppingBasket}
        title="Shopping list"
        onPress={() => stack.navigate('Shopping', { menuId })}
      />
    </RowsCard>
  );
}
