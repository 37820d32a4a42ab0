import { mayasRecipes } from '../dev/samples/mayasRecipes';
import { addRecipes } from '../dev/samples/seedSamples';
import { expect, test } from './support/test';

const COOKIES = 'Brown butter oat cookies';

test('the scaler and the unit switch change what shows, not what is stored', async ({
  app,
  cook,
}) => {
  const [path] = await addRecipes(
    cook,
    mayasRecipes.filter(({ title }) => title === COOKIES),
  );
  const stored = (await cook.get(path)).body;
  await app.signIn(cook);
  await app.openRecipe(COOKIES);
  await expect(app.text('⅔ cup brown sugar')).toBeVisible();
  await app.review('recipe');

  for (let taps = 0; taps < 3; taps += 1) await app.tap('Fewer servings');
  await expect(app.text('⅓ cup brown sugar')).toBeVisible();
  await expect(app.text('¼ cup (58 g) butter')).toBeVisible();
  await expect(app.text('9 cookies')).toBeVisible();

  await app.role('radio', 'Metric').click();
  await expect(app.text(/^58 g .*butter$/)).toBeVisible();
  await expect(app.text(/^Bake spoonfuls at 180°C/)).toBeVisible();
  await expect
    .poll(async () => (await cook.get('/me')).body.unitSystem)
    .toBe('metric');
  expect((await cook.get(path)).body).toEqual(stored);
});

test('a favorite, a rating and the visibility outlast a restart', async ({
  app,
  cook,
}) => {
  const { id } = await cook.saveRecipe({
    tips: 'Wash them well.',
    sourceUrl: 'https://example.com/leek-soup',
  });
  const onServer = async () => (await cook.get(`/recipes/${id}`)).body;
  await app.signIn(cook);
  await app.openRecipe('Leek soup');

  await app.role('checkbox', 'Favorite').click();
  await app.role('radio', '2 stars').click();
  await app.role('switch', 'Public to friends').click();
  await expect.poll(onServer).toMatchObject({
    favorite: true,
    visibility: 'public',
    rating: { mine: 2 },
  });
  await app.review('recipe-rated');

  await app.page.reload();
  await app.tap('Leek soup, rated 2.0, favorite');
  await expect(app.text('Average 2.0 · 1 rating')).toBeVisible();
  await app.tap('Clear rating');
  await expect(app.text('No ratings yet')).toBeVisible();
  await expect
    .poll(onServer)
    .toMatchObject({ rating: { mine: null, average: null, count: 0 } });
});

test('deleting a recipe asks first', async ({ app, cook }) => {
  const [path] = await addRecipes(cook, [
    {
      ...mayasRecipes[0],
      title:
        'Rindfleischrouladen mit Preiselbeerrotkohl und Kartoffelklößen nach Großmutters Art',
    },
  ]);
  await app.signIn(cook);
  await expect(app.button(/^Rindfleisch/)).toBeVisible();
  await app.review('recipes-long-title');
  await app.tap(/^Rindfleisch/);
  await expect(app.page.getByRole('img', { name: /^Photo of/ })).toBeAttached();
  await app.review('recipe-long-title');

  await app.tap('Delete');
  await app.tap('Cancel');
  await cook.get(path).expect(200);
  await app.tap('Delete');
  await app.tap('Delete recipe');
  await expect(app.heading('No recipes yet')).toBeVisible();
  await expect.poll(async () => (await cook.get(path)).status).toBe(404);
});

test('the comment field stays in view when a keyboard shortens the page', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe({ visibility: 'public' });
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.field('Comment').fill('Needs more salt');

  await app.page.setViewportSize({ width: 390, height: 420 });
  await expect(app.button('Post comment')).toBeInViewport({ ratio: 1 });
});
