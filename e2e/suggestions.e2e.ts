import { expect, test } from './support/test';

const ideas = (...titles: string[]) => ({
  task: 'suggest',
  answer: {
    ideas: titles.map(title => ({
      title,
      reason: 'A change from your leek soup, and just as easy.',
    })),
  },
});
const RECIPE = {
  task: 'recipe',
  answer: {
    title: 'Dal',
    servings: 4,
    ingredients: ['300 g lentils'],
    steps: ['Simmer.'],
  },
};

test.beforeEach(({ app, cook }) => app.signIn(cook));

test('suggestions are kept until the cook asks for new ones, or stops eating them', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(
    ideas('Red lentil dal', 'Kartoffelgratin mit Bergkäse'),
    ideas('Ribollita'),
  );
  await app.openTab('Friends');
  await app.text('Red lentil dal').scrollIntoViewIfNeeded();
  await app.review('suggestions');

  await cook.patch('/me').send({ diet: 'Vegan' });
  await app.page.reload();
  await app.openTab('Friends');
  await expect(app.text('Red lentil dal')).toBeVisible();
  await expect(app.text('Kartoffelgratin mit Bergkäse')).toBeHidden();
  expect(await server.model.requests()).toHaveLength(1);

  await app.tap('New ideas');
  await expect(app.text('Ribollita')).toBeVisible();
  await expect(app.text('Red lentil dal')).toBeHidden();
});

test('a suggestion opens in the Editor, is written once, and is saved only on Save', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script(
    ideas('Red lentil dal', 'Ribollita'),
    { task: 'recipe', text: '{', hang: true },
    RECIPE,
  );
  const titles = async () =>
    (await cook.get('/recipes')).body.items.map(({ title }) => title);
  await app.openTab('Friends');
  await app.tap(/^Red lentil dal/);
  await expect(app.text('Writing it down')).toBeVisible();
  await app.review('suggestion-writing');
  await app.tap('Cancel');

  await app.tap(/^Red lentil dal/);
  await expect(app.field('Title')).toHaveValue('Red lentil dal');
  await app.tap('Close');
  await app.tap('Discard');
  expect(await titles()).toEqual([]);

  await app.tap(/Open recipe$/);
  await app.tap(/^Save/);
  await expect.poll(titles).toEqual(['Red lentil dal']);
});

test('slow or failed suggestions never hold up the feed', async ({
  app,
  cook,
  server,
}) => {
  const friend = await server.signUp('Maya');
  await server.befriend({ id: cook.id }, { id: friend.id });
  await friend.saveRecipe({ title: 'Plum tart', visibility: 'public' });
  await server.model.script({ hang: true }, { fail: 'no_model' });

  await app.openTab('Friends');
  await expect(app.text('This can take a minute')).toBeVisible();
  await expect(app.text('Plum tart')).toBeVisible();
  await app.tap('Cancel');
  await expect.poll(() => server.model.running()).toBe(0);

  await app.tap('New ideas');
  await expect(app.text('This server has no AI model set up')).toBeVisible();
  await app.page.context().setOffline(true);
  await expect(app.text('This server has no AI model set up')).toBeHidden();
});
