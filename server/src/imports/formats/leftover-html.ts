import { decodeHTMLStrict } from 'entities';
import type {
  RawIngredient,
  RawRecipe,
} from '../../../../shared/recipes/rawRecipe';
import { cleanLine, cleanLines } from '../../../../shared/text/cleanText';

/** Only what is surely a tag: cooks type in the same fields, as in "salt <a pinch>". */
const TAG =
  /<\/[a-z][\w:]*>|<[a-z][\w:]*\s+[\w-]+ ?=[^<>]*>|<(?:[abipsu]|[bh]r|big|blockquote|body|center|code|d[dlt]|del|div|em|figcaption|figure|font|h\d|html|ins|label|li|mark|o:p|[ou]l|pre|section|small|span|strike|strong|su[bp]|table|tbody|t[dhr]|thead) ?\/?>|<!--[^<>]*-->/gi;
const ENTITY = /&#?\w+;/;
/** What a page hides or crosses out. */
const UNREAD = /<(del|s|script|strike|style)(?: [^<>]*)?>[^<]*<\/\1>/gi;
const RAISED_DEGREE = /<sup>[o0]<\/sup>/gi;
const ENDS_A_LINE = /^<\/?(?:br|div|h\d|li|ol|p|tr|ul)\b/i;
/** Without a space, the cells "2" and "400 g" would be 2400 g. */
const ENDS_A_WORD = /^<\/(?:t[dh]|d[dt])>/i;
/** Sites escape their text up to three times. */
const ESCAPE_LAYERS = 3;
const LINK =
  /<a\s[^<>]{0,200}?href=["'](https?:[^"'<>]+)["'][^<>]*>([^<>]*)<\/a>/gi;

const hasHtml = (text: string) => text.search(TAG) >= 0 || ENTITY.test(text);

const gapFor = (tag: string) =>
  ENDS_A_LINE.test(tag) ? '\n' : ENDS_A_WORD.test(tag) ? ' ' : '';

function linesShownBy(html: string) {
  let text = html;
  for (let layer = 0; layer < ESCAPE_LAYERS; layer++) {
    text = decodeHTMLStrict(text)
      .replace(UNREAD, '')
      .replace(RAISED_DEGREE, '°')
      // The fraction in 1<sup>1</sup>/<sub>2</sub>.
      .replace(/(?<=\d)<sup>(?=\d)/gi, ' ')
      .replace(TAG, gapFor);
  }
  return cleanLines(text).filter(Boolean);
}

/** Apps keep the tags and entities of the pages that they clipped. */
export function withoutHtml(text: string): string {
  if (!hasHtml(text)) return text;
  return cleanLines(text.replace(TAG, cleanLine))
    .flatMap(line => (hasHtml(line) ? linesShownBy(line) : line))
    .join('\n');
}

/** In a note, where a link leads is part of what it says. */
const noteWithoutHtml = (note?: string | null) =>
  note &&
  withoutHtml(
    note.replace(LINK, (_link, address: string, words: string) =>
      words === address ? address : `${words} (${address})`,
    ),
  );

function fieldsWithoutHtml<Fields extends object>(fields: Fields): Fields {
  const plain = { ...fields };
  for (const [key, value] of Object.entries(fields)) {
    if (typeof value === 'string')
      Object.assign(plain, { [key]: withoutHtml(value) });
  }
  return plain;
}

const lineWithoutHtml = <Row extends Exclude<RawIngredient, string>>(
  line: string | Row,
) => (typeof line === 'string' ? withoutHtml(line) : fieldsWithoutHtml(line));

export const recipeWithoutHtml = (raw: RawRecipe): RawRecipe => ({
  ...fieldsWithoutHtml(raw),
  ingredients: raw.ingredients?.map(lineWithoutHtml),
  steps: raw.steps?.map(lineWithoutHtml),
  yieldText: [raw.yieldText ?? []].flat().map(withoutHtml),
  tips: [raw.tips].flat().map(noteWithoutHtml),
  sourceUrl: noteWithoutHtml(raw.sourceUrl),
});
