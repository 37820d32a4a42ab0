import { randomUUID } from 'node:crypto';
import { plans, WEEK, writes } from '../../test/menuFixtures';

export const RECIPES = [
  writes('Steak and chips', '800 g rump steak', '1 kg potatoes'),
  writes('Salmon pilaf', '400 g salmon fillets', '300 g rice', '2 shallots'),
  writes('Leek and potato soup', '3 leeks', '500 g potatoes', '1 l water'),
  writes(
    'Red lentil dal',
    '300 g red lentils',
    '0.5 kg rice',
    '3 shallots',
    '1 l water',
  ),
];

export const meal = (app, title) =>
  app.button(new RegExp(`^Day \\d \\w+, ${title}`));
export const item = (app, start) =>
  app.role('checkbox', new RegExp(`^${start} `));
export const menusOf = async cook => (await cook.get('/menus')).body.items;

export async function openNewMenu(app, cook) {
  await app.signIn(cook);
  await app.openTab('Menus');
  await app.tap('New menu');
}

/** Three dinners for four. */
export async function describeMenu(app, budget) {
  await app.field('Budget').fill(budget);
  for (const step of ['More people', 'Fewer days']) {
    await app.tap(step);
    await app.tap(step);
  }
}

export async function planFor26(app, server) {
  await server.model.script(
    plans({
      'Steak and chips': 12,
      'Salmon pilaf': 9.5,
      'Leek and potato soup': 4.5,
    }),
  );
  await describeMenu(app, '20');
  await app.tap('Plan my menu');
}

export async function openSavedMenu(app, cook, fields) {
  await cook
    .put(`/menus/${randomUUID()}`)
    .send({ ...WEEK, ...fields })
    .expect(200);
  await app.signIn(cook);
  await app.openTab('Menus');
  await app.tap(/^This week/);
}
