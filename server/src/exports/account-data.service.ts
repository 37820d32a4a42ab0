import { Injectable } from '@nestjs/common';
import type { Profile } from '../../../shared/schemas/profile';
import { ownProfileJson } from '../auth/own-profile.sql';
import { CategoriesService } from '../categories/categories.service';
import { Database } from '../database/database';

/** The title is null where the cook may no longer read the recipe. */
const RECIPE = `recipe_id AS "recipeId", (SELECT title FROM recipes WHERE id = recipe_id) AS "recipeTitle"`;
const OF_ANOTHER_COOK =
  'NOT EXISTS (SELECT FROM recipes WHERE id = recipe_id AND owner_id = $1)';

/** All that an account holds beside its recipes and menus. Other cooks' words are theirs, and left out. */
@Injectable()
export class AccountData {
  constructor(
    private readonly db: Database,
    private readonly categories: CategoriesService,
  ) {}

  async of(userId: string) {
    const select = (sql: string) => this.db.rows<object>(sql, [userId]);
    const account = await this.db.one<{ email: string; profile: Profile }>(
      `SELECT email, ${ownProfileJson('$1')} AS profile FROM accounts WHERE id = $1`,
      [userId],
    );
    return {
      ...account,
      categories: await this.categories.own(userId),
      friendships: await select(
        `SELECT public_profile(requester_id) ->> 'username' AS requester,
           public_profile(addressee_id) ->> 'username' AS addressee, status, created_at AS "createdAt"
         FROM friendships WHERE $1 IN (requester_id, addressee_id) AND status <> 'declined'
         ORDER BY created_at`,
      ),
      comments: await select(
        `SELECT ${RECIPE}, text, created_at AS "createdAt"
         FROM comments WHERE author_id = $1 AND NOT deleted ORDER BY created_at`,
      ),
      friendRatings: await select(
        `SELECT ${RECIPE}, stars FROM ratings WHERE user_id = $1 AND ${OF_ANOTHER_COOK}`,
      ),
      friendFavorites: await select(
        `SELECT ${RECIPE} FROM favorites WHERE user_id = $1 AND ${OF_ANOTHER_COOK}`,
      ),
    };
  }
}
