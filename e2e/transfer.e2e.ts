import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { paprikaRecipe, unzip, zipOf } from '../server/test/archives';
import { startSite } from '../server/test/loopback-site';
import { picture } from '../server/test/pictures';
import { WEEK } from '../test/menuFixtures';
import type { App } from './support/App';
import { expect, test } from './support/test';

async function chooseFile(app: App, button: string, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await chooser
  ).setFiles({
    name: 'My Recipes.paprikarecipes',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

async function openFromProfile(app: App, row: RegExp) {
  await app.openTab('Profile');
  await app.tap(row);
}

test('an import shows its progress and its report, and fills the collection', async ({
  app,
  cook,
}) => {
  let answerPhoto;
  const photoAnswered = new Promise(resolve => (answerPhoto = resolve));
  const site = await startSite(async (_request, response) => {
    await photoAnswered;
    response.writeHead(404).end();
  });
  const photo = await picture().jpeg().toBuffer();
  const archive = await zipOf({
    'Soup.paprikarecipe': paprikaRecipe('Leek soup', {
      categories: ['Weeknights'],
      photo_data: photo.toString('base64'),
    }),
    'Grandma’s Sunday roast.paprikarecipe': '{"name": "Gran',
    'Pie.paprikarecipe': paprikaRecipe('Leek pie', {
      image_url: `${site.url}/pie.jpg`,
    }),
  });
  await app.signIn(cook);
  await app.tap(/^Import/);
  await expect(app.heading('Bring your whole collection')).toBeVisible();
  await app.review('import');

  await chooseFile(app, 'Choose a file', archive);
  await expect(app.role('progressbar', 'Reading your recipes…')).toBeVisible();
  await app.review('import-running');
  answerPhoto();

  await expect(app.heading('2 recipes imported')).toBeVisible();
  await expect(app.heading('1 not imported')).toBeVisible();
  await expect(app.text('Grandma’s Sunday roast.paprikarecipe')).toBeVisible();
  await expect(app.heading('1 imported without a photo')).toBeVisible();
  await app.review('import-report');

  await chooseFile(app, 'Import another file', archive);
  await expect(
    app.text('2 recipes were in your collection already.'),
  ).toBeVisible();

  await app.tap('Show my recipes');
  await expect(app.recipeRow('Leek pie')).toHaveCount(1);
  await app.openRecipe('Leek soup');
  await expect(app.text('Simmer until soft.')).toBeVisible();
  await site.close();
});

test('leaving a running import asks first, and cancelling says how to resume', async ({
  app,
  cook,
}) => {
  const silent = await startSite(() => {});
  await app.signIn(cook);
  await openFromProfile(app, /^Import/);
  await chooseFile(
    app,
    'Choose a file',
    paprikaRecipe('Leek pie', { image_url: silent.url }),
  );
  await expect.poll(() => silent.visits).toHaveLength(1);

  await app.tap('Back');
  await app.tap('Keep going');
  await app.tap('Cancel');
  await expect(app.text('Import stopped')).toBeVisible();
  await silent.close();
});

test('a file that is no export says so, and importing needs a connection', async ({
  app,
  cook,
}) => {
  await app.signIn(cook);
  await openFromProfile(app, /^Import/);
  await chooseFile(
    app,
    'Choose a file',
    await zipOf({ 'notes.txt': 'Buy milk' }),
  );
  await expect(app.text(/isn't recognised as a recipe export/)).toBeVisible();
  await app.review('import-refused');

  await app.page.context().setOffline(true);
  await expect(app.text('Needs connection').last()).toBeVisible();
  await expect(app.button('Choose a file')).toBeDisabled();
});

test('an export hands over a zip of the collection', async ({ app, cook }) => {
  await cook.saveRecipe({ title: 'Leek soup' });
  await app.signIn(cook);
  await openFromProfile(app, /^Export/);
  await expect(app.text('1 recipe')).toBeVisible();

  const shared = app.page.waitForEvent('download');
  await app.tap('Export everything');
  const files = await unzip(await readFile(await (await shared).path()));
  expect(Object.keys(files)).toEqual([
    'account.json',
    expect.stringMatching(/^recipes\/leek-soup-.*\/recipe\.json$/),
  ]);
  await expect(app.text('Export made')).toBeVisible();
  await app.review('export');
});

test('another account’s export brings its menus and diet too', async ({
  app,
  cook,
  server,
}) => {
  const before = await server.signUp();
  await before.saveRecipe();
  await before.patch('/me').send({ diet: 'Vegan' }).expect(200);
  await before.put(`/menus/${randomUUID()}`).send(WEEK).expect(200);
  const { body: archive } = await before.get('/me/export').responseType('blob');

  await app.signIn(cook);
  await app.tap(/^Import/);
  await chooseFile(app, 'Choose a file', archive);
  await expect(app.heading('1 recipe and 1 menu imported')).toBeVisible();
  await app.review('import-with-menus');

  await app.tap('Show my recipes');
  await app.openTab('Menus');
  await expect(app.text(WEEK.title)).toBeVisible();
  await app.openTab('Profile');
  await expect(app.text(/Vegan/)).toBeVisible();
});
