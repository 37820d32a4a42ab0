import { Injectable } from '@nestjs/common';
import { laterEdit } from '../../../shared/menus/mergeMenu';
import {
  type ShoppingChange,
  shoppingEditSchema,
  type ShoppingItem,
  shoppingItemSchema,
} from '../../../shared/schemas/menu';
import { MenuStore } from './menu-store.service';
import { MenusService } from './menus.service';
import { assertRoomFor, editOf, shoppingItemsOf } from './shopping-lines';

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
    const stored = await this.store.findEdit(ownerId, menuId, id);
    if (!stored) throw await this.menus.absence(ownerId, menuId);
    // The app sends whole edits. Other clients send only what changes, such as `checked`.
    const sent =
      shoppingEditSchema.safeParse({ ...change, id }).data ??
      editOf(await this.menus.get(ownerId, menuId), id, change);
    assertRoomFor(stored.others + 1);

    const edit = laterEdit(stored.edit, sent);
    if (edit === sent) await this.store.putShoppingEdit(ownerId, menuId, edit);
    return shoppingItemSchema.parse(edit);
  }
}
