import { randomUUID } from 'node:crypto';
import { apiClient } from '../../server/test/cooks';
import { tidyRecipe } from '../../shared/recipes/tidyRecipe';
import { draftSchema } from '../../shared/schemas/recipe';
import { drawDish } from '../site/drawDish';
import { SAMPLE_PASSWORD, sampleCooks, type SampleCook } from './cooks';
import type { SampleRecipe } from './SampleRecipe';

type Api = ReturnType<typeof apiClient>;

const DAY_MS = 86_400_000;

async function categoryId(api: Api, name: string): Promise<string> {
  const { body } = await api
    .put(`/categories/${randomUUID()}`)
    .send({ name })
    .expect(200);
  return body.id;
}

async function addRecipe(api: Api, sample: SampleRecipe, daysOld: number) {
  const { categories = [], isPublic, favorite, stars, colors, ...raw } = sample;
  const { ingredients = '', steps = '' } = raw;
  const path = `/recipes/${randomUUID()}`;
  const time = new Date(Date.now() - daysOld * DAY_MS).toISOString();
  const photo = colors && (await drawDish(colors));
  const upload =
    photo && (await api.post('/media').attach('file', photo, 'dish.jpg'));
  const categoryIds = await Promise.all(
    categories.map(name => categoryId(api, name)),
  );

  await api
    .put(path)
    .send({
      ...draftSchema.parse(
        tidyRecipe({ ...raw, ingredients: [ingredients], steps: [steps] }),
      ),
      photoUrl: upload?.body.url,
      visibility: isPublic ? 'public' : 'private',
      categoryIds,
      createdAt: time,
      updatedAt: time,
    })
    .expect(200);
  if (favorite) await api.put(`${path}/favorite`);
  if (stars) await api.put(`${path}/rating`).send({ stars });
  return path;
}

/** Saves the recipes, the first as the newest, and returns their API paths. */
export const addRecipes = (api: Api, recipes: SampleRecipe[]) =>
  Promise.all(
    recipes.map((recipe, index) => addRecipe(api, recipe, index + 1)),
  );

async function addCook(apiUrl: string, { recipes, ...cook }: SampleCook) {
  const { body } = await apiClient(apiUrl)
    .post('/auth/signup')
    .send({ ...cook, password: SAMPLE_PASSWORD, currency: 'EUR' });
  if (!body.accessToken) return null;
  const api = apiClient(apiUrl, body.accessToken);
  return {
    ...api,
    username: body.profile.username,
    recipes: await addRecipes(api, recipes),
  };
}

/** Dinners from the cook's own recipes, each given by its place in the collection. */
async function addMenu(
  api: Api,
  paths: string[],
  costs: Record<number, number>,
) {
  const items = await Promise.all(
    Object.entries(costs).map(async ([place, estCost], index) => {
      const { id, title } = (await api.get(paths[Number(place)])).body;
      return { day: index + 1, meal: 'dinner', recipeId: id, title, estCost };
    }),
  );
  await api
    .put(`/menus/${randomUUID()}`)
    .send({
      title: 'This week',
      people: 4,
      budgetAmount: 60,
      currency: 'EUR',
      days: items.length,
      mealTypes: ['dinner'],
      items,
    })
    .expect(200);
}

/** Makes the sample cooks that aren't there yet, and returns the logins of all. */
export async function seedSamples(apiUrl: string) {
  const cooks = Object.values(sampleCooks);
  const [maya, theo, noor] = await Promise.all(
    cooks.map(cook => addCook(apiUrl, cook)),
  );

  if (maya && theo && noor) {
    await addMenu(maya, maya.recipes, { 0: 6.5, 2: 11, 3: 5.2, 6: 9.8, 7: 18 });
    await maya.post('/friendships').send({ username: theo.username });
    await theo.post('/friendships').send({ username: maya.username });
    await noor.post('/friendships').send({ username: maya.username });
    await theo.put(`${maya.recipes[0]}/rating`).send({ stars: 4 });
    await theo.post(`${maya.recipes[0]}/comments`).send({
      text: 'Made it twice this week. A spoon of harissa does it no harm.',
    });
  }
  return cooks.map(({ displayName, email }) => ({
    displayName,
    email,
    password: SAMPLE_PASSWORD,
  }));
}
