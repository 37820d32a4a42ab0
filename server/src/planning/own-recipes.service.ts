import { Injectable } from '@nestjs/common';
import { allForbidden, type Diet } from '../../../shared/diet/findForbidden';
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
  SELECT ARRAY(
    SELECT r.id FROM recipes r
    LEFT JOIN favorites f ON f.recipe_id = r.id AND f.user_id = $1
    LEFT JOIN ratings s ON s.recipe_id = r.id AND s.user_id = $1
    WHERE r.owner_id = $1
    ORDER BY (f.recipe_id IS NOT NULL)::int * 10 + coalesce(s.stars, 3) + random() DESC
    LIMIT ${MOST_READ}) AS ids`;

const CANDIDATES = `
  SELECT recipe.* FROM unnest($1::uuid[]) wanted, LATERAL (
    SELECT id, title,
      to_json(ARRAY(SELECT name FROM ingredients WHERE recipe_id = wanted ORDER BY position)) AS foods
    FROM recipes WHERE id = wanted AND title <> ALL ($2) LIMIT 1) recipe`;

/** A filter for the recipes that suit a diet. Recipes share most of their foods, so each is judged once. */
function dietFilter(diet: Diet) {
  const allowed = new Map<string, boolean>();
  function keep(
    recipes: Candidate[],
    textsOf: (recipe: Candidate) => string[],
  ) {
    const unjudged = [...new Set(recipes.flatMap(textsOf))].filter(
      text => !allowed.has(text),
    );
    for (const text of unjudged) allowed.set(text, true);
    for (const { text } of allForbidden(unjudged, diet))
      allowed.set(text, false);
    return recipes.filter(recipe =>
      textsOf(recipe).every(text => allowed.get(text)),
    );
  }
  return (recipes: Candidate[]) =>
    keep(
      keep(recipes, ({ foods }) => foods),
      ({ title }) => [title],
    );
}

/** The cook's collection as planning sees it. Each read is a short transaction of its own. */
@Injectable()
export class OwnRecipes {
  constructor(
    private readonly db: Database,
    private readonly reader: RecipeReader,
  ) {}

  /** A bounded choice that suits the diet: favorites first, then the top-rated. */
  candidates(userId: string, diet: Diet, exceptTitles: string[]) {
    return this.db.readAs(userId, async () => {
      const { ids } = await this.db.one<{ ids: string[] }>(BEST_FIRST, [
        userId,
      ]);
      const suiting = dietFilter(diet);
      const suitable: Candidate[] = [];
      while (ids.length > 0 && suitable.length < MOST_OFFERED) {
        const next = await this.db.prepared<Candidate>(CANDIDATES, [
          ids.splice(0, MOST_OFFERED),
          exceptTitles,
        ]);
        suitable.push(...suiting(next));
      }
      return suitable.slice(0, MOST_OFFERED);
    });
  }

  async read(userId: string, ids: string[]): Promise<Recipe[]> {
    if (ids.length === 0) return [];
    return this.db.readAs(userId, () => this.reader.own(userId, ids));
  }
}
