import {
  applyMenuWrite,
  deleteMenu,
  newMenu,
  saveMenu,
  type MenuChange,
  type MenuWrite,
} from '../../shared/menus/menuWrites';
import {
  MENU_LIMITS,
  SHOPPING_LIST_FULL,
  shoppingEditSchema,
  type Menu,
  type MenuDetails,
  type ShoppingChange,
  type ShoppingEdit,
} from '../../shared/schemas/menu';
import { editLine } from '../../shared/shopping/edits';
import { AppError } from '../AppError';
import type { Menus } from '../collection/Menus';
import { newId } from '../newId';
import { oneAtATime } from '../pacing';
import type { Shelf } from '../store/Shelves';
import type { Announce } from '../store/topics';
import type { Clock } from '../sync/Clock';
import { validated } from '../validated';

export interface MenuEntry {
  menu: Menu;
  /** Until the cook saves it, a menu is on this phone alone. */
  saved: boolean;
}

/** The cook's menus, saved or not yet, read and changed in one way. */
export class MenuBook {
  private readonly takeTurn = oneAtATime();

  constructor(
    private readonly saved: Menus,
    private readonly unsaved: Shelf<Menu>,
    private readonly clock: Clock,
    private readonly announce: Announce,
  ) {}

  async one(id: string): Promise<MenuEntry | null> {
    // In this order, a menu that is being saved is found in one place or both.
    const draft = await this.unsaved.get(id);
    const saved = await this.saved.one(id);
    const menu = saved ?? draft;
    return menu && { menu, saved: saved !== null };
  }

  /** Newest first. */
  async all(): Promise<MenuEntry[]> {
    const drafts = await this.unsaved.all();
    const saved = await this.saved.all();
    return [
      ...drafts
        .filter(draft => !saved.some(({ id }) => id === draft.id))
        .map(menu => ({ menu, saved: false })),
      ...saved.map(menu => ({ menu, saved: true })),
    ].sort(
      (a, b) => Date.parse(b.menu.createdAt) - Date.parse(a.menu.createdAt),
    );
  }

  async start(details: MenuDetails): Promise<string> {
    const menu = newMenu(newId(), details, this.clock.now());
    await this.putUnsaved(menu.id, menu);
    return menu.id;
  }

  save(id: string) {
    return this.inTurn(id, async ({ menu }) => {
      await this.saved.write(saveMenu(menu, {}, this.clock.now()));
      await this.putUnsaved(id, null);
    });
  }

  remove(id: string) {
    return this.inTurn(id, async ({ menu, saved }) => {
      await this.putUnsaved(id, null);
      if (saved) await this.saved.write(deleteMenu(menu, this.clock.now()));
    });
  }

  change(id: string, change: (menu: Menu) => MenuChange) {
    return this.write(id, menu =>
      saveMenu(menu, change(menu), this.clock.now()),
    );
  }

  /** A change that the app makes by itself. Dated 0, it loses to whatever the cook did on another phone. */
  fillIn(id: string, change: (menu: Menu) => MenuChange) {
    return this.write(id, menu => saveMenu(menu, change(menu), 0));
  }

  editShoppingLine(menuId: string, line: ShoppingEdit, change: ShoppingChange) {
    return this.write(menuId, ({ shoppingEdits }) => {
      const last = shoppingEdits.find(({ id }) => id === line.id);
      if (!last && shoppingEdits.length >= MENU_LIMITS.shoppingEdits) {
        throw new AppError('shopping_list_full', SHOPPING_LIST_FULL);
      }
      // After two quick taps, the screen's line is an edit behind.
      const present = { ...line, stamp: last?.stamp ?? 0 };
      const edit = validated(
        shoppingEditSchema,
        editLine(present, change, this.clock.now()),
      );
      return { kind: 'editShoppingItem', menuId, edit };
    });
  }

  private write(id: string, makeWrite: (menu: Menu) => MenuWrite) {
    return this.inTurn(id, async ({ menu, saved }) => {
      const write = makeWrite(menu);
      if (saved) await this.saved.write(write);
      else await this.putUnsaved(id, applyMenuWrite(menu, write));
    });
  }

  /** The cook and the planner both change menus, and each must build on the other's last change. */
  private inTurn(id: string, work: (entry: MenuEntry) => Promise<void>) {
    return this.takeTurn(async () => {
      const entry = await this.one(id);
      if (entry) await work(entry);
    });
  }

  private async putUnsaved(id: string, menu: Menu | null) {
    await (menu ? this.unsaved.put(id, menu) : this.unsaved.remove(id));
    this.announce('menus');
  }
}
