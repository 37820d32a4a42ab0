import type { Element } from 'domhandler';
import { findAll } from 'domutils';
import { decodeBuffer } from 'encoding-sniffer';
import type { Fetched } from '../../fetcher/fetcher';
import { parseHtml } from '../html/parse-html';
import { type Line, linesOf } from '../html/text-lines';

export interface Page {
  url: string;
  /** Both in the order of the document. */
  elements: Element[];
  lines: Line[];
}

export function openPage({ url, contentType, bytes }: Fetched): Page {
  const document = parseHtml(
    decodeBuffer(bytes, {
      transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
    }),
  );
  return {
    url,
    elements: findAll(() => true, document),
    lines: linesOf(document),
  };
}
