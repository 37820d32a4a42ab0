// eslint-disable-next-line no-control-regex -- removing them is the point
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u2060\ufeff]/g;
const LONE_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET =
  /^(?:[•◦▪▫●○■□▢☐☑✓✔‣⁃·►▶➤→]\ufe0f? ?|[-–—*+] |[-–*](?![-–*])|\[[ x]?\] ?){1,3}/;
const EMOJI_BULLET =
  /^(?:[\u231a-\u23ff\u2600-\u27bf\u2b50]|\ufe0f|\u200d|[\ud83c-\ud83e][\udc00-\udfff]){1,8} ?(?!$|\ufe0f|\u200d|[\ud83c-\ud83e])/;

const BEYOND_ASCII = /[^ -~\n\t]/;

const storable = (text: string) =>
  BEYOND_ASCII.test(text)
    ? text.replace(INVISIBLE, '').replace(LONE_SURROGATE, '').normalize('NFC')
    : text;

/** The text on one line, with single spaces and nothing invisible. */
export const cleanLine = (text: string) =>
  storable(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** Each line cleaned. Blank lines stay, as empty strings. */
export const cleanLines = (text: string) =>
  text.split(LINE_BREAK).map(cleanLine);

/** The text cleaned, with at most one blank line between paragraphs. */
export const cleanParagraphs = (text: string) =>
  cleanLines(text)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

export const hasBullet = (line: string) => BULLET.test(line);

export const withoutBullet = (line: string) => line.replace(BULLET, '');

export const withoutEmojiBullet = (line: string) =>
  line.replace(EMOJI_BULLET, '');

/** Drops the spaces and separators that are left at the ends of a cut. */
export const trimSeparators = (text: string) =>
  text.replace(/^[\s,;:–—-]+|(?<![\s,;:–—-])[\s,;:–—-]+$/g, '');

export const countWords = (line: string) => line.split(' ').length;

/** Joins the parts that have something in them. */
export const joinPresent = (
  parts: readonly (string | null | undefined | false)[],
  separator: string,
) => parts.filter(Boolean).join(separator);

/** What follows `start`, with which the text begins. */
export const after = (text: string, start: string) =>
  text.slice(start.length).trimStart();
