import { randomUUID } from 'node:crypto';
import { recipeWrite } from '../../test/cooks';
import { filesOf, picture, uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { Database } from '../database/database';
import { MediaStore } from './media-store';
import { MediaSweep } from './media.sweep';

let server, cook, store;
beforeAll(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
  store = server.app.get(MediaStore);
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

const uploadPhotos = count =>
  Promise.all(Array.from({ length: count }, () => uploadPhoto(cook)));

async function sweepAfter(days) {
  await server.sql(
    `UPDATE media SET unused_since = unused_since - $1 * interval '1 day'`,
    [days],
  );
  await server.app.get(MediaSweep).discardAbandoned();
  await server.app.get(MediaSweep).eraseDiscarded();
}

/** Saves twice on the same base, so that the first of the two is kept as a lost version. */
async function saveWithLostVersion(lost, current) {
  const { id, revision: baseRevision } = await cook.saveRecipe();
  await cook.saveRecipe({ id, baseRevision, ...lost });
  return cook.saveRecipe({ id, baseRevision, ...current });
}

test("a recipe takes its photo, its scan and its lost versions' along", async () => {
  const [photo, scan, earlier] = await uploadPhotos(3);
  const { id } = await saveWithLostVersion(
    { photoUrl: earlier.url },
    { photoUrl: photo.url, sourceImageUrl: scan.url },
  );
  expect(await filesOf(server, photo, scan, earlier)).toHaveLength(6);

  await cook.delete(`/recipes/${id}`).expect(204);

  expect(await filesOf(server, photo, scan, earlier)).toEqual([]);
  await cook.get(photo.url).expect(404);
});

test('a photo on two recipes goes with the second', async () => {
  const photo = await uploadPhoto(cook);
  const first = await cook.saveRecipe({ photoUrl: photo.url });
  const second = await cook.saveRecipe({ sourceImageUrl: photo.url });

  await cook.delete(`/recipes/${first.id}`).expect(204);
  await cook.get(photo.url).expect(200);
  await cook.delete(`/recipes/${second.id}`).expect(204);
  expect(await filesOf(server, photo)).toEqual([]);
});

test('an upload waits 30 days for its recipe, then the phone is told to send it again', async () => {
  const [claimed, abandoned] = await uploadPhotos(2);

  await sweepAfter(29);
  await cook.saveRecipe({ photoUrl: claimed.url });
  await sweepAfter(2);

  await cook.get(claimed.url).expect(200);
  expect(await filesOf(server, abandoned)).toEqual([]);
  const late = await cook
    .put(`/recipes/${randomUUID()}`)
    .send(recipeWrite({ photoUrl: abandoned.url }));
  expect(late.body.code).toBe('media_missing');
});

test('the sweep spares every photo that something names', async () => {
  const photos = await uploadPhotos(5);
  const [photo, scan, lostPhoto, lostScan, avatar] = photos.map(
    ({ url }) => url,
  );
  await saveWithLostVersion(
    { photoUrl: lostPhoto, sourceImageUrl: lostScan },
    { photoUrl: photo, sourceImageUrl: scan },
  );
  await cook.patch('/me').send({ avatarUrl: avatar }).expect(200);

  await sweepAfter(400);
  await sweepAfter(400);

  expect(await filesOf(server, ...photos)).toHaveLength(10);
});

test('a replaced photo gets its 30 days from the replacement, not from the upload', async () => {
  const photo = await uploadPhoto(cook);
  const { id } = await cook.saveRecipe({ photoUrl: photo.url });
  await sweepAfter(400);

  await cook.saveRecipe({ id, photoUrl: null });
  await sweepAfter(1);
  await sweepAfter(29);
  await cook.get(photo.url).expect(200);

  await sweepAfter(2);
  expect(await filesOf(server, photo)).toEqual([]);
});

test('an instance leaves the sweep to another that is running it', async () => {
  const photo = await uploadPhoto(cook);
  let finish, running;
  await new Promise(started => {
    running = server.app.get(Database).sweep('abandoned media', () => {
      started();
      return new Promise(resolve => (finish = resolve));
    });
  });

  await sweepAfter(31);
  finish();
  await running;

  await cook.get(photo.url).expect(200);
});

describe('while the store is away', () => {
  const failOnce = method =>
    jest.spyOn(store, method).mockRejectedValueOnce(new Error('No answer'));

  test('a deletion succeeds, and the sweep removes the files later', async () => {
    const photo = await uploadPhoto(cook);
    const { id } = await cook.saveRecipe({ photoUrl: photo.url });
    failOnce('remove');

    await cook.delete(`/recipes/${id}`).expect(204);
    await cook.get(photo.url).expect(404);
    expect(await filesOf(server, photo)).toHaveLength(2);

    await sweepAfter(0);
    expect(await filesOf(server, photo)).toEqual([]);
    expect(await server.sql('SELECT FROM discarded_media')).toEqual([]);
  });

  test('uploads and reads answer 503, so that the phone tries again', async () => {
    const photo = await uploadPhoto(cook);
    failOnce('read');
    failOnce('write');

    await cook.get(photo.url).expect(503);
    await cook
      .post('/media')
      .attach('file', await picture().png().toBuffer(), 'pie.png')
      .expect(503);
  });
});

test('an upload that crosses the deletion of its account leaves no file', async () => {
  const write = store.write.bind(store);
  let deleted, id;
  jest.spyOn(store, 'write').mockImplementation(async (name, bytes) => {
    [id] = name.split('.');
    await (deleted ??= cook.delete('/me').expect(204));
    await write(name, bytes);
  });

  await expect(uploadPhoto(cook)).rejects.toThrow('401');
  expect(await filesOf(server, { id })).toEqual([]);
});
