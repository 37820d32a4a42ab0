import { readdir } from 'node:fs/promises';
import { DeleteAccountService } from '../../src/account/delete-account.service';
import { allPages } from '../all-pages';
import { filesOf, uploadPhoto } from '../pictures';
import { withClient } from '../postgres';
import { startTestServer } from '../test-server';
import { react, SECRET, setScene } from './scene';
import { tablesOf } from './snapshot';

let server, owner, friend, ids, copy, photo, friendsOwn, syncCursor;
let traces, tablesBefore, filesBefore;

/** The tables in which any column of any row holds a trace of the owner. */
const tablesWithTraces = () =>
  withClient(server.database.url, async client => {
    const scans = (await tablesOf(client)).map(
      ({ name }) =>
        `SELECT '${name}' AS name FROM ${name} WHERE ${name}::text ~* $1`,
    );
    const { rows } = await client.query(scans.join(' UNION '), [
      traces.join('|'),
    ]);
    return rows.map(({ name }) => name);
  });

const storedFiles = async () =>
  (await readdir(server.mediaDir, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(({ name }) => name);

beforeAll(async () => {
  server = await startTestServer();
  ({
    ids,
    cooks: { owner, friend },
  } = await setScene(server));
  copy = (await friend.post(`/recipes/${ids.shared}/copy`).expect(201)).body;
  photo = (await friend.get(copy.photoUrl).expect(200)).body;
  friendsOwn = await friend.saveRecipe({ visibility: 'public' });
  await react(owner, friendsOwn.id, SECRET);
  await owner.post(`/recipes/${friendsOwn.id}/copy`).expect(201);
  syncCursor = (await friend.get('/sync')).body.cursor;

  const { friend: _friend, stranger: _stranger, ...ownersIds } = ids;
  traces = [SECRET, owner.email, owner.username, ...Object.values(ownersIds)];
  tablesBefore = await tablesWithTraces();
  filesBefore = await storedFiles();
  await owner.delete('/me').expect(204);
});
afterAll(() => server.close());

describe('once an account is deleted', () => {
  test('no table holds anything of it', async () => {
    expect(tablesBefore.length).toBeGreaterThan(20);
    expect(await tablesWithTraces()).toEqual([]);
  });

  test("the media store holds only the photo of the friend's copy", async () => {
    const ofCopy = expect.stringContaining(copy.photoUrl.split('/').pop());

    expect(filesBefore).toHaveLength(14);
    expect(await storedFiles()).toEqual([ofCopy, ofCopy]);
  });

  test('its tokens and its password stop working', async () => {
    const { email, password, refreshToken } = owner;

    for (const path of ['/me', '/feed', '/profiles/friend', copy.photoUrl]) {
      await owner.get(path).expect(401);
    }
    await server.signedOut
      .post('/auth/refresh')
      .send({ refreshToken })
      .expect(401);
    await server.signedOut
      .post('/auth/login')
      .send({ email, password })
      .expect(401);
  });

  test('only its own phones can find that out', async () => {
    const ask = deletionMark =>
      server.signedOut.post('/auth/deleted').send({ deletionMark });

    await ask(owner.deletionMark).expect(200, { deleted: true });
    await ask(owner.id).expect(200, { deleted: false });
    await ask(friend.deletionMark).expect(200, { deleted: false });
  });

  test("the friend's copy keeps its content and its photo", async () => {
    await friend
      .get(`/recipes/${copy.id}`)
      .expect(200, { ...copy, copiedFromId: null });
    await friend.get(copy.photoUrl).expect(200, photo);
  });

  test("the friend's lists load without it", async () => {
    for (const list of [
      '/feed',
      '/feed/favorites',
      `/recipes/${friendsOwn.id}/comments`,
    ]) {
      expect(await allPages(friend, list)).toEqual([]);
    }
    expect(await allPages(friend, '/friendships')).toMatchObject([
      { cook: { username: 'stranger' } },
    ]);
    await friend.get('/profiles/owner').expect(404);
  });

  test("the friend's phone hears that a rating and an origin are gone", async () => {
    const { body } = await friend.get('/sync').query({ cursor: syncCursor });

    expect(body.recipes).toHaveLength(2);
    expect(body.recipes).toContainEqual(friendsOwn);
    expect(body.recipes).toContainEqual({ ...copy, copiedFromId: null });
  });
});

test('friends who rated and copied each other can all leave at the same instant', async () => {
  const cooks = await Promise.all(['Ana', 'Ben', 'Cem'].map(server.signUp));
  for (const [index, cook] of cooks.entries()) {
    for (const earlier of cooks.slice(0, index))
      await server.befriend(cook, earlier);
  }
  for (const cook of cooks) {
    const { id } = await cook.saveRecipe({ visibility: 'public' });
    for (const reader of cooks) {
      await react(reader, id, 'Lovely');
      await reader.post(`/recipes/${id}/copy`).expect(201);
    }
  }

  await Promise.all(cooks.map(cook => cook.delete('/me').expect(204)));
});

test('a slow deletion keeps the line alive, and is finished even if the phone hangs up', async () => {
  const cook = await server.signUp();
  const upload = await uploadPhoto(cook);
  const deleting = jest.spyOn(server.app.get(DeleteAccountService), 'delete');

  await withClient(server.database.url, async blocker => {
    await blocker.query('BEGIN; LOCK TABLE recipes');
    const { body } = await fetch(`${server.url}/me`, {
      method: 'DELETE',
      headers: {
        accept: 'text/event-stream',
        authorization: `Bearer ${cook.accessToken}`,
      },
    });
    const events = body.pipeThrough(new TextDecoderStream()).getReader();
    expect((await events.read()).value).toContain('event: heartbeat');
    await events.cancel();
  });
  await deleting.mock.results[0].value;

  await cook.get('/me').expect(401);
  expect(await filesOf(server, upload)).toEqual([]);
});
