import { joinPresent } from '../../../../shared/text/cleanText';
import type { Column } from './csv-columns';

type Row = string[];

const widthOf = (rows: Row[]) =>
  rows.reduce((width, row) => Math.max(width, row.length), 0);

/**
 * Some sheets give each ingredient a row, under a title that is repeated or
 * left blank. Those rows are joined; any other sheet's stay as they are.
 */
export function oneRowPerRecipe(
  rows: Row[],
  columns: (Column | undefined)[],
): Row[] {
  const places = new Map(
    [...new Set(columns)].map(column => [column, columns.indexOf(column)]),
  );
  const cell = (row: Row, column: Column) =>
    row[places.get(column) ?? -1] ?? '';
  if (rows.some(row => /[\r\n]/.test(cell(row, 'ingredients')))) return rows;

  const recipes: [Row, ...Row[]][] = [];
  for (const row of rows) {
    const above = recipes.at(-1);
    const title = cell(row, 'title');
    const goesOn = above && (!title || title === cell(above[0], 'title'));
    if (goesOn) above.push(row);
    else recipes.push([row]);
  }
  // Without such a row, they may as well be namesakes, or recipes that lack a title.
  const addsOnlyAnIngredient = (row: Row, first: Row) =>
    !['', cell(first, 'ingredients')].includes(cell(row, 'ingredients')) &&
    ['', cell(first, 'steps')].includes(cell(row, 'steps'));
  if (
    !recipes.some(group =>
      group.some(row => addsOnlyAnIngredient(row, group[0])),
    )
  )
    return rows;

  const ingredientLine = (row: Row, at: number) => {
    const line = joinPresent(
      [cell(row, 'quantity'), cell(row, 'unit'), row[at]],
      ' ',
    );
    // A number by itself is a total.
    return row[at] || /\p{L}/u.test(line) ? line : '';
  };
  const joined = (group: Row[]) =>
    columns.slice(0, widthOf(group)).map((column, at) => {
      if (column === 'quantity' || column === 'unit') return '';
      return column === 'ingredients'
        ? joinPresent(
            group.map(row => ingredientLine(row, at)),
            '\n',
          )
        : joinPresent([...new Set(group.map(row => row[at]))], '\n');
    });
  const hasSlipped = (row: Row) => row.length > columns.length;
  return recipes.map(group => group.find(hasSlipped) ?? joined(group));
}
