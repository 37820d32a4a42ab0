import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { SignedIn } from '../../shared/schemas/auth';
import type { Recipe } from '../../shared/schemas/recipe';
import type { SyncPage } from '../../shared/schemas/sync';

export const PASSWORD = 'a long enough password';

/** Makes supertest requests, with the token if one is given. */
export function apiClient(url: string, accessToken?: string) {
  const send =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string) => {
      const call = request(url)[method](path);
      return accessToken ? call.auth(accessToken, { type: 'bearer' }) : call;
    };
  return {
    get: send('get'),
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
  };
}

/** A valid body for `PUT /recipes/:id`. */
export const recipeWrite = (fields: object = {}) => ({
  title: 'Leek soup',
  servings: 4,
  ingredients: [{ quantity: 2, name: 'leeks' }],
  steps: [{ text: 'Simmer the leeks.' }],
  updatedAt: new Date().toISOString(),
  ...fields,
});

export type Cook = Awaited<ReturnType<typeof signUp>>;

export async function signUp(url: string, displayName = 'Test Cook') {
  const email = `${randomUUID()}@example.org`;
  const { body } = await request(url)
    .post('/auth/signup')
    .send({ email, password: PASSWORD, displayName })
    .expect(201);
  const { accessToken, refreshToken, deletionMark, profile }: SignedIn = body;
  const client = apiClient(url, accessToken);

  return {
    ...client,
    id: profile.id,
    username: profile.username,
    email,
    password: PASSWORD,
    accessToken,
    refreshToken,
    deletionMark,
    profile,
    async saveRecipe({
      id = randomUUID(),
      ...fields
    }: Record<string, unknown> = {}): Promise<Recipe> {
      const saved = await client
        .put(`/recipes/${id}`)
        .send(recipeWrite(fields));
      if (!saved.ok) throw new Error(`The recipe wasn't saved: ${saved.text}`);
      return saved.body;
    },
  };
}

/** Follows `GET /sync` to its end, and joins the pages. */
export async function pull(
  client: ReturnType<typeof apiClient>,
  query: { cursor?: string; limit?: number } = {},
): Promise<SyncPage> {
  const page: SyncPage = (await client.get('/sync').query(query).expect(200))
    .body;
  if (!page.more) return page;
  const rest = await pull(client, { ...query, cursor: page.cursor });
  return {
    ...rest,
    restarted: page.restarted,
    recipes: [...page.recipes, ...rest.recipes],
    categories: [...page.categories, ...rest.categories],
    menus: [...page.menus, ...rest.menus],
    deleted: [...page.deleted, ...rest.deleted],
  };
}
