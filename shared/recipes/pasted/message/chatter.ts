import { parseIngredient } from '../../../ingredients/parseIngredient';
import { countWords } from '../../../text/cleanText';
import { anyOf, LETTERS, pattern, WORD_END } from '../../../text/patterns';
import { markedHeading } from '../../lineMarks';
import {
  beginsAsAStep,
  hasAmount,
  isInstruction,
  stepLikeness,
} from '../stepLikeness';
import { readHeading } from '../outline';
import {
  ASIDE_LABELS,
  EMOJI,
  GREETINGS,
  LEAD_UPS,
  PLEASANTRIES,
  RECIPE,
  SIGN_OFFS,
} from './words';

const MOST_WORDS_IN_A_SIGN_OFF = 5;
const LONGEST_SIGNATURE = 20;

/** "Hi Sam," and "Ciao ecco la ricetta", but not "Hello Dolly bars". */
const OPENS = pattern`^¡?${anyOf(GREETINGS)}${WORD_END}(?:(?: \S{1,20}){0,2} ?(?:[,!.:]|${EMOJI})|(?<!beste)(?: \S+)?$|.{0,80} ${anyOf(RECIPE)})|^(?:\S{1,20} ){0,3}${anyOf(LEAD_UPS)}${WORD_END}`;
const SIGNS_OFF = pattern`^${anyOf(SIGN_OFFS)}(?:$|[,!. ])|^best,|^[${LETTERS}]{1,12} x{1,4}$`;
const NAME = /^[A-ZÀ-Þ][a-zß-ÿ]+(?: [A-ZÀ-Þ][a-zß-ÿ]+)?$/;
const CREDIT = /^(?:[Ff]rom|[Bb]y|[Vv]on)(?: [A-ZÀ-Þ]\S*){1,3}$/;
const QUESTION = pattern`^¿?[${LETTERS}][^.!?]{10,80}\?`;
const IS_PLEASANTRY = pattern`^¡?(?:${anyOf(PLEASANTRIES)}${WORD_END}(?! to | al?(?:la)? )|enjoy(?: ?[!.x]| ?${EMOJI})*$|p\.?s[.: ]|(?:\S{1,12} ){0,2}@\w)`;
const HASHTAGS = pattern`^(?:#[${LETTERS}][^ #]* ?){2,60}$`;
const ONE_HASHTAG = pattern`^#[${LETTERS}][^ #]*$`;
const ASIDE = pattern`^${anyOf(ASIDE_LABELS)}(?: \([^)]{1,40}\))?(?: ?:(.*))?$`;

export const isAside = (line: string) => ASIDE.test(line);

const opensAList = (line: string) =>
  Boolean(readHeading(line)) || (hasAmount(line) && !OPENS.test(line));

/** How many lines from `at` on belong to a label such as "Storage:" or "Nutrition". */
function lengthOfAside(lines: readonly string[], at: number) {
  const line = lines[at] ?? '';
  const [label, more] = ASIDE.exec(markedHeading(line) ?? line) ?? [];
  if (!label || more) return label ? 1 : 0;
  let end = lines[at + 1] === '' ? at + 2 : at + 1;
  while (lines[end] && !readHeading(lines[end] ?? '')) end++;
  return end - at;
}

/** A sign-off takes the name and the signature under it along. */
function lengthOfSignOff(lines: readonly string[], at: number) {
  const line = lines[at] ?? '';
  if (!SIGNS_OFF.test(line) || countWords(line) > MOST_WORDS_IN_A_SIGN_OFF)
    return 0;
  const below = lines.slice(at + 1);
  const recipeGoesOn = below
    .slice(0, LONGEST_SIGNATURE)
    .some(
      next =>
        readHeading(next) ||
        (hasAmount(next) && parseIngredient(next).unit) ||
        (beginsAsAStep(next) && !IS_PLEASANTRY.test(next)) ||
        isInstruction(next),
    );
  return recipeGoesOn ? 1 : 1 + below.length;
}

function isRemark(lines: readonly string[], at: number, firstList: number) {
  const line = lines[at] ?? '';
  if (IS_PLEASANTRY.test(line) || HASHTAGS.test(line) || CREDIT.test(line))
    return true;
  if (at <= Math.max(firstList, 0)) return false;
  const isLast = at === lines.length - 1;
  const isSignature =
    isLast &&
    NAME.test(line) &&
    /[.!]$/.test(lines[at - 2] ?? '') &&
    stepLikeness(line) < 0;
  // Between steps, a question is one of them.
  const isPartingQuestion =
    QUESTION.test(line) &&
    ![line.replace(QUESTION, '').trim(), ...lines.slice(at + 1, at + 5)].some(
      beginsAsAStep,
    );
  return (
    (isLast && ONE_HASHTAG.test(line)) ||
    (lines[at - 1] === '' && (isSignature || isPartingQuestion))
  );
}

/** Parts the recipe from what is said around it. */
export function withoutChatter(lines: readonly string[]) {
  const firstList = lines.findIndex(opensAList);
  const recipe: string[] = [];
  const greeting: string[] = [];
  const remarks: string[] = [];

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] ?? '';
    const length = isRemark(lines, at, firstList)
      ? 1
      : lengthOfAside(lines, at) ||
        (at > Math.max(firstList, 1) ? lengthOfSignOff(lines, at) : 0);

    if ((at === 0 || at < firstList) && OPENS.test(line)) {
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
