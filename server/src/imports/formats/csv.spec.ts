import fc from 'fast-check';
import { contentsOf } from './file-contents';

const recordsOf = csv => contentsOf(Buffer.from(csv));
const recipesOf = async csv =>
  (await recordsOf(csv)).map(record => record.read());

const HEADER = [
  'Title',
  'Ingredients',
  'Directions',
  'Servings',
  'Cook Time',
  'Tags',
];
const ROWS = [
  [
    'Crème brûlée',
    '"0,5 l cream\n4 yolks, beaten"',
    '"Whisk; then bake.\nChill."',
    '6',
    '40',
    '"Sweet, French"',
  ],
  ['Toast', '2 slices bread', 'Toast them.', '1', '', ''],
];
const table = (rows, delimiter = ',') =>
  rows.map(row => row.join(delimiter)).join('\n');
const CLEAN = table([HEADER, ...ROWS]);

test('a clean CSV is mapped by its headers', async () => {
  expect((await recipesOf(CLEAN))[0]).toMatchObject({
    categories: ['Sweet', 'French'],
    draft: {
      title: 'Crème brûlée',
      servings: 6,
      cookMin: 40,
      ingredients: [
        { quantity: 0.5, unit: 'l', name: 'cream' },
        { quantity: 4, name: 'yolks', note: 'beaten' },
      ],
      steps: [{ text: 'Whisk; then bake.' }, { text: 'Chill.' }],
    },
  });
});

test.each([
  ['semicolons', table([HEADER, ...ROWS], ';')],
  ['tabs', table([HEADER, ...ROWS], '\t')],
  ['spaces after the commas', table([HEADER, ...ROWS], ', ')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  [
    'other header spellings',
    table([
      [
        ' NAME',
        'ingredients',
        'Method',
        'serves',
        'cook_time (min)',
        'Category',
      ],
      ...ROWS,
    ]),
  ],
  [
    'empty rows',
    table([[], HEADER, ['', '', ''], ROWS[0], [], ROWS[1], [' ']]),
  ],
  ['empty columns', table([HEADER, ...ROWS].map(row => ['', ...row, '', '']))],
  ['a title above the header', `My recipes, 2026\n\n${CLEAN}`],
  ["Excel's separator line", `sep=;\n${table([HEADER, ...ROWS], ';')}`],
  ['the header repeated', table([HEADER, ROWS[0], HEADER, ROWS[1]])],
])('%s gives the same recipes', async (_variant, csv) => {
  expect(await recipesOf(csv)).toEqual(await recipesOf(CLEAN));
});

test.each([
  [/UTF-8/, Buffer.from(CLEAN, 'latin1')],
  [/no Title column/, CLEAN.replace('Title', 'Thing')],
  [/neither an Ingredients nor a Directions/, 'Name,Rating\nMay,5'],
  [/no recipes under its header/, table([HEADER])],
  [/quotation mark in row 4/, `${CLEAN}\nSoup,"2 leeks`],
])('a file that would be misread is refused with %p', async (cause, csv) => {
  await expect(recordsOf(csv)).rejects.toThrow(cause);
});

test('a row whose cells have slipped, and a row of totals, are named instead of imported', async () => {
  const [, , slipped, footer] = await recordsOf(
    `${CLEAN}\nSoup,2 leeks, sliced,Boil.,2,20,Soups\nTotal,,,9,60,`,
  );
  expect(slipped.name).toBe('Soup');
  expect(slipped.read).toThrow('more cells than the header');
  expect(footer.read).toThrow('no ingredients, steps');
});

test('an unknown column is kept in the tips, and a list on one line is divided', async () => {
  const [{ draft }] = await recipesOf(
    'Title,Ingredients,Wine\nSoup,"2 leeks, sliced, 1 l stock; salt",Riesling',
  );
  expect(draft.tips).toBe('Wine: Riesling');
  expect(draft.ingredients.map(({ name }) => name)).toEqual([
    'leeks',
    'stock',
    'salt',
  ]);
});

test("a spreadsheet's numbers keep their value, and a date that could be two days keeps its words", async () => {
  const [{ draft }] = await recipesOf(
    'Title;Method;Prep time;Cook time (hours);Created\nHam;Cure it.;1.440;1,5;01/02/2024',
  );
  expect(draft).toMatchObject({
    prepMin: 1440,
    cookMin: 90,
    tips: 'Created: 01/02/2024',
  });
});

describe('numbers with an exponent', () => {
  test.each([
    ['1.2E+01', 12],
    ['6.00E+00', 6],
    ['1,20E+01', 12],
    ['2e1', 20],
  ])('%s servings are %d', async (written, servings) => {
    const [{ draft }] = await recipesOf(
      `Title;Method;Servings\nSoup;Boil.;${written}`,
    );
    expect(draft).toMatchObject({ servings, yieldText: null });
  });

  test('keep their value in every column of numbers, and their spelling elsewhere', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 16_000 }).map(eighths => eighths / 8),
        fc.integer({ min: 1, max: 50 }),
        fc.integer({ min: 1, max: 5000 }),
        fc.integer({ min: 1, max: 80 }).map(eighths => eighths / 8),
        fc.integer({ min: 1, max: 5 }),
        async (...numbers) => {
          const [quantity, servings, prepMin, hours, stars] = numbers;
          const [recipe] = await recipesOf(
            'Title,Ingredient,Unit,Quantity,Yield,Prep time,Cook time (h),Rating\n' +
              `1E2,flour,g,${numbers.map(number => number.toExponential())}\n,salt`,
          );
          expect(recipe).toMatchObject({
            stars,
            draft: {
              title: '1E2',
              servings,
              prepMin,
              cookMin: Math.round(hours * 60),
              ingredients: [{ quantity, unit: 'g' }, { name: 'salt' }],
            },
          });
        },
      ),
      { seed: 7 },
    ));
});

test('a unit in full-width brackets counts, and a time without a zone is UTC', async () => {
  const [recipe] = await recipesOf(
    'Title,Method,Cook time （hours）,Created\nHam,Cure it.,1.5,2023-10-13 20:29:29',
  );
  expect(recipe.draft.cookMin).toBe(90);
  expect(recipe.createdAt.toISOString()).toBe('2023-10-13T20:29:29.000Z');
});

test("Plan to Eat's headings become sections", async () => {
  const [{ draft }] = await recipesOf(
    'Title,Ingredients\nPie,", Pastry\n200 g flour"',
  );
  expect(draft.ingredients).toMatchObject([
    { name: 'flour', section: 'Pastry' },
  ]);
});

test.each(['originalPicture', 'Original picture'])(
  "My Recipe Box's second category doesn't push %s out of place",
  async photo => {
    const [recipe] = await recipesOf(
      `title,ingredients,favorite,categories,source,${photo},\n` +
        'Slaw,1 cabbage,true,Sides,Salads,https://a.example/slaw,https://a.example/slaw.jpg',
    );
    expect(recipe).toMatchObject({
      favorite: true,
      categories: ['Sides', 'Salads'],
      draft: { sourceUrl: 'https://a.example/slaw' },
      photos: ['https://a.example/slaw.jpg'],
    });
  },
);

describe('other layouts', () => {
  const SOUP =
    'Title,Ingredients,Steps\nSoup,"2 kg leeks\n1 l stock\nsalt","Chop.\nBoil."';

  test.each([
    [
      'a row for each ingredient, with the title once',
      'Title,Ingredient,Steps\nSoup,2 kg leeks,Chop.\n,1 l stock,Boil.\n,salt,',
    ],
    [
      'a row for each ingredient, with amounts apart and the rest repeated',
      table([
        ['Recipe', 'Quantity', 'Unit', 'Ingredient', 'Method'],
        ...['2,kg,leeks', '1,l,stock', ',,salt'].map(cells => [
          'Soup',
          cells,
          '"Chop.\nBoil."',
        ]),
      ]),
    ],
    [
      'numbered columns',
      'Title,Ingredient 1,Ingredient 2,Ingredient 3,Step 1,Step 2\nSoup,2 kg leeks,1 l stock,salt,Chop.,Boil.',
    ],
    [
      'lists on one line',
      'Title,Ingredients,Steps\nSoup,2 kg leeks; 1 l stock; salt,1. Chop. 2. Boil.',
    ],
  ])('%s', async (_layout, csv) => {
    expect(await recipesOf(csv)).toEqual(await recipesOf(SOUP));
  });

  test('a failed formula, a row pasted from a page and a row of totals add and hide nothing', async () => {
    const [soup, totals] = await recordsOf(
      'Title,Quantity,Ingredient,Steps\nLeek soup,#DIV/0!,leeks,Boil it.\n' +
        '<b>Leek\u00a0soup</b>&nbsp;,2,onions,Boil\u00a0it.\nTotal,2,,',
    );
    expect(soup.read().draft).toMatchObject({
      ingredients: [{ name: 'leeks' }, { name: 'onions', section: null }],
      steps: [{ text: 'Boil it.' }],
    });
    expect(totals.read).toThrow('no ingredients, steps');
  });

  test('words that stand alone in the column of amounts are kept', async () => {
    const [{ draft }] = await recipesOf(
      'Title,Quantity,Ingredient\nPie,For the crust:,\nPie,2,eggs\nPie,salt,',
    );
    expect(draft.ingredients).toMatchObject([
      { section: 'For the crust', name: 'eggs' },
      { name: 'salt' },
    ]);
  });

  test('namesakes, and a recipe without a title, stay apart', async () => {
    expect(
      await recipesOf(
        'Title,Ingredients,Steps\nEgg,1 egg,Boil.\nEgg,2 eggs,Fry.\n,1 leek,Chop.',
      ),
    ).toHaveLength(3);
  });

  test('foods without amounts are divided at commas', async () => {
    const [{ draft }] = await recipesOf(
      'Title,Ingredients\nSoup,"leeks, stock, salt"',
    );
    expect(draft.ingredients).toHaveLength(3);
  });

  test('a second name and a time that is no number keep their words', async () => {
    const [{ draft }] = await recipesOf(
      'Title,Steps,Name,Cook time\nSoup,Boil.,May,1 CD',
    );
    expect(draft.tips).toBe('Name: May\n\nCook time: 1 CD');
  });
});

test('a long file is read whole', async () => {
  const rows = Array(1000).fill(ROWS[0]);
  const records = await recordsOf(table([HEADER, ...rows]));
  expect(records.map(({ name }) => name)).toEqual(rows.map(([title]) => title));
});

test('thousands of blank columns beside thousands of rows are refused, not walked through', async () => {
  const rows = Array.from({ length: 2000 }, (_, at) => ['Soup', `${at} leeks`]);
  const csv = table([
    ['Title', 'Ingredients', ...Array(9000).fill('x')],
    ...rows,
  ]);
  await expect(recordsOf(csv)).rejects.toMatchObject({ status: 413 });
});
