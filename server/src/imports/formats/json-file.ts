import { isObject, listOf } from '../../links/data/json-values';
import { cannotImport, tooManyRecipes } from '../import-errors';
import { checkRecipeLength, IMPORT_LIMITS } from '../import-limits';
import type { PackedFile } from '../unpacker';
import type { FileContents, RecipeRecord } from './format';
import { jsonLd } from './json-ld';
import { accountCategories, ladlebook } from './ladlebook';
import { mealie } from './mealie';
import { mela } from './mela';
import { paprika } from './paprika';
import { tandoor } from './tandoor';
import { text } from './values';

/** The first to recognise a record reads it. */
const JSON_FORMATS = [ladlebook, mealie, jsonLd, tandoor, paprika, mela];

const PHOTO_FIELDS = new Set(['image', 'images', 'photo_data', 'photos']);

export function jsonContents(json: string, file: PackedFile): FileContents {
  const data = parseJson(json);
  const categories = accountCategories(data);
  if (categories) return { records: [], categories };

  const items = fewEnough(fewEnough(listOf(data)).flatMap(unwrapped));
  return {
    records: items.some(formatOf)
      ? items.map(item => jsonRecord(item, file))
      : undefined,
  };
}

function fewEnough(items: unknown[]) {
  if (items.length > IMPORT_LIMITS.recipes) throw tooManyRecipes();
  return items;
}

function parseJson(json: string): unknown {
  const valueMark = /[{[,]/g;
  for (let values = 0; valueMark.test(json); values++) {
    if (values > IMPORT_LIMITS.valuesInFile) throw tooManyRecipes();
  }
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
      // Our own recipes aren't tidied, and must open at any length.
      if (format !== ladlebook) checkRecipeLength(lengthWithoutPhotos(record));
      return format.read(record, file);
    },
  };
}

const lengthWithoutPhotos = (record: object) =>
  JSON.stringify(
    Object.entries(record).filter(([key]) => !PHOTO_FIELDS.has(key)),
  ).length;
