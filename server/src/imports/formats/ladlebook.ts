import { categoryWriteSchema } from '../../../../shared/schemas/category';
import {
  EXPORT_VERSION,
  exactRecipeSchema,
  PHOTO_FILES,
} from '../../exports/export-format';
import { isObject } from '../../links/data/json-values';
import { cannotImport } from '../import-errors';
import type { JsonFormat } from './format';
import { pastDate } from './tidy-import';
import { objectsIn } from './values';

/** Our own export needs no tidying: it comes back exactly as it was. */
export const ladlebook: JsonFormat = {
  recognises: record => 'ladlebook' in record,

  read(record, file) {
    if (
      isObject(record.ladlebook) &&
      Number(record.ladlebook.version) > EXPORT_VERSION
    ) {
      throw cannotImport(
        'It was exported by a newer Ladlebook than this server runs',
      );
    }
    const { draft, categories, favorite, stars, createdAt, updatedAt } =
      exactRecipeSchema.parse(record.ladlebook);
    const photo = file.beside(PHOTO_FILES.photoUrl) ?? draft.photoUrl;
    return {
      draft,
      categories,
      favorite,
      stars,
      createdAt: pastDate(createdAt),
      updatedAt: pastDate(updatedAt),
      photos: photo ? [photo] : [],
      scan: file.beside(PHOTO_FILES.sourceImageUrl),
    };
  },
};

/** The categories in an export's account file, which has the empty ones too. Else undefined. */
export function accountCategories(data: unknown): string[] | undefined {
  if (!isObject(data) || data.format !== 'ladlebook') return undefined;
  return objectsIn(data.categories).map(
    category => categoryWriteSchema.parse(category).name,
  );
}
