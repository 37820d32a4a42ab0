import { readBracket } from '../text/brackets';
import { joinPresent, trimSeparators } from '../text/cleanText';
import { NUMERAL } from '../text/numbers';
import { anyOf, finderOf, LETTERS, pattern, WORD_END } from '../text/patterns';
import { FRUIT_PARTS, SIZES, WEIGHING } from './vocabulary/amountWords';
import {
  DESCRIPTIONS,
  MANNERS,
  BEFORE_MORE,
  NOT_CHOICES,
  PARTS_OF_A_FOOD,
  NOTE_OPENERS,
  PREPARATIONS,
} from './vocabulary/noteWords';

const MOST_ASIDES = 4;
const MOST_DESCRIBING_WORDS = 12;

const NOT_A_FOOD = new Set([
  ...SIZES,
  ...DESCRIPTIONS,
  ...PREPARATIONS,
  ...MANNERS,
  'and',
  'or',
  'but',
  '',
]);

// "onion chopped" and "butter melted and cooled", but not "canned chopped tomatoes".
const TRAILING_PREPARATION = `(?:${anyOf(MANNERS)} ){0,2}${anyOf(PREPARATIONS)}(?=$|[,;.]| \\(| (?:and|in|into|with|to|for|then|fine|thin|\\w{1,12}(?:ly|wise))\\b)`;

// A further amount goes to the note, where it is scaled: "or 1 tsp dried", "45 ml".
const FURTHER_AMOUNT = `${anyOf(BEFORE_MORE)} (?:an? )?(?:${NUMERAL}|one|two)(?![\\d%]| %| ?[cm]m\\b)|(?:${anyOf(WEIGHING)} |\\+(?:/- ?)?)?(?:je )?(?:ca\\. )?${NUMERAL} ?(?:k?g|gr|ml|oz|lbs?|tb?sp)\\b`;

// The first comma of "chicken, beef or vegetable stock".
const CHOICE = `(?!${anyOf([...PREPARATIONS, ...MANNERS, ...NOTE_OPENERS, ...DESCRIPTIONS, ...NOT_CHOICES])}${WORD_END})[${LETTERS}'’-]{1,20}`;
// That of "chili, garlic and shallot sauce" too, but not of "chili, stem and seeds removed".
const FOOD = `(?!(?:${anyOf([...FRUIT_PARTS, ...PARTS_OF_A_FOOD])}|[a-z-]{3,20}ed)${WORD_END})${CHOICE}`;
const FOODS = `${FOOD}(?: ${FOOD}){0,2}`;
export const MORE_CHOICES = pattern`^(?:(?:, ${CHOICE}(?: ${CHOICE}){0,2}){1,4},? or (?!\d)|(?:, ${FOODS}){1,4},? (?:and|&) (?=${FOODS}(?:$|,| \(| ${anyOf(NOTE_OPENERS)}${WORD_END})))`;

// Not the comma of "3,5%", nor the bracket of "Zwiebel(n)".
const COMMA = String.raw`,(?!\d)|(?<!\d),|，`;
const BRACKET = String.raw`\[|\((?!(?:e?[nsr]|e|x)\))`;
const OTHER_STOP = String.raw`;|: | [-–—+] |—|(?<=[a-z]{4})\. `;
const NOTE_OPENER = `${anyOf(NOTE_OPENERS)}(?!-)${WORD_END}`;

const findNameEnds = finderOf(
  pattern`${COMMA}|${BRACKET}|${OTHER_STOP}| (?<!\b(?:and|or) )(?=${NOTE_OPENER}|${FURTHER_AMOUNT}|${TRAILING_PREPARATION})`,
);

function namesAFood(text: string) {
  const words = text.toLowerCase().split(/[ ,]/, MOST_DESCRIBING_WORDS);
  return (
    words.length === MOST_DESCRIBING_WORDS ||
    words.some(word => !NOT_A_FOOD.has(word))
  );
}

function findNameEnd(text: string) {
  let choicesEnd = 0;
  for (const { index, 0: mark } of findNameEnds(text)) {
    if ('(['.includes(mark)) return index;
    const choices = MORE_CHOICES.exec(text.slice(index));
    if (choices) choicesEnd = index + choices[0].length;
    if (index >= choicesEnd && namesAFood(text.slice(0, index))) return index;
  }
  return text.length;
}

/** Some sites wrap a note that has brackets in more of them: "((optional))", "((or milk) cold)". */
function unwrap(aside: string) {
  const inner = readBracket(aside);
  return joinPresent(
    (inner ? [inner.inside, inner.rest] : [aside]).map(trimSeparators),
    ', ',
  );
}

/** Parts "leeks (white only), sliced" into the food's name and the remark on it. */
export function splitFood(text: string) {
  const asides: string[] = [];
  let rest = trimSeparators(text);
  let end = findNameEnd(rest);

  // A name may go on after a bracket: "chicken (or vegetable) stock".
  while (asides.length < MOST_ASIDES) {
    const bracket = readBracket(rest.slice(end).replace(/^, ?/, ''));
    if (!bracket) break;
    // They also put all that follows a comma in brackets: "boneless (skinless thighs)".
    if (end > 0 && !bracket.rest && !namesAFood(rest.slice(0, end))) {
      rest = `${trimSeparators(rest.slice(0, end))}, ${unwrap(bracket.inside)}`;
      end = findNameEnd(rest);
      break;
    }
    asides.push(unwrap(bracket.inside));
    const separator = rest[end] === ',' ? ', ' : ' ';
    const gap = /^[,;.]/.test(bracket.rest) ? '' : separator;
    rest = trimSeparators(rest.slice(0, end).trimEnd() + gap + bracket.rest);
    end = findNameEnd(rest);
  }

  return {
    name: trimSeparators(rest.slice(0, end)),
    remark: joinPresent(
      [...asides, trimSeparators(rest.slice(end).replace(/^[.，]/, ''))],
      ', ',
    ),
  };
}
