import { selectAll } from 'css-select';
import type { AnyNode, Element } from 'domhandler';
import { parseHtml } from '../../links/html/parse-html';
import { linesOf, textOf } from '../../links/html/text-lines';
import type { PackedFile } from '../unpacker';
import type { ImportedRecipe } from './format';
import { heading } from './values';

export interface HtmlFormat {
  /** The tag that opens each recipe. Cutting there spares parsing the whole file at once. */
  opening: RegExp;
  read(recipe: HtmlRecipe, file: PackedFile): ImportedRecipe;
}

/** One recipe's part of an HTML export. */
export class HtmlRecipe {
  private readonly root: AnyNode;

  constructor(html: string) {
    this.root = parseHtml(html);
  }

  values(selector: string): string[] {
    return this.find(selector).map(
      element => element.attribs.content ?? textOf(element),
    );
  }

  value(selector: string): string {
    return this.values(selector)[0] ?? '';
  }

  attributes(selector: string, name: string): string[] {
    return this.find(selector).flatMap(element => element.attribs[name] ?? []);
  }

  /** The lines of a list, with its headings marked as such. */
  lines(selector: string): string[] {
    return this.find(selector)
      .flatMap(linesOf)
      .map(({ text, standsOut }) => (standsOut ? heading(text) : text));
  }

  private find(selector: string) {
    return selectAll<AnyNode, Element>(selector, this.root);
  }
}
