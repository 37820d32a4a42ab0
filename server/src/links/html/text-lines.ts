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
import type { Line } from './line';
import { isBlock, isEmphasis, isRead, isSpacedByStyle, setsOff } from './looks';
import { isRowTag, joinIfRow } from './rows';
import { parentOf } from './tree';

/** What marks the place of an advertisement or credits a picture, even in the middle of a list. */
const INTERRUPTION = pattern`^\W*${anyOf(
  list(`
    advertisement, article continues below this ad, advertisement - continue reading below, anzeige, werbung,
    publicité, la suite après la publicité, publicidad, publicidade, pubblicità, advertentie, annons, reklama`),
)}\W*$|^(?:ph|f)oto(?:['’]?s| credits?)? ?:\S*(?: \S+){0,6}$`;

/** "<b>Sauce</b> (optional)" is still a heading. */
const ASIDE = /^\s?\([^()\d]{1,40}\):?\s*$/;

/** Reading the end of a longer line, again and again, gets slow. */
const LONGEST_ROW = 10_000;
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
    const opensBlock = isBlock(element);
    if (opensBlock || element.name === 'br') this.endLine();
    else if (
      this.open &&
      this.open.text.length < LONGEST_ROW &&
      isSpacedByStyle(element, this.open.text)
    )
      this.open.text += ' ';

    const [firstLine, rowsBefore] = [this.lines.length, this.rowsSeen];
    const setting = opensBlock
      ? {
          block: element,
          standsOut: setsOff(element) || isEmphasis(outer.block),
        }
      : { block: outer.block, standsOut: outer.standsOut || setsOff(element) };
    for (const child of element.children) this.visit(child, setting);
    if (!opensBlock) return;

    this.endLine();
    if (this.rowsSeen === rowsBefore) joinIfRow(element, this.lines, firstLine);
    if (isRowTag(element)) this.rowsSeen++;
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
    this.open.standsOut &&=
      standsOut ||
      !/[\p{L}\p{N}]/u.test(text) ||
      (this.open.hasEmphasis && !this.open.isListItem && ASIDE.test(text));
  }

  private endLine() {
    if (!this.open) return;
    this.open.text = cleanLine(this.open.text.slice(0, LONGEST_LINE));
    if (this.open.text && !INTERRUPTION.test(this.open.text))
      this.lines.push(this.open);
    this.open = null;
  }
}
