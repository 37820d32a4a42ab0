import { draftOf } from '../../shared/recipes/draftOf';
import type { Draft, Recipe } from '../../shared/schemas/recipe';
import type { SyncPage } from '../../shared/schemas/sync';
import { profileChanges } from '../collection/profileChanges';
import { inSlices } from '../pacing';
import type { Write } from '../queue/writes';
import type { Mirror } from '../store/Mirror';

const READ_SLICE = 100;

type Restored = Pick<SyncPage, 'recipes' | 'categories' | 'menus' | 'profile'>;

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));

/** Saves on no base: the latest version wins, and the server keeps the others to be restored. */
function versionRescues(held: Recipe, restored?: Recipe): Write[] {
  const kept = byId(restored?.lostVersions ?? []);
  const forgotten = held.lostVersions.filter(({ id }) => !kept.has(id));
  if (forgotten.length === 0 && held.lastWriteId === restored?.lastWriteId) {
    return [];
  }

  const save = (draft: Draft, time: number, writeId?: string): Write => ({
    kind: 'saveRecipe',
    recipeId: held.id,
    save: {
      ...draftOf(draft),
      categoryIds: held.categoryIds,
      createdAt: held.createdAt,
      updatedAt: new Date(time).toISOString(),
      baseRevision: 0,
      writeId,
    },
  });
  const heldTime = Date.parse(held.updatedAt);
  return [
    ...forgotten.map(({ id, draft, updatedAt }) =>
      save(draft, Math.min(Date.parse(updatedAt), heldTime - 1), id),
    ),
    save(held, heldTime, held.lastWriteId),
  ];
}

/** Marks carry no time, so one is put back but never taken off, and what the server hides stays hidden. */
function markRescues(held: Recipe, restored?: Recipe): Write[] {
  const { id: recipeId, visibility } = held;
  const rescues: Write[] = [];
  if (visibility === 'public' ? !restored : restored?.visibility === 'public') {
    rescues.push({ kind: 'setVisibility', recipeId, change: { visibility } });
  }
  if (held.favorite && !restored?.favorite) {
    rescues.push({ kind: 'setFavorite', recipeId, favorite: true });
  }
  if (held.rating.mine !== null && held.rating.mine !== restored?.rating.mine) {
    rescues.push({ kind: 'setRating', recipeId, stars: held.rating.mine });
  }
  return rescues;
}

/**
 * Compares the mirror with a server that was restored from a backup. Returns
 * the writes that give it back what it lost, and the rows that it lacks.
 */
export async function findLosses(mirror: Mirror, restored: Restored) {
  const rescues: Write[] = [];
  const absent: SyncPage['deleted'] = [];

  const categories = byId(restored.categories);
  for (const { id, name } of await mirror.categories.all()) {
    if (!categories.has(id)) absent.push({ kind: 'category', id });
    if (categories.get(id)?.name !== name) {
      rescues.push({ kind: 'saveCategory', categoryId: id, name });
    }
  }

  const recipes = byId(restored.recipes);
  await inSlices(await mirror.recipes.all(), READ_SLICE, async summaries => {
    for (const { id } of summaries) {
      const held = await mirror.recipes.one(id);
      if (!held) continue;
      if (!recipes.has(id)) absent.push({ kind: 'recipe', id });
      rescues.push(
        ...versionRescues(held, recipes.get(id)),
        ...markRescues(held, recipes.get(id)),
      );
    }
  });

  const menus = byId(restored.menus);
  for (const menu of await mirror.menus.all()) {
    if (!menus.has(menu.id)) absent.push({ kind: 'menu', id: menu.id });
    if (JSON.stringify(menus.get(menu.id)) !== JSON.stringify(menu)) {
      rescues.push({ kind: 'saveMenu', menuId: menu.id, menu });
    }
  }

  const update = profileChanges(restored.profile, mirror.state.profile);
  if (Object.keys(update).length > 0) {
    rescues.push({ kind: 'updateProfile', update });
  }

  // Friends must not see a hidden recipe while the rest is sent.
  const hides = (write: Write) =>
    Number(
      write.kind === 'setVisibility' && write.change.visibility === 'private',
    );
  return { rescues: rescues.sort((a, b) => hides(b) - hides(a)), absent };
}
