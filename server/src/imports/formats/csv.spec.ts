import { contentsOf } from './file-contents';

const recordsOf = csv =>
  contentsOf(Buffer.from(csv), { beside: () => undefined }).records;
const recipesOf = csv => recordsOf(csv).map(record => record.read());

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

test('a clean CSV is mapped by its headers', () => {
  expect(recipesOf(CLEAN)[0]).toMatchObject({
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
])('%s gives the same recipes', (_variant, csv) => {
  expect(recipesOf(csv)).toEqual(recipesOf(CLEAN));
});

test.each([
  [/UTF-8/, Buffer.from(CLEAN, 'latin1')],
  [/no Title column/, CLEAN.replace('Title', 'Thing')],
  [/neither an Ingredients nor a Directions/, 'Name,Rating\nMay,5'],
  [/no recipes under its header/, table([HEADER])],
  [/quotation mark in row 4/, `${CLEAN}\nSoup,"2 leeks`],
])('a file that would be misread is refused with %p', (cause, csv) => {
  expect(() => recordsOf(csv)).toThrow(cause);
});

test('a row whose cells have slipped, and a row of totals, are named instead of imported', () => {
  const [, , slipped, footer] = recordsOf(
    `${CLEAN}\nSoup,2 leeks, sliced,Boil.,2,20,Soups\nTotal,,,9,60,`,
  );
  expect(slipped.name).toBe('Soup');
  expect(slipped.read).toThrow('more cells than the header');
  expect(footer.read).toThrow('no ingredients, steps');
});

test('an unknown column is kept in the tips, and a list on one line is divided', () => {
  const [{ draft }] = recipesOf(
    'Title,Ingredients,Wine\nSoup,"2 leeks, sliced, 1 l stock; salt",Riesling',
  );
  expect(draft.tips).toBe('Wine: Riesling');
  expect(draft.ingredients.map(({ name }) => name)).toEqual([
    'leeks',
    'stock',
    'salt',
  ]);
});

test("a spreadsheet's numbers keep their value, and a date that could be two days keeps its words", () => {
  const [{ draft }] = recipesOf(
    'Title;Method;Prep time;Cook time (hours);Created\nHam;Cure it.;1.440;1,5;01/02/2024',
  );
  expect(draft).toMatchObject({
    prepMin: 1440,
    cookMin: 90,
    tips: 'Created: 01/02/2024',
  });
});

test("Plan to Eat's headings become sections", () => {
  const [{ draft }] = recipesOf(
    'Title,Ingredients\nPie,", Pastry\n200 g flour"',
  );
  expect(draft.ingredients).toMatchObject([
    { name: 'flour', section: 'Pastry' },
  ]);
});

test("My Recipe Box's second category doesn't push the links out of place", () => {
  const [recipe] = recipesOf(
    'title,ingredients,favorite,categories,source,originalPicture,\n' +
      'Slaw,1 cabbage,true,Sides,Salads,https://a.example/slaw,https://a.example/slaw.jpg',
  );
  expect(recipe).toMatchObject({
    favorite: true,
    categories: ['Sides', 'Salads'],
    draft: { sourceUrl: 'https://a.example/slaw' },
    photos: ['https://a.example/slaw.jpg'],
  });
});
