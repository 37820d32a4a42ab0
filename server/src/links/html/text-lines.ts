import {
  type AnyNode,
  type Element,
  hasChildren,
  isTag,
  isText,
  type Text,
} from 'domhandler';
import { cleanLine } from '../../../../shared/text/cleanText';
import { anyOf, list, pattern } from '../../../../shared/text/patterns';
import { parentOf } from './tree';

/** One line of a page, as a reader sees it. */
export interface Line {
  text: string;
  /** The element that the line's text starts in. */
  element: Element | null;
  /** The paragraph, list item or heading that holds it. */
  block: Element | null;
  /** Set off as headings are: by its tag, its class or bold type. */
  standsOut: boolean;
  /** Some of its words are set off. */
  hasEmphasis: boolean;
  isListItem: boolean;
}

const UNREAD = new Set(
  list(`
    button, figcaption, iframe, nav, noscript, script, select, style, svg,
    template, textarea, title, video`),
);
const BLOCKS = new Set(
  list(`
    article, aside, blockquote, dd, details, div, dl, dt, fieldset, figure,
    footer, form, h1, h2, h3, h4, h5, h6, header, hr, legend, li, main, ol, p,
    pre, section, summary, table, td, th, tr, ul`),
);
const ROWS = new Set(['li', 'tr']);
const EMPHASIS = new Set(
  list('b, h1, h2, h3, h4, h5, h6, legend, strong, summary, th, u'),
);
const HEADING_CLASS =
  /head(?:ing|line)|sub-?head|title|group[-_]*(?:name|header)/i;
const UNSEEN_CLASS = /sr-only|screen-reader|visually-?hidden/i;
const AMOUNT_CLASS = /ingredients?[-_]*(?:amount|quantit|qty)/i;
/** What marks the place of an advertisement or credits a picture, even in the middle of a list. */
const INTERRUPTION = pattern`^\W*${anyOf(
  list(`
    advertisement, article continues below this ad, advertisement - continue reading below, anzeige, werbung,
    publicité, la suite après la publicité, publicidad, publicidade, pubblicità, advertentie, annons, reklama`),
)}\W*$|^(?:ph|f)oto(?:['’]?s| credits?)? ?:\S*(?: \S+){0,6}$`;
const BARE_AMOUNT = /^(?!\d+\.$)\p{N}[\p{N} .,/⁄–-]{0,12}[\p{L}.()]{0,14}$/u;

/** A list item or table row in more pieces than this is layout, not one line. */
const MAX_ROW_PIECES = 5;
const MAX_LINES = 30_000;
/** More than a whole recipe may hold. */
const LONGEST_LINE = 200_000;

export const linesOf = (node: AnyNode): Line[] => new LineReader().read(node);

export const textOf = (node: AnyNode | null): string =>
  node
    ? linesOf(node)
        .map(line => line.text)
        .join('\n')
    : '';

interface Setting {
  block: Element | null;
  standsOut: boolean;
}

class LineReader {
  private readonly lines: Line[] = [];
  private open: Line | null = null;
  private rowsSeen = 0;

  read(node: AnyNode): Line[] {
    this.visit(node, { block: null, standsOut: false });
    this.endLine();
    return this.lines;
  }

  private visit(node: AnyNode, setting: Setting) {
    if (this.lines.length >= MAX_LINES) return;
    if (isText(node)) {
      this.visitText(node, setting);
    } else if (isTag(node)) {
      if (isRead(node)) this.visitElement(node, setting);
    } else if (hasChildren(node)) {
      for (const child of node.children) this.visit(child, setting);
    }
  }

  private visitText(node: Text, setting: Setting) {
    const pieces =
      setting.block?.name === 'pre'
        ? node.data.split('\n', MAX_LINES)
        : [node.data];
    pieces.forEach((piece, at) => {
      if (at > 0) this.endLine();
      this.addText(piece, parentOf(node), setting);
    });
  }

  private visitElement(element: Element, outer: Setting) {
    const isBlock = BLOCKS.has(element.name);
    if (isBlock || element.name === 'br') this.endLine();
    else if (
      this.open &&
      (isSpacedByStyle(element) || opensAnAmount(element, this.open.text))
    )
      this.open.text += ' ';

    const [firstLine, rowsBefore] = [this.lines.length, this.rowsSeen];
    const setting = isBlock
      ? {
          block: element,
          standsOut: setsOff(element) || EMPHASIS.has(outer.block?.name ?? ''),
        }
      : { block: outer.block, standsOut: outer.standsOut || setsOff(element) };
    for (const child of element.children) this.visit(child, setting);
    if (!isBlock) return;

    this.endLine();
    if (this.rowsSeen === rowsBefore) this.joinIfRow(element, firstLine);
    if (ROWS.has(element.name)) this.rowsSeen++;
  }

  private addText(
    text: string,
    element: Element | null,
    { block, standsOut }: Setting,
  ) {
    if (!this.open && !/\S/.test(text)) return;
    this.open ??= {
      text: '',
      element,
      block,
      standsOut: true,
      hasEmphasis: false,
      isListItem: block?.name === 'li',
    };
    this.open.text += text;
    this.open.hasEmphasis ||= standsOut;
    this.open.standsOut &&= standsOut || !/[\p{L}\p{N}]/u.test(text);
  }

  private endLine() {
    if (!this.open) return;
    this.open.text = cleanLine(this.open.text.slice(0, LONGEST_LINE));
    if (this.open.text && !INTERRUPTION.test(this.open.text))
      this.lines.push(this.open);
    this.open = null;
  }

  /** An amount and a name in boxes of their own still read as one line. */
  private joinIfRow(block: Element, firstLine: number) {
    const first = this.lines[firstLine];
    if (!first || this.lines.length - firstLine > MAX_ROW_PIECES) return;
    const pieces = this.lines.slice(firstLine);
    if (!ROWS.has(block.name) && !isAmountAndName(pieces)) return;

    this.lines.splice(firstLine, pieces.length, {
      text: pieces.map(piece => piece.text).join(' '),
      element: first.element,
      block,
      standsOut: pieces.every(piece => piece.standsOut),
      hasEmphasis: pieces.some(piece => piece.hasEmphasis),
      isListItem: true,
    });
  }
}

const isRead = (element: Element) =>
  (!UNREAD.has(element.name) || isGlossaryWord(element)) &&
  !UNSEEN_CLASS.test(element.attribs.class ?? '');

/** A button in the middle of a sentence is one of its words, and opens an explanation. */
const isGlossaryWord = ({ name, prev, next }: Element) =>
  name === 'button' &&
  [prev, next].every(side => side && isText(side) && /\S/.test(side.data));

const setsOff = ({ name, attribs }: Element) =>
  EMPHASIS.has(name) || HEADING_CLASS.test(attribs.class ?? '');

/** `<span class="unit">g</span><span class="food">rice</span>` is two words. */
const isSpacedByStyle = ({ prev, attribs }: Element) =>
  prev !== null && isTag(prev) && prev.attribs.class !== attribs.class;

/** So is `<b>rice</b><u>200 g</u>`. */
const opensAnAmount = ({ prev, firstChild }: Element, before: string) =>
  prev !== null &&
  isTag(prev) &&
  firstChild !== null &&
  isText(firstChild) &&
  /^\d/.test(firstChild.data) &&
  /\p{L}/u.test(before.slice(-1));

const isAmount = ({ text, block }: Line) =>
  BARE_AMOUNT.test(text) || AMOUNT_CLASS.test(block?.attribs.class ?? '');

/** Pieces in boxes that are styled alike, such as "2 eggs" and "salt", are a list instead. */
const isAmountAndName = (pieces: Line[]) =>
  pieces.length > 1 &&
  pieces.every(({ text, isListItem }) => text.length <= 80 && !isListItem) &&
  pieces.some(isAmount) &&
  pieces.filter(piece => isAmount(piece) || /^\p{N}/u.test(piece.text))
    .length === 1 &&
  new Set(pieces.map(({ block }) => block?.attribs.class)).size > 1;
