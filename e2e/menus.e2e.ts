import { dinner, plans } from '../test/menuFixtures';
import {
  describeMenu,
  item,
  meal,
  menusOf,
  openSavedMenu,
  RECIPES,
} from './support/menuSteps';
import { expect, test } from './support/test';

test('a locked meal stays, and a budget out of reach is called so', async ({
  app,
  cook,
  server,
}) => {
  await openSavedMenu(app, cook, {
    days: 2,
    items: [
      dinner(1, 'Rinderrouladen mit Apfelrotkohl und Kartoffelklößen', {
        estCost: 21,
      }),
      dinner(1, 'Tomato soup', { meal: 'lunch', estCost: 5.5 }),
      dinner(2, 'Gemüsemaultaschenpfanne'),
    ],
  });
  await meal(app, 'Rinderrouladen').click();
  await app.role('switch', 'Lock this meal').click();
  await app.tap('Back');

  await server.model.script(plans({ Lobster: 40 }));
  await app.tap('Regenerate cheaper');

  await expect(app.text('This budget can’t be met')).toBeVisible();
  await expect(app.text('Over budget by 6.50 EUR')).toBeVisible();
  await app.review('plan-out-of-reach');
  await app.tap('Back');
  await app.review('menus');
});

test('a menu is filled and priced by hand, offline', async ({
  app,
  cook,
  server,
}) => {
  await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();
  await app.openTab('Menus');
  await expect(app.heading('No menus yet')).toBeVisible();
  await app.tap('Plan a menu');
  await describeMenu(app, 'plenty');
  await app.tap('Plan my menu');
  await expect(app.text(/^Budget must be an amount/)).toBeVisible();
  await app.field('Budget').fill('45,50');
  await app.review('new-menu');

  await app.page.context().setOffline(true);
  await expect(app.button('Needs connection')).toBeDisabled();
  await app.tap('Choose the meals myself');
  await app.tap('Choose Day 2 dinner');
  await app.tap(/^Pick one of my recipes/);
  await app.recipeRow('Leek soup').click();
  await app.review('plan-by-hand');
  await meal(app, 'Leek soup, Cost unknown').click();
  await app.tap(/change the cost$/);
  await app.field('Cost in EUR').fill('5,25');
  await app.review('meal-cost');
  await app.tap('Set cost');
  await app.tap('Back');
  await expect(app.text('40.25 EUR left')).toBeVisible();
  await app.tap('Save menu');

  await app.page.context().setOffline(false);
  await expect
    .poll(() => menusOf(cook))
    .toMatchObject([{ budgetAmount: 45.5, estimatedTotal: 5.25 }]);
  expect(await server.model.requests()).toEqual([]);
});

test('a saved menu is renamed, rescaled, shared and deleted', async ({
  app,
  cook,
}) => {
  await openSavedMenu(app, cook, {
    items: [dinner(1, 'Pilaf', { estCost: 4, lines: ['300 g rice', 'salt'] })],
  });
  await app.tap('Shopping list');
  await item(app, '300 g rice').click();
  await item(app, 'salt').click();
  await app.tap('Back');

  await app.tap('Edit menu');
  await app.field('Title').fill('Holiday');
  await app.tap('More people');
  await app.review('edit-menu');
  await app.tap('Done');
  await expect(meal(app, 'Pilaf, 5 EUR')).toBeVisible();
  await expect.poll(() => menusOf(cook)).toMatchObject([{ title: 'Holiday' }]);

  await app.tap('Shopping list');
  await expect(item(app, '375 g rice')).not.toBeChecked();
  await expect(item(app, 'salt')).toBeChecked();
  await app.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Share the list');
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Shopping list: Holiday\n\nPasta, grains and nuts\n- 375 g rice');

  await app.tap('Back');
  await app.tap('Delete');
  await app.tap('Delete menu');
  await expect(app.heading('No menus yet')).toBeVisible();
  await expect.poll(() => menusOf(cook)).toEqual([]);
  await app.review('menus-empty');
});

test('a meal is regenerated from its own screen, then skipped', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(plans({ 'Red lentil dal': 3.2 }), ...RECIPES);
  await openSavedMenu(app, cook, { items: [dinner(1, 'Pilaf')] });
  await meal(app, 'Pilaf').click();

  await app.tap('Swap');
  await app.tap(/^Suggest another dish/);
  await expect(app.heading('Red lentil dal')).toBeVisible();
  await expect(app.heading('Ingredients')).toBeVisible();

  await app.tap('Swap');
  await app.tap(/^Skip this meal/);
  await expect(app.heading('Nothing planned')).toBeVisible();
  await expect.poll(() => menusOf(cook)).toMatchObject([{ items: [] }]);
});
