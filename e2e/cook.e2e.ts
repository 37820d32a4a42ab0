import { readPastedRecipe } from '../shared/recipes/readPastedRecipe';
import type { App } from './support/App';
import { expect, test } from './support/test';

const TART = {
  title: 'Leek and Gruyère tart',
  servings: 4,
  tips: 'Prick the base and bake it blind first, or it turns soggy.',
  ingredients: [
    { quantity: 200, unit: 'g', name: 'plain flour', section: 'Pastry' },
    {
      quantity: 100,
      unit: 'g',
      name: 'cold butter',
      note: 'diced',
      section: 'Pastry',
    },
    { quantity: 3, name: 'leeks', note: 'thinly sliced', section: 'Filling' },
    { quantity: 25, unit: 'g', name: 'butter', section: 'Filling' },
    { quantity: 2, name: 'eggs', section: 'Filling' },
    { quantity: 120, unit: 'g', name: 'Gruyère', section: 'Filling' },
  ],
  steps: [
    {
      text: 'Rub the butter into the flour, bind with cold water and chill for 30 minutes.',
      section: 'Pastry',
    },
    {
      text: 'Melt the butter, add the leeks and simmer 20–25 minutes, until soft and sweet.',
      section: 'Filling',
    },
    {
      text: 'Stir in the eggs and the Gruyère, fill the case and bake at 180 °C until golden.',
      section: 'Filling',
    },
  ],
};

const timer = (app: App, text: string | RegExp) =>
  app.page.getByRole('button').filter({ hasText: text });
const alarm = (app: App) => app.page.getByRole('alert');

async function startCooking(app: App, title = TART.title) {
  await app.openRecipe(title);
  await app.tap('Start cooking');
}

async function swipe({ page }: App, distance: number) {
  await page.mouse.move(195 - distance / 2, 600);
  await page.mouse.down();
  await page.mouse.move(195 + distance / 2, 600, { steps: 8 });
  await page.mouse.up();
}

/** A headless browser shows no notifications, so this notes them down instead. */
function allowNotifications() {
  Object.assign(window, {
    notified: [],
    Notification: class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        window.notified.push(`${title}, ${body}`);
      }
    },
  });
}

test.beforeEach(async ({ cook, page }) => {
  await cook.saveRecipe(TART);
  await page.clock.install();
});

test('cooking offline with two timers', async ({
  app,
  cook,
  page,
  context,
}) => {
  await page.addInitScript(allowNotifications);
  await app.signIn(cook);
  await expect(app.recipeRow(TART.title)).toBeVisible();
  await context.setOffline(true);

  await startCooking(app);
  await app.review('cook-step');
  await app.tap('Start 30 min timer');
  await app.tap('Next');
  await app.tap('Start 20 min timer');
  await expect(timer(app, /Step \d · /)).toHaveCount(2);

  await page.clock.fastForward('08:00');
  await expect(timer(app, 'Step 1 · 30 min')).toHaveText(/^2[012]:/);
  await app.review('cook-two-timers');
  await expect(alarm(app)).toBeHidden();

  await app.tap('Tips');
  await expect(page.getByRole('dialog')).toContainText(TART.tips);
  await page.clock.fastForward('12:00');
  await expect(alarm(app)).toContainText('Step 2 · 20 min');
  await app.review('cook-time-is-up');
  await app.tap('5 min more');
  await app.tap('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(timer(app, 'Step 2 · 25 min')).toHaveText(/^[45]:/);
  await expect(alarm(app)).toBeHidden();

  await app.tap('Close');
  await page.clock.fastForward('10:00');
  for (const name of ['Step 1 · 30 min', 'Step 2 · 25 min']) {
    await expect(alarm(app)).toContainText(name);
    await app.tap('Stop timer');
  }
  await expect(alarm(app)).toBeHidden();
  expect((await page.evaluate(() => window.notified)).sort()).toEqual([
    `Time’s up: ${TART.title}, Step 1 · 30 min`,
    `Time’s up: ${TART.title}, Step 2 · 20 min`,
    `Time’s up: ${TART.title}, Step 2 · 25 min`,
  ]);
});

test('with notifications refused, a timer outlives the app and rings in it', async ({
  app,
  cook,
  page,
}) => {
  await app.signIn(cook);
  await startCooking(app);
  await app.tap('Start 30 min timer');
  await expect(app.button('Allow notifications')).toBeVisible();
  await app.review('cook-notifications-refused');

  await page.clock.fastForward('20:00');
  await page.reload();
  await expect(timer(app, 'Step 1 · 30 min')).toHaveText(/^[89]:/);
  await app.review('cook-timer-in-recipes');
  await page.clock.fastForward('10:00');
  await expect(alarm(app)).toContainText(TART.title);
});

test('a paused or stopped timer stays silent, as do all after signing out', async ({
  app,
  cook,
  page,
}) => {
  await page.addInitScript(allowNotifications);
  await app.signIn(cook);
  await startCooking(app);
  await app.tap('Start 30 min timer');
  await app.tap('New timer');
  await app.role('checkbox', '10 min').click();
  await app.tap('More minutes');
  await app.review('cook-new-timer');
  await app.tap('Start timer');

  await timer(app, 'Step 1 · 11 min').click();
  await app.tap('Pause');
  await app.review('cook-timers');
  await app.role('group', 'Step 1 · 30 min').getByLabel('Stop timer').click();
  await expect(app.role('group', 'Step 1 · 30 min')).toBeHidden();
  await page.clock.fastForward('45:00');
  expect(await page.evaluate(() => window.notified)).toEqual([]);
  await app.tap('Resume');
  await expect(app.role('group', 'Step 1 · 11 min')).toHaveText(/^1[01]:/);

  await page.reload();
  await expect(timer(app, 'Step 1 · 11 min')).toBeVisible();
  await app.signOut();
  await page.clock.fastForward('45:00');
  expect(await page.evaluate(() => window.notified)).toEqual([]);
});

test('cook mode resumes at its step, servings and ticks, until it is finished', async ({
  app,
  cook,
  page,
}) => {
  await app.signIn(cook);
  await app.openRecipe(TART.title);
  await app.tap('More servings');
  await app.tap('More servings');
  await app.tap('Start cooking');
  await app.role('checkbox', '300 g plain flour').click();

  await swipe(app, -200);
  await expect(app.heading('Step 2 of 3')).toBeVisible();
  await app.tap('Next');
  await swipe(app, 200);
  await expect(app.heading('Step 2 of 3')).toBeVisible();
  await app.tap('Close');

  await page.reload();
  await startCooking(app);
  await expect(app.heading('Step 2 of 3')).toBeVisible();
  await app.tap('Ingredients');
  await expect(app.role('checkbox', '300 g plain flour')).toBeChecked();
  await expect(app.role('checkbox', '3 eggs')).not.toBeChecked();
  await app.review('cook-ingredients');
  await app.tap('Close');

  await app.tap('Next');
  await app.tap('Finish');
  await app.tap('Start cooking');
  await expect(app.heading('Step 1 of 3')).toBeVisible();
  await expect(app.role('checkbox', '200 g plain flour')).not.toBeChecked();
});

test('a long step fits, and starting over asks first', async ({
  app,
  cook,
}) => {
  const title =
    'Schwarzwälder Kirschtortenschnitten mit Zartbitterschokoladenraspeln';
  await cook.saveRecipe({
    title,
    ingredients: [
      { quantity: 200, unit: 'g', name: 'Zartbitterschokoladenraspeln' },
    ],
    steps: [
      { text: 'Den Ofen vorheizen.' },
      {
        text: 'Den Biskuitboden 35 bis 40 Minuten backen und 1,5 Stunden auskühlen lassen. Mit Zartbitterschokoladenraspeln bestreuen. '.repeat(
          3,
        ),
      },
    ],
  });
  await app.signIn(cook);
  await startCooking(app, title);
  await app.tap('Next');
  await expect(app.button('Start 1 h 30 min timer')).toBeVisible();
  await app.review('cook-long-step');

  await app.tap('Start over');
  await expect(app.heading('Start over?')).toBeVisible();
  await app.tap('Start over');
  await expect(app.heading('Step 1 of 2')).toBeVisible();
});

test('a recipe is shared as text that pastes back, at the chosen servings', async ({
  app,
  cook,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn(cook);
  await app.openRecipe(TART.title);
  await app.tap('Fewer servings');
  await app.tap('Fewer servings');
  const shared = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await app.tap(/^Share/);
  await shared;

  const pasted = readPastedRecipe(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  expect(pasted).toMatchObject({
    title: TART.title,
    servings: 2,
    steps: TART.steps,
  });
  expect(pasted.ingredients[0]).toMatchObject({
    ...TART.ingredients[0],
    quantity: 100,
  });
});
