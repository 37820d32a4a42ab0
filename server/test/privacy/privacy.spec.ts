import { Client } from 'pg';
import { StandInModel } from '../../../dev/model/stand-in-model';
import { connectionUrl } from '../../src/database/connection-url';
import { SqlState, sqlStateOf } from '../../src/database/database-errors';
import { MediaStore } from '../../src/media/media-store';
import { startSite } from '../loopback-site';
import { startTestServer } from '../test-server';
import { FORBIDDEN_WRITES } from './forbidden-writes';
import { ROUTES } from './routes';
import { ANYONE, FRIENDS, SECRET, setScene, SHARED, withIds } from './scene';
import { tablesOf, takeSnapshot } from './snapshot';
import { TABLES } from './tables';
import { FILES, tryRoute } from './try-route';
import { policiesAllow } from './try-statement';

const model = new StandInModel({ tokensPerSecond: Infinity });
const prompts = jest.spyOn(model, 'write');

let server, site, client, snapshot, cooks, ids;
beforeAll(async () => {
  server = await startTestServer({ model });
  site = await startSite(async ({ url }, response) =>
    response.end(await FILES[url.slice(1)]()),
  );
  // The rows come back after each call, so their files must stay.
  jest.spyOn(server.app.get(MediaStore), 'remove').mockResolvedValue();

  const scene = await setScene(server);
  cooks = scene.cooks;
  ids = { ...scene.ids, site: site.url };
  client = new Client(connectionUrl(server.database.url));
  await client.connect();
  await client.query('INSERT INTO discarded_media VALUES (gen_random_uuid())');
  snapshot = await takeSnapshot(client);
});
afterAll(async () => {
  await client.end();
  await Promise.all([server.close(), site.close()]);
});

/** What must reach neither this viewer nor the model when it works for them. */
function keptFrom(viewer) {
  const { hidden, hiddenPhoto, scan, lostPhoto, category } = ids;
  return [
    ...(viewer === 'owner'
      ? []
      : [SECRET, hidden, hiddenPhoto, scan, lostPhoto, category]),
    ...(FRIENDS.includes(viewer) ? [] : [SHARED, ids.sharedPhoto]),
    ...Object.values(cooks)
      .filter(cook => cook !== cooks[viewer])
      .map(cook => cook.email),
  ];
}

describe('over HTTP', () => {
  test('the table has every route', () => {
    const { router } = server.app.getHttpAdapter().getInstance();
    const served = router.stack
      .filter(({ route }) => route && !route.path.includes('*'))
      .map(
        ({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`,
      );
    const isListed = route => {
      const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
      return ROUTES.some(([call]) => pattern.test(call));
    };

    expect(served).toContain('GET /media/:id');
    expect(served.filter(route => !isListed(route))).toEqual([]);
  });

  const cases = ROUTES.map(([call, allowed, details]) => ({
    call,
    allowed,
    ...details,
  }));
  test.each(cases)(
    '$call',
    async ({
      call,
      allowed,
      refusal = 404,
      listedFor,
      touches,
      ...details
    }) => {
      for (const viewer of ANYONE) {
        prompts.mockClear();
        const { status, text } = await tryRoute(
          cooks[viewer] ?? server.signedOut,
          call,
          details,
          ids,
        );
        const seen = text + JSON.stringify(prompts.mock.calls);
        const { added, removed } = await snapshot.restore();

        const isAllowed = allowed.includes(viewer);
        const needsSignIn = viewer === 'signed_out' && allowed.length > 0;
        const isHarmToOwner = ({ table, row }) =>
          viewer !== 'owner' &&
          row.includes(ids.owner) &&
          table !== touches &&
          !table.startsWith('sync_');

        expect({
          viewer,
          answer: status < 300 ? 'success' : status,
          leaks: keptFrom(viewer).filter(secret => seen.includes(secret)),
          listed: listedFor && seen.includes(SHARED),
          harm: isAllowed
            ? removed.filter(isHarmToOwner)
            : [...added, ...removed],
        }).toEqual({
          viewer,
          answer: isAllowed ? 'success' : needsSignIn ? 401 : refusal,
          leaks: [],
          listed: listedFor?.includes(viewer),
          harm: [],
        });
      }
    },
  );
});

describe("in SQL under the app's role", () => {
  let tables, role;
  beforeAll(async () => {
    tables = await tablesOf(client);
    [{ role }] = await server.sqlAs(ids.owner, 'SELECT current_user AS role');
  });

  test('the table has every table', () => {
    expect(Object.keys(TABLES).sort()).toEqual(
      tables.map(({ name }) => name).sort(),
    );
  });

  describe.each(Object.entries(TABLES))('%s', (name, { change, rows }) => {
    test.each(Object.entries(rows))('where %s', async (where, access) => {
      const attempt = {
        table: tables.find(table => table.name === name),
        where: withIds(where, ids),
        change: withIds(change, ids),
        role,
      };
      const found = { select: [], insert: [], update: [], delete: [] };
      for (const [action, allowed] of Object.entries(found)) {
        for (const viewer of ANYONE) {
          const userId = cooks[viewer]?.id ?? '';
          if (await policiesAllow(client, action, { ...attempt, userId }))
            allowed.push(viewer);
        }
      }
      expect(found).toEqual(access);
    });
  });

  describe.each(Object.entries(FORBIDDEN_WRITES))(
    'the %s',
    (viewer, writes) => {
      afterEach(() => snapshot.restore());

      test.each(Object.entries(writes))("can't %s", async (_, sql) => {
        const outcome = await server
          .sqlAs(cooks[viewer].id, withIds(sql, ids))
          .catch(sqlStateOf);
        expect([SqlState.refusedByPolicy, SqlState.missingReference]).toContain(
          outcome,
        );
      });
    },
  );

  test('only these functions read past the policies for a caller', async () => {
    const { rows } = await client.query(
      `SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
       AND prosecdef AND prorettype <> 'trigger'::regtype ORDER BY proname`,
    );
    expect(rows.map(({ proname }) => proname)).toEqual([
      'cook_named',
      'lock_sync_counters',
      'public_profile',
      'session_is_live',
    ]);
  });

  test('a username gives a name and an avatar, and only to a signed-in cook', async () => {
    const lookUp = userId =>
      server.sqlAs(
        userId,
        `SELECT cook_named('owner') AS id, public_profile($1) AS profile`,
        [ids.owner],
      );
    const profile = {
      id: ids.owner,
      username: 'owner',
      displayName: 'owner',
      avatarUrl: `/media/${ids.avatar}`,
    };

    expect(await lookUp(ids.stranger)).toEqual([{ id: ids.owner, profile }]);
    expect(await lookUp('')).toEqual([{ id: null, profile: null }]);
  });
});
