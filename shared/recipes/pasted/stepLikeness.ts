import { parseIngredient } from '../../ingredients/parseIngredient';
import { countWords, withoutBullet } from '../../text/cleanText';
import {
  anyOf,
  everywhere,
  list,
  pattern,
  WORD_END,
  WORD_START,
} from '../../text/patterns';
import { findDurations } from '../durations';
import { hasStepNumber, withoutStepMark } from '../lineMarks';
import { COOKING_VERBS } from '../vocabulary/cookingVerbs';
import { beginsWithAmount } from './lineKinds';
import {
  EVERYDAY_VERBS,
  LAST_VERBS,
  PROSE_WORDS,
  STEP_OPENERS,
} from './proseWords';

/** "Sea salt and freshly ground black pepper" */
const MOST_WORDS_IN_A_FOOD = 7;
const LONGEST_LATE_AMOUNT = 60;
/** The start of a long line says enough. */
const LONGEST_WEIGHED = 300;

/** Not in "a sprinkle of salt" or "thick-cut". */
const VERB = `(?<!-)${WORD_START}${anyOf([...COOKING_VERBS, ...EVERYDAY_VERBS])}${WORD_END}(?! of |-)`;
const HEAT = String.raw`\d{3} ?(?:[°º]|[CF]\b|deg|fan\b|gra[du])|\bgas (?:mark )?\d`;
/** "350 degrees", "375 for 20 min", "9am" */
const BEGINS_WITH_A_SETTING = pattern`^(?:${HEAT}|\d{3} for \d|\d\d?(?::\d\d)? ?[ap]m\b)`;
const HAS_HEAT = pattern`${HEAT}`;
const HAS_VERB = pattern`${VERB}`;
const HAS_PROSE_WORD = pattern`(?:^| )(?:${anyOf(PROSE_WORDS)}(?= |[,.]|$)|l['’])`;
/** A word before an article is a verb, whatever it is: "Brown the mince", "Cozer o arroz". */
const BEGINS_AS_A_STEP = pattern`^(?:${VERB}|${anyOf(STEP_OPENERS)},? |\S{3,} (?:(?:the|le|les|la|el|los|las|il|i|gli|het|os) |l['’])|\S+[aei]r(?<!úcar) [oa] )`;
const ENDS_AS_A_STEP = pattern`(?<!ge)${anyOf(LAST_VERBS)}(?:$|[,.!]| und | en )`;
/** Foods that end as those verbs do: "Rinderbraten", "Frühlingsrollen". */
const NO_VERB =
  /[A-Z][a-zß-ÿ]{3,}(?:braten|backen|rollen)|[ -](?:Braten|Rollen)/g;
/** What a food is for says nothing of the line: "oil to fry the onions", "Butter für die Form". */
const PURPOSE = everywhere(
  pattern`\([^)]*\)?|,? ${anyOf(list('to, for, if, as, zum, zur, für, pour, para, per, om, voor'))} [^,]*`,
);
const FOOD_REMARK = pattern`(?:, to serve|[ (]${anyOf(list('to taste, as needed, optional, nach geschmack, al gusto, a gosto, q.b., qb, naar smaak'))}\)?)$`;

const endsAsAStep = (text: string) =>
  ENDS_AS_A_STEP.test(text.replace(NO_VERB, ''));

export const namesHeat = (line: string) => HAS_HEAT.test(line);

const namesTime = (text: string) => findDurations(text).length > 0;

export const namesASetting = (text: string) =>
  namesHeat(text) || namesTime(text) || BEGINS_WITH_A_SETTING.test(text);

/** "2 leeks" and "Leeks, 300 g" have one. "350 degrees" and "Mug cake" have none. */
export function hasAmount(line: string) {
  const text = withoutStepMark(line);
  const mayHaveOne = beginsWithAmount(line)
    ? !BEGINS_WITH_A_SETTING.test(text)
    : /^\D/.test(line) &&
      line.length < LONGEST_LATE_AMOUNT &&
      !namesASetting(text) &&
      !BEGINS_AS_A_STEP.test(text);
  return (
    mayHaveOne && (/^\d/.test(text) || parseIngredient(text).quantity !== null)
  );
}

/** Above zero a line reads like a step, and below zero like an ingredient. */
export function stepLikeness(whole: string) {
  const line = whole.slice(0, LONGEST_WEIGHED);
  const text = withoutStepMark(line);
  const core = text.replace(PURPOSE, '');
  const [mainClause = ''] = core.split(',', 1);
  const isAmount = hasAmount(line);
  const isCommand = !isAmount && BEGINS_AS_A_STEP.test(text);
  // After an amount, what follows a comma is a note: "2 eggs, let them warm up".
  const words = isAmount ? mainClause : core;
  const hasFullStop = /(?:[^.]{3}\.|[!?。])$/.test(text);

  const signs: [isThere: boolean, weight: number][] = [
    [isAmount, -3],
    [FOOD_REMARK.test(text), -3],
    [isCommand, 2.5],
    [endsAsAStep(words), isAmount ? 4 : 3],
    [HAS_VERB.test(words), 1],
    [HAS_PROSE_WORD.test(words), 1.5],
    [!isAmount && namesASetting(text), 2.5],
    [isAmount && namesHeat(text) && namesTime(text), 5],
    [hasFullStop, text.endsWith('。') ? 3 : 1],
    [hasStepNumber(withoutBullet(line)), 1.3],
  ];
  const isSentence = isCommand || (hasFullStop && !isAmount);
  const length = countWords((isSentence ? core : mainClause).trim());
  const forLength =
    length > MOST_WORDS_IN_A_FOOD
      ? Math.min((length - MOST_WORDS_IN_A_FOOD) * 0.6, isAmount ? 1 : 3)
      : Math.min((length - 5) * 0.4, -0.1);
  return signs.reduce(
    (sum, [isThere, weight]) => (isThere ? sum + weight : sum),
    forLength,
  );
}

/** Whether the line tells the cook to do something, as other prose doesn't. */
export function isInstruction(line: string) {
  const text = withoutStepMark(line.slice(0, LONGEST_WEIGHED));
  return (
    (HAS_VERB.exec(text)?.index === 0 || endsAsAStep(text)) &&
    stepLikeness(line) > 2.5
  );
}

export const beginsAsAStep = (line: string) => BEGINS_AS_A_STEP.test(line);
