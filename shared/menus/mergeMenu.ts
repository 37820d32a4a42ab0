import { roundMoney } from '../money/money';
import {
  MEAL_FIELDS,
  type Menu,
  type MenuItem,
  type MenuSave,
  type ShoppingEdit,
} from '../schemas/menu';
import { totalCost } from './budget';
import { mealsFor } from './meals';
import { detailsFrom, differIn, fieldKey, type Content } from './parts';
import { itemAt, slotKey, slotsOf, type Slot } from './slots';
import { nextStamp } from './stamps';

type Version = Content & Pick<MenuSave, 'stamps'>;

const notAfter = (now: number, time: string | undefined) =>
  time ? Math.min(Date.parse(time), now) : now;

/**
 * The menu after a save. The last change wins part by part, so two phones that
 * swap different meals, or lock and price the same one, both have their way.
 */
export function mergeMenu(
  id: string,
  stored: Menu | null,
  save: MenuSave,
  now: number,
): Menu {
  const savedAt = notAfter(now, save.updatedAt);
  const storedAt = stored ? Date.parse(stored.updatedAt) : 0;

  function winnerOf(part: string, old: Version | null, fresh: Version) {
    const sent = save.stamps?.[part];
    if (!old) return { from: fresh, stamp: sent ?? savedAt };
    const held = stored?.stamps[part] ?? 0;
    if (sent !== undefined && sent > held) return { from: fresh, stamp: sent };
    // Where stamps don't decide, as for a client that keeps none, `updatedAt` does.
    const undecided = !save.stamps || (sent ?? 0) === held;
    return undecided && savedAt >= storedAt && differIn(part, old, fresh)
      ? { from: fresh, stamp: nextStamp(held, savedAt) }
      : { from: old, stamp: held };
  }

  const stamps: Menu['stamps'] = {};
  function settle(part: string, old: Version | null, fresh: Version) {
    const { from, stamp } = winnerOf(part, old, fresh);
    if (stamp > 0) stamps[part] = stamp;
    return from;
  }

  /** Changes to one dish merge field by field. Those to a dish that was swapped away go with it. */
  function settleMeal(slot: Slot, old: Version | null, fresh: Version) {
    const dish = slotKey(slot);
    const winner = settle(dish, old, fresh);
    const meal = itemAt(winner.items, slot);
    if (!meal) return [];

    const isOneDish =
      old &&
      !differIn(dish, old, fresh) &&
      (!fresh.stamps || fresh.stamps[dish] === old.stamps?.[dish]);
    return MEAL_FIELDS.reduce<MenuItem>((merged, field) => {
      const part = fieldKey(slot, field);
      if (isOneDish) {
        const { items } = settle(part, old, fresh);
        return { ...merged, [field]: itemAt(items, slot)?.[field] };
      }
      if (winner.stamps?.[part]) stamps[part] = winner.stamps[part];
      return merged;
    }, meal);
  }

  const details = detailsFrom(part => settle(part, stored, save));
  // The two versions may be for different numbers of people.
  const rescaled = (menu: Version) => ({
    ...menu,
    items: mealsFor(details.people, menu),
  });
  const [old, fresh] = [stored && rescaled(stored), rescaled(save)];
  const round = (amount: number) => roundMoney(amount, details.currency);
  const items = slotsOf(details)
    .flatMap(slot => settleMeal(slot, old, fresh))
    .map(item => ({ ...item, estCost: item.estCost && round(item.estCost) }));

  return {
    id,
    ...details,
    budgetAmount: round(details.budgetAmount),
    estimatedTotal: totalCost(items, details.currency),
    items,
    stamps,
    shoppingEdits: mergeShoppingEdits(
      stored?.shoppingEdits ?? [],
      save.shoppingEdits ?? [],
    ),
    createdAt:
      stored?.createdAt ??
      new Date(notAfter(now, save.createdAt)).toISOString(),
    updatedAt: new Date(Math.max(savedAt, storedAt)).toISOString(),
  };
}

export const laterEdit = (
  held: ShoppingEdit | null | undefined,
  sent: ShoppingEdit,
) => (held && held.stamp >= sent.stamp ? held : sent);

export function mergeShoppingEdits(
  stored: ShoppingEdit[],
  incoming: ShoppingEdit[],
): ShoppingEdit[] {
  const edits = new Map(stored.map(edit => [edit.id, edit]));
  for (const edit of incoming) {
    edits.set(edit.id, laterEdit(edits.get(edit.id), edit));
  }
  return [...edits.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
