import { HEDGE } from '../../ingredients/qualifiers';
import { withoutBullet } from '../../text/cleanText';
import { NUMBER, NUMERAL, RANGE_JOINER } from '../../text/numbers';
import { anyOf, pattern } from '../../text/patterns';
import { findDurations } from '../durations';
import { SOURCE_LABELS, TIME_LABELS } from '../vocabulary/headings';
import { MAKES, SERVES, SERVINGS } from '../vocabulary/yieldWords';

type TimeField = keyof typeof TIME_LABELS;

/** What a recipe states beside its lists, in the words that it uses. */
export type Facts = Partial<
  Record<TimeField | 'servings' | 'yieldText' | 'sourceUrl', string>
>;

const LONGEST_LINE_OF_FACTS = 200;

const COUNT = `(?:${HEDGE} ?)?${NUMBER}(?:${RANGE_JOINER}${NUMBER})?`;
const SERVINGS_FACT = pattern`^(?:${anyOf(SERVES)} ?:? ?${COUNT}(?: ${anyOf(SERVINGS)})?|${COUNT} ${anyOf(SERVINGS)}|(?:serves|servings):? ${COUNT}.{0,60})[.:]?$`;
const YIELD_FACT = pattern`^${anyOf(MAKES)}(?: ?: ?(.+)| (?:${HEDGE} )?(?:${NUMERAL}|one |two ).{0,60})$`;
const SOURCE_FACT = pattern`^(?:${anyOf(SOURCE_LABELS)} ?:? )?(https?://\S+)$`;
const TIME_FACTS = Object.entries(TIME_LABELS).map(
  ([field, labels]) =>
    [
      field as TimeField,
      pattern`^(${anyOf(labels)})( ?: ?| )(?:${HEDGE} )?(.+)$`,
    ] as const,
);
const LABEL = anyOf([
  ...Object.values(TIME_LABELS).flat(),
  ...SERVES,
  ...MAKES,
]);
const BETWEEN_FACTS = pattern` ?[|·•] ?|(?:[,;.]| [-–/]) (?=${LABEL}[ :])`;

function readTime(text: string, amongSteps: boolean): Facts | null {
  for (const [field, fact] of TIME_FACTS) {
    const [, , separator = '', time = ''] = fact.exec(text) ?? [];
    const [duration] = findDurations(time);
    if (duration?.start !== 0) continue;
    // "Cook 20 minutes" is a fact above the lists, and an instruction among the steps.
    const isFact =
      separator.includes(':') ||
      (!amongSteps && time.length - duration.end <= 1);
    if (isFact) return { [field]: time };
  }
  return null;
}

function readFact(text: string, amongSteps: boolean): Facts | null {
  if (SERVINGS_FACT.test(text)) return { servings: text.replace(/:$/, '') };
  const made = YIELD_FACT.exec(text);
  return made ? { yieldText: made[1] ?? text } : readTime(text, amongSteps);
}

/** The facts of a line such as "Serves 4 | Prep: 10 min", or null if it says anything else. */
export function readFacts(line: string, amongSteps = false): Facts | null {
  const sourceUrl = SOURCE_FACT.exec(line)?.[1];
  if (sourceUrl) return { sourceUrl };
  if (line.length > LONGEST_LINE_OF_FACTS) return null;

  const text = withoutBullet(line.replace(/\*\*/g, '')).replace(
    /^\((.*)\):?$/,
    '$1',
  );
  const facts = text
    .split(BETWEEN_FACTS)
    // A time needs no label after another fact: "4 people • 30 min".
    .map(
      (part, at) =>
        readFact(part, amongSteps) ??
        (at > 0 ? readTime(`total ${part}`, amongSteps) : null),
    );
  const merged = facts.reduce<Facts>((all, fact) => ({ ...all, ...fact }), {});
  return Object.keys(merged).length === facts.length
    ? merged
    : readFact(text, amongSteps);
}
