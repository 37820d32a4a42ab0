import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { MediaStore } from '../media/media-store';

let server, ana, ben, pie;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  await server.befriend(ana, ben);
});
beforeEach(async () => {
  await server.sql('DELETE FROM recipes; DELETE FROM media');
  const { body: baking } = await ana
    .put(`/categories/${randomUUID()}`)
    .send({ name: 'Baking' });
  pie = await ana.saveRecipe({
    title: 'Plum pie',
    tips: 'Chill the dough.',
    ingredients: [
      { quantity: 6, quantityMax: 8, name: 'plums', section: 'Filling' },
    ],
    visibility: 'public',
    sourceType: 'scan',
    categoryIds: [baking.id],
    photoUrl: (await uploadPhoto(ana)).url,
    sourceImageUrl: (await uploadPhoto(ana)).url,
  });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

const saveCopy = async body =>
  (await ben.post(`/recipes/${pie.id}/copy`).send(body).expect(201)).body;
const read = async (cook, { id }) =>
  (await cook.get(`/recipes/${id}`).expect(200)).body;
const bensPhotos = () =>
  server.sql('SELECT id FROM media WHERE owner_id = $1', [ben.id]);

test('a copy is private, has all the content, and lacks the scan and the categories', async () => {
  const { title, tips, servings, ingredients, steps } = pie;

  expect(await saveCopy()).toMatchObject({
    ...{ title, tips, servings, ingredients, steps },
    ownerId: ben.id,
    visibility: 'private',
    sourceType: 'copy',
    copiedFromId: pie.id,
    sourceImageUrl: null,
    categoryIds: [],
  });
});

test('editing the copy and deleting the original leave each other alone', async () => {
  const { body: photo } = await ana.get(pie.photoUrl).expect(200);
  const copy = await saveCopy();

  const edited = await ben.saveRecipe({
    ...copy,
    baseRevision: copy.revision,
    ingredients: [{ name: 'apricots' }],
  });
  expect(await read(ana, pie)).toEqual(pie);

  await ana.delete(`/recipes/${pie.id}`).expect(204);
  expect(await read(ben, copy)).toEqual({ ...edited, copiedFromId: null });
  await ben.get(copy.photoUrl).expect(200, photo);
});

test("the original's owner can read neither the copy nor its photo", async () => {
  const copy = await saveCopy();

  await ana.get(`/recipes/${copy.id}`).expect(404);
  await ana.get(copy.photoUrl).expect(404);
});

test('the link to the origin shows only while the origin may be read', async () => {
  const copy = await saveCopy();
  const make = visibility =>
    ana.put(`/recipes/${pie.id}/visibility`).send({ visibility });

  await make('private');
  expect((await read(ben, copy)).copiedFromId).toBeNull();
  await make('public');
  expect((await read(ben, copy)).copiedFromId).toBe(pie.id);
});

test('asking again after a lost reply copies once', async () => {
  const id = randomUUID();
  const copy = await saveCopy({ id });

  expect(await saveCopy({ id })).toEqual(copy);
  expect((await ben.get('/sync')).body.recipes).toEqual([copy]);
});

test('asking again while the first try is under way copies once', async () => {
  const id = randomUUID();
  const [copy, again] = await Promise.all([saveCopy({ id }), saveCopy({ id })]);

  expect(again).toEqual(copy);
  expect(await bensPhotos()).toHaveLength(1);
  await ben.get(copy.photoUrl).expect(200);
});

test('a recipe that is hidden while its photo is being copied leaves the friend nothing', async () => {
  jest
    .spyOn(server.app.get(MediaStore), 'write')
    .mockImplementationOnce(() =>
      ana.put(`/recipes/${pie.id}/visibility`).send({ visibility: 'private' }),
    );

  await ben.post(`/recipes/${pie.id}/copy`).expect(404);

  expect(await bensPhotos()).toEqual([]);
  expect((await ben.get('/recipes')).body.items).toEqual([]);
});
