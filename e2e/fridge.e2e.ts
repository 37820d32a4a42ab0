import type { App } from './support/App';
import { expect, test } from './support/test';

const dish = (title: string) => ({
  task: 'fridge',
  answer: {
    title,
    servings: 2,
    ingredients: ['4 eggs', '120 g spinach'],
    steps: ['Wilt the spinach.', 'Add the eggs.'],
  },
});

async function fillFridge(app: App, ...foods: string[]) {
  await app.tap(/^Add/);
  await app.tap(/^From my fridge/);
  for (const food of foods) {
    await app.field('What do you have left?').fill(food);
    await app.page.keyboard.press('Enter');
  }
}

test('acceptance 6: fridge recipe', async ({ app, cook, server }) => {
  await server.model.script(dish('Spinach omelette'));
  await app.signIn(cook);
  await fillFridge(app, 'egg', 'spinach');
  await app.tap('Fewer servings');
  await app.tap('Fewer servings');
  await app.tap('Generate recipe');

  await expect(app.field('Title')).toHaveValue('Spinach omelette');
  await expect(app.role('group', 'Servings')).toHaveText('2');
  expect(await server.model.requests()).toMatchObject([
    { data: { fridge: ['egg', 'spinach'], servings: 2 } },
  ]);

  await app.tap('Close');
  await expect(app.heading('Discard this recipe?')).toBeVisible();
  await app.tap('Discard');
  await expect(app.heading('From my fridge')).toBeVisible();
  expect((await cook.get('/recipes')).body.items).toEqual([]);
});

test('a comma parts foods, but not a decimal', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(dish('Rührei'));
  await app.signIn(cook);
  await fillFridge(app);
  await app
    .field('What do you have left?')
    .pressSequentially('0,5 l Sahne, Eier 3,Lauch,Äpfel 2,');
  await app.tap('Generate recipe');

  await expect(app.field('Title')).toHaveValue('Rührei');
  expect(await server.model.requests()).toMatchObject([
    { data: { fridge: ['0,5 l Sahne', 'Eier 3', 'Lauch', 'Äpfel 2'] } },
  ]);
});

test('"Try another" gives a different dish, and earlier ideas stay reachable', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(
    dish('Omelette'),
    dish('Omelette'),
    dish('Green shakshuka'),
  );
  await app.signIn(cook);
  await fillFridge(app, 'egg', 'spinach');
  await app.tap('Generate recipe');
  await app.tap('Try another');
  await expect(app.field('Title')).toHaveValue('Green shakshuka');
  await expect(app.text('Idea 2 of 2')).toBeVisible();
  await app.review('fridge-in-editor');

  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Previous idea');
  await expect(app.field('Title')).toHaveValue('Omelette');
  await app.field('Title').fill('My omelette');
  await app.tap('Next idea');
  await app.tap('Keep editing');
  await expect(app.field('Title')).toHaveValue('My omelette');

  await app.tap(/^Save/);
  await expect(app.heading('My omelette')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Green shakshuka/);
  await expect(app.field('Title')).toHaveValue('Green shakshuka');
});

test('the cook’s own best matches show offline too', async ({ app, cook }) => {
  const using = (...names) => names.map(name => ({ name }));
  await cook.saveRecipe({
    title: 'Eierpfannkuchen mit Apfelkompott',
    ingredients: using('eggs', 'flour', 'milk'),
  });
  await cook.saveRecipe({
    title: 'Eggs Florentine',
    ingredients: using('eggs', 'spinach'),
  });
  await cook.saveRecipe({
    title: 'Baked eggplant',
    ingredients: using('eggplant'),
  });
  await cook.patch('/me').send({ diet: 'Vegetarian', avoidFoods: ['nuts'] });
  await app.signIn(cook);
  await expect(app.recipeRow('Baked eggplant')).toBeVisible();

  await app.page.context().setOffline(true);
  await fillFridge(app, 'egg', 'spinach', 'ham');
  await expect(app.role('button', /Uses/)).toHaveText([
    /Eggs Florentine/,
    /Eierpfannkuchen/,
  ]);
  await expect(app.text('Left out to suit your diet: ham')).toBeVisible();
  await expect(app.button('Needs connection')).toBeDisabled();
  await app.review('fridge-matches');
});

test('generating can fail or be cancelled, and the chips stay', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(
    { fail: 'no_model' },
    { text: '{"title":"Omelette",', hang: true },
  );
  await app.signIn(cook);
  await fillFridge(app);
  await app.tap('Generate recipe');
  await expect(app.text('Add at least one ingredient')).toBeVisible();

  await app.tap('Add eggs');
  await app.tap('Generate recipe');
  await expect(app.text('This server has no AI model set up')).toBeVisible();
  await app.review('fridge-failed');

  await app.tap('Generate recipe');
  await expect(app.text('Omelette')).toBeVisible();
  await app.review('fridge-generating');
  await app.tap('Cancel');
  await expect.poll(() => server.model.running()).toBe(0);
  await expect(app.button('Remove eggs')).toBeVisible();
});
