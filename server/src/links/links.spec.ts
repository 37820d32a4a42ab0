import { startSampleSite } from '../../../dev/site/startSampleSite';
import { startSite } from '../../test/loopback-site';
import { startTestServer } from '../../test/test-server';
import { NoModel } from '../ai/model/no-model';

const BLOG_POST = `
  <title>Leek soup | A blog</title><meta property="og:image" content="/soup.jpg">
  <h1>Leek soup</h1><script>track('visit')</script>
  <h2>Ingredients</h2><ul><li>2 leeks</li><li>1 l stock</li><li>100 ml cream</li></ul>
  <h2>Method</h2><p>Simmer the leeks in the stock, then blend with the cream.</p>`;
const NEWS = `
  <h1>Bridge reopens</h1><p>The bridge reopened on Monday after 3 months of repairs.</p>
  <ul><li>2 lanes</li><li>40 lamps</li><li>1 cycle path</li></ul>`;
const ENDLESS = `<script type="application/ld+json">${JSON.stringify({
  '@type': 'Recipe',
  recipeIngredient: Array.from({ length: 6000 }, (_, at) => `${at} leeks`),
  recipeInstructions: ['Simmer.'],
})}</script>`;

let server, withoutModel, cook, cookWithoutModel, site, sampleSite;
beforeAll(async () => {
  server = await startTestServer();
  withoutModel = await startTestServer({ model: new NoModel() });
  cook = await server.signUp();
  cookWithoutModel = await withoutModel.signUp();
  sampleSite = await startSampleSite();
  site = await startSite((request, response) => {
    if (request.url === '/dropped') return response.destroy();
    if (request.url === '/endless') return response.end(ENDLESS);
    if (request.url === '/refused') response.statusCode = 403;
    response.end(request.url === '/news' ? NEWS : BLOG_POST);
  });
});
afterAll(() =>
  Promise.all(
    [server, withoutModel, site, sampleSite].map(each => each.close()),
  ),
);

let askedBefore;
beforeEach(() => (askedBefore = server.model.requests.length));
const asked = () => server.model.requests.slice(askedBefore);

const read = (url, reader = cook) => reader.post('/ai/link').send({ url });

describe('a page with recipe markup', () => {
  test('becomes a draft without the model', async () => {
    const [url] = sampleSite.links;
    const { body } = await read(url).expect(200);

    expect(body).toMatchObject({
      title: 'Plum custard tart',
      servings: 8,
      prepMin: 40,
      cookMin: 55,
      tips: 'It slices best after an hour on the counter.',
      sourceType: 'link',
      sourceUrl: url,
      imageUrl: `${url}.jpg`,
    });
    expect(body.ingredients[3]).toMatchObject({
      quantity: 2,
      quantityMax: 3,
      unit: 'tbsp',
      name: 'cold water',
      section: 'For the pastry',
    });
    expect(body.ingredients[4].section).toBe('For the custard');
    expect(asked()).toEqual([]);
  });

  test.each([
    [
      'microdata',
      1,
      { title: 'Red lentil soup with lemon', servings: 4, cookMin: 25 },
      8,
      3,
    ],
    ['a card', 2, { title: 'Green shakshuka', servings: 3, cookMin: 20 }, 7, 4],
  ])('is read from %s', async (_markup, link, facts, ingredients, steps) => {
    const { body } = await read(sampleSite.links[link]).expect(200);
    expect(body).toMatchObject({ ...facts, servingsAssumed: false });
    expect(body.ingredients).toHaveLength(ingredients);
    expect(body.steps).toHaveLength(steps);
    expect(asked()).toEqual([]);
  });

  test('keeps no password that its link held', async () => {
    const [url] = sampleSite.links;
    const { body } = await read(url.replace('//', '//may:secret@')).expect(200);
    expect(body.sourceUrl).toBe(url);
  });

  test('is found by a link inside shared text', async () => {
    const [url] = sampleSite.links;
    const { body } = await read(`Plum cake, so good\n${url}`).expect(200);
    expect(body.sourceUrl).toBe(url);
  });
});

describe('a page without recipe markup', () => {
  test('goes to the model as text, and its picture is not downloaded', async () => {
    server.model.script({
      answer: {
        title: 'Leek soup',
        ingredients: ['2 leeks'],
        steps: ['Simmer the leeks in the stock.'],
      },
    });
    const { body } = await read(`${site.url}/soup`).expect(200);

    expect(body).toMatchObject({
      ingredients: [{ quantity: 2, name: 'leeks' }],
      sourceUrl: `${site.url}/soup`,
      imageUrl: `${site.url}/soup.jpg`,
    });
    expect(JSON.stringify(asked())).toContain('100 ml cream');
    expect(JSON.stringify(asked())).not.toMatch(/<li>|track\(/);
    expect(site.visits).not.toContain('/soup.jpg');
  });

  test('has no recipe when the model says so', async () => {
    server.model.script({ answer: { none: true } });
    await read(`${site.url}/news`).expect(200, { none: true });
  });

  test('is read by rules when the model fails', async () => {
    server.model.script({ text: 'not json' }, { text: 'still not json' });
    const { body } = await read(`${site.url}/soup`).expect(200);
    expect(body.ingredients).toHaveLength(3);
  });

  test('is read by rules when there is no model', async () => {
    const { body } = await read(`${site.url}/soup`, cookWithoutModel).expect(
      200,
    );
    expect(body.title).toBe('Leek soup');
    expect(body.ingredients.map(each => each.name)).toEqual([
      'leeks',
      'stock',
      'cream',
    ]);
    expect(body.steps).toHaveLength(1);
  });

  test('is not made into a recipe when it is news or an index', async () => {
    await read(`${site.url}/news`, cookWithoutModel).expect(200, {
      none: true,
    });
    await read(sampleSite.url, cookWithoutModel).expect(200, { none: true });
  });
});

describe('failures', () => {
  test('a refusal is reported as one, and its page is not sent to the model', async () => {
    const { body } = await read(`${site.url}/refused`).expect(422);
    expect(body.code).toBe('site_refused');
    expect(asked()).toEqual([]);
  });

  test('a recipe past the limits is refused with the reason', async () => {
    const { body } = await read(`${site.url}/endless`).expect(422);
    expect(body.code).toBe('recipe_too_long');
  });

  test('a site that hangs up is unreachable', async () => {
    const { body } = await read(`${site.url}/dropped`).expect(504);
    expect(body.message).toBe('Site unreachable');
  });

  test.each(['', 'leek soup', 'data:text/html,soup', 7, null])(
    '%p is not a link',
    async url => {
      const { body } = await read(url).expect(400);
      expect(body.field).toBe('url');
    },
  );
});
