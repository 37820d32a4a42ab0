import { readBracket } from '../text/brackets';
import { after } from '../text/cleanText';
import { NUMERAL } from '../text/numbers';
import { anyOf, LETTERS, pattern } from '../text/patterns';
import { findMeasures, readMeasure } from './measures';
import {
  ADJUSTING,
  HEDGE,
  OR_ELSE,
  roleOf,
  SIZE,
  withoutHedge,
} from './qualifiers';
import { inflectUnit, isMeasured, readUnit, type Unit } from './units';
import { OR, PLUS, WEIGHING } from './vocabulary/amountWords';

/** A qualifier, and the text that follows it. */
export type Reading = { text: string; rest: string } | null;

const MOST_SPELLINGS = 4;

export const TIMES = /^[x×*-] ?(?=\d)|^[x×] /i;
/** "½ of a 400 g tin" */
const OF_ONE = /^(?:of )?an? (?=[\d(])/;
const STARTS_WITH_NUMERAL = pattern`^${NUMERAL}`;
const FURTHER_COUNT = pattern`^\+ ?\d{1,2}(?= [${LETTERS}])`;
const SIZE_WORDS = pattern`^(${SIZE}),? `;
const DIMENSION = /^[ -](?:thick|long|wide|diameter|square|round|deep)\b/i;
const ALTERNATIVE = pattern`^ ?(?:[/|=x×]|${anyOf(OR)} |by |-by-) ?(?:${HEDGE} ?)?`;
const ADDITION = pattern`^(?:, )?${anyOf(PLUS)} ?`;
/** "2 Dosen à 400 g", "1 lata de 400 g", "1 cup - 125 g" */
const HOLDING = pattern`^${anyOf([...WEIGHING, '-', '–'])} (?=\d)`;

/** A measure with a unit, and its other spellings: "400g/14oz", "9 x 13-inch". */
function readMeasures(text: string): Reading {
  let length = 0;
  for (let next = 0, count = 0; count < MOST_SPELLINGS; count++) {
    const measure = readMeasure(text.slice(next));
    if (!measure || (measure.unit && !isMeasured(measure.unit))) break;
    next += measure.text.length;
    if (measure.unit?.kind === 'length') {
      next += DIMENSION.exec(text.slice(next))?.[0].length ?? 0;
    }
    if (measure.unit) length = next;
    // "1lb 2oz" and "1 pint 5fl oz" go on after a mere space.
    const mayGoOn = measure.unit?.id === 'pound' || measure.unit?.id === 'pint';
    const joiner = ALTERNATIVE.exec(text.slice(next))?.[0] ?? (mayGoOn && ' ');
    if (!joiner) break;
    next += joiner.length;
  }
  return length
    ? { text: text.slice(0, length), rest: text.slice(length).trimStart() }
    : null;
}

/** Whether the text is a weight or a volume and no more: "about 200 g/7 oz". */
export function isOnlyMeasures(text: string) {
  const kind = findMeasures(text)[0]?.unit?.kind;
  return (
    (kind === 'mass' || kind === 'volume') &&
    readMeasures(withoutHedge(text))?.rest === ''
  );
}

function readBracketed(text: string, unit: Unit | null): Reading {
  const bracket = readBracket(text);
  return bracket && roleOf(bracket.inside, unit)
    ? { text: bracket.inside, rest: bracket.rest }
    : null;
}

function readSizeWords(text: string): Reading {
  const [all, words] = SIZE_WORDS.exec(text) ?? [];
  return all && words ? { text: words, rest: after(text, all) } : null;
}

function readFurtherCount(text: string): Reading {
  const count = FURTHER_COUNT.exec(text)?.[0];
  return count ? { text: count, rest: after(text, count) } : null;
}

/** Between a count and its unit: "large", "(400 g)", "x 400g", "14-ounce", "+ 1". */
export function readBeforeUnit(text: string): Reading {
  const rest = text.replace(TIMES, '').replace(OF_ONE, '');
  return (
    readSizeWords(rest) ??
    readBracketed(rest, null) ??
    readMeasures(rest) ??
    readFurtherCount(rest)
  );
}

/** "minus 2 tbsp", or the "- 1 kg" after 500 g. The "- 250 ml" after a cup is the same again. */
function readAdjustment(text: string, unit: Unit): Reading {
  const word = ADJUSTING.exec(text)?.[0];
  const measure = word ? readMeasure(text.slice(word.length)) : null;
  if (!word || measure?.unit?.kind !== unit.kind) return null;
  const isMetric = ({ system }: Unit) => system === 'metric';
  return isMetric(measure.unit) === isMetric(unit)
    ? { text: word + measure.text, rest: after(text, word + measure.text) }
    : null;
}

/** "2 (4 oz) sticks", in the spelling that scales its count and not its size. */
function readSizedItems(count: string, text: string): Reading {
  const size = readBeforeUnit(text);
  const item = size && readUnit(size.rest)?.written;
  if (!item) return null;
  const times = roleOf(size.text, null) === 'itemSize' ? ' x' : '';
  return {
    text: `${count}${times} ${size.text} ${item}`,
    rest: after(size.rest, item),
  };
}

/** The count in "1 cup 2 sticks butter" and "200 g or 1 onion", but not in "2 lb 8 piece chicken". */
function readCount(text: string, followsOr: boolean): Reading {
  const count = STARTS_WITH_NUMERAL.test(text) ? readMeasure(text) : null;
  if (!count || count.hyphenated || text[count.text.length] !== ' ')
    return null;
  const reading = { text: count.text, rest: after(text, count.text) };
  const { writtenUnit, quantity, quantityMax } = count;
  if (!writtenUnit)
    return followsOr
      ? (readSizedItems(count.text, reading.rest) ?? reading)
      : null;
  return inflectUnit(writtenUnit, quantityMax ?? quantity) === writtenUnit
    ? reading
    : null;
}

/** The amount once more, in other terms: "/10oz", "or 4 cloves". */
function readSameAmount(text: string, unit: Unit): Reading {
  const or = OR_ELSE.exec(text)?.[0] ?? '';
  const rest = text.replace(ALTERNATIVE, '').replace(HOLDING, '');
  const mayBeCounted = isMeasured(unit) && !/^[x×]/i.test(text);
  const same =
    readMeasures(rest) ?? (mayBeCounted ? readCount(rest, or !== '') : null);
  return same && { ...same, text: or + same.text };
}

/** Between a unit and its food: "(180 g)", "/10oz", "plus 2 tbsp", the "2oz" of "1lb 2oz". */
export function readAfterUnit(
  text: string,
  unit: Unit,
  quantity: number,
): Reading {
  const plus = ADDITION.exec(text)?.[0] ?? '';
  const added = readMeasure(text.slice(plus.length));
  // Spoons go with any system: "1 cup 2 tbsp" adds up, while "¼ cup 4 tbsp" says the same twice.
  const isSmallerPart =
    added?.unit?.kind === unit.kind &&
    added.unit.factor < unit.factor &&
    (added.unit.system === unit.system ||
      (!added.unit.system &&
        2 * added.quantity * added.unit.factor <= quantity * unit.factor));
  if (added?.unit && (plus || isSmallerPart)) {
    const word = plus.replace(',', '').trim() || '+';
    return {
      text: `${word} ${added.text}`,
      rest: after(text, plus + added.text),
    };
  }
  return (
    readAdjustment(text, unit) ??
    readBracketed(text, unit) ??
    readSameAmount(text, unit)
  );
}
