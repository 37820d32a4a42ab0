import { parseIngredient } from '../../../../shared/ingredients/parseIngredient';
import {
  hasStepNumber,
  withoutStepMark,
} from '../../../../shared/recipes/lineMarks';
import { FOR_THE } from '../../../../shared/recipes/vocabulary/headings';
import { anyOf, pattern } from '../../../../shared/text/patterns';
import type { Line } from '../html/line';
import type { Entry } from '../page/page-recipe';
import { isFurniture, isInHeadingTag, isSentence } from './line-kinds';
import { partHeadedBy, partMentionedBy, STEP_NUMBER } from './page-words';

const LONGEST_SECTION_NAME = 80;
const FOR_A_PART = pattern`^${anyOf(FOR_THE)}(?: [^\s\d,.:;]+){1,3}$`;

/** In a heading's tag, "2nd layer" and "Toppings (pick two!)" are names too. */
const readsAsName = ({ text, block }: Line) =>
  isInHeadingTag({ block })
    ? text.length <= 2 * LONGEST_SECTION_NAME && !/^\p{N}+[ /]|\.$/u.test(text)
    : text.length <= LONGEST_SECTION_NAME && !/^[\p{N}(]|[.!]$/u.test(text);

/** A row such as "Flour 200 g" is an ingredient, even in bold. */
const endsInAMeasure = ({ text, isListItem }: Line) =>
  isListItem && /\p{N}[^):]*$/u.test(text) && parseIngredient(text).unit;

export const canNameSection = (line: Line) =>
  readsAsName(line) &&
  !endsInAMeasure(line) &&
  !STEP_NUMBER.test(line.text) &&
  !isFurniture(line);

export const looksLikeHeading = (line: Line) =>
  (line.standsOut ||
    /[:：]$/.test(line.text) ||
    partMentionedBy(line.text) === 'ingredients') &&
  canNameSection(line);

const classOf = (line?: Line) =>
  line?.block?.attribs.class?.replace(/odd|even/, '');

/** "SAUCE" above "2 onions". "TABASCO" is styled like the other rows. */
const isSetInCapitals = (line: Line, next?: Line) =>
  /^\p{Lu}{3}[\p{Lu} &'’/-]{1,40}$/u.test(line.text) &&
  /\p{Ll}/u.test(next?.text ?? '') &&
  classOf(line) !== classOf(next);

/** "Step 1: Make the sauce." in bold, above how to make it. */
const titlesStep = (line: Line, next?: Line) =>
  (line.standsOut || (next?.isListItem && !line.text.endsWith('.'))) &&
  !line.isListItem &&
  (isInHeadingTag(line) || hasStepNumber(line.text)) &&
  /^[^\d ]+(?: [^\d ]+){0,4}$/.test(withoutStepMark(line.text)) &&
  next !== undefined &&
  !next.standsOut &&
  !hasStepNumber(next.text) &&
  isSentence(next);

/** Where a list sets its foods in bold, a row that is all bold is a food without an amount. */
export function boldFoodsAmong(lines: Line[]): Set<Line> {
  const rows = lines.filter(line => line.isListItem);
  const measured = rows.filter(line => !line.standsOut);
  const classes = new Set(measured.map(({ block }) => block?.attribs.class));
  const setsFoodsInBold =
    measured.filter(line => line.hasEmphasis).length > measured.length / 2;
  return new Set(
    rows.filter(
      ({ block, text }) =>
        setsFoodsInBold &&
        classes.has(block?.attribs.class) &&
        /\p{Ll}[^:]*$/u.test(text.slice(-LONGEST_SECTION_NAME)),
    ),
  );
}

/** Turns the lines of a list into its entries, each under the heading above it. */
export function entriesOf(lines: Line[]): Entry[] {
  const content = lines.filter(
    line => !isFurniture(line) && !STEP_NUMBER.test(line.text),
  );
  const allStandOut = content.every(line => line.standsOut);
  const boldFoods = boldFoodsAmong(content);
  // "Method" ends a section above it, such as "The day before".
  const openingMethod = new Set(
    lines.filter(
      (_line, at) => partHeadedBy(lines[at - 1]?.text ?? '') === 'steps',
    ),
  );
  const areAllHeadings = content.every(isInHeadingTag);
  const isHeading = (line: Line, next?: Line) => {
    const opensList =
      !line.isListItem && next?.isListItem && canNameSection(line);
    const mayHead = allStandOut
      ? isInHeadingTag(line) && !areAllHeadings
      : !boldFoods.has(line);
    return (
      opensList ||
      (mayHead && looksLikeHeading(line)) ||
      (next && FOR_A_PART.test(line.text)) ||
      isSetInCapitals(line, next) ||
      titlesStep(line, next)
    );
  };

  let section: string | null = null;
  return content.flatMap((line, at) => {
    // A step's title ends where the next step begins.
    const isNextStep =
      hasStepNumber(section ?? '') &&
      hasStepNumber(line.text) &&
      !line.isListItem;
    if (openingMethod.has(line) || isNextStep) section = null;
    if (!isHeading(line, content[at + 1])) return { text: line.text, section };
    section = line.text;
    return [];
  });
}
