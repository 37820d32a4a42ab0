import { RECIPE_LIMITS } from '../schemas/recipe';
import { cleanLine, joinPresent } from '../text/cleanText';
import { NUMBER, numberValue, NUMERAL, RANGE_JOINER } from '../text/numbers';
import { AND_A_HALF } from '../text/numberWords';
import { anyOf, finderOf, LETTERS, pattern } from '../text/patterns';
import { AND, TIME_WORDS } from '../text/timeWords';

/** A length of time in running text. A range has `secondsMax`. */
export interface Duration {
  start: number;
  end: number;
  text: string;
  seconds: number;
  secondsMax: number | null;
}

/** `unit` is the length, in seconds, of the last unit of time in it. */
type Span = Omit<Duration, 'text'> & { unit: number };

const HOUR = 3600;
const MINUTES_IN_A_DAY = 1440;

const TIME_UNIT = `${anyOf([...TIME_WORDS.keys()])}(?![${LETTERS}]|['’][${LETTERS}]{2})`;
const findTimeParts = finderOf(
  pattern`(?<![${LETTERS}\d]|\d[.,])(${NUMBER})(?:${RANGE_JOINER}(${NUMBER}))??(?: (?:more|further|additional|extra|weitere|de)| d['’])?[ -]?(${TIME_UNIT})( ${anyOf(AND_A_HALF)})?`,
);
// The 30 of "1h30" and "1h30m", but not of "1 h 30 g".
const BARE_MINUTES = pattern`^(?:([0-5]?\d)(?: ?(?:minutes|mins?|mn|m)\b)?(?!\d)| ([0-5]\d)(?=$|[.,;)](?!\d)| (?:à|au|en|environ|dans|at|in) ))`;
const BETWEEN_PARTS = pattern`^\.?,? ?(?:${anyOf(AND)} )?$`;
const BETWEEN_ENDS = pattern`^${RANGE_JOINER}$`;
const BARE_NUMBER = pattern`^(?:${NUMERAL}${RANGE_JOINER})??(${NUMERAL})$`;
const CLOCK = /^(\d{1,3}):([0-5]\d)(?::[0-5]\d)?$/;
const ISO_PART = String.raw`(\d{1,9}(?:[.,]\d{1,9})?)`;
const ISO = pattern`^P(?:0+Y)?(?:0+M)?(?:${ISO_PART}W)?(?:${ISO_PART}D)?(?:T?(?:${ISO_PART}H)?(?:${ISO_PART}M)?(?:${ISO_PART}S)?)$`;
const ISO_MINUTES = [7 * MINUTES_IN_A_DAY, MINUTES_IN_A_DAY, 60, 1, 1 / 60];

/** Each number with its unit of time: "1 hour" and "20 minutes" are two parts. */
function findParts(text: string): Span[] {
  return [...findTimeParts(text)].flatMap(match => {
    const [all, low = '', high, word = '', andAHalf] = match;
    const unit = TIME_WORDS.get(word.toLowerCase()) ?? 0;
    // Neither "a second bowl" nor the German "am" is a time.
    const isInWords = /^[a-z]/i.test(low);
    if (
      isInWords &&
      (word.length < 3 || (unit === 1 && numberValue(low) === 1))
    )
      return [];

    const end = match.index + all.length;
    const minutes = unit === HOUR ? BARE_MINUTES.exec(text.slice(end)) : null;
    const extra =
      (andAHalf ? unit / 2 : 0) +
      Number(minutes?.[1] ?? minutes?.[2] ?? 0) * 60;
    const inSeconds = (number: string) =>
      Math.round(numberValue(number) * unit);
    return {
      start: match.index,
      end: end + (minutes?.[0].length ?? 0),
      unit,
      seconds: inSeconds(low) + (high ? 0 : extra),
      secondsMax: high ? inSeconds(high) + extra : null,
    };
  });
}

/** Makes one span of each two neighbours that `join` accepts, given the text between them. */
function joinNeighbours(
  text: string,
  spans: Span[],
  between: RegExp,
  join: (first: Span, second: Span) => Partial<Span> | null,
) {
  const joined: Span[] = [];
  for (const span of spans) {
    const last = joined[joined.length - 1];
    const both =
      last &&
      between.test(text.slice(last.end, span.start)) &&
      join(last, span);
    if (both) Object.assign(last, both, { end: span.end, unit: span.unit });
    else joined.push(span);
  }
  return joined;
}

const longest = (span: Span) => span.secondsMax ?? span.seconds;

/** "1 hour and 20 minutes" */
const asSum = (first: Span, second: Span) =>
  second.unit < first.unit
    ? {
        seconds: first.seconds + second.seconds,
        secondsMax: longest(first) + longest(second),
      }
    : null;

/** "45 minutes to 1 hour" */
const asRange = (first: Span, second: Span) =>
  second.seconds > longest(first) ? { secondsMax: longest(second) } : null;

/** Every duration in a text: "20–25 minutes", "1 h 30", "half an hour". */
export function findDurations(text: string): Duration[] {
  const spaced = text.replace(/\s/g, ' ');
  const sums = joinNeighbours(spaced, findParts(spaced), BETWEEN_PARTS, asSum);
  return joinNeighbours(spaced, sums, BETWEEN_ENDS, asRange).map(
    ({ start, end, seconds, secondsMax }) => ({
      start,
      end,
      text: text.slice(start, end),
      seconds,
      secondsMax: secondsMax && secondsMax > seconds ? secondsMax : null,
    }),
  );
}

function readMinutes(text: string) {
  const iso = /\d/.test(text) && ISO.exec(text);
  if (iso) {
    return ISO_MINUTES.reduce(
      (sum, minutes, at) => sum + minutes * numberValue(iso[at + 1] ?? '0'),
      0,
    );
  }
  const clock = CLOCK.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  const bare = BARE_NUMBER.exec(text)?.[1];
  if (bare) return numberValue(bare);
  // Some sites put words after the ISO prefix: "PT20 minutes".
  const [duration] = findDurations(text.replace(/^PT/, ''));
  return duration ? (duration.secondsMax ?? duration.seconds) / 60 : null;
}

/** Minutes from "PT95M", "3 hours 20 minutes", "1:30" or 45. A range gives its upper end. */
export function parseMinutes(
  time: string | number | null | undefined,
): number | null {
  const minutes =
    typeof time === 'string' ? readMinutes(cleanLine(time)) : time;
  const isPossible =
    minutes != null && minutes >= 0 && minutes <= RECIPE_LIMITS.minutes;
  return isPossible ? Math.round(minutes) : null;
}

/** "45 min", "1 h 35 min" or "2 days". */
export function formatMinutes(total: number) {
  const days = Math.floor(total / MINUTES_IN_A_DAY);
  const hours = Math.floor((total % MINUTES_IN_A_DAY) / 60);
  const minutes = total % 60;
  const parts = [
    days > 0 && `${days} ${days === 1 ? 'day' : 'days'}`,
    hours > 0 && `${hours} h`,
    (minutes > 0 || total === 0) && `${minutes} min`,
  ];
  return joinPresent(parts, ' ');
}
