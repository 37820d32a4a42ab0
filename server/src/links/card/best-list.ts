import type { Line } from '../html/text-lines';
import { parentOf } from '../html/tree';
import { canNameSection, isFurniture, looksLikeHeading } from './entries';

const MAX_RUNS = 20;
const MAX_RUN_LINES = 300;
const MAX_LINES = 1000;

export interface ListKind {
  /** Equal for lines that are built alike. */
  styleOf(line: Line): string;
  fits(line: Line): boolean;
}

/** The first runs without their buttons and labels, as many as are quick to judge. */
export function contentOf(runs: Line[][]): Line[][] {
  let lines = 0;
  return runs
    .slice(0, MAX_RUNS)
    .map(run => run.slice(0, MAX_RUN_LINES))
    .filter(run => (lines += run.length) <= MAX_LINES)
    .map(run => run.filter(line => !isFurniture(line)));
}

/**
 * The list that has most fitting rows. A recipe in parts has a list for each,
 * so those that are built like it and stand in the same box come with it.
 */
export function bestLists(runs: Line[][], kind: ListKind) {
  const lists = runs.flatMap(run => listWithin(run, kind) ?? []);
  const best = lists.toSorted((a, b) => a.score - b.score).at(-1);
  return lists.filter(
    list =>
      list === best ||
      (list.box && list.box === best?.box && list.style === best.style),
  );
}

/** A list's rows are built alike, which tells them from the remarks around them. */
function listWithin(run: Line[], kind: ListKind) {
  const scores = new Map<string, number>();
  for (const line of run.filter(each => kind.fits(each))) {
    const style = kind.styleOf(line);
    scores.set(style, (scores.get(style) ?? 0) + (line.isListItem ? 2 : 1));
  }
  const [likeliest] = [...scores].sort((a, b) => b[1] - a[1]);
  if (!likeliest) return null;

  const [style, score] = likeliest;
  const styles = run.map(line => kind.styleOf(line));
  const [first, end] = [styles.indexOf(style), styles.lastIndexOf(style) + 1];
  const list = parentOf(run[first]?.block);
  const isNamed = list?.attribs.class ?? run[first]?.block?.attribs.class;
  const start = opensGroup(run[first - 1]) ? first - 1 : first;
  return {
    style,
    score,
    box: isNamed ? parentOf(list) : null,
    above: run.slice(0, start),
    rows: run.slice(start, end),
    below: run.slice(end),
  };
}

const opensGroup = (line?: Line) =>
  line &&
  (looksLikeHeading(line) ||
    (line.block?.name === 'p' && canNameSection(line)));
