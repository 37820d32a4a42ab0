import { RECIPE_LIMITS } from '../../schemas/recipe';
import { readHeading } from './outline';
import { beginsAsAStep } from './stepLikeness';
import { unwrap } from './unwrap';

/** A caption can't hold an empty line, so people put a dot or a blank Braille sign there. */
const SPACER = /^[.·_—–…-]{1,5}$|^(?:[➖〰]\ufe0f? ?){1,40}$/;
const BLANK_BRAILLE = /\u2800/g;
const BEFORE_A_BULLET = / (?=[•▪●] )/;
const BEFORE_A_NUMBER = / (?=\d{1,2}[.)] )/;

const withoutSpacer = (line: string) =>
  line.replace(BLANK_BRAILLE, ' ').trim().replace(SPACER, '');

/** "Method: 1. Mix 2. Chill" and "• oats • milk" have lost their line breaks. */
function splitFlatList(line: string) {
  const items = readHeading(line)?.more ?? line;
  const heading = line.slice(0, line.length - items.length).trim();
  const parts = items.split(
    /^1[.)] /.test(items) ? BEFORE_A_NUMBER : BEFORE_A_BULLET,
  );
  const isList = parts.every(
    (part, at) => /^[•▪●] /.test(part) || part.startsWith(`${at + 1}`),
  );
  return isList && parts.length > 1 && parts.length <= RECIPE_LIMITS.ingredients
    ? [heading, ...parts].filter(Boolean)
    : line;
}

/** Books number steps with no dot, so that "1 Heat the oven" looks like an amount. */
function withDottedNumbers(lines: readonly string[]) {
  let count = 0;
  const dotted = lines.map(line => {
    const [, number, text = ''] = /^(\d{1,2}) ([A-ZÀ-Þ].*)$/.exec(line) ?? [];
    // In "1 Zwiebel schälen" the number counts onions.
    const isStep =
      Number(number) === count + 1 &&
      (beginsAsAStep(text) || /^(?:Die|Den|Das) /.test(text));
    return isStep ? `${++count}. ${text}` : line;
  });
  return count > 1 ? dotted : lines;
}

/** One line for each ingredient, heading or paragraph, however the text was laid out. */
export const wholeLines = (lines: readonly string[]) =>
  unwrap(withDottedNumbers(lines.map(withoutSpacer).flatMap(splitFlatList)));
