import { addMenu, tickedItems, tickItem } from '../../test/device/menuSteps';
import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import { startRestorableServer } from '../../test/device/restorableServer';

const fixture = phonesFixture(startRestorableServer);

test('a phone gives a restored server back all that it lost', async () => {
  const { a, b, id, cook } = await fixture.twoPhones({ visibility: 'public' });
  await fixture.server.backUp();

  const cakes = await a.account.categories.save({ name: 'Cakes' });
  const added = await a.add({
    title: 'Added',
    visibility: 'public',
    categoryIds: [cakes.id],
    photoUrl: await a.takePhoto(),
  });
  await a.account.recipes.setFavorite(added, true);
  await a.edit(id, { title: 'Edited', visibility: 'private' });
  await a.account.profile.update({ diet: 'Vegetarian' });
  const menuId = await addMenu(a);
  await tickItem(a, menuId, 1);
  await a.sync();
  await a.account.recipes.setRating(added, 4);
  await a.edit(added, { tips: 'Still unsent' });

  await fixture.server.restore();
  // Another phone carries the server's history past the point that the first had seen.
  for (let count = 0; count < 12; count++) await b.add({ title: 'From B' });
  await syncInTurn(b, a);

  const witness = await fixture.anotherPhone(cook);
  expect(a.unsent).toEqual([]);
  expect(await witness.titles()).toEqual(await a.titles());
  expect(await witness.recipe(id)).toMatchObject({
    title: 'Edited',
    visibility: 'private',
  });
  const rescued = await witness.recipe(added);
  expect(rescued).toMatchObject({
    tips: 'Still unsent',
    visibility: 'public',
    categoryIds: [cakes.id],
    favorite: true,
    rating: { mine: 4 },
    lostVersions: [],
  });
  expect(
    await witness.account.photoCache.uri(rescued.photoUrl, 'full'),
  ).toMatch('file:');
  expect(witness.account.profile.current.get().diet).toBe('Vegetarian');
  expect(await tickedItems(witness, menuId)).toEqual(['Item 1']);
});

test('the versions that two phones hold all survive, even if recovery is cut short', async () => {
  const { a, b, id } = await fixture.twoPhones({ title: 'In the backup' });
  await fixture.server.backUp();
  await b.edit(id, { title: 'Rival' });
  await a.edit(id, { title: 'Second' });
  await syncInTurn(b, a, b);
  await a.edit(id, { title: 'Newest' });
  await a.sync();

  await fixture.server.restore();
  a.device.writesLeft = 1;
  await a.sync();
  await a.restart();
  await syncInTurn(b, a, b);

  const recipe = await b.recipe(id);
  expect(recipe.title).toBe('Newest');
  expect(recipe.lostVersions.map(({ draft }) => draft.title)).toEqual(
    expect.arrayContaining(['Rival', 'Second']),
  );
  expect(await a.recipe(id)).toEqual(recipe);
});

test('a phone that the restore signed out still has its recipes to give', async () => {
  const { a, cook } = await fixture.twoPhones({ title: 'In the backup' });
  await fixture.server.backUp();
  const late = await fixture.anotherPhone(cook);
  await late.add({ title: 'After the backup' });
  await late.sync();

  await fixture.server.restore();
  await late.sync();
  expect(late.session.state.get()).toEqual({
    account: null,
    ending: 'forcedOut',
  });

  await late.session.signIn(cook);
  await syncInTurn(late, a);
  expect(await a.titles()).toEqual(['After the backup', 'In the backup']);
});

test('a phone keeps an account that is newer than the backup', async () => {
  await fixture.server.backUp();
  const { a } = await fixture.twoPhones({ title: 'The last copy' });
  await fixture.server.restore();
  await a.sync();

  expect(a.session.state.get()).toEqual({ account: null, ending: 'forcedOut' });
  expect(a.device.contents()).toContain('The last copy');
});
