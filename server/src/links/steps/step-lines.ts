import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import { commandShare, isInHeadingTag, isSentence } from '../card/line-kinds';
import { STEP_NUMBER } from '../card/page-words';
import type { Line } from '../html/line';
import { isHidden } from '../html/looks';
import { isRowTag } from '../html/rows';
import { closest, kindOf } from '../html/tree';
import { phrasesIn, shareAmong } from '../page/words';
import { withNumbersMarked } from './numbered-steps';
import { withoutAsides } from './without-asides';

/** A run's lines without what a page sets beside, behind and below its steps. */
export const stepLinesOf = (run: Line[]) =>
  withoutAsides(withNumbersMarked(withoutHiddenTwins(run).flatMap(unfolded)));

const opensWithFood = ({ text }: Line) => beginsWithAmount(text.slice(0, 60));

/** Some cards repeat each step's ingredients beside it. */
export const isFoodBesideStep = (line: Line) =>
  !isSentence(line) && opensWithFood(line);

/** A step's box may hold its number, its title and its foods as well. */
function unfolded(line: Line): Line[] {
  const { pieces = [], block } = line;
  const isTitle =
    STEP_NUMBER.test(pieces[0]?.text ?? '') && pieces[1]?.standsOut;
  if (pieces.length < 2 || !(isTitle || pieces.some(isSentence))) return [line];
  if (!block || !isRowTag(block)) return pieces;

  const number = pieces
    .slice(0, 1)
    .filter(({ text }) => STEP_NUMBER.test(text));
  const [opening, ...rest] = pieces.slice(number.length);
  const title =
    opening && isInHeadingTag(opening) && rest.some(isSentence)
      ? [opening]
      : [];
  const first = pieces.find(
    piece => isSentence(piece) && !title.includes(piece),
  );
  const own = pieces.filter(
    piece =>
      !title.includes(piece) &&
      (kindOf(piece.block) === kindOf(first?.block) || !isItsFoods(piece)),
  );
  const text = own.map(piece => piece.text).join(' ');
  return [...title, { ...line, text, standsOut: false }];
}

const isItsFoods = (line: Line) =>
  !/[.!]$/.test(line.text) && opensWithFood(line) && !commandShare(line);

/** A method may be there again, cut up for a step-by-step view. */
function withoutHiddenTwins(run: Line[]): Line[] {
  const shown = run.filter(({ block }) => !closest(block, isHidden));
  const hidden = run.filter(line => isSentence(line) && !shown.includes(line));
  return shareAmong(phrasesIn(hidden), phrasesIn(shown)) > 0.85 ? shown : run;
}
