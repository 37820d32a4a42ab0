import { cannotImport } from '../import-errors';
import type { PackedFile } from '../unpacker';
import { type Column, columnOf } from './csv-columns';
import { readCsvTable } from './csv-table';
import type { RecipeRecord } from './format';
import { tidyImport } from './tidy-import';
import { labelled, nutritionNote, photoAt } from './values';

interface Cell {
  header: string;
  column?: Column;
  value: string;
}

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
  if (cells.length < 2)
    throw cannotImport('Only one cell of its row is filled');

  const [link, ...otherSources] = [...all('link'), ...all('source')];
  const unknown = cells
    .filter(({ column }) => !column)
    .map(({ header, value }) => labelled(header || 'Note', value));
  return tidyImport({
    title: first('title'),
    ingredients: all('ingredients').flatMap(ingredientLines),
    steps: all('steps'),
    servings: first('servings'),
    yieldText: all('yield'),
    prepTime: first('prepTime'),
    cookTime: first('cookTime'),
    totalTime: first('totalTime'),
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

function ingredientLines(cell: string): string[] {
  // Plan to Eat writes a heading as ", Pastry".
  if (/[\r\n]/.test(cell)) return [cell.replace(/^, /gm, '# ')];
  return cell.split(/[;|]|, (?=\p{N})/u);
}
