import assert from 'node:assert/strict';
import type { Recipe } from '../../shared/schemas/recipe';
import { tickedItems } from '../device/menuSteps';
import type { TestPhone } from '../device/TestPhone';
import type { History } from './history';

async function everythingOn({ account }: TestPhone) {
  const list = await account.recipes.all();
  return {
    list,
    recipes: await Promise.all(list.map(({ id }) => account.recipes.one(id))),
    categories: await account.categories.all(),
    menus: await account.menus.all(),
    unsent: account.queue.entries.get(),
  };
}

export type Outcome =
  'current' | 'restorable' | 'edited later' | 'deleted later';

function outcomeOf(
  { at, recipeId, title, addsPhoto }: History['edits'][number],
  recipe: Recipe | null,
  { edits, deletions }: History,
): Outcome {
  const versions = [
    recipe,
    ...(recipe?.lostVersions ?? []).map(lost => lost.draft),
  ];
  const kept = versions.find(version => version?.title === title);
  if (kept) {
    assert(kept.photoUrl || !addsPhoto, `${title} lost its photo`);
    return kept === recipe ? 'current' : 'restorable';
  }
  if (edits.some(later => later.madeOn.includes(title))) return 'edited later';
  const deleted = deletions.some(
    deletion => deletion.recipeId === recipeId && deletion.at > at,
  );
  assert(deleted, `${title} was saved, and is lost`);
  return 'deleted later';
}

/** Throws at the first broken promise. `newPhone` has only ever seen the server's last state. */
export async function checkPromises(
  phones: TestPhone[],
  newPhone: TestPhone,
  history: History,
) {
  const truth = await everythingOn(newPhone);
  for (const phone of phones)
    assert.deepEqual(await everythingOn(phone), truth);

  for (const { id, title, visibility } of truth.list) {
    const exposed = history.hidden.has(id) && visibility === 'public';
    assert(!exposed, `${title} was hidden last, and is public`);
  }

  const ticked = [...history.ticks].filter(([, checked]) => checked);
  assert.deepEqual(
    await tickedItems(newPhone, truth.menus[0]!.id),
    ticked.map(([name]) => name).sort(),
  );

  return Promise.all(
    history.edits.map(async edit =>
      outcomeOf(edit, await newPhone.recipe(edit.recipeId), history),
    ),
  );
}
