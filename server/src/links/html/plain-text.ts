import { decodeHTMLStrict } from 'entities';
import { cleanLines } from '../../../../shared/text/cleanText';
import {
  anyOf,
  everywhere,
  list,
  pattern,
} from '../../../../shared/text/patterns';

const TAG_NAME = anyOf(
  list(`
    a, article, b, big, blockquote, body, br, center, code, dd, del, div, dl, dt, em, figcaption, figure, font,
    h1, h2, h3, h4, h5, h6, hr, html, i, img, ins, label, li, mark, nobr, o:p, ol, p, pre, s, section, small, span,
    strike, strong, sub, sup, table, tbody, td, th, thead, tr, u, ul, wbr`),
);
/** Only what is surely a tag: "keep it <70 °C", "<large>" and "<a pinch>" are text. */
export const TAG = everywhere(
  pattern`</[a-z][\w:-]*>|<[a-z][\w:-]*\s[\s\w-]*=[^<>]*>|<(?:p|div|span|li)\s[^<>]*>|<${TAG_NAME}\s*/?>|<!--[^<>]*-->`,
);
/** What a page hides or crosses out. */
const UNREAD = /<(del|s|script|strike|style)(?: [^<>]*)?>[^<]*<\/\1>/gi;
const RAISED_DEGREE = /<sup>[o0]<\/sup>/gi;
const ENDS_A_LINE = /^<\/?(?:br|div|h\d|li|ol|p|tr|ul)\b/i;
/** Without a space, the cells "2" and "400 g" would be 2400 g. */
const ENDS_A_WORD = /^<\/(?:t[dh]|d[dt])>/i;

/** Sites escape their text once, twice or even three times. */
const ESCAPE_LAYERS = 3;

/** Some sites store "1¼" as "1Â¼" or "1u00bc", which would read as 1. */
const ungarbled = (text: string) =>
  text
    .replace(/Â[\xa0-¿]|(?<!\p{Lu}{2})Ã[¡-¿]/gu, sign =>
      Buffer.from(sign, 'latin1').toString(),
    )
    .replace(
      /\\?u00(2[267]|3[ce]|a0|b[0c-e])(?![\w-]{0,100}\.[a-z]{3})/g,
      '&#x$1;',
    );

const gapFor = (tag: string) =>
  ENDS_A_LINE.test(tag) ? '\n' : ENDS_A_WORD.test(tag) ? ' ' : '';

/** The lines of a data field that may hold tags and entities, without them. */
export function plainLines(field: string): string[] {
  let text = ungarbled(field);
  for (let layer = 0; layer < ESCAPE_LAYERS && /[&<]/.test(text); layer++) {
    text = decodeHTMLStrict(text)
      .replace(UNREAD, '')
      .replace(RAISED_DEGREE, '°')
      // The fraction in 1<sup>1</sup>/<sub>2</sub>.
      .replace(/(?<=\d)<sup>(?=\d)/gi, ' ')
      .replace(TAG, gapFor);
  }
  return cleanLines(text).filter(Boolean);
}

export const plainText = (field: string) => plainLines(field).join(' ');
