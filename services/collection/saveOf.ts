import {
  recipeWriteSchema,
  type Draft,
  type Recipe,
  type Visibility,
} from '../../shared/schemas/recipe';
import { newId } from '../newId';
import type { QueuedWrite } from '../queue/WriteQueue';
import { validated } from '../validated';

export interface RecipeEdit {
  id: string;
  draft: Draft;
  /** The recipe as it was when the cook began to edit it; null for a new one. */
  base: Recipe | null;
  visibility?: Visibility;
  categoryIds?: string[];
}

const sameIds = (a: string[], b: string[]) =>
  a.length === b.length && a.every(id => b.includes(id));

const saveThatMade = (version: Recipe | null, entries: QueuedWrite[]) =>
  entries
    .flatMap(({ write }) => (write.kind === 'saveRecipe' ? write.save : []))
    .find(save => save.writeId === version?.lastWriteId);

/** What to send for an edit. Filing and visibility go only if this phone changed them, so another phone's change stands. */
export function saveOf(
  {
    draft,
    base,
    visibility,
    categoryIds = base?.categoryIds ?? [],
  }: RecipeEdit,
  updatedAt: string,
  queued: QueuedWrite[],
) {
  const unsent = saveThatMade(base, queued);
  // The fix for a refused save takes its place, so it builds on what that built on.
  const refused = saveThatMade(
    base,
    queued.filter(entry => entry.refusal !== null),
  );
  const files =
    !base ||
    !sameIds(categoryIds, base.categoryIds) ||
    unsent?.categoryIds !== undefined;
  const publishes =
    visibility === 'public' &&
    (base?.visibility !== 'public' || refused?.visibility === 'public');

  return validated(recipeWriteSchema, {
    ...draft,
    visibility: publishes ? visibility : undefined,
    categoryIds: files ? categoryIds : undefined,
    createdAt: base?.createdAt ?? updatedAt,
    updatedAt,
    baseRevision: base?.revision ?? 0,
    baseWriteId: refused ? refused.baseWriteId : base?.lastWriteId,
    writeId: newId(),
  });
}
