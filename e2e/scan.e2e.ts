import sharp from 'sharp';
import type { App } from './support/App';
import { expect, test } from './support/test';

const NOTE = {
  title: "Gran's apple cake",
  servings: 'Serves 8',
  ingredients: ['3 sharp apples', '125 g butter, soft', '200 g flour'],
  steps: ['Bake 45 minutes at 180 °C.'],
};
const HALF_READ = { text: JSON.stringify(NOTE).padEnd(600), hang: true };

function photoOfNote() {
  const lines = [
    NOTE.title,
    NOTE.servings,
    ...NOTE.ingredients,
    ...NOTE.steps,
  ].map((line, row) => `<text x="70" y="${140 + row * 90}">${line}</text>`);
  const svg = `<svg width="600" height="800" font-size="32" font-style="italic" fill="#234">
    <rect width="600" height="800" fill="#f6efd9"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function openScanner(app: App) {
  await app.tap(/^Add/);
  await app.tap(/^Scan note/);
}

async function pickPhoto(app: App, buffer?: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await expect(app.heading('Camera access is off')).toBeVisible();
  await app.tap('Use gallery');
  const file = { name: 'note.jpg', mimeType: 'image/jpeg' };
  await (
    await chooser
  ).setFiles({ ...file, buffer: buffer ?? (await photoOfNote()) });
}

test.beforeEach(({ app, cook }) => app.signIn(cook));

test('acceptance 4: scan', async ({ app, cook, server }) => {
  await server.model.script({ answer: NOTE });
  await openScanner(app);
  await pickPhoto(app);

  await expect(app.field('Title')).toHaveValue(NOTE.title);
  await expect(app.field('Step 1')).toHaveValue(NOTE.steps[0]);
  await expect(app.role('img', 'Scanned note')).toBeVisible();

  await app.tap(/^Save/);
  const saved = async () => (await cook.get('/sync')).body.recipes;
  await expect.poll(saved).toMatchObject([
    {
      sourceType: 'scan',
      sourceImageUrl: expect.stringMatching('^/media/'),
      photoUrl: null,
    },
  ]);
  const uploads = 'SELECT id FROM media WHERE owner_id = $1';
  expect(await server.sql(uploads, [cook.id])).toHaveLength(1);
});

test('the camera’s photo is read with progress, and Cancel stops the model', async ({
  app,
  server,
}) => {
  await app.page.context().grantPermissions(['camera']);
  await server.model.script(HALF_READ);
  await openScanner(app);
  await expect(app.button('Take photo')).toBeEnabled();
  await app.review('scan-camera');

  await app.tap('Take photo');
  await expect(app.text('Reading handwriting…')).toBeVisible();
  await expect(app.text(NOTE.title)).toBeVisible();
  await app.tap('Cancel');
  await expect.poll(() => server.model.running()).toBe(0);
  await expect(app.button('Take photo')).toBeVisible();
});

test('without the camera, the gallery and the settings are offered', async ({
  app,
}) => {
  await openScanner(app);
  await expect(app.button('Open settings')).toBeVisible();
  await pickPhoto(app, Buffer.from('not a picture'));
  await expect(app.text('Couldn’t use that photo')).toBeVisible();
  await app.review('scan-denied');
});

test('an unreadable note opens an empty Editor with the photo and the banner', async ({
  app,
  server,
}) => {
  await server.model.script({ answer: { none: true } });
  await openScanner(app);
  await pickPhoto(app);

  await expect(
    app.text("Couldn't read this note, please type it in"),
  ).toBeVisible();
  await expect(app.field('Title')).toHaveValue('');
  await expect(app.role('img', 'Scanned note')).toBeVisible();
});

test('a failed upload keeps the photo and offers a retry', async ({
  app,
  server,
}) => {
  await server.model.script({ answer: NOTE });
  await app.page.route('**/api/media', route => route.abort());
  await openScanner(app);
  await pickPhoto(app);
  await expect(app.text('Couldn’t send the photo')).toBeVisible();
  await app.review('scan-upload-failed');

  await app.page.unrouteAll();
  await app.tap('Try again');
  await expect(app.field('Title')).toHaveValue(NOTE.title);
});

test('a scan outlives its screen and the app, and waits in Recipes', async ({
  app,
  server,
}) => {
  await server.model.script(HALF_READ, { answer: NOTE });
  await openScanner(app);
  await pickPhoto(app);
  await expect(app.text(NOTE.title)).toBeVisible();
  await app.review('scan-reading');
  await app.tap('Back');
  await expect(app.text('In progress')).toBeVisible();
  await app.review('scan-in-recipes');

  await app.page.reload();
  await app.tap(/Ready for you to check/);
  await expect(app.field('Title')).toHaveValue(NOTE.title);
  await expect(app.role('img', 'Scanned note')).toBeVisible();
});

test('notes photographed offline are all read on reconnecting', async ({
  app,
  server,
}) => {
  await server.model.script({ answer: NOTE, repeat: true });
  await app.page.context().setOffline(true);
  await openScanner(app);
  await pickPhoto(app);
  await app.tap('Scan another');
  await pickPhoto(app);
  await expect(app.text('It carries on once you’re online')).toBeVisible();
  await expect(app.text('Needs connection')).toBeVisible();

  await app.tap('Back');
  await app.page.context().setOffline(false);
  await expect(app.text('Ready for you to check')).toHaveCount(2);
});
