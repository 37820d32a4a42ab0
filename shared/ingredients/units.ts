import { anyOf, LETTERS, pattern } from '../text/patterns';
import { NOT_AMOUNTS } from './vocabulary/amountWords';
import { UNIT_NAMES, type Link } from './vocabulary/unitNames';
import {
  MEASURED_UNITS,
  PACKAGE_UNITS,
  type UnitSize,
} from './vocabulary/unitSizes';
import { formFor, wordForms, type WordForms } from './vocabulary/wordForms';

export interface Unit extends UnitSize {
  /** The same for every spelling, in every language. */
  id: string;
}

interface Spelling extends WordForms {
  unit: Unit;
  link: Link | null;
}

const MOST_WORDS_IN_A_UNIT = 3;
const OPTIONAL_PLURAL = String.raw`\((?:e?[ns]|e|x)\)|/e?n\b`;
const OPTIONAL_PLURALS = new RegExp(OPTIONAL_PLURAL, 'gi');
const NEXT_WORD = pattern`^(?: ?[${LETTERS}]{1,20}(?:${OPTIONAL_PLURAL})?\.?| \([${LETTERS} ]{1,20}\))`;
const INCH_MARK = /^(?:["”″]|'')/;
const A_FOOD = pattern`^${anyOf(NOT_AMOUNTS)}`;
// In "2 c. de azúcar" and "1 c/s", the c is some spoon and no cup.
const SOME_SPOON = /^c\.?(?: de | d['’]| à | ras|\/[a-z])/i;

/** "C. à s." and "c a s" are one spelling. Only "T" and "t" differ by case. */
function spellingKey(written: string) {
  if (/^[a-z]+(?: [a-z]+)*$/.test(written)) return written;
  if (/^T\.?$/.test(written)) return 'T';
  return written
    .replace(OPTIONAL_PLURALS, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s.()]+/g, ' ')
    .trim()
    .toLowerCase();
}

const unitWithId = (id: string): Unit => ({
  id,
  ...(MEASURED_UNITS[id] ?? {
    kind: PACKAGE_UNITS.has(id) ? 'package' : 'count',
    factor: 1,
    system: null,
  }),
});

const SPELLINGS = new Map<string, Spelling>();
for (const { link, names } of UNIT_NAMES) {
  for (const [id, entries] of Object.entries(names)) {
    for (const forms of wordForms(entries)) {
      const spelling = { ...forms, link, unit: unitWithId(id) };
      // The exact form tells the German "Tasse" from the French "tasse".
      const exact = [forms.singular, forms.plural];
      for (const key of [
        ...exact,
        ...exact.map(form => `~${spellingKey(form)}`),
      ]) {
        if (!SPELLINGS.has(key)) SPELLINGS.set(key, spelling);
      }
    }
  }
}

const findSpelling = (written: string) =>
  SPELLINGS.get(written) ?? SPELLINGS.get(`~${spellingKey(written)}`);

/** What a written unit is, or null for a unit of the cook's own. */
export const findUnit = (written: string | null | undefined): Unit | null =>
  (written && findSpelling(written)?.unit) || null;

/** Whether the unit has a fixed size, as grams do and handfuls don't. */
export const isMeasured = (unit: Unit) => unit.id in MEASURED_UNITS;

/** The longest unit that the text begins with. */
export function readUnit(text: string): { unit: Unit; written: string } | null {
  const mark = INCH_MARK.exec(text);
  if (mark) return { unit: unitWithId('inch'), written: mark[0] };

  let longest = null;
  let written = '';
  for (let words = 0; words < MOST_WORDS_IN_A_UNIT; words++) {
    const word = NEXT_WORD.exec(text.slice(written.length));
    if (!word) break;
    written += word[0];
    const unit = findUnit(written);
    if (unit) longest = { unit, written };
  }
  if (longest?.unit.id === 'cup' && SOME_SPOON.test(text)) return null;
  return longest && !A_FOOD.test(text) ? longest : null;
}

/** "cup" for 1 and "cups" for 2. Abbreviations and unknown units stay as written. */
export function inflectUnit(written: string, quantity: number) {
  const spelling = findSpelling(written);
  if (!spelling) return written;
  const form = formFor(spelling, quantity, written);
  return spellingKey(form) === spellingKey(written) ? written : form;
}

export const isPluralUnit = (written: string) =>
  inflectUnit(written, 1) !== written;

export const linkAfterUnit = (written: string) =>
  findSpelling(written)?.link ?? null;
