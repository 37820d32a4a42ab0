import { AS_OWNER, SqlMigration } from './sql-migration';

const ME = '(SELECT current_user_id())';
const IS_PARTY = `${ME} IN (requester_id, addressee_id)`;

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
    CREATE POLICY read_own ON friendships FOR SELECT USING (${IS_PARTY});
    CREATE POLICY ask ON friendships FOR INSERT
      WITH CHECK (requester_id = ${ME} AND status = 'pending');
    CREATE POLICY ask_again_or_answer ON friendships FOR UPDATE USING (${IS_PARTY})
      WITH CHECK (${ME} = CASE status WHEN 'pending' THEN requester_id ELSE addressee_id END);
    -- A declined row stays, because it is what holds the next request back for a day.
    CREATE POLICY end_own ON friendships FOR DELETE USING (${IS_PARTY} AND status <> 'declined');

    -- A request can be answered, and a declined one made anew by either party. Nothing else.
    CREATE TRIGGER steps_are_fixed BEFORE UPDATE OF requester_id, addressee_id, status
    ON friendships FOR EACH ROW WHEN (NOT CASE OLD.status
      WHEN 'pending' THEN
        (NEW.requester_id, NEW.addressee_id) = (OLD.requester_id, OLD.addressee_id)
      WHEN 'declined' THEN NEW.status = 'pending'
        AND ARRAY[NEW.requester_id, NEW.addressee_id] @> ARRAY[OLD.requester_id, OLD.addressee_id]
      ELSE false END)
    EXECUTE FUNCTION refuse_update();

    -- The only way to find another cook: profiles can't be listed or searched.
    CREATE FUNCTION cook_named(exact_username text) RETURNS uuid
    LANGUAGE plpgsql STABLE ${AS_OWNER} AS $$
    BEGIN
      RETURN (
        SELECT id FROM profiles WHERE username = exact_username AND current_user_id() IS NOT NULL);
    END $$;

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
