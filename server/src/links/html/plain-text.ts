import { decodeHTMLStrict } from 'entities';
import { cleanLines } from '../../../../shared/text/cleanText';

// Only what is surely a tag: "keep it <70 °C" is text.
const TAG = /<\/?([a-z][a-z0-9:-]*)(?:\s[^<>]*)?\/?>|<!--[^<>]*-->/gi;
const ENDS_A_LINE = /^(?:br|div|h\d|li|ol|p|tr|ul)$/i;

/** Sites escape their text once, twice or even three times. */
const ESCAPE_LAYERS = 3;

/** The lines of a data field that may hold tags and entities, without them. */
export function plainLines(field: string): string[] {
  let text = field;
  for (let layer = 0; layer < ESCAPE_LAYERS && /[&<]/.test(text); layer++) {
    text = decodeHTMLStrict(text).replace(TAG, (_tag, name: string = '') =>
      ENDS_A_LINE.test(name) ? '\n' : '',
    );
  }
  return cleanLines(text).filter(Boolean);
}

export const plainText = (field: string) => plainLines(field).join(' ');
