import clsx from 'clsx';
import { View } from 'react-native';
import { budgetLeft } from '../../shared/menus/budget';
import { formatMoney } from '../../shared/money/money';
import type { Menu } from '../../shared/schemas/menu';

/** The total against the budget. Past the budget, the part that is too much turns red. */
export function BudgetBar({ menu }: { menu: Menu }) {
  const { estimatedTotal: total, budgetAmount: budget, currency } = menu;
  const isOver = budgetLeft(menu) < 0;
  const withinBudget = Math.min(total, budget) / Math.max(total, budget);

  return (
    <View
      accessible
      role="img"
      aria-label={`An estimated ${formatMoney(total, currency)} against a budget of ${formatMoney(budget, currency)}`}
      className={clsx(
        'h-2 flex-row gap-[3px] overflow-hidden rounded-full',
        !isOver && 'bg-separator',
      )}
    >
      <View
        className={clsx(
          'shrink rounded-full',
          isOver ? 'bg-control' : 'bg-success',
        )}
        style={{ width: `${withinBudget * 100}%` }}
      />
      {isOver && <View className="min-w-2 flex-1 rounded-full bg-danger" />}
    </View>
  );
}
