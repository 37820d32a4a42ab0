import { parseIngredient } from '../../../../shared/ingredients/parseIngredient';
import { readFacts } from '../../../../shared/recipes/pasted/facts';
import {
  mentionsCooking,
  readsAsSentence,
} from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import type { Entry } from '../page/page-recipe';
import { CONTROLS, partHeadedBy, STEP_NUMBER } from './page-words';

const LONGEST_SECTION_NAME = 80;

// Spares parsing the commonest kind of row.
const PLAIN_ROW = /^\P{L}{0,3}\p{N}[\p{N} /]* ?\p{Ll}.{0,90}[^.!?。]$/u;

/** The full stop of "Яйца - 3 шт." ends an abbreviation. */
const AMOUNT_LAST = /[:–—-] \p{N}[\p{N},./-]{0,8} (?:\p{Ll}{1,4}\. ?){1,2}$/u;

const isRow = (text: string) =>
  PLAIN_ROW.test(text) || (AMOUNT_LAST.test(text) && !mentionsCooking(text));

export const isSentence = ({ text }: Line) =>
  /^\p{Lu}.{40,}[.!]$/u.test(text) || (!isRow(text) && readsAsSentence(text));

export const isAboutCooking = ({ text }: Line) => mentionsCooking(text);

export const hasAmount = (row: Line) =>
  /\p{N}/u.test(row.text) && /\p{L}/u.test(row.text) && !isSentence(row);

/** A button, a fact such as "Serves 4", or the heading of a whole part. */
export const isFurniture = ({ text }: Line) =>
  text.length <= 60 &&
  (CONTROLS.test(text) || Boolean(partHeadedBy(text) ?? readFacts(text, true)));

export const isInHeadingTag = ({ block }: Pick<Line, 'block'>) =>
  /^h\d$/.test(block?.name ?? '');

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
  (line.standsOut || /[:：]$/.test(line.text)) && canNameSection(line);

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
  let section: string | null = null;
  return content.flatMap((line, index) => {
    const opensList =
      !line.isListItem &&
      content[index + 1]?.isListItem &&
      canNameSection(line);
    const mayHead = allStandOut
      ? isInHeadingTag(line) && !content.every(isInHeadingTag)
      : !boldFoods.has(line);
    if (opensList || (mayHead && looksLikeHeading(line))) {
      section = line.text;
      return [];
    }
    return { text: line.text, section };
  });
}
