import { z } from 'zod';

export const MAX_IMPORT_BYTES = 2 * 1024 ** 3;
export const IN_PARTS =
  'Unzip it, zip its recipes in several parts, and import each';
export const IMPORT_TOO_LARGE = `A file can be at most 2 GB. ${IN_PARTS}`;

const remarkSchema = z.object({ name: z.string(), reason: z.string() });

const countsSchema = z.object({ imported: z.int(), duplicates: z.int() });

export const importReportSchema = countsSchema.extend({
  skipped: z.array(remarkSchema),
  /** Recipes that were imported, but whose photo couldn't be. */
  withoutPhoto: z.array(remarkSchema),
  /** Only for a file that has menus. */
  menus: countsSchema.optional(),
});

export type ImportRemark = z.infer<typeof remarkSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;

/** The `progress` event of an import. */
export interface ImportProgress {
  /** How many recipes have been read. */
  read: number;
  /** From 0 to 1. */
  fraction: number;
}
