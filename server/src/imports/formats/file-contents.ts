import { decodeBuffer } from 'encoding-sniffer';
import { isObject, listOf } from '../../links/data/json-values';
import type { PackedFile } from '../unpacker';
import { cannotImport, tooManyRecipes } from '../import-errors';
import { IMPORT_LIMITS } from '../import-limits';
import { copyMeThat } from './copy-me-that';
import { csvRecords } from './csv';
import type { RecipeRecord } from './format';
import { HtmlRecipe } from './html-export';
import { jsonLd } from './json-ld';
import { accountCategories, ladlebook } from './ladlebook';
import { mealie } from './mealie';
import { mela } from './mela';
import { paprika } from './paprika';
import { recipeKeeper } from './recipe-keeper';
import { tandoor } from './tandoor';
import { text } from './values';

/** The first to recognise a record reads it. */
const JSON_FORMATS = [ladlebook, mealie, jsonLd, tandoor, paprika, mela];
const HTML_FORMATS = [recipeKeeper, copyMeThat];

export interface FileContents {
  /** Undefined for a file in no known format. */
  records?: RecipeRecord[];
  categories?: string[];
}

/** Goes by the content alone, whatever the file is called. */
export function contentsOf(bytes: Buffer, file: PackedFile): FileContents {
  const content = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (/^\s*(?:\{|\[\s*[{\]])/.test(content)) return jsonContents(content, file);
  if (/^\s*</.test(content)) return { records: htmlRecords(content, file) };

  const records = csvRecords(content, file);
  if (records && content.includes('\ufffd') && !bytes.includes('\ufffd')) {
    throw cannotImport(
      'This CSV isn\'t in UTF-8, so its accents would be lost. Save it as "CSV UTF-8"',
    );
  }
  return { records };
}

function jsonContents(json: string, file: PackedFile): FileContents {
  const data = parseJson(json);
  const categories = accountCategories(data);
  if (categories) return { records: [], categories };

  const items = listOf(data).flatMap(unwrapped);
  return {
    records: items.some(formatOf)
      ? items.map(item => jsonRecord(item, file))
      : undefined,
  };
}

function parseJson(json: string): unknown {
  // Parsed, a file of nothing but brackets would take twenty times its size.
  const { jsonObjects } = IMPORT_LIMITS;
  if (json.split(/[{[]/, jsonObjects).length === jsonObjects)
    throw tooManyRecipes();
  try {
    return JSON.parse(json);
  } catch {
    throw cannotImport("The file's JSON is damaged or cut short");
  }
}

const formatOf = (item: unknown) =>
  isObject(item)
    ? JSON_FORMATS.find(format => format.recognises(item))
    : undefined;

function unwrapped(item: unknown): unknown[] {
  if (!isObject(item) || formatOf(item)) return [item];
  // Beside its recipes, JSON-LD may describe authors and pages.
  if ('@graph' in item || '@type' in item)
    return listOf(item['@graph']).filter(formatOf);
  return listOf(item.recipes ?? item.items ?? item);
}

function jsonRecord(item: unknown, file: PackedFile): RecipeRecord {
  const record = isObject(item) ? item : {};
  return {
    name: text(record.name ?? record.title),
    read() {
      const format = formatOf(record);
      if (!format) throw cannotImport("It isn't a recipe");
      return format.read(record, file);
    },
  };
}

function htmlRecords(
  html: string,
  file: PackedFile,
): RecipeRecord[] | undefined {
  const format = HTML_FORMATS.find(({ opening }) => opening.test(html));
  if (!format) return undefined;
  return html
    .split(format.opening)
    .slice(1)
    .map(part => ({ read: () => format.read(new HtmlRecipe(part), file) }));
}
