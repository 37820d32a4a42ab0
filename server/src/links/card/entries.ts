import { readFacts } from '../../../../shared/recipes/pasted/facts';
import type { Line } from '../html/text-lines';
import type { Entry } from '../page/page-recipe';
import { CONTROLS, partHeadedBy, STEP_NUMBER } from './page-words';

const LONGEST_SECTION_NAME = 80;

export const isFurniture = ({ text }: Line) =>
  text.length <= 60 &&
  (CONTROLS.test(text) || Boolean(partHeadedBy(text) ?? readFacts(text, true)));

export const canNameSection = (line: Line) =>
  line.text.length <= LONGEST_SECTION_NAME &&
  /^[^\p{N}(]/u.test(line.text) &&
  !/[.!]$/.test(line.text) &&
  !STEP_NUMBER.test(line.text) &&
  !isFurniture(line);

export const looksLikeHeading = (line: Line) =>
  (line.standsOut || /[:：]$/.test(line.text)) && canNameSection(line);

/** Turns the lines of a list into its entries, each under the heading above it. */
export function entriesOf(lines: Line[]): Entry[] {
  const content = lines.filter(
    line => !isFurniture(line) && !STEP_NUMBER.test(line.text),
  );
  const allStandOut = content.every(line => line.standsOut);
  let section: string | null = null;
  return content.flatMap((line, index) => {
    const opensList =
      !line.isListItem &&
      content[index + 1]?.isListItem &&
      canNameSection(line);
    if (opensList || (!allStandOut && looksLikeHeading(line))) {
      section = line.text;
      return [];
    }
    return { text: line.text, section };
  });
}
