import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import type { TestPhone } from '../../test/device/TestPhone';
import { withSteppedTime } from '../../test/simulation/steppedTime';

const fixture = phonesFixture();
const YEAR = 365 * 24 * 3_600_000;
const step = (text: string) => ({ text, section: null });

/** A test in which time passes only on `later()`. */
const story = (name: string, tell: (later: () => void) => Promise<void>) =>
  test(name, () => withSteppedTime(advance => tell(() => advance(60_000))));

async function versionsOn(phone: TestPhone, id: string) {
  const recipe = await phone.recipe(id);
  return {
    current: recipe?.title,
    lost: recipe?.lostVersions.map(({ draft }) => draft.title).sort(),
  };
}

describe('two phones change one recipe', () => {
  for (const order of ['earlier', 'later']) {
    story(
      `the later save wins and the other can be restored, when the ${order} arrives first`,
      async later => {
        const { a, b, id } = await fixture.twoPhones({
          steps: [step('Chop'), step('Boil')],
        });
        later();
        await a.edit(id, { steps: [step('Chop'), step('Simmer')] });
        later();
        await b.edit(id, { tips: 'Add cream' });
        await (order === 'earlier' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

        const recipe = await b.recipe(id);
        expect(recipe).toMatchObject({
          tips: 'Add cream',
          steps: [step('Chop'), step('Boil')],
          lostVersions: [{ draft: { steps: [step('Chop'), step('Simmer')] } }],
        });
        expect(await a.recipe(id)).toEqual(recipe);

        await b.account.recipes.settleLostVersion(
          recipe,
          recipe.lostVersions[0],
          'restore',
        );
        await syncInTurn(b, a);
        expect(await a.recipe(id)).toMatchObject({
          steps: [step('Chop'), step('Simmer')],
          lostVersions: [],
        });
      },
    );
  }

  story('keeping both makes a second recipe', async later => {
    const { a, b, id } = await fixture.twoPhones();
    await a.edit(id, { title: 'With ham' });
    later();
    await b.edit(id, { title: 'With peas' });
    await syncInTurn(a, b);

    const recipe = await b.recipe(id);
    await b.account.recipes.settleLostVersion(
      recipe,
      recipe.lostVersions[0],
      'keepBoth',
    );
    await syncInTurn(b, a);
    expect(await a.titles()).toEqual(['With ham', 'With peas']);
    expect(await versionsOn(a, id)).toEqual({ current: 'With peas', lost: [] });
  });

  story(
    'a change that arrives while the Editor is open is kept',
    async later => {
      const { a, b, id } = await fixture.twoPhones();
      const base = await b.recipe(id);
      await a.edit(id, { title: 'From A' });
      await syncInTurn(a, b);
      later();
      await b.account.recipes.save({
        id,
        base,
        draft: { ...base, title: 'From B' },
      });
      await b.sync();
      expect(await versionsOn(b, id)).toEqual({
        current: 'From B',
        lost: ['From A'],
      });
    },
  );

  story(
    'a phone’s own run of edits is no conflict, whenever it syncs',
    async () => {
      const { a, id } = await fixture.twoPhones();
      await a.edit(id, { title: 'One' });
      await a.edit(id, { title: 'Two' });
      const base = await a.recipe(id);
      await a.sync();
      await a.account.recipes.save({
        id,
        base,
        draft: { ...base, title: 'Three' },
      });
      await a.sync();
      expect(await versionsOn(a, id)).toEqual({ current: 'Three', lost: [] });
    },
  );

  story('saving undoes no favorite, rating, filing or hiding', async later => {
    const { a, b, id } = await fixture.twoPhones({ visibility: 'public' });
    const soups = await a.account.categories.save({ name: 'Soups' });
    await a.edit(id, { categoryIds: [soups.id], visibility: 'private' });
    await a.account.recipes.setFavorite(id, true);
    await a.account.recipes.setRating(id, 4);
    later();
    await b.edit(id, { title: 'Stale', visibility: 'public', categoryIds: [] });
    await syncInTurn(a, b);
    expect(await b.recipe(id)).toMatchObject({
      title: 'Stale',
      visibility: 'private',
      categoryIds: [soups.id],
      favorite: true,
      rating: { mine: 4 },
    });
  });

  story(
    'a later hiding holds against a publishing that arrives after it',
    async later => {
      const { a, b, id } = await fixture.twoPhones({ visibility: 'public' });
      await a.account.recipes.setVisibility(id, 'private');
      await a.sync();
      later();
      await a.account.recipes.setVisibility(id, 'public');
      later();
      await b.account.recipes.setVisibility(id, 'private');
      await syncInTurn(b, a);
      expect(await a.recipe(id)).toMatchObject({ visibility: 'private' });
    },
  );

  story('hiding in the Editor holds even if that save loses', async later => {
    const { a, b, id } = await fixture.twoPhones({ visibility: 'public' });
    await a.edit(id, { title: 'Secret', visibility: 'private' });
    later();
    await b.edit(id, { title: 'Winner' });
    await syncInTurn(b, a);
    expect(await a.recipe(id)).toMatchObject({
      title: 'Winner',
      visibility: 'private',
    });
  });
});

describe.each([0, YEAR, -YEAR])('with a clock that is off by %i ms', skew => {
  async function skewedPhones() {
    const phones = await fixture.twoPhones({ visibility: 'public' });
    phones.a.clockSkewMs = skew;
    await phones.a.sync();
    return phones;
  }

  story('the edit that was really later wins', async later => {
    const { a, b, id } = await skewedPhones();
    for (const [first, second] of [
      [a, b],
      [b, a],
    ]) {
      later();
      await first.edit(id, { title: 'Earlier' });
      later();
      await second.edit(id, { title: 'Later' });
      later();
      await syncInTurn(second, first, second);
      expect(await versionsOn(a, id)).toEqual({
        current: 'Later',
        lost: ['Earlier'],
      });
    }
  });

  story(
    'an edit after a deletion brings the recipe back, as private',
    async later => {
      const { a, b, id } = await skewedPhones();
      await b.account.recipes.remove(id);
      later();
      await a.edit(id, { title: 'Revived' });
      await syncInTurn(b, a, b);
      expect(await b.recipe(id)).toMatchObject({
        title: 'Revived',
        visibility: 'private',
      });
    },
  );

  story('a deletion spares an edit made after it', async later => {
    const { a, b, id } = await skewedPhones();
    await a.account.recipes.remove(id);
    later();
    await b.edit(id, { title: 'Still wanted' });
    later();
    await syncInTurn(b, a);
    expect(await a.titles()).toEqual(['Still wanted']);
  });

  story('a deletion ends an edit made before it', async later => {
    const { a, b, id } = await skewedPhones();
    await a.edit(id, { title: 'Too early' });
    await a.account.recipes.setFavorite(id, true);
    later();
    await b.account.recipes.remove(id);
    later();
    await syncInTurn(b, a);
    expect(await a.titles()).toEqual([]);
    expect(a.unsent).toEqual([]);
  });

  story(
    'a clock that goes wrong offline neither wins for ever nor spoils the next edit',
    async later => {
      const { a, b, id } = await fixture.twoPhones();
      a.clockSkewMs = skew;
      await a.edit(id, { title: 'Wrong clock' });
      a.clockSkewMs = 0;
      await a.edit(id, { title: 'Right clock' });
      await a.sync();
      expect(await versionsOn(a, id)).toEqual({
        current: 'Right clock',
        lost: [],
      });

      later();
      await b.edit(id, { title: 'Next day' });
      await b.sync();
      expect(await versionsOn(b, id)).toEqual({
        current: 'Next day',
        lost: ['Right clock'],
      });
    },
  );
});
