import type { MeasuringSystem } from '../ingredients/convertIngredient';
import { RANGE_JOINER } from '../text/numbers';
import { everywhere, pattern, WORD_END } from '../text/patterns';

const DEGREES =
  '(?:[°º˚]|degrees?|deg\\.?|grad|degrés|grados|gradi|graden|graus)';
const TEMPERATURE = everywhere(
  pattern`(?<![\d.,])((?:(?<![^ (])[-−])?\d{1,3}(?:[.,]\d)?)(?:°?(${RANGE_JOINER})(\d{1,3}))?(\s?${DEGREES})?\s?(celsius|centigrade|fahrenheit|[CF℃℉])${WORD_END}`,
);
const OVEN = /oven|bake|roast|preheat|ofen|back|hitze|umluft|four|horn|forn/i;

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

function findTemperatures(text: string) {
  return [...text.matchAll(TEMPERATURE)].flatMap(match => {
    const [all, low = '', joiner = '', high, degrees, scale = ''] = match;
    // Without a degree sign, "2 C" and "12 c" are cups.
    if (!degrees && /^[cf]$/i.test(scale) && !(Number(low) >= 30)) return [];
    return {
      start: match.index,
      end: match.index + all.length,
      system: /^[f℉]/i.test(scale) ? 'us' : 'metric',
      values: (high ? [low, high] : [low]).map(value =>
        Number(value.replace(',', '.').replace('−', '-')),
      ),
      joiner,
    };
  });
}

/**
 * Shows temperatures in the cook's scale: an oven's at the mark on its dial,
 * and all others, such as meat's or sugar's, to the degree.
 */
export function convertTemperatures(text: string, system: MeasuringSystem) {
  const found = findTemperatures(text);
  const wanted = found.filter(temperature => temperature.system === system);
  const [convert, sign] =
    system === 'us' ? [toFahrenheit, '°F'] : [toCelsius, '°C'];
  const isOven = OVEN.test(text);

  return found.reduceRight((result, { start, end, values, joiner }) => {
    const isGiven = wanted.some(
      other => other.start - end < NEARBY && start - other.end < NEARBY,
    );
    if (isGiven) return result;
    const converted = values.map(value => convert(value, isOven)).join(joiner);
    return result.slice(0, start) + converted + sign + result.slice(end);
  }, text);
}
