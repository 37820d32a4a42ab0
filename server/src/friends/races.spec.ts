import { withClient } from '../../test/postgres';
import { startTestServer } from '../../test/test-server';

const HOLD_DELETIONS_HALF_WAY = 'LOCK TABLE comments IN SHARE MODE';

let server, friend, owner, statuses;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const cooks = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  // Writers lock cooks in the order of their ids.
  [friend, owner] = cooks.sort((a, b) => (a.id < b.id ? -1 : 1));
  await server.befriend(friend, owner);
  statuses = [];
});
afterAll(() => server.close());

const share = async cook =>
  (await cook.saveRecipe({ visibility: 'public' })).id;

/** Runs `work` while a transaction that ran `sql` is yet to commit. */
const during = (sql, work) =>
  withClient(server.database.url, async client => {
    await client.query(`BEGIN; ${sql}`);
    await work();
    await client.query('COMMIT');
  });

/** Until the statements that wait for a lock begin with these words. */
async function untilWaiting(...verbs) {
  const waiting = await server.sql(
    `SELECT split_part(query, ' ', 1) AS verb FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' ORDER BY verb`,
  );
  if (waiting.map(({ verb }) => verb).join() !== verbs.join())
    await untilWaiting(...verbs);
}

const start = call => statuses.push(call.then(({ status }) => status));

test('a recipe is deleted while a friend copies it and rates another', async () => {
  const [pie, stew] = [await share(owner), await share(owner)];
  const copyPie = `SELECT FROM sync_counters FOR UPDATE;
    INSERT INTO recipes (owner_id, title, servings, copied_from_id)
    VALUES ('${friend.id}', 'Pie', 4, '${pie}')`;

  await during(HOLD_DELETIONS_HALF_WAY, async () => {
    await during(copyPie, () => {
      start(owner.delete(`/recipes/${pie}`));
      return untilWaiting('SELECT');
    });
    await untilWaiting('DELETE');
    start(friend.put(`/recipes/${stew}/rating`).send({ stars: 5 }));
    await untilWaiting('DELETE', 'SELECT');
  });

  expect(await Promise.all(statuses)).toEqual([204, 200]);
});

test('friends who only commented on each other take turns to leave', async () => {
  for (const id of [await share(owner), await share(friend)]) {
    for (const cook of [owner, friend])
      await cook.post(`/recipes/${id}/comments`).send({ text: 'Yum' });
  }

  await during(HOLD_DELETIONS_HALF_WAY, () => {
    start(owner.delete('/me'));
    start(friend.delete('/me'));
    return untilWaiting('DELETE', 'SELECT');
  });

  expect(await Promise.all(statuses)).toEqual([204, 204]);
});
