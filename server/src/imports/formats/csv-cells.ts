import { cleanParagraphs } from '../../../../shared/text/cleanText';
import { IMPORT_LIMITS } from '../import-limits';
import type { Column } from './csv-columns';
import { withoutHtml } from './leftover-html';

/** Their HTML can't wait for tidying: rows are grouped by title, and lists divided at ";". */
const COMPARED_OR_DIVIDED = new Set<Column | undefined>([
  'title',
  'ingredients',
  'steps',
  'categories',
]);
const NUMERIC = new Set<Column | undefined>([
  'servings',
  'yield',
  'quantity',
  'prepTime',
  'cookTime',
  'totalTime',
  'rating',
]);
/** No recipe's number is further from 1 than this. */
const WITH_EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?0{0,2}[0-6]$/i;
/** Such as #DIV/0!, #NAME? and #N/A. */
const FAILED_FORMULA = /^#(?:N\/A|[A-Z/0]+[!?])$/;

/** A cell as it would be typed, without the ways in which spreadsheets write it. */
export function plainCell(written: string, column?: Column): string {
  // A photo, or text for which its row will be refused.
  if (written.length > IMPORT_LIMITS.recipeCharacters) return written;
  const cell = cleanParagraphs(written);
  if (COMPARED_OR_DIVIDED.has(column)) return withoutHtml(cell);
  if (!NUMERIC.has(column)) return cell;
  if (FAILED_FORMULA.test(cell)) return '';
  return WITH_EXPONENT.test(cell) ? withoutExponent(cell) : cell;
}

// A further 0 keeps 1.125 from being read as a thousand and more.
const withoutExponent = (number: string) =>
  String(Number(number.replace(',', '.'))).replace(/\.\d{3}$/, '$&0');
