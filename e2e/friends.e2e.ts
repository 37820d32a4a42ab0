import { mayasRecipes } from '../dev/samples/mayasRecipes';
import { theosRecipes } from '../dev/samples/otherRecipes';
import { addRecipes } from '../dev/samples/seedSamples';
import type { App } from './support/App';
import { expect, test } from './support/test';

const LONG_NAME = 'Wilhelmine Schwarzenberger-Löwenstein';

async function findCook(app: App, username: string) {
  await app.field('Add friend').fill(username);
  await app.tap('Find cook');
}

test('acceptance 8: privacy', async ({ app, cook: b, server }) => {
  const a = await server.signUp('Theo Brandt');
  await server.befriend({ id: a.id }, { id: b.id });
  await a.saveRecipe({ title: 'Plum pie', visibility: 'public' });
  const secret = await a.saveRecipe({ title: 'Secret sauce' });

  await app.signIn(b);
  await app.openTab('Friends');
  await app.tap('Theo Brandt');

  await expect(app.heading('Theo Brandt')).toBeVisible();
  await expect(app.recipeRow('Plum pie')).toBeVisible();
  await expect(app.page.getByText('Secret sauce')).toHaveCount(0);
  await b.get(`/recipes/${secret.id}`).expect(404);
});

test('acceptance 9: non-friend', async ({ app, cook: c, server }) => {
  const a = await server.signUp(LONG_NAME);
  const { id } = await a.saveRecipe({
    title: 'Plum pie',
    visibility: 'public',
  });

  await app.signIn(c);
  await app.openTab('Friends');
  await findCook(app, a.username);

  await expect(app.heading(LONG_NAME)).toBeVisible();
  await expect(app.button('Add friend')).toBeVisible();
  await expect(app.page.getByText(/Plum pie|1 recipe/)).toHaveCount(0);
  await expect(app.role('radiogroup', 'Rating')).toHaveCount(0);
  await c.put(`/recipes/${id}/rating`).send({ stars: 5 }).expect(404);
  await app.review('non-friend');
});

test('two cooks become friends, and part again', async ({
  app,
  cook,
  server,
  anotherPhone,
}) => {
  const theo = await server.signUp('Theo Brandt');
  await cook.saveRecipe({ title: 'Plum pie', visibility: 'public' });
  await app.signIn(cook);
  await app.openTab('Friends');
  await expect(app.text(`@${cook.username}`)).toBeVisible();

  await findCook(app, cook.username);
  await expect(app.text('That’s your own username')).toBeVisible();
  await findCook(app, 'nobody_here');
  await expect(app.text('No cook has that username')).toBeVisible();
  await app.review('friends-empty');
  await findCook(app, ` @${theo.username.toUpperCase()}`);
  await app.tap('Add friend');
  await expect(app.button('Cancel request')).toBeVisible();

  const theosApp = await anotherPhone();
  await theosApp.signIn(theo);
  await theosApp.openTab('Friends, 1 waiting');
  await theosApp.tap('Accept Ada Byrne');
  await expect(theosApp.recipeRow('Plum pie')).toBeVisible();
  await expect(theosApp.role('tab', 'Friends')).toBeVisible();

  await theosApp.tap('Ada Byrne');
  await theosApp.tap('Unfriend');
  await expect(theosApp.heading('Unfriend Ada Byrne?')).toBeVisible();
  await theosApp.tap('Unfriend');
  await expect(theosApp.button('Add friend')).toBeVisible();
  await theosApp.tap('Back');
  await expect(theosApp.heading('No friends yet')).toBeVisible();
  await expect(theosApp.page.getByText('Plum pie')).toHaveCount(0);
});

test('requests are declined and cancelled, and a friend is found among many', async ({
  app,
  cook,
  server,
}) => {
  const names = [
    LONG_NAME,
    'Noor Haddad',
    'Theo Brandt',
    'Maya Lindqvist',
    'Zoë Park',
    '李明',
  ];
  const [asker, asked, ...friends] = await Promise.all(
    names.map(server.signUp),
  );
  await asker.post('/friendships').send({ username: cook.username });
  await cook.post('/friendships').send({ username: asked.username });
  for (const { id } of friends) await server.befriend({ id }, { id: cook.id });
  await app.signIn(cook);
  await app.openTab('Friends');
  await expect(app.text(/^Nothing yet/)).toBeVisible();
  await app.review('friends-requests');

  await app.tap(`Decline ${LONG_NAME}`);
  await app.tap('Cancel request to Noor Haddad');
  await expect(app.heading('Requests')).toBeHidden();
  for (const other of [asker, asked]) {
    await expect
      .poll(async () => (await other.get('/friendships')).body.items)
      .toEqual([]);
  }

  await app.tap('See all 4');
  await expect(app.button(/^李明, @/)).toBeVisible();
  await app.review('friend-list');
  await app.role('searchbox', 'Search friends').fill('zoe');
  await expect(app.role('button', /, @/)).toHaveCount(1);
  await app.tap(/^Zoë Park/);
  await expect(app.heading('Nothing shared yet')).toBeVisible();
});

test("the feed pages on, and a friend's collection is searched", async ({
  app,
  cook,
  server,
}) => {
  const [theo, maya] = await Promise.all(
    ['Theo Brandt', 'Maya Lindqvist'].map(server.signUp),
  );
  for (const { id } of [theo, maya])
    await server.befriend({ id }, { id: cook.id });
  const [curry] = await addRecipes(theo, theosRecipes);
  await addRecipes(maya, mayasRecipes);
  await cook.put(`${curry}/rating`).send({ stars: 5 });
  for (let year = 1980; year < 2020; year++) {
    const createdAt = `${year}-01-01T00:00:00Z`;
    await maya.saveRecipe({
      title: `Soup of ${year}`,
      visibility: 'public',
      createdAt,
    });
  }
  const ideas = [
    { title: 'Mushroom risotto', reason: 'One pan and a wooden spoon.' },
    { title: 'Shakshuka', reason: 'Quick on a weeknight.' },
    { title: 'Fish tacos', reason: 'Good for a crowd.' },
  ];
  await server.model.script({ answer: { ideas } });
  await app.signIn(cook);
  await app.openTab('Friends');
  await expect(
    app.button('Spinach curry with paneer, by Theo Brandt, rated 5.0'),
  ).toBeVisible();
  await expect(app.text('Shakshuka')).toBeVisible();
  await app.review('friends');
  await app
    .heading('New from friends')
    .evaluate(heading => heading.scrollIntoView());
  await app.review('friends-feed');

  await app.tap('Theo Brandt');
  await expect(app.text(/2 recipes$/)).toBeVisible();
  await expect(app.recipeRow('Spinach curry with paneer')).toBeVisible();
  await app.review('friend-collection');
  await app
    .role('searchbox', 'Search their recipes')
    .pressSequentially('kasespatzle');
  await expect(app.recipeRow('Spinach curry with paneer')).toBeHidden();
  await expect(app.recipeRow('Käsespätzle mit Röstzwiebeln')).toBeVisible();
  await app.role('searchbox', 'Search their recipes').fill('birthday');
  await expect(app.heading('No recipes match')).toBeVisible();

  await app.tap('Back');
  await app.heading('Your friends').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.recipeRow('Soup of 1980')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a failed load offers a retry, and offline the tab says what it needs', async ({
  app,
  cook,
}) => {
  const failure = {
    statusCode: 500,
    code: 'server_error',
    message: 'The server tripped',
  };
  await app.page.route('**/friendships?*', route =>
    route.fulfill({ status: 500, json: failure }),
  );
  await app.signIn(cook);
  await app.openTab('Friends');
  await expect(app.text(failure.message)).toBeVisible();

  await app.page.unrouteAll();
  await app.tap('Try again');
  await expect(app.heading('No friends yet')).toBeVisible();

  await app.page.context().setOffline(true);
  await expect(app.heading('Needs connection')).toBeVisible();
  await app.review('friends-offline');
  await app.page.context().setOffline(false);
  await expect(app.heading('No friends yet')).toBeVisible();
});
