import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import type { Place } from './locate-entries';
import type { Entry } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';

const withoutCheckbox = ({ text }: Line) =>
  text.replace(/^[^\p{L}\p{N}(]+/u, '');

/** Where a row has all of the data's words and more, such as a unit or "beaten", takes the row. */
export function asShown(
  entries: Entry[],
  places: Place[],
  lines: Line[],
): Entry[] {
  const rows = new Map(places.map(({ entry, line }) => [entry, lines[line]]));
  return entries.map((entry, index) => {
    const row = rows.get(index);
    return row?.isListItem
      ? { ...entry, text: fuller(entry.text, withoutCheckbox(row)) }
      : entry;
  });
}

function fuller(data: string, shown: string): string {
  // On the page, only its type may set a remark off from the food.
  if (shown.startsWith(data))
    return data + shown.slice(data.length).replace(/^ (?=\p{L})/u, ', ');
  const [dataWords, shownWords] = [wordsOf(data), wordsOf(shown)];
  const saysMore =
    shareAmong(dataWords, shownWords) === 1 && shownWords.size > dataWords.size;
  return saysMore && beginsWithAmount(shown) ? shown : data;
}
