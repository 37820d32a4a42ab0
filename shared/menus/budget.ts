import { toMajor, toMinor } from '../money/money';
import type { Menu, MenuItem } from '../schemas/menu';

type Costed = Pick<MenuItem, 'estCost'>;

/** The sum of the costs that are known. */
export function totalCost(items: Costed[], currency: string): number {
  const minor = items.reduce(
    (sum, { estCost }) => sum + toMinor(estCost ?? 0, currency),
    0,
  );
  return toMajor(minor, currency);
}

/** Negative when the menu is over budget. */
export function budgetLeft({
  budgetAmount,
  currency,
  items,
}: Pick<Menu, 'budgetAmount' | 'currency'> & { items: Costed[] }): number {
  const spent = toMinor(totalCost(items, currency), currency);
  return toMajor(toMinor(budgetAmount, currency) - spent, currency);
}
