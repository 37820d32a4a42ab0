import { AS_OWNER } from '../sql-migration';

const jsonList = (columns: string, table: string) => `to_json(ARRAY(
  SELECT item FROM (SELECT ${columns} FROM ${table} WHERE recipe_id = r.id ORDER BY position) item))`;

const renderAfterChanges = (table: string) =>
  Object.entries({ insert: 'NEW', update: 'NEW', delete: 'OLD' })
    .map(
      ([event, rows]) => `
        CREATE TRIGGER render_after_${event} AFTER ${event} ON ${table}
          REFERENCING ${rows} TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION render_parts();`,
    )
    .join('');

/**
 * Each recipe's ingredients and steps as the API's JSON, which triggers keep in step with the rows.
 * Building it for each reading would take half of PostgreSQL's time for a sync.
 */
export const renderedParts = (mayRead: string) => `
  CREATE TABLE rendered_parts (
    recipe_id uuid PRIMARY KEY REFERENCES recipes ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    ingredients json NOT NULL,
    steps json NOT NULL
  -- Only what doesn't fit a page is compressed.
  ) WITH (toast_tuple_target = 8160);
  ALTER TABLE rendered_parts ENABLE ROW LEVEL SECURITY;
  CREATE POLICY read_with_recipe ON rendered_parts FOR SELECT USING (${mayRead});

  CREATE FUNCTION render_parts() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
  BEGIN
    IF NOT EXISTS (TABLE changed) THEN RETURN NULL; END IF;
    INSERT INTO rendered_parts AS kept
    SELECT id, owner_id,
      ${jsonList('quantity, quantity_max AS "quantityMax", unit, name, note, section', 'ingredients')},
      ${jsonList('text, section', 'steps')}
    FROM recipes r WHERE id = ANY (ARRAY(SELECT DISTINCT recipe_id FROM changed))
    ON CONFLICT (recipe_id) DO UPDATE SET ingredients = excluded.ingredients, steps = excluded.steps
    WHERE (kept.ingredients::text, kept.steps::text) <> (excluded.ingredients::text, excluded.steps::text);
    RETURN NULL;
  END $$;
  ${renderAfterChanges('ingredients')}
  ${renderAfterChanges('steps')}
`;
