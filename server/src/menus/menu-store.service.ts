import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type {
  Menu,
  MenuSave,
  ShoppingEdit,
} from '../../../shared/schemas/menu';
import { Database } from '../database/database';
import { MenuItemEntity } from './entities/menu-item.entity';
import { MenuEntity } from './entities/menu.entity';
import { ShoppingItemEntity } from './entities/shopping-item.entity';
import { EDIT_COLUMNS, MENU_COLUMNS } from './menu-columns';

const notIn = <Row>(others: Row[] | undefined, rows: Row[]) =>
  rows.filter(row => !others?.some(other => isDeepStrictEqual(row, other)));

/** Keeps a menu in its three tables. It decides nothing. */
@Injectable()
export class MenuStore {
  constructor(private readonly db: Database) {}

  async find(ownerId: string, id: string): Promise<Menu | null> {
    const [menu] = await this.findMany(ownerId, [id]);
    return menu ?? null;
  }

  findMany(ownerId: string, ids: string[]): Promise<Menu[]> {
    // LIMIT keeps this a look-up for each id: a join would read all the cook's menus.
    return this.db.prepared<Menu>(
      `SELECT menu.* FROM unnest($2::uuid[]) wanted, LATERAL (
         SELECT ${MENU_COLUMNS} FROM menus m
         WHERE m.id = wanted AND m.owner_id = $1 LIMIT 1) menu`,
      [ownerId, ids],
    );
  }

  async holds(ownerId: string, { title, createdAt }: MenuSave) {
    const twins = await this.db.rows(
      'SELECT id FROM menus WHERE owner_id = $1 AND created_at = $2 AND title = $3',
      [ownerId, createdAt, title],
    );
    return twins.length > 0;
  }

  newest(
    ownerId: string,
    limit: number,
    after: [createdAt: string, id: string] | null,
  ): Promise<Menu[]> {
    return this.db.rows<Menu>(
      `SELECT ${MENU_COLUMNS} FROM menus m
       WHERE m.owner_id = $1 ${after ? 'AND (m.created_at, m.id) < ($3, $4)' : ''}
       ORDER BY m.created_at DESC, m.id DESC LIMIT $2`,
      [ownerId, limit, ...(after ?? [])],
    );
  }

  /** One line's edit and the number of the others, without the meals. Undefined for no such menu. */
  async findEdit(ownerId: string, menuId: string, id: string) {
    const [found] = await this.db.prepared<{
      edit: ShoppingEdit | null;
      others: number;
    }>(
      `SELECT
         (SELECT to_json(edit) FROM (
           SELECT ${EDIT_COLUMNS} FROM shopping_items WHERE menu_id = $2 AND id = $3) edit) AS edit,
         (SELECT count(*)::int FROM shopping_items WHERE menu_id = $2 AND id <> $3) AS others
       FROM menus WHERE owner_id = $1 AND id = $2`,
      [ownerId, menuId, id],
    );
    return found;
  }

  /** Writes only the meals and lines that differ from those `stored`. */
  async put(ownerId: string, menu: Menu, stored: Menu | null) {
    const { items, shoppingEdits, ...row } = menu;
    const key = { menuId: menu.id, ownerId };
    await this.menus.upsert({ ...row, ownerId }, ['id']);

    const meals = this.db.repository(MenuItemEntity);
    const gone = notIn(items, stored?.items ?? []);
    if (gone.length > 0) {
      await meals.delete(gone.map(({ day, meal }) => ({ ...key, day, meal })));
    }
    await meals.insert(
      notIn(stored?.items, items).map(item => ({ ...item, ...key })),
    );
    await this.putEdits(key, notIn(stored?.shoppingEdits, shoppingEdits));
  }

  async putShoppingEdit(ownerId: string, menuId: string, edit: ShoppingEdit) {
    await this.putEdits({ menuId, ownerId }, [edit]);
    await this.resend(ownerId, menuId);
  }

  /** Has sync send the menu again, which any update of its row does. */
  async resend(ownerId: string, id: string) {
    await this.db.prepared(
      'UPDATE menus SET id = id WHERE owner_id = $1 AND id = $2',
      [ownerId, id],
    );
  }

  async delete(ownerId: string, id: string) {
    await this.menus.delete({ ownerId, id });
  }

  private get menus() {
    return this.db.repository(MenuEntity);
  }

  private async putEdits(
    key: { menuId: string; ownerId: string },
    edits: ShoppingEdit[],
  ) {
    const rows = edits.map(edit => ({ ...edit, ...key }));
    await this.db.repository(ShoppingItemEntity).upsert(rows, ['menuId', 'id']);
  }
}
