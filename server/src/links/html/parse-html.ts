import { type Document, DomHandler, type Element, isTag } from 'domhandler';
import { Parser } from 'htmlparser2';

// Browsers stop nesting at 512 too.
const MAX_DEPTH = 512;
const MAX_ELEMENTS = 100_000;

const NEVER_INLINE = /^(?:div|li|ul|p|script|style|meta|link|path|option)$/;

/**
 * Keeps what came before a limit, so that no page costs unbounded time or memory.
 * `elements` is filled in the order of the document.
 */
export function parseHtml(html: string, elements: Element[] = []): Document {
  const handler = new BoundedHandler(elements, () => parser.pause());
  const parser: Parser = new Parser(handler, { detachStrings: false });
  parser.end(html);
  return handler.root;
}

class BoundedHandler extends DomHandler {
  constructor(
    private readonly elements: Element[],
    private readonly stop: () => void,
  ) {
    super();
  }

  override onopentag(name: string, attributes: Record<string, string>) {
    super.onopentag(name, attributes);
    this.elements.push(this.tagStack.at(-1) as Element);
    if (
      this.elements.length > MAX_ELEMENTS ||
      this.tagStack.length > MAX_DEPTH
    ) {
      this.stop();
    }
  }

  /** The indentation between blocks would be a third of all nodes. */
  override ontext(text: string) {
    const parent = this.tagStack.at(-1);
    const before = parent?.lastChild ?? parent;
    const followsBlock =
      before && isTag(before) && NEVER_INLINE.test(before.name);
    if (!followsBlock || /\S/.test(text)) super.ontext(text);
  }

  override oncomment() {}
}
