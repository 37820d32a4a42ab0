import type { MenuSave } from '../../../../shared/schemas/menu';
import type { Draft } from '../../../../shared/schemas/recipe';
import type { JsonObject } from '../../links/data/json-values';
import type { PackedFile } from '../unpacker';

/** A link, or a way to get the bytes. */
export type PhotoSource = string | Pick<PackedFile, 'read'>;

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
  /** Best first. The first that can be read is kept. */
  photos: PhotoSource[];
  scan?: PhotoSource;
}

export type Imported = ImportedRecipe | { menu: MenuSave };

export interface JsonFormat {
  recognises(record: JsonObject): boolean;
  read(record: JsonObject, file: PackedFile): ImportedRecipe;
}

/** One recipe or menu of a file. It is read by itself, so that its failure stops no other. */
export interface RecipeRecord {
  name?: string;
  read: () => Imported;
}

export interface FileContents {
  /** Undefined for a file in no known format. */
  records?: RecipeRecord[];
  categories?: string[];
}
