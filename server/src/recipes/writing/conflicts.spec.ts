import { randomUUID } from 'node:crypto';
import { apiClient, recipeWrite } from '../../../test/cooks';
import { startTestServer } from '../../../test/test-server';

let server, cook, original, path;
beforeAll(async () => {
  server = await startTestServer();
  cook = await server.signUp();
});
beforeEach(async () => {
  original = await cook.saveRecipe({ title: 'Original', updatedAt: at(10) });
  path = `/recipes/${original.id}`;
});
afterAll(() => server.close());

const at = hour => new Date(Date.UTC(2025, 0, 1, hour)).toISOString();
const edit = (title, hour, fields = {}) =>
  cook.saveRecipe({
    id: original.id,
    title,
    updatedAt: at(hour),
    baseRevision: 1,
    ...fields,
  });
const stored = async () => (await cook.get(path).expect(200)).body;
const setVisibility = async (visibility, fields = {}) =>
  (
    await cook
      .put(`${path}/visibility`)
      .send({ visibility, ...fields })
      .expect(200)
  ).body;
const versions = ({ title, lostVersions }) => [
  title,
  ...lostVersions.map(({ draft }) => draft.title),
];

describe('two edits of one version', () => {
  test.each([
    ['in order', [11, 12]],
    ['out of order', [12, 11]],
  ])('the later wins and the other is kept, arriving %s', async (_, hours) => {
    for (const hour of hours) await edit(`At ${hour}`, hour);

    const recipe = await stored();
    expect(versions(recipe)).toEqual(['At 12', 'At 11']);
    expect(recipe.lostVersions[0].updatedAt).toBe(at(11));
  });

  test('the lost version can be restored and dismissed', async () => {
    await edit('Original', 11, { steps: [{ text: 'A new step' }] });
    const {
      revision,
      lostVersions: [lost],
    } = await edit('Original', 12, { tips: 'A tip' });

    await edit('Original', 13, { ...lost.draft, baseRevision: revision });
    await cook.delete(`${path}/lost-versions/${lost.id}`).expect(204);

    expect(await stored()).toMatchObject({
      steps: [{ text: 'A new step' }],
      tips: null,
      lostVersions: [],
    });
  });

  test('the same edit twice is no conflict', async () => {
    await edit('Same', 11);
    expect(await edit('Same', 12)).toMatchObject({
      revision: 2,
      lostVersions: [],
    });
  });

  test('a loser that is sent again is kept once', async () => {
    await edit('Winner', 12);
    await edit('Loser', 11);
    expect(versions(await edit('Loser', 11))).toEqual(['Winner', 'Loser']);
  });

  test('a friend sees no lost versions', async () => {
    const friend = await server.signUp();
    await server.befriend(cook, friend);
    await edit('Secret', 11);
    await edit('Shown', 12);
    await setVisibility('public');

    expect(versions((await friend.get(path)).body)).toEqual(['Shown']);
  });
});

describe('a named base write', () => {
  test('lets a phone queue edits without knowing their revisions', async () => {
    const writeId = randomUUID();
    await edit('First', 11, { writeId, baseWriteId: original.lastWriteId });

    expect(
      versions(await edit('Second', 12, { baseWriteId: writeId })),
    ).toEqual(['Second']);
  });

  test('is stale if it lost', async () => {
    const writeId = randomUUID();
    await edit('Other phone', 12);
    await edit('First', 11, { writeId, baseWriteId: original.lastWriteId });

    expect(
      versions(
        await edit('Second', 13, { baseWriteId: writeId, baseRevision: 2 }),
      ),
    ).toEqual(['Second', 'Other phone', 'First']);
  });
});

describe('a save without a base', () => {
  const plainEdit = (title, hour, fields = {}) =>
    edit(title, hour, { baseRevision: undefined, ...fields });
  const sendBack = async (recipe, title, hour) =>
    (
      await cook
        .put(path)
        .send({ ...recipe, title, updatedAt: at(hour) })
        .expect(200)
    ).body;

  test('loses if it is older, and is kept', async () => {
    expect(versions(await plainEdit('Older', 9))).toEqual([
      'Original',
      'Older',
    ]);
  });

  test("keeps the phone's edit that it replaces, and none of its own", async () => {
    await plainEdit('First', 11);
    await edit('Phone', 12, { baseRevision: 2 });
    await plainEdit('Second', 13, { writeId: randomUUID() });

    expect(versions(await plainEdit('Third', 14))).toEqual(['Third', 'Phone']);
  });

  test('keeps what another sign-in saved without a base', async () => {
    const { email, password } = cook;
    const { body } = await server.signedOut
      .post('/auth/login')
      .send({ email, password });
    await apiClient(server.url, body.accessToken)
      .put(path)
      .send(recipeWrite({ title: 'Other', updatedAt: at(11) }))
      .expect(200);

    expect(versions(await plainEdit('Mine', 12))).toEqual(['Mine', 'Other']);
  });

  test('is no conflict with the version that it brought back from deletion', async () => {
    await cook
      .delete(path)
      .query({ deletedAt: at(11) })
      .expect(204);
    await plainEdit('Back', 12);

    expect(versions(await plainEdit('Edited', 13))).toEqual(['Edited']);
  });

  describe('that sends back a recipe as it was read', () => {
    test('is no conflict with that version', async () => {
      const read = await edit('Phone', 11);
      expect(versions(await sendBack(read, 'Mine', 12))).toEqual(['Mine']);
    });

    test('keeps an edit made since', async () => {
      const read = await edit('Phone', 11);
      await edit('Unseen', 12, { baseRevision: 2 });
      expect(versions(await sendBack(read, 'Mine', 13))).toEqual([
        'Mine',
        'Unseen',
      ]);
    });

    test('still loses if it is older', async () => {
      expect(versions(await sendBack(original, 'Older', 9))).toEqual([
        'Original',
        'Older',
      ]);
    });
  });
});

test('a replayed write changes nothing', async () => {
  const writeId = randomUUID();
  const inFuture = { writeId, updatedAt: '2999-01-01T00:00:00Z' };
  await edit('First', 11, inFuture);
  const second = await edit('Second', 12, { baseRevision: 2 });

  expect(await edit('First', 11, inFuture)).toEqual(second);
});

describe('a replay without a writeId', () => {
  test.each([at(11), '2999-01-01T00:00:00Z'])(
    'of an edit dated %s changes nothing',
    async updatedAt => {
      await edit('First', 11, { updatedAt });
      const second = await edit('Second', 12, { baseRevision: 2 });

      expect(await edit('First', 11, { updatedAt })).toEqual(second);
    },
  );

  test("of the first save doesn't undo a slow clock's edit", async () => {
    await edit('Slow', 1);
    await edit('Original', 10, { baseRevision: undefined });
    expect((await stored()).title).toBe('Slow');
  });

  test("doesn't publish a recipe that came back from deletion", async () => {
    await cook
      .delete(path)
      .query({ deletedAt: at(11) })
      .expect(204);
    const fields = { visibility: 'public', baseRevision: undefined };
    const back = await edit('Back', 12, fields);

    expect(await edit('Back', 12, fields)).toEqual(back);
  });
});

test('one write sent many times at once is applied once', async () => {
  const writeId = randomUUID();
  await Promise.all([1, 2, 3, 4].map(() => edit('Once', 11, { writeId })));
  expect(await stored()).toMatchObject({ revision: 2, lostVersions: [] });
});

describe('a wrong clock', () => {
  test("that is slow doesn't lose its own edit", async () => {
    expect(versions(await edit('Slow', 1))).toEqual(['Slow']);
  });

  test("that is fast doesn't win for ever", async () => {
    await edit('Fast', 0, { updatedAt: '2999-01-01T00:00:00Z' });
    const recipe = await edit('Right', 0, {
      updatedAt: new Date().toISOString(),
    });
    expect(versions(recipe)).toEqual(['Right', 'Fast']);
  });
});

describe('visibility', () => {
  test('a current edit can publish, and one that is silent changes nothing', async () => {
    await edit('Shared', 11, { visibility: 'public' });
    expect(await edit('Still', 12, { baseRevision: 2 })).toMatchObject({
      visibility: 'public',
    });
  });

  test("a stale edit wins but can't publish", async () => {
    await edit('Other phone', 11);
    expect(await edit('Stale', 12, { visibility: 'public' })).toMatchObject({
      title: 'Stale',
      visibility: 'private',
    });
  });

  test.each([2, undefined])(
    "an edit from before a hiding doesn't undo it (base %s)",
    async baseRevision => {
      await setVisibility('public');
      await setVisibility('private');

      expect(
        await edit('Edited', 11, { baseRevision, visibility: 'public' }),
      ).toMatchObject({
        title: 'Edited',
        visibility: 'private',
        lostVersions: [],
      });
    },
  );

  test("a publishing that waited offline doesn't undo a later hiding", async () => {
    await setVisibility('public', { updatedAt: at(12) });
    const { revision } = await setVisibility('private', { updatedAt: at(13) });

    const late = await setVisibility('public', {
      updatedAt: at(11),
      baseRevision: 1,
    });
    const informed = await setVisibility('public', {
      updatedAt: at(11),
      baseRevision: revision,
    });
    expect([late.visibility, informed.visibility]).toEqual([
      'private',
      'public',
    ]);
  });

  test("a publishing between two phones' hidings loses to the second", async () => {
    await setVisibility('public', { updatedAt: at(10) });
    await setVisibility('private', { updatedAt: at(11) });
    await setVisibility('private', { updatedAt: at(13) });
    expect(await setVisibility('public', { updatedAt: at(12) })).toMatchObject({
      visibility: 'private',
    });
  });

  test('a replayed publishing changes nothing', async () => {
    const writeId = randomUUID();
    await setVisibility('public', { writeId });
    await setVisibility('private');
    expect(await setVisibility('public', { writeId })).toMatchObject({
      visibility: 'private',
    });
  });
});

describe('a deletion', () => {
  const remove = (hour, query = {}) =>
    cook
      .delete(path)
      .query({ deletedAt: at(hour), baseRevision: 1, ...query })
      .expect(204);
  const tryEdit = hour =>
    cook.put(path).send(recipeWrite({ updatedAt: at(hour), baseRevision: 1 }));

  test('beats an earlier edit', async () => {
    await remove(12);
    expect((await tryEdit(11)).body).toMatchObject({
      statusCode: 410,
      code: 'recipe_deleted',
    });
    await cook.get(path).expect(404);
  });

  test('is undone by a later edit, as private, and its replay changes nothing', async () => {
    const writeId = randomUUID();
    await remove(12, { writeId });
    await edit('Back', 13, { visibility: 'public' });
    await setVisibility('public', { updatedAt: at(11) });
    await remove(14, { writeId });

    expect(await stored()).toMatchObject({
      title: 'Back',
      visibility: 'private',
      revision: 2,
    });
  });

  test('loses to a later edit that arrived first', async () => {
    await edit('Later', 13);
    await remove(12);
    expect((await stored()).title).toBe('Later');
  });

  test('by a second phone beats an edit made between the two', async () => {
    await remove(11);
    await remove(13);
    await tryEdit(12).expect(410);
  });
});
