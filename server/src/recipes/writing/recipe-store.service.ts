import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Draft } from '../../../../shared/schemas/recipe';
import { CategoriesService } from '../../categories/categories.service';
import { Database } from '../../database/database';
import { FavoriteEntity } from '../entities/favorite.entity';
import { RatingEntity } from '../entities/rating.entity';
import { RecipeEntity } from '../entities/recipe.entity';
import { draftColumns } from './draft-columns';
import { INSERT_RECIPES, REPLACE_RECIPE } from './recipe-statements';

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

  /** Writes the recipe as given, with the draft for its content. */
  async replace(recipe: StoredRecipe, draft: Draft) {
    await this.write(REPLACE_RECIPE, recipe.ownerId, [{ ...recipe, draft }]);
  }

  private async insert(
    ownerId: string,
    recipes: (NewRecipe & { id: string })[],
  ) {
    const now = new Date();
    const rows = recipes.map(({ id, draft, revision = 1, ...chosen }) => ({
      id,
      revision,
      contentRevision: revision,
      lastWriteId: chosen.lastWriteId ?? randomUUID(),
      baselessSessionId: chosen.baselessSessionId,
      visibility: chosen.visibility ?? 'private',
      hiddenAt: chosen.hiddenAt,
      copiedFromId: chosen.copiedFromId,
      createdAt: chosen.createdAt ?? now,
      updatedAt: chosen.updatedAt ?? now,
      draft,
    }));
    await this.write(INSERT_RECIPES, ownerId, rows);
  }

  private write(
    statement: string,
    ownerId: string,
    recipes: { id: string; draft: Draft }[],
  ) {
    const rows = recipes.map(({ draft, ...row }) => ({
      ...row,
      ...draftColumns(draft),
    }));
    const rowsOf = (part: 'ingredients' | 'steps') =>
      recipes.flatMap(({ id, draft }) =>
        draft[part].map((row, index) => ({
          recipe: id,
          position: index + 1,
          ...row,
        })),
      );
    const lists = [rows, rowsOf('ingredients'), rowsOf('steps')];
    return this.db.prepared(statement, [
      ownerId,
      ...lists.map(list => JSON.stringify(list)),
    ]);
  }
}
