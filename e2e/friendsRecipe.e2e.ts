import { randomUUID } from 'node:crypto';
import { theosRecipes } from '../dev/samples/otherRecipes';
import { addRecipes } from '../dev/samples/seedSamples';
import type { Cook } from '../server/test/cooks';
import type { App } from './support/App';
import { expect, test as base } from './support/test';

const CURRY = 'Spinach curry with paneer';

const test = base.extend<{ theo: Cook; path: string }>({
  theo: async ({ server, cook }, provide) => {
    const theo = await server.signUp('Theo Brandt');
    await server.befriend({ id: theo.id }, { id: cook.id });
    await provide(theo);
  },
  /** Of Theo's public curry. */
  path: async ({ theo }, provide) => {
    const [path] = await addRecipes(
      theo,
      theosRecipes.filter(({ title }) => title === CURRY),
    );
    await provide(path);
  },
});

async function openFromFeed(app: App, cook: Cook) {
  await app.signIn(cook);
  await app.openTab('Friends');
  await app.openRecipe(CURRY);
}

const photo = (app: App, title = CURRY) =>
  app.page.getByLabel(`Photo of ${title}`).filter({ visible: true });

/** Every key and value that the browser's stand-ins for the phone's storage hold. */
const storedOnPhone = async (app: App) =>
  JSON.stringify(await app.page.context().storageState({ indexedDB: true }));

test('acceptance 10: rating', async ({ app, cook, server, path }) => {
  const stored = () =>
    server.sql('SELECT stars FROM ratings WHERE user_id = $1', [cook.id]);
  await openFromFeed(app, cook);
  await expect(photo(app)).toBeVisible();
  await app.review('friend-recipe');

  await app.role('radio', '4 stars').click();
  await expect(app.text('Average 4.0 · 1 rating')).toBeVisible();
  await app.role('radio', '2 stars').click();
  await expect(app.text('Average 2.0 · 1 rating')).toBeVisible();
  await expect.poll(stored).toEqual([{ stars: 2 }]);

  await app.tap('Clear rating');
  await expect(app.text('No ratings yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
  expect((await cook.get(path)).body.rating.count).toBe(0);
});

test('offline, an open recipe stays readable and a rating is taken back', async ({
  app,
  cook,
  path,
}) => {
  await cook.put(`${path}/rating`).send({ stars: 3 });
  await openFromFeed(app, cook);
  await app.page.context().setOffline(true);
  await expect(app.text(/^You can keep reading/)).toBeVisible();
  await expect(app.button('Save a copy')).toBeDisabled();

  await app.role('radio', '5 stars').click();
  await expect(app.text(/Check your connection/)).toBeVisible();
  await expect(app.role('radio', '3 stars')).toBeChecked();
});

test('a recipe made private is gone from favorites, the feed and the collection', async ({
  app,
  cook,
  theo,
  path,
}) => {
  await openFromFeed(app, cook);
  await expect(photo(app)).toBeVisible();
  await app.role('checkbox', 'Favorite').click();
  await app.tap('Back');
  await app.openTab('Recipes');
  await app.role('checkbox', 'Favorites').click();
  await expect(app.button(/by Theo Brandt, favorite$/)).toBeVisible();

  const { body: hidden } = await theo
    .put(`${path}/visibility`)
    .send({ visibility: 'private' });
  const stored = await storedOnPhone(app);
  expect(stored).toContain(cook.username);
  for (const trace of [CURRY, hidden.id, hidden.photoUrl.slice(-36)]) {
    expect(stored).not.toContain(trace);
  }

  await app.recipeRow(CURRY).click();
  await expect(app.heading('This recipe isn’t available')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('No recipes match')).toBeVisible();
  await app.openTab('Friends');
  await expect(app.text(/^Nothing yet/)).toBeVisible();
  await app.tap('Theo Brandt');
  await expect(app.heading('Nothing shared yet')).toBeVisible();
  await expect(app.page.getByText(CURRY)).toHaveCount(0);
});

test('an open recipe goes by itself once it is made private', async ({
  app,
  cook,
  theo,
  path,
}) => {
  await app.page.clock.install();
  await openFromFeed(app, cook);
  await app.field('Comment').fill('Half a thought');

  await theo.put(`${path}/visibility`).send({ visibility: 'private' });
  await app.page.clock.fastForward(10_000);

  await expect(app.heading('This recipe isn’t available')).toBeVisible();
  await app.tap('Back');
  await expect(app.text(/^Nothing yet/)).toBeVisible();
});

test('a copy is edited, and outlives its original with its photo', async ({
  app,
  cook,
  theo,
  path,
}) => {
  await openFromFeed(app, cook);
  await app.tap('Save a copy');
  await expect(app.text('Private').first()).toBeVisible();
  await app.tap(/^Copied from Theo Brandt/);
  await app.tap('Open your copy');

  await app.tap('Edit');
  await app.field('Title').fill('Green curry');
  await app.tap('Save');
  await expect
    .poll(async () => (await cook.get('/recipes')).body.items)
    .toMatchObject([{ title: 'Green curry' }]);
  expect((await theo.get(path)).body.title).toBe(CURRY);

  await theo.delete(path).expect(204);
  await app.page.reload();
  await app.openRecipe('Green curry');
  await expect(photo(app, 'Green curry')).toBeVisible();
  await expect(app.text(/paneer/).first()).toBeVisible();
  await expect(app.button(/^Copied from/)).toBeHidden();
});

test('a friend comments, and the owner answers and removes', async ({
  app,
  cook,
  theo,
  path,
  anotherPhone,
}) => {
  const question = 'Would tofu work in place of the paneer? <3';
  await openFromFeed(app, cook);
  await app.field('Comment').fill(question);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Post comment');
  await expect(app.field('Comment')).toBeEmpty();

  const owner = await anotherPhone();
  await owner.signIn(theo);
  await owner.openRecipe(CURRY);
  await expect(owner.text(question)).toBeVisible();
  await owner.field('Comment').fill('Yes, press it first.');
  await owner.tap('Post comment');
  await expect(owner.field('Comment')).toBeEmpty();
  await owner.button('Post comment').scrollIntoViewIfNeeded();
  await owner.review('comments');
  await owner.tap('Remove comment by Ada Byrne');
  await owner.tap('Remove comment');
  await expect(owner.text('Comment removed')).toBeVisible();

  for (let count = 1; count <= 20; count++) {
    await theo.post(`${path}/comments`).send({ text: `Afterthought ${count}` });
  }
  await app.tap('Back');
  await app.openRecipe(CURRY);
  await app.tap('Show earlier comments');
  await expect(app.text('Comment removed')).toBeVisible();
  await expect(app.text('Yes, press it first.')).toBeVisible();
  await expect(app.button(/^Remove comment/)).toBeHidden();
});

test('a comment whose reply was lost keeps its text, and is posted once', async ({
  app,
  cook,
  path,
}) => {
  await openFromFeed(app, cook);
  await app.field('Comment').fill('Lovely');
  await app.page.route(
    '**/comments',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await app.tap('Post comment');
  await expect(app.text(/Check your connection/)).toBeVisible();
  await app.tap('Post comment');

  await expect(app.field('Comment')).toBeEmpty();
  expect((await cook.get(`${path}/comments`)).body.items).toMatchObject([
    { text: 'Lovely' },
  ]);
});

test("the next cook on a phone sees nothing of the last one's, from the first frame", async ({
  app,
  cook,
  server,
  path,
}) => {
  const next = await server.signUp('Noor Haddad');
  await cook
    .put(`/categories/${randomUUID()}`)
    .send({ name: 'Midnight snacks' });
  await next.put(`/categories/${randomUUID()}`).send({ name: 'Breads' });
  await cook.put(`${path}/favorite`);
  await openFromFeed(app, cook);
  await app.tap('Back');
  await app.openTab('Recipes');
  await app.tap('Categories');
  await expect(app.text('Midnight snacks')).toBeVisible();
  await app.tap('Back');
  await app.signOut();

  const everShown = await app.page.evaluateHandle(() => {
    const frames: string[] = [];
    new MutationObserver(() => frames.push(document.body.textContent)).observe(
      document.body,
      { subtree: true, childList: true, characterData: true },
    );
    return frames;
  });
  await app.signIn(next);
  await app.role('checkbox', 'Favorites').click();
  await app.tap('Categories');
  await expect(app.text('Breads')).toBeVisible();
  await app.tap('Back');
  await app.openTab('Friends');
  await expect(app.heading('No friends yet')).toBeVisible();

  const shown = (await everShown.jsonValue()).join();
  expect(shown).toContain('Breads');
  expect(shown).not.toMatch(/Midnight snacks|Spinach curry|Theo|Ada Byrne/);
});
