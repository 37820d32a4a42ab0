import {
  PART_HEADINGS,
  TIME_LABELS,
} from '../../../../shared/recipes/vocabulary/headings';
import { list } from '../../../../shared/text/patterns';

const HEADERS = {
  ...PART_HEADINGS,
  ...TIME_LABELS,
  steps: [...PART_HEADINGS.steps, ...list('step, direction, instruction')],
  title: list(
    'title, name, recipe, recipe name, recipe title, dish, titel, rezept, titre, nom, título, nombre, titolo, nome, naam',
  ),
  description: list('description, summary, comments'),
  servings: list(
    'servings, serves, portions, people, portionen, personen, personnes, raciones, porzioni, porções',
  ),
  yield: list('yield, makes'),
  /** The yield, unless each ingredient has a row of its own. */
  quantity: list('quantity, qty, amount, menge, quantité, cantidad'),
  unit: list('unit, units, measure, einheit, unité, unidad'),
  link: list('url, link, source url, source link, website'),
  source: list('source, quelle, fuente, fonte, bron'),
  categories: list(
    'category, categories, tag, tags, keywords, course, cuisine, main ingredient, kategorie, kategorien, catégorie, categoría, categoria',
  ),
  nutrition: list('nutrition, nutritional info'),
  rating: list('rating, stars, bewertung'),
  favorite: list('favorite, favourite, starred'),
  photo: list('photo, photo url, image, image url, picture, original picture'),
  created: list('created, created at, date added'),
  /** The other app's own bookkeeping. */
  unwanted: list('id, private, public url, url host, updated at'),
};

export type Column = keyof typeof HEADERS;

/** "Prep Time (min)", "prep_time" and "prepTime" are one header. */
const plain = (header: string) =>
  header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*|[ _]min(?:ute)?s?$|\P{L}/gu, '');

// "Preparation" is both a time and the steps. The steps are listed first, and win.
const COLUMNS = new Map(
  Object.entries(HEADERS)
    .flatMap(([column, headers]) =>
      headers.map(header => [plain(header), column as Column] as const),
    )
    .reverse(),
);

export const columnOf = (header: string) => COLUMNS.get(plain(header));
