import { roundMoney } from '../money/money';
import type { Menu, MenuSave, ShoppingEdit } from '../schemas/menu';
import { totalCost } from './budget';
import { DETAILS, detailsOf, differIn, partsOf } from './parts';
import { itemAt, slotKey, slotsOf } from './slots';
import { nextStamp } from './stamps';

const notAfter = (now: number, time: string | undefined) =>
  time ? Math.min(Date.parse(time), now) : now;

/**
 * The menu after a save. The last change wins part by part, so two phones that
 * swap different meals both have their way.
 */
export function mergeMenu(
  id: string,
  stored: Menu | null,
  save: MenuSave,
  now: number,
): Menu {
  const savedAt = notAfter(now, save.updatedAt);
  const storedAt = stored ? Date.parse(stored.updatedAt) : 0;

  function winnerOf(part: string) {
    const sent = save.stamps?.[part];
    if (!stored) return { from: save, stamp: sent ?? savedAt };
    const held = stored.stamps[part] ?? 0;
    if (sent !== undefined && sent > held) return { from: save, stamp: sent };
    // Where stamps don't decide, as for a client that keeps none, `updatedAt` does.
    const undecided = sent === undefined || sent === held;
    return undecided && savedAt >= storedAt && differIn(part, stored, save)
      ? { from: save, stamp: nextStamp(held, savedAt) }
      : { from: stored, stamp: held };
  }

  const details = detailsOf(winnerOf(DETAILS).from);
  const round = (amount: number) => roundMoney(amount, details.currency);
  const items = slotsOf(details)
    .flatMap(slot => itemAt(winnerOf(slotKey(slot)).from.items, slot) ?? [])
    .map(item => ({ ...item, estCost: item.estCost && round(item.estCost) }));

  return {
    id,
    ...details,
    budgetAmount: round(details.budgetAmount),
    estimatedTotal: totalCost(items, details.currency),
    items,
    stamps: Object.fromEntries(
      partsOf(details).map(part => [part, winnerOf(part).stamp]),
    ),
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

export function mergeShoppingEdits(
  stored: ShoppingEdit[],
  incoming: ShoppingEdit[],
): ShoppingEdit[] {
  const edits = new Map(stored.map(edit => [edit.id, edit]));
  for (const edit of incoming) {
    const held = edits.get(edit.id);
    if (!held || edit.stamp > held.stamp) edits.set(edit.id, edit);
  }
  return [...edits.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
