import { withoutEmojiBullet } from '../text/cleanText';
import { FRACTION_SIGNS, NUMBER, numberValue, NUMERAL } from '../text/numbers';
import { AND_A_HALF } from '../text/numberWords';
import { anyOf, LETTERS, pattern, WORD_END } from '../text/patterns';
import { inflectFood, isCountedFood } from './inflectFood';
import { isPluralUnit, linkAfterUnit, readUnit } from './units';

type Rewrite = (line: string) => string;

const SMALL_FRACTION = /[¹²³⁴⁵⁷][/⁄][₁-₉]/g;
const WIDE_DIGITS = /[０-９][０-９．／]*/g;
const SYMBOL_FIRST = pattern`(?<=^|^\D{2,60} )(k?g|gr|[mcd]l)\.? (${NUMERAL})(?=$| [${LETTERS}(])`;
const COUNT = pattern`^(${NUMBER}) ?`;
const A_HALF_MORE = pattern`^ ?(?:${anyOf(AND_A_HALF)}(?!-)${WORD_END}|(?:(?:e|et|y) )?(?:1/2|½)(?= d[ei'’]))`;
const SUM = pattern`^(?!\d ?\+ ?(?:\d[/⁄]|[${FRACTION_SIGNS}]))(${NUMERAL}) ?\+ ?${NUMERAL} ?`;
const SIZE_TIMES_COUNT = pattern`^(${NUMERAL} ?(?:k?g|gr|[mc]?l|oz|lbs?)\.?) ?[x×] ?(\d{1,2})(?= )`;
const COOKS_FRACTION = /^(?:2\/3|3\/4|[357]\/8|\d?[13579]\/16)(?!\d)/;
/** They are often used in part, and then misspelt: "3/4 sticks butter". */
const SPLIT_UNITS = ['stick', 'mug', 'glass', 'spoon'];

/** "1¹⁄₂", "１００" */
const usualDigits: Rewrite = line =>
  line
    .replace(WIDE_DIGITS, digits => digits.normalize('NFKC'))
    .replace(SMALL_FRACTION, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(/^ | (?= )/g, '');

/** "1'000 g" and "1 500 g de farine", but neither "2 400 g tins" nor "1 250 g steak". */
const joinedThousands: Rewrite = line =>
  line
    .replace(/(?<![\d.,/])(\d{1,2})(?: (?=0\d0)|['’](?=\d{3}))/, '$1')
    .replace(
      /^(\d) (?=\d{3} (?:g|ml) ([^,(]*[^,( ]))/,
      (all, first: string, food: string) =>
        /^d[ei] |^d['’]/.test(food) ||
        (first === '1' &&
          !/ /.test(food) &&
          !readUnit(food) &&
          !isCountedFood(food))
          ? first
          : all,
    );

/** "0, 5 l" and ",5 l" */
const joinedDecimal: Rewrite = line =>
  line.replace(
    /^(\d?) ?, ?(?=\d{1,3} ?(?:kg|l|dl)\b)/i,
    (_all, whole) => `${whole || 0},`,
  );

/** "1.1/2 xícara" and "2 - 1/2 cups", but not "4 - 1/4 lb patties". */
const joinedFraction: Rewrite = line => {
  const [start, whole, dash, fraction] =
    /^(\d)(?:[.,]|( [-–] ))(1\/[234]|2\/3|3\/4) /.exec(line) ?? [];
  if (!start) return line;
  const rest = line.slice(start.length);
  return whole === '1' || !dash || readUnit(rest)?.unit.kind === 'volume'
    ? `${whole} ${fraction} ${rest}`
    : line;
};

/** The Italian "gr. 300 di farina", "Farina g 300" and "n. 2 uova". */
const numberFirst: Rewrite = line =>
  line.replace(/^n[.°º] ?(?=\d)/i, '').replace(SYMBOL_FIRST, '$2 $1');

/** The French "1 kg 500 de pommes" and "1l5 de lait". */
const unitLast: Rewrite = line =>
  line.replace(
    /^(\d)(?:(kg|l)(\d{1,3})(?= )| ?(kg|l) (\d{3})(?= d[e'’]))/i,
    '$1,$3$5 $2$4',
  );

/** In the German "1 gr. Dose" and "2 gr. Zwiebeln", that is no gram. */
const sizeInFull: Rewrite = line =>
  line.replace(/^(\d) gr\. (?=([A-ZÄ][^ ,(]*))/, (all, count, noun: string) =>
    isCountedFood(noun) || readUnit(noun) ? `${count} große ` : all,
  );

/** "100 + 20 g sugar" and "1/4 + 1/8 tsp salt", but not "1 + 1/2 cups". */
const unitTwice: Rewrite = line => {
  const [start, first] = SUM.exec(line) ?? [];
  const unit = start && readUnit(line.slice(start.length))?.written;
  return unit ? line.replace(/^[^+]+\+ ?/, `${first} ${unit} + `) : line;
};

/** "400 g x 2 tins" */
const countFirst: Rewrite = line => line.replace(SIZE_TIMES_COUNT, '$2 x $1');

/** "un demi-citron" */
const halfApart: Rewrite = line =>
  line.replace(/^(une? demi)-(?!glace)/i, '$1 ');

/** "1 taza y media de", "1 verre 1/2 de" and "2 and a half cups". */
const halfInTheNumber: Rewrite = line => {
  const [count, number] = COUNT.exec(line) ?? [];
  if (!count || !number) return line;
  const unit = readUnit(line.slice(count.length))?.written ?? '';
  const rest = line.slice(count.length + unit.length);
  const half = A_HALF_MORE.exec(rest)?.[0];
  const whole = numberValue(number);
  return half && Number.isInteger(whole)
    ? `${whole}½${unit && ' '}${unit}${rest.slice(half.length)}`
    : line;
};

/** "2-15 oz cans" are two cans, while a "14-16 oz can" is one. */
const timesForDash: Rewrite = line => {
  const [start, count = '', size = ''] =
    /^(\d{1,2}) ?[-–] ?(\d+(?:\.\d+)?(?: \d\/\d)?)[ -]?/.exec(line) ?? [];
  const measured = start && readUnit(line.slice(start.length));
  if (!measured || !measured.unit.system) return line;

  const item = readUnit(
    line.slice(start.length + measured.written.length).trimStart(),
  );
  const isCount =
    item?.unit.kind === 'package'
      ? count === '1' || isPluralUnit(item.written)
      : numberValue(size) > 10 * Number(count);
  return isCount ? line.replace(/ ?[-–] ?/, ' x ') : line;
};

function namesSeveral(text: string) {
  const { unit, written = '' } = readUnit(text) ?? {};
  const [food = ''] = text.split(/[ ,]/, 1);
  if (!unit) return inflectFood(food, 1) !== food;
  const isWhole = unit.kind === 'count' && !SPLIT_UNITS.includes(unit.id);
  return isPluralUnit(written) && (isWhole || linkAfterUnit(written) === 'di');
}

/** "30/40 g" and "2/3 spicchi" are ranges, while "2/3 cup" is a fraction. */
const dashForSlash: Rewrite = line => {
  const [start, low, high] = /^(\d+)\/(\d+) ?/.exec(line) ?? [];
  if (!start || Number(low) < 2 || Number(high) <= Number(low)) return line;
  const rest = line.slice(start.length);
  const unit = readUnit(rest)?.unit;
  const takesFractions =
    COOKS_FRACTION.test(line) ||
    (Number(high) <= 10 && unit && unit.factor > 1);
  return takesFractions && !namesSeveral(rest) ? line : line.replace('/', '-');
};

/** Respells the regional and hurried ways to write an amount in the one way that the parser reads. */
export const inPlainSpelling: Rewrite = line =>
  [
    withoutEmojiBullet,
    usualDigits,
    joinedThousands,
    joinedDecimal,
    joinedFraction,
    numberFirst,
    unitLast,
    sizeInFull,
    unitTwice,
    countFirst,
    halfApart,
    halfInTheNumber,
    timesForDash,
    dashForSlash,
  ].reduce((text, rewrite) => rewrite(text), line);
