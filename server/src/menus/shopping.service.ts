import { Injectable } from '@nestjs/common';
import { mergeShoppingEdits } from '../../../shared/menus/mergeMenu';
import {
  type Menu,
  type ShoppingChange,
  type ShoppingEdit,
  shoppingEditSchema,
  type ShoppingItem,
  shoppingItemSchema,
} from '../../../shared/schemas/menu';
import { editLine, newLine } from '../../../shared/shopping/edits';
import { ApiError } from '../common/api-error';
import { MenuStore } from './menu-store.service';
import { MenusService } from './menus.service';
import { assertRoomFor, linesOf, shoppingItemsOf } from './shopping-lines';

/** The app sends whole edits. Other clients send only what changes, such as `checked`. */
function toEdit(menu: Menu, id: string, change: ShoppingChange): ShoppingEdit {
  const whole = shoppingEditSchema.safeParse({ ...change, id });
  if (whole.success) return whole.data;

  const line =
    linesOf(menu).find(line => line.id === id) ??
    (change.name && newLine(id, change.name));
  if (!line) throw ApiError.notFound('Shopping item');
  return editLine(line, change, Date.now());
}

@Injectable()
export class ShoppingService {
  constructor(
    private readonly menus: MenusService,
    private readonly store: MenuStore,
  ) {}

  async list(ownerId: string, menuId: string) {
    const items = shoppingItemsOf(await this.menus.get(ownerId, menuId));
    return { items, nextCursor: null };
  }

  /** Answers with the line as it now stands, which a later change may have decided. */
  async change(
    ownerId: string,
    menuId: string,
    id: string,
    change: ShoppingChange,
  ): Promise<ShoppingItem> {
    const menu = await this.menus.get(ownerId, menuId);
    const edit = toEdit(menu, id, change);
    const edits = mergeShoppingEdits(menu.shoppingEdits, [edit]);
    assertRoomFor(edits);
    if (edits.includes(edit)) {
      await this.store.putShoppingEdit(ownerId, menuId, edit);
    }
    return shoppingItemSchema.parse(edits.find(line => line.id === id));
  }
}
