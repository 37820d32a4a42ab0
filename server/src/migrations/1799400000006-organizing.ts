import { SqlMigration } from './sql-migration';

const ME = '(SELECT current_user_id())';

export class Organizing1799400000006 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE categories (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      UNIQUE (id, owner_id)
    );
    CREATE UNIQUE INDEX categories_name_key ON categories (owner_id, lower(name));
    ALTER TABLE categories ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON categories USING (owner_id = ${ME});
    CREATE TRIGGER sync AFTER INSERT OR UPDATE OR DELETE ON categories
      FOR EACH ROW EXECUTE FUNCTION sync_row('category');

    -- The id of a category that merged into another, which queued saves may still name.
    CREATE TABLE category_aliases (
      owner_id uuid NOT NULL,
      id uuid NOT NULL,
      name text NOT NULL,
      category_id uuid NOT NULL,
      PRIMARY KEY (owner_id, id),
      FOREIGN KEY (category_id, owner_id) REFERENCES categories (id, owner_id) ON DELETE CASCADE
    );
    ALTER TABLE category_aliases ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON category_aliases USING (owner_id = ${ME});

    -- Both keys include the owner, so nobody can file a recipe under another's category.
    CREATE TABLE recipe_categories (
      recipe_id uuid NOT NULL,
      category_id uuid NOT NULL,
      owner_id uuid NOT NULL,
      -- The merged category under whose id it was filed, so that the merge can be undone.
      alias_id uuid,
      PRIMARY KEY (recipe_id, category_id),
      FOREIGN KEY (owner_id, alias_id) REFERENCES category_aliases ON DELETE CASCADE,
      FOREIGN KEY (recipe_id, owner_id) REFERENCES recipes (id, owner_id) ON DELETE CASCADE,
      FOREIGN KEY (category_id, owner_id) REFERENCES categories (id, owner_id) ON DELETE CASCADE
    );
    CREATE INDEX ON recipe_categories (category_id);
    CREATE INDEX ON recipe_categories (alias_id) WHERE alias_id IS NOT NULL;
    ALTER TABLE recipe_categories ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON recipe_categories USING (owner_id = ${ME});
    CREATE TRIGGER sync AFTER INSERT OR DELETE ON recipe_categories
      FOR EACH ROW EXECUTE FUNCTION sync_recipe_part();

    CREATE TABLE favorites (
      recipe_id uuid NOT NULL REFERENCES recipes ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (recipe_id, user_id)
    );
    CREATE INDEX ON favorites (user_id, created_at DESC, recipe_id DESC);
    ALTER TABLE favorites ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON favorites USING (user_id = ${ME})
      WITH CHECK (user_id = ${ME} AND can_read_recipe(recipe_id));

    -- A friend's favorite is no news for the recipe's owner.
    CREATE FUNCTION sync_own_favorite() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM record_change(owner_id, 'recipe', id, NULL) FROM recipes
      WHERE id = coalesce(NEW.recipe_id, OLD.recipe_id)
        AND owner_id = coalesce(NEW.user_id, OLD.user_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER sync AFTER INSERT OR DELETE ON favorites
      FOR EACH ROW EXECUTE FUNCTION sync_own_favorite();

    CREATE TABLE ratings (
      recipe_id uuid NOT NULL REFERENCES recipes ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (recipe_id, user_id)
    );
    CREATE INDEX ON ratings (user_id);
    ALTER TABLE ratings ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON ratings USING (user_id = ${ME})
      WITH CHECK (user_id = ${ME} AND can_read_recipe(recipe_id));
    -- Whoever reads a recipe reads its ratings, but for the owner's, which is personal.
    CREATE POLICY read_with_recipe ON ratings FOR SELECT
      USING (user_id = ${ME} OR (SELECT owner_id <> user_id FROM recipes WHERE id = recipe_id));
    CREATE TRIGGER sync AFTER INSERT OR UPDATE OR DELETE ON ratings
      FOR EACH ROW EXECUTE FUNCTION sync_recipe_part();
  `;
}
