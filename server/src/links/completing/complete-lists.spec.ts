import {
  expectTart,
  items,
  LINES,
  linesOf,
  paragraphs,
  read,
  script,
  sectionsOf,
  STEPS,
  stepsOf,
  TART,
  tartWith,
} from '../../../test/tart-page';

describe('what the page shows completes its data', () => {
  const card = (lines = LINES, steps = STEPS) =>
    `<ul class="ingredients">${items(lines)}</ul><ol class="instructions">${items(steps)}</ol>`;

  test.each([
    '<h4>$</h4>',
    '<p><strong>$</strong></p>',
    '<p>$</p>',
    '<div class="group-title">$:</div>',
  ])(
    'groups come from headings such as %s, and not from the story above them',
    heading => {
      const { ingredients } = expectTart(`${script(TART)}
        <h2>Why butter</h2><p>100 g butter</p><p>Because my aunt said so.</p>
        <h3>Ingredients</h3>
        ${heading.replace('$', 'Pastry')}<ul>${items(LINES.slice(0, 2))}</ul>
        ${heading.replace('$', 'Custard')}<ul>${items(LINES.slice(2))}</ul>`);
      expect(sectionsOf(ingredients)).toEqual([
        'Pastry',
        'Pastry',
        'Custard',
        'Custard',
      ]);
    },
  );

  test('a plain list gets no group', () => {
    const { ingredients } = expectTart(
      `${script(TART)}<h1>Tart</h1><h3>Ingredients for 4</h3>${card()}`,
    );
    expect(sectionsOf(ingredients)).toEqual([null, null, null, null]);
  });

  test.each([
    [
      'has no amounts',
      { recipeIngredient: ['flour', 'butter', 'eggs', 'cream'] },
    ],
    ['is in another order', { recipeIngredient: LINES.toReversed() }],
    [
      'lists keywords as its ingredient',
      { recipeIngredient: 'Pastry, Custard' },
    ],
    [
      'gives its blurb as the method',
      { description: 'So good!', recipeInstructions: 'So good!' },
    ],
    ['has no steps', { recipeInstructions: [] }],
    ['stops after the first step', { recipeInstructions: STEPS[0] }],
    ['runs its steps together', { recipeInstructions: STEPS.join('') }],
  ])('where the data %s', (_fault, fields) => {
    expectTart(tartWith(fields) + card());
  });

  test("another recipe's card changes nothing", () => {
    const foods = [
      'leeks',
      'onions',
      'carrots',
      'beets',
      'turnips',
      'limes',
      'figs',
      'dates',
    ];
    expectTart(
      script(TART) +
        card(
          foods.map(food => `2 ${food}`),
          ['Simmer everything for an hour.'],
        ),
    );
  });

  test('a unit that only the page has is kept', () => {
    expectTart(
      tartWith({ recipeIngredient: LINES.with(0, '200 flour') }) + card(),
    );
  });

  test('so is one in a plain paragraph, but not the number of its row', () => {
    const lines = [...LINES, 'salt'];
    const data = tartWith({ recipeIngredient: lines.with(0, '200 flour') });
    const rows = lines.map((line, at) => `0${at + 1} ${line}`);
    expect(linesOf(read(data + paragraphs(rows)))).toEqual(lines);
  });

  test('a remark that only the page has is kept', () => {
    const draft = read(
      script(TART) + card(LINES.with(2, '3 eggs <em>beaten</em>')),
    );
    expect(draft.ingredients[2]).toMatchObject({
      name: 'eggs',
      note: 'beaten',
    });
  });

  test('a long remark stays beside its food, where its amounts are scaled', () => {
    const rows = LINES.with(
      1,
      '100 g butter, or 80 g of lard if you can find the good kind that is sold on the market',
    );
    expect(linesOf(read(script(TART) + card(rows)))).toEqual(rows);
  });

  test.each([
    ['with no zero', '0.5 tsp salt', ['.5 tsp salt'], '½ tsp salt'],
    ['with more words', '.5 tsp salt', ['▢ .5 tsp sea salt'], '½ tsp sea salt'],
    [
      'with no slash',
      '1 1/2 tsp salt',
      ['1<sup>1</sup><sub>2</sub> tsp salt'],
      '1½ tsp salt',
    ],
    ['as a product', '800 g plums', ['400 g plums x 2'], '800 g plums'],
    [
      'in two parts',
      '150 g fine sugar',
      ['100 g fine sugar', '50 g fine sugar'],
      '150 g fine sugar',
    ],
  ])(
    'an amount that the page shows %s keeps its value',
    (_how, line, rows, expected) => {
      const draft = read(
        tartWith({ recipeIngredient: [...LINES, line] }) +
          card([...LINES, ...rows]),
      );
      expect(linesOf(draft)).toEqual([...LINES, expected]);
    },
  );

  test('no row is taken from a page that shows half the recipe', () => {
    const lines = ['5 g dried yeast', '200 g rye flour', '100 ml warm milk'];
    const halves = ['2.5 g dried yeast', '100 g rye flour', '50 ml warm milk'];
    const draft = read(tartWith({ recipeIngredient: lines }) + card(halves));
    expect(linesOf(draft)).toEqual(lines);
  });

  test.each([
    ['{Base}', 'Base'],
    ['— Base —', 'Base'],
    ['Base-', 'Base'],
    ['Adjust servings', null],
    ['[edit]', null],
  ])('the heading %s names the group %s', (heading, name) => {
    const { ingredients } = expectTart(
      `${script(TART)}<h2>Ingredients</h2><h3>${heading}</h3>${card()}`,
    );
    expect(ingredients[0].section).toBe(name);
  });

  test('an amount that the data rounds is taken from the page', () => {
    const draft = read(
      tartWith({ recipeIngredient: [...LINES, '1 lemon'] }) +
        card([...LINES, '1/4 lemon']),
    );
    expect(linesOf(draft)).toEqual([...LINES, '¼ lemon']);
  });

  test.each([
    [
      'other servings',
      ['400 g flour', '200 g butter', '6 eggs', '500 ml cream'],
    ],
    [
      'a hidden twin of a row',
      LINES.with(0, '200 g plain flour <i>200 g flour</i>'),
    ],
  ])('the data stands where the page shows %s', (_what, rows) => {
    expectTart(script(TART) + card(rows));
  });

  test("steps found in the text leave the data's ingredients alone", () => {
    const paragraphs = [...LINES, 'Shop our tins', ...STEPS];
    expectTart(
      `${tartWith({ recipeInstructions: [] })}<p>${paragraphs.join('<br>')}</p>`,
    );
  });

  test('a heading that the data lists as an ingredient names a group', () => {
    const { ingredients } = expectTart(
      tartWith({ recipeIngredient: ['Suroviny', 'Base', ...LINES] }) +
        card(['<b>Base</b>', ...LINES]),
    );
    expect(sectionsOf(ingredients)).toEqual(Array(4).fill('Base'));
  });

  test('tools stay under their own heading', () => {
    const { ingredients } =
      read(`${tartWith({ recipeIngredient: [...LINES, 'Tart tin'] })}
      <ul>${items(LINES)}</ul><h4 class="group-name">Equipment</h4><ul><li>Tart tin</li></ul>`);
    expect(sectionsOf(ingredients)).toEqual([
      null,
      null,
      null,
      null,
      'Equipment',
    ]);
  });

  test("the story's longer method doesn't replace the card's", () => {
    expectTart(`${script(TART)}<h2>How to make a tart</h2>
      ${`<p>${STEPS.join(' ')} My aunt always sang while she did so, quite loudly, every single Sunday.</p>`.repeat(6)}
      ${card()}`);
  });

  test('a method that is also the blurb stays', () => {
    const method = STEPS.join(' ');
    const draft = read(
      tartWith({ description: method, recipeInstructions: method }),
    );
    expect(stepsOf(draft)).toEqual([method]);
  });

  test('ingredients in one string are parted at their semicolons', () => {
    expectTart(tartWith({ recipeIngredient: LINES.join(' ; ') }));
  });

  test('remarks after semicolons are no further ingredients', () => {
    const draft = read(
      tartWith({ recipeIngredient: '1 kg plums; halved; stoned' }),
    );
    expect(linesOf(draft)).toEqual(['1 kg plums, halved; stoned']);
  });

  test.each(['0', '0.00', 'null'])(
    'an empty amount printed as %s is none',
    amount => {
      const draft = read(tartWith({ recipeIngredient: [`${amount} salt`] }));
      expect(linesOf(draft)).toEqual(['salt']);
    },
  );
});
