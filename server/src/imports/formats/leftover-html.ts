import type {
  RawIngredient,
  RawRecipe,
} from '../../../../shared/recipes/rawRecipe';
import { cleanLine, cleanLines } from '../../../../shared/text/cleanText';
import { plainLines, TAG } from '../../links/html/plain-text';

const ENTITY = /&#?\w+;/;
const LINK =
  /<a\s[^<>]{0,200}?href=["'](https?:[^"'<>]+)["'][^<>]*>([^<>]*)<\/a>/gi;

const hasHtml = (text: string) => text.search(TAG) >= 0 || ENTITY.test(text);

/** Apps keep the tags and entities of the pages that they clipped. */
export function withoutHtml(text: string): string {
  if (!hasHtml(text)) return text;
  return cleanLines(text.replace(TAG, cleanLine))
    .flatMap(line => (hasHtml(line) ? plainLines(line) : line))
    .join('\n');
}

/** In a note, where a link leads is part of what it says. */
const noteWithoutHtml = (note?: string | null) =>
  note &&
  withoutHtml(
    note.replace(LINK, (_link, address: string, words: string) =>
      words === address ? address : `${words} (${address})`,
    ),
  );

function fieldsWithoutHtml<Fields extends object>(fields: Fields): Fields {
  const plain = { ...fields };
  for (const [key, value] of Object.entries(fields)) {
    if (typeof value === 'string')
      Object.assign(plain, { [key]: withoutHtml(value) });
  }
  return plain;
}

const lineWithoutHtml = <Row extends Exclude<RawIngredient, string>>(
  line: string | Row,
) => (typeof line === 'string' ? withoutHtml(line) : fieldsWithoutHtml(line));

export const recipeWithoutHtml = (raw: RawRecipe): RawRecipe => ({
  ...fieldsWithoutHtml(raw),
  ingredients: raw.ingredients?.map(lineWithoutHtml),
  steps: raw.steps?.map(lineWithoutHtml),
  yieldText: [raw.yieldText ?? []].flat().map(withoutHtml),
  tips: [raw.tips].flat().map(noteWithoutHtml),
  sourceUrl: noteWithoutHtml(raw.sourceUrl),
});
