import { idSchema } from '../../../../shared/schemas/common';
import { menuSaveSchema } from '../../../../shared/schemas/menu';
import {
  EXPORT_VERSION,
  type ExactRecipe,
  exactRecipeSchema,
  exportedAccountSchema,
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
    const {
      draft,
      categories,
      favorite,
      stars,
      createdAt,
      updatedAt,
      lostVersions,
    } = exactRecipeSchema.parse(record.ladlebook);
    return {
      exportedId: idSchema.safeParse(record.identifier).data,
      draft,
      categories,
      favorite,
      stars,
      createdAt: pastDate(createdAt),
      updatedAt: pastDate(updatedAt),
      lostVersions: asManyAsFit(lostVersions),
      photos: [draft.photoUrl ?? { ifBeside: PHOTO_FILES.photoUrl }],
      scan: { ifBeside: PHOTO_FILES.sourceImageUrl },
    };
  },
};

/** Hundreds of recipes wait in memory to be saved, so each one's versions are bounded. */
function asManyAsFit(versions: ExactRecipe['lostVersions']) {
  let length = 0;
  return versions.filter(({ draft }) => {
    length += JSON.stringify(draft).length;
    return length <= IMPORT_LIMITS.recipeCharacters;
  });
}

/** For an export's menu files and its account file. Else undefined. */
export function besideRecipes(data: unknown): RecipeRecord | undefined {
  if (!isObject(data) || data.format !== 'ladlebook') return undefined;
  const { menu } = data;
  return {
    name: isObject(menu) ? text(menu.title) : 'Your categories and preferences',
    read() {
      refuseIfNewer(data);
      if (isObject(menu)) {
        // The list is there to be read. It follows from the meals and the edits.
        return { menu: menuSaveSchema.parse({ ...menu, shoppingItems: [] }) };
      }
      if (objectsIn(data.categories).length > IMPORT_LIMITS.recipes)
        throw tooManyValues();
      return { account: exportedAccountSchema.parse(data) };
    },
  };
}

function refuseIfNewer(data: unknown) {
  if (isObject(data) && Number(data.version) > EXPORT_VERSION) {
    throw cannotImport(
      'It was exported by a newer Ladlebook than this server runs',
    );
  }
}
