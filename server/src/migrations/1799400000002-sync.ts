import { AS_OWNER, SqlMigration } from './sql-migration';

export class Sync1799400000002 extends SqlMigration {
  protected readonly sql = `
    -- A writer holds its cook's row until it commits, so versions become visible in order.
    -- Neither timestamps nor a sequence do, and a cursor on them would miss changes.
    CREATE TABLE sync_counters (
      owner_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
      version bigint NOT NULL DEFAULT 0
    );
    ALTER TABLE sync_counters ENABLE ROW LEVEL SECURITY;
    CREATE POLICY read_own ON sync_counters FOR SELECT USING (owner_id = (SELECT current_user_id()));
    CREATE POLICY update_own ON sync_counters FOR UPDATE USING (owner_id = (SELECT current_user_id()));

    CREATE FUNCTION start_sync_counter() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO sync_counters (owner_id) VALUES (NEW.id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER start_sync_counter AFTER INSERT ON profiles
      FOR EACH ROW EXECUTE FUNCTION start_sync_counter();

    -- The latest change to each thing that syncs. With deleted_at, it is a tombstone.
    CREATE TABLE sync_changes (
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('recipe', 'category', 'menu')),
      id uuid NOT NULL,
      version bigint NOT NULL,
      deleted_at timestamptz(3),
      last_revision integer NOT NULL DEFAULT 0,
      PRIMARY KEY (id, kind, owner_id),
      UNIQUE (owner_id, version)
    );
    ALTER TABLE sync_changes ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON sync_changes USING (owner_id = (SELECT current_user_id()));

    CREATE FUNCTION record_change(cook_id uuid, thing text, thing_id uuid, gone_at timestamptz)
    RETURNS void LANGUAGE plpgsql AS $$
    BEGIN
      WITH bumped AS (
        UPDATE sync_counters SET version = version + 1
        -- An account that is being deleted has nobody left to tell.
        WHERE owner_id = cook_id AND EXISTS (SELECT FROM profiles WHERE id = cook_id)
        RETURNING version)
      INSERT INTO sync_changes (owner_id, kind, id, version, deleted_at)
      SELECT cook_id, thing, thing_id, version, gone_at FROM bumped
      ON CONFLICT (id, kind, owner_id)
        DO UPDATE SET version = excluded.version, deleted_at = excluded.deleted_at;
    END $$;

    -- For a table with id and owner_id. The trigger's argument is the kind.
    CREATE FUNCTION sync_row() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
    BEGIN
      IF TG_OP = 'DELETE' THEN
        PERFORM record_change(OLD.owner_id, TG_ARGV[0], OLD.id, now());
      ELSE
        PERFORM record_change(NEW.owner_id, TG_ARGV[0], NEW.id, NULL);
      END IF;
      RETURN NULL;
    END $$;

    -- A cursor names one of these. A database restored from an earlier backup lacks it.
    CREATE TABLE sync_checkpoints (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      version bigint NOT NULL,
      expires_at timestamptz NOT NULL DEFAULT now() + interval '1 year',
      UNIQUE (owner_id, version)
    );
    CREATE INDEX ON sync_checkpoints (expires_at);
    ALTER TABLE sync_checkpoints ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON sync_checkpoints USING (owner_id = (SELECT current_user_id()));

    -- The ids of writes, so that a replayed one changes nothing.
    CREATE TABLE applied_writes (
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      id uuid NOT NULL,
      expires_at timestamptz NOT NULL DEFAULT now() + interval '1 year',
      PRIMARY KEY (owner_id, id)
    );
    CREATE INDEX ON applied_writes (expires_at);
    ALTER TABLE applied_writes ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own ON applied_writes USING (owner_id = (SELECT current_user_id()));
  `;
}
