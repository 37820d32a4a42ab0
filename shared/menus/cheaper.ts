import { toMinor } from '../money/money';
import type { Menu, MenuItem } from '../schemas/menu';
import { budgetLeft } from './budget';
import { withMeals } from './meals';
import { itemAt } from './slots';

type Priced = Pick<MenuItem, 'estCost' | 'locked'>;

/** The share of a meal's cost that a thriftier dish can be expected to save. */
const EXPECTED_SAVING = 0.4;

/** The meals that "Regenerate cheaper" may replace, dearest first. */
export const dearestMeals = ({ items }: Menu) =>
  items
    .filter(({ locked, estCost }) => !locked && estCost)
    .sort((a, b) => (b.estCost ?? 0) - (a.estCost ?? 0));

/** As few of them as should bring the menu within its budget. */
export function mealsToCheapen(menu: Menu): MenuItem[] {
  const chosen: MenuItem[] = [];
  let excess = toMinor(-budgetLeft(menu), menu.currency);
  for (const item of dearestMeals(menu)) {
    if (excess <= 0) break;
    chosen.push(item);
    excess -= toMinor(item.estCost ?? 0, menu.currency) * EXPECTED_SAVING;
  }
  return chosen;
}

export const undercuts = (offered: Priced, present: Priced) =>
  present.estCost !== null &&
  !present.locked &&
  offered.estCost !== null &&
  offered.estCost < present.estCost;

/**
 * Takes offers, for the dearest meals first, until the menu fits its budget.
 * A meal that the cook has locked or swapped since it was `asked` about stays.
 */
export function withCheaperMeals(
  menu: Menu,
  offers: MenuItem[],
  asked: MenuItem[],
): MenuItem[] {
  let { items } = menu;
  for (const present of dearestMeals(menu)) {
    if (budgetLeft({ ...menu, items }) >= 0) break;
    const offer = itemAt(offers, present);
    const unchanged = itemAt(asked, present)?.title === present.title;
    if (offer && unchanged && undercuts(offer, present)) {
      items = withMeals(items, [offer]);
    }
  }
  return items;
}
