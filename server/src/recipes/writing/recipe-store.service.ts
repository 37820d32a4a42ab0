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
>;

export interface NewRecipe extends Partial<ChosenColumns> {
  draft: Draft;
  categoryIds?: string[];
  favorite?: boolean;
  /** The owner's own rating. */
  stars?: number | null;
}

/** Writes the rows of recipes. Whether a write should win is its caller's business. */
@Injectable()
export class RecipeStore {
  constructor(
    private readonly db: Database,
    private readonly categories: CategoriesService,
  ) {}

  /** Adds up to a thousand recipes with a fixed number of queries, and resolves to their ids. */
  async create(ownerId: string, newRecipes: NewRecipe[]): Promise<string[]> {
    const now = new Date();
    const recipes = newRecipes.map(recipe => ({
      ...recipe,
      id: recipe.id ?? randomUUID(),
    }));

    await this.db.repository(RecipeEntity).insert(
      recipes.map(({ id, draft, revision = 1, ...chosen }) => ({
        ...draftColumns(draft),
        id,
        ownerId,
        revision,
        contentRevision: revision,
        lastWriteId: chosen.lastWriteId ?? randomUUID(),
        visibility: chosen.visibility ?? 'private',
        hiddenAt: chosen.hiddenAt ?? null,
        copiedFromId: chosen.copiedFromId ?? null,
        createdAt: chosen.createdAt ?? now,
        updatedAt: chosen.updatedAt ?? now,
      })),
    );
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
    { id, ownerId }: RecipeEntity,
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

  private async writeParts(
    ownerId: string,
    recipes: { id: string; draft: Draft }[],
  ) {
    const rowsOf = (part: 'ingredients' | 'steps') =>
      JSON.stringify(
        recipes.flatMap(({ id, draft }) =>
          draft[part].map((row, index) => ({
            ...row,
            recipe: id,
            position: index + 1,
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
