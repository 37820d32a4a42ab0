import { AS_OWNER } from '../sql-migration';

/** So that a row stays under the size at which PostgreSQL moves a value out of it. */
const MAX_LISTED = 100;

const USES = {
  NEW: 'SELECT owner_id, visibility, id, search_text, 1 AS change FROM new_rows',
  OLD: 'SELECT owner_id, visibility, id, search_text, -1 AS change FROM old_rows',
};

const countWordsAfter = (event: string, sides: (keyof typeof USES)[]) => `
  CREATE FUNCTION count_words_after_${event}() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
  DECLARE
    unused record;
  BEGIN
    FOR unused IN
      WITH changes AS (
        SELECT owner_id, ' ' || word AS word, visibility, id, sum(change) AS change
        FROM (${sides.map(side => USES[side]).join(' UNION ALL ')}) recipe,
          string_to_table(ltrim(search_text), ' ') word
        -- The words of an account that is being deleted go with it.
        WHERE (SELECT true FROM profiles WHERE id = owner_id)
        GROUP BY 1, 2, 3, 4 HAVING sum(change) <> 0),
      counted AS (
        INSERT INTO search_words AS kept (owner_id, word, visibility, uses, recipe_ids)
        SELECT owner_id, word, visibility, sum(change),
          CASE WHEN count(*) <= ${MAX_LISTED} THEN array_agg(id) END
        FROM changes GROUP BY 1, 2, 3
        ON CONFLICT (owner_id, word, visibility) DO UPDATE SET
          uses = kept.uses + excluded.uses,
          recipe_ids = CASE
            WHEN kept.recipe_ids IS NULL OR excluded.recipe_ids IS NULL
              OR kept.uses + excluded.uses > ${MAX_LISTED} THEN NULL
            -- A recipe that is in both lists has lost the word.
            ELSE ARRAY(
              SELECT id FROM unnest(kept.recipe_ids || excluded.recipe_ids) id
              GROUP BY id HAVING count(*) = 1) END
        RETURNING owner_id, word, visibility, uses)
      SELECT * FROM counted WHERE uses = 0
    LOOP
      DELETE FROM search_words
      WHERE (owner_id, word, visibility) = (unused.owner_id, unused.word, unused.visibility);
    END LOOP;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_words_after_${event} AFTER ${event} ON recipes
    REFERENCING ${sides.map(side => `${side} TABLE AS ${side}_rows`).join(' ')}
    FOR EACH STATEMENT EXECUTE FUNCTION count_words_after_${event}();
`;

/**
 * The words in each cook's `search_text`, which triggers keep in step with it.
 * It stands in for a GIN index, which PostgreSQL leaves unused under a policy.
 */
export const searchWords = (mayRead: string) => `
  CREATE TABLE search_words (
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    -- The number of recipes of this visibility that have the word.
    uses integer NOT NULL,
    visibility text NOT NULL,
    -- With its space before it.
    word text COLLATE "C" NOT NULL,
    -- These find it despite a typo in its first or second letter.
    without_first text COLLATE "C" GENERATED ALWAYS AS (overlay(word PLACING '' FROM 2 FOR 1)) STORED,
    without_second text COLLATE "C" GENERATED ALWAYS AS (overlay(word PLACING '' FROM 3 FOR 1)) STORED,
    -- Those recipes. Null once there have been too many to list.
    recipe_ids uuid[],
    PRIMARY KEY (owner_id, word, visibility)
  );
  CREATE INDEX ON search_words (owner_id, without_first);
  CREATE INDEX ON search_words (owner_id, without_second);
  ALTER TABLE search_words ENABLE ROW LEVEL SECURITY;
  CREATE POLICY read_own_or_shared ON search_words FOR SELECT USING (${mayRead});

  ${countWordsAfter('insert', ['NEW'])}
  ${countWordsAfter('update', ['OLD', 'NEW'])}
  ${countWordsAfter('delete', ['OLD'])}
`;
