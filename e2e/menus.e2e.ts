import { randomUUID } from 'node:crypto';
import { dinner, plans, WEEK, writes } from '../test/menuFixtures';
import { expect, test } from './support/test';

const RECIPES = [
  writes('Steak and chips', '800 g rump steak', '1 kg potatoes'),
  writes('Salmon pilaf', '400 g salmon fillets', '300 g rice', '2 shallots'),
  writes('Leek and potato soup', '3 leeks', '500 g potatoes', '1 l water'),
  writes(
    'Red lentil dal',
    '300 g red lentils',
    '0.5 kg rice',
    '3 shallots',
    '1 l water',
  ),
];

const meal = (app, title) => app.button(new RegExp(`^Day \\d \\w+, ${title}`));
const item = (app, start) => app.role('checkbox', new RegExp(`^${start} `));
const menusOf = async cook => (await cook.get('/menus')).body.items;

async function openNewMenu(app, cook) {
  await app.signIn(cook);
  await app.openTab('Menus');
  await app.tap('New menu');
}

/** Three dinners for four. */
async function describeMenu(app, budget) {
  await app.field('Budget').fill(budget);
  for (const step of ['More people', 'Fewer days']) {
    await app.tap(step);
    await app.tap(step);
  }
}

async function planFor26(app, server) {
  await server.model.script(
    plans({
      'Steak and chips': 12,
      'Salmon pilaf': 9.5,
      'Leek and potato soup': 4.5,
    }),
  );
  await describeMenu(app, '20');
  await app.tap('Plan my menu');
}

async function openSavedMenu(app, cook, fields) {
  await cook
    .put(`/menus/${randomUUID()}`)
    .send({ ...WEEK, ...fields })
    .expect(200);
  await app.signIn(cook);
  await app.openTab('Menus');
  await app.tap(/^This week/);
}

test('acceptance 7: menu over budget', async ({ app, cook, server }) => {
  await server.model.script(...RECIPES);
  await openNewMenu(app, cook);
  await planFor26(app, server);

  await expect(app.text('Over budget by 6 EUR')).toBeVisible();
  await expect(app.button('Regenerate cheaper')).toBeEnabled();
  await app.review('plan-over-budget');
});

test('a menu goes from the plan to the shop and into the collection', async ({
  app,
  cook,
  server,
}) => {
  await cook.saveRecipe({
    title: 'Baked orzo',
    servings: 2,
    ingredients: [{ quantity: 150, unit: 'g', name: 'orzo' }],
  });
  await server.model.script(...RECIPES);
  await openNewMenu(app, cook);
  await planFor26(app, server);

  await test.step('regenerate cheaper', async () => {
    await server.model.script(plans({ 'Red lentil dal': 3.2, 'Bean stew': 4 }));
    await app.tap('Regenerate cheaper');
    await expect(app.text('2.80 EUR left')).toBeVisible();
    await expect(meal(app, 'Steak and chips')).toBeHidden();
  });

  await test.step('swap in an own recipe, and save', async () => {
    await server.model.script({ task: 'price', answer: { cost: 5 } });
    await app.tap('Swap Leek and potato soup');
    await app.review('swap-meal');
    await app.tap(/^Pick one of my recipes/);
    await app.review('pick-recipe');
    await app.recipeRow('Baked orzo').click();
    await expect(meal(app, 'Baked orzo, 5 EUR')).toBeVisible();

    expect(await menusOf(cook)).toEqual([]);
    await app.tap('Save menu');
    await expect
      .poll(() => menusOf(cook))
      .toMatchObject([{ estimatedTotal: 17.7 }]);
  });

  await test.step('shop offline, then reconnect', async () => {
    await app.tap('Shopping list');
    await expect(item(app, '800 g rice')).toContainText(
      'Red lentil dal · Salmon pilaf',
    );
    await app.page.context().setOffline(true);
    await item(app, '5 shallots').click();
    await item(app, '300 g orzo').click();
    await app.tap('More on red lentils');
    await expect(app.button(/^Red lentil dal/)).toBeVisible();
    await app.review('shopping-item');
    await app.tap('Remove from the list');
    await app.field('Add an item').fill('2 l oat milk');
    await app.tap('Add to the list');
    await expect(app.text('2 of 5 in the basket')).toBeVisible();
    await app.review('shopping-list');

    await app.page.context().setOffline(false);
    const [{ id }] = await menusOf(cook);
    await expect
      .poll(async () => (await cook.get(`/menus/${id}`)).body.shoppingItems)
      .toMatchObject([
        { name: 'oat milk', amount: '2 l' },
        { name: 'orzo', checked: true },
        { name: 'rice', checked: false },
        { name: 'salmon fillets', checked: false },
        { name: 'shallots', checked: true },
      ]);
    await expect(item(app, '5 shallots')).toBeChecked();
  });

  await test.step('save a meal as a recipe', async () => {
    await app.tap('Back');
    await meal(app, 'Red lentil dal').click();
    await app.review('meal');
    await app.tap('Save as recipe');
    await app.tap('Open my recipe');
    await expect(app.text('Private')).toBeVisible();
    await expect
      .poll(async () => (await cook.get('/recipes?q=dal')).body.items)
      .toMatchObject([{ sourceType: 'ai_menu', servings: 4 }]);
  });
});

test('planning goes on after a restart, and a failed meal is retried alone', async ({
  app,
  cook,
  server,
}) => {
  const [steak, salmon, soup] = RECIPES;
  await server.model.script(steak, { task: 'recipe', hang: true });
  await openNewMenu(app, cook);
  await planFor26(app, server);
  await expect(app.text('Writing recipe 2 of 3')).toBeVisible();
  await app.review('plan-writing');

  await server.model.script(
    salmon,
    { task: 'recipe', text: 'Sorry' },
    { task: 'recipe', text: 'Sorry' },
    soup,
  );
  await app.page.reload();
  await app.openTab('Menus');
  await app.tap(/Not saved yet/);
  await expect(app.text('1 meal has no recipe yet')).toBeVisible();

  await meal(app, 'Leek and potato soup').click();
  await app.review('meal-failed');
  await app.tap('Try again');
  await expect(app.heading('Ingredients')).toBeVisible();
  const asked = (await server.model.requests()).map(({ data }) => data.dish);
  expect(asked.filter(dish => dish === 'Steak and chips')).toHaveLength(1);
});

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

test('a plan that fails says why, and can be tried again or cancelled', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script({ fail: 'no_model' }, { hang: true });
  await openNewMenu(app, cook);
  await describeMenu(app, '60');
  await app.role('radio', 'Both').click();
  await app.tap('Plan my menu');
  await expect(app.page.getByRole('alert')).toContainText(/no .*model/);

  await app.tap('Try again');
  await expect.poll(() => server.model.running()).toBe(1);
  await app.review('plan-choosing');
  await app.tap('Cancel');

  await expect.poll(() => server.model.running()).toBe(0);
  await expect(app.button('Fill the gaps with AI')).toBeVisible();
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
