import type { Line } from '../html/line';
import type { Entry } from '../page/page-recipe';
import { entriesOf } from './entries';
import { shownOnce } from './shown-once';

/** One of the recipe's lists, as a reader sees it. */
export interface ShownList {
  rows: Line[];
  entries: Entry[];
  /** The markup says what it is, so nothing was guessed from the words around it. */
  isNamed: boolean;
}

export const shownListOf = (rows: Line[], isNamed: boolean): ShownList => ({
  rows,
  entries: shownOnce(entriesOf(rows)),
  isNamed,
});
