import type { MenuSave } from '../../../shared/schemas/menu';
import type { ImportReport } from '../../../shared/schemas/transfer';

/** Takes in the menus of one import, and leads their meals to the recipes as they are now called. */
export class MenuImporter {
  /** Undefined until the file has shown a menu. */
  counts: ImportReport['menus'];
  private readonly recipeIds = new Map<string | null, string>();

  /** `add` resolves to false for a menu that the cook has already. */
  constructor(private readonly add: (menu: MenuSave) => Promise<boolean>) {}

  noteRecipe(exportedId: string | undefined, id: string) {
    if (exportedId) this.recipeIds.set(exportedId, id);
  }

  async takeIn(menu: MenuSave) {
    const items = menu.items.map(item => ({
      ...item,
      recipeId: this.recipeIds.get(item.recipeId) ?? null,
    }));
    const isNew = await this.add({ ...menu, items });
    this.counts ??= { imported: 0, duplicates: 0 };
    this.counts[isNew ? 'imported' : 'duplicates']++;
  }
}
