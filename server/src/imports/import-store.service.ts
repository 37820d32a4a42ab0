import { Injectable } from '@nestjs/common';
import { CategoriesService } from '../categories/categories.service';
import { Database } from '../database/database';
import type { ExportedAccount } from '../exports/export-format';
import { LostVersionEntity } from '../recipes/entities/lost-version.entity';
import { mediaColumns } from '../recipes/writing/draft-columns';
import { RecipeStore } from '../recipes/writing/recipe-store.service';
import type { ReadyRecipe } from './photo-importer';

export type RecipeToSave = ReadyRecipe & { id: string };

/** Writes what an import has read, each call in one transaction. */
@Injectable()
export class ImportStore {
  constructor(
    private readonly db: Database,
    private readonly recipes: RecipeStore,
    private readonly categories: CategoriesService,
  ) {}

  saveRecipes(ownerId: string, recipes: RecipeToSave[]) {
    const names = new Set(recipes.flatMap(recipe => recipe.categories));
    return this.db.writeAs(ownerId, async () => {
      const ids = await this.categories.idsByName(ownerId, [...names]);
      await this.recipes.create(
        ownerId,
        recipes.map(({ categories, lostVersions, ...recipe }) => ({
          ...recipe,
          categoryIds: categories.flatMap(name => ids.get(name) ?? []),
        })),
      );
      for (const recipe of recipes)
        await this.saveLostVersions(ownerId, recipe);
    });
  }

  /** Each preference is taken only where the profile still has its default. */
  saveAccount(ownerId: string, { categories, profile }: ExportedAccount) {
    return this.db.writeAs(ownerId, async () => {
      await this.categories.idsByName(
        ownerId,
        categories.map(({ name }) => name),
      );
      if (!profile) return;
      await this.db.rows(
        `UPDATE profiles SET diet = coalesce(diet, nullif($2, '')),
           avoid_foods = coalesce(nullif(avoid_foods, '{}'), $3),
           unit_system = coalesce(nullif(unit_system, 'asWritten'), $4)
         WHERE id = $1`,
        [ownerId, profile.diet, profile.avoidFoods, profile.unitSystem],
      );
    });
  }

  /** An export has only the recipe's own pictures, which restoring a version must not remove. */
  private async saveLostVersions(
    ownerId: string,
    { id, draft, lostVersions }: RecipeToSave,
  ) {
    if (!lostVersions?.length) return;
    const { photoUrl, sourceImageUrl } = draft;
    await this.db.repository(LostVersionEntity).insert(
      lostVersions.map(version => ({
        recipeId: id,
        ownerId,
        draft: { ...version.draft, photoUrl, sourceImageUrl },
        ...mediaColumns(draft),
        updatedAt: new Date(version.updatedAt),
      })),
    );
  }
}
