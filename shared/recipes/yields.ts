import { inflectFood } from '../ingredients/inflectFood';
import { replaceMeasures } from '../ingredients/measures';
import { HEDGE, saysEach } from '../ingredients/qualifiers';
import {
  isAmountOfFood,
  scaleMeasure,
  type Scale,
} from '../ingredients/scaleIngredient';
import { isMeasured } from '../ingredients/units';
import { DEFAULT_SERVINGS, RECIPE_LIMITS } from '../schemas/recipe';
import { cleanLine } from '../text/cleanText';
import { NUMBER, numberValue, NUMERAL, RANGE_JOINER } from '../text/numbers';
import {
  anyOf,
  LETTERS,
  pattern,
  WORD_END,
  WORD_START,
} from '../text/patterns';
import { MAKES, SERVES, SERVINGS } from './vocabulary/yieldWords';

const COUNT = `(?:${HEDGE} ?)?(${NUMBER})(?:${RANGE_JOINER}(${NUMBER}))?`;
const LABELS = `(?:${anyOf([...MAKES, ...SERVES])} ?:? ?){0,2}`;
const ONLY_SERVINGS = pattern`^${LABELS}${COUNT}(?: ?${anyOf(SERVINGS)}){0,2}\.?$`;
const COUNT_OF_SERVINGS = pattern`(?<![${LETTERS}\d])${COUNT} (?:[${LETTERS}-]{1,20} )?${anyOf(SERVINGS)}${WORD_END}`;
const SERVES_COUNT = pattern`${WORD_START}(?:serves|feeds):? ${COUNT}`;
const BARE_NUMBER = pattern`^${NUMERAL}$`;
const COUNTED_THING = pattern`^(\D{0,20}?(${NUMERAL}) )([^,;(]*[^,;( ])`;

function servingsIn(text: string) {
  // "Makes 12" counts pieces.
  const only = /^makes:? [\d\s–-]+$/i.test(text)
    ? null
    : ONLY_SERVINGS.exec(text);
  const [, low, high] =
    only ?? COUNT_OF_SERVINGS.exec(text) ?? SERVES_COUNT.exec(text) ?? [];
  const count = low ? numberValue(high ?? low) : 0;
  const fits =
    Number.isInteger(count) && count >= 1 && count <= RECIPE_LIMITS.servings;
  return {
    text,
    count: fits ? count : null,
    saysMore: !(fits && only && !high),
  };
}

/**
 * Servings from what a source says of its yield. Words that say more than a
 * number of servings ("12 cookies", "Serves 4–6") are kept as `yieldText`.
 */
export function readYield(
  statements: readonly (string | number | null | undefined)[],
) {
  const texts = [
    ...new Set(statements.map(statement => cleanLine(String(statement ?? '')))),
  ].filter(text => text && !/^0(?![.,]\d*[1-9])/.test(text));
  // Pages often give ["12", "12 cookies"], where the 12 counts cookies too.
  const explained = new Set(
    texts
      .filter(text => !BARE_NUMBER.test(text))
      .flatMap(text => text.match(/\d+(?:\.\d+)?/)?.[0] ?? []),
  );
  const readings = texts.filter(text => !explained.has(text)).map(servingsIn);

  const servings = readings.find(({ count }) => count)?.count;
  const wordy = readings
    .filter(({ saysMore }) => saysMore)
    .map(({ text }) => text);
  return {
    servings: servings ?? DEFAULT_SERVINGS,
    servingsAssumed: !servings,
    yieldText: wordy.join(', ') || null,
  };
}

/** "Makes 1.5 litres" doubles to "Makes 3 litres". The size of a tin or of one piece stays. */
export function scaleYield(text: string, scale: Scale) {
  let countsPieces = false;
  const scaled = replaceMeasures(
    text.replace(/^((?:makes )?)one\b/i, '$11'),
    (measure, before, after) => {
      const isWeighed = measure.unit !== null && isMeasured(measure.unit);
      const isOfOnePiece =
        isWeighed &&
        countsPieces &&
        (saysEach(after) ||
          !/^\)?(?:$|[,;.])/.test(after) ||
          /(?:of|à|de|x) $/.test(before));
      const endsClause =
        !measure.unit && /^(?:$|[,;.)])/.test(after) && !/[x×] ?$/.test(before);
      if (isOfOnePiece || !(endsClause || isAmountOfFood(measure, after)))
        return null;
      countsPieces ||= !isWeighed;
      return scaleMeasure(measure, scale);
    },
  );
  if (!countsPieces) return scaled;
  return scaled.replace(
    COUNTED_THING,
    (_all, start: string, count: string, thing: string) =>
      start + inflectFood(thing, numberValue(count)),
  );
}
