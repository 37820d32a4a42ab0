import {
  expectTart,
  LINES,
  linesOf,
  read,
  script,
  sectionsOf,
  STEPS,
  TART,
  tartWith,
} from '../../../test/tart-page';

const withGaps = list =>
  Object.fromEntries(list.map((item, at) => [2 * at, item]));

test.each([
  [
    'lists with gaps',
    tartWith({
      recipeIngredient: withGaps(LINES),
      recipeInstructions: withGaps(STEPS),
    }),
  ],
  [
    'misspelt fields',
    script({
      '@type': 'Recipe',
      name: 'Tart',
      RecipeIngredients: LINES,
      recipeInstruction: STEPS,
    }),
  ],
  [
    'an empty list beside a full one',
    tartWith({ recipeIngredient: [], ingredients: LINES }),
  ],
  [
    'both lists twice',
    tartWith({
      recipeIngredient: [...LINES, ...LINES],
      recipeInstructions: [...STEPS, ...STEPS],
    }),
  ],
  [
    'misprinted items',
    tartWith({ recipeIngredient: [...LINES, '[object Object]', 'undefined'] }),
  ],
  [
    'steps listed by id',
    script([
      {
        ...TART,
        recipeInstructions: STEPS.map((_step, at) => ({ '@id': `#${at}` })),
      },
      ...STEPS.map((text, at) => ({ '@id': `#${at}`, text })),
    ]),
  ],
])('data with %s', (_quirk, html) => {
  expectTart(html);
});

const [BASE, TOP] = [LINES.slice(0, 2), LINES.slice(2)];

test.each([
  [
    [
      { name: 'Base', itemListElement: BASE },
      { name: 'Top', ingredients: TOP },
    ],
    ['Base', 'Top'],
  ],
  [
    ['Ingredients (base)', ...BASE, 'Ingredients (top)', ...TOP],
    ['Ingredients (base)', 'Ingredients (top)'],
  ],
])('groups in the data keep their names: %j', (recipeIngredient, names) => {
  const { ingredients } = expectTart(tartWith({ recipeIngredient }));
  expect(sectionsOf(ingredients)).toEqual(names.flatMap(name => [name, name]));
});

test.each([
  ['1Â¼ cups crÃ¨me', '1¼ cups crème'],
  ['1u00bd cups u003cbu003ericeu003c/bu003e', '1½ cups rice'],
  ['2 «MAÇÃ»', '2 «MAÇÃ»'],
  ['<p class>2 leeks</p>', '2 leeks'],
  ['1 egg &lt;large&gt;', '1 egg <large>'],
  ['<s>200</s>150 g sugar', '150 g sugar'],
  ['salt <a little>', 'salt <a little>'],
])('%s reads as %s', (stored, line) => {
  expect(linesOf(read(tartWith({ recipeIngredient: [stored] })))).toEqual([
    line,
  ]);
});
