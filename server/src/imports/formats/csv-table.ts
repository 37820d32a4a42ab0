import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { CsvError, type Options, Parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { cannotImport, tooManyRecipes, tooManyValues } from '../import-errors';
import { IMPORT_LIMITS } from '../import-limits';
import { columnOf } from './csv-columns';

export interface CsvTable {
  headers: string[];
  rows: string[][];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** The header is looked for in this much of the file, since a title may stand above it. */
const TOP = { characters: 20_000, rows: 30 };

const MOST_COLUMNS = 20_000;
const MOST_CELLS_WITH_BLANKS = 2 * IMPORT_LIMITS.valuesInFile;
const BYTES_BETWEEN_PAUSES = 16_384;

const AS_PEOPLE_SAVE_IT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

/** The rows under a header that names a recipe's parts, or undefined if there is no such header. */
export async function readCsvTable(csv: string): Promise<CsvTable | undefined> {
  const header = findHeader(csv);
  if (!header) return undefined;

  const { cells, columns, delimiter, index } = header;
  if (!columns.has('title')) {
    throw cannotImport(
      'This CSV has no Title column. Add one, or give that header to the column of names',
    );
  }
  if (!columns.has('ingredients') && !columns.has('steps')) {
    throw cannotImport(
      'This CSV has neither an Ingredients nor a Directions column',
    );
  }
  const rows = (await parseAll(csv, delimiter))
    .slice(index + 1)
    .filter(row => cells.some((cell, at) => cell !== row[at]));
  if (rows.length === 0)
    throw cannotImport('This CSV has no recipes under its header');
  const headers = withoutBlankEnd(cells);
  // Later steps may visit the blank cells too.
  if (rows.length * headers.length > MOST_CELLS_WITH_BLANKS)
    throw tooManyValues();
  return { headers, rows: realigned(rows, headers) };
}

const withoutBlankEnd = (cells: string[]) =>
  cells.slice(0, cells.findLastIndex(Boolean) + 1);

/** My Recipe Box gives each category a cell of its own, which pushes the links out of their columns. */
function realigned(rows: string[][], headers: string[]) {
  const at = headers.findIndex(header => columnOf(header) === 'categories');
  const isTheirs = headers.some(header => /^original.?picture$/i.test(header));
  if (at < 0 || !isTheirs) return rows;
  return rows.map(row => {
    const cells = row.length - headers.length + 1;
    return cells > 1
      ? row.toSpliced(at, cells, row.slice(at, at + cells).join())
      : row;
  });
}

/** The row and the delimiter that give the most known headers. */
function findHeader(csv: string) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(csv.slice(0, TOP.characters), {
      ...AS_PEOPLE_SAVE_IT,
      delimiter,
      to: TOP.rows,
      skip_records_with_error: true,
    }).map((cells, index) => ({
      cells,
      columns: new Set(cells.flatMap(cell => columnOf(cell) ?? [])),
      delimiter,
      index,
    })),
  );
  return candidates
    .filter(({ columns }) => columns.size > 1)
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}

async function* withPauses(bytes: Buffer) {
  for (let at = 0; at < bytes.length; at += BYTES_BETWEEN_PAUSES) {
    yield bytes.subarray(at, at + BYTES_BETWEEN_PAUSES);
    await yieldToOthers();
  }
}

async function parseAll(csv: string, delimiter: string): Promise<string[][]> {
  const parser: AsyncIterable<string[]> = Readable.from(
    withPauses(Buffer.from(csv)),
  ).pipe(
    new Parser({
      ...AS_PEOPLE_SAVE_IT,
      delimiter,
      ignore_last_delimiters: MOST_COLUMNS,
    }),
  );
  try {
    const rows = [];
    let cells = 0;
    for await (const written of parser) {
      const row = withoutBlankEnd(written);
      rows.push(row);
      cells += row.length;
      if (rows.length > IMPORT_LIMITS.recipes + TOP.rows)
        throw tooManyRecipes();
      if (cells > IMPORT_LIMITS.valuesInFile) throw tooManyValues();
    }
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw cannotImport(
      `A quotation mark in row ${Number(error.records) + 1} of this CSV is out of place or never closed`,
    );
  }
}
