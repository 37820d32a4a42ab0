import { sectionOpenedBy } from '../../../../shared/recipes/lineMarks';
import { mentionsCooking } from '../../../../shared/recipes/pasted/lineKinds';
import { looksLikeHeading } from '../card/entries';
import {
  commandShare,
  isAboutCooking,
  instructs,
  isSentence,
} from '../card/line-kinds';
import {
  contentOf,
  type ListKind,
  type ListPart,
  listsIn,
} from '../card/lists';
import { ABOUT_THE_SITE, isChat, opensTip } from '../card/page-words';
import type { Line } from '../html/line';
import { kindOf, parentOf } from '../html/tree';
import { numberedSpan } from './numbered-steps';
import { isFoodBesideStep, stepLinesOf } from './step-lines';

export interface Method {
  rows: Line[];
  isNumbered: boolean;
}

function styleOf({ block }: Line) {
  if (block?.name !== 'li') return kindOf(block);
  return parentOf(block)?.name === 'ol' ? 'ol' : 'ul';
}

const STEPS: ListKind = { styleOf, fits: isSentence, spanOf: numberedSpan };

/** The lines of each run that read like a method. */
export function methodsIn(runs: Line[][]): Method[] {
  return listsIn(contentOf(runs, stepLinesOf), STEPS).map(parts => {
    const rows = withoutPleas(parts.flatMap(withAdjoiningSteps));
    return {
      rows: rows.filter(row => styleOf(row) === 'ol' || !isFoodBesideStep(row)),
      isNumbered: parts.some(part => part.style === 'ol' || part.isSpanned),
    };
  });
}

/** "Follow me on Instagram" may be the last paragraph, or the last item. */
const withoutPleas = (rows: Line[]) =>
  rows.slice(
    0,
    rows.findLastIndex(
      row => !ABOUT_THE_SITE.test(row.text) || commandShare(row) > 0,
    ) + 1,
  );

function withAdjoiningSteps({ style, above, rows, below }: ListPart): Line[] {
  if (style === 'ol') return withAdjoiningCommands({ above, rows, below });
  const sentences = rows.filter(isSentence);
  const stepStyles = new Set(sentences.map(styleOf));
  // Where we know the verbs, they tell a step from chat. Paragraphs between a list's items are steps anyway.
  if (sentences.some(instructs)) stepStyles.delete(style);
  const hasStars =
    rows.filter(({ text }) => text.startsWith('*')).length > rows.length / 2;
  const isNote = ({ text, isListItem }: Line) =>
    !isListItem && (opensTip(text) || (text.startsWith('*') && !hasStars));
  const isStep = (line: Line) =>
    isSentence(line) &&
    !isNote(line) &&
    (isAboutCooking(line) || stepStyles.has(styleOf(line)));
  const lacksItsNumber = (line: Line) =>
    styleOf(line) === style &&
    line.text.endsWith('.') &&
    !isNote(line) &&
    !isChat(line.text);
  return [
    ...moreSteps(above.toReversed(), isStep).reverse(),
    ...rows.slice(0, rows.findLastIndex(row => !isNote(row)) + 1),
    ...moreSteps(below, line => isStep(line) || lacksItsNumber(line)),
  ];
}

/** What stands outside a numbered list is a note, unless it is a plain command. */
function withAdjoiningCommands({
  above,
  rows,
  below,
}: Pick<ListPart, 'above' | 'rows' | 'below'>) {
  const isCommand = (line: Line) =>
    !line.isListItem &&
    !line.standsOut &&
    isSentence(line) &&
    (commandShare(line) === 1 ||
      mentionsCooking(line.text.split(' ', 1).join())) &&
    /^\p{L}+ [^:]*\.$/u.test(line.text) &&
    !isChat(line.text);
  const opensPart = sectionOpenedBy(below[0]?.text ?? '');
  return [
    ...moreSteps(above.toReversed(), isCommand).reverse(),
    ...rows,
    ...moreSteps(below, opensPart ? instructs : isCommand),
  ];
}

/** The instructions that adjoin a list, such as a closing paragraph. */
function moreSteps(nearestFirst: Line[], isStep: (line: Line) => boolean) {
  const end = nearestFirst.findIndex((line, at) => {
    const beyond = nearestFirst[at + 1];
    if (isStep(line) || !beyond) return !isStep(line);
    const isBetweenSteps = looksLikeHeading(line)
      ? isStep(beyond)
      : isSentence(line) &&
        styleOf(line) === styleOf(beyond) &&
        isStep(beyond) &&
        instructs(beyond);
    return !isBetweenSteps;
  });
  return end < 0 ? nearestFirst : nearestFirst.slice(0, end);
}
