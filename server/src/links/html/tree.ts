import { type AnyNode, type Element, isTag } from 'domhandler';

export const parentOf = (node?: AnyNode | null) =>
  node?.parent && isTag(node.parent) ? node.parent : null;

/** The element itself or its nearest ancestor that passes the test. */
export function closest(
  element: Element | null,
  test: (element: Element) => unknown,
): Element | null {
  let found = element;
  while (found && !test(found)) found = parentOf(found);
  return found;
}

/** Equal for elements that a page's template makes alike. Later classes are mostly states. */
export const kindOf = (element?: Element | null) =>
  `${element?.name}.${element?.attribs.class?.slice(0, 100).split(' ', 1)[0] ?? ''}`;

/** Whether the line stands inside the box. */
export function holds(box: unknown, line?: { element: Element | null }) {
  let node: AnyNode | null | undefined = line?.element;
  while (node && node !== box) node = node.parent;
  return Boolean(node);
}

/** Equal for the rows of one list, and of lists that are made alike. */
export const buildOfBox = (box?: Element | null) =>
  `${kindOf(parentOf(box))} ${box?.name === 'li' ? 'li' : kindOf(box)}`;
