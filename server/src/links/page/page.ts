import type { Element } from 'domhandler';
import { decodeBuffer } from 'encoding-sniffer';
import { escapeText } from 'entities';
import type { Fetched } from '../../fetcher/fetcher';
import type { Line } from '../html/line';
import { parseHtml } from '../html/parse-html';
import { linesOf } from '../html/text-lines';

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
  const elements: Element[] = [];
  const document = parseHtml(
    contentType.startsWith('text/plain')
      ? `<pre>${escapeText(source)}</pre>`
      : source,
    elements,
  );
  return {
    url,
    elements,
    lines: linesOf(document),
  };
}
