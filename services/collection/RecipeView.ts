import type { Recipe } from '../../shared/schemas/recipe';
import { once } from '../pacing';
import type { WriteQueue } from '../queue/WriteQueue';
import type { WriteToRecipe } from '../queue/writes';
import {
  newestFirst,
  toListed,
  type ListedRecipe,
} from '../store/listedRecipe';
import type { Mirror } from '../store/Mirror';
import { applyToRecipe } from './applyToRecipe';

/** The recipes as the cook sees them: the mirror's, with the queued writes made on top. */
export class RecipeView {
  private last?: { sources: unknown[]; list: () => Promise<ListedRecipe[]> };

  constructor(
    private readonly mirror: Mirror,
    private readonly queue: WriteQueue,
  ) {}

  one(id: string) {
    return this.withWrites(id, this.writesByRecipe().get(id) ?? []);
  }

  /** Newest first. */
  async all() {
    await this.mirror.recipes.all();
    return this.readSoFar();
  }

  /** The start of `all`, which is ready as soon as the app is. */
  readSoFar() {
    const mirrored = this.mirror.recipes.readSoFar();
    const sources = [mirrored, this.queue.entries.get()];
    if (!this.last?.sources.every((source, at) => source === sources[at])) {
      this.last = { sources, list: once(() => this.listWithWrites(mirrored)) };
    }
    return this.last.list();
  }

  private async listWithWrites(mirrored: ListedRecipe[]) {
    const writes = this.writesByRecipe();
    if (writes.size === 0) return mirrored;
    const changed = await Promise.all(
      [...writes].map(([id, ofRecipe]) => this.withWrites(id, ofRecipe)),
    );
    return mirrored
      .filter(({ id }) => !writes.has(id))
      .concat(changed.flatMap(recipe => (recipe ? toListed(recipe) : [])))
      .sort(newestFirst);
  }

  private async withWrites(id: string, writes: WriteToRecipe[]) {
    const ownerId = this.mirror.state.profile.id;
    return writes.reduce<Recipe | null>(
      (recipe, write) => applyToRecipe(recipe, write, ownerId),
      await this.mirror.recipes.one(id),
    );
  }

  private writesByRecipe() {
    const byRecipe = new Map<string, WriteToRecipe[]>();
    for (const write of this.queue.writes()) {
      if (!('recipeId' in write)) continue;
      const earlier = byRecipe.get(write.recipeId) ?? [];
      byRecipe.set(write.recipeId, [...earlier, write]);
    }
    return byRecipe;
  }
}
