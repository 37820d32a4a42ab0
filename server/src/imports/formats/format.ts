import type { MenuSave } from '../../../../shared/schemas/menu';
import type { Draft } from '../../../../shared/schemas/recipe';
import type { ExactRecipe, ExportedAccount } from '../../exports/export-format';
import type { JsonObject } from '../../links/data/json-values';

/** A link, a `data:` address or a path from the recipe's folder; or a path where a photo may lie. */
export type PhotoSource = string | { ifBeside: string };

/** A recipe from an export, with all that its cook had attached to it. */
export interface ImportedRecipe {
  /** The id by which the export's menus name it. */
  exportedId?: string;
  draft: Draft;
  categories: string[];
  favorite: boolean;
  stars: number | null;
  createdAt?: Date;
  updatedAt?: Date;
  lostVersions?: ExactRecipe['lostVersions'];
  /** Best first. The first that can be read is kept. */
  photos: PhotoSource[];
  scan?: PhotoSource;
}

export type Imported =
  ImportedRecipe | { menu: MenuSave } | { account: ExportedAccount };

export interface JsonFormat {
  recognises(record: JsonObject): boolean;
  read(record: JsonObject): ImportedRecipe;
}

/** One recipe, menu or account of a file. It is read by itself, so that its failure stops no other. */
export interface RecipeRecord {
  name?: string;
  read: () => Imported;
}
