import type { MeasuringSystem } from '../ingredients/convertIngredient';
import { RANGE_JOINER } from '../text/numbers';
import { finderOf, pattern, WORD_END } from '../text/patterns';

const DEGREES =
  '(?:[°º˚]|degrees?|deg\\.?|grad|degrés|grados|gradi|graden|graus)';
const findDegrees = finderOf(
  pattern`(?<![\d.,])((?:(?<![^ (])[-−])?\d{1,3}(?:[.,]\d)?)(?:°?(${RANGE_JOINER})(\d{1,3}))?(\s?${DEGREES})?(?:\s?(celsius|centigrade|fahrenheit|[CF℃℉]))?(?!\d)${WORD_END}`,
);
const OVEN =
  /oven|bak(?:e|ing)|roast|preheat|ofen|backen|(?:ober|unter)hitze|umluft|\b(?:le|au|un) four|enfourn|horn[oe]|forn[oa]/i;
/** A fan oven's figure goes without its sign: "180°C (fan 160)". */
const FAN_BEFORE = /\b(?:fan|umluft|heißluft):? $/i;
const FAN_AFTER = /^ (?:fan|umluft|heißluft)\b/i;
/** "Lower the heat by 25°F" is a step on the scale, and no point on it. */
const BEFORE_A_DIFFERENCE = /\b(?:by|um) (?:about |ca\. )?$/i;

/** How far apart the two halves of "180°C (160°C fan) or 350°F" may stand. */
const NEARBY = 30;

function toFahrenheit(celsius: number, isOven: boolean) {
  const exact = celsius * 1.8 + 32;
  if (!isOven || celsius < 110) return Math.round(exact);
  const dialMark = Math.round(exact / 25) * 25;
  return Math.abs(dialMark - exact) < 10 ? dialMark : Math.round(exact / 5) * 5;
}

function toCelsius(fahrenheit: number, isOven: boolean) {
  const exact = (fahrenheit - 32) / 1.8;
  return isOven && fahrenheit >= 225
    ? Math.round(exact / 10) * 10
    : Math.round(exact);
}

function scaleOf(
  value: number,
  degrees: string | undefined,
  sign: string | undefined,
  isOven: boolean,
): MeasuringSystem | null {
  if (sign) {
    // Without a degree sign, "2 C" and "12 c" are cups.
    if (!degrees && /^[cf]$/i.test(sign) && value < 30) return null;
    return /^[f℉]/i.test(sign) ? 'us' : 'metric';
  }
  if (!degrees || !isOven || value < 100) return null;
  // No oven is hotter than 300°C. Below that, only the language can tell.
  if (value > 300) return 'us';
  return /gra|és/i.test(degrees) ? 'metric' : null;
}

function findTemperatures(text: string, isOven: boolean) {
  return [...findDegrees(text)].flatMap(match => {
    const [all, low = '', joiner = '', high, degrees, sign] = match;
    const value = Number(low.replace(',', '.').replace('−', '-'));
    const [start, end] = [match.index, match.index + all.length];
    const before = text.slice(Math.max(0, start - NEARBY), start);
    const isFan =
      value >= 100 &&
      value <= 260 &&
      (FAN_BEFORE.test(before) || FAN_AFTER.test(text.slice(end)));
    const system =
      scaleOf(value, degrees, sign, isOven) ?? (isFan ? 'metric' : null);
    const isDifference = BEFORE_A_DIFFERENCE.test(before);
    const values = high ? [value, Number(high)] : [value];
    return system ? { start, end, system, values, joiner, isDifference } : [];
  });
}

/**
 * Shows temperatures in the cook's scale: an oven's at the mark on its dial,
 * and all others, such as meat's or sugar's, to the degree.
 */
export function convertTemperatures(text: string, system: MeasuringSystem) {
  const isOven = OVEN.test(text);
  const found = findTemperatures(text, isOven);
  const wanted = found.filter(temperature => temperature.system === system);
  const [convert, ratio, sign] =
    system === 'us' ? [toFahrenheit, 1.8, '°F'] : [toCelsius, 1 / 1.8, '°C'];

  return found.reduceRight((result, temperature) => {
    const { start, end, values, joiner, isDifference } = temperature;
    const isGiven = wanted.some(
      other => other.start - end < NEARBY && start - other.end < NEARBY,
    );
    if (isGiven) return result;
    const converted = values
      .map(value =>
        isDifference ? Math.round(value * ratio) : convert(value, isOven),
      )
      .join(joiner);
    return result.slice(0, start) + converted + sign + result.slice(end);
  }, text);
}
