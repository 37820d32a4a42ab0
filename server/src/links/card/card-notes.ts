import { RECIPE_LIMITS } from '../../../../shared/schemas/recipe';
import { type Line, linesBelow } from '../html/line';
import { isFurniture, isLink, isSentence } from './line-kinds';
import { ABOUT_THE_SITE, isChat, opensTip, partHeadedBy } from './page-words';

/** Leaves room for the cook's own tips. */
const ROOM = RECIPE_LIMITS.tips * 0.75;
const MAX_LINES = 100;

/** The card's notes, which lines such as "see note 2" point at. A long essay is marked as cut. */
export function cardNotes(lines: Line[] = []): string {
  const notes = lines
    .slice(0, MAX_LINES)
    .filter(line => !isFurniture(line))
    .map(line => line.text);
  let length = 0;
  const fitting = notes.filter(note => (length += note.length + 1) <= ROOM);
  const isCut = fitting.length > 0 && fitting.length < notes.length;
  return (isCut ? [...fitting, '…'] : fitting).join('\n');
}

/** Without a card, notes follow the method: as further paragraphs, or after "Tip:" or "Variations". */
export function notesBelow(steps: Line[], lines: Line[]): Line[] {
  const below = linesBelow(steps, lines);
  const end = below.findIndex((line, at) => {
    if (ABOUT_THE_SITE.test(line.text)) return true;
    if (opensTip(line.text) || partHeadedBy(line.text) === 'tips') return false;
    const above = below[at - 1] ?? steps.at(-1);
    if (at === 0 && isChat(line.text)) return true;
    const goesOn =
      above &&
      (isFurniture(above) ||
        [
          above.block?.parent,
          above.isListItem && above.block?.parent?.parent,
        ].includes(line.block?.parent));
    return !goesOn || !isSentence(line) || isLink(line);
  });
  return end < 0 ? below : below.slice(0, end);
}
