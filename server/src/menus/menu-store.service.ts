import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import { itemAt, slotsOf } from '../../../shared/menus/slots';
import type { Menu, ShoppingEdit } from '../../../shared/schemas/menu';
import { Database } from '../database/database';
import { MenuItemEntity } from './entities/menu-item.entity';
import { MenuEntity } from './entities/menu.entity';
import { ShoppingItemEntity } from './entities/shopping-item.entity';

const rowsOf = <Row extends { menuId: string }>(rows: Row[], id: string) =>
  rows.filter(row => row.menuId === id).map(({ menuId, ...row }) => row);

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

  async findMany(ownerId: string, ids: string[]): Promise<Menu[]> {
    return this.withParts(await this.menus.findBy({ ownerId, id: In(ids) }));
  }

  async newest(
    ownerId: string,
    limit: number,
    after: [createdAt: string, id: string] | null,
  ): Promise<Menu[]> {
    const query = this.menus
      .createQueryBuilder('menu')
      .where({ ownerId })
      .orderBy({ 'menu.createdAt': 'DESC', 'menu.id': 'DESC' })
      .limit(limit);
    if (after) {
      query.andWhere('(menu.createdAt, menu.id) < (:...after)', { after });
    }
    return this.withParts(await query.getMany());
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
    await this.menus.update({ ownerId, id }, { id });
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

  private async withParts(menus: MenuEntity[]): Promise<Menu[]> {
    if (menus.length === 0) return [];
    const where = { menuId: In(menus.map(({ id }) => id)) };
    const allItems = await this.db.repository(MenuItemEntity).findBy(where);
    const allEdits = await this.db
      .repository(ShoppingItemEntity)
      .find({ where, order: { id: 'ASC' } });

    return menus.map(menu => {
      const items = rowsOf(allItems, menu.id);
      return {
        ...menu,
        items: slotsOf(menu).flatMap(slot => itemAt(items, slot) ?? []),
        shoppingEdits: rowsOf(allEdits, menu.id),
        createdAt: menu.createdAt.toISOString(),
        updatedAt: menu.updatedAt.toISOString(),
      };
    });
  }
}
