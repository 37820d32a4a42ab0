import sharp from 'sharp';
import { startSite } from '../server/test/loopback-site';
import { uploadPhoto } from '../server/test/pictures';
import type { App } from './support/App';
import { openEditor, savedRecipe } from './support/editor';
import { expect, test } from './support/test';

const STORED = { photoUrl: expect.stringMatching('^/media/') };
const PLATE = `<svg width="900" height="600"><rect width="900" height="600" fill="#b98"/>
  <circle cx="450" cy="300" r="230" fill="#fed"/><circle cx="450" cy="300" r="160" fill="#735"/></svg>`;
const picture = () => sharp(Buffer.from(PLATE)).jpeg().toBuffer();

async function pickFromGallery(
  app: App,
  button: string | RegExp,
  file = picture(),
) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await chooser
  ).setFiles({
    name: 'tart.jpg',
    mimeType: 'image/jpeg',
    buffer: await file,
  });
}

test('a photo from the gallery is saved with the recipe, and can be removed', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app.field('Title').fill('Plum tart');
  await app.tap('Add a photo');
  await pickFromGallery(app, 'Choose from gallery');
  await expect(app.role('img', 'Recipe photo')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.review('editor-photo');
  await app.tap('Save');
  expect(await savedRecipe(cook)).toMatchObject(STORED);

  await app.tap('Edit');
  await app.tap('Change photo');
  await app.tap('Remove photo');
  await app.tap('Save');
  await expect.poll(() => savedRecipe(cook)).toMatchObject({ photoUrl: null });
});

test('what is transparent in a picture turns white', async ({ app, cook }) => {
  const clear = sharp(Buffer.from('<svg width="90" height="60"/>')).png();
  await openEditor(app, cook);
  await app.field('Title').fill('Plum tart');
  await app.tap('Add a photo');
  await pickFromGallery(app, 'Choose from gallery', clear.toBuffer());
  await expect(app.role('img', 'Recipe photo')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.tap('Save');

  const { body } = await cook.get((await savedRecipe(cook)).photoUrl);
  expect((await sharp(body).stats()).channels[0].min).toBeGreaterThan(250);
});

test('the camera takes the recipe’s photo', async ({ app, cook }) => {
  await app.page.context().grantPermissions(['camera']);
  await openEditor(app, cook);
  await app.tap('Add a photo');
  await app.tap('Take a photo');
  await app.tap('Take photo');
  await expect(app.role('img', 'Recipe photo')).toBeVisible();
});

test('a scanned note zooms above the form, and opens later from the recipe', async ({
  app,
  cook,
  server,
}) => {
  await server.model.script({ answer: { none: true } });
  await app.signIn(cook);
  await app.tap('Add a recipe');
  await app.tap(/^Scan note/);
  await pickFromGallery(app, 'Use gallery');
  const note = app.role('img', 'Scanned note');
  await expect(note).toBeVisible();
  await app.review('editor-note');

  const width = async () => Math.round((await note.boundingBox()).width);
  const whole = await width();
  await app.tap('Zoom in');
  await expect.poll(width).toBe(whole * 2);
  await app.tap('Zoom out');
  await expect.poll(width).toBe(whole);

  await app.field('Title').fill('Gran’s note');
  await app.tap('Save');
  await app.tap(/scanned note/i);
  await expect(app.heading('Scanned note')).toBeVisible();
  await expect(note).toBeVisible();
  await app.review('source-note');
});

test('a note from another phone says why it doesn’t show, and can be tried again', async ({
  app,
  cook,
}) => {
  const { url } = await uploadPhoto(cook);
  await cook.saveRecipe({ title: 'Plum tart', sourceImageUrl: url });
  await app.signIn(cook);
  await app.openRecipe('Plum tart');
  await app.page.context().setOffline(true);
  await app.tap('Edit');
  await app.tap('Show note');
  await expect(app.text('This note isn’t on this phone yet.')).toBeVisible();

  await app.page.route('**/api/media/*', route =>
    route.fulfill({ status: 500 }),
  );
  await app.page.context().setOffline(false);
  await expect(app.text('Couldn’t load the note')).toBeVisible();
  await app.review('editor-note-failed');
  await app.page.unrouteAll();
  await app.tap('Try again');
  await expect(app.role('img', 'Scanned note')).toBeVisible();
});

test.describe('a page’s picture', () => {
  let site;
  let pictureStatus: Promise<number>;

  test.beforeAll(async () => {
    const recipe = {
      '@type': 'Recipe',
      name: 'Plum tart',
      image: '/tart.jpg',
      recipeIngredient: ['6 plums'],
      recipeInstructions: ['Bake.'],
    };
    site = await startSite(async ({ url }, response) => {
      if (url === recipe.image)
        response
          .writeHead(await pictureStatus, { 'Content-Type': 'image/jpeg' })
          .end(await picture());
      else
        response
          .writeHead(200, { 'Content-Type': 'text/html' })
          .end(
            `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`,
          );
    });
  });
  test.afterAll(() => site.close());

  async function importPage(app: App) {
    await app.tap('Add a recipe');
    await app.tap(/^From link/);
    await app.field('Link to the recipe').fill(site.url);
    await app.tap('Import recipe');
  }

  test('doesn’t hold up Save, and joins the recipe when it comes', async ({
    app,
    cook,
  }) => {
    let sendPicture;
    pictureStatus = new Promise(resolve => (sendPicture = resolve));
    await app.signIn(cook);
    await importPage(app);
    await expect(app.text('Fetching the page’s photo…')).toBeVisible();
    await app.tap('Save');
    await expect(app.heading('Plum tart')).toBeVisible();

    sendPicture(200);
    await expect
      .poll(() => savedRecipe(cook))
      .toMatchObject({ ...STORED, sourceType: 'link', lostVersions: [] });
  });

  test('that fails can be tried again', async ({ app, cook }) => {
    pictureStatus = Promise.resolve(404);
    await app.signIn(cook);
    await importPage(app);
    await expect(app.text('Couldn’t get the page’s photo')).toBeVisible();
    await app.review('editor-photo-failed');

    pictureStatus = Promise.resolve(200);
    await app.tap('Try again');
    await expect(app.role('img', 'Recipe photo')).toBeVisible();
    await app.tap('Save');
    expect(await savedRecipe(cook)).toMatchObject(STORED);
  });
});
