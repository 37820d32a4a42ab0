import { renderedParts } from './recipes/rendered-parts.sql';
import { searchWords } from './recipes/search-words.sql';
import { AS_OWNER, SqlMigration } from './sql-migration';

const OWN = 'owner_id = (SELECT current_user_id())';
/** CASE spares a cook's own rows the look-up of friends. */
const OWN_OR_SHARED = `CASE WHEN ${OWN} THEN true
  ELSE visibility = 'public' AND owner_id IN (SELECT friend_ids()) END`;
const WITH_RECIPE = `${OWN} OR can_read_recipe(recipe_id)`;

const onlyOwnerWrites = (table: string) => `
  ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
  CREATE POLICY insert_own ON ${table} FOR INSERT WITH CHECK (${OWN});
  CREATE POLICY update_own ON ${table} FOR UPDATE USING (${OWN});
  CREATE POLICY delete_own ON ${table} FOR DELETE USING (${OWN});
`;

export class Recipes1799400000005 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE recipes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      revision integer NOT NULL DEFAULT 1,
      content_revision integer NOT NULL DEFAULT 1,
      last_write_id uuid NOT NULL DEFAULT gen_random_uuid(),
      servings integer NOT NULL CHECK (servings BETWEEN 1 AND 50),
      visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
      search_title text COLLATE "C" NOT NULL DEFAULT '',
      search_text text COLLATE "C" NOT NULL DEFAULT '',
      -- The same, unless it is too long for an index entry.
      short_search_text text COLLATE "C" GENERATED ALWAYS AS
        (CASE WHEN octet_length(search_text) <= 1000 THEN search_text END) STORED,
      title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
      status text NOT NULL DEFAULT 'saved' CHECK (status IN ('draft', 'saved')),
      source_type text NOT NULL DEFAULT 'manual'
        CHECK (source_type IN ('manual', 'scan', 'link', 'ai_fridge', 'ai_menu', 'copy')),
      hidden_at timestamptz(3),
      yield_text text,
      prep_min integer CHECK (prep_min >= 0),
      cook_min integer CHECK (cook_min >= 0),
      tips text CHECK (length(tips) <= 2000),
      source_url text,
      photo_id uuid,
      source_image_id uuid,
      copied_from_id uuid REFERENCES recipes ON DELETE SET NULL,
      baseless_session_id uuid,
      UNIQUE (id, owner_id),
      CONSTRAINT recipes_photo_fkey
        FOREIGN KEY (owner_id, photo_id) REFERENCES media (owner_id, id),
      CONSTRAINT recipes_source_image_fkey
        FOREIGN KEY (owner_id, source_image_id) REFERENCES media (owner_id, id)
    );
    -- Also holds what a search and the policy look at.
    CREATE INDEX recipes_newest ON recipes (owner_id, created_at DESC, id DESC)
      INCLUDE (visibility, search_title, short_search_text);
    CREATE INDEX ON recipes (photo_id) WHERE photo_id IS NOT NULL;
    CREATE INDEX ON recipes (source_image_id) WHERE source_image_id IS NOT NULL;
    CREATE INDEX ON recipes (copied_from_id) WHERE copied_from_id IS NOT NULL;

    ${onlyOwnerWrites('recipes')}
    CREATE POLICY read_own_or_shared ON recipes FOR SELECT USING (${OWN_OR_SHARED});

    -- Runs as its caller, so the policy above stays the one rule of who reads a recipe.
    CREATE FUNCTION can_read_recipe(recipe_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
    BEGIN
      RETURN EXISTS (SELECT FROM recipes WHERE id = recipe_id);
    END $$;

    CREATE POLICY copy_readable ON recipes AS RESTRICTIVE FOR INSERT
      WITH CHECK (copied_from_id IS NULL OR can_read_recipe(copied_from_id));
    CREATE TRIGGER origin_is_fixed BEFORE UPDATE OF copied_from_id ON recipes
      FOR EACH ROW WHEN (NEW.copied_from_id IS NOT NULL) EXECUTE FUNCTION refuse_update();

    CREATE TABLE ingredients (
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      recipe_id uuid NOT NULL,
      owner_id uuid NOT NULL,
      position integer NOT NULL,
      quantity double precision CHECK (quantity > 0),
      quantity_max double precision CHECK (quantity_max > 0),
      unit text,
      name text NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
      note text,
      section text,
      PRIMARY KEY (recipe_id, position),
      FOREIGN KEY (recipe_id, owner_id) REFERENCES recipes (id, owner_id) ON DELETE CASCADE
    );
    ${onlyOwnerWrites('ingredients')}
    CREATE POLICY read_with_recipe ON ingredients FOR SELECT USING (${WITH_RECIPE});

    CREATE TABLE steps (
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      recipe_id uuid NOT NULL,
      owner_id uuid NOT NULL,
      position integer NOT NULL,
      text text NOT NULL CHECK (length(text) BETWEEN 1 AND 1000),
      section text,
      PRIMARY KEY (recipe_id, position),
      FOREIGN KEY (recipe_id, owner_id) REFERENCES recipes (id, owner_id) ON DELETE CASCADE
    );
    ${onlyOwnerWrites('steps')}
    CREATE POLICY read_with_recipe ON steps FOR SELECT USING (${WITH_RECIPE});

    ${renderedParts(WITH_RECIPE)}
    ${searchWords(OWN_OR_SHARED)}

    CREATE TABLE lost_versions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      recipe_id uuid NOT NULL,
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      updated_at timestamptz(3) NOT NULL,
      draft jsonb NOT NULL,
      photo_id uuid,
      source_image_id uuid,
      FOREIGN KEY (recipe_id, owner_id) REFERENCES recipes (id, owner_id) ON DELETE CASCADE,
      CONSTRAINT lost_versions_photo_fkey
        FOREIGN KEY (owner_id, photo_id) REFERENCES media (owner_id, id),
      CONSTRAINT lost_versions_source_image_fkey
        FOREIGN KEY (owner_id, source_image_id) REFERENCES media (owner_id, id)
    );
    CREATE INDEX ON lost_versions (recipe_id);
    CREATE INDEX ON lost_versions (photo_id) WHERE photo_id IS NOT NULL;
    CREATE INDEX ON lost_versions (source_image_id) WHERE source_image_id IS NOT NULL;
    ALTER TABLE lost_versions ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON lost_versions USING (${OWN});

    -- For a table with recipe_id, whose rows sync as part of that recipe.
    CREATE FUNCTION sync_recipe_part() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
    BEGIN
      PERFORM record_change(owner_id, 'recipe', id, NULL)
      FROM recipes WHERE id = coalesce(NEW.recipe_id, OLD.recipe_id);
      RETURN NULL;
    END $$;

    CREATE TRIGGER sync AFTER INSERT OR UPDATE OR DELETE ON recipes
      FOR EACH ROW EXECUTE FUNCTION sync_row('recipe');
    CREATE TRIGGER sync AFTER INSERT OR DELETE ON lost_versions
      FOR EACH ROW EXECUTE FUNCTION sync_recipe_part();

    -- The caller, the owners of these recipes, and those who copied the caller's own among them.
    CREATE FUNCTION cooks_reached(recipe_ids uuid[]) RETURNS uuid[] LANGUAGE plpgsql AS $$
    BEGIN
      IF cardinality(recipe_ids) = 0 THEN RETURN ARRAY[current_user_id()]; END IF;
      RETURN current_user_id() || ARRAY(
        SELECT owner_id FROM recipes WHERE id = ANY (recipe_ids)
        UNION
        SELECT owner_id FROM recipes copy WHERE copied_from_id = ANY (recipe_ids)
          AND (SELECT owner_id FROM recipes WHERE id = copy.copied_from_id) = current_user_id());
    END $$;

    -- Taking every counter first, and in one order, keeps two writers from deadlocking.
    CREATE FUNCTION lock_sync_counters(recipe_ids uuid[]) RETURNS void
    LANGUAGE plpgsql STRICT ${AS_OWNER} AS $$
    DECLARE
      cook_ids uuid[] := cooks_reached(recipe_ids);
    BEGIN
      PERFORM FROM sync_counters WHERE owner_id = ANY (cook_ids)
      ORDER BY owner_id FOR NO KEY UPDATE;
      -- Someone saved a copy during the wait, and their counter would come out of order.
      IF NOT cooks_reached(recipe_ids) <@ cook_ids THEN RAISE serialization_failure; END IF;
    END $$;
  `;
}
