import type { App } from './support/App';
import { openEditor, savedRecipe } from './support/editor';
import { expect, test } from './support/test';

const lines = (app: App, list: string) => () =>
  app
    .role('group', list)
    .getByRole('textbox', { name: /^\w+ \d+$/ })
    .evaluateAll(inputs => inputs.map(input => input.value));

const spices = (length: number) =>
  Array.from({ length }, (_, at) => `${at + 1} g spice`).join('\n');

test('acceptance 2: manual save', async ({ app, cook }) => {
  await openEditor(app, cook);
  await app.review('editor-empty');
  await app.field('Title').fill('Leek soup');
  await app.field('Ingredient 1').fill('3 leeks');
  await app.field('Step 1').fill('Simmer the leeks.');
  await app.button('Save').dblclick();

  await expect(app.heading('Leek soup')).toBeVisible();
  await expect(app.text('3 leeks')).toBeVisible();
  await expect(app.text('Simmer the leeks.')).toBeVisible();
  await expect(app.role('switch', 'Public to friends')).not.toBeChecked();
  await app.tap('Back');
  await expect(app.recipeRow('Leek soup')).toHaveCount(1);
  expect(await savedRecipe(cook)).toMatchObject({
    servings: 4,
    visibility: 'private',
    sourceType: 'manual',
  });
});

test('acceptance 3: validation', async ({ app, cook }) => {
  await openEditor(app, cook);
  await app.field('Step 1').fill('Stir.');
  await app.tap('Save');

  await expect(app.text('Title required')).toBeInViewport();
  await expect(app.field('Title')).toBeFocused();
  await expect(app.field('Step 1')).toHaveValue('Stir.');
  expect((await cook.get('/recipes')).body.items).toEqual([]);
});

test('a typed line fills its fields, and each can be changed', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app
    .field('Title')
    .fill('Zwetschgendatschi mit Butterstreuseln nach Großmutters Art');
  await app.field('Ingredient 1').pressSequentially('1½ cups flour, sifted');
  await app.tap('Options for ingredient 1');
  await expect(app.field('Quantity')).toHaveValue('1½');
  await expect(app.role('combobox', 'Unit')).toHaveValue('cups');
  await expect(app.field('Name')).toHaveValue('flour');
  await expect(app.field('Note')).toHaveValue('sifted');

  await app.field('Quantity').fill('lots');
  await app.field('Cook minutes').fill('soon');
  await app.tap('Save');
  await expect(app.field('Quantity').locator('../..')).toContainText(
    'Quantity must be a number',
  );
  await expect(app.text(/^Cook minutes must be a whole number/)).toBeVisible();
  await app.button('Remove').scrollIntoViewIfNeeded();
  await app.review('editor-ingredient-fields');

  await app.field('Cook minutes').fill('1 h 35');
  await app.field('Quantity').fill('2-3');
  await app.role('combobox', 'Unit').selectOption('Your own unit…');
  await app.field('Your own unit').fill('teacups');
  await expect(app.field('Ingredient 1')).toHaveValue(
    '2–3 teacups flour, sifted',
  );
  await app.field('Ingredient 1').fill('2–3 teacups rye flour');
  await app.tap('Save');

  expect(await savedRecipe(cook)).toMatchObject({
    cookMin: 95,
    ingredients: [
      {
        quantity: 2,
        quantityMax: 3,
        unit: 'teacups',
        name: 'rye flour',
        note: null,
      },
    ],
    steps: [],
  });
});

test('lists are typed with the return key, or pasted', async ({
  app,
  cook,
}) => {
  const { keyboard } = app.page;
  await openEditor(app, cook);
  await app.field('Title').click();
  await keyboard.type('Tart\n');
  await expect(app.field('Ingredient 1')).toBeFocused();
  await keyboard.type('Pastry:\n200 g flour\n\n');
  await keyboard.press('Backspace');
  await keyboard.insertText('• 100 g butter\nFor the custard\n• 3 eggs');
  await app.field('Step 1').fill('1. Rub in.\n2. Bake.');

  await expect
    .poll(lines(app, 'Ingredients'))
    .toEqual([
      'Pastry',
      '200 g flour',
      '100 g butter',
      'For the custard',
      '3 eggs',
    ]);
  await app.field('Ingredient 2').click();
  await app.review('editor-lists');
  await app.tap('Save');

  expect(await savedRecipe(cook)).toMatchObject({
    title: 'Tart',
    ingredients: [
      { quantity: 200, unit: 'g', name: 'flour', section: 'Pastry' },
      { quantity: 100, unit: 'g', name: 'butter', section: 'Pastry' },
      { quantity: 3, unit: null, name: 'eggs', section: 'For the custard' },
    ],
    steps: [{ text: 'Rub in.' }, { text: 'Bake.' }],
  });
});

test('rows are dragged, moved, removed and brought back', async ({
  app,
  cook,
}) => {
  const steps = lines(app, 'Steps');
  await openEditor(app, cook);
  await app.field('Title').fill('Tea');
  await app.field('Step 1').fill('Drink.\nBoil.\nPour.');

  const handles = app.role('group', 'Steps').getByTestId('drag-handle');
  await app.button('Add step').scrollIntoViewIfNeeded();
  await handles.first().dragTo(handles.last(), { steps: 20 });
  await expect.poll(steps).toEqual(['Boil.', 'Pour.', 'Drink.']);

  await app.tap('Options for step 2');
  await app.tap('Move up');
  await expect.poll(steps).toEqual(['Pour.', 'Boil.', 'Drink.']);
  await app.tap('Remove');
  await expect.poll(steps).toEqual(['Boil.', 'Drink.']);
  await app.tap('Undo');
  await expect(app.field('Step 3')).toHaveValue('Drink.');
  await app.tap('Options for step 1');
  await app.tap('Make a section');
  await app.tap('Save');

  expect((await savedRecipe(cook)).steps).toEqual([
    { text: 'Boil.', section: 'Pour.' },
    { text: 'Drink.', section: 'Pour.' },
  ]);
});

test('the page follows the cursor above the keyboard, and a dragged row', async ({
  app,
  cook,
}) => {
  const { page } = app;
  await openEditor(app, cook);
  await app.field('Ingredient 1').fill(spices(20));
  await expect(app.field('Ingredient 20')).toBeFocused();

  // A keyboard makes the page this much shorter.
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(app.field('Ingredient 20')).toBeInViewport({ ratio: 1 });

  await app
    .role('group', 'Ingredients')
    .getByTestId('drag-handle')
    .last()
    .hover();
  await page.mouse.down();
  await page.mouse.move(40, 30, { steps: 10 });
  await expect(app.heading('Ingredients')).toBeInViewport();
  await page.mouse.up();
  await expect(app.field('Ingredient 1')).toHaveValue('20 g spice');
  await expect(app.field('Ingredient 20')).toHaveValue('19 g spice');
});

test('a whole recipe is pasted offline, and asks for its servings', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app.page.context().setOffline(true);
  await app.tap('Paste a recipe');
  await app
    .field('Recipe text')
    .fill(
      'Oat biscuits\nMakes 12 biscuits\n\n200 g oats\n100 g butter\n\nMix well.\nBake for 12 minutes.',
    );
  await app.review('editor-paste');
  await app.tap('Fill in the recipe');

  await expect(app.field('Title')).toHaveValue('Oat biscuits');
  await expect(app.text('Check the servings')).toBeVisible();
  await expect(app.role('dialog', 'Paste a recipe')).toBeHidden();
  await app.review('editor-check-servings');
  await app.tap('More servings');
  await app.tap('5 is right');
  await expect(app.text('Check the servings')).toBeHidden();
  await app.tap('Save');
  await expect(app.heading('Oat biscuits')).toBeVisible();

  await app.page.context().setOffline(false);
  expect(await savedRecipe(cook)).toMatchObject({
    servings: 5,
    yieldText: 'Makes 12 biscuits',
    ingredients: [{ name: 'oats' }, { name: 'butter' }],
    steps: [{ text: 'Mix well.' }, { text: 'Bake for 12 minutes.' }],
  });
});

test('a recipe pasted as the title adds to what was typed', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app.field('Ingredient 1').fill('salt');
  await app.field('Title').fill('Rice\n1 cup rice\nBoil it.');

  await expect(app.field('Title')).toHaveValue('Rice');
  await expect.poll(lines(app, 'Ingredients')).toEqual(['salt', '1 cup rice']);
  await app.tap('Close');
  await expect(app.role('dialog', 'Discard this recipe?')).toBeVisible();
});

test('an edit changes only what the cook changed', async ({ app, cook }) => {
  const { ingredients, steps } = await cook.saveRecipe({
    ingredients: [
      { quantity: 2, unit: 'fistfuls', name: 'kale, curly', section: 'Greens' },
      { name: '5 more minutes of patience' },
    ],
    steps: [{ text: 'Layer:\n- kale\n- salt' }],
  });
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.tap('Edit');
  await app.field('Tips').fill('Wash it well.');
  await app.tap('New category');
  await app.field('Category name').fill('Soups');
  await app.tap('Create');
  await expect(app.role('checkbox', 'Soups')).toBeChecked();
  await app.role('switch', 'Public to friends').click();
  await app.review('editor-filing');
  await app.tap('Save');

  await expect(app.heading('Leek soup')).toBeVisible();
  await expect
    .poll(() => savedRecipe(cook))
    .toMatchObject({
      ingredients,
      steps,
      tips: 'Wash it well.',
      visibility: 'public',
      categoryIds: [expect.any(String)],
    });
});

test('typing among 60 ingredients redraws only the row typed in', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app.field('Ingredient 1').fill(spices(60));
  await expect(app.field('Ingredient 60')).toBeFocused();
  await app.field('Ingredient 30').press('End');

  // React leaves each input's latest props on its element, and makes new ones whenever it renders it.
  const redrawn = await app.page.evaluateHandle(() => {
    const propsOf = input =>
      input[Object.keys(input).find(key => key.startsWith('__reactProps'))];
    const before = [...document.querySelectorAll('input, textarea')].map(
      input => [input, propsOf(input)],
    );
    return () =>
      before
        .filter(([input, props]) => propsOf(input) !== props)
        .map(([input]) => input.ariaLabel);
  });
  await app.page.keyboard.type(' mix, toasted');

  await expect(app.field('Ingredient 30')).toHaveValue(
    '30 g spice mix, toasted',
  );
  expect(await redrawn.evaluate(list => list())).toEqual(['Ingredient 30']);
});
