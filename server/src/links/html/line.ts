import type { Element } from 'domhandler';
import { buildOfBox } from './tree';

/** One line of a page, as a reader sees it. */
export interface Line {
  text: string;
  /** The element that the line's text starts in. */
  element: Element | null;
  /** The paragraph, list item or heading that holds it. */
  block: Element | null;
  /** Set off as headings are: by its tag, its class or bold type. */
  standsOut: boolean;
  /** Some of its words are set off. */
  hasEmphasis: boolean;
  isListItem: boolean;
  /** The boxes or lines that a row was joined from. */
  pieces?: Line[];
}

export const buildOf = (line?: Line) => buildOfBox(line?.block);

/** Several readings of a page ask the same things of its lines. */
export function oncePerLine<Verdict>(judge: (line: Line) => Verdict) {
  const verdicts = new WeakMap<Line, Verdict>();
  return (line: Line) => {
    if (!verdicts.has(line)) verdicts.set(line, judge(line));
    return verdicts.get(line) as Verdict;
  };
}

/** Where a row stands among the page's lines, even if it was joined or trimmed since. */
export function placeOf(row: Line | undefined, lines: Line[]) {
  if (!row) return -1;
  const isRow = ({ element }: Line) => element === row.element;
  return lines.includes(row)
    ? lines.indexOf(row)
    : lines.findLastIndex(line => isRow(line) || line.pieces?.some(isRow));
}

const NEAR = 60;

export const linesAbove = ([first]: Line[], lines: Line[]) =>
  first ? lines.slice(0, placeOf(first, lines)).slice(-NEAR) : [];

export function linesBelow(rows: Line[], lines: Line[], most = NEAR) {
  const start = placeOf(rows.at(-1), lines) + 1;
  return start > 0 ? lines.slice(start, start + most) : [];
}
