import type { Element } from 'domhandler';
import type { Line } from './line';
import { holds } from './tree';

const AMOUNT_CLASS = /ingredients?[-_]*(?:amount|quantit|qty)/i;
const BARE_AMOUNT = /^(?!\d+\.$)\p{N}[\p{N} .,/⁄–-]{0,12}[\p{L}.()]{0,14}$/u;

/** A list item or table row in more pieces than this is layout, not one line. */
const MAX_PIECES = 5;
const LONGEST_FOOD = 80;
const LONGEST_REMARK = 200;

export const isRowTag = ({ name }: Element) => name === 'li' || name === 'tr';

/**
 * An amount and a name in boxes of their own still read as one line. If `block`
 * is such a row, this joins its lines, which are those from `firstLine` on.
 */
export function joinIfRow(block: Element, lines: Line[], firstLine: number) {
  const first = lines[firstLine];
  if (!first || lines.length - firstLine > MAX_PIECES) return;
  const pieces = lines.slice(firstLine);
  const isRow =
    isRowTag(block) ||
    isAmountAndName(pieces) ||
    (arePieces(pieces, LONGEST_REMARK) &&
      [1, 2].some(up => isLikeRow(block, lines[firstLine - up])));
  if (!isRow) return;

  lines.splice(firstLine, pieces.length, {
    text: pieces.map(piece => piece.text).join(' '),
    element: first.element,
    block,
    standsOut: pieces.every(piece => piece.standsOut),
    hasEmphasis: pieces.some(piece => piece.hasEmphasis),
    isListItem: true,
    pieces: pieces.flatMap(piece => piece.pieces ?? piece),
  });
}

/** "To taste" and "salt" are one row if the box above is built alike. */
const isLikeRow = ({ attribs, parent }: Element, above?: Line) =>
  above?.isListItem &&
  holds(parent?.parent, above) &&
  attribs.class !== undefined &&
  above.block?.attribs.class === attribs.class;

const arePieces = (lines: Line[], longest: number) =>
  lines.every(({ text, isListItem }) => text.length <= longest && !isListItem);

const isAmount = ({ text, block }: Line) =>
  BARE_AMOUNT.test(text) || AMOUNT_CLASS.test(block?.attribs.class ?? '');

/** Pieces in boxes that are styled alike, such as "2 eggs" and "salt", are a list instead. */
const isAmountAndName = (pieces: Line[]) =>
  pieces.length > 1 &&
  arePieces(pieces, LONGEST_FOOD) &&
  pieces.some(isAmount) &&
  pieces.filter(piece => isAmount(piece) || /^\p{N}/u.test(piece.text))
    .length === 1 &&
  new Set(pieces.map(({ block }) => block?.attribs.class)).size > 1;
