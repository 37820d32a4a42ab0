import { countWords, hasBullet, withoutBullet } from '../text/cleanText';
import { FRACTION_SIGNS } from '../text/numbers';
import { anyOf, pattern } from '../text/patterns';
import {
  FOR_THE,
  PART_HEADINGS,
  SECTION_NAMES,
  SECTIONS_OR_FOODS,
  STEP_WORDS,
} from './vocabulary/headings';

export type Part = keyof typeof PART_HEADINGS;

const LONGEST_HEADING = 120;
const MOST_HEADING_WORDS = 7;

const STEP_NUMBER = pattern`^(?:${anyOf(STEP_WORDS)} ?\d{1,3}(?!\d) ?[.):–—-]?|\(?\d{1,3}(?:\.?\)|\.-|- (?!\d|to )|[.:](?!\d)| [–—-] (?!\d))|\d\ufe0f?\u20e3|[①-⑳]) ?`;
const MARKED_HEADING =
  /^(?:#{1,6} ?(.+)|(?:\*{1,2}|_{1,2}|={2,}|-{2,}) ?([^*_=]+?) ?(?:\*{1,2}|_{1,2}|={2,}|-{2,}):?|\[([^\];]{2,})\])$/;
const NAMES_A_SECTION = pattern`^(?:${anyOf(FOR_THE)}(?: |(?<=['’]))[^,.:;\d]+|${anyOf([...SECTION_NAMES, ...SECTIONS_OR_FOODS])})$`;
const STARTS_WITH_NUMBER = pattern`^[\d${FRACTION_SIGNS}]`;
const PARTS = Object.entries(PART_HEADINGS).map(
  ([part, headings]) =>
    [part as Part, pattern`^(?:the )?${anyOf(headings)}$`] as const,
);
const DECORATION = /^[^a-zà-ÿ\d]+|(?<=[a-zà-ÿ])[^a-zà-ÿ\d]+$/gi;

export const hasStepNumber = (line: string) => STEP_NUMBER.test(line);

export const withoutStepMark = (line: string) =>
  hasStepNumber(line) ? line.replace(STEP_NUMBER, '') : withoutBullet(line);

/** The words of "## Pastry", "**Pastry**" or "[Pastry]", or null for a plain line. */
export function markedHeading(line: string) {
  const match = line.length <= LONGEST_HEADING && MARKED_HEADING.exec(line);
  return match ? (match[1] ?? match[2] ?? match[3] ?? null) : null;
}

/** The part of a recipe that a line such as "🥕 INGREDIENTS:" opens. */
export function partOpenedBy(line: string): Part | null {
  if (line.length > LONGEST_HEADING || line.endsWith('.')) return null;
  const words = line.replace(DECORATION, '');
  return PARTS.find(([, heading]) => heading.test(words))?.[0] ?? null;
}

/** The section that a line such as "For the pastry" or "Custard:" opens. */
export function sectionOpenedBy(line: string): string | null {
  const marked = markedHeading(line);
  const title = (marked ?? line).replace(/ ?:$/, '');
  if (!title || title.length > LONGEST_HEADING) return null;
  if (marked) return title;
  if (
    hasBullet(line) ||
    STARTS_WITH_NUMBER.test(line) ||
    countWords(title) > MOST_HEADING_WORDS
  )
    return null;
  return line.endsWith(':') || NAMES_A_SECTION.test(line) ? title : null;
}
