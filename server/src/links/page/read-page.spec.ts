import fc from 'fast-check';
import { formatIngredient } from '../../../../shared/ingredients/formatIngredient';
import { formatMinutes } from '../../../../shared/recipes/durations';
import { draftSchema } from '../../../../shared/schemas/recipe';
import { openPage } from './page';
import { draftWithoutModel, readPage } from './read-page';

const read = (html, contentType = 'text/html') =>
  draftWithoutModel(
    readPage(
      openPage({
        url: 'https://pies.example/tarts/plum',
        contentType,
        bytes: Buffer.from(html),
      }),
    ),
  );

const LINES = ['200 g flour', '100 g butter', '3 eggs', '250 ml cream'];
const STEPS = [
  'Rub the butter into the flour.',
  'Bake with the eggs and cream.',
];
const TART = {
  '@type': 'Recipe',
  name: 'Tart',
  recipeIngredient: LINES,
  recipeInstructions: STEPS,
};

const script = data =>
  `<script type="application/ld+json">${typeof data === 'string' ? data : JSON.stringify(data)}</script>`;
const tartWith = fields => script({ ...TART, ...fields });
const items = (lines, attributes = '') =>
  lines.map(line => `<li ${attributes}>${line}</li>`).join('');

const linesOf = draft => draft.ingredients.map(row => formatIngredient(row));
const stepsOf = draft => draft.steps.map(step => step.text);
const sectionsOf = rows => rows.map(row => row.section);

function expectTart(html) {
  const draft = read(html);
  expect([draft.title, linesOf(draft), stepsOf(draft)]).toEqual([
    'Tart',
    LINES,
    STEPS,
  ]);
  return draft;
}

describe('JSON-LD', () => {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...TART });

  test.each([
    [
      'after other blocks',
      script({ '@type': 'BreadcrumbList' }) +
        script({ '@type': 'Organization' }) +
        script(TART),
    ],
    [
      'after a block that is beyond repair',
      script('{"a": }} <') + script(TART),
    ],
    ['after a teaser', script([{ '@type': 'Recipe', name: 'Soup' }, TART])],
    [
      'nested in a graph',
      script({
        '@graph': [{ mainEntity: { ...TART, '@type': ['Recipe', 'Article'] } }],
      }),
    ],
    [
      'with a trailing comma and a raw line break',
      script(json.replace('"]', '",]').replace('200 g', '200\ng')),
    ],
    ['inside comment marks', script(`//<![CDATA[\n${json};\n//]]>`)],
    [
      'in a string of JavaScript',
      `<script>chunks.push([1,${JSON.stringify(json)}])</script>`,
    ],
    [
      'with its lists as strings',
      tartWith({
        recipeIngredient: LINES.join('<br>'),
        recipeInstructions: `<ol>${items(STEPS)}</ol>`,
      }),
    ],
  ])('is found %s', (_where, html) => {
    expectTart(html);
  });

  test('steps nested in sections keep their order and headings', () => {
    const section = (name, texts) => ({
      '@type': 'HowToSection',
      name,
      itemListElement: texts.map(text => ({
        '@type': 'HowToStep',
        name: text,
        text,
      })),
    });
    const draft = read(
      tartWith({
        recipeInstructions: [
          section('Pastry', ['Rub.', 'Chill.']),
          section('Custard', ['Whisk.', 'Pour.', 'Bake.']),
        ],
      }),
    );

    expect(stepsOf(draft)).toEqual([
      'Rub.',
      'Chill.',
      'Whisk.',
      'Pour.',
      'Bake.',
    ]);
    expect(sectionsOf(draft.steps)).toEqual([
      'Pastry',
      'Pastry',
      'Custard',
      'Custard',
      'Custard',
    ]);
  });

  test("a step's title is kept, and its number is not", () => {
    const { steps } = expectTart(
      tartWith({
        recipeInstructions: [
          { name: 'Step 1', text: STEPS[0] },
          { name: 'Finish', text: STEPS[1] },
        ],
      }),
    );
    expect(sectionsOf(steps)).toEqual([null, 'Finish']);
  });

  test('entities and tags go, and a less-than sign stays', () => {
    const recipeInstructions = [
      '<p>Saut&eacute; the cook&#39;s leeks</p>',
      'Keep it <70 °C',
      '&lt;b&gt;Salt&lt;/b&gt; &amp;amp; serve',
    ];
    expect(stepsOf(read(tartWith({ recipeInstructions })))).toEqual([
      "Sauté the cook's leeks",
      'Keep it <70 °C',
      'Salt & serve',
    ]);
  });

  test('durations may last for days', () => {
    const { prepMin, cookMin } = read(
      tartWith({ prepTime: 'P2D', cookTime: 'PT95M' }),
    );
    expect([prepMin, cookMin]).toEqual([2880, 95]);
    expect([prepMin, cookMin].map(formatMinutes)).toEqual([
      '2 days',
      '1 h 35 min',
    ]);
  });

  test('a yield that is not servings keeps its words', () => {
    expect(
      read(tartWith({ recipeYield: ['12', '12 tartlets'] })),
    ).toMatchObject({ yieldText: '12 tartlets', servingsAssumed: true });
  });

  test.each([
    ['a relative link', tartWith({ image: [{ url: '/plum.jpg' }] })],
    [
      'a pointer into the graph',
      script([
        { ...TART, image: { '@id': '#p' } },
        { '@id': '#p', url: '/plum.jpg' },
      ]),
    ],
    [
      "the page's own",
      `<meta property="og:image" content="//pies.example/plum.jpg">${script(TART)}`,
    ],
  ])('the picture may be %s', (_kind, html) => {
    expect(read(html).imageUrl).toBe('https://pies.example/plum.jpg');
  });
});

describe('character sets', () => {
  const name = 'Rødgrød med fløde';
  const html = tartWith({ name });

  test.each([
    ['undeclared UTF-8', html, undefined],
    [
      'windows-1252 declared in the page',
      Buffer.from(`<meta charset="windows-1252">${html}`, 'latin1'),
      undefined,
    ],
    [
      'windows-1252 declared in the header',
      Buffer.from(html, 'latin1'),
      'text/html; charset=windows-1252',
    ],
  ])('%s', (_kind, bytes, contentType) => {
    expect(read(bytes, contentType).title).toBe(name);
  });
});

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

  test('a remark that only the page has is kept', () => {
    const draft = read(
      script(TART) + card(LINES.with(2, '3 eggs <em>beaten</em>')),
    );
    expect(draft.ingredients[2]).toMatchObject({
      name: 'eggs',
      note: 'beaten',
    });
  });
});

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
      `<ul>${items(LINES)}</ul><ul>${items(['Send to my phone'])}</ul>`,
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

describe('whatever the page holds', () => {
  test('any values in the fields give a valid draft or none', () => {
    const fields = [
      'name',
      'recipeIngredient',
      'recipeInstructions',
      'recipeYield',
      'prepTime',
      'image',
    ];
    fc.assert(
      fc.property(
        fc.dictionary(
          fc.constantFrom(...fields),
          fc.jsonValue({ stringUnit: 'binary' }),
        ),
        values => {
          const draft = read(tartWith(values));
          expect(draft && draftSchema.safeParse(draft).error).toBeFalsy();
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });

  test.each([
    ['endless nesting', '<div>'.repeat(500_000)],
    ['endless elements', '<p>1</p>'.repeat(500_000)],
    ['endlessly nested data', script('[{"a":'.repeat(50_000))],
  ])('the recipe before %s is still read', (_kind, rest) => {
    expectTart(script(TART) + rest);
  });
});
