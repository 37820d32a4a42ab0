import { hasStepNumber } from '../../../../shared/recipes/lineMarks';
import { countWords } from '../../../../shared/text/cleanText';
import { runBelow } from '../card/headed-runs';
import {
  instructs,
  isInHeadingTag,
  isProse,
  isSentence,
} from '../card/line-kinds';
import { headsAside, STEP_NUMBER } from '../card/page-words';
import { buildOf, type Line, placeOf } from '../html/line';
import { parentOf } from '../html/tree';

const MAX_LINES = 1000;
const MOST_LINES_BETWEEN = 10;

const isStepLike = (line: Line) =>
  instructs(line) ||
  (isSentence(line) &&
    (hasStepNumber(line.text) || parentOf(line.block)?.name === 'ol'));

/** The prose below the ingredients. A recipe in parts has some below each part's. */
export function proseAfter(ingredients: Line[], lines: Line[]): Line[] {
  const places = ingredients.map(row => placeOf(row, lines));
  const listed = new Set(places.map(place => lines[place]));
  const among = lines
    .slice(places.at(0) ?? 0, places.at(-1) ?? 0)
    .filter(line => !listed.has(line) && isProse(line))
    .filter(({ text }) => countWords(text) > 4);
  return [
    ...(among.some(instructs) ? among : []),
    ...withoutChat(runBelow(ingredients, lines)),
  ];
}

/** A post may tell where a dish comes from, under headings of its own, before or after the method. */
function withoutChat(run: Line[]): Line[] {
  const passages: Line[][] = [[]];
  for (const line of run) {
    if (isInHeadingTag(line)) passages.push([]);
    passages.at(-1)?.push(line);
  }
  const hasSteps = passages.map(
    passage => passage.some(isStepLike) && !passage[0]?.text.endsWith('?'),
  );
  return hasSteps.includes(true)
    ? passages
        .slice(hasSteps.indexOf(true), hasSteps.lastIndexOf(true) + 1)
        .flat()
    : run;
}

/** Stretches of sentences that are built alike, with the numbers and labels between them. */
export function proseRuns(lines: Line[]): Line[][] {
  const spans: { start: number; end: number }[] = [];
  const openByBuild = new Map<string, { end: number }>();
  lines.slice(0, MAX_LINES).forEach((line, at) => {
    if (isInHeadingTag(line) && !hasStepNumber(line.text)) openByBuild.clear();
    if (!isSentence(line)) return;
    const open = openByBuild.get(buildOf(line));
    if (open && at - open.end < MOST_LINES_BETWEEN) {
      open.end = at + 1;
      return;
    }
    const hasNumberAbove = STEP_NUMBER.test(lines[at - 1]?.text ?? '');
    const span = { start: hasNumberAbove ? at - 1 : at, end: at + 1 };
    spans.push(span);
    openByBuild.set(buildOf(line), span);
  });
  return spans
    .filter(({ start }) => !headsAside(lines[start - 1]?.text ?? ''))
    .map(({ start, end }) => lines.slice(start, end))
    .filter(run => run.filter(isSentence).length > 1 && run.some(isStepLike));
}
