import { parseIngredient } from '../../../../shared/ingredients/parseIngredient';
import { sectionOpenedBy } from '../../../../shared/recipes/lineMarks';
import { readFacts } from '../../../../shared/recipes/pasted/facts';
import {
  beginsWithAmount,
  mentionsCooking,
  readsAsSentence,
} from '../../../../shared/recipes/pasted/lineKinds';
import { type Line, oncePerLine } from '../html/line';
import { closest } from '../html/tree';
import { commandShareOf, LEAST_COMMAND_SHARE } from './commands';
import { CONTROLS, headsGroup, opensTip, partHeadedBy } from './page-words';

// Spares parsing the commonest kind of row.
const PLAIN_ROW = /^\P{L}{0,3}\p{N}[\p{N} /]* ?\p{Ll}.{0,90}[^.!?。]$/u;

/** The full stop of "Яйца - 3 шт." ends an abbreviation. */
const AMOUNT_LAST =
  /(?:[:–—-]|^\S+(?: \S+)?) \p{N}[\p{N},./-]{0,8} (?:\p{L}{1,4}\. ?){1,2}$/u;

const isRow = (text: string) =>
  PLAIN_ROW.test(text) || (AMOUNT_LAST.test(text) && !mentionsCooking(text));

export const isSentence = oncePerLine(
  ({ text }) =>
    /^\p{Lu}.{40,}[.!]$/u.test(text) ||
    // "Pour la pâte" pours nothing.
    (!isRow(text) &&
      !/^pour l/i.test(sectionOpenedBy(text) ?? '') &&
      readsAsSentence(text)),
);

export const isAboutCooking = (line: Line) =>
  mentionsCooking(line.text) || instructs(line);

export const commandShare = oncePerLine(({ text }) => commandShareOf(text));

export const instructs = (line: Line) =>
  isSentence(line) && commandShare(line) >= LEAST_COMMAND_SHARE;

/** The number in a user's name, "may84", is no amount. */
export const hasAmount = (row: Line) =>
  /(?<![a-wyz_\d])\p{N}/u.test(row.text) &&
  /\p{L}/u.test(row.text) &&
  !isSentence(row);

/** A button, a fact such as "Serves 4", or the heading of a whole part. */
export const isFurniture = oncePerLine(
  ({ text }) =>
    text.length <= 60 &&
    !headsGroup(text) &&
    (CONTROLS.test(text) ||
      Boolean(partHeadedBy(text) ?? readFacts(text, true))),
);

export const isInHeadingTag = ({ block }: Pick<Line, 'block'>) =>
  /^h\d$/.test(block?.name ?? '');

export const isProse = (line: Line) =>
  !line.isListItem &&
  (isSentence(line) || opensTip(line.text)) &&
  !beginsWithAmount(line.text);

export const hasMeasure = oncePerLine(
  line => hasAmount(line) && parseIngredient(line.text).unit !== null,
);

export const isCounted = oncePerLine(
  line => hasAmount(line) && (beginsWithAmount(line.text) || hasMeasure(line)),
);

export const isLink = ({ element }: Line) =>
  closest(element, ({ name }) => name === 'a') !== null;

/** A small "Tip" covers only the next line, and the method may go on below it. */
export const mayLabelOneTip = (line?: Line) =>
  /^\W{0,4}(?:tip[ps]?|not[ae]|hinweis|astuce|conseil|consejo|consiglio|dica|uwaga)\W{0,4}$/i.test(
    line?.text ?? '',
  ) && !/^h[12]$/.test(line?.block?.name ?? '');
