import {
  boldFoodsAmong,
  canNameSection,
  looksLikeHeading,
} from '../card/entries';
import { isFurniture } from '../card/line-kinds';
import type { Line } from '../html/line';
import type { Entry } from '../page/page-recipe';
import type { Place } from './locate-entries';

/** How far above the first entry its heading may be. */
export const LINES_ABOVE = 3;

const styleOf = (line?: Line) =>
  `${line?.block?.name}.${line?.block?.attribs.class}.${line?.standsOut}`;

/** What the card itself calls a group's name is one, even "Equipment". */
const namesGroup = ({ block, isListItem }: Line) =>
  !isListItem && /group[-_]*name/i.test(block?.attribs.class ?? '');

/**
 * Recipe data has no place for ingredient groups, and often leaves step sections
 * out. This takes them from the headings that the page shows between the entries.
 */
export function withSections(
  entries: Entry[],
  places: Place[],
  lines: Line[],
): Entry[] {
  const [first] = places;
  const isOnPage = places.length >= 0.6 * entries.length;
  if (!first || !isOnPage || entries.some(entry => entry.section))
    return entries;

  const headings = headingsBetween(places, lines);
  const opening = headingAbove(first.line - first.entry, lines, [
    ...headings.values(),
  ]);
  if (opening) headings.set(0, opening);
  const listedHeadings = headingsListedAsEntries(places, lines);

  let section: string | null = null;
  return entries.flatMap(({ text }, entry) => {
    const isHeading =
      listedHeadings.has(entry) && !listedHeadings.has(entry + 1);
    section = isHeading ? text : (headings.get(entry)?.text ?? section);
    return isHeading ? [] : { text, section };
  });
}

/** Each heading, by the number of the first entry under it. */
function headingsBetween(places: Place[], lines: Line[]) {
  const entryStyles = new Set(places.map(place => styleOf(lines[place.line])));
  const headings = new Map<number, Line>();
  places.forEach((place, index) => {
    const before = places[index - 1] ?? place;
    const between = lines.slice(before.line + 1, place.line);
    const isAlone = between.length === 1 && place.entry === before.entry + 1;
    between.forEach((line, offset) => {
      const isOddOneOut =
        isAlone &&
        !entryStyles.has(styleOf(line)) &&
        lines[place.line]?.isListItem;
      if (
        namesGroup(line) ||
        looksLikeHeading(line) ||
        (isOddOneOut && canNameSection(line))
      ) {
        // Entries that weren't found are shared out by their position.
        headings.set(Math.min(place.entry, before.entry + offset + 1), line);
      }
    });
  });
  return headings;
}

/** The first group's heading is styled like the others, or stands under "Ingredients". */
function headingAbove(top: number, lines: Line[], others: Line[]) {
  const styles = new Set(others.map(styleOf));
  const above = lines.slice(0, Math.max(0, top)).slice(-LINES_ABOVE);
  const isInList = (line: Line, at: number) =>
    /group/.test(styleOf(line)) || above.slice(0, at).some(isFurniture);
  return above.findLast(
    (line, at) =>
      namesGroup(line) ||
      (canNameSection(line) && styles.has(styleOf(line))) ||
      (looksLikeHeading(line) && at === above.length - 1 && isInList(line, at)),
  );
}

/** Some data lists a group's heading as if it were an ingredient. */
function headingsListedAsEntries(places: Place[], lines: Line[]) {
  const boldFoods = boldFoodsAmong(
    places.flatMap(({ line }) => lines[line] ?? []),
  );
  const standingOut = places.filter(({ line }) => lines[line]?.standsOut);
  const headings = standingOut.filter(place => {
    const line = lines[place.line];
    return (
      line &&
      !boldFoods.has(line) &&
      canNameSection(line) &&
      place !== places.at(-1)
    );
  });
  const areFew = standingOut.length <= places.length / 3;
  return new Set(areFew ? headings.map(({ entry }) => entry) : []);
}
