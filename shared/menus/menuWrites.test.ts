import fc from 'fast-check';
import { dinner, MENU_ID, menuWith } from '../../test/menuFixtures';
import { editLine, newLine } from '../shopping/edits';
import { withMealChanged, withMeals } from './meals';
import { applyMenuWrite, deleteMenu, saveMenu } from './menuWrites';

const menu = menuWith(
  {
    items: [
      dinner(1, 'Soup', { estCost: 2 }),
      dinner(2, 'Stew', { estCost: 10 }),
    ],
  },
  1000,
);
const applyAll = writes => writes.reduce(applyMenuWrite, menu);
const changeMeal = (seen, change, now) =>
  saveMenu(
    seen,
    { items: withMealChanged(seen.items, menu.items[now % 2], change) },
    now,
  );

const WRITES = {
  rename: (seen, now) => saveMenu(seen, { title: `Week ${now}` }, now),
  swap: (seen, now) =>
    saveMenu(
      seen,
      { items: withMeals(seen.items, [dinner(1 + (now % 3), `Dish ${now}`)]) },
      now,
    ),
  lock: (seen, now) => changeMeal(seen, { locked: now % 3 > 0 }, now),
  price: (seen, now) =>
    changeMeal(seen, { estCost: seen.people * (now % 9) }, now),
  invite: (seen, now) => saveMenu(seen, { people: 2 * (1 + (now % 5)) }, now),
  clear: (seen, now) => saveMenu(seen, { items: seen.items.slice(1) }, now),
  tick: (seen, now) => ({
    kind: 'editShoppingItem',
    menuId: MENU_ID,
    edit: editLine(
      seen.shoppingEdits[0] ?? newLine(MENU_ID, 'foil'),
      { checked: now % 2 === 0 },
      now,
    ),
  }),
};

test("three phones' writes give one menu, in any order and with replays", () => {
  const step = fc.record({
    phone: fc.nat(2),
    kind: fc.constantFrom(...Object.keys(WRITES)),
  });
  const histories = fc
    .array(step, { minLength: 1, maxLength: 12 })
    .map(steps => {
      const phones = [menu, menu, menu];
      return steps.map(({ phone, kind }, index) => {
        const write = WRITES[kind](phones[phone], 2000 + 7 * index);
        phones[phone] = applyMenuWrite(phones[phone], write);
        return write;
      });
    })
    .chain(writes =>
      fc.tuple(
        fc.constant(writes),
        fc.shuffledSubarray([...writes, ...writes], {
          minLength: 2 * writes.length,
        }),
      ),
    );

  fc.assert(
    fc.property(histories, ([inOrder, jumbled]) => {
      expect(applyAll(jumbled)).toEqual(applyAll(inOrder));
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a fast clock does not win forever, and a slow one still has its say', () => {
  const fast = saveMenu(menu, { title: 'From the future' }, 9_000_000);
  const slow = saveMenu(applyAll([fast]), { title: 'Corrected' }, 5);

  expect(applyAll([fast, slow, fast]).title).toBe('Corrected');
});

test('a later rename on one phone keeps the days and meals that another added', () => {
  const short = menuWith({ days: 1, items: [dinner(1, 'Soup')] }, 1000);
  const writes = [
    saveMenu(short, { days: 2, items: menu.items }, 2000),
    saveMenu(short, { title: 'Renamed' }, 3000),
  ];

  for (const order of [writes, writes.toReversed()]) {
    expect(order.reduce(applyMenuWrite, short)).toMatchObject({
      title: 'Renamed',
      days: 2,
      items: menu.items,
    });
  }
});

test.each([1500, 2500])(
  'a swap at %d is kept, and costed for the people that another phone set',
  now => {
    const dal = dinner(1, 'Dal', { estCost: 4, lines: ['200 g lentils'] });
    const writes = [
      saveMenu(menu, { people: 6 }, 2000),
      saveMenu(menu, { items: withMeals(menu.items, [dal]) }, now),
    ];

    for (const order of [writes, writes.toReversed()]) {
      expect(applyAll(order)).toMatchObject({
        people: 6,
        estimatedTotal: 6 + 15,
        items: [{ title: 'Dal', recipe: { servings: 6 } }, { title: 'Stew' }],
      });
    }
  },
);

describe('a recipe that fills in late', () => {
  const { recipe } = dinner(1, 'Soup', { lines: ['2 leeks'] });
  const fillIn = saveMenu(
    menu,
    { items: withMealChanged(menu.items, menu.items[0], { recipe }) },
    0,
  );

  test("is kept beside another phone's rename", () => {
    expect(applyAll([WRITES.rename(menu, 2000), fillIn])).toMatchObject({
      title: 'Week 2000',
      items: [{ recipe }, { title: 'Stew' }],
    });
  });

  test("undoes neither another phone's swap nor its deletion", () => {
    const swap = saveMenu(menu, { items: [dinner(1, 'Dal')] }, 2000);

    expect(applyAll([swap, fillIn]).items).toEqual([dinner(1, 'Dal')]);
    expect(applyAll([fillIn, deleteMenu(menu, 2000)])).toBeNull();
  });
});
