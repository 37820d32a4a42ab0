import pluralize from 'pluralize';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Card } from '../../../components/layout/Card';
import { budgetLeft } from '../../../shared/menus/budget';
import { formatMoney } from '../../../shared/money/money';
import { BudgetBar } from '../BudgetBar';
import type { PlanProps } from './PlanProps';
import { RegenerateCheaper } from './RegenerateCheaper';

export function BudgetCard({ menu, jobs }: PlanProps) {
  const { estimatedTotal, budgetAmount, currency, items, people } = menu;
  const money = (amount: number) => formatMoney(amount, currency);
  const left = budgetLeft(menu);
  const unpriced = items.filter(({ estCost }) => estCost === null).length;
  const priced = items.length - unpriced;

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="overline">
          {priced > 0 ? 'Estimated total' : 'Budget'}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title">
            {money(priced > 0 ? estimatedTotal : budgetAmount)}
          </Text>
          {priced > 0 && <Text tone="muted">of {money(budgetAmount)}</Text>}
        </View>
      </View>
      <BudgetBar menu={menu} />
      {priced > 0 && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            variant="label"
            tone={left < 0 ? 'danger' : 'success'}
            aria-live="polite"
          >
            {left < 0
              ? `Over budget by ${money(-left)}`
              : `${money(left)} left`}
          </Text>
          <Text variant="small">
            {money(estimatedTotal / (priced * people))} a serving
          </Text>
        </View>
      )}
      {unpriced > 0 && (
        <Text variant="small">
          Not counting {pluralize('meal', unpriced, true)} of unknown cost
        </Text>
      )}
      {left < 0 && <RegenerateCheaper menu={menu} jobs={jobs} />}
    </Card>
  );
}
