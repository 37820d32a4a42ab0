import { isoTime } from '../../database/sql';

// Select lists over `recipes r` that give the API's shapes, as the current user may see them.
// Building them in SQL takes one query for any number of recipes.

const ME = '(SELECT current_user_id())';

const jsonList = (query: string) =>
  `to_json(ARRAY(SELECT item FROM (${query}) item))`;

/** The policies hide the owner's own stars from friends, and so from their average. */
const RATING = `(
  SELECT to_json(rating) FROM (
    SELECT max(stars) FILTER (WHERE user_id = ${ME}) AS mine,
      round(avg(stars), 1) AS average, count(*) AS count
    FROM ratings WHERE recipe_id = r.id) rating)`;

/** With EXISTS, PostgreSQL would read all of the cook's favorites for each page. */
const FAVORITE = `(SELECT true FROM favorites WHERE recipe_id = r.id AND user_id = ${ME}) IS TRUE`;

/** A RecipeSummary. */
export const SUMMARY_COLUMNS = `
  r.id, r.owner_id AS "ownerId", r.title, r.servings, r.visibility,
  r.prep_min AS "prepMin", r.cook_min AS "cookMin", r.source_type AS "sourceType",
  '/media/' || r.photo_id AS "photoUrl",
  ${isoTime('r.created_at')} AS "createdAt", ${isoTime('r.updated_at')} AS "updatedAt",
  to_json(ARRAY(
    SELECT category_id FROM recipe_categories WHERE recipe_id = r.id ORDER BY category_id
  )) AS "categoryIds",
  ${FAVORITE} AS favorite,
  ${RATING} AS rating`;

/** A Recipe. */
export const RECIPE_COLUMNS = `
  ${SUMMARY_COLUMNS}, r.status, r.revision, r.tips,
  r.yield_text AS "yieldText", r.source_url AS "sourceUrl",
  r.copied_from_id AS "copiedFromId", r.last_write_id AS "lastWriteId",
  CASE WHEN r.owner_id = ${ME} THEN '/media/' || r.source_image_id END AS "sourceImageUrl",
  ${jsonList(`
    SELECT quantity, quantity_max AS "quantityMax", unit, name, note, section
    FROM ingredients WHERE recipe_id = r.id ORDER BY position`)} AS ingredients,
  ${jsonList(`
    SELECT text, section FROM steps WHERE recipe_id = r.id ORDER BY position`)} AS steps,
  ${jsonList(`
    SELECT id, ${isoTime('updated_at')} AS "updatedAt", draft
    FROM lost_versions WHERE recipe_id = r.id ORDER BY updated_at DESC, id`)} AS "lostVersions"`;

/** Goes with either list where the recipes are friends'. */
export const OWNER_COLUMN = 'public_profile(r.owner_id) AS owner';
