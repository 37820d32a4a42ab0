import { linkKey } from '../../shared/links/linkKey';
import {
  recipeWriteSchema,
  type Draft,
  type LostVersion,
  type Recipe,
  type Visibility,
} from '../../shared/schemas/recipe';
import { newId } from '../newId';
import type { QueuedWrite, WriteQueue } from '../queue/WriteQueue';
import type { Clock } from '../sync/Clock';
import { validated } from '../validated';
import type { RecipeView } from './RecipeView';

export interface RecipeEdit {
  id: string;
  draft: Draft;
  /** The recipe as it was when the cook began to edit it; null for a new one. */
  base: Recipe | null;
  visibility?: Visibility;
  categoryIds?: string[];
}

export type LostVersionChoice = 'restore' | 'keepBoth' | 'dismiss';

const sameIds = (a: string[], b: string[]) =>
  a.length === b.length && a.every(id => b.includes(id));

const saveThatMade = (version: Recipe | null, entries: QueuedWrite[]) =>
  entries
    .flatMap(({ write }) => (write.kind === 'saveRecipe' ? write.save : []))
    .find(save => save.writeId === version?.lastWriteId);

/** Reads and changes the cook's own recipes. Nothing here waits for the network. */
export class Recipes {
  constructor(
    private readonly view: RecipeView,
    private readonly queue: WriteQueue,
    private readonly clock: Clock,
  ) {}

  one(id: string) {
    return this.view.one(id);
  }

  /** Newest first. */
  all() {
    return this.view.all();
  }

  /** At least a screenful, without waiting for the rest to be read. */
  newest() {
    return this.view.readSoFar();
  }

  async withSourceLink(url: string) {
    const key = linkKey(url);
    const recipes = await this.all();
    return (
      recipes.find(
        ({ sourceUrl }) => sourceUrl && linkKey(sourceUrl) === key,
      ) ?? null
    );
  }

  async save({ id, draft, base, visibility, categoryIds }: RecipeEdit) {
    const refusedBase = saveThatMade(base, this.queue.refused());
    // What the cook left alone is left out, so that another phone's change to it stands.
    const refiled =
      !base ||
      !sameIds(categoryIds ?? base.categoryIds, base.categoryIds) ||
      saveThatMade(base, this.queue.entries.get())?.categoryIds !== undefined;
    const published = visibility === 'public' && base?.visibility !== 'public';
    const updatedAt = this.clock.stamp(base?.updatedAt);

    const save = validated(recipeWriteSchema, {
      ...draft,
      visibility: published ? visibility : undefined,
      categoryIds: refiled ? (categoryIds ?? base?.categoryIds) : undefined,
      createdAt: base?.createdAt ?? updatedAt,
      updatedAt,
      baseRevision: base?.revision ?? 0,
      baseWriteId: refusedBase ? refusedBase.baseWriteId : base?.lastWriteId,
      writeId: newId(),
    });
    // Hiding goes first and by itself, so it holds even if the save loses or is refused.
    if (visibility === 'private' && base?.visibility === 'public') {
      await this.setVisibility(id, visibility);
    }
    await this.queue.add({ kind: 'saveRecipe', recipeId: id, save });
    if (visibility === 'public' && refusedBase?.visibility === 'public') {
      await this.setVisibility(id, visibility);
    }
  }

  async remove(recipeId: string) {
    const recipe = await this.one(recipeId);
    if (!recipe) return;
    const deletion = {
      deletedAt: this.clock.stamp(recipe.updatedAt),
      baseWriteId: recipe.lastWriteId,
      writeId: newId(),
    };
    await this.queue.add({ kind: 'deleteRecipe', recipeId, deletion });
  }

  async setVisibility(recipeId: string, visibility: Visibility) {
    const change = {
      visibility,
      updatedAt: this.clock.stamp(),
      baseRevision: (await this.one(recipeId))?.revision,
      writeId: newId(),
    };
    await this.queue.add({ kind: 'setVisibility', recipeId, change });
  }

  setFavorite(recipeId: string, favorite: boolean) {
    return this.queue.add({ kind: 'setFavorite', recipeId, favorite });
  }

  setRating(recipeId: string, stars: number | null) {
    return this.queue.add({ kind: 'setRating', recipeId, stars });
  }

  async settleLostVersion(
    recipe: Recipe,
    { id: versionId, draft }: LostVersion,
    choice: LostVersionChoice,
  ) {
    const { id: recipeId, categoryIds } = recipe;
    if (choice === 'restore') {
      await this.save({ id: recipeId, draft, base: recipe });
    } else if (choice === 'keepBoth') {
      await this.save({ id: newId(), draft, base: null, categoryIds });
    }
    await this.queue.add({ kind: 'dismissLostVersion', recipeId, versionId });
  }
}
