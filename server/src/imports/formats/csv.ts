import { cannotImport } from '../import-errors';
import { checkRecipeLength } from '../import-limits';
import { plainCell } from './csv-cells';
import { type Column, columnOf } from './csv-columns';
import { oneRowPerRecipe } from './csv-rows';
import { readCsvTable } from './csv-table';
import type { RecipeRecord } from './format';
import { pastDate, tidyImport } from './tidy-import';
import { labelled, nutritionNote, photoAt } from './values';

interface Cell {
  header: string;
  column?: Column;
  value: string;
}

const CONTENT: Column[] = [
  'ingredients',
  'steps',
  'description',
  'tips',
  'link',
  'source',
  'photo',
];
const ONE_VALUE: Column[] = [
  'title',
  'servings',
  'prepTime',
  'cookTime',
  'totalTime',
  'rating',
];
const YES = /^(?:true|yes|y|x|1|wahr|ja|vrai|oui|s[ií]|[★⭐✓✔])$/i;

export async function csvRecords(csv: string): Promise<RecipeRecord[]> {
  const table = await readCsvTable(csv);
  if (!table) return [];
  const columns = table.headers.map(columnOf);
  const rows = table.rows.map(row =>
    row.map((cell, at) => plainCell(cell, columns[at])),
  );
  return oneRowPerRecipe(rows, columns).map((row, index) => ({
    name: row[columns.indexOf('title')] || `Row ${index + 1} under the header`,
    read() {
      if (row.length > columns.length) {
        throw cannotImport(
          'Its row has more cells than the header. A cell that holds the separator needs quotation marks',
        );
      }
      checkRecipeLength(
        row.filter((_, at) => columns[at] !== 'photo').join().length,
      );
      const cells = row
        .map((value, at) => ({
          header: table.headers[at] ?? '',
          column: columns[at],
          value,
        }))
        .filter(({ value }) => value);
      return readRow(cells);
    },
  }));
}

function readRow(cells: Cell[]) {
  const all = (wanted: Column) =>
    cells.filter(({ column }) => column === wanted).map(({ value }) => value);
  const first = (wanted: Column) => all(wanted)[0];
  // Such as a footer, or a row of totals.
  if (!CONTENT.some(first))
    throw cannotImport('Its row has no ingredients, steps, notes or source');

  const [link, ...otherSources] = [...all('link'), ...all('source')];
  const withoutField = cells
    .filter(({ column, value }) => {
      if (!column || column === 'unit') return true;
      if (column === 'created') return !pastDate(value);
      return ONE_VALUE.includes(column) && value !== first(column);
    })
    .map(({ header, value }) => labelled(header || 'Note', value));
  return tidyImport({
    title: first('title'),
    ingredients: all('ingredients').flatMap(ingredientLines),
    steps: all('steps').flatMap(stepLines),
    servings: first('servings'),
    yieldText: [...all('yield'), ...all('quantity')],
    prepTime: timeIn(cells, 'prepTime'),
    cookTime: timeIn(cells, 'cookTime'),
    totalTime: timeIn(cells, 'totalTime'),
    tips: [
      ...all('description'),
      ...all('tips'),
      labelled('Source', otherSources),
      withoutField.join('\n'),
      nutritionNote(all('nutrition')),
    ],
    sourceUrl: link,
    categories: all('categories').flatMap(names => names.split(/[,;|]/)),
    favorite: YES.test(first('favorite') ?? ''),
    rating: first('rating'),
    created: first('created'),
    photos: all('photo').map(photoAt),
  });
}

/** A spreadsheet may write 1440 as "1,440", and name the unit in the header: "Cook time (hours)". */
function timeIn(cells: Cell[], wanted: Column) {
  const { header = '', value = '' } =
    cells.find(({ column }) => column === wanted) ?? {};
  if (!/^\p{Nd}[\p{Nd}\s.,]*$/u.test(value)) return value;
  const number = value
    .normalize('NFKC')
    .replace(/^([1-9]\d{0,2})[\s.,](\d{3})$/, '$1$2');
  return /\((?:h|hrs?|hours?)\)/i.test(header.normalize('NFKC'))
    ? `${number} h`
    : number;
}

function ingredientLines(cell: string): string[] {
  // Plan to Eat writes a heading as ", Pastry".
  if (/[\r\n]/.test(cell)) return [cell.replace(/^, /gm, '# ')];
  // Beside amounts, a comma may also open a note: "2 leeks, sliced".
  return cell.split(/[;|(\p{N}]/u.test(cell) ? /[;|]|, (?=\p{N})/u : ',');
}

/** Divides "1. Chop. 2. Boil." */
const stepLines = (cell: string) =>
  /^1[.)] /.test(cell) ? cell.split(/(?<=[.!?]) (?=\d{1,2}[.)] )/) : [cell];
