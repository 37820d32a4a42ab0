const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  recipes: 20_000,
  filesInArchive: 60_000,
  /** An export that is a zip of zips, zipped once more. */
  archiveDepth: 3,
  /** One file is held in memory at a time. */
  fileBytes: 32 * MB,
  jsonObjects: 1_000_000,
} as const;

/** Photos don't shrink and text shrinks about tenfold, so only a bomb unpacks to more. */
export const unpackedLimit = (uploadBytes: number) =>
  Math.min(4096 * MB, 100 * MB + 20 * uploadBytes);
