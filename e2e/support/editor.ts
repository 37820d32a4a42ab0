import { expect } from '@playwright/test';
import type { Cook } from '../../server/test/cooks';
import type { App } from './App';

export async function openEditor(app: App, cook: Cook) {
  await app.signIn(cook);
  await app.tap('Add a recipe');
  await app.tap(/^Manual/);
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.field('Title')).toBeVisible();
}

/** The cook's only recipe, once it has reached the server. */
export async function savedRecipe(cook: Cook) {
  const listed = async () => (await cook.get('/recipes')).body.items;
  await expect.poll(listed).toHaveLength(1);
  const [{ id }] = await listed();
  return (await cook.get(`/recipes/${id}`)).body;
}
