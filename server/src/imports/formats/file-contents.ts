import { decodeBuffer } from 'encoding-sniffer';
import { cannotImport } from '../import-errors';
import type { PackedFile } from '../unpacker';
import { copyMeThat } from './copy-me-that';
import { csvRecords } from './csv';
import type { FileContents } from './format';
import { htmlRecords } from './html-export';
import { jsonContents } from './json-file';
import { recipeKeeper } from './recipe-keeper';

const HTML_FORMATS = [recipeKeeper, copyMeThat];

/** Goes by the content alone, whatever the file is called. */
export async function contentsOf(
  bytes: Buffer,
  file: PackedFile,
): Promise<FileContents> {
  const content = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (/^\s*(?:\{|\[\s*[{\]])/.test(content)) return jsonContents(content, file);
  if (/^\s*</.test(content)) {
    const format = HTML_FORMATS.find(({ opening }) => opening.test(content));
    return { records: format && htmlRecords(content, format, file) };
  }

  const records = await csvRecords(content, file);
  if (records && content.includes('\ufffd') && !bytes.includes('\ufffd')) {
    throw cannotImport(
      'This CSV isn\'t in UTF-8, so its accents would be lost. Save it as "CSV UTF-8"',
    );
  }
  return { records };
}
