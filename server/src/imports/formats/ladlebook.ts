import { categoryWriteSchema } from '../../../../shared/schemas/category';
import { idSchema } from '../../../../shared/schemas/common';
import { menuSaveSchema } from '../../../../shared/schemas/menu';
import {
  EXPORT_VERSION,
  exactRecipeSchema,
  PHOTO_FILES,
} from '../../exports/export-format';
import { isObject } from '../../links/data/json-values';
import { cannotImport, tooManyValues } from '../import-errors';
import { IMPORT_LIMITS } from '../import-limits';
import type { JsonFormat, RecipeRecord } from './format';
import { pastDate } from './tidy-import';
import { objectsIn, text } from './values';

/** Our own export needs no tidying: it comes back exactly as it was. */
export const ladlebook: JsonFormat = {
  recognises: record => 'ladlebook' in record,

  read(record) {
    refuseIfNewer(record.ladlebook);
    const { draft, categories, favorite, stars, createdAt, updatedAt } =
      exactRecipeSchema.parse(record.ladlebook);
    return {
      exportedId: idSchema.safeParse(record.identifier).data,
      draft,
      categories,
      favorite,
      stars,
      createdAt: pastDate(createdAt),
      updatedAt: pastDate(updatedAt),
      photos: [draft.photoUrl ?? { ifBeside: PHOTO_FILES.photoUrl }],
      scan: { ifBeside: PHOTO_FILES.sourceImageUrl },
    };
  },
};

/** For an export's menu files, and its account file, which has the empty categories too. Else undefined. */
export function besideRecipes(data: unknown): RecipeRecord | undefined {
  if (!isObject(data) || data.format !== 'ladlebook') return undefined;
  const { menu } = data;
  if (!isObject(menu)) {
    const listed = objectsIn(data.categories);
    if (listed.length > IMPORT_LIMITS.recipes) throw tooManyValues();
    const categories = listed.map(
      category => categoryWriteSchema.parse(category).name,
    );
    return { read: () => ({ account: { categories } }) };
  }
  const read = () => {
    refuseIfNewer(data);
    // The list is there to be read. It follows from the meals and the edits.
    return { menu: menuSaveSchema.parse({ ...menu, shoppingItems: [] }) };
  };
  return { name: text(menu.title), read };
}

function refuseIfNewer(data: unknown) {
  if (isObject(data) && Number(data.version) > EXPORT_VERSION) {
    throw cannotImport(
      'It was exported by a newer Ladlebook than this server runs',
    );
  }
}
