import { dinner, plans } from '../../../test/menuFixtures';
import { startTestServer } from '../../test/test-server';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.model.reset();
  cook = await server.signUp();
});
afterAll(() => server.close());

const wishes = { people: 4, budget: 20, currency: 'EUR' };
const plan = fields =>
  cook
    .post('/ai/menu')
    .send({ ...wishes, days: 2, meals: ['dinner'], ...fields });
const answers = (...meals) => ({ answer: { meals } });
const asked = (index = 0) => server.model.requests[index].data;

describe('POST /ai/menu', () => {
  test('fills every slot once, in one call, and adds the costs up', async () => {
    server.model.script(
      plans({ Soup: 4.1, Stew: 8.2, Salad: 3.333, Pie: 10.37 }),
    );

    const { body } = await plan({ meals: 'both' }).expect(200);

    expect(body).toMatchObject({
      items: [
        { day: 1, meal: 'lunch', title: 'Soup', estCost: 4.1, recipe: null },
        { day: 1, meal: 'dinner', title: 'Stew' },
        { day: 2, meal: 'lunch', title: 'Salad', estCost: 3.33 },
        { day: 2, meal: 'dinner', title: 'Pie' },
      ],
      estimatedTotal: 26,
    });
    expect(server.model.requests).toHaveLength(1);
  });

  test.each([
    ['too few meals', plans({ Soup: 4 })],
    ['too many meals', plans({ Soup: 4, Stew: 5, Pie: 6 })],
    ['a free meal', plans({ Soup: 4, Stew: 0 })],
    ['no cost', answers({ title: 'Soup' }, { title: 'Stew' })],
  ])('an answer with %s is retried once, then a 502', async (_, script) => {
    server.model.script({ ...script, repeat: true });

    await plan().expect(502);
    expect(server.model.requests).toHaveLength(2);
  });

  test("a title that only sounds like meat doesn't fail a vegan's plan", async () => {
    await cook.patch('/me').send({ diet: 'vegan' }).expect(200);
    server.model.script(
      plans({ 'Roast chicken': 9, Soup: 4 }),
      plans({ 'Lentil meatballs': 6, Soup: 4 }),
    );

    const { body } = await plan().expect(200);

    expect(body.items[0].title).toBe('Lentil meatballs');
  });

  test('asks again for a dish that the cook avoids', async () => {
    await cook
      .patch('/me')
      .send({ avoidFoods: ['mushrooms'] })
      .expect(200);
    server.model.script(
      plans({ 'Mushroom pie': 6, Soup: 4 }),
      plans({ 'Leek pie': 6, Soup: 4 }),
    );

    const { body } = await plan().expect(200);

    expect(body.items[0].title).toBe('Leek pie');
  });

  test.each([
    { people: 0 },
    { budget: -1 },
    { days: 8 },
    { meals: [] },
    { meals: ['tea'] },
  ])('%j is refused without asking the model', async fields => {
    await plan(fields).expect(400);
    expect(server.model.requests).toEqual([]);
  });
});

describe('preferring own recipes', () => {
  test('a chosen one comes back as a copy for the people', async () => {
    const orzo = await cook.saveRecipe({
      title: 'Baked orzo',
      servings: 2,
      ingredients: [{ quantity: 150, unit: 'g', name: 'orzo' }],
    });
    server.model.script(
      answers(
        { own: 1, title: 'Orzo', cost: 5 },
        { own: null, title: 'Soup', cost: 4 },
      ),
    );

    const { body } = await plan({ people: 6, preferMine: true }).expect(200);

    expect(body.items).toMatchObject([
      {
        title: 'Baked orzo',
        recipeId: orzo.id,
        estCost: 5,
        recipe: { servings: 6, ingredients: [{ quantity: 450 }] },
      },
      { title: 'Soup', recipeId: null },
    ]);
  });

  test('of 5,000, a bounded few are offered: favorites, then the top-rated', async () => {
    const favorite = await cook.saveRecipe({ title: 'Loved' });
    const rated = await cook.saveRecipe({ title: 'Five stars' });
    await cook.put(`/recipes/${favorite.id}/favorite`);
    await cook.put(`/recipes/${rated.id}/rating`).send({ stars: 5 });
    await server.sql(
      `INSERT INTO recipes (owner_id, title, servings)
       SELECT $1, 'Stew number ' || n, 4 FROM generate_series(1, 4998) n`,
      [cook.id],
    );
    server.model.script(plans({ Loved: 4, Soup: 5 }));

    const { body } = await plan({ preferMine: true }).expect(200);

    const offered = asked().ownRecipes.map(({ title }) => title);
    expect(offered).toHaveLength(40);
    expect(offered.slice(0, 2)).toEqual(['Loved', 'Five stars']);
    expect(body.items[0].recipeId).toBe(favorite.id);
  });

  test("neither a friend's recipe nor an avoided food is offered, or can be picked", async () => {
    const friend = await server.signUp();
    await server.befriend(cook, friend);
    const theirs = await friend.saveRecipe({ visibility: 'public' });
    await cook.put(`/recipes/${theirs.id}/favorite`);
    await cook.patch('/me').send({ avoidFoods: ['anchovies'] });
    await cook.saveRecipe({ title: 'Mine' });
    await cook.saveRecipe({ ingredients: [{ name: 'anchovy fillets' }] });
    server.model.script({
      ...answers({ own: 2, title: 'Leek soup', cost: 4 }),
      repeat: true,
    });

    await plan({ days: 1, preferMine: true }).expect(502);

    expect(asked().ownRecipes).toMatchObject([{ own: 1, title: 'Mine' }]);
  });
});

describe('POST /ai/menu/replace', () => {
  const items = [
    dinner(1, 'Steak', { estCost: 14 }),
    dinner(2, 'Salmon', { estCost: 9 }),
    dinner(3, 'Soup', { estCost: 3, locked: true }),
  ];
  const replace = (days, fields) =>
    cook.post('/ai/menu/replace').send({
      ...wishes,
      items,
      slots: days.map(day => ({ day, meal: 'dinner' })),
      ...fields,
    });

  test('offers another dish, for what the other meals leave of the budget', async () => {
    server.model.script(plans({ steak: 8 }), plans({ Dal: 4 }));

    const { body } = await replace([1]).expect(200);

    expect(asked()).toMatchObject({
      budget: 8,
      notThese: ['Steak', 'Salmon', 'Soup'],
    });
    expect(body).toMatchObject({
      items: [{ day: 1, title: 'Dal' }],
      estimatedTotal: 16,
    });
  });

  test('when asked for cheaper, leaves out what is dearer or locked', async () => {
    server.model.script(plans({ Dal: 4, Lobster: 30, Toast: 1 }));

    const { body } = await replace([1, 2, 3], { cheaper: true }).expect(200);

    expect(body).toMatchObject({
      items: [{ title: 'Dal' }],
      estimatedTotal: 16,
    });
  });

  test('the same dish at a lower estimate is not cheaper', async () => {
    server.model.script(plans({ Steak: 2, Dal: 4 }));

    const { body } = await replace([1, 2], { cheaper: true }).expect(200);

    expect(body.items).toMatchObject([{ day: 2, title: 'Dal' }]);
  });
});

describe('POST /ai/menu/price', () => {
  const price = lines =>
    cook.post('/ai/menu/price').send({
      recipe: dinner(1, 'Orzo', { lines, servings: 2 }).recipe,
      people: 6,
      currency: 'JPY',
    });

  test("prices the amounts for the people, in the currency's minor units", async () => {
    server.model.script({ answer: { cost: 812.6 } });

    await price(['150 g orzo']).expect(200, { estCost: 813 });
    expect(asked().ingredients).toEqual(['450 g orzo']);
  });

  test("fits the longest recipe into the model's context", async () => {
    server.model.script({ answer: { cost: 9000 } });

    await price(Array(300).fill(`1 kg ${'spelt '.repeat(12)}`)).expect(200);
  });
});
