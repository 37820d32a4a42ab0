import { parseIngredient } from '../../../ingredients/parseIngredient';
import { countWords } from '../../../text/cleanText';
import { anyOf, LETTERS, pattern, WORD_END } from '../../../text/patterns';
import { hasStepNumber, markedHeading, sectionOpenedBy } from '../../lineMarks';
import { readFacts } from '../facts';
import { readHeading } from '../outline';
import {
  beginsAsAStep,
  hasAmount,
  isInstruction,
  namesASetting,
  stepLikeness,
} from '../stepLikeness';
import {
  ASIDE_LABELS,
  EMOJI,
  GREETINGS,
  GREETINGS_OR_NAMES,
  LEAD_UPS,
  PLEASANTRIES,
  SIGN_OFFS,
} from './words';

const MOST_WORDS_IN_A_SIGN_OFF = 5;
const LONGEST_SIGNATURE = 20;

const OPENINGS = [
  pattern`^¡?${anyOf(GREETINGS)}(?:(?: \S{1,20}){0,2} ?[,!.:]|(?: \S{1,20})? ?(?:$|${EMOJI}))`,
  pattern`^¡?${anyOf(GREETINGS_OR_NAMES)}(?: ?(?:$|\.|${EMOJI})|(?: \S{1,20})? ?[,!]|(?: \S{1,20}){2,3},$)`,
  pattern`^(?:\S{1,20} ){0,3}${anyOf(LEAD_UPS)}${WORD_END}`,
];
const SIGNS_OFF = pattern`^${anyOf(SIGN_OFFS)}(?:$|[,!. ])|^best,|^[${LETTERS}]{1,12} x{1,4}$`;
const NAME = /^[A-ZÀ-Þ][a-zß-ÿ]+(?: [A-ZÀ-Þ][a-zß-ÿ]+)?$/;
/** "Thank You Cookies" and "From Scratch Brownies" are no remarks. */
const IN_TITLE_CASE = /^(?!.* [a-z]|.*[,.!?:@#])[A-Z][a-z]/;
const PLEASANTRY = pattern`^(?:[^.!?]{1,80}\? )?¡?${anyOf(PLEASANTRIES)}${WORD_END}(?! to | al?(?:la)? )`;
const REMARKS = [
  pattern`^enjoy(?: ?[!.x]| ?${EMOJI})*$`,
  /^p\.?s[.: ]/i,
  // "Follow @jo", but not "Bake @180".
  /^(?:[^\d ]{1,12} ){0,2}@[a-z]/i,
  pattern`^(?:#[${LETTERS}][^ #]* ?){2,60}$`,
  /^(?:[Ff]rom|[Bb]y|[Vv]on)(?: [A-ZÀ-Þ]\S*){1,3}$/,
];
const ONE_HASHTAG = pattern`^#[${LETTERS}][^ #]*$`;
const ASIDE = pattern`^${anyOf(ASIDE_LABELS)}(?: \([^)]{1,40}\))?(?: ?:(.*))?$`;

interface Message {
  lines: readonly string[];
  /** Where the first heading or amount stands, and the first step under it. -1 for none. */
  firstList: number;
  firstStep: number;
}

export const isAside = (line: string) => ASIDE.test(line);

const opens = (line: string) => OPENINGS.some(opening => opening.test(line));

const opensAList = (line: string) =>
  Boolean(readHeading(line)) || (hasAmount(line) && !opens(line));

const isRemark = (line: string) =>
  REMARKS.some(remark => remark.test(line)) ||
  (PLEASANTRY.test(line) && !namesASetting(line));

const isOfTheRecipe = (line: string) =>
  readHeading(line) ||
  (hasAmount(line) && parseIngredient(line).unit) ||
  beginsAsAStep(line) ||
  isInstruction(line);

const endsAnAside = (line = '') =>
  !line || readHeading(line) || sectionOpenedBy(line) || hasStepNumber(line);

/** How many lines from `at` on belong to a label such as "Storage:" or "Nutrition". */
function lengthOfAside({ lines, firstList }: Message, at: number) {
  const line = lines[at] ?? '';
  const [label, more] = ASIDE.exec(markedHeading(line) ?? line) ?? [];
  if (!label || more) return label ? 1 : 0;
  const start = lines[at + 1] === '' ? at + 2 : at + 1;
  let end = start;
  while (!endsAnAside(lines[end])) end++;
  const holdsTheOnlyList =
    at < firstList && firstList < end && !lines.slice(end).some(opensAList);
  return end === start || holdsTheOnlyList ? 0 : end - at;
}

function signsOff({ lines, firstList, firstStep }: Message, at: number) {
  const line = lines[at] ?? '';
  if (at <= Math.max(firstList, 1)) return false;
  const standsApart = lines[at - 1] === '';
  const isLoneName =
    standsApart &&
    NAME.test(line) &&
    stepLikeness(line) < 0 &&
    /[.!]$/.test(lines[at - 2] ?? '') &&
    stepLikeness(lines[at - 2] ?? '') > 0;
  if (at === lines.length - 1 && (isLoneName || ONE_HASHTAG.test(line)))
    return true;
  // Among the ingredients, "lg onion" is a large one.
  return (
    (standsApart || (firstStep >= 0 && firstStep < at)) &&
    SIGNS_OFF.test(line) &&
    countWords(line) <= MOST_WORDS_IN_A_SIGN_OFF
  );
}

/**
 * Marks the remarks above the lists and at a list's end. Within a list, a line
 * that sounds like one is a row. A sign-off takes the signature under it along.
 */
function markRemarks(message: Message) {
  const { lines, firstList } = message;
  const marks = lines.map(() => false);
  let [endsAList, mayBeSigned] = [true, true];
  for (let at = lines.length - 1; at >= 0; at--) {
    const line = lines[at];
    if (!line) continue;
    mayBeSigned &&= lines.length - at <= LONGEST_SIGNATURE;
    if (mayBeSigned && signsOff(message, at)) {
      marks.fill(true, at);
      endsAList = true;
    } else if ((endsAList || at < firstList) && isRemark(line)) {
      marks[at] = true;
    } else {
      mayBeSigned &&= !isOfTheRecipe(line);
      endsAList = Boolean(
        readHeading(line) || isAside(line) || (endsAList && readFacts(line)),
      );
    }
  }
  return marks;
}

/** Parts the recipe from what is said around it. */
export function withoutChatter(lines: readonly string[]) {
  const firstList = lines.findIndex(opensAList);
  const firstStep = lines.findIndex(
    (line, at) => at > firstList && stepLikeness(line) > 0,
  );
  const message = { lines, firstList, firstStep };
  const marks = markRemarks(message);
  const recipe: string[] = [];
  const greeting: string[] = [];
  const remarks: string[] = [];

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] ?? '';
    const isTitle = at === 0 && IN_TITLE_CASE.test(line);
    const length = marks[at] && !isTitle ? 1 : lengthOfAside(message, at);

    if ((at === 0 || at < firstList) && opens(line)) {
      greeting.push(line);
    } else if (length > 0) {
      remarks.push(...lines.slice(at, at + length));
      at += length - 1;
    } else if (line || recipe[recipe.length - 1]) {
      recipe.push(line);
    }
  }
  if (recipe[recipe.length - 1] === '') recipe.pop();
  return { recipe, greeting, remarks };
}
