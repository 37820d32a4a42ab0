import { plans } from '../test/menuFixtures';
import {
  describeMenu,
  item,
  meal,
  menusOf,
  openNewMenu,
  planFor26,
  RECIPES,
} from './support/menuSteps';
import { expect, test } from './support/test';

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
  await expect(app.text(/no .*model/)).toBeVisible();

  await app.tap('Try again');
  await expect.poll(() => server.model.running()).toBe(1);
  await app.review('plan-choosing');
  await app.tap('Cancel');

  await expect.poll(() => server.model.running()).toBe(0);
  await expect(app.button('Fill the gaps with AI')).toBeVisible();
});
