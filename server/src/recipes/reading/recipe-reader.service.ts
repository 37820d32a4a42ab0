import { Injectable } from '@nestjs/common';
import type { PublicProfile } from '../../../../shared/schemas/profile';
import type { Recipe } from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { Database } from '../../database/database';
import { type JsonRow, parseRow } from './json-text';
import { SELECT_RECIPES } from './recipe-columns';

const BATCH_SIZE = 200;

@Injectable()
export class RecipeReader {
  constructor(private readonly db: Database) {}

  /** A recipe of the reader's own or a friend's. What may not be read is a 404. */
  async get(readerId: string, id: string): Promise<Recipe> {
    const [row] = await this.db.prepared<JsonRow<Recipe>>(
      `${SELECT_RECIPES} WHERE r.id = $1`,
      [id],
    );
    if (!row) throw ApiError.notFound('Recipe');
    const recipe = parseRow(row);
    if (recipe.ownerId !== readerId)
      recipe.owner = await this.profileOf(recipe.ownerId);
    if (recipe.copiedFromId && !(await this.canRead(recipe.copiedFromId))) {
      recipe.copiedFromId = null;
    }
    return recipe;
  }

  async canRead(id: string): Promise<boolean> {
    const rows = await this.db.prepared('SELECT FROM recipes WHERE id = $1', [
      id,
    ]);
    return rows.length > 0;
  }

  /** The owner's recipes of these ids, in the same order. */
  async own(ownerId: string, ids: string[]): Promise<Recipe[]> {
    return (await this.ownAsJson(ownerId, ids)).map(parseRow);
  }

  ownAsJson(ownerId: string, ids: string[]) {
    // LIMIT keeps this a look-up for each id: a join would read the whole collection.
    return this.db.prepared<JsonRow<Recipe>>(
      `SELECT recipe.* FROM unnest($2::uuid[]) wanted, LATERAL (
         ${SELECT_RECIPES} WHERE r.id = wanted AND r.owner_id = $1 LIMIT 1) recipe`,
      [ownerId, ids],
    );
  }

  /** A whole collection, oldest first. Outside a transaction, each batch opens a short one. */
  async *collection(ownerId: string): AsyncGenerator<Recipe> {
    const all = await this.db.readAs(ownerId, () =>
      this.db.rows<{ id: string }>(
        'SELECT id FROM recipes WHERE owner_id = $1 ORDER BY created_at, id',
        [ownerId],
      ),
    );
    for (let start = 0; start < all.length; start += BATCH_SIZE) {
      const ids = all.slice(start, start + BATCH_SIZE).map(({ id }) => id);
      yield* await this.db.readAs(ownerId, () => this.own(ownerId, ids));
    }
  }

  private async profileOf(cookId: string) {
    const { profile } = await this.db.one<{ profile: PublicProfile }>(
      'SELECT public_profile($1) AS profile',
      [cookId],
    );
    return profile;
  }
}
