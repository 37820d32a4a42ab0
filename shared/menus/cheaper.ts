import { toMinor } from '../money/money';
import type { Menu, MenuItem } from '../schemas/menu';
import { budgetLeft } from './budget';

type Priced = Pick<MenuItem, 'estCost' | 'locked'>;

/** The share of a meal's cost that a thriftier dish can be expected to save. */
const EXPECTED_SAVING = 0.4;

/** The dearest unlocked meals: as few as should bring the menu within its budget. */
export function mealsToCheapen(menu: Menu): MenuItem[] {
  const cost = (item: MenuItem) => toMinor(item.estCost ?? 0, menu.currency);
  const dearestFirst = menu.items
    .filter(item => !item.locked && cost(item) > 0)
    .sort((a, b) => cost(b) - cost(a));

  const chosen: MenuItem[] = [];
  let excess = toMinor(-budgetLeft(menu), menu.currency);
  for (const item of dearestFirst) {
    if (excess <= 0) break;
    chosen.push(item);
    excess -= cost(item) * EXPECTED_SAVING;
  }
  return chosen;
}

/** Whether "Regenerate cheaper" may put `offered` in the place of `present`. */
export const undercuts = (offered: Priced, present: Priced | undefined) =>
  present?.estCost != null &&
  !present.locked &&
  offered.estCost !== null &&
  offered.estCost < present.estCost;
