import { decodeBuffer } from 'encoding-sniffer';
import { cannotImport } from '../import-errors';
import { copyMeThat } from './copy-me-that';
import { csvRecords } from './csv';
import type { RecipeRecord } from './format';
import { htmlRecords } from './html-export';
import { jsonRecords } from './json-file';
import { recipeKeeper } from './recipe-keeper';

const HTML_FORMATS = [recipeKeeper, copyMeThat];

/** Goes by the content alone, whatever the file is called. An unknown format has no records. */
export async function contentsOf(bytes: Buffer): Promise<RecipeRecord[]> {
  const content = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (/^\s*(?:\{|\[\s*[{\]])/.test(content)) return jsonRecords(content);
  if (/^\s*</.test(content)) {
    const format = HTML_FORMATS.find(({ opening }) => opening.test(content));
    return format ? htmlRecords(content, format) : [];
  }

  const records = await csvRecords(content);
  if (
    records.length > 0 &&
    content.includes('\ufffd') &&
    !bytes.includes('\ufffd')
  ) {
    throw cannotImport(
      'This CSV isn\'t in UTF-8, so its accents would be lost. Save it as "CSV UTF-8"',
    );
  }
  return records;
}
