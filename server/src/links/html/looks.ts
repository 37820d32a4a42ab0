import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { list } from '../../../../shared/text/patterns';

// No style sheet is read, so an element's look is told from its tag and its attributes.

const UNREAD = new Set(
  list(`
    button, del, figcaption, iframe, nav, noscript, s, script, select, strike,
    style, svg, template, textarea, title, video`),
);
const BLOCKS = new Set(
  list(`
    article, aside, blockquote, dd, details, div, dl, dt, fieldset, figure,
    footer, form, h1, h2, h3, h4, h5, h6, header, hr, legend, li, main, ol, p,
    pre, section, summary, table, td, th, tr, ul`),
);
const EMPHASIS = new Set(
  list('b, h1, h2, h3, h4, h5, h6, legend, strong, summary, th, u'),
);
const HEADING_CLASS =
  /head(?:ing|line)|sub-?(?:head|tit)|title|group[-_]*name|(?:group|ingredients?|section|step)[-_]*header/i;
const BOLD_STYLE = /font-weight: ?(?:bold|[6-9]00)/i;
const UNSEEN_CLASS = /sr-only|screen-reader|visually-?hidden/i;
const HIDDEN_CLASS = /(?:^| )(?:hidden|hide|d-none)(?: |$)/;

export const isBlock = ({ name }: Element) => BLOCKS.has(name);

export const isRead = (element: Element) =>
  (!UNREAD.has(element.name) || isGlossaryWord(element)) &&
  !UNSEEN_CLASS.test(element.attribs.class ?? '') &&
  !listsComments(element);

/** On many a blog they are most of the page. */
const listsComments = ({ name, attribs }: Element) =>
  (name === 'ol' || name === 'ul') && /comment-?list/.test(attribs.class ?? '');

const hasWords = (node: AnyNode | null) =>
  node && isText(node) && /\S/.test(node.data);

/** A button in the middle of a sentence is one of its words, and opens an explanation. */
const isGlossaryWord = ({ name, prev, next }: Element) =>
  name === 'button' && [prev, next].every(hasWords);

/** Until the reader opens a tab, turns the phone or prints. */
export const isHidden = ({ attribs }: Element) =>
  'hidden' in attribs ||
  HIDDEN_CLASS.test(attribs.class ?? '') ||
  /display: ?none/.test(attribs.style ?? '');

export const isEmphasis = (element: Element | null) =>
  EMPHASIS.has(element?.name ?? '');

export const setsOff = (element: Element) =>
  isEmphasis(element) ||
  HEADING_CLASS.test(element.attribs.class ?? '') ||
  BOLD_STYLE.test(element.attribs.style ?? '');

/** `<i class="unit">g</i><i class="food">rice</i>` is two words, and so is `<b>rice</b><u>200 g</u>`. */
export function isSpacedByStyle(element: Element, before: string) {
  const { prev, firstChild: text } = element;
  if (!prev || !isTag(prev)) return false;
  if (prev.attribs.class !== element.attribs.class) return true;
  const opening = prev.name === element.name ? /^\d/ : /^\d|^\p{L}+ /u;
  return (
    text !== null &&
    isText(text) &&
    opening.test(text.data) &&
    /\p{L}{2}/u.test(before.slice(-2))
  );
}
