import { cleanParagraphs } from '../../text/cleanText';
import { partOpenedBy } from '../lineMarks';
import { readFacts } from './facts';
import { withoutMarkup } from './withoutMarkup';

const LONGEST_LABEL = 30;
const BEFORE_A_NUMBER = /(?<=[.!?]) (?=\d{1,2}[.)] )/;

/** "1. Boil. 2. Drain." is two lines. */
function splitAtNumbers(line: string) {
  const parts = line.split(BEFORE_A_NUMBER);
  return parts.every((part, at) => parseInt(part, 10) === at + 1)
    ? parts
    : [line];
}

/** A text's lines, rid of what copying them from a page, a chat or a Markdown file leaves. */
export function pastedLines(text: string) {
  const lines: string[] = [];
  const plain = withoutMarkup(cleanParagraphs(text).split('\n'));
  for (const line of plain.flatMap(splitAtNumbers)) {
    // A page puts "Prep time:" and "10 mins" on a line each.
    const label = lines[lines.length - 1] ?? '';
    const isLabel =
      label.length < LONGEST_LABEL &&
      /^\D+$/.test(label) &&
      !(partOpenedBy(label) && !label.endsWith(':'));
    const fact = `${label} ${line}`;
    if (isLabel && /^\d/.test(line) && readFacts(fact))
      lines[lines.length - 1] = fact;
    else lines.push(line);
  }
  return lines;
}
