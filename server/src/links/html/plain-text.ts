import { decodeHTMLStrict } from 'entities';
import { cleanLines } from '../../../../shared/text/cleanText';

// Only what is surely a tag: "keep it <70 °C" and "<to taste>" are text.
const TAG =
  /<(?!(?!p |div |span |li )[a-z]+ [a-z ]+>)\/?([a-z][a-z0-9:-]*)(?:\s[^<>]*)?\/?>|<!--[^<>]*-->/gi;
const ENDS_A_LINE = /^(?:br|div|h\d|li|ol|p|tr|ul)$/i;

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

/** The lines of a data field that may hold tags and entities, without them. */
export function plainLines(field: string): string[] {
  let text = ungarbled(field);
  for (let layer = 0; layer < ESCAPE_LAYERS && /[&<]/.test(text); layer++) {
    text = decodeHTMLStrict(text).replace(TAG, (_tag, name: string = '') =>
      ENDS_A_LINE.test(name) ? '\n' : '',
    );
  }
  return cleanLines(text).filter(Boolean);
}

export const plainText = (field: string) => plainLines(field).join(' ');
