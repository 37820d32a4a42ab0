import fc from 'fast-check';
import { dinner, MENU_ID, menuWith } from '../../test/menuFixtures';
import { editLine, newLine } from '../shopping/edits';
import { withMealChanged, withMeals } from './meals';
import { applyMenuWrite, deleteMenu, saveMenu } from './menuWrites';

const menu = menuWith({ items: [dinner(1, 'Soup'), dinner(2, 'Stew')] }, 1000);
const applyAll = writes => writes.reduce(applyMenuWrite, menu);

const WRITES = {
  rename: (seen, now) => saveMenu(seen, { title: `Week ${now}` }, now),
  swap: (seen, now) =>
    saveMenu(
      seen,
      { items: withMeals(seen.items, [dinner(1 + (now % 3), `Dish ${now}`)]) },
      now,
    ),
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
