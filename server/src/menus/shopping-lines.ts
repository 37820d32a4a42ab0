import { randomUUID } from 'node:crypto';
import {
  type Menu,
  MENU_LIMITS,
  type MenuSave,
  SHOPPING_LIST_FULL,
  type ShoppingChange,
  type ShoppingEdit,
} from '../../../shared/schemas/menu';
import { editLine, newLine } from '../../../shared/shopping/edits';
import { foodKey } from '../../../shared/shopping/foodKey';
import { needsOf } from '../../../shared/shopping/needs';
import { shoppingList } from '../../../shared/shopping/shoppingList';
import { ApiError } from '../common/api-error';

const linesOf = (menu: Menu) =>
  shoppingList(needsOf(menu.items, menu.people), menu.shoppingEdits);

/** The list as the API shows it. */
export const shoppingItemsOf = (menu: Menu) =>
  linesOf(menu)
    .filter(line => !line.removed)
    .map(({ removed, covers, stamp, needsMore, ...item }) => item);

/** The edit that makes a partial change to a line, or adds a line if it names one. */
export function editOf(menu: Menu, id: string, change: ShoppingChange) {
  const line =
    linesOf(menu).find(line => line.id === id) ??
    (change.name && newLine(id, change.name));
  if (!line) throw ApiError.notFound('Shopping item');
  return editLine(line, change, Date.now());
}

/** The `shoppingItems` of a save that the list has never had. A save changes no other line. */
export function addedLines(
  menu: Menu,
  { shoppingItems = [] }: MenuSave,
  now: number,
): ShoppingEdit[] {
  const own = shoppingItems.filter(item => item.own);
  if (own.length === 0) return [];
  const known = new Set(
    linesOf(menu).flatMap(({ id, name }) => [id, foodKey(name)]),
  );
  return own
    .filter(({ id, name }) => !known.has(id ?? foodKey(name)))
    .map(({ id = randomUUID(), ...item }) =>
      editLine(newLine(id, item.name), item, now),
    );
}

export function assertRoomFor(edits: number) {
  if (edits > MENU_LIMITS.shoppingEdits) {
    throw new ApiError(413, 'shopping_list_full', SHOPPING_LIST_FULL);
  }
}
