import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { recipeFor } from '../../../shared/menus/meals';
import { applyMenuWrite } from '../../../shared/menus/menuWrites';
import { mergeMenu, mergeShoppingEdits } from '../../../shared/menus/mergeMenu';
import { latestStamp, nextStamp } from '../../../shared/menus/stamps';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import type { Menu, MenuSave } from '../../../shared/schemas/menu';
import { ApiError } from '../common/api-error';
import { decodeCursor, timeAndIdSchema, toPage } from '../common/paging';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { SyncLog } from '../sync/sync-log.service';
import { MenuStore } from './menu-store.service';
import { addedLines, assertRoomFor } from './shopping-lines';

const menuDeleted = () =>
  new ApiError(404, 'menu_deleted', 'This menu has been deleted');

@Injectable()
export class MenusService {
  constructor(
    private readonly store: MenuStore,
    private readonly recipes: RecipeReader,
    private readonly log: SyncLog,
  ) {}

  own(ownerId: string, ids: string[]): Promise<Menu[]> {
    return this.store.findMany(ownerId, ids);
  }

  async page(
    ownerId: string,
    { limit, cursor }: PageQuery,
  ): Promise<Page<Menu>> {
    const after = decodeCursor(cursor, timeAndIdSchema);
    const menus = await this.store.newest(ownerId, limit + 1, after);
    return toPage(menus, limit, last => [last.createdAt, last.id]);
  }

  async get(ownerId: string, id: string): Promise<Menu> {
    const menu = await this.store.find(ownerId, id);
    if (!menu) throw await this.absence(ownerId, id);
    return menu;
  }

  /** The error for a menu that isn't there. A phone drops its writes to one that was deleted. */
  async absence(ownerId: string, id: string): Promise<ApiError> {
    const deleted = await this.log.tombstone(ownerId, 'menu', id);
    return deleted ? menuDeleted() : ApiError.notFound('Menu');
  }

  async save(ownerId: string, id: string, sent: MenuSave): Promise<Menu> {
    const now = Date.now();
    const stored = await this.store.find(ownerId, id);
    const save = await this.withRecipeCopies(ownerId, sent);
    const merged = mergeMenu(id, stored, save, now);
    if (!stored) await this.refuseIfDeletedSince(ownerId, merged);

    const shoppingEdits = mergeShoppingEdits(
      merged.shoppingEdits,
      addedLines(merged, save, now),
    );
    assertRoomFor(shoppingEdits.length);
    const menu = { ...merged, shoppingEdits };
    await this.store.put(ownerId, menu, stored);
    return menu;
  }

  /** For an import, where a menu is known by its title and the instant it was made. Resolves to whether it was new. */
  async addUnlessHeld(ownerId: string, menu: MenuSave) {
    if (await this.store.holds(ownerId, menu)) return false;
    await this.save(ownerId, randomUUID(), menu);
    return true;
  }

  /** With a stamp, the deletion gives way to a change that was made after it. */
  async delete(ownerId: string, menuId: string, sentStamp?: number) {
    const menu = await this.get(ownerId, menuId);
    const stamp = sentStamp ?? nextStamp(latestStamp(menu), Date.now());
    if (applyMenuWrite(menu, { kind: 'deleteMenu', menuId, stamp })) {
      return this.store.resend(ownerId, menuId);
    }
    await this.store.delete(ownerId, menuId);
    await this.log.bury(ownerId, 'menu', menuId, {
      deletedAt: new Date(stamp),
    });
  }

  private async refuseIfDeletedSince(ownerId: string, menu: Menu) {
    const tombstone = await this.log.tombstone(ownerId, 'menu', menu.id);
    if (tombstone && tombstone.deletedAt.getTime() >= latestStamp(menu)) {
      throw menuDeleted();
    }
  }

  /** A meal that only names a recipe gets its copy, if the recipe is the cook's own. */
  private async withRecipeCopies(ownerId: string, save: MenuSave) {
    const ids = save.items.flatMap(({ recipe, recipeId }) =>
      recipeId && !recipe ? recipeId : [],
    );
    if (ids.length === 0) return save;

    const recipes = await this.recipes.own(ownerId, ids);
    const items = save.items.map(item => {
      if (item.recipe) return item;
      const own = recipes.find(({ id }) => id === item.recipeId);
      return own
        ? { ...item, recipe: recipeFor(save.people, own) }
        : { ...item, recipeId: null };
    });
    return { ...save, items };
  }
}
