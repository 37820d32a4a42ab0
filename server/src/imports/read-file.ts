import { contentsOf } from './formats/file-contents';
import type { Imported, RecipeRecord } from './formats/format';
import { withoutHtml } from './formats/leftover-html';
import { reasonFor } from './import-errors';

export const LONGEST_NAME = 200;

/** One record of a file, or why it can't be read. Plain data, so that it can pass between threads. */
export type Reading = { index: number; total: number } & (
  { item: Imported } | { name: string; reason: string }
);

/** Yields nothing for a file in no known format. */
export async function* readFile(bytes: Buffer): AsyncGenerator<Reading, void> {
  const records = await contentsOf(bytes);
  for (const [index, record] of records.entries())
    yield { index, total: records.length, ...readRecord(record) };
}

function readRecord({ name = '', read }: RecipeRecord) {
  try {
    return { item: read() };
  } catch (error) {
    return {
      name: withoutHtml(name.slice(0, LONGEST_NAME)),
      reason: reasonFor(error),
    };
  }
}
