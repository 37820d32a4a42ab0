import { Injectable } from '@nestjs/common';
import type { Diet } from '../../../../shared/diet/findForbidden';
import { Database } from '../../database/database';
import type { Tastes } from './suggest.question';

const DIET =
  'SELECT diet, avoid_foods AS "avoidFoods" FROM profiles WHERE id = $1';

// A random few favorites, so that a cook with hundreds gets other ideas each time.
const TASTES = `SELECT
  ARRAY(
    SELECT title FROM favorites JOIN recipes ON recipes.id = recipe_id
    WHERE user_id = $1 ORDER BY random() LIMIT 15
  ) AS favorites,
  ARRAY(
    SELECT name FROM categories WHERE owner_id = $1
    ORDER BY (SELECT count(*) FROM recipe_categories WHERE category_id = id) DESC, name
    LIMIT 12
  ) AS categories,
  ARRAY(
    SELECT title FROM recipes WHERE owner_id = $1
      AND NOT EXISTS (SELECT FROM favorites WHERE recipe_id = id AND user_id = $1)
    ORDER BY created_at DESC LIMIT 15
  ) AS "otherRecipes"`;

/** What the model is told about a cook. */
@Injectable()
export class TastesService {
  constructor(private readonly database: Database) {}

  dietOf(userId: string): Promise<Diet> {
    return this.read(userId, DIET);
  }

  tastesOf(userId: string): Promise<Tastes> {
    return this.read(userId, TASTES);
  }

  private read<Row>(userId: string, sql: string): Promise<Row> {
    return this.database.readAs(userId, () => this.database.one(sql, [userId]));
  }
}
