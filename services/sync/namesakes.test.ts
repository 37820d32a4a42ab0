import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import type { TestPhone } from '../../test/device/TestPhone';

const fixture = phonesFixture();

async function addCategory(phone: TestPhone, name: string, title: string) {
  const { id } = await phone.account.categories.save({ name });
  await phone.add({ title, categoryIds: [id] });
  return id;
}

/** The titles in each category, by its name. */
async function filingOn({ account }: TestPhone) {
  const recipes = await account.recipes.all();
  const titlesIn = id =>
    recipes
      .filter(({ categoryIds }) => categoryIds.includes(id))
      .map(({ title }) => title)
      .sort();
  const categories = await account.categories.all();
  return Object.fromEntries(
    categories.map(({ id, name }) => [name, titlesIn(id)]),
  );
}

describe('of two categories of one name, made offline', () => {
  let a, b, first, second;
  beforeEach(async () => {
    ({ a, b } = await fixture.twoPhones());
    first = await addCategory(a, 'Cakes', 'Sponge');
    second = await addCategory(b, 'cakes', 'Crab cakes');
    await a.sync();
  });

  /** The writes arrive, but the phone doesn't learn of it, and will send them again. */
  async function sendUnheard() {
    let pulls = 0;
    b.network.fateOf = request =>
      request.startsWith('GET /sync') && ++pulls === 2
        ? 'dropReply'
        : 'deliver';
    await b.sync();
    expect(b.unsent).not.toEqual([]);
  }

  async function expectOnBoth(filing) {
    await syncInTurn(b, a);
    expect([await filingOn(a), await filingOn(b)]).toEqual([filing, filing]);
    expect(b.unsent).toEqual([]);
  }

  test('one is left, with the recipes of both', () =>
    expectOnBoth({ Cakes: ['Crab cakes', 'Sponge'] }));

  test('deleting one spares the other', async () => {
    await b.account.categories.remove(second);
    await sendUnheard();
    await expectOnBoth({ Cakes: ['Sponge'] });
  });

  test('renaming one spares the other', async () => {
    await b.account.categories.save({ id: second, name: 'Fish' });
    await sendUnheard();
    await expectOnBoth({ Cakes: ['Sponge'], Fish: ['Crab cakes'] });
  });

  test('one that is renamed to a third merges with that', async () => {
    await addCategory(a, 'Fish', 'Kedgeree');
    await a.sync();
    await b.account.categories.save({ id: second, name: 'Fish' });
    await sendUnheard();
    await expectOnBoth({ Cakes: ['Sponge'], Fish: ['Crab cakes', 'Kedgeree'] });
  });

  test('one that is sent again doesn’t undo a rename of the merged two', async () => {
    await sendUnheard();
    await a.account.categories.save({ id: first, name: 'Baking' });
    await a.sync();
    await expectOnBoth({ Baking: ['Crab cakes', 'Sponge'] });
  });
});
