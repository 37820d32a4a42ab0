import { Injectable } from '@nestjs/common';
import { type Diet, findForbidden } from '../../../shared/diet/findForbidden';
import type { Recipe } from '../../../shared/schemas/recipe';
import { Database } from '../database/database';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';

export interface Candidate {
  id: string;
  title: string;
  foods: string[];
}

/** Enough for some to be left after a strict diet has been through them. */
const MOST_READ = 300;
const MOST_OFFERED = 40;

// An unrated recipe counts as three stars. Chance breaks ties, so that menus vary.
const BEST_FIRST = `
  SELECT id, title,
    ARRAY(SELECT name FROM ingredients WHERE recipe_id = best.id ORDER BY position) AS foods
  FROM (
    SELECT r.id, r.title,
      (f.recipe_id IS NOT NULL)::int * 10 + coalesce(s.stars, 3) + random() AS liking
    FROM recipes r
    LEFT JOIN favorites f ON f.recipe_id = r.id AND f.user_id = $1
    LEFT JOIN ratings s ON s.recipe_id = r.id AND s.user_id = $1
    WHERE r.owner_id = $1 AND r.title <> ALL ($2)
    ORDER BY liking DESC LIMIT ${MOST_READ}
  ) AS best
  ORDER BY liking DESC`;

/** The cook's collection as planning sees it. Each read is a short transaction of its own. */
@Injectable()
export class OwnRecipes {
  constructor(
    private readonly db: Database,
    private readonly reader: RecipeReader,
  ) {}

  /** A bounded choice that suits the diet: favorites first, then the top-rated. */
  async candidates(userId: string, diet: Diet, exceptTitles: string[]) {
    const best = await this.db.readAs(userId, () =>
      this.db.rows<Candidate>(BEST_FIRST, [userId, exceptTitles]),
    );
    const suitable: Candidate[] = [];
    for (const recipe of best) {
      if (suitable.length === MOST_OFFERED) break;
      if (!findForbidden([recipe.title, ...recipe.foods], diet)) {
        suitable.push(recipe);
      }
    }
    return suitable;
  }

  async read(userId: string, ids: string[]): Promise<Recipe[]> {
    if (ids.length === 0) return [];
    return this.db.readAs(userId, () => this.reader.own(userId, ids));
  }
}
