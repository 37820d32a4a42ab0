import { withoutEmojiBullet } from '../../text/cleanText';
import { hasStepNumber, markedHeading } from '../lineMarks';

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?\.?`;
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const SENT_AT = `(?:${DATE},? ${TIME}|${TIME},? ${DATE})`;
/** "[3/12/26, 18:42] Mum: " and "3.12.26, 18:42 - Mum: " from WhatsApp, "Mum, [3.12.26 18:42]" from Telegram. */
const SENDER = new RegExp(
  String.raw`^(?:(?:\[${SENT_AT}\]|${SENT_AT} -) [^:]{1,40}: ?|[^,]{1,40}, \[${SENT_AT}\]$)`,
  'i',
);
const RULE = /^[-_=*~]{3,}$/;
const TABLE_RULE = /^\|[ :|-]+$/;
const PICTURE = /!\[[^\]]{0,200}\]\([^)]{1,500}\) ?/g;
const LINK = /\[([^\]]{1,200})\]\((\S{1,500}?)\)/g;
const EMPHASIS =
  /\*\*([^*]{1,200})\*\*|(?<![^ (])(__?|[*`])([^*_` ][^*_`]{0,200})(?<! )\2(?!\w)/g;

const withoutEmphasis = (text: string) => text.replace(EMPHASIS, '$1$3');

/** Bold type goes, unless it marks a heading. "### Step 1" is a number, not a heading. */
function withoutMarkdown(line: string) {
  const heading = markedHeading(line);
  if (!heading) return withoutEmphasis(line);
  const words = withoutEmphasis(heading);
  return hasStepNumber(words) ? words : line.replace(heading, () => words);
}

const cellsJoined = (row: string) => row.replace(/[ |]*\| ?/g, ' ').trim();

/** The lines without what a chat app or Markdown puts around their words. */
export const withoutMarkup = (lines: readonly string[]) =>
  lines.map((line, at) => {
    const isTableHead =
      TABLE_RULE.test(lines[at + 1] ?? '') && !/\d/.test(line);
    if (RULE.test(line) || TABLE_RULE.test(line)) return '';
    if (line.startsWith('|'))
      return isTableHead ? '' : withoutEmphasis(cellsJoined(line));
    const words = withoutEmojiBullet(
      line.replace(SENDER, '').replace(/^>[> ]*/, ''),
    );
    return withoutMarkdown(words.replace(PICTURE, '').replace(LINK, '$1 ($2)'));
  });
