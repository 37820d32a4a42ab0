import { Injectable } from '@nestjs/common';
import type { Recipe } from '../../../../shared/schemas/recipe';
import { Database } from '../../database/database';
import { FavoriteEntity } from '../entities/favorite.entity';
import { RatingEntity } from '../entities/rating.entity';
import { RecipeReader } from '../reading/recipe-reader.service';

/** Hearts and stars, on one's own recipes and on friends'. The policies refuse any other. */
@Injectable()
export class ReactionsService {
  constructor(
    private readonly db: Database,
    private readonly reader: RecipeReader,
  ) {}

  async setFavorite(
    userId: string,
    recipeId: string,
    favorite: boolean,
  ): Promise<Recipe> {
    const favorites = this.db.repository(FavoriteEntity);
    const row = { userId, recipeId };
    if (favorite)
      await favorites
        .createQueryBuilder()
        .insert()
        .values(row)
        .orIgnore()
        .execute();
    else await favorites.delete(row);
    return this.reader.get(userId, recipeId);
  }

  /** Null clears the rating. */
  setRating(
    userId: string,
    recipeId: string,
    stars: number | null,
  ): Promise<Recipe> {
    const rate = async () => {
      const ratings = this.db.repository(RatingEntity);
      const key = { recipeId, userId };
      if (stars === null) await ratings.delete(key);
      else
        await ratings.upsert(
          { ...key, stars, updatedAt: new Date() },
          Object.keys(key),
        );
      return this.reader.get(userId, recipeId);
    };
    return this.db.writeAs(userId, rate, { reaching: [recipeId] });
  }
}
