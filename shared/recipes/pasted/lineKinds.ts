import { inPlainSpelling } from '../../ingredients/plainSpelling';
import { withoutHedge } from '../../ingredients/qualifiers';
import { readAmount } from '../../ingredients/readAmount';
import { countWords, withoutBullet } from '../../text/cleanText';
import { anyOf, pattern, WORD_END, WORD_START } from '../../text/patterns';
import { findDurations } from '../durations';
import { hasStepNumber, withoutStepMark } from '../lineMarks';
import { COOKING_VERBS } from '../vocabulary/cookingVerbs';

const MOST_WORDS_IN_A_FOOD = 8;
const MOST_WORDS_IN_AN_INGREDIENT = 30;

const VERB = `${WORD_START}${anyOf(COOKING_VERBS)}${WORD_END}`;
/** "In a bowl, …". Later in a sentence, any prose has these words. */
const IN_A_VESSEL = 'in (?:a|the) ';
const HAS_VERB = pattern`^${IN_A_VESSEL}|${VERB}`;
// German puts the verb last: "Zwiebeln schälen", unlike "Öl zum Braten".
const COMMAND = pattern`^(?:then |now |first |next |finally )?(?:${IN_A_VESSEL}|${VERB}(?! of ))|(?<!zum|to) ${VERB}(?<=[el]n)\.?$`;
const SENTENCE_END = /[.!?。]$/;

export const mentionsCooking = (line: string) => HAS_VERB.test(line);

/** Whether the line begins with an amount of food, which "10 minutes later" doesn't. */
export function beginsWithAmount(line: string) {
  const text = withoutStepMark(line);
  if (countWords(text) > MOST_WORDS_IN_AN_INGREDIENT) return false;
  const amount = readAmount(inPlainSpelling(text));
  // "Slice the leeks" begins with no slice.
  if (!amount?.rest || (amount.quantity === null && COMMAND.test(text)))
    return false;
  return findDurations(withoutHedge(text))[0]?.start !== 0;
}

/** Whether the line reads as an instruction or other prose, and not as an ingredient. */
export function readsAsSentence(line: string) {
  const text = withoutStepMark(line);
  const isSentence = SENTENCE_END.test(text);
  if (beginsWithAmount(line)) return isSentence && COMMAND.test(text);
  if (COMMAND.test(text)) return true;
  const [mainClause = ''] = text.split(/[,(]/, 1);
  if (countWords(mainClause) > MOST_WORDS_IN_A_FOOD || text.endsWith('。'))
    return true;
  return (
    (isSentence || hasStepNumber(withoutBullet(line))) &&
    countWords(text) > 3 &&
    !/q\.b\.$/.test(text)
  );
}
