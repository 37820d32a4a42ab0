import { SqlMigration } from './sql-migration';

export class Friendships1799400000003 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE friendships (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      requester_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      addressee_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined')),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      requested_at timestamptz(3) NOT NULL DEFAULT now(),
      CHECK (requester_id <> addressee_id)
    );
    CREATE UNIQUE INDEX friendships_pair_key ON friendships
      (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
    CREATE INDEX ON friendships (requester_id, addressee_id) INCLUDE (status);
    CREATE INDEX ON friendships (addressee_id, requester_id) INCLUDE (status);

    ALTER TABLE friendships ENABLE ROW LEVEL SECURITY;
    CREATE POLICY read_own ON friendships FOR SELECT
      USING ((SELECT current_user_id()) IN (requester_id, addressee_id));

    -- In PL/pgSQL, so that the policies that call it don't plan its query anew each time.
    CREATE FUNCTION friend_ids() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 50 AS $$
    BEGIN
      RETURN QUERY
        SELECT addressee_id FROM friendships
        WHERE requester_id = current_user_id() AND status = 'accepted'
        UNION ALL
        SELECT requester_id FROM friendships
        WHERE addressee_id = current_user_id() AND status = 'accepted';
    END $$;
  `;
}
