import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Draft } from '../../../../shared/schemas/recipe';
import { CategoriesService } from '../../categories/categories.service';
import { Database } from '../../database/database';
import { FavoriteEntity } from '../entities/favorite.entity';
import { RatingEntity } from '../entities/rating.entity';
import { RecipeEntity } from '../entities/recipe.entity';
import { draftColumns } from './draft-columns';

type ChosenColumns = Pick<
  RecipeEntity,
  | 'id'
  | 'visibility'
  | 'hiddenAt'
  | 'copiedFromId'
  | 'createdAt'
  | 'updatedAt'
  | 'revision'
  | 'lastWriteId'
  | 'baselessSessionId'
>;

export interface NewRecipe extends Partial<ChosenColumns> {
  draft: Draft;
  categoryIds?: string[];
  favorite?: boolean;
  /** The owner's own rating. */
  stars?: number | null;
}

/** What a write needs to know of the recipe that it would change. */
export type StoredRecipe = Pick<
  RecipeEntity,
  | 'id'
  | 'ownerId'
  | 'revision'
  | 'contentRevision'
  | 'lastWriteId'
  | 'baselessSessionId'
  | 'visibility'
  | 'hiddenAt'
  | 'updatedAt'
  | 'photoId'
  | 'sourceImageId'
>;

/** Writes the rows of recipes. Whether a write should win is its caller's business. */
@Injectable()
export class RecipeStore {
  constructor(
    private readonly db: Database,
    private readonly categories: CategoriesService,
  ) {}

  async find(ownerId: string, id: string): Promise<StoredRecipe | undefined> {
    const [stored] = await this.db.prepared<StoredRecipe>(
      `SELECT id, owner_id AS "ownerId", revision, content_revision AS "contentRevision",
         last_write_id AS "lastWriteId", baseless_session_id AS "baselessSessionId",
         visibility, hidden_at AS "hiddenAt", updated_at AS "updatedAt",
         photo_id AS "photoId", source_image_id AS "sourceImageId"
       FROM recipes WHERE owner_id = $1 AND id = $2`,
      [ownerId, id],
    );
    return stored;
  }

  /** Adds up to a thousand recipes with a fixed number of queries, and resolves to their ids. */
  async create(ownerId: string, newRecipes: NewRecipe[]): Promise<string[]> {
    const recipes = newRecipes.map(recipe => ({
      ...recipe,
      id: recipe.id ?? randomUUID(),
    }));

    await this.insert(ownerId, recipes);
    await this.writeParts(ownerId, recipes);
    await this.categories.file(ownerId, recipes);

    const marks = recipes.map(({ id, favorite, stars }) => ({
      recipeId: id,
      userId: ownerId,
      favorite,
      stars: stars ?? 0,
    }));
    await this.db
      .repository(FavoriteEntity)
      .insert(marks.filter(({ favorite }) => favorite));
    await this.db
      .repository(RatingEntity)
      .insert(marks.filter(({ stars }) => stars > 0));
    return recipes.map(({ id }) => id);
  }

  async replace(
    { id, ownerId }: StoredRecipe,
    draft: Draft,
    changes: Partial<RecipeEntity>,
  ) {
    await this.db
      .repository(RecipeEntity)
      .update({ id }, { ...draftColumns(draft), ...changes });
    await this.db.prepared(
      `WITH old_steps AS (DELETE FROM steps WHERE recipe_id = $1 AND position > $2)
       DELETE FROM ingredients WHERE recipe_id = $1 AND position > $3`,
      [id, draft.steps.length, draft.ingredients.length],
    );
    await this.writeParts(ownerId, [{ id, draft }]);
  }

  private async insert(ownerId: string, recipes: NewRecipe[]) {
    const now = new Date();
    const rows = recipes.map(({ id, draft, revision = 1, ...chosen }) => ({
      id,
      revision,
      lastWriteId: chosen.lastWriteId ?? randomUUID(),
      baselessSessionId: chosen.baselessSessionId,
      visibility: chosen.visibility ?? 'private',
      hiddenAt: chosen.hiddenAt,
      copiedFromId: chosen.copiedFromId,
      createdAt: chosen.createdAt ?? now,
      updatedAt: chosen.updatedAt ?? now,
      ...draftColumns(draft),
    }));
    await this.db.prepared(
      `INSERT INTO recipes (owner_id, content_revision,
         id, revision, last_write_id, baseless_session_id, visibility, hidden_at,
         copied_from_id, created_at, updated_at,
         title, servings, yield_text, prep_min, cook_min,
         tips, source_type, source_url, photo_id, source_image_id,
         search_title, search_text)
       SELECT $1, revision, * FROM json_to_recordset($2) AS (
         id uuid, revision integer, "lastWriteId" uuid, "baselessSessionId" uuid,
         visibility text, "hiddenAt" timestamptz,
         "copiedFromId" uuid, "createdAt" timestamptz, "updatedAt" timestamptz,
         title text, servings integer, "yieldText" text, "prepMin" integer, "cookMin" integer,
         tips text, "sourceType" text, "sourceUrl" text, "photoId" uuid, "sourceImageId" uuid,
         "searchTitle" text, "searchText" text)`,
      [ownerId, JSON.stringify(rows)],
    );
  }

  private async writeParts(
    ownerId: string,
    recipes: { id: string; draft: Draft }[],
  ) {
    const rowsOf = (part: 'ingredients' | 'steps') =>
      JSON.stringify(
        recipes.flatMap(({ id, draft }) =>
          draft[part].map((row, index) => ({
            recipe: id,
            position: index + 1,
            ...row,
          })),
        ),
      );
    await this.db.prepared(
      `WITH written_steps AS (
         INSERT INTO steps (owner_id, recipe_id, position, text, section)
         SELECT $1, * FROM json_to_recordset($2)
           AS (recipe uuid, position integer, text text, section text)
         ON CONFLICT (recipe_id, position) DO UPDATE SET
           text = excluded.text, section = excluded.section)
       INSERT INTO ingredients
         (owner_id, recipe_id, position, quantity, quantity_max, unit, name, note, section)
       SELECT $1, * FROM json_to_recordset($3) AS (recipe uuid, position integer,
         quantity float8, "quantityMax" float8, unit text, name text, note text, section text)
       ON CONFLICT (recipe_id, position) DO UPDATE SET
         quantity = excluded.quantity, quantity_max = excluded.quantity_max, unit = excluded.unit,
         name = excluded.name, note = excluded.note, section = excluded.section`,
      [ownerId, rowsOf('steps'), rowsOf('ingredients')],
    );
  }
}
