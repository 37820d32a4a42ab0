import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import type { TestPhone } from '../../test/device/TestPhone';

const fixture = phonesFixture();

async function tidyAfterRestart(phone: TestPhone) {
  await phone.restart();
  await phone.account.photoCache.catchUp();
}

test('a photo taken offline is uploaded once, before its recipe, and still shows offline', async () => {
  const { a } = await fixture.twoPhones();
  const id = await a.add({ photoUrl: await a.takePhoto() });
  await a.edit(id, { title: 'Edited before it was sent' });
  await tidyAfterRestart(a);
  a.network.treat('PUT', 'dropReply', 1);
  await syncInTurn(a, a);

  const { photoUrl } = await a.recipe(id);
  expect(photoUrl).toMatch(/^\/media\//);
  expect(a.network.count('POST /media')).toBe(1);

  a.network.treat('', 'dropRequest');
  await tidyAfterRestart(a);
  expect(await a.account.photoCache.uri(photoUrl, 'full')).toMatch('file:');
});

test('another phone fetches thumbnails ahead, and lets them go with their recipe', async () => {
  const { a, b, id } = await fixture.twoPhones();
  await a.edit(id, { photoUrl: await a.takePhoto() });
  await syncInTurn(a, b);
  await b.account.photoCache.catchUp();
  const { photoUrl } = await b.recipe(id);
  expect(await b.account.photoCache.storedUri(photoUrl, 'thumb')).toMatch(
    'file:',
  );

  await a.account.recipes.remove(id);
  await syncInTurn(a, b);
  for (const phone of [a, b]) {
    await tidyAfterRestart(phone);
    expect(phone.device.disk.size).toBe(0);
    expect(phone.device.contents()).not.toContain(photoUrl);
  }
});

test('a draft keeps its photo, and an abandoned photo goes', async () => {
  const phone = await fixture.phone();
  const photoUrl = await phone.takePhoto();
  await phone.takePhoto();
  await phone.account.photoCache.catchUp();
  expect(phone.device.disk.size).toBe(2);

  await phone.account.shelves.open('drafts').put('one', { form: { photoUrl } });
  await tidyAfterRestart(phone);
  expect(phone.device.disk.size).toBe(1);
  expect(await phone.account.photoCache.uri(photoUrl, 'thumb')).toMatch(
    'file:',
  );
});

test('only the photo that the server swept is uploaded again', async () => {
  const { a, b } = await fixture.twoPhones();
  const [photoUrl, sourceImageUrl] = [await a.takePhoto(), await a.takePhoto()];
  const kept = await a.account.photos.upload(photoUrl);
  const swept = await a.account.photos.upload(sourceImageUrl);
  await fixture.server.sql('DELETE FROM media WHERE id = $1', [swept.id]);

  const id = await a.add({ photoUrl, sourceImageUrl });
  await syncInTurn(a, b);
  const recipe = await b.recipe(id);
  expect(recipe.photoUrl).toBe(kept.url);
  expect(await b.account.photoCache.uri(recipe.sourceImageUrl, 'full')).toMatch(
    'file:',
  );
});

test('a photo adopted from the server is not uploaded back', async () => {
  const { a, b } = await fixture.twoPhones();
  const { url } = await a.account.photos.upload(await a.takePhoto());
  const id = await b.add({ photoUrl: await b.account.photos.adopt(url) });
  await b.sync();
  expect((await b.recipe(id)).photoUrl).toBe(url);
  expect(b.network.count('POST /media')).toBe(0);
});

test('an edit that revives a recipe brings back what the phone has of its photos', async () => {
  const { a, b, id } = await fixture.twoPhones();
  await a.edit(id, {
    photoUrl: await a.takePhoto(),
    sourceImageUrl: await a.takePhoto(),
  });
  await syncInTurn(a, b);
  await b.account.photoCache.catchUp();
  await a.account.recipes.remove(id);
  await a.sync();

  b.clockSkewMs = 60_000;
  await b.edit(id, { title: 'Revived' });
  await syncInTurn(b, a);
  expect(await a.recipe(id)).toMatchObject({
    title: 'Revived',
    photoUrl: expect.stringMatching(/^\/media\//),
    sourceImageUrl: null,
  });
});

test('a file that is no picture is refused with the recipe kept', async () => {
  const phone = await fixture.phone();
  const photoUrl = await phone.account.photos.keep('data:,not%20a%20picture');
  const id = await phone.add({ photoUrl });
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ refusal: expect.any(String) }]);

  await phone.edit(id, { photoUrl: null });
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect(await phone.titles()).toEqual(['Leek soup']);
});
