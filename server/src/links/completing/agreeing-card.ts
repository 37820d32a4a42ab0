import type { Runs } from '../card/named-runs';
import type { Line } from '../html/line';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { everyWordOf } from '../page/words';
import { LINES_ABOVE } from './sections';

/**
 * The lines of a card that has a row for each of the data's entries and no more, as most have. The rest
 * of the page then needs no reading, and can't mislead.
 */
export function agreeingCard(data: PageRecipe, lines: Line[], named: Runs) {
  const ingredients = runShowing(data.ingredients, named.ingredients, isItsRow);
  const steps = ingredients && runShowing(data.steps, named.steps, isItsStep);
  if (!ingredients || !steps) return undefined;
  const places = [ingredients, steps]
    .flatMap(run => [...run.slice(0, 1), ...run.slice(-1)])
    .map(line => lines.indexOf(line));
  return lines.slice(
    Math.max(0, Math.min(...places) - LINES_ABOVE),
    Math.max(...places) + 1,
  );
}

const runShowing = (
  entries: Entry[],
  runs: Line[][],
  shows: (row: Line, text: string) => boolean,
) =>
  runs.find(run => {
    const rows = run.filter(line => line.isListItem);
    return (
      rows.length > 0 &&
      rows.length === entries.length &&
      run.every(line => line.isListItem || isLabel(line)) &&
      rows.every((row, at) => shows(row, entries[at]?.text ?? ''))
    );
  });

/** Neither a food nor a paragraph. */
const isLabel = ({ text, standsOut }: Line) =>
  standsOut || !/^\p{N}+ |^.{60}/u.test(text);

/** Both have an amount or neither has, and the food's last word is there. */
const isItsRow = ({ text: shown }: Line, stated: string) =>
  /^\P{L}*\p{N}/u.test(shown) === /\p{N}/u.test(stated.slice(0, 1)) &&
  shown.includes(
    /\p{L}{3,}(?=\P{L}{0,3}$)/u.exec(stated.slice(-40))?.[0] ?? '',
  );

/** It ends on the same word, though its foods may be listed below. */
function isItsStep({ text, pieces = [] }: Line, stated: string) {
  const lastWordOf = (words: string) => everyWordOf(words.slice(-40)).at(-1);
  const own = pieces.findLast(piece => /^\p{Lu}.*[.!]$/u.test(piece.text));
  return [text, own?.text ?? ''].map(lastWordOf).includes(lastWordOf(stated));
}
