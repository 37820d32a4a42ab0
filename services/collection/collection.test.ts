import { phonesFixture, until } from '../../test/device/phonesFixture';
import { paths } from '../api/paths';

const fixture = phonesFixture();

test('a rating shows the average that the server will give', async () => {
  const { a, id } = await fixture.twoPhones({ visibility: 'public' });
  for (const stars of [2, 5]) {
    const friend = await fixture.server.signUp();
    await fixture.server.befriend(a.account, friend);
    await friend.put(`/recipes/${id}/rating`).send({ stars }).expect(200);
  }
  await a.sync();

  for (const [stars, average] of [
    [4, 3.7],
    [1, 2.7],
    [null, 3.5],
  ]) {
    await a.account.recipes.setRating(id, stars);
    const { rating } = await a.recipe(id);
    await a.sync();
    expect(rating.average).toBe(average);
    expect((await a.recipe(id)).rating).toEqual(rating);
  }
});

test('a recipe is found by its link, whatever was added to it in sharing', async () => {
  const phone = await fixture.phone();
  const id = await phone.add({ sourceUrl: 'https://example.org/plum-cake' });
  const { recipes } = phone.account;
  expect(
    await recipes.withSourceLink(
      'https://example.org/plum-cake?utm_source=mail',
    ),
  ).toMatchObject({ id });
  expect(await recipes.withSourceLink('https://example.org/pie')).toBeNull();
});

test('what the server would refuse is refused at once, offline too', async () => {
  const phone = await fixture.phone();
  const { categories } = phone.account;
  await categories.save({ name: 'Soups' });
  await expect(categories.save({ name: ' soups ' })).rejects.toThrow(
    'already have',
  );
  await expect(categories.save({ name: ' ' })).rejects.toThrow('Name required');
  expect(phone.unsent).toHaveLength(1);
});

test('only a new username needs the server', async () => {
  const phone = await fixture.phone();
  const { profile } = phone.account;
  const { username } = await fixture.server.signUp();
  await expect(profile.update({ username })).rejects.toMatchObject({
    status: 409,
  });
  await profile.update({ username: '@Free_Name' });

  phone.network.treat('', 'dropRequest');
  await profile.update({ username: 'free_name', displayName: 'Ada' });
  expect(profile.current.get()).toMatchObject({
    username: 'free_name',
    displayName: 'Ada',
  });
});

test('a new username isn’t undone by a pull that began before it', async () => {
  const { a, b } = await fixture.twoPhones();
  await b.add();
  await b.sync();
  const release = a.device.stall(`mirror-${a.account.id}`);
  const syncing = a.sync();
  await until(() => a.device.stalledWrites > 0);

  const renaming = a.account.profile.update({ username: 'renamed' });
  await until(
    async () => (await a.account.api.get(paths.me)).username === 'renamed',
  );
  await a.account.api.get(paths.me);
  release();
  await Promise.all([syncing, renaming]);
  expect(a.account.profile.current.get().username).toBe('renamed');
});
