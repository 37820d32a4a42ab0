import { countWords } from '../../text/cleanText';
import {
  anyOf,
  list,
  pattern,
  WORD_END,
  WORD_START,
} from '../../text/patterns';
import { markedHeading } from '../lineMarks';
import { EMOJI, OF_THE_DISH, RECIPE } from './message/words';

const MOST_WORDS_IN_A_TITLE = 9;
const FEWEST_WORDS_IN_A_CAPTION = 4;
const LONGEST_READ = 300;

/** A caption runs on from its title after an emoji, a bar or a sentence's end. */
const AFTER_THE_TITLE = pattern`(?: ?${EMOJI}){1,12} ?| \| |(?<=[^ .]{4}\.|!) `;
const LABEL = pattern`^(?:title ?: |${anyOf(RECIPE)}(?: ?:| [-–]) )`;
/** Said to the reader: "You need to try this". */
const HOOK = pattern`\?$|${WORD_START}${anyOf(list("you, i'm, i've, this, these, pov, dieses, diese, ihr, euch, cette, vous, esta, este, questa, questo, deze, dit, essa, esse, você"))}${WORD_END}`;
const ENDS_AS_SPEECH = pattern`(?:[.!?:…]|${EMOJI})$`;
const DISH = String.raw`([^,.:;!?()]{3,60}?)(?= ?(?:[,.:;!?(]|$|${EMOJI})| (?:you|that|i|from|que|che|die) )`;
const DISH_AFTER_RECIPE = pattern`${anyOf(RECIPE)} ${anyOf(OF_THE_DISH)}(?: |(?<=['’]))(?!you|dich|euch|jou)${DISH}`;
const DISH_BEFORE_RECIPE = pattern`.*${WORD_START}(?:the|my|that|your) (?!full |promised )([^,.:;!?]{3,40}) recipe`;
const MY_DISH = pattern`here(?:['’]s| is) my (?!recipe)${DISH}`;
const SUBJECT_WORDS = pattern`^${anyOf(RECIPE)}:? (?:[-–] )?| ${anyOf(RECIPE)}$`;

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const dishIn = (line: string) =>
  (DISH_AFTER_RECIPE.exec(line) ??
    DISH_BEFORE_RECIPE.exec(line) ??
    MY_DISH.exec(line))?.[1];

/** The dish that a greeting or a mail's subject names: "Here's the recipe for plum cake". */
export function dishNamedBy(greeting: readonly string[], subject = '') {
  const dish =
    [subject, ...greeting]
      .map(line => dishIn(line.slice(0, LONGEST_READ)))
      .find(Boolean) ?? subject.replace(SUBJECT_WORDS, '');
  return RECIPE.includes(dish.toLowerCase()) ? '' : capitalised(dish);
}

function splitTitle(line: string) {
  const text = (markedHeading(line) ?? line).replace(LABEL, '');
  const end = AFTER_THE_TITLE.exec(text.slice(0, LONGEST_READ));
  const rest = end ? text.slice(end.index + end[0].length) : '';
  // "Lemon 🍋 drizzle cake" and "Oh Henry! Bars" go on.
  const goesOn =
    /^[a-zß-ÿ&]/.test(rest) ||
    (/[a-zß-ÿ]$/i.test(rest) && countWords(rest) < FEWEST_WORDS_IN_A_CAPTION);
  return end?.index && !goesOn
    ? { title: text.slice(0, end.index), rest }
    : { title: text, rest: '' };
}

function looksLikeATitle(line: string) {
  const { title } = splitTitle(line);
  return (
    title !== '' &&
    countWords(title) <= MOST_WORDS_IN_A_TITLE &&
    !HOOK.test(title) &&
    !/[.!:]$|: /.test(title)
  );
}

/** Parts the lines above the lists into the title and the introduction. */
export function readOpening(opening: readonly string[], namedDish: string) {
  const lines = opening.join('\n').trim().split('\n');
  const [first = ''] = lines;
  const marked = lines.findIndex(markedHeading);
  const { title: firstTitle } = splitTitle(first);
  // A title may be long or say "you" too, but it isn't a sentence.
  const leadsUp =
    ENDS_AS_SPEECH.test(first) &&
    (HOOK.test(firstTitle) ||
      countWords(firstTitle) > MOST_WORDS_IN_A_TITLE ||
      (namedDish !== '' && /[.!:]$/.test(first)));
  const at =
    marked >= 0 && (leadsUp || /[:.!]$/.test(first))
      ? marked
      : leadsUp
        ? lines.findIndex(looksLikeATitle)
        : 0;
  if (namedDish && (at < 0 || !first))
    return { title: namedDish, introduction: lines.join('\n') };

  const { title, rest } = splitTitle(lines[Math.max(at, 0)] ?? '');
  lines.splice(Math.max(at, 0), 1, ...(rest ? [rest] : []));
  return {
    title: title.replace(/ ?:$/, ''),
    introduction: lines
      .filter(other => markedHeading(other) !== title)
      .join('\n'),
  };
}
