import { picture, uploadPhoto } from '../server/test/pictures';
import type { App } from './support/App';
import { expect, test } from './support/test';

const API = '**/api/**';

const airplaneMode = (app: App, on: boolean) =>
  app.page.context().setOffline(on);

async function change(app: App, title: string, field: string, text: string) {
  await app.openRecipe(title);
  await app.tap('Edit');
  await app.field(field).fill(text);
  await app.tap('Save');
  await expect(app.button('Edit')).toBeVisible();
}

/** Resolves to what mends it. */
async function breakStorage(app: App, ...methods: string[]) {
  const mend = await app.page.evaluateHandle(names => {
    const store = IDBObjectStore.prototype;
    const working = Object.fromEntries(names.map(name => [name, store[name]]));
    for (const name of names) {
      store[name] = () => {
        throw new DOMException('The storage has failed');
      };
    }
    return () => void Object.assign(store, working);
  }, methods);
  return () => mend.evaluate(run => run());
}

test('acceptance 12: offline', async ({ app, cook }) => {
  const { id } = await cook.saveRecipe();
  const titleOnServer = async () =>
    (await cook.get(`/recipes/${id}`)).body.title;
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();

  await airplaneMode(app, true);
  await change(app, 'Leek soup', 'Title', 'Leek and potato soup');
  await expect(app.heading('Leek and potato soup')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Sync: 1 waiting')).toBeVisible();
  await app.review('sync-indicator');

  await app.tap('Add a recipe');
  for (const choice of ['Scan note', 'From link', 'From my fridge']) {
    await expect(app.button(new RegExp(choice))).toContainText(
      'Needs connection',
    );
  }
  expect(await titleOnServer()).toBe('Leek soup');

  await airplaneMode(app, false);
  await expect.poll(titleOnServer).toBe('Leek and potato soup');
  await expect(app.text('Needs connection')).toHaveCount(0);
  await expect(app.page.getByLabel(/^Sync:/)).toBeHidden();
});

test('acceptance 12: offline, with a reload while the API is unreachable', async ({
  app,
  cook,
}) => {
  const { id } = await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();

  await app.page.route(API, route => route.abort());
  await change(
    app,
    'Leek soup',
    'Title',
    'Lauchcremesuppe mit Röstzwiebelbrotwürfeln',
  );
  await app.role('checkbox', 'Favorite').click();
  await expect(app.role('checkbox', 'Favorite')).toBeChecked();
  await app.page.reload();

  await expect(app.button(/^Lauchcremesuppe.*favorite/)).toBeVisible();
  await app.tap('Add a recipe');
  await expect(app.text('Needs connection')).toHaveCount(3);
  await app.tap('Close');
  await app.tap('Sync: 2 waiting');
  await expect(app.text('Recipe saved · Added to favorites')).toBeVisible();
  await app.review('sync-waiting');

  // Nothing tells the app that the API is back: it finds out by trying again.
  await app.page.unroute(API);
  await expect(app.text('Everything is synced')).toBeVisible({
    timeout: 90_000,
  });
  await app.review('sync-done');
  expect((await cook.get(`/recipes/${id}`)).body).toMatchObject({
    title: expect.stringContaining('Lauchcremesuppe'),
    favorite: true,
  });
});

test('with requests hanging, the list and its photos show at once and stay', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe({ photoUrl: (await uploadPhoto(cook)).url });
  await app.signIn(cook);
  const thumbnail = app.recipeRow('Leek soup').locator('img');
  await expect(thumbnail).toBeAttached();

  await app.page.clock.install();
  await app.page.route(API, () => {});
  await app.page.reload();
  await expect(thumbnail).toBeAttached();
  await app.openRecipe('Leek soup');
  await expect(app.page.getByLabel('Photo of Leek soup')).toBeVisible();
  await app.tap('Back');

  await app.page.clock.fastForward(21_000);
  await expect(app.button('Sync: Offline')).toBeVisible();
  await expect(app.recipeRow('Leek soup')).toBeVisible();
});

test('a photo added offline outlasts a reload, and arrives with its recipe', async ({
  app,
  cook,
}) => {
  const { id } = await cook.saveRecipe();
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.page.route(API, route => route.abort());

  await app.tap('Edit');
  await app.tap('Add a photo');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/Choose from gallery/);
  const buffer = await picture().jpeg().toBuffer();
  await (
    await chooser
  ).setFiles({ name: 'soup.jpg', mimeType: 'image/jpeg', buffer });
  await expect(app.button('Change photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.page.getByLabel('Photo of Leek soup')).toBeVisible();
  await app.page.reload();
  await expect(app.recipeRow('Leek soup').locator('img')).toBeAttached();

  await app.page.unroute(API);
  await app.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect
    .poll(async () => (await cook.get(`/recipes/${id}`)).body)
    .toMatchObject({ photoUrl: expect.stringMatching(/^\/media\//) });
});

test('the version that lost a conflict is shown and restored', async ({
  app,
  cook,
}) => {
  const recipe = await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();

  await airplaneMode(app, true);
  await change(app, 'Leek soup', 'Step 1', 'Sweat the leeks in butter.');
  await cook.saveRecipe({
    id: recipe.id,
    baseRevision: recipe.revision,
    tips: 'Add cream.',
    updatedAt: '2999-01-01T00:00:00Z',
  });
  await airplaneMode(app, false);

  await expect(app.text('This recipe has another version')).toBeVisible();
  await expect(app.text('Add cream.')).toBeVisible();
  await app.review('sync-conflict-banner');
  await app.tap('Show other version');
  await expect(app.text('Sweat the leeks in butter.').first()).toBeVisible();
  await app.review('sync-other-version');

  await app.tap('Restore this version');
  await expect(app.button('Edit')).toBeVisible();
  await expect(app.text('Sweat the leeks in butter.')).toBeVisible();
  await expect
    .poll(async () => (await cook.get(`/recipes/${recipe.id}`)).body)
    .toMatchObject({
      steps: [{ text: 'Sweat the leeks in butter.' }],
      lostVersions: [],
    });
});

test('a refused change says why, and can be fixed or discarded', async ({
  app,
  cook,
}) => {
  for (const title of ['Pie', 'Tart']) await cook.saveRecipe({ title });
  await app.signIn(cook);
  // As a proxy with a small limit would answer.
  await app.page.route('**/api/recipes/*', route =>
    route.request().postData()?.includes('Huge')
      ? route.fulfill({ status: 413 })
      : route.continue(),
  );
  for (const title of ['Pie', 'Tart']) {
    await change(app, title, 'Title', `Huge ${title}`);
    await app.tap('Back');
  }

  await app.tap('Sync: 2 to fix');
  await expect(app.text('That is too large to send.')).toHaveCount(2);
  await app.review('sync-refused');
  await app.tap('Discard');
  await app.tap('Discard change');
  await expect(app.heading('Huge Tart')).toBeHidden();
  await app.tap('Fix');
  await app.field('Title').fill('Small pie');
  await app.tap('Save');

  await expect
    .poll(async () => (await cook.get('/recipes')).body.items)
    .toMatchObject([{ title: 'Tart' }, { title: 'Small pie' }]);
  await app.page.reload();
  await expect(app.recipeRow('Tart')).toBeVisible();
  await expect(app.button(/^Sync:/)).toBeHidden();
});

test('after a forced sign-out the next cook sees nothing of the first, whose changes wait', async ({
  app,
  cook,
  server,
}) => {
  const { id } = await cook.saveRecipe();
  await cook.put(`/categories/${id}`).send({ name: 'Secret sauces' });
  await app.signIn(cook);
  await expect(app.text('Secret sauces')).toBeVisible();
  await airplaneMode(app, true);
  await change(app, 'Leek soup', 'Title', 'Secret soup');

  const password = 'a brand new password';
  await cook
    .post('/auth/password')
    .send({ currentPassword: cook.password, newPassword: password });
  await airplaneMode(app, false);
  await expect(app.button('Sign in')).toBeVisible();

  const everShown = await app.page.evaluateHandle(() => {
    const frames = new Set<string | null>();
    new MutationObserver(() => frames.add(document.body.textContent)).observe(
      document.body,
      {
        subtree: true,
        childList: true,
        characterData: true,
      },
    );
    return frames;
  });
  await app.signIn(await server.signUp());
  await app.tap('Categories');
  await expect(app.heading('Categories')).toBeVisible();
  const shown = await everShown.evaluate(frames => [...frames].join());
  expect(shown).toContain('Categories');
  expect(shown).not.toContain('Secret');

  await app.tap('Back');
  await app.signOut();
  await app.signIn({ email: cook.email, password });
  await expect
    .poll(async () => (await cook.get(`/recipes/${id}`)).body.title)
    .toBe('Secret soup');
});

test('with full storage, a save says so and the Editor keeps the text', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe();
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.tap('Edit');

  const freeSpace = await breakStorage(app, 'put');
  await app.field('Title').fill('Typed with care');
  await app.tap('Save');
  await expect(app.text(/storage is full/).first()).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Typed with care');

  await freeSpace();
  await app.tap('Save');
  await expect(app.heading('Typed with care')).toBeVisible();
});

test('a screen that throws shows a message, and recovers', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();

  const mend = await breakStorage(app, 'get', 'getAll');
  await app.recipeRow('Leek soup').click();
  await expect(app.heading('Something went wrong')).toBeVisible();
  await app.review('sync-crashed');

  await mend();
  await app.tap('Try again');
  await expect(app.heading('Leek soup')).toBeVisible();
});
