import { HEDGE } from '../ingredients/qualifiers';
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
/** "6 (as a side dish)" and "4 (12 tortillas)", but not "12 (cookies)" or "1 (9-inch)". */
const EXPLAINED_COUNT = pattern`^(?!1 )${COUNT} \((?:as an? |${NUMERAL}(?:-${NUMERAL})? (?!inch|ounce)[${LETTERS}]{4,}s\)$|[^()]* servings\))`;
const BARE_NUMBER = pattern`^${NUMERAL}$`;
const COUNT_OF_PIECES = /^makes:? [\d\s–-]+$/i;
const ZERO = /^0(?![.,]\d*[1-9])/;

function servingsIn(text: string) {
  const only = COUNT_OF_PIECES.test(text) ? null : ONLY_SERVINGS.exec(text);
  const [, low, high] =
    only ??
    COUNT_OF_SERVINGS.exec(text) ??
    SERVES_COUNT.exec(text) ??
    EXPLAINED_COUNT.exec(text) ??
    [];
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
  ].filter(text => text && !ZERO.test(text));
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
