import { formatIngredient } from '../../shared/ingredients/formatIngredient';
import { openPage } from '../src/links/page/page';
import { draftWithoutModel, readPage } from '../src/links/page/read-page';

export const read = (html, contentType = 'text/html') =>
  draftWithoutModel(
    readPage(
      openPage({
        url: 'https://pies.example/tarts/plum',
        contentType,
        bytes: Buffer.from(html),
      }),
    ),
  );

export const LINES = ['200 g flour', '100 g butter', '3 eggs', '250 ml cream'];
export const STEPS = [
  'Rub the butter into the flour.',
  'Bake with the eggs and cream.',
];
export const TART = {
  '@type': 'Recipe',
  name: 'Tart',
  recipeIngredient: LINES,
  recipeInstructions: STEPS,
};

export const script = data =>
  `<script type="application/ld+json">${typeof data === 'string' ? data : JSON.stringify(data)}</script>`;
export const tartWith = fields => script({ ...TART, ...fields });
export const items = (lines, attributes = '') =>
  lines.map(line => `<li ${attributes}>${line}</li>`).join('');
export const ul = lines => `<ul>${items(lines)}</ul>`;
export const ol = lines => `<ol>${items(lines)}</ol>`;
export const paragraphs = lines => lines.map(line => `<p>${line}</p>`).join('');

export const INGREDIENTS = `<h1>Tart</h1><ul class="ingredients">${items(LINES)}</ul>`;
export const METHOD = `<ol class="method">${items(STEPS)}</ol>`;

export const linesOf = draft =>
  draft.ingredients.map(row => formatIngredient(row));
export const stepsOf = draft => draft.steps.map(step => step.text);
export const sectionsOf = rows => rows.map(row => row.section);

export function expectTart(html) {
  const draft = read(html);
  expect([draft.title, linesOf(draft), stepsOf(draft)]).toEqual([
    'Tart',
    LINES,
    STEPS,
  ]);
  return draft;
}
