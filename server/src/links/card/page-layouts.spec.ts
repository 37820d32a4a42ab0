import {
  expectTart,
  items,
  LINES,
  linesOf,
  ol,
  paragraphs,
  read,
  STEPS,
  stepsOf,
  ul,
} from '../../../test/tart-page';

describe('without JSON-LD', () => {
  test("microdata, where the author's name is not the title", () => {
    const draft =
      expectTart(`<div itemscope itemtype="http://schema.org/Recipe">
      <p itemscope itemtype="http://schema.org/Person"><span itemprop="name">May</span></p>
      <h2 itemprop="name">Tart</h2><meta itemprop="cookTime" content="PT1H">
      <ul>${items(LINES, 'itemprop="ingredients"')}</ul>
      <ol itemprop="recipeInstructions">${items(STEPS, 'itemprop="recipeInstructions"')}</ol></div>`);
    expect(draft.cookMin).toBe(60);
  });

  test('a card with controls, boxed amounts, numbered steps and a second list in other units', () => {
    const boxed = line =>
      line.replace(
        /(.*) (\w+)$/,
        '<div><div class="a">$1</div><div class="n">$2</div></div>',
      );
    const inCups = ['1½ cups flour', '7 tbsp butter', '3 eggs', '1 cup cream'];
    const draft =
      expectTart(`<title>Tart - Pies</title><h1>Pies</h1><h2>Tart</h2>
      <dl><dt>Serves</dt><dd>6</dd><dt>Prep time</dt><dd>15 mins</dd></dl>
      <div class="card-ingredients"><p>US | Metric</p>${[...LINES, ...inCups].map(boxed).join('')}<p>Buy it all</p></div>
      <div class="card-directions">${STEPS.map((step, at) => `<h4>Step ${at + 1}</h4><p>${step}</p>`).join('')}
        <div class="advert"><p>Try our new pans today, at half the usual price.</p></div></div>`);
    expect(draft).toMatchObject({ servings: 6, prepMin: 15 });
  });

  test.each([
    [
      'a grid of amounts and foods',
      LINES.map(line =>
        line.replace(/(.*) (\w+)$/, '<div>$1</div><div>$2</div>'),
      ).join(''),
    ],
    [
      'a list with links below it',
      `<ul>${items(LINES)}</ul><ul>${items(['<a href="/app">Send to my phone</a>'])}</ul>`,
    ],
  ])('%s', (_layout, ingredients) => {
    expectTart(
      `<h1>Tart</h1><div id="ingredients">${ingredients}</div><ol class="method">${items(STEPS)}</ol>`,
    );
  });

  test('a list that shares only its units is not taken for a repeat', () => {
    const lines = ['flour', 'butter', 'sugar', 'plums', 'almonds', 'jam'].map(
      food => `100 g ${food}`,
    );
    const draft = read(
      `<ul class="ingredients">${items(lines)}</ul><ol class="method">${items(STEPS)}</ol>`,
    );
    expect(linesOf(draft)).toEqual(lines);
  });

  test('plain headings, in another language, with comments below', () => {
    expectTart(`<h1>Tart</h1><h2>Ingredienser</h2><p>${LINES.join('<br>')}</p>
      <h2>Fremgangsmåde</h2><p>${STEPS.join('</p><p>')}</p>
      <h2>Comments</h2><p>I made this for my whole family and they all loved it.</p>`);
  });

  test("a site's menus are no recipe", () => {
    const byIngredient = items([
      'Chicken',
      'Leeks',
      'Plums',
      '5-ingredient dinners',
    ]);
    const byMethod = items([
      'Bake something for the weekend.',
      'Grill it all summer long.',
    ]);
    expect(
      read(
        `<ul class="by-ingredient">${byIngredient}</ul><ul class="by-method">${byMethod}</ul>`,
      ),
    ).toBeNull();
  });

  test('ingredients without steps are no recipe', () => {
    expect(
      read(
        `<h1>Granola, 500 g</h1><h2>Ingredients</h2><ul>${items(LINES)}</ul>`,
      ),
    ).toBeNull();
  });
});

const card = (ingredients, steps = `<ol>${items(STEPS)}</ol>`) =>
  `<h1>Tart</h1><div class="ingredients">${ingredients}</div><div class="method">${steps}</div>`;

describe('no ingredient is lost', () => {
  test.each([
    ['one that is also a unit', ul([...LINES, '1 clove']), ['1 clove']],
    [
      'a group below the tools',
      `${ul(LINES)}<h4>Equipment</h4>${ul(['1 tart tin'])}<h4>Top</h4>${ul(['2 figs'])}`,
      ['2 figs'],
    ],
    ['a second column', ul(LINES) + ul(['salt', 'mace']), ['salt', 'mace']],
    [
      'a group without amounts',
      `${ul(LINES)}<div>on top</div>${ul(['mint'])}`,
      ['mint'],
    ],
    [
      'a group in another kind of list',
      `<ol>${items(LINES)}</ol><h4>Top</h4>${ul(['2 figs'])}`,
      ['2 figs'],
    ],
    [
      'a second group of the same foods',
      `<h4>Base</h4>${ul(LINES)}<h4>Lid</h4>${ul(LINES)}`,
      LINES,
    ],
    [
      'a bold one among bold foods',
      ul([...LINES, 'salt'].map(line => line.replace(/\w+$/, '<b>$&</b>'))),
      ['salt'],
    ],
  ])('%s', (_which, html, further) => {
    expect(linesOf(read(card(html)))).toEqual([...LINES, ...further]);
  });
});

describe('layouts', () => {
  const marked = `<ul>${items(LINES, 'itemprop="ingredients"')}</ul><ol itemprop="recipeInstructions">${items(STEPS)}</ol>`;
  const part = (lines, step) =>
    `<ul class="ingredients">${items(lines)}</ul><ol class="method">${items([step])}</ol>`;
  const asText = ['Tart', 'Ingredients', ...LINES, 'Method', ...STEPS].join(
    '\n',
  );

  test.each([
    [
      'step numbers in boxes',
      card(
        ul(LINES),
        ul(STEPS.map((step, at) => `<span>${at + 1}</span>${step}`)),
      ),
    ],
    [
      'a recipe in parts',
      `<h1>Tart</h1><main>${part(LINES.slice(0, 2), STEPS[0])}${part(LINES.slice(2), STEPS[1])}</main>`,
    ],
    ['a marked-up card that is there twice', `<h1>Tart</h1>${marked}${marked}`],
    [
      'a group repeated in other units',
      card(
        `<h4>Pastry</h4>${ul([...LINES.slice(0, 2), '7 oz flour', '4 oz butter'])}<h4>Custard</h4>${ul(LINES.slice(2))}`,
      ),
    ],
    [
      'tools below the ingredients',
      card(`${ul(LINES)}<h4>Equipment</h4>${ul(['1 tart tin'])}`),
    ],
    [
      'two lists with no headings',
      `<h1>Tart</h1>${ul(LINES)}<ol>${items(STEPS)}</ol>`,
    ],
    ['preformatted text', `<title>Tart</title><pre>${asText}</pre>`],
  ])('%s', (_layout, html) => {
    expectTart(html);
  });

  test('a text file', () => {
    const draft = read(asText, 'text/plain');
    expect([draft.title, linesOf(draft), stepsOf(draft)]).toEqual([
      'Tart',
      LINES,
      STEPS,
    ]);
  });

  test("an amount that opens a step isn't its number", () => {
    const steps = ['2 Eier trennen.', '3 Äpfel schälen.', '1 Stunde backen.'];
    expect(stepsOf(read(card(ul(LINES), `<ol>${items(steps)}</ol>`)))).toEqual(
      steps,
    );
  });

  test('measures above an article are no recipe', () => {
    const story =
      '<p>The shop on the corner has raised all of its prices again.</p>';
    expect(read(`<h1>Prices</h1>${ul(LINES)}${story.repeat(3)}`)).toBeNull();
  });
});

test.each([
  [
    'a story about what it lists',
    `<h1>Prices rise</h1><ul>${items(['1 kg rice', '500 g butter', '2 litres milk'])}</ul>
    <p>Rice costs a tenth more than it did last spring, the ministry said.</p>
    <p>Butter and milk have gone up too, for the first time in a decade.</p>`,
  ],
  [
    'a product with ingredients and directions',
    `<div class="ingredients"><h2>Ingredients</h2><ul>${items(['Aqua', 'Glycerin', 'Lanolin'])}</ul></div>
    <div class="directions"><h2>Directions</h2><p>Apply to dry hands every evening before going to bed.</p></div>`,
  ],
  [
    'a craft project',
    `<h2>What you'll need</h2>${ul(['A jar', 'Pebbles', 'Moss'])}
    ${ol(['Pour the pebbles into the jar.', 'Cover them with the moss.'])}`,
  ],
  [
    'an article with numbered contents',
    paragraphs([
      '1 Origins',
      '2 Later life',
      '3 Legacy',
      'A cup final was the first time that the club had played abroad.',
      'The second came nine years later, in front of a far larger crowd.',
      'Let us now turn to the years that followed the war.',
    ]),
  ],
])('%s is no recipe', (_what, html) => {
  expect(read(html)).toBeNull();
});
