import {
  DETAIL_PARTS,
  MEAL_FIELDS,
  type Menu,
  type MenuDetails,
  type MenuItem,
  type ShoppingEdit,
} from '../schemas/menu';
import { mealsFor } from './meals';
import { mergeMenu, mergeShoppingEdits } from './mergeMenu';
import { differIn, fieldKey } from './parts';
import { slotKey, slotsOf } from './slots';
import { latestStamp, nextStamp } from './stamps';

export type MenuWrite = { menuId: string } & (
  | { kind: 'saveMenu'; menu: Menu }
  | { kind: 'deleteMenu'; stamp: number }
  | { kind: 'editShoppingItem'; edit: ShoppingEdit }
);

export type MenuChange = Partial<MenuDetails & { items: MenuItem[] }>;

export const newMenu = (id: string, details: MenuDetails, now: number) =>
  mergeMenu(id, null, { ...details, items: [] }, now);

/** The write that saves `menu` with `change` made, stamping only the parts that it alters. */
export function saveMenu(
  menu: Menu,
  change: MenuChange,
  now: number,
): MenuWrite {
  // Scaling a meal doesn't alter it, and must not undo another phone's swap.
  const before = {
    ...menu,
    items: mealsFor(change.people ?? menu.people, menu),
  };
  const changed = { ...before, ...change };
  const stamps = { ...menu.stamps };
  function stampIfAltered(part: string) {
    const altered = differIn(part, before, changed);
    if (altered) stamps[part] = nextStamp(stamps[part], now);
    return altered;
  }
  Object.keys(DETAIL_PARTS).forEach(stampIfAltered);
  for (const slot of slotsOf(changed)) {
    const isNewDish = stampIfAltered(slotKey(slot));
    for (const part of MEAL_FIELDS.map(field => fieldKey(slot, field))) {
      if (isNewDish) delete stamps[part];
      else stampIfAltered(part);
    }
  }
  const savedAt = Math.max(now, Date.parse(menu.updatedAt));
  const updatedAt = new Date(savedAt).toISOString();
  return {
    kind: 'saveMenu',
    menuId: menu.id,
    menu: { ...changed, stamps, updatedAt },
  };
}

export const deleteMenu = (menu: Menu, now: number): MenuWrite => ({
  kind: 'deleteMenu',
  menuId: menu.id,
  stamp: nextStamp(latestStamp(menu), now),
});

/** What a write makes of a menu, on a phone and on the server. Null is no menu. */
export function applyMenuWrite(
  menu: Menu | null,
  write: MenuWrite,
): Menu | null {
  switch (write.kind) {
    case 'saveMenu':
      return mergeMenu(write.menuId, menu, write.menu, Infinity);
    case 'deleteMenu':
      return menu && latestStamp(menu) > write.stamp ? menu : null;
    case 'editShoppingItem':
      return (
        menu && {
          ...menu,
          shoppingEdits: mergeShoppingEdits(menu.shoppingEdits, [write.edit]),
        }
      );
  }
}
