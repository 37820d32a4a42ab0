import { SqlMigration } from './sql-migration';

const ME = '(SELECT current_user_id())';

export class Sharing1799400000007 extends SqlMigration {
  protected readonly sql = `
    -- Holds every column that the feed and the recipes' policy look at.
    CREATE INDEX recipes_shared ON recipes (owner_id, created_at DESC, id DESC)
      INCLUDE (visibility) WHERE visibility = 'public';

    -- The subquery sees only readable recipes. No policy shares a scanned note.
    CREATE POLICY read_with_recipe ON media FOR SELECT
      USING ((SELECT true FROM recipes WHERE photo_id = media.id LIMIT 1));
    CREATE POLICY read_avatar ON media FOR SELECT
      USING (public_profile(owner_id) ->> 'avatarUrl' = '/media/' || id);

    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      recipe_id uuid NOT NULL REFERENCES recipes ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      text text CHECK (length(text) BETWEEN 1 AND 500),
      -- Follows from the text, so a comment can't be removed and keep its words.
      deleted boolean NOT NULL GENERATED ALWAYS AS (text IS NULL) STORED
    );
    CREATE INDEX ON comments (recipe_id, created_at DESC, id DESC);
    CREATE INDEX ON comments (author_id);

    ALTER TABLE comments ENABLE ROW LEVEL SECURITY;
    CREATE POLICY read_own_or_with_recipe ON comments FOR SELECT
      USING (author_id = ${ME} OR (SELECT true FROM recipes WHERE id = recipe_id));
    CREATE POLICY write_on_readable ON comments FOR INSERT
      WITH CHECK (author_id = ${ME} AND can_read_recipe(recipe_id));
    CREATE POLICY erase_as_author_or_owner ON comments FOR UPDATE
      USING (${ME} IN (author_id, (SELECT owner_id FROM recipes WHERE id = recipe_id)))
      WITH CHECK (text IS NULL);
    CREATE TRIGGER place_is_fixed BEFORE UPDATE OF id, recipe_id, author_id, created_at
      ON comments FOR EACH ROW EXECUTE FUNCTION refuse_update();
  `;
}
