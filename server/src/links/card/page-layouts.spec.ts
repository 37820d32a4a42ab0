import {
  expectTart,
  items,
  LINES,
  linesOf,
  read,
  sectionsOf,
  STEPS,
  stepsOf,
  tartWith,
} from '../../../test/tart-page';

const INGREDIENTS = `<h1>Tart</h1><ul class="ingredients">${items(LINES)}</ul>`;
const METHOD = `<ol class="method">${items(STEPS)}</ol>`;
const [RUB, BAKE] = STEPS;

describe('the whole method is read, and no more,', () => {
  test.each([
    ['with its first step as bare text', `${RUB}<p>${BAKE}</p>`],
    ['with a closing paragraph', `<ul><li>${RUB}</li></ul><p>${BAKE}</p>`],
    [
      'with tips below it',
      `<ul>${items(STEPS)}</ul><h4>Tips</h4><p>Serve it warm with cold cream.</p>`,
    ],
    [
      'with a footnote below it',
      `<ul>${items(STEPS)}</ul><p>* Bake it blind for a crisper base.</p>`,
    ],
    [
      'with each step under its own foods',
      STEPS.map(
        step => `<p class="step__ingredients">3 eggs</p><p>${step}</p>`,
      ).join(''),
    ],
    [
      'around advertisements and credits',
      `<p>${RUB}</p><p>- Anzeige -</p><p>Photo: May Lee</p><p>${BAKE}</p>`,
    ],
    [
      'with a word that opens an explanation',
      `<p>${RUB.replace('butter', '<button>butter</button>')}</p><p>${BAKE}<button>Start timer</button></p>`,
    ],
  ])('%s', (_layout, method) => {
    expectTart(`${INGREDIENTS}<div class="method">${method}</div>`);
  });

  test('under a heading that is repeated for each part', () => {
    expectTart(
      INGREDIENTS +
        STEPS.map(step => `<h2>Method</h2><ol><li>${step}</li></ol>`).join(''),
    );
  });

  test('from several boxes of a kind', () => {
    const steps = [...STEPS, 'Leave it to cool.', 'Serve it in thin slices.'];
    const box = texts => `<div class="text"><p>${texts.join('<p>')}</div>`;
    const draft = read(
      INGREDIENTS +
        box(steps.slice(0, 3)) +
        box([steps[3], 'Thanks for reading this far.']),
    );
    expect(stepsOf(draft)).toEqual(steps);
  });

  test('with a step that begins like a credit', () => {
    const steps = [...STEPS, 'Photo: crimp the edge like this, then chill it.'];
    const draft = read(`${INGREDIENTS}<ol class="method">${items(steps)}</ol>`);
    expect(stepsOf(draft)).toEqual(steps);
  });

  test('in a language whose verbs are unknown, if it uses the ingredients', () => {
    const list = `<h2>Hozzávalók</h2><ul>${items(['3 db tojás', '100 g cukor', '200 g liszt'])}</ul>`;
    const method =
      'A tojásokat a cukorral habosra verjük, aztán beleszitáljuk a lisztet.';
    const chat =
      'Ezt a süteményt még a nagymamámtól tanultam egy hosszú nyári délutánon.';
    expect(stepsOf(read(`${list}<p>${method}</p>`))).toEqual([method]);
    expect(read(`${list}<p>${chat}</p>`)).toBeNull();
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
])('%s is no recipe', (_what, html) => {
  expect(read(html)).toBeNull();
});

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

describe("the site's name is no title", () => {
  test('at the end of the data’s', () => {
    expectTart(tartWith({ name: 'Tart - Pies' }));
  });

  test('as the headline and the start of the tab’s', () => {
    expectTart(`<meta property="og:site_name" content="May’s Oven"><title>May's oven | Tart</title>
      <h1>May’s Oven</h1><ul class="ingredients">${items(LINES)}</ul>${METHOD}`);
  });
});
