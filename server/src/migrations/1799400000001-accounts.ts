import { AS_OWNER, SqlMigration } from './sql-migration';

export class Accounts1799400000001 extends SqlMigration {
  protected readonly sql = `
    -- After a commit the setting is '', not null.
    CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
      RETURN nullif(current_setting('app.user_id', true), '')::uuid;

    -- For a trigger on columns that never change, which a policy can't express.
    CREATE FUNCTION refuse_update() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      RAISE insufficient_privilege USING MESSAGE = TG_NAME || ' on ' || TG_TABLE_NAME;
    END $$;

    CREATE TABLE accounts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      password_hash text NOT NULL,
      deletion_mark uuid NOT NULL DEFAULT gen_random_uuid()
    );
    ALTER TABLE accounts ENABLE ROW LEVEL SECURITY;
    CREATE POLICY read_own ON accounts FOR SELECT USING (id = (SELECT current_user_id()));
    CREATE POLICY delete_own ON accounts FOR DELETE USING (id = (SELECT current_user_id()));

    CREATE TABLE profiles (
      id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
      username text NOT NULL UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
      display_name text NOT NULL CHECK (length(display_name) BETWEEN 1 AND 60),
      avatar_id uuid,
      currency text NOT NULL DEFAULT 'EUR' CHECK (currency ~ '^[A-Z]{3}$'),
      diet text,
      avoid_foods text[] NOT NULL DEFAULT '{}',
      unit_system text NOT NULL DEFAULT 'asWritten'
        CHECK (unit_system IN ('asWritten', 'metric', 'us')),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    ALTER TABLE profiles ENABLE ROW LEVEL SECURITY;
    CREATE POLICY read_own ON profiles FOR SELECT USING (id = (SELECT current_user_id()));
    CREATE POLICY update_own ON profiles FOR UPDATE USING (id = (SELECT current_user_id()));

    -- All that one cook may see of another's profile.
    CREATE FUNCTION public_profile(cook_id uuid) RETURNS json
    LANGUAGE plpgsql STABLE STRICT ${AS_OWNER} AS $$
    BEGIN
      RETURN (
        SELECT json_build_object('id', id, 'username', username,
          'displayName', display_name, 'avatarUrl', '/media/' || avatar_id)
        FROM profiles WHERE id = cook_id AND current_user_id() IS NOT NULL);
    END $$;

    -- The tables from here on have no policy, so only the privileged path sees them.
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;

    CREATE FUNCTION session_is_live(session_id uuid) RETURNS boolean
    LANGUAGE plpgsql STRICT ${AS_OWNER} AS $$
    BEGIN
      RETURN EXISTS (
        SELECT FROM sessions
        WHERE id = session_id AND user_id = current_user_id() AND expires_at > now());
    END $$;

    CREATE TABLE refresh_tokens (
      hash text PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      generation integer NOT NULL
    );
    CREATE INDEX ON refresh_tokens (session_id);
    ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;

    CREATE TABLE reset_codes (
      user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
      hash text NOT NULL,
      tried_from text[] NOT NULL,
      expires_at timestamptz NOT NULL
    );
    ALTER TABLE reset_codes ENABLE ROW LEVEL SECURITY;

    CREATE TABLE known_networks (
      user_id uuid REFERENCES accounts ON DELETE CASCADE,
      hash text,
      expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days',
      PRIMARY KEY (user_id, hash)
    );
    ALTER TABLE known_networks ENABLE ROW LEVEL SECURITY;

    -- Tells a deleted account's phones to wipe it. A mark is random, and has no date or link beside it.
    CREATE TABLE deletion_marks (mark uuid PRIMARY KEY);
    ALTER TABLE deletion_marks ENABLE ROW LEVEL SECURITY;

    CREATE FUNCTION leave_deletion_mark() RETURNS trigger LANGUAGE plpgsql ${AS_OWNER} AS $$
    BEGIN
      INSERT INTO deletion_marks VALUES (OLD.deletion_mark) ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    -- Only the cook's own deletion counts: after an operator's slip, the phones may hold the last copy.
    CREATE TRIGGER leave_deletion_mark AFTER DELETE ON accounts
      FOR EACH ROW WHEN (OLD.id = current_user_id()) EXECUTE FUNCTION leave_deletion_mark();

    CREATE UNLOGGED TABLE rate_limits (
      key text PRIMARY KEY,
      hits integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;
  `;
}
