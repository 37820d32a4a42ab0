import { compile } from 'css-select';
import { type AnyNode, type Element, isTag, type ParentNode } from 'domhandler';
import { parseHtml } from '../../links/html/parse-html';
import { linesOf, textOf } from '../../links/html/text-lines';
import { cannotImport, tooManyRecipes } from '../import-errors';
import { checkRecipeLength, IMPORT_LIMITS } from '../import-limits';
import type { ImportedRecipe, RecipeRecord } from './format';
import { heading } from './values';

export interface HtmlFormat {
  /** The tag that opens each recipe. Cutting there spares parsing the whole file at once. */
  opening: RegExp;
  read(recipe: HtmlRecipe): ImportedRecipe;
}

const EMBEDDED_PHOTO = /(?<=src ?= ?")data:[^"]*/g;

export function htmlRecords(html: string, format: HtmlFormat): RecipeRecord[] {
  const parts = html.split(format.opening).slice(1);
  if (parts.length > IMPORT_LIMITS.recipes) throw tooManyRecipes();
  return parts.map((part, at) => ({
    read() {
      const recipe = new HtmlRecipe(part);
      if (
        at === parts.length - 1 &&
        !/<\/(?:body|html)>|<\/div>\s*$/i.test(part)
      )
        throw cannotImport('The file is cut short here. Export it again');
      return format.read(recipe);
    },
  }));
}

/** One recipe's part of an HTML export. */
class HtmlRecipe {
  private readonly root: ParentNode;
  /** They may be of any size, so they are kept from the parser, each under a short name. */
  private readonly embeddedPhotos = new Map<string, string>();

  constructor(html: string) {
    const rest = html.replace(EMBEDDED_PHOTO, photo => {
      const name = `data:${this.embeddedPhotos.size}`;
      checkRecipeLength(this.embeddedPhotos.set(name, photo).size);
      return name;
    });
    checkRecipeLength(rest.length);
    this.root = parseHtml(rest);
  }

  values(selector: string): string[] {
    return this.find(selector).map(valueOf);
  }

  /** Values by the rest of their `itemprop`. */
  valuesNamed(prefix: string): Record<string, string> {
    return Object.fromEntries(
      this.find(`[itemprop^=${prefix}]`).map(element => [
        element.attribs.itemprop?.slice(prefix.length) ?? '',
        valueOf(element),
      ]),
    );
  }

  value(selector: string): string {
    return this.values(selector)[0] ?? '';
  }

  attributes(selector: string, name: string): string[] {
    return this.find(selector)
      .flatMap(element => element.attribs[name] ?? [])
      .map(value => this.embeddedPhotos.get(value) ?? value);
  }

  /** The lines of a list, with its headings marked as such. */
  lines(selector: string): string[] {
    return this.find(selector)
      .flatMap(linesOf)
      .map(({ text, standsOut }) => (standsOut ? heading(text) : text));
  }

  /** Leaves out a match inside another, whose words would be read twice. */
  private find(selector: string) {
    const matches = compile<AnyNode, Element>(selector);
    const found: Element[] = [];
    const search = (parent: ParentNode) => {
      for (const element of parent.children.filter(isTag)) {
        if (matches(element)) found.push(element);
        else search(element);
      }
    };
    search(this.root);
    return found;
  }
}

const valueOf = (element: Element) =>
  element.attribs.content ?? textOf(element);
