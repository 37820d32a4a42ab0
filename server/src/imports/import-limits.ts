import { RecipeTooLongError } from '../../../shared/recipes/tidyRecipe';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  recipes: 100_000,
  filesInArchive: 150_000,
  /** Each file of an inner archive repeats that archive's path. */
  pathCharacters: 1000,
  /** An export that is a zip of zips, zipped once more. */
  archiveDepth: 3,
  /** One file is held in memory at a time. */
  fileBytes: 32 * MB,
  /** JSON values or CSV cells. Parsed, each takes many times its size. */
  valuesInFile: 2_000_000,
  /** Far more than any recipe has. One is read without a pause, so this bounds others' wait. */
  recipeCharacters: 150_000,
} as const;

/** Photos don't shrink and text shrinks about tenfold, so only a bomb unpacks to more. */
export const unpackedLimit = (uploadBytes: number) =>
  Math.min(4096 * MB, 100 * MB + 20 * uploadBytes);

export function checkRecipeLength(characters: number) {
  if (characters > IMPORT_LIMITS.recipeCharacters)
    throw new RecipeTooLongError();
}
