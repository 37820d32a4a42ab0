import { WEEK } from '../../../test/menuFixtures';
import { PASSWORD, recipeWrite } from '../cooks';
import { ANYONE, FRIENDS, NOBODY, OWNER, SECRET, SIGNED_IN } from './scene';

export interface Details {
  body?: object;
  file?: 'photo.jpg' | 'recipes.csv';
  /** The status for a signed-in cook who is refused, if it isn't 404. */
  refusal?: number;
  /** For a list that anyone may ask for: whose reply has the shared recipe in it. */
  listedFor?: string[];
  /** The table in which another cook's call may change a row that names the owner. */
  touches?: string;
}

type Route = [call: string, allowed: string[], details?: Details];

const recipe = (fields = {}) =>
  recipeWrite({ updatedAt: '2999-01-01T00:00:00Z', ...fields });
const wishes = { people: 2, budget: 50, currency: 'EUR', preferMine: true };
const unknown = { email: 'nobody@example.org', password: PASSWORD };
const stars = { body: { stars: 1 } };
const comment = { body: { text: 'Hello' } };
const accept = { body: { status: 'accepted' } };
const tick = { body: { checked: true } };

/** Every route, aimed at the owner's things, with the cooks for whom it succeeds. */
export const ROUTES: Route[] = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['POST /auth/signup', ANYONE, { body: { ...unknown, displayName: 'owner' } }],
  ['POST /auth/login', NOBODY, { body: unknown, refusal: 401 }],
  [
    'POST /auth/refresh',
    NOBODY,
    { body: { refreshToken: '<owner>' }, refusal: 401 },
  ],
  ['POST /auth/logout', ANYONE, { body: {} }],
  ['POST /auth/deleted', ANYONE, { body: { deletionMark: '<owner>' } }],
  ['POST /auth/forgot', ANYONE, { body: unknown }],
  [
    'POST /auth/reset',
    NOBODY,
    { body: { ...unknown, code: '12345678' }, refusal: 400 },
  ],
  [
    'POST /auth/password',
    SIGNED_IN,
    { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
  ],

  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { body: { id: '<owner>', displayName: 'Mine' } }],
  ['PATCH /me', OWNER, { body: { avatarUrl: '/media/<scan>' }, refusal: 422 }],
  ['DELETE /me', SIGNED_IN, { touches: 'friendships' }],
  ['GET /me/export', SIGNED_IN, { listedFor: FRIENDS }],
  ['POST /imports', SIGNED_IN, { file: 'recipes.csv' }],
  ['GET /sync', SIGNED_IN, { listedFor: OWNER }],

  ['GET /recipes', SIGNED_IN, { listedFor: OWNER }],
  [`GET /recipes?q=${SECRET}`, SIGNED_IN],
  ['GET /recipes/<shared>', FRIENDS],
  ['GET /recipes/<hidden>', OWNER],
  ['PUT /recipes/<shared>', OWNER, { body: recipe() }],
  ['PUT /recipes/<hidden>', OWNER, { body: recipe() }],
  [
    'PUT /recipes/<unused>',
    SIGNED_IN,
    {
      body: recipe({
        ownerId: '<owner>',
        categoryIds: ['<category>'],
        copiedFromId: '<hidden>',
      }),
    },
  ],
  [
    'PUT /recipes/<unused>',
    OWNER,
    { body: recipe({ photoUrl: '/media/<sharedPhoto>' }), refusal: 422 },
  ],
  [
    'PUT /recipes/<unused>',
    OWNER,
    { body: recipe({ sourceImageUrl: '/media/<scan>' }), refusal: 422 },
  ],
  ['DELETE /recipes/<shared>', OWNER],
  ['DELETE /recipes/<hidden>', OWNER],
  [
    'PUT /recipes/<shared>/visibility',
    OWNER,
    { body: { visibility: 'private' } },
  ],
  [
    'PUT /recipes/<hidden>/visibility',
    OWNER,
    { body: { visibility: 'public' } },
  ],
  ['DELETE /recipes/<shared>/lost-versions/<lostVersion>', SIGNED_IN],
  ['POST /recipes/<shared>/copy', FRIENDS],
  ['POST /recipes/<hidden>/copy', OWNER],
  ['PUT /recipes/<shared>/favorite', FRIENDS],
  ['PUT /recipes/<hidden>/favorite', OWNER],
  ['DELETE /recipes/<shared>/favorite', FRIENDS],
  ['DELETE /recipes/<hidden>/favorite', OWNER],
  ['PUT /recipes/<shared>/rating', FRIENDS, stars],
  ['PUT /recipes/<hidden>/rating', OWNER, stars],
  ['DELETE /recipes/<shared>/rating', FRIENDS],
  ['DELETE /recipes/<hidden>/rating', OWNER],

  ['GET /recipes/<shared>/comments', FRIENDS],
  ['GET /recipes/<hidden>/comments', OWNER],
  ['POST /recipes/<shared>/comments', FRIENDS, comment],
  ['POST /recipes/<hidden>/comments', OWNER, comment],
  ['DELETE /comments/<ownersComment>', OWNER],
  ['DELETE /comments/<friendsComment>', FRIENDS],

  ['GET /categories', SIGNED_IN],
  ['PUT /categories/<category>', OWNER, { body: { name: 'Mine' } }],
  ['DELETE /categories/<category>', OWNER],

  ['GET /menus', SIGNED_IN],
  ['GET /menus/<menu>', OWNER],
  ['PUT /menus/<menu>', OWNER, { body: WEEK }],
  [
    'PUT /menus/<unused>',
    SIGNED_IN,
    {
      body: {
        ...WEEK,
        items: [{ day: 1, meal: 'lunch', title: 'Soup', recipeId: '<shared>' }],
      },
      listedFor: OWNER,
    },
  ],
  ['DELETE /menus/<menu>', OWNER],
  ['GET /menus/<menu>/shopping-items', OWNER],
  ['PUT /menus/<menu>/shopping-items/<item>', OWNER, tick],
  ['PATCH /menus/<menu>/shopping-items/<item>', OWNER, tick],
  ['DELETE /menus/<menu>/shopping-items/<item>', OWNER],

  ['GET /friendships', SIGNED_IN],
  [
    'POST /friendships',
    SIGNED_IN.filter(cook => cook !== 'owner'),
    { body: { username: 'owner', status: 'accepted' }, refusal: 400 },
  ],
  ['PATCH /friendships/<request>', OWNER, accept],
  [
    'DELETE /friendships/<request>',
    ['owner', 'requester'],
    { touches: 'friendships' },
  ],
  ['DELETE /friendships/<friendship>', FRIENDS, { touches: 'friendships' }],
  ['GET /feed', SIGNED_IN, { listedFor: ['friend'] }],
  ['GET /feed/favorites', SIGNED_IN, { listedFor: ['friend'] }],
  ['GET /profiles/owner', SIGNED_IN],
  ['GET /profiles/owner/recipes', SIGNED_IN, { listedFor: FRIENDS }],
  [`GET /profiles/owner/recipes?q=${SECRET}`, SIGNED_IN],

  ['POST /media', SIGNED_IN, { file: 'photo.jpg' }],
  ['POST /media/from-url', SIGNED_IN, { body: { url: '<site>/photo.jpg' } }],
  ['GET /media/<avatar>', SIGNED_IN],
  ['GET /media/<sharedPhoto>', FRIENDS],
  ['GET /media/<sharedPhoto>?size=thumb', FRIENDS],
  ['GET /media/<hiddenPhoto>', OWNER],
  ['GET /media/<hiddenPhoto>?size=thumb', OWNER],
  ['GET /media/<scan>', OWNER],
  ['GET /media/<lostPhoto>', OWNER],
  ['GET /media/<loosePhoto>', OWNER],

  ['POST /ai/scan', OWNER, { body: { mediaId: '<scan>' } }],
  ['POST /ai/link', SIGNED_IN, { body: { url: '<site>/page.html' } }],
  [
    'POST /ai/fridge',
    SIGNED_IN,
    { body: { ingredients: ['egg'], servings: 2 } },
  ],
  ['POST /ai/recipe', SIGNED_IN, { body: { title: 'Soup', servings: 2 } }],
  ['POST /ai/suggest', SIGNED_IN],
  [
    'POST /ai/menu',
    SIGNED_IN,
    { body: { ...wishes, days: 1, meals: 'both' }, listedFor: OWNER },
  ],
  [
    'POST /ai/menu/replace',
    SIGNED_IN,
    { body: { ...wishes, items: [], slots: [{ day: 1, meal: 'lunch' }] } },
  ],
  ['POST /ai/menu/price', SIGNED_IN, { body: { ...wishes, recipe: recipe() } }],
];
