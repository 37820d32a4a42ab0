import { anyOf, everywhere, LETTERS, pattern } from '../../../text/patterns';
import { hasStepNumber } from '../../lineMarks';
import { PART_HEADINGS, TIME_LABELS } from '../../vocabulary/headings';
import { MAKES } from '../../vocabulary/yieldWords';
import { readFacts } from '../facts';
import { isInlineList } from '../joinIngredients';
import { beginsWithAmount } from '../lineKinds';
import { readHeading } from '../outline';
import { beginsAsAStep } from '../stepLikeness';
import { isAside } from './chatter';
import { CHATTY_HEADINGS, EMOJI } from './words';

const LIST_HEADING = anyOf([
  ...PART_HEADINGS.ingredients,
  ...PART_HEADINGS.steps,
]);
const BEFORE_A_HEADING = pattern`(?<=[.!?]|${EMOJI}) (?=${LIST_HEADING} ?: )`;
const FIRST_HEADING = pattern`^([^:]{1,120}?) (${anyOf(PART_HEADINGS.ingredients)} ?: .+?) (${anyOf(PART_HEADINGS.steps)} ?: .+)$`;
const LAST_HASHTAGS = pattern`^([^#]+) ((?:#[${LETTERS}][^ #]* ?){1,40})$`;
const BEFORE_A_LABEL = everywhere(
  pattern`(?<=\d[a-z ]{0,9}) (?=${anyOf([...Object.values(TIME_LABELS).flat(), ...MAKES, 'serves', 'servings'])}:? \d)`,
);
const LIST_AND_METHOD = String.raw`([\d½¼¾].+?)(?:(?<=\S{3})\. (?=[A-ZÀ-Þ]\S* )(.+))?$`;
/** "Pancakes: 2 eggs, 200 g flour, 300 ml milk. Whisk and fry." */
const AFTER_A_NAME = new RegExp(
  `^(?:([^:\\d]{1,60}?)(?: ?:| [-–]) )?${LIST_AND_METHOD}`,
);
/** "For pancakes you need 2 eggs, …" */
const YOU_NEED = pattern`^(?:(\D{1,100}?) )??${anyOf([...PART_HEADINGS.ingredients, ...CHATTY_HEADINGS.Ingredients])} (?=[\d½¼¾])`;
const EMOJIS = pattern` ?(?:${EMOJI}){1,12} ?`;

function atHeadings(line: string) {
  const parts = line.split(BEFORE_A_HEADING);
  return parts.length > 2 || readHeading(line)
    ? parts
    : (FIRST_HEADING.exec(line)?.slice(1) ?? parts);
}

const atHashtags = (line: string) => LAST_HASHTAGS.exec(line)?.slice(1) ?? line;

/** "PREP 15 MINS COOK 45 MINS" */
function atFacts(line: string) {
  const parts = line.split(BEFORE_A_LABEL);
  return parts.length > 1 && parts.every(part => readFacts(part))
    ? parts
    : line;
}

/** "Mojito 🍹 50 ml rum 🍋 1 lime 🌿 8 mint leaves" */
function atEmojis(line: string) {
  const parts = line.split(EMOJIS).filter(Boolean);
  return parts.length > 2 && isInlineList(parts.join(', ')) ? parts : line;
}

function aroundTheList(line: string, at: number) {
  const [youNeed = '', leadUp] = YOU_NEED.exec(line) ?? [];
  const [, name, items = '', method] =
    AFTER_A_NAME.exec(line.slice(youNeed.length)) ?? [];
  if (
    hasStepNumber(line) ||
    !beginsWithAmount(items.slice(0, 40)) ||
    !isInlineList(items)
  )
    return line;
  if (name && (isAside(line) || readHeading(line)?.part === 'tips'))
    return line;
  const isTitle = at === 0 && !readHeading(line);
  // "Whisk together: 2 eggs, …" repeats what is listed above it.
  if (name && !isTitle && !readHeading(line) && beginsAsAStep(name))
    return line;
  return [leadUp, name && (isTitle ? name : `${name}:`), items, method].flatMap(
    part => part || [],
  );
}

/** Gives a line of its own to each thing that a caption or a chat runs together. */
export function splitRunTogether(pasted: readonly string[]) {
  const lines = pasted.flatMap(atHashtags).flatMap(atHeadings).flatMap(atFacts);
  // A step may list amounts too.
  const method = lines.findIndex(line => readHeading(line)?.part === 'steps');
  const steps = method < 0 ? [] : lines.splice(method);
  return [...lines.flatMap(atEmojis).flatMap(aroundTheList), ...steps];
}
