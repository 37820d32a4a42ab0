import {
  expectTart,
  INGREDIENTS,
  items,
  LINES,
  linesOf,
  METHOD,
  paragraphs,
  read,
  sectionsOf,
  STEPS,
  stepsOf,
  tartWith,
  ul,
} from '../../../test/tart-page';

const LONG = [
  'Rub the butter into the flour.',
  'Whisk the eggs with the cream.',
  'Pour it over the cold base.',
  'Bake it for forty minutes.',
];
const method = html => `<div class="method">${html}</div>`;

describe('foods that the data leaves out', () => {
  test('are taken from the page', () => {
    expectTart(tartWith({ recipeIngredient: LINES.slice(2) }) + INGREDIENTS);
  });

  test("are taken from a meal kit's list of what to have at home", () => {
    const draft = read(
      `${tartWith()}${INGREDIENTS}<h3>From your pantry</h3>${ul(['Salt', 'Mace'])}`,
    );
    expect(linesOf(draft)).toEqual([...LINES, 'Salt', 'Mace']);
  });

  test('cost the others no amount', () => {
    const shown = [
      'flour',
      'butter',
      'eggs',
      'cream',
      '5 g salt',
      '20 g sugar',
    ];
    const draft = read(
      `${tartWith({ recipeInstructions: 'Mix in the salt and sugar.' })}<ul class="ingredients">${items(shown)}</ul>`,
    );
    expect(linesOf(draft)).toEqual([...LINES, '5 g salt', '20 g sugar']);
  });

  test.each([
    ['a row that is no food', [...LINES, '1 tart tin']],
    [
      'a page that shows half the recipe',
      [
        '100 g flour',
        '50 g butter',
        '2 eggs',
        '125 ml cream',
        '20 g soured cream',
      ],
    ],
    ['a swap', [...LINES, '100 g margarine instead of butter']],
    ["a second recipe's foods", [...LINES, '300 g plums', '50 g honey']],
  ])('are not taken from %s', (_what, rows) => {
    expectTart(`${tartWith()}<ul class="ingredients">${items(rows)}</ul>`);
  });
});

describe("the page's method is taken where the data", () => {
  test('has only the titles of its steps', () => {
    const titles = [
      'Make the base',
      'Make the custard',
      'Fill the tin',
      'Bake the tart',
    ];
    const shown = LONG.map(
      (step, at) => `<h3>${titles[at]}</h3><p>${step}</p>`,
    );
    const draft = read(
      tartWith({ recipeInstructions: titles }) + method(shown.join('')),
    );
    expect(stepsOf(draft)).toEqual(LONG);
    expect(sectionsOf(draft.steps)).toEqual(titles);
  });

  test('only points at the page', () => {
    expectTart(
      tartWith({ recipeInstructions: 'See the full recipe on our site' }) +
        METHOD,
    );
  });
});

test("a card's plea for reviews doesn't make its method the fuller one", () => {
  const plea =
    'If you make this, please leave us a rating and a few kind words, because every one helps our small business grow.';
  expectTart(tartWith() + method(ul([plea, ...STEPS])));
});

test('a method of one short step stands, whatever the story says', () => {
  const step = 'Combine everything.';
  const story = paragraphs([
    'Use the best flour and butter there is.',
    'Make sure the eggs and cream are fresh.',
  ]);
  expect(
    stepsOf(read(tartWith({ recipeInstructions: step }) + INGREDIENTS + story)),
  ).toEqual([step]);
});

test('a complete method stands beside its versions for other machines', () => {
  const mixer = [
    'Add everything to the jug, lock its lid and blend on speed six.',
    'Transfer this mixture into any steamer basket, then select programme nine.',
  ];
  const html =
    tartWith({ recipeInstructions: LONG }) + method(ul(LONG) + ul(mixer));
  expect(stepsOf(read(html))).toEqual(LONG);
});

test("data in the page's order keeps its own wording", () => {
  const lines = LINES.map(line => `${line}, cold`);
  expect(
    linesOf(read(tartWith({ recipeIngredient: lines }) + INGREDIENTS)),
  ).toEqual(lines);
});
