import { WEEK, plans, writes } from '../../test/menuFixtures';
import { phonesFixture, until } from '../../test/device/phonesFixture';
import { menuDetailsSchema } from '../../shared/schemas/menu';
import { MenuEditor } from './MenuEditor';
import { mealTask } from './tasks';

const fixture = phonesFixture();
const hang = { task: 'recipe', hang: true };
const anyRecipe = { ...writes('Any dish', '300 g rice'), when: '' };

let phone, menuId;
const script = (...scripts) => fixture.server.model.script(...scripts);
const asked = () =>
  fixture.server.model.requests.map(({ task, data }) => data.dish ?? task);
const jobs = () => phone.account.planner.jobsOf(menuId);
const meals = async () => (await phone.account.menuBook.one(menuId)).menu.items;
const idle = () => until(() => jobs().every(job => job.state !== 'pending'));

function editor() {
  const { menuBook, planner, recipes } = phone.account;
  return new MenuEditor(menuId, menuBook, planner, recipes);
}

beforeEach(async () => {
  fixture.server.model.reset();
  phone = await fixture.phone();
  phone.device.connected.set(true);
  menuId = await phone.account.menuBook.start(
    menuDetailsSchema.parse({ ...WEEK, days: 3, mealTypes: ['dinner'] }),
  );
  script(plans({ Steak: 12, Salmon: 7, Soup: 4 }));
});

async function plan(...scripts) {
  script(...scripts, anyRecipe);
  await editor().ask([{ kind: 'plan' }]);
}

/** Holds the phone's next such request back until `release` is called. */
function holdBack(beginning) {
  const gate = { reached: false, release: null };
  phone.network.fateOf = request => {
    if (gate.reached || !request.startsWith(beginning)) return 'deliver';
    gate.reached = true;
    return new Promise(resolve => (gate.release = () => resolve('deliver')));
  };
  return gate;
}

test('the grid comes first, then a recipe at a time, in the order of eating', async () => {
  await plan();
  await idle();

  expect(asked()).toEqual(['menu', 'Steak', 'Salmon', 'Soup']);
  expect((await meals()).map(({ recipe }) => recipe.title)).toEqual([
    'Steak',
    'Salmon',
    'Soup',
  ]);
  expect(jobs()).toEqual([]);
});

test('after a kill, only what had not arrived is asked for again', async () => {
  await plan({ ...hang, when: 'Salmon' });
  await until(() => asked().includes('Salmon'));

  await phone.restart();
  await idle();

  expect(asked()).toEqual(['menu', 'Steak', 'Salmon', 'Salmon', 'Soup']);
});

test('a lost connection costs one try, and the work resumes when it is back', async () => {
  phone.network.fateOf = () =>
    asked().includes('Steak') ? 'dropRequest' : 'deliver';
  await plan();
  await until(() => !phone.account.sync.state.get().online);
  expect(phone.network.count('POST /ai/recipe')).toBe(2);

  phone.network.heal();
  await idle();

  expect(asked()).toEqual(['menu', 'Steak', 'Salmon', 'Soup']);
  expect(jobs()).toEqual([]);
});

test("a swap doesn't wait for a recipe, and the dish swapped away is not written", async () => {
  await plan(hang, plans({ Dal: 3 }));
  await until(() => asked().includes('Steak'));

  await editor().ask([mealTask('swap', (await meals())[1])]);
  await idle();

  expect(asked()).toEqual(['menu', 'Steak', 'menu', 'Steak', 'Dal', 'Soup']);
});

test("an answer that comes late doesn't replace what the cook chose meanwhile", async () => {
  const gate = holdBack('POST /ai/menu');
  await plan({ task: 'price', answer: { cost: 5 } });
  await until(() => gate.reached);

  const recipeId = await phone.add({ title: 'My pie' });
  await editor().pickRecipe({ day: 2, meal: 'dinner' }, recipeId);
  gate.release();
  await idle();

  expect(await meals()).toMatchObject([
    { title: 'Steak' },
    { title: 'My pie', estCost: 5, recipeId },
    { title: 'Soup' },
  ]);
});

test('costs that come after the people have changed are for those people', async () => {
  const gate = holdBack('POST /ai/menu');
  await plan();
  await until(() => gate.reached);

  await editor().changeDetails({ people: 8 });
  gate.release();
  await idle();

  expect((await meals()).map(({ estCost }) => estCost)).toEqual([24, 14, 8]);
});

test('recipes that arrive after saving reach the server too', async () => {
  const gate = holdBack('POST /ai/recipe');
  await plan();
  await until(() => gate.reached);

  await editor().save();
  gate.release();
  await idle();
  await phone.sync();

  const stored = await phone.account.api.get(`/menus/${menuId}`);
  expect(stored.shoppingItems).toMatchObject([{ amount: '900 g' }]);
});

test('deleting the menu ends its call and its jobs', async () => {
  await plan(hang);
  await until(() => asked().includes('Steak'));

  await editor().remove();
  await until(() => !phone.account.planner.running.get());

  expect(jobs()).toEqual([]);
  expect(asked()).toEqual(['menu', 'Steak']);
});

describe('regenerating cheaper', () => {
  async function cheapen(...scripts) {
    await plan(...scripts);
    await idle();
    await editor().ask([{ kind: 'cheaper' }]);
    await idle();
    return (await meals()).map(({ title }) => title);
  }

  test('turns to the other meals if the dearest is not enough, and stops once it fits', async () => {
    const titles = await cheapen(
      plans({ Chops: 11 }),
      plans({ Dal: 3, Toast: 1 }),
    );

    expect(titles).toEqual(['Chops', 'Dal', 'Soup']);
    expect(jobs()).toEqual([]);
  });

  test("keeps what it saved, and says that the budget can't be met", async () => {
    const titles = await cheapen(
      plans({ Chops: 11 }),
      plans({ Crab: 9, Duck: 9 }),
    );

    expect(titles).toEqual(['Chops', 'Salmon', 'Soup']);
    expect(jobs()).toMatchObject([{ errorCode: 'budget_not_met' }]);
  });
});
