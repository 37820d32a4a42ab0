import type { Recipe, RecipeSummary } from '../../shared/schemas/recipe';
import { inSlices, once } from '../pacing';
import { newestFirst, toListed, type ListedRecipe } from './listedRecipe';
import type { RecordChange, Records } from './Records';

const FIRST_SCREENFUL = 50;
const READ_SLICE = 200;
const WRITE_SLICE = 20;
const SUMMARIES = 'summary/';

const recipeKey = (id: string) => `recipe/${id}`;

/** The keys alone tell which recipes are newest, with no index to rewrite. */
const summaryKey = ({ createdAt, id }: RecipeSummary) =>
  `${SUMMARIES}${createdAt}/${id}`;

/**
 * The server's recipes, as two records each. The whole recipe is read when it
 * is opened. The summaries are read once, newest first, and kept in memory.
 */
export class RecipeMirror {
  private readonly byId = new Map<string, ListedRecipe>();
  private sorted: ListedRecipe[] | null = null;
  private unreadKeys: string[] = [];
  private readonly readRest = once(() =>
    inSlices(this.unreadKeys, READ_SLICE, keys => this.readSummaries(keys)),
  );

  private constructor(private readonly records: Records) {}

  static async open(records: Records) {
    const mirror = new RecipeMirror(records);
    const keys = (await records.keys(SUMMARIES)).reverse();
    await mirror.readSummaries(keys.slice(0, FIRST_SCREENFUL));
    mirror.unreadKeys = keys.slice(FIRST_SCREENFUL);
    return mirror;
  }

  one(id: string) {
    return this.records.read<Recipe>(recipeKey(id));
  }

  /** The newest recipes: at least a screenful, and all once `all` has resolved. */
  readSoFar() {
    return (this.sorted ??= [...this.byId.values()].sort(newestFirst));
  }

  async all() {
    await this.readRest();
    return this.readSoFar();
  }

  async update(recipes: Recipe[], removedIds: string[]) {
    await this.readRest();
    await inSlices(recipes, WRITE_SLICE, slice => this.put(slice));
    await inSlices(removedIds, WRITE_SLICE, slice => this.remove(slice));
  }

  private async put(recipes: Recipe[]) {
    const summaries = recipes.map(toListed);
    const redated = summaries.flatMap(({ id, createdAt }) => {
      const held = this.byId.get(id);
      return held && held.createdAt !== createdAt ? held : [];
    });
    await this.records.write([
      ...recipes.map((recipe): RecordChange => [recipeKey(recipe.id), recipe]),
      ...redated.map((held): RecordChange => [summaryKey(held), null]),
      ...summaries.map((summary): RecordChange => [
        summaryKey(summary),
        summary,
      ]),
    ]);
    this.remember(summaries);
  }

  private async remove(ids: string[]) {
    const summaries = ids.flatMap(id => this.byId.get(id) ?? []);
    await this.records.write([
      ...summaries.map((held): RecordChange => [summaryKey(held), null]),
      ...ids.map((id): RecordChange => [recipeKey(id), null]),
    ]);
    ids.forEach(id => this.byId.delete(id));
    this.sorted = null;
  }

  private async readSummaries(keys: string[]) {
    this.remember(await this.records.readMany(keys));
  }

  private remember(summaries: ListedRecipe[]) {
    summaries.forEach(summary => this.byId.set(summary.id, summary));
    this.sorted = null;
  }
}
