import { RecipeTooLongError } from '../../../shared/recipes/RecipeTooLongError';
import { IMPORT_TOO_LARGE, IN_PARTS } from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';

const pastLimit = (message: string) => () =>
  new ApiError(413, 'import_too_large', message);

export const uploadTooLarge = pastLimit(IMPORT_TOO_LARGE);
export const fileTooLarge = pastLimit(
  "A file that isn't a zip can be at most 32 MB. Export your recipes in several parts",
);
export const unpacksTooLarge = pastLimit(
  `This archive unpacks to more than an import can hold. ${IN_PARTS}`,
);
export const tooManyFiles = pastLimit(
  `An archive can hold at most 150,000 files. ${IN_PARTS}`,
);
export const pathTooLong = pastLimit(
  'A path in an archive can have at most 1,000 characters. Give its folders shorter names',
);
export const tooManyRecipes = pastLimit(
  `An import can hold at most 100,000 recipes. ${IN_PARTS}`,
);
export const tooManyValues = pastLimit(
  'This file has too many cells or values. Divide it into several, and import each',
);
export const tooSlow = pastLimit(
  'This file takes too long to read. Divide it into several, and import each',
);
export const nestedTooDeep = pastLimit(
  'Archives can be nested at most 3 deep. Unpack this one and import what is inside',
);

/** What is wrong with a file or one recipe in it, in words for the cook. */
export const cannotImport = (reason: string) =>
  new ApiError(422, 'cannot_import', reason);

export const notAnExport = () =>
  new ApiError(
    422,
    'not_an_export',
    "This file isn't recognised as a recipe export. Use the export of Paprika, Mealie, Tandoor, " +
      'Nextcloud Cookbook, RecipeSage (JSON-LD), Mela, Recipe Keeper or Copy Me That (HTML), ' +
      'or a CSV with Title, Ingredients and Directions columns',
  );

export const reasonFor = (error: unknown) =>
  error instanceof ApiError || error instanceof RecipeTooLongError
    ? error.message
    : "It is damaged and can't be read";
