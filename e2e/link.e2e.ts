import { startSite } from '../server/test/loopback-site';
import type { App } from './support/App';
import { expect, test } from './support/test';

const CAKE = {
  '@type': 'Recipe',
  name: 'Plum cake',
  recipeIngredient: ['6 plums', '200 g flour'],
  recipeInstructions: ['Bake.'],
};

let site;
test.beforeAll(async () => {
  site = await startSite(({ url }, response) => {
    response.setHeader('Content-Type', 'text/html');
    if (url === '/down') response.destroy();
    else if (url === '/guarded') response.writeHead(403).end('No robots');
    else if (url === '/news') response.end('<h1>News</h1><p>It rained.</p>');
    else
      response.end(
        `<script type="application/ld+json">${JSON.stringify(CAKE)}</script>`,
      );
  });
});
test.afterAll(() => site.close());
test.beforeEach(({ app, cook }) => app.signIn(cook));

const linkField = (app: App) => app.field('Link to the recipe');

async function openFromLink(app: App) {
  await app.tap(/^Add/);
  await app.tap(/^From link/);
}

async function importLink(app: App, text: string) {
  await openFromLink(app);
  await linkField(app).fill(text);
  await app.tap('Import recipe');
}

test('acceptance 5: link import with no recipe', async ({ app, server }) => {
  await server.model.script({ answer: { none: true } });
  await importLink(app, `${site.url}/news`);

  await expect(app.text('No recipe found on this page')).toBeVisible();
  expect(await server.model.requests()).toHaveLength(1);
  await app.review('link-no-recipe');
});

test('a link is picked out of a message, and offered back the second time', async ({
  app,
}) => {
  await importLink(app, `Plum cake, so good\n${site.url}/cake`);
  await expect(app.field('Title')).toHaveValue('Plum cake');
  await app.tap(/^Save/);
  await app.tap('Back');

  await importLink(app, `${site.url}/cake?utm_source=mail`);
  await expect(app.text('Already in your collection')).toBeVisible();
  await app.review('link-duplicate');
  await app.tap('Open recipe');
  await expect(app.heading('Plum cake')).toBeVisible();
  await app.tap('Back');
  await expect(app.recipeRow('Plum cake')).toHaveCount(1);
  await expect(app.text('Ready for you to check')).toBeHidden();

  await importLink(app, `${site.url}/cake`);
  await app.tap('Add another');
  await expect(app.field('Title')).toHaveValue('Plum cake');
});

test('a site that refuses gets its own message and an offer to paste', async ({
  app,
  server,
}) => {
  const link = `${site.url}/guarded`;
  await importLink(app, link.replace('//', '//ada:secret@'));
  await expect(app.text("This site won't let Ladlebook read it")).toBeVisible();
  expect(await server.model.requests()).toEqual([]);

  await app.tap('Paste the text instead');
  await app.field('Recipe text').fill('Plum cake\n6 plums\nBake.');
  await app.tap('Fill in the recipe');
  await expect(app.field('Title')).toHaveValue('Plum cake');
  await expect(app.field('Source link')).toHaveValue(link);
});

test('a dead site and a link that is not http(s) are each explained', async ({
  app,
}) => {
  await importLink(app, `${site.url}/down`);
  await expect(app.text('Site unreachable')).toBeVisible();

  await linkField(app).fill(site.url.replace('http', 'ftp'));
  await expect(app.text('Site unreachable')).toBeHidden();
  await app.tap('Import recipe');
  await expect(app.text(/must start with http/)).toBeVisible();
});

test('a shared link is filled in, and fetched only when the cook says so', async ({
  app,
}) => {
  const link = `${site.url}/shared?a=1&b=2`;
  await app.page.goto(
    `/#ladlebook://add?url=${encodeURIComponent(`Look! ${link}`)}`,
  );
  await expect(linkField(app)).toHaveValue(link);
  expect(site.visits).not.toContain('/shared?a=1&b=2');

  await app.tap('Import recipe');
  await expect(app.field('Title')).toHaveValue('Plum cake');
});

test('offline, the button says "Needs connection"', async ({ app }) => {
  await openFromLink(app);
  await expect(app.heading('From link')).toBeVisible();
  await app.review('link-empty');
  await app.page.context().setOffline(true);
  await expect(app.button('Needs connection')).toBeDisabled();
});
