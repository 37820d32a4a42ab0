import {
  expectTart,
  items,
  LINES,
  linesOf,
  METHOD,
  ol,
  paragraphs,
  read,
  sectionsOf,
  STEPS,
  ul,
} from '../../../test/tart-page';

const card = html =>
  `<h1>Tart</h1><div class="ingredients">${html}</div>${METHOD}`;

describe('the ingredients are read', () => {
  test('under a bold row that says how much they make', () => {
    const rows = LINES.toSpliced(2, 0, '<b>Custard, makes 400 ml</b>');
    const { ingredients } = expectTart(
      `<h1>Tart</h1><ul class="ingredients">${items(rows)}</ul>${METHOD}`,
    );
    expect(ingredients[2].section).toBe('Custard, makes 400 ml');
  });

  test.each(['Equipment/Utensils', 'UTENSÍLIOS:'])(
    'without the list under %s',
    heading => {
      expectTart(`<h1>Tart</h1><h2>Ingredients</h2><ul>${items(LINES)}</ul>
      <h3>${heading}</h3><ul>${items(['1 tart tin', '2 bowls'])}</ul>${METHOD}`);
    },
  );

  test('from typed bullets under no heading', () => {
    const lines = [LINES[0], 'salt', LINES[1], 'nutmeg', LINES[3]];
    const draft = read(
      `<p>${lines.map(line => `▪${line}`).join('<br>')}</p>${METHOD}`,
    );
    expect(linesOf(draft)).toEqual(lines);
  });

  test.each([
    ['with no amounts', ['flour', 'butter', 'plums']],
    [
      'with abbreviated amounts last',
      ['Яйца - 2 шт.', 'Мука - 6 ст. л.', 'Сахар - 1 ч. л.'],
    ],
  ])('%s', (_layout, lines) => {
    const draft = read(
      `<div class="ingredients"><h2>Ingredients</h2><ul>${items(lines)}</ul></div>${METHOD}`,
    );
    expect(draft.ingredients.map(({ name }) => name)).toEqual(
      lines.map(line => line.split(' ')[0]),
    );
  });

  test('with an amount set against its food, though a split number stays whole', () => {
    const rows = [
      '<b>flour</b><u>200 g</u>',
      '<b>1</b><u>00 g butter</u>',
      ...LINES.slice(2),
    ];
    expectTart(
      `<h1>Tart</h1><ul class="ingredients">${items(rows)}</ul>${METHOD}`,
    );
  });

  test('with a note that has a list of its own', () => {
    const rows = LINES.with(
      1,
      '100 g butter<ul><li class="note">fridge-cold</li></ul>',
    );
    const draft = read(`<ul class="ingredients">${items(rows)}</ul>${METHOD}`);
    expect(linesOf(draft)).toEqual(LINES.with(1, '100 g butter, fridge-cold'));
  });

  test('under their heading when every row is bold', () => {
    const { ingredients } = expectTart(`<h1>Tart</h1>
      <div class="ingredients"><h3>Base</h3>${LINES.map(line => `<p><b>${line}</b></p>`).join('')}</div>${METHOD}`);
    expect(sectionsOf(ingredients)).toEqual(Array(4).fill('Base'));
  });

  test('with a wordy amount in a box of its own', () => {
    const rows = [
      ['Flour', '200 g'],
      ['Butter', '100 g, very cold'],
      ['Cream', '250 ml'],
    ].map(
      ([food, amount]) =>
        `<div><div class="food">${food}</div><div class="ingredient-quantity">${amount}</div></div>`,
    );
    const draft = read(
      `<div class="ingredients">${rows.join('')}</div>${METHOD}`,
    );
    expect(linesOf(draft)).toEqual([
      '200 g Flour',
      '100 g Butter, very cold',
      '250 ml Cream',
    ]);
  });
});

describe('what else the box holds is left out', () => {
  test.each([
    [
      'wines',
      `${ul(LINES)}<h3>Drink with it</h3><ul class="shop">${items(['<a>Riesling 75cl</a>', '<a>Sauternes 37cl</a>'])}</ul>`,
    ],
    [
      'hints',
      `<ul class="hints">${items(['The baking time may change with the size of your tin.', 'Only the amounts on the left are worked out again.'])}</ul>${ul(LINES)}`,
    ],
    ['a crossed-out amount', ul(LINES.with(0, '<del>250</del>200 g flour'))],
    ['tools', `${ul(LINES)}<h4>Besonderes Zubehör</h4>${ul(['1 Form'])}`],
    [
      'a bar with the servings',
      `<div><p class="a">In your box</p><p class="b">2 people</p></div>${ul(LINES)}`,
    ],
    [
      "a glossary's entry",
      ul(
        LINES.with(
          1,
          '100 g butter<div><h2>Butter</h2><p>Churned from cream.</p></div>',
        ),
      ),
    ],
  ])('%s', (_what, html) => {
    expectTart(card(html));
  });
});

describe('each ingredient gets one row', () => {
  test('where an item holds several', () => {
    expectTart(card(ul([LINES.slice(0, 3).join('<br>'), LINES[3]])));
  });

  test('where a box has words for an amount', () => {
    const row = (amount, food) =>
      `<div class="row"><p class="a">${amount}</p><p class="b">${food}</p></div>`;
    const draft = read(
      card(
        row('200 g', 'flour') + row('100 g', 'butter') + row('some', 'salt'),
      ),
    );
    expect(linesOf(draft)).toEqual([...LINES.slice(0, 2), 'some salt']);
  });

  test('where a box has no amount', () => {
    const row = (food, amount) =>
      `<div><div class="food">${food}</div><div class="much">${amount}</div></div>`;
    const draft = read(
      card(
        row('flour', '200 g') +
          row('mace', '') +
          row('butter', '100 g') +
          row('salt', ''),
      ),
    );
    expect(linesOf(draft)).toEqual([
      '200 g flour',
      'mace',
      '100 g butter',
      'salt',
    ]);
  });

  test('though it reads like a heading', () => {
    const lines = ['asparagus tips', 'nutritional yeast', ...LINES];
    expect(linesOf(read(card(ul(lines))))).toEqual(lines);
  });

  test("with a meal kit's list of what to have at home", () => {
    const draft = read(`<ul class="ingredients">${items(LINES)}</ul>
      <h5>Your pots</h5><ul class="side">${items(['Tart tin', 'Whisk'])}</ul>
      <h5>From your pantry</h5><ul class="side">${items(['Salt', 'Mace'])}</ul>${METHOD}`);
    expect(linesOf(draft)).toEqual([...LINES, 'Salt', 'Mace']);
    expect(draft.ingredients[4].section).toBe('From your pantry');
  });

  test.each([
    ['In a slice', ['Energy 520 kcal', 'Fat 31 g', 'Salt 1 g']],
    ['Good to know', ['Nut free', 'Low sugar']],
  ])('but the list under "%s" gets none', (heading, rows) => {
    expectTart(
      `<h1>Tart</h1><ul class="ingredients">${items(LINES)}</ul><h5>${heading}</h5>${ul(rows)}${METHOD}`,
    );
  });

  test.each([
    [
      'a crumble of the same foods as the base',
      `<h3>Base</h3>${ul(LINES.slice(0, 2))}<h3>Filling</h3>${ul(LINES.slice(2))}<h3>Crumble</h3>${ul(['80 g flour', '40 g butter'])}`,
      ['80 g flour', '40 g butter'],
    ],
    [
      'a second part of the same foods, under a plain label',
      ul(['For the base', ...LINES, 'For the lid', ...LINES]),
      LINES,
    ],
    [
      'paragraphs below the tools',
      `${paragraphs(LINES)}<h4>Equipment</h4><p>1 tart tin</p><h4>Top</h4>${paragraphs(['2 figs', '20 g sugar'])}`,
      ['2 figs', '20 g sugar'],
    ],
    [
      '"Per serving" above them',
      `<h4>Per serving</h4>${ul([...LINES, 'salt'])}`,
      ['salt'],
    ],
    [
      'toppings in a list of another make',
      `${ul(LINES)}<h3>On top</h3><ul class="extra">${items(['1 banana', 'nuts', 'honey', 'mint'])}</ul>`,
      ['1 banana', 'nuts', 'honey', 'mint'],
    ],
  ])('with %s', (_what, html, further) => {
    expect(linesOf(read(card(html)))).toEqual([...LINES, ...further]);
  });

  test.each([0, 2, 4])('though row %i is worded like a sentence', at => {
    const lines = LINES.toSpliced(
      at,
      0,
      'Salt and freshly ground black pepper, to taste.',
    );
    expect(linesOf(read(card(paragraphs(lines))))).toEqual(lines);
  });

  test.each([
    [
      'with amounts last, under no heading',
      ul(['flour 200 g', 'butter 100 g', 'eggs 3', 'cream 250 ml']) + METHOD,
    ],
    [
      'in a box that is named for both lists',
      `<div class="ingredients-steps">${ul(LINES)}<h2>Method</h2>${ul(STEPS)}</div>`,
    ],
    [
      'under a heading for each part',
      `<h2>Ingredients for the base</h2>${ul(LINES.slice(0, 2))}<h2>Method</h2>${ol([STEPS[0]])}
      <h2>Ingredients for the top</h2>${ul(LINES.slice(2))}<h2>Method</h2>${ol([STEPS[1]])}`,
    ],
  ])('%s', (_layout, html) => {
    expectTart(`<h1>Tart</h1>${html}`);
  });
});

describe('a group gets its name', () => {
  const [base, top] = [LINES.slice(0, 2), LINES.slice(2)];

  test.each([
    [
      'CUSTARD',
      `<ul>${items(base)}<li class="lead">CUSTARD</li>${items(top)}</ul>`,
    ],
    [
      'Custard',
      paragraphs([
        ...base,
        '<span style="font-weight: 700">Custard</span>',
        ...top,
      ]),
    ],
    [
      'Custard (optional)',
      paragraphs([...base, '<u>Custard</u> (optional)', ...top]),
    ],
    ['Pour la crème', `${ul(base)}<p>Pour la crème</p>${ul(top)}`],
    [
      'Ingredients for the custard',
      `${ul(base)}<h3>Ingredients for the custard</h3>${ul(top)}`,
    ],
  ])('%s', (name, html) => {
    expect(sectionsOf(expectTart(card(html)).ingredients)).toEqual([
      null,
      null,
      name,
      name,
    ]);
  });

  test("but the whole list's heading names none", () => {
    const { ingredients } = expectTart(
      card(`<h3>Ingredients for tart</h3>${ul(LINES)}`),
    );
    expect(sectionsOf(ingredients)).toEqual(Array(4).fill(null));
  });

  test('and a food in capitals stays a food', () => {
    const lines = [...base, 'TABASCO', ...top];
    expect(linesOf(read(card(ul(lines))))).toEqual(lines);
  });
});
