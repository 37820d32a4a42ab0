import type { Element } from 'domhandler';
import type { Line } from '../html/line';
import { parentOf } from '../html/tree';
import { canNameSection, looksLikeHeading } from './entries';
import { isFurniture } from './line-kinds';

const MAX_RUNS = 20;
const MAX_RUN_LINES = 300;
const MAX_LINES = 1000;

export interface ListKind {
  /** Equal for lines that are built alike. */
  styleOf(line: Line): string;
  fits(line: Line): boolean;
  /** Where the rows begin and end, if something surer than their build tells. */
  spanOf?(run: Line[]): { start: number; end: number } | undefined;
}

export interface ListPart {
  style: string;
  score: number;
  /** `spanOf` found its rows. */
  isSpanned: boolean;
  /** Null unless a class tells it from other lists. */
  list: Element | null;
  above: Line[];
  rows: Line[];
  below: Line[];
}

/** The first runs without their buttons and labels, as many as are quick to judge. */
export function contentOf(
  runs: Line[][],
  trim: (run: Line[]) => Line[],
): Line[][] {
  let lines = 0;
  return runs
    .slice(0, MAX_RUNS)
    .map(run => run.slice(0, MAX_RUN_LINES))
    .filter(run => (lines += run.length) <= MAX_LINES)
    .map(run => trim(run).filter(line => !isFurniture(line)));
}

/**
 * The runs' lists, those with most fitting rows first. Each comes in parts, since
 * a recipe may have a list for each of its own, built alike and in the same box.
 */
export function listsIn(runs: Line[][], kind: ListKind) {
  const parts = runs.flatMap(run => listWithin(run, kind) ?? []);
  const lists = parts
    .toReversed()
    .sort((a, b) => b.score - a.score)
    .map(best =>
      parts.filter(
        part =>
          part === best ||
          (part.style === best.style && areTwins(part.list, best.list)),
      ),
    );
  return lists.filter(
    ([first], at) => lists.findIndex(([other]) => other === first) === at,
  );
}

/** In one box, or in boxes of a kind that stand side by side. */
function areTwins(one: Element | null, other: Element | null) {
  const [box, otherBox] = [parentOf(one), parentOf(other)];
  return (
    box !== null &&
    (box === otherBox ||
      (box.parent === otherBox?.parent &&
        box.attribs.class === otherBox.attribs.class &&
        one?.attribs.class === other?.attribs.class))
  );
}

/** A list's rows are built alike, which tells them from the remarks around them. */
function listWithin(run: Line[], kind: ListKind): ListPart | null {
  const scores = new Map<string, number>();
  for (const line of run.filter(each => kind.fits(each))) {
    const style = kind.styleOf(line);
    scores.set(style, (scores.get(style) ?? 0) + (line.isListItem ? 2 : 1));
  }
  const [likeliest] = [...scores].sort((a, b) => b[1] - a[1]);
  if (!likeliest) return null;

  const [style, score] = likeliest;
  const styles = run.map(line => kind.styleOf(line));
  const span = kind.spanOf?.(run);
  const first = span?.start ?? styles.indexOf(style);
  const end = span?.end ?? styles.lastIndexOf(style) + 1;
  const list = parentOf(run[first]?.block);
  const isNamed = list?.attribs.class ?? run[first]?.block?.attribs.class;
  const start = opensGroup(run[first - 1]) ? first - 1 : first;
  return {
    style,
    score,
    isSpanned: span !== undefined,
    list: isNamed ? list : null,
    above: run.slice(0, start),
    rows: run.slice(start, end),
    below: run.slice(end),
  };
}

const opensGroup = (line?: Line) =>
  line &&
  (looksLikeHeading(line) ||
    (line.block?.name === 'p' && canNameSection(line)));
