import { randomUUID } from 'node:crypto';
import { newMenu, saveMenu } from '../../shared/menus/menuWrites';
import { nextStamp } from '../../shared/menus/stamps';
import { menuDetailsSchema } from '../../shared/schemas/menu';
import { WEEK } from '../menuFixtures';
import type { TestPhone } from './TestPhone';

export async function addMenu({ account: { menus, clock } }: TestPhone) {
  const menu = newMenu(
    randomUUID(),
    menuDetailsSchema.parse(WEEK),
    clock.now(),
  );
  await menus.write(saveMenu(menu, {}, clock.now()));
  return menu.id;
}

/** Ticks or unticks the line `Item <digit>`, adding it if it is new. */
export async function tickItem(
  { account: { menus, clock } }: TestPhone,
  menuId: string,
  digit: number,
  checked = true,
) {
  const id = `00000000-0000-4000-8000-00000000000${digit}`;
  const menu = await menus.one(menuId);
  const previous = menu?.shoppingEdits.find(edit => edit.id === id);
  const edit = {
    id,
    name: `Item ${digit}`,
    quantity: null,
    unit: null,
    checked,
    own: true,
    removed: false,
    covers: [],
    stamp: nextStamp(previous?.stamp, clock.now()),
  };
  await menus.write({ kind: 'editShoppingItem', menuId, edit });
}

export async function tickedItems(phone: TestPhone, menuId: string) {
  const menu = await phone.account.menus.one(menuId);
  return menu?.shoppingEdits
    .filter(({ checked }) => checked)
    .map(({ name }) => name)
    .sort();
}
