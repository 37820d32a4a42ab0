import { withoutStepMark } from '../../../../shared/recipes/lineMarks';
import { mentionsCooking } from '../../../../shared/recipes/pasted/lineKinds';

const LONGEST_STEP = 1000;
/** A step may explain itself in three sentences for each command. */
export const LEAST_COMMAND_SHARE = 0.25;

/** How commands end in languages whose verbs are too many to list. */
const COMMAND_ENDING =
  /^\P{L}*\p{L}{3,}(?:(?:ez|iamo|[aei]mos|ουμε|[ий]те)[ -]|(?:[aei]te|[aei]re?) (?:il|el|gli|l[aeo]s?) )|\p{L}{2}(?:[íá]me|j[uü]k|[aiyą]ć|[иа]ть|аем)(?!\p{L})/u;

/** The verb opens a sentence or a clause, or in German ends it. */
const PLACES_OF_A_VERB = /^\P{L}*\S+|, \S+| \S{1,30}[el]n\W{0,3}$/gu;

const isCommand = (sentence: string) =>
  COMMAND_ENDING.test(sentence) ||
  mentionsCooking(sentence.match(PLACES_OF_A_VERB)?.join(' ') ?? '');

/** How many of its sentences tell the cook what to do, from 0 to 1. */
export function commandShareOf(text: string) {
  const sentences = withoutStepMark(text.slice(0, LONGEST_STEP)).split(
    /(?<=\p{L}{3}|\))[.!?:] /u,
  );
  return sentences.filter(isCommand).length / sentences.length;
}
