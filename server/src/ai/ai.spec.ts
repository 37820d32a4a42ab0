import { draftSchema } from '../../../shared/schemas/recipe';
import { startSite } from '../../test/loopback-site';
import { MOCK_NAME, startMockModelServer } from '../../test/mock-model-servers';
import { uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { connectModel } from './model/connect-model';

const RECIPE = {
  title: 'Leek soup',
  servings: 2,
  prepMin: 10,
  cookMin: 25,
  ingredients: [
    { quantity: 2, quantityMax: 3, name: 'leeks', note: 'sliced' },
    { quantity: 0.75, unit: 'l', name: 'stock' },
    { quantity: null, unit: null, name: 'chives', section: 'To serve' },
  ],
  steps: [{ text: 'Simmer the leeks.' }, { text: 'Blend.', section: 'Then' }],
  tips: 'It freezes well.',
};

describe('a model server that ignores the schema and does not stream', () => {
  let answer, modelServer, server, site, cook, request;
  beforeAll(async () => {
    modelServer = await startMockModelServer('Ollama', {
      vision: true,
      generate(response) {
        const message = { content: JSON.stringify(answer) };
        response
          .setHeader('Content-Type', 'application/json; charset=utf-8')
          .end(
            JSON.stringify({ choices: [{ message, finish_reason: 'stop' }] }),
          );
      },
    });
    const model = connectModel({
      url: `${modelServer.url}/v1`,
      name: MOCK_NAME,
      contextTokens: 4096,
      parallelCalls: 1,
    });
    server = await startTestServer({ model });
    site = await startSite((_, response) =>
      response.end('<p>Simmer the leeks in stock, blend, and add chives.</p>'),
    );
    cook = await server.signUp();
    await cook.patch('/me').send({ avoidFoods: ['nuts'] });
    const { id: mediaId } = await uploadPhoto(cook);
    request = {
      scan: { mediaId },
      link: { url: site.url },
      fridge: { ingredients: ['leeks'], servings: 2 },
      recipe: { title: RECIPE.title, servings: 2 },
    };
  });
  afterAll(() =>
    Promise.all([server, site, modelServer].map(each => each.close())),
  );

  async function ask(route, given) {
    answer = given;
    const { status, body } = await cook
      .post(`/ai/${route}`)
      .send(request[route]);
    return { status, body, calls: modelServer.chats.splice(0).length };
  }

  test.each([
    ['scan', 'scan'],
    ['link', 'link'],
    ['fridge', 'ai_fridge'],
    ['recipe', 'ai_menu'],
  ])(
    'may answer /ai/%s with a Draft, but not name its source',
    async (route, sourceType) => {
      const claims = { sourceType: 'manual', photoUrl: '/media/made-up' };
      const { body, calls } = await ask(route, { ...RECIPE, ...claims });

      expect(draftSchema.parse(body)).toMatchObject({
        ...RECIPE,
        sourceType,
        photoUrl: null,
      });
      expect(calls).toBe(1);
    },
  );

  test('may mix lines with parsed ingredients', async () => {
    const ingredients = ['½ tsp mace', { quantity: 2, name: 'leeks' }];
    const { body } = await ask('scan', { ...RECIPE, ingredients });
    expect(body.ingredients).toMatchObject([
      { quantity: 0.5, unit: 'tsp', name: 'mace' },
      { quantity: 2, name: 'leeks' },
    ]);
  });

  test.each([
    { servings: 0 },
    { steps: [' '] },
    { steps: ['Stir.\n'.repeat(6000)] },
    { ingredients: [{ quantity: -2, name: 'leeks' }] },
    { ingredients: [{ amount: '2', name: 'leeks' }] },
    { ingredients: [{ name: 'topping', note: 'chopped walnuts' }] },
  ])('is asked again, then given up, for a faulty Draft (%#)', async fault => {
    expect(await ask('fridge', { ...RECIPE, ...fault })).toMatchObject({
      status: 502,
      calls: 2,
    });
  });

  test('may give more ideas than were asked for', async () => {
    const ideas = [...'ABCDEFG'].map(name => ({
      title: `Soup ${name}`,
      reason: 'Easy.',
    }));
    expect((await ask('suggest', { ideas })).body.items).toHaveLength(5);
  });
});
