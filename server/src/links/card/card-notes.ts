import { RECIPE_LIMITS } from '../../../../shared/schemas/recipe';
import type { Line } from '../html/text-lines';
import { isFurniture } from './entries';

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
