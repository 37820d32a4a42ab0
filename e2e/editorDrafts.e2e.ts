import type { App } from './support/App';
import { openEditor, savedRecipe } from './support/editor';
import { expect, test } from './support/test';

/** The Recipes tab, under the Editor, lists a draft once it is stored. */
const untilKept = (app: App, title: string) =>
  expect(
    app.page.getByRole('button', {
      name: `${title} Unsaved`,
      includeHidden: true,
    }),
  ).toBeAttached();

test('a draft survives the app being killed, and reaches the server only when saved', async ({
  app,
  cook,
}) => {
  await openEditor(app, cook);
  await app.field('Ingredient 1').fill('2 quinces\n100 g sugar');
  await app.field('Title').fill('Quince paste');
  await untilKept(app, 'Quince paste');

  await app.page.reload();
  await expect(app.text('Unsaved draft')).toBeVisible();
  await app.review('editor-unsaved-drafts');
  expect((await cook.get('/recipes')).body.items).toEqual([]);
  await app.tap('Quince paste Unsaved draft');
  await expect(app.field('Ingredient 2')).toHaveValue('100 g sugar');
  await app.tap('Save');
  await app.tap('Back');

  await expect(app.recipeRow('Quince paste')).toHaveCount(1);
  await expect(app.text('Unsaved draft')).toBeHidden();
  expect((await savedRecipe(cook)).ingredients).toHaveLength(2);
});

test('leaving asks only when there is something to lose', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe();
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.tap('Edit');
  await app.tap('Close');
  await expect(app.heading('Leek soup')).toBeVisible();

  await app.tap('Edit');
  await app.field('Title').fill('Leek broth');
  await app.tap('Close');
  await expect(app.heading('Discard your changes?')).toBeVisible();
  await app.review('editor-discard');
  await app.tap('Keep editing');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.tap('Close');
  await app.tap('Finish later');

  await app.tap('Edit');
  await expect(app.text('These are your unsaved changes')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Leek broth');
  await app.tap('Close');
  await app.tap('Discard');

  await app.tap('Edit');
  await expect(app.field('Title')).toHaveValue('Leek soup');
});

test('an old draft doesn’t make public a recipe that was hidden since', async ({
  app,
  cook,
}) => {
  await cook.saveRecipe({ visibility: 'public' });
  await app.signIn(cook);
  await app.openRecipe('Leek soup');
  await app.tap('Edit');
  await app.field('Tips').fill('A secret.');
  await app.tap('Close');
  await app.tap('Finish later');
  await expect(app.heading('Leek soup')).toBeVisible();
  await app.role('switch', 'Public to friends').click();
  await expect(app.role('switch', 'Public to friends')).not.toBeChecked();

  await app.tap('Edit');
  await expect(app.field('Tips')).toHaveValue('A secret.');
  await expect(app.role('switch', 'Public to friends')).not.toBeChecked();
  await app.tap('Save');
  await expect
    .poll(() => savedRecipe(cook))
    .toMatchObject({ tips: 'A secret.', visibility: 'private' });
});
