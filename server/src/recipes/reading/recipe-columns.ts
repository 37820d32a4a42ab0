import { isoTime } from '../../database/sql';
import { jsonColumn } from './json-text';

// SQL over `recipes r` that gives the API's shapes, as the current user may see them.
// Building them there takes one query for any number of recipes.

const ME = '(SELECT current_user_id())';

/** The policies hide the owner's own stars from friends, and so from their average. */
const RATING = `(
  SELECT rating FROM (
    SELECT max(stars) FILTER (WHERE user_id = ${ME}) AS mine,
      round(avg(stars), 1)::float8 AS average, count(*) AS count
    FROM ratings WHERE recipe_id = r.id) rating)`;

/** With EXISTS, PostgreSQL would read all of the cook's favorites for each page. */
const FAVORITE = `(SELECT true FROM favorites WHERE recipe_id = r.id AND user_id = ${ME}) IS TRUE`;

const SUMMARY_COLUMNS = `
  r.id, r.owner_id AS "ownerId", r.title, r.servings, r.visibility,
  r.prep_min AS "prepMin", r.cook_min AS "cookMin", r.source_type AS "sourceType",
  '/media/' || r.photo_id AS "photoUrl",
  ${isoTime('r.created_at')} AS "createdAt", ${isoTime('r.updated_at')} AS "updatedAt",
  ARRAY(
    SELECT category_id FROM recipe_categories
    WHERE recipe_id = r.id AND r.owner_id = ${ME} ORDER BY category_id
  ) AS "categoryIds",
  ${FAVORITE} AS favorite,
  ${RATING} AS rating`;

const RECIPE_COLUMNS = `
  ${SUMMARY_COLUMNS}, r.status, r.revision, r.tips,
  r.yield_text AS "yieldText", r.source_url AS "sourceUrl",
  r.copied_from_id AS "copiedFromId", r.last_write_id AS "lastWriteId",
  CASE WHEN r.owner_id = ${ME} THEN '/media/' || r.source_image_id END AS "sourceImageUrl",
  coalesce(parts.ingredients, '[]') AS ingredients, coalesce(parts.steps, '[]') AS steps,
  ARRAY(SELECT version FROM (
    SELECT id, ${isoTime('updated_at')} AS "updatedAt", draft
    FROM lost_versions WHERE recipe_id = r.id ORDER BY updated_at DESC, id) version
  ) AS "lostVersions"`;

/** The column of a `JsonRow<RecipeSummary>`. With SQL for the owner's id, it has their profile. */
export const summaryColumn = (ownerId?: string) =>
  jsonColumn(
    ownerId
      ? `${SUMMARY_COLUMNS}, (SELECT public_profile(${ownerId})) AS owner`
      : SUMMARY_COLUMNS,
  );

/** Selects a `JsonRow<Recipe>` for each recipe. */
export const SELECT_RECIPES = `SELECT ${jsonColumn(RECIPE_COLUMNS)}
  FROM recipes r LEFT JOIN rendered_parts parts ON parts.recipe_id = r.id`;
