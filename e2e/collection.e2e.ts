import { mayasRecipes } from '../dev/samples/mayasRecipes';
import { addRecipes } from '../dev/samples/seedSamples';
import type { App } from './support/App';
import { expect, test } from './support/test';

const STEW = 'Slow tomato and butter bean stew';
const BUNS = 'Grandma’s cardamom buns';

/** From top to bottom, which in a recycling list isn't the order of the page. */
const listedTitles = (app: App) =>
  app.page
    .getByRole('button', { name: /\d+ min/ })
    .evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => row.ariaLabel!.split(',')[0]),
    );
const expectListed = (app: App, titles: string[]) =>
  expect.poll(() => listedTitles(app)).toEqual(titles);
const expectFirst = (app: App, title: string) =>
  expect.poll(async () => (await listedTitles(app))[0]).toBe(title);

test.beforeEach(async ({ app, cook }) => {
  await addRecipes(cook, mayasRecipes);
  await app.signIn(cook);
  await expectFirst(app, STEW);
});

test('search finds titles first, then ingredients, through accents and a typo', async ({
  app,
}) => {
  await app.review('recipes');
  const search = app.page.getByRole('searchbox');

  await search.fill('gruyere');
  await expectListed(app, ['Gruyère and onion tart']);
  await search.fill('cardamon');
  await expectListed(app, [BUNS]);
  await search.fill('onion');
  await expectListed(app, [
    'Gruyère and onion tart',
    STEW,
    'Miso salmon with rice',
  ]);

  await search.fill('liquorice');
  await expect(app.heading('No recipes match')).toBeVisible();
  await app.review('recipes-no-match');
  await app.tap('Show all recipes');
  await expectFirst(app, STEW);
});

test('a row shows a lock if its recipe is private, and a heart if it is a favorite', async ({
  app,
}) => {
  await expect(app.recipeRow(BUNS).locator('svg.lucide-lock')).toBeVisible();
  await expect(app.recipeRow(STEW).locator('svg.lucide-heart')).toBeVisible();
  await expect(app.recipeRow(STEW).locator('svg.lucide-lock')).toBeHidden();
});

test('chips filter the list, and it sorts three ways', async ({ app }) => {
  await app.role('checkbox', 'Favorites').click();
  await expectListed(app, [STEW, BUNS]);
  await app.role('checkbox', 'Private').click();
  await expectListed(app, [BUNS]);
  await app.role('checkbox', 'Public').click();
  await expectListed(app, [STEW]);
  await app.role('checkbox', 'Public').click();
  await app.role('checkbox', 'Favorites').click();
  await app.role('checkbox', 'Baking').click();

  await app.tap('Sort');
  await app.review('recipes-sort');
  await app.role('radio', 'Title').click();
  await expectListed(app, [
    'Brown butter oat cookies',
    BUNS,
    'Gruyère and onion tart',
  ]);
  await app.tap('Sort');
  await app.role('radio', 'Rating').click();
  await expectFirst(app, BUNS);
});

test('categories are counted, made, renamed and opened', async ({ app }) => {
  await app.tap('Categories');
  await expect(app.button('Baking 3 recipes')).toBeVisible();
  await app.review('categories');

  await app.tap('New category');
  await app.tap('Create');
  await expect(app.text('Name required')).toBeVisible();
  await app.review('categories-new');
  await app.field('Category name').fill('Picnics');
  await app.tap('Create');
  await expect(app.button('Picnics 0 recipes')).toBeVisible();

  await app.tap('Rename Soups');
  await app.field('Category name').fill('baking');
  await app.tap('Rename');
  await expect(app.page.getByRole('alert')).toContainText('already');
  await app.field('Category name').fill('Bowls');
  await app.tap('Rename');
  await app.tap('Bowls 1 recipe');
  await expectListed(app, ['Pea and mint soup']);
});

test('acceptance 11: categories', async ({ app, cook }) => {
  const [path] = await addRecipes(cook, [
    { title: 'Trifle', categories: ['Desserts'] },
  ]);
  await app.page.reload();
  await app.role('checkbox', 'Desserts').click();

  await app.tap('Categories');
  await app.tap('Delete Desserts');
  await app.review('categories-delete');
  await app.tap('Delete category');
  await expect(app.text('Desserts')).toBeHidden();
  await app.tap('Back');

  await app.openRecipe('Trifle');
  await expect(app.text('Desserts')).toBeHidden();
  await expect
    .poll(async () => (await cook.get(path)).body)
    .toMatchObject({ title: 'Trifle', categoryIds: [] });
});
