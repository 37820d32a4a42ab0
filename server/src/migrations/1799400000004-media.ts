import { AS_OWNER, SqlMigration } from './sql-migration';

export class Media1799400000004 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      unused_since timestamptz DEFAULT now(),
      -- Rows refer to a photo together with their owner, so nobody can attach another's.
      UNIQUE (owner_id, id)
    );
    ALTER TABLE media ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON media USING (owner_id = (SELECT current_user_id()));

    ALTER TABLE profiles ADD CONSTRAINT profiles_avatar_fkey
      FOREIGN KEY (id, avatar_id) REFERENCES media (owner_id, id);
    CREATE INDEX ON profiles (avatar_id) WHERE avatar_id IS NOT NULL;

    -- Files can't go in the same transaction as their row. They are listed here until they
    -- are gone, so that a crash or an outage of the store leaves none behind.
    CREATE TABLE discarded_media (id uuid PRIMARY KEY);
    ALTER TABLE discarded_media ENABLE ROW LEVEL SECURITY;

    CREATE FUNCTION list_discarded_media() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
    BEGIN
      INSERT INTO discarded_media SELECT id FROM deleted ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER list_discarded AFTER DELETE ON media REFERENCING OLD TABLE AS deleted
      FOR EACH STATEMENT EXECUTE FUNCTION list_discarded_media();
  `;
}
