import { withMealChanged } from '../../shared/menus/meals';
import { addMenu } from '../../test/device/menuSteps';
import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import { dinner } from '../../test/menuFixtures';

const fixture = phonesFixture();
const soup = dinner(1, 'Soup', { estCost: 4 });
const { recipe } = dinner(1, 'Soup', { lines: ['2 leeks'] });
const setting =
  change =>
  ({ items }) => ({ items: withMealChanged(items, soup, change) });

describe.each([
  ['first', (a, b) => syncInTurn(a, b, a)],
  ['last', (a, b) => syncInTurn(b, a, b)],
])('a meal’s recipe that arrives %s', (_order, sync) => {
  let a, b, id;
  beforeEach(async () => {
    ({ a, b } = await fixture.twoPhones());
    id = await addMenu(a);
    await a.account.menuBook.change(id, () => ({ items: [soup] }));
    await syncInTurn(a, b);
  });

  async function expectOnBoth(meal) {
    await sync(a, b);
    for (const phone of [a, b]) {
      expect((await phone.account.menus.one(id)).items).toEqual([meal]);
    }
  }

  test.each([{ locked: true }, { estCost: 9 }])(
    'is kept beside another phone’s %j',
    async change => {
      await a.account.menuBook.fillIn(id, setting({ recipe }));
      await b.account.menuBook.change(id, setting(change));
      await expectOnBoth({ ...soup, recipe, ...change });
    },
  );

  test('with a new dish is kept, and doesn’t get the old dish’s price', async () => {
    const dal = dinner(1, 'Dal', { estCost: 3, lines: ['200 g lentils'] });
    await a.account.menuBook.change(id, () => ({ items: [dal] }));
    b.clockSkewMs = 60_000;
    await b.account.menuBook.change(id, setting({ estCost: 9 }));
    await expectOnBoth(dal);
  });
});
