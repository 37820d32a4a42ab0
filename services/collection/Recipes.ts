import { linkKey } from '../../shared/links/linkKey';
import type {
  LostVersion,
  Recipe,
  Visibility,
} from '../../shared/schemas/recipe';
import { newId } from '../newId';
import type { WriteQueue } from '../queue/WriteQueue';
import type { Clock } from '../sync/Clock';
import type { RecipeView } from './RecipeView';
import { saveOf, type RecipeEdit } from './saveOf';

export type LostVersionChoice = 'restore' | 'keepBoth' | 'dismiss';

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

  async save(edit: RecipeEdit) {
    const { id: recipeId, base, visibility } = edit;
    const updatedAt = this.clock.stamp(base?.updatedAt);
    const save = saveOf(edit, updatedAt, this.queue.entries.get());
    // Hiding goes first and by itself, so it holds even if the save loses or is refused.
    if (visibility === 'private' && base?.visibility === 'public') {
      await this.setVisibility(recipeId, visibility);
    }
    await this.queue.add({ kind: 'saveRecipe', recipeId, save });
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
