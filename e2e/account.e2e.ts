import { randomUUID } from 'node:crypto';
import { picture } from '../server/test/pictures';
import { expect, test } from './support/test';

test('acceptance 1: empty start', async ({ app }) => {
  await app.page.goto('/');
  await app.tap('Sign up');
  await app.field('Display name').fill('Zoë Müller');
  await app.field('E-mail address').fill(`${randomUUID()}@example.org`);
  await app.field('Password').fill('eight ch');
  await app.tap('Create account');

  await expect(app.heading('No recipes yet')).toBeVisible();
  await app.review('recipes-empty');
  await app.tap('Add');
  await expect(app.button(/^From my fridge/)).toBeVisible();
  await app.review('add-sheet');
  await app.tap('Close');

  await app.tap('Categories');
  await expect(app.heading('No categories yet')).toBeVisible();
  await app.review('categories-empty');
  await app.tap('Back');
  await app.openTab('Menus');
  await expect(app.heading('No menus yet')).toBeVisible();
});

test('signing in names a wrong password and a missing connection', async ({
  app,
  cook,
  context,
}) => {
  await app.page.goto('/');
  await expect(app.heading('Ladlebook')).toBeVisible();
  await app.review('sign-in');
  await app.field('E-mail address').fill(` ${cook.email.toUpperCase()} `);
  await app.field('Password').fill('not the password');
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toContainText(/wrong/i);

  await app.field('Password').fill(cook.password);
  await context.setOffline(true);
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toContainText('offline');

  await context.setOffline(false);
  await app.tap('Sign in');
  await expect(app.heading('Recipes')).toBeVisible();
});

test('signing up names each bad field, and an address in use', async ({
  app,
  cook,
}) => {
  await app.page.goto('/');
  await app.tap('Sign up');
  await app.field('E-mail address').fill('ada');
  await app.field('Password').fill('short');
  await app.tap('Create account');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Display name required',
    'Enter a valid e-mail address',
    'Password needs at least 8 characters',
  ]);
  await app.review('sign-up');

  await app.field('Display name').fill('Ada');
  await app.field('E-mail address').fill(cook.email);
  await app.field('Password').fill('long enough');
  await app.tap('Create account');
  await expect(app.page.getByRole('alert')).toContainText('already');
});

test('a forgotten password is reset with a mailed code', async ({
  app,
  cook,
  server,
}) => {
  await app.page.goto('/');
  await app.field('E-mail address').fill(cook.email);
  await app.tap('Forgot password?');
  await app.review('forgot-password');
  await app.tap('Send code');

  const [code] = (await server.nextMail(cook.email)).text.match(
    /\d{4} ?\d{4}/,
  )!;
  await app.field('Code').fill(code);
  await app.field('New password').fill('a brand new one');
  await app.review('enter-code');
  await app.tap('Save and sign in');

  await app.signOut();
  await cook.get('/sync').expect(401);
  await app.signIn({ email: cook.email, password: 'a brand new one' });
});

test('the password can be changed', async ({ app, cook }) => {
  await app.signIn(cook);
  await app.openTab('Profile');
  await app.tap('Change password');
  await app.field('Current password').fill('a wrong guess');
  await app.field('New password').fill('a brand new one');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toContainText(/password/i);
  await app.review('change-password');

  await app.field('Current password').fill(cook.password);
  await app.tap('Save');
  await expect(app.text('Password changed')).toBeVisible();
  await app.signOut();
  await app.signIn({ email: cook.email, password: 'a brand new one' });
});

test('the profile takes an avatar, names, a currency and foods to avoid', async ({
  app,
  cook,
  server,
}) => {
  const other = await server.signUp();
  const username = `ada_${Date.now()}`;
  await app.signIn(cook);
  await app.openTab('Profile');
  await app.review('profile');

  await app.tap('Edit profile');
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Choose a photo');
  await (
    await choosing
  ).setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture().jpeg().toBuffer(),
  });
  await expect(app.button('Remove photo')).toBeVisible();
  await app.field('Display name').fill('Ada B.');
  await app.field('Username').fill(other.username);
  await app.role('combobox', 'Currency').selectOption('JPY');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toContainText('taken');
  await app.review('edit-profile');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.field('Username').fill(`@${username.toUpperCase()}`);
  await app.tap('Save');
  await expect(app.text(`@${username}`)).toBeVisible();

  await app.tap(/^Diet and foods/);
  await app.role('checkbox', 'Vegetarian').click();
  await app.field('Foods to avoid').pressSequentially('peanuts, celery');
  await app.review('food-preferences');
  await app.tap('Save');
  await expect
    .poll(async () => (await cook.get('/me')).body)
    .toMatchObject({
      username,
      displayName: 'Ada B.',
      currency: 'JPY',
      avatarUrl: expect.stringMatching(/^\/media\//),
      diet: 'Vegetarian',
      avoidFoods: ['peanuts', 'celery'],
    });
});

test('deleting the account needs the word DELETE, and wipes the phone', async ({
  app,
  cook,
  context,
}) => {
  const onPhone = async () =>
    JSON.stringify(await context.storageState({ indexedDB: true }));
  await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();
  expect(await onPhone()).toContain('Leek soup');

  await app.openTab('Profile');
  await app.tap('Delete my account and data');
  await expect(app.button(/^Export everything first/)).toBeVisible();
  await expect(app.button('Delete my account and data')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.review('delete-account');
  await app.tap('Delete my account and data');

  await expect(app.button('Sign in')).toBeVisible();
  await cook.get('/me').expect(401);
  await expect.poll(onPhone).not.toContain('"value"');
});

test('a deletion on another phone wipes this one', async ({
  app,
  cook,
  context,
  page,
}) => {
  await cook.saveRecipe();
  await app.signIn(cook);
  await expect(app.recipeRow('Leek soup')).toBeVisible();

  await context.setOffline(true);
  await cook.delete('/me').expect(204);
  await context.setOffline(false);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await app.review('account-deleted');
  const stored = await context.storageState({ indexedDB: true });
  expect(JSON.stringify(stored)).not.toContain('"value"');
});
