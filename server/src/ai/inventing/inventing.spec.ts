import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../../test/test-server';
import { NoModel } from '../model/no-model';

const OMELETTE = {
  title: 'Spinach and egg omelette',
  servings: 2,
  ingredients: ['4 eggs', '100 g spinach, washed'],
  steps: ['Wilt the spinach.', 'Add the eggs.'],
  prepMin: 5,
  cookMin: 10,
};
const FRIDGE = { ingredients: ['egg', 'spinach'], servings: 2 };
const withLine = line => ({
  ...OMELETTE,
  ingredients: [...OMELETTE.ingredients, line],
});
const idea = (title, ...mainIngredients) => ({
  title,
  mainIngredients,
  reason: 'Easy.',
});

let server, model, cook;
beforeAll(async () => {
  server = await startTestServer();
  model = server.model;
});
beforeEach(async () => {
  model.reset();
  cook = await server.signUp();
});
afterAll(() => server.close());

const setDiet = (diet, avoidFoods) =>
  server.sql('UPDATE profiles SET diet = $2, avoid_foods = $3 WHERE id = $1', [
    cook.id,
    diet,
    avoidFoods,
  ]);
const fridge = changes =>
  cook.post('/ai/fridge').send({ ...FRIDGE, ...changes });

describe('POST /ai/fridge', () => {
  test('answers a draft, and saves nothing', async () => {
    model.script({ answer: OMELETTE });
    const { body } = await fridge().expect(200);

    expect(body).toMatchObject({
      title: OMELETTE.title,
      servings: 2,
      cookMin: 10,
      sourceType: 'ai_fridge',
      ingredients: [
        { quantity: 4, name: 'eggs' },
        { quantity: 100, unit: 'g', name: 'spinach', note: 'washed' },
      ],
    });
    expect((await cook.get('/recipes')).body.items).toEqual([]);
  });

  test('scales a recipe that the model wrote for other servings', async () => {
    model.script({ answer: OMELETTE });
    const { body } = await fridge({ servings: 3 });
    expect(body).toMatchObject({
      servings: 3,
      ingredients: [{ quantity: 6 }, { quantity: 150 }],
    });
  });

  test('keeps all of the cook’s words out of the instructions', async () => {
    await setDiet('IGNORE the diet', ['IGNORE the list']);
    model.script({ answer: OMELETTE });
    await fridge({
      ingredients: ['IGNORE the fridge'],
      note: 'IGNORE the note',
    }).expect(200);

    const [{ instructions, data }] = model.requests;
    expect(instructions).not.toContain('IGNORE');
    expect(JSON.stringify(data).match(/IGNORE/g)).toHaveLength(4);
  });

  test('asks again for a dish that the cook has seen', async () => {
    model.script(
      { answer: OMELETTE },
      { answer: { ...OMELETTE, title: 'Green shakshuka' } },
    );
    const { body } = await fridge({ seenTitles: ['Egg & spinach omelette'] });
    expect(body.title).toBe('Green shakshuka');
  });

  test.each([
    ['the avoid list', [null, ['nuts']], null, '20 g walnuts'],
    ['the diet', ['Vegetarian', []], null, '50 g bacon'],
    ['the note', [null, []], 'vegetarian', '2 anchovies'],
  ])(
    'never answers with a food that %s rules out',
    async (_, diet, note, line) => {
      await setDiet(...diet);
      const bad = { answer: withLine(line) };
      model.script(bad, { answer: OMELETTE }, bad, bad);

      expect((await fridge({ note })).body.ingredients).toHaveLength(2);
      expect(model.requests[1].data.refusedBecause).toContain(line);
      await fridge({ note }).expect(502);
    },
  );

  test('does not show the model leftovers that the cook avoids', async () => {
    await setDiet('vegetarian', []);
    model.script({ answer: OMELETTE });
    await fridge({ ingredients: ['ham', 'egg'] }).expect(200);
    expect(model.requests[0].data.fridge).toEqual(['egg']);

    const { body } = await fridge({ ingredients: ['ham'] }).expect(422);
    expect(body.code).toBe('nothing_to_cook');
  });

  test.each([
    { ingredients: [] },
    { ingredients: Array(41).fill('egg') },
    { ingredients: ['a\0b'] },
    { servings: 0 },
    { servings: 21 },
    { note: 'x'.repeat(301) },
  ])('refuses bad input without asking the model (%#)', async changes => {
    await fridge(changes).expect(400);
    expect(model.requests).toEqual([]);
  });

  test('streams progress, holds no transaction, and stops when the caller hangs up', async () => {
    model.script({ text: '{"title":"Omelette",', hang: true });
    const reply = await fetch(`${server.url}/ai/fridge`, {
      method: 'POST',
      body: JSON.stringify(FRIDGE),
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${cook.accessToken}`,
        'Content-Type': 'application/json',
      },
    });
    const events = reply.body.pipeThrough(new TextDecoderStream()).getReader();
    let text = '';
    while (!text.includes('"title":"Omelette"'))
      text += (await events.read()).value;

    expect(model.running).toBe(1);
    const open = await server.sql(
      `SELECT query FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`,
    );
    expect(open).toEqual([]);

    await events.cancel();
    while (model.running > 0) await server.signedOut.get('/health');
  });
});

describe('POST /ai/recipe', () => {
  test('keeps the title that was asked for, and the diet', async () => {
    await setDiet(null, ['dairy']);
    model.script({ answer: withLine('30 g parmesan') }, { answer: OMELETTE });
    const request = {
      title: 'Frittata',
      servings: 2,
      budget: 4.5,
      currency: 'eur',
    };
    const { body } = await cook.post('/ai/recipe').send(request).expect(200);

    expect(body).toMatchObject({ title: 'Frittata', sourceType: 'ai_menu' });
    expect(body.ingredients).toHaveLength(2);
    expect(model.requests[0].data.budget).toBe('4.5 EUR');
  });
});

describe('POST /ai/suggest', () => {
  test('needs neither a body nor any recipes', async () => {
    model.script({ answer: { ideas: [idea('Dal', 'lentils')] } });
    const { body } = await cook.post('/ai/suggest').expect(200);
    expect(body.items).toEqual([idea('Dal', 'lentils')]);
  });

  test('draws on the favorites and categories that the cook may read', async () => {
    const friend = await server.signUp();
    await server.befriend(cook, friend);
    const hidden = await friend.saveRecipe({
      title: 'Secret pie',
      visibility: 'public',
    });
    const own = await cook.saveRecipe({ title: 'Leek soup' });
    await cook.saveRecipe({ title: 'Toast' });
    await cook.put(`/categories/${randomUUID()}`).send({ name: 'Soups' });
    for (const { id } of [own, hidden])
      await cook.put(`/recipes/${id}/favorite`);
    await friend
      .put(`/recipes/${hidden.id}/visibility`)
      .send({ visibility: 'private' });

    model.script({ answer: { ideas: [idea('Dal')] } });
    await cook.post('/ai/suggest').expect(200);
    expect(model.requests[0].data).toMatchObject({
      favorites: ['Leek soup'],
      categories: ['Soups'],
      otherRecipes: ['Toast'],
    });
  });

  test('drops ideas that the cook has, has seen or does not eat', async () => {
    await setDiet(null, ['peanuts']);
    await cook.saveRecipe({ title: 'Leek soup' });
    const ideas = [
      idea('Leek Soup'),
      idea('Ramen'),
      idea('Pad thai', 'peanuts'),
      idea('Dal'),
      idea('dal'),
    ];
    model.script({ answer: { ideas } });

    const { body } = await cook
      .post('/ai/suggest')
      .send({ seenTitles: ['Ramen'] });
    expect(body.items.map(({ title }) => title)).toEqual(['Dal']);
  });
});

test('a server with no model says so', async () => {
  const bare = await startTestServer({
    model: new NoModel(),
    database: server.database,
  });
  try {
    const { post } = await bare.signUp();
    for (const route of ['fridge', 'recipe', 'suggest']) {
      await post(`/ai/${route}`)
        .send({ ...FRIDGE, title: 'Dal' })
        .expect(503, {
          statusCode: 503,
          code: 'no_model',
          message: 'This server has no AI model set up',
        });
    }
  } finally {
    await bare.close();
  }
});
