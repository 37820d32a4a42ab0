// Retakes the README's picture, from the sample cooks.
import { join } from 'node:path';
import { chromium, type Locator } from '@playwright/test';
import { seedSamples } from '../dev/samples/seedSamples';
import { App } from './support/App';
import { launchOptions, PHONE } from './support/browser';
import { servePreview } from './support/preview';
import setUp from './support/setUp';
import { sideBySide } from './support/sideBySide';
import { startServer } from './support/startServer';

const PICTURE = join(__dirname, '../docs/screens.webp');

async function tour(app: App) {
  const pictures: Buffer[] = [];
  async function take(shown: Locator) {
    await shown.waitFor();
    await app.page.waitForTimeout(1000);
    pictures.push(await app.page.screenshot());
  }

  const stew = 'Slow tomato and butter bean stew';
  await take(app.recipeRow(stew));
  await app.openRecipe(stew);
  await take(app.button('Start cooking'));
  await app.tap('Back');
  await app.openTab('Menus');
  await app.tap(/^This week/);
  await take(app.heading('This week'));
  await app.tap('Back');
  await app.openTab('Recipes');
  await app.openRecipe(stew);
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.tap('Start cooking');
  await take(app.button(/^Next/));
  return pictures;
}

async function main() {
  const removeBuild = await setUp();
  const server = await startServer();
  const preview = await servePreview(process.env.PREVIEW_DIR!, server.url);
  const browser = await chromium.launch(launchOptions);
  try {
    const [login] = await seedSamples(server.url);
    const app = new App(
      await browser.newPage({
        ...PHONE,
        baseURL: preview.url,
        deviceScaleFactor: 1.5,
      }),
    );
    await app.signIn(login);
    const picture = await sideBySide(await tour(app), '#E5DCD0', 24);
    await picture.webp({ quality: 88 }).toFile(PICTURE);
    console.log(`Wrote ${PICTURE}`);
  } finally {
    await browser.close();
    await Promise.all([preview.close(), server.close(), removeBuild()]);
  }
}

void main();
