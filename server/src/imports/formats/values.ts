import { cleanLines, joinPresent } from '../../../../shared/text/cleanText';
import { isObject, listOf } from '../../links/data/json-values';
import { checkRecipeLength } from '../import-limits';

/** A field's text as the cook wrote it. Of a thing such as a tag or a unit, its name. */
export const text = (value: unknown): string =>
  listOf(value)
    .map(item => (isObject(item) ? item.name : item))
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .join('\n')
    .trim();

export const objectsIn = (value: unknown) => listOf(value).filter(isObject);

export const labelled = (label: string, value: unknown) =>
  text(value) && `${label}: ${text(value)}`;

/** A source such as "Aunt May" beside a link, unless it only names the link's site. */
export const sourceNote = (source: string, link: string) =>
  link && !link.toLowerCase().includes(source.toLowerCase().replaceAll(' ', ''))
    ? labelled('Source', source)
    : '';

/** From free text, or from an object such as `{ fatContent: '4 g' }`. */
export function nutritionNote(value: unknown): string {
  const facts = isObject(value)
    ? Object.entries(value)
        .filter(([key]) => !/^(?:@|id$)/.test(key))
        .map(
          ([key, amount]) => text(amount) && `${inWords(key)} ${text(amount)}`,
        )
    : cleanLines(text(value));
  return labelled('Nutrition', joinPresent(facts, ', '));
}

const inWords = (key: string) =>
  key
    .replace(/_?content$/i, '')
    .replace(/_|\B(?=[A-Z])/g, ' ')
    .toLowerCase();

/** Drops Markdown's pictures and emphasis. A line that is all bold stays so, as a heading. */
export const withoutMarkdown = (markdown: string) =>
  markdown
    .replace(/!\[[^[\]]*\]\([^()]*\)/g, '')
    .replace(/\[([^[\]]+)\]\(([^()]*)\)/g, '$1 ($2)')
    .replace(
      /^\*\*[^*\n]+\*\*:?$|\*\*([^*\n]+)\*\*/gm,
      (line, words?: string) => words ?? line,
    );

export function base64Photo(data: unknown) {
  if (typeof data !== 'string' || !data) return undefined;
  return data.startsWith('data:') ? data : `data:;base64,${data}`;
}

const PHOTO_ENDINGS = [
  'jpg',
  'jpeg',
  'webp',
  'png',
  'gif',
  'avif',
  'JPG',
  'JPEG',
  'PNG',
];

/** The photos of these names beside a file, whatever their endings. */
export const photosBeside = (...names: string[]) =>
  names.flatMap(name =>
    PHOTO_ENDINGS.map(ending => ({ ifBeside: `${name}.${ending}` })),
  );

/** A photo that a recipe points at: a link, data in the address itself, or a file. */
export function photoAt(address: string) {
  if (!address.startsWith('data:')) checkRecipeLength(address.length);
  return address || undefined;
}

/** A line that opens a section of that name, or a blank one for no name. */
export const heading = (name: unknown) => text(name) && `# ${text(name)}`;
