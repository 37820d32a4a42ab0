import type { QueuedWrite } from '../queue/WriteQueue';
import { subjectOf, type Write } from '../queue/writes';
import type { Account } from '../session/openAccount';

/** The waiting writes to one thing, or its refused ones, in the cook's words. */
export interface UnsentChange {
  key: string;
  title: string;
  summary: string;
  refusal: string | null;
  entries: QueuedWrite[];
}

function describe(write: Write): string {
  switch (write.kind) {
    case 'saveRecipe':
      return 'Recipe saved';
    case 'setVisibility':
      return `Made ${write.change.visibility}`;
    case 'setFavorite':
      return write.favorite ? 'Added to favorites' : 'Removed from favorites';
    case 'setRating':
      return write.stars === null ? 'Rating cleared' : 'Rated';
    case 'dismissLostVersion':
      return 'Version chosen';
    case 'saveCategory':
      return 'Category saved';
    case 'saveMenu':
      return 'Menu saved';
    case 'editShoppingItem':
      return 'Shopping list changed';
    case 'updateProfile':
      return 'Changed';
    case 'deleteRecipe':
    case 'deleteCategory':
    case 'deleteMenu':
      return 'Deleted';
  }
}

async function titleOf(write: Write, { recipes, menus }: Account) {
  if ('recipeId' in write) {
    return (await recipes.one(write.recipeId))?.title ?? 'A recipe';
  }
  if ('menuId' in write) {
    return (await menus.one(write.menuId))?.title ?? 'A menu';
  }
  if (write.kind === 'updateProfile') return 'Your profile';
  return write.kind === 'saveCategory' ? write.name : 'A category';
}

export function unsentChanges(account: Account): Promise<UnsentChange[]> {
  const groups = new Map<string, [QueuedWrite, ...QueuedWrite[]]>();
  for (const entry of account.queue.entries.get()) {
    const state = entry.refusal === null ? 'waiting' : 'refused';
    const key = `${state} ${subjectOf(entry.write)}`;
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return Promise.all(
    [...groups].map(async ([key, entries]) => {
      const [{ write, refusal }] = entries;
      const done = new Set(entries.map(entry => describe(entry.write)));
      const title = await titleOf(write, account);
      return { key, title, summary: [...done].join(' · '), refusal, entries };
    }),
  );
}
