import {
  expectTart,
  items,
  LINES,
  METHOD,
  read,
  tartWith,
} from '../../../test/tart-page';

const LISTS = `<ul class="ingredients">${items(LINES)}</ul>${METHOD}`;

describe("the site's name is no title", () => {
  test('at the end of the data’s', () => {
    expectTart(tartWith({ name: 'Tart - Pies' }));
  });

  test('as the headline and the start of the tab’s', () => {
    expectTart(`<meta property="og:site_name" content="May’s Oven"><title>May's oven | Tart</title>
      <h1>May’s Oven</h1>${LISTS}`);
  });
});

test.each([
  [
    "the card's name",
    '<h1>My best plum tart (with video!)</h1><div class="card"><h2 class="recipe-name">Plum tart</h2><p>Serves 6</p>',
    'Plum tart',
  ],
  [
    'the headline, and not a subheading',
    '<h1>Easy plum tart</h1><h2>What goes with plum tart</h2>',
    'Easy plum tart',
  ],
  [
    "the headline, and not another recipe's name",
    '<h1>Plum tart</h1><aside><h3 class="recipe-title">Fig tart</h3></aside><p>Serves 6</p>',
    'Plum tart',
  ],
  [
    "the headline, and not a list's heading",
    '<h1>Plum tart</h1><h1>Ingredients</h1>',
    'Plum tart',
  ],
  [
    'the headline, where the data has half of it',
    `${tartWith({ name: 'with plums' })}<h1>Tart with plums</h1>`,
    'Tart with plums',
  ],
])('the title is %s', (_which, top, title) => {
  expect(read(top + LISTS).title).toBe(title);
});
