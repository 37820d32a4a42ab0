import { isObject, listOf } from '../../links/data/json-values';
import { cannotImport, tooManyRecipes, tooManyValues } from '../import-errors';
import { checkRecipeLength, IMPORT_LIMITS } from '../import-limits';
import type { RecipeRecord } from './format';
import { jsonLd } from './json-ld';
import { besideRecipes, ladlebook } from './ladlebook';
import { mealie } from './mealie';
import { mela } from './mela';
import { paprika } from './paprika';
import { tandoor } from './tandoor';
import { text } from './values';

/** The first to recognise a record reads it. */
const JSON_FORMATS = [ladlebook, mealie, jsonLd, tandoor, paprika, mela];

const LENGTH_OF_A_VALUE = 5;

/** Photos, and what a site says around its recipe. They may be of any size, since they aren't tidied. */
const BULKY_FIELDS = new Set([
  'image',
  'images',
  'thumbnailUrl',
  'photo_data',
  'photos',
  'review',
  'video',
]);

export function jsonRecords(json: string): RecipeRecord[] {
  const data = parseJson(json);
  const own = besideRecipes(data);
  if (own) return [own];

  const items = itemsOf(itemsOf(data).flatMap(unwrapped));
  return items.some(formatOf) ? items.map(jsonRecord) : [];
}

function itemsOf(value: unknown) {
  if (Array.isArray(value) && value.length > IMPORT_LIMITS.recipes)
    throw tooManyRecipes();
  return listOf(value);
}

function parseJson(json: string): unknown {
  const valueMark = /[{[,]/g;
  for (let values = 0; valueMark.test(json); values++) {
    if (values > IMPORT_LIMITS.valuesInFile) throw tooManyValues();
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
    return itemsOf(item['@graph']).filter(formatOf);
  return itemsOf(item.recipes ?? item.items ?? item);
}

function jsonRecord(item: unknown): RecipeRecord {
  const record = isObject(item) ? item : {};
  return {
    name: text(record.name ?? record.title),
    read() {
      const format = formatOf(record);
      if (!format) throw cannotImport("It isn't a recipe");
      // Our own recipes aren't tidied, and must open at any length.
      if (format !== ladlebook) checkRecordLength(record);
      return format.read(record);
    },
  };
}

/** Gives up as soon as the record proves too long. */
function checkRecordLength(record: object) {
  let length = 0;
  JSON.stringify(record, (key, value: unknown) => {
    if (BULKY_FIELDS.has(key))
      return Array.isArray(value) && value.map(Boolean);
    length +=
      LENGTH_OF_A_VALUE + (typeof value === 'string' ? value.length : 0);
    checkRecipeLength(length + key.length);
    return value;
  });
}
