// Each writes recipes with their ingredients and steps. It takes the owner's id,
// then the rows of `recipes`, `ingredients` and `steps` as JSON lists.

/** The columns that each version of a recipe sets, and the same as fields of JSON. */
const VERSION_COLUMNS = `
  revision, content_revision, last_write_id, baseless_session_id,
  visibility, hidden_at, updated_at,
  title, servings, yield_text, prep_min, cook_min,
  tips, source_type, source_url, photo_id, source_image_id,
  search_title, search_text`;
const VERSION_FIELDS = `
  revision integer, "contentRevision" integer, "lastWriteId" uuid, "baselessSessionId" uuid,
  visibility text, "hiddenAt" timestamptz, "updatedAt" timestamptz,
  title text, servings integer, "yieldText" text, "prepMin" integer, "cookMin" integer,
  tips text, "sourceType" text, "sourceUrl" text, "photoId" uuid, "sourceImageId" uuid,
  "searchTitle" text, "searchText" text`;

const WRITE_PARTS = `
  written_ingredients AS (
    INSERT INTO ingredients
      (owner_id, recipe_id, position, quantity, quantity_max, unit, name, note, section)
    SELECT $1, * FROM json_to_recordset($3) AS (recipe uuid, position integer,
      quantity float8, "quantityMax" float8, unit text, name text, note text, section text)
    ON CONFLICT (recipe_id, position) DO UPDATE SET
      quantity = excluded.quantity, quantity_max = excluded.quantity_max, unit = excluded.unit,
      name = excluded.name, note = excluded.note, section = excluded.section),
  written_steps AS (
    INSERT INTO steps (owner_id, recipe_id, position, text, section)
    SELECT $1, * FROM json_to_recordset($4)
      AS (recipe uuid, position integer, text text, section text)
    ON CONFLICT (recipe_id, position) DO UPDATE SET
      text = excluded.text, section = excluded.section)`;

export const INSERT_RECIPES = `
  WITH ${WRITE_PARTS}
  INSERT INTO recipes (owner_id, id, copied_from_id, created_at, ${VERSION_COLUMNS})
  SELECT $1, * FROM json_to_recordset($2)
    AS (id uuid, "copiedFromId" uuid, "createdAt" timestamptz, ${VERSION_FIELDS})`;

/** For one recipe. */
export const REPLACE_RECIPE = `
  WITH target AS (SELECT * FROM json_to_recordset($2) AS (id uuid)),
  surplus_ingredients AS (
    DELETE FROM ingredients WHERE recipe_id = (TABLE target) AND position > json_array_length($3)),
  surplus_steps AS (
    DELETE FROM steps WHERE recipe_id = (TABLE target) AND position > json_array_length($4)),
  ${WRITE_PARTS}
  UPDATE recipes SET (${VERSION_COLUMNS}) = (SELECT * FROM json_to_recordset($2) AS (${VERSION_FIELDS}))
  WHERE id = (TABLE target)`;
