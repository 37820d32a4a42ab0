import { describeIngredient } from '../../shared/ingredients/formatIngredient';
import type { Link } from '../../shared/ingredients/vocabulary/unitNames';
import { sectionOpenedBy } from '../../shared/recipes/lineMarks';
import { joinIngredients } from '../../shared/recipes/pasted/joinIngredients';
import { joinSteps } from '../../shared/recipes/pasted/joinSteps';
import { pastedLines } from '../../shared/recipes/pasted/pastedLines';
import { wholeLines } from '../../shared/recipes/pasted/wholeLines';
import { tidyIngredients, tidySteps } from '../../shared/recipes/tidyLists';
import {
  RECIPE_LIMITS,
  type Ingredient,
  type Step,
} from '../../shared/schemas/recipe';
import { cleanLine } from '../../shared/text/cleanText';
import { cutIntoPieces } from '../../shared/text/cutText';
import { newId } from '../newId';
import { partsOf, readLine, type IngredientParts } from './ingredientParts';

export type ListName = 'ingredients' | 'steps';

/** A line of the Editor's ingredients or steps. A heading opens a section. */
export interface Row {
  text: string;
  isHeading: boolean;
  /** What an ingredient's text stands for. */
  parts?: IngredientParts;
}

/** Rows go by id, so that adding or moving one changes no other row's field. */
export interface RowList {
  order: string[];
  byId: Record<string, Row>;
}

export const blankRow = (isHeading = false): Row => ({ text: '', isHeading });

export const isBlank = ({ text, parts }: Row) =>
  !text.trim() && !parts?.quantity.trim();

/** A list starts with at least one row to type in. */
export function listOf(rows: Row[]): RowList {
  const byId = Object.fromEntries(
    (rows.length > 0 ? rows : [blankRow()]).map(row => [newId(), row]),
  );
  return { order: Object.keys(byId), byId };
}

export const inOrder = ({ order, byId }: RowList) =>
  order.flatMap(id => (byId[id] ? { id, row: byId[id] } : []));

/** A recipe's list as rows, with a heading wherever the section changes. */
export const rowsOf = (
  items: readonly (Ingredient | Step)[],
  link: Link | null = null,
): Row[] =>
  items.flatMap((item, at) => {
    const row =
      'text' in item
        ? { text: item.text, isHeading: false }
        : {
            text: describeIngredient({ ...item, link }).text,
            isHeading: false,
            parts: partsOf(item),
          };
    const opensSection = item.section !== (items[at - 1]?.section ?? null);
    return opensSection
      ? [{ text: item.section ?? '', isHeading: true }, row]
      : row;
  });

export const withText = (
  list: ListName,
  { isHeading, parts }: Row,
  text: string,
): Row =>
  list === 'ingredients' && !isHeading && text
    ? { text, isHeading, parts: readLine(text, parts) }
    : { text, isHeading };

function pastedRows(list: ListName, text: string) {
  const lines = wholeLines(pastedLines(text));
  if (list === 'ingredients')
    return rowsOf(tidyIngredients(joinIngredients(lines)));
  return rowsOf(
    tidySteps(joinSteps(lines)).flatMap(({ text, section }) =>
      cutIntoPieces(text, RECIPE_LIMITS.stepText).map(piece => ({
        text: piece,
        section,
      })),
    ),
  );
}

const countBreaks = (text: string) => text.split('\n').length - 1;

/**
 * The rows that a row becomes when its text changes: itself, two after the
 * return key, or one for each pasted line. Breaks that a step came with stay.
 */
export function editRow(list: ListName, row: Row, text: string): Row[] {
  const newBreaks = countBreaks(text) - countBreaks(row.text);
  // More lines than a list can hold stay in one row, where Save reports them.
  if (newBreaks <= 0 || newBreaks > 2 * RECIPE_LIMITS[list]) {
    return [withText(list, row, text)];
  }

  let changeAt = 0;
  while (text[changeAt] === row.text[changeAt]) changeAt++;
  const breakAt = text.indexOf('\n', changeAt);
  const [above, below] = [text.slice(0, breakAt), text.slice(breakAt + 1)];

  if (newBreaks > 1 || !row.text.endsWith(below)) {
    const rows = row.isHeading
      ? [{ ...row, text: above }, ...pastedRows(list, below)]
      : pastedRows(list, text);
    return rows.length > 0 ? rows : [blankRow()];
  }

  const heading = sectionOpenedBy(cleanLine(above));
  const kept = above === row.text ? row : withText(list, row, above.trim());
  return [
    heading ? { text: heading, isHeading: true } : kept,
    withText(list, blankRow(), below.trim()),
  ];
}
