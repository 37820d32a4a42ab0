import type { Element } from 'domhandler';
import { findAll } from 'domutils';
import { decodeBuffer } from 'encoding-sniffer';
import { escapeText } from 'entities';
import type { Fetched } from '../../fetcher/fetcher';
import { parseHtml } from '../html/parse-html';
import { type Line, linesOf } from '../html/text-lines';

/** The standard says 1,024, but browsers honour a later declaration, so pages have them. */
const CHARSET_WITHIN_BYTES = 16_384;

export interface Page {
  url: string;
  /** Both in the order of the document. */
  elements: Element[];
  lines: Line[];
}

export function openPage({ url, contentType, bytes }: Fetched): Page {
  const source = decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_WITHIN_BYTES,
  });
  const document = parseHtml(
    contentType.startsWith('text/plain')
      ? `<pre>${escapeText(source)}</pre>`
      : source,
  );
  return {
    url,
    elements: findAll(() => true, document),
    lines: linesOf(document),
  };
}
