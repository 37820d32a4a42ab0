import { cannotImport } from '../import-errors';
import type { PackedFile } from '../unpacker';
import { type Column, columnOf } from './csv-columns';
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
const YES = /^(?:true|yes|y|x|1|wahr|ja|vrai|oui|s[ií]|[★⭐✓✔])$/i;

export function csvRecords(
  csv: string,
  file: PackedFile,
): RecipeRecord[] | undefined {
  const table = readCsvTable(csv);
  const columns = table?.headers.map(columnOf) ?? [];
  return table?.rows.map((row, index) => ({
    name: row[columns.indexOf('title')] || `Row ${index + 1} under the header`,
    read() {
      if (row.length > columns.length) {
        throw cannotImport(
          'Its row has more cells than the header. A cell that holds the separator needs quotation marks',
        );
      }
      const cells = row
        .map((value, at) => ({
          header: table.headers[at] ?? '',
          column: columns[at],
          value: value.trim(),
        }))
        .filter(({ value }) => value);
      return readRow(cells, file);
    },
  }));
}

function readRow(cells: Cell[], file: PackedFile) {
  const all = (wanted: Column) =>
    cells.filter(({ column }) => column === wanted).map(({ value }) => value);
  const first = (wanted: Column) => all(wanted)[0];
  // Such as a footer, or a row of totals.
  if (!CONTENT.some(first))
    throw cannotImport('Its row has no ingredients, steps, notes or source');

  const [link, ...otherSources] = [...all('link'), ...all('source')];
  const unknown = cells
    .filter(
      ({ column, value }) =>
        !column || (column === 'created' && !pastDate(value)),
    )
    .map(({ header, value }) => labelled(header || 'Note', value));
  return tidyImport({
    title: first('title'),
    ingredients: all('ingredients').flatMap(ingredientLines),
    steps: all('steps'),
    servings: first('servings'),
    yieldText: all('yield'),
    prepTime: timeIn(cells, 'prepTime'),
    cookTime: timeIn(cells, 'cookTime'),
    totalTime: timeIn(cells, 'totalTime'),
    tips: [
      ...all('description'),
      ...all('tips'),
      labelled('Source', otherSources),
      unknown.join('\n'),
      nutritionNote(all('nutrition')),
    ],
    sourceUrl: link,
    categories: all('categories').flatMap(names => names.split(/[,;|]/)),
    favorite: YES.test(first('favorite') ?? ''),
    rating: first('rating'),
    created: first('created'),
    photos: all('photo').map(address => photoAt(address, file)),
  });
}

/** A spreadsheet may write 1440 as "1,440", and name the unit in the header: "Cook time (hours)". */
function timeIn(cells: Cell[], wanted: Column) {
  const { header = '', value = '' } =
    cells.find(({ column }) => column === wanted) ?? {};
  if (!/^\d[\d\s.,]*$/.test(value)) return value;
  const number = value.replace(/^([1-9]\d{0,2})[\s.,](\d{3})$/, '$1$2');
  return /\((?:h|hrs?|hours?)\)/i.test(header) ? `${number} h` : number;
}

function ingredientLines(cell: string): string[] {
  // Plan to Eat writes a heading as ", Pastry".
  if (/[\r\n]/.test(cell)) return [cell.replace(/^, /gm, '# ')];
  return cell.split(/[;|]|, (?=\p{N})/u);
}
