import { dinner, MENU_ID } from '../../test/menuFixtures';
import { editLine, typedLine } from './edits';
import { needsOf } from './needs';
import { lineAsText, shoppingList, shoppingListAsText } from './shoppingList';

/** The list of a menu that has a meal for each ingredient line. */
function listOf(lines, edits = [], unitSystem = 'asWritten') {
  const meals = lines.map((line, index) =>
    dinner(1, `Meal ${index + 1}`, { lines: [line] }),
  );
  return shoppingList(needsOf(meals, 4, unitSystem), edits);
}

const textsOf = (...args) => listOf(...args).map(lineAsText);

test.each([
  [['2 shallots', '3 shallots'], '5 shallots'],
  [['3.00 kg potatoes', '1.50 kg potatoes'], '4.5 kg potatoes'],
  [['300 g rice', '0.5 kg rice', '1 cup rice'], '800 g + 1 cup rice'],
  [['1 Tomato', '2 ripe tomatoes, chopped'], '3 tomatoes'],
  [['1 onion', '1 large onion', '1 finely chopped onion'], '3 onions'],
  [['1 cup peeled and diced carrots', '1 cup grated carrot'], '2 cups carrots'],
  [['1 Zwiebel', '2 Zwiebeln'], '3 Zwiebeln'],
  [['1 red chilli', '2 red chillies'], '3 red chillies'],
  [['2 garlic cloves', '1 clove garlic, minced'], '3 cloves garlic'],
  [['100 g creme fraiche', '50 g crème fraîche'], '150 g crème fraîche'],
  [['1 tbsp olive oil', '3 tsp olive oil'], '2 tbsp olive oil'],
  [['20 tbsp olive oil', '12 tbsp olive oil'], '475 ml olive oil'],
  [['2 EL Rapsöl', '3 TL Rapsöl'], '3 EL Rapsöl'],
  [['8 oz butter', '1 lb butter'], '1½ lb butter'],
  [['750 ml milk', '2 cups milk'], '1.25 l milk'],
  [['1 cup plus 4 tbsp flour'], '1¼ cups flour'],
  [['1 (400 g) tin beans', '2 (400 g) tins beans'], '3 (400 g) tins beans'],
  [
    ['1 (400 g) tin beans', '1 (200 g) tin beans'],
    '1 (200 g) tin + 1 (400 g) tin beans',
  ],
  [['½ lemon', '1 lemon'], '2 lemons'],
  [['⅓ onion', '⅓ onion', '⅓ onion'], '1 onion'],
  [['3-5 sage leaves'], '5 sage leaves'],
  [['salt, to taste', '1 tsp salt'], '1 tsp salt'],
  [['200 g fresh or frozen peas'], '200 g fresh or frozen peas'],
  [['1 courgette', '2 zucchini'], '3 courgettes'],
  [['3 scallions', '2 spring onions'], '5 spring onions'],
  [['200 g ground beef', '100 g beef, minced'], '300 g minced beef'],
  [['100 g plain flour', '50 g flour'], '150 g plain flour'],
  [['1 tin chickpeas', '200 g chickpeas'], '1 tin + 200 g chickpeas'],
  [['2 chopped tomatoes', '2 tomatoes'], '4 tomatoes'],
  [['1 Zwiebel(n)', '2 Zwiebeln'], '3 Zwiebeln'],
  [['3 eggs, plus 1 for glazing'], '4 eggs'],
  [['100 g butter, softened, plus 20 g for the tin'], '120 g butter'],
  [['2 tbsp oil, plus a little for brushing'], '2 tbsp oil'],
  [['250 g flour (2 cups plus 1 tbsp)'], '250 g flour'],
  [['50 g rice', 'rice, to serve'], '50 g + extra rice'],
  [['1 leg of lamb, about 2 kg'], '1 (2 kg) leg of lamb'],
  [['2 steaks (200 g each)', '2 steaks, 400 g'], '4 (200 g) steaks'],
  [['2 peppers (red, yellow or green)'], '2 peppers'],
  [['1 large or 2 small onions'], '1 large onion'],
  [
    ['1 large or 2 small onions', '2 large or 3-4 small onions'],
    '3 large onions',
  ],
  [['3 + 1 eggs', '2 eggs'], '6 eggs'],
  [['0.2 g saffron'], '0.2 g saffron'],
  [['300 g 豆腐', '200 g 豆腐'], '500 g 豆腐'],
])('%j make one line, %s', (lines, text) => {
  expect(textsOf(lines)).toEqual([text]);
});

test.each([
  ['400 g chopped tomatoes', '400 g tomatoes'],
  ['500 g minced beef', '500 g beef'],
  ['1 tsp crushed red pepper', '1 red pepper'],
  ['1 tsp dried thyme', '1 tsp fresh thyme'],
  ['1 tsp ground ginger', '1 tsp grated ginger'],
  ['200 g cooked rice', '200 g rice'],
  ['1 red onion', '1 onion'],
  ['100 g brown sugar', '100 g white sugar'],
  ['200 g chocolate (dark)', '100 g chocolate (white)'],
  ['200 g spinach, frozen', '100 g spinach'],
  ['500 g beef, minced', '500 g beef, cubed'],
  ['1 tin tomatoes', '3 tomatoes'],
  ['2 peppers', '1 tsp pepper'],
  ['2 Paprika', '1 TL Paprika'],
  ['1 tsp coriander', '1 bunch cilantro'],
  ['200 g pâtes', '100 g pâté'],
  ['100 g bò', '100 g bơ'],
])('%j and %j are different things to buy', (...lines) => {
  expect(listOf(lines)).toHaveLength(2);
});

test.each([
  [
    ['salt & pepper', '1 tsp salt', 'black pepper'],
    ['black pepper', '1 tsp salt'],
  ],
  [
    ['2 eggs plus 1 yolk', '2 egg yolks'],
    ['3 egg yolks', '2 eggs'],
  ],
])('a line that names two foods counts for both: %j', (lines, texts) => {
  expect(textsOf(lines)).toEqual(texts);
});

test('an own recipe for 2 is bought for the 6 of the menu', () => {
  const meal = dinner(1, 'Orzo', { servings: 2, lines: ['150 g orzo'] });
  expect(shoppingList(needsOf([meal], 6), []).map(lineAsText)).toEqual([
    '450 g orzo',
  ]);
});

test('tap water is left out, and other water is not', () => {
  const tap = [
    '1 l water',
    '2 cups boiling water',
    '3 tbsp ice-cold water',
    '200 ml lauwarmes Wasser',
    "20 cl d'eau tiède",
  ];
  const bought = [
    '1 cup coconut water',
    '1 l sparkling water',
    '1 bottle water',
  ];
  expect(textsOf([...tap, ...bought])).toEqual(bought);
});

test("amounts follow the cook's unit system, but spoons stay spoons", () => {
  expect(textsOf(['1 lb beef', '2 tbsp oil'], [], 'metric')).toEqual([
    '455 g beef',
    '2 tbsp oil',
  ]);
  expect(textsOf(['900 g beef'], [], 'us')).toEqual(['2 lb beef']);
});

test.each([
  ['2 red peppers', 'produce'],
  ['1 pepper, diced', 'produce'],
  ['1 serrano chile pepper', 'produce'],
  ['black pepper', 'spices'],
  ['200 g Käse', 'dairy'],
  ['1 bunch thyme', 'produce'],
  ['1 tsp dried thyme', 'spices'],
  ['4 whole cloves', 'spices'],
  ['4 bone-in chicken thighs', 'meat'],
  ['300 g monkfish', 'meat'],
  ['1 l chicken stock', 'tins'],
  ['1 tin tomatoes', 'tins'],
  ['200 g tuna in olive oil', 'tins'],
  ['400 ml coconut milk', 'tins'],
  ['250 g egg noodles', 'dry'],
  ['200 g frozen spinach', 'frozen'],
  ['500 g Weizenmehl', 'baking'],
  ['6 bamboo skewers', 'other'],
])('%s are found under %s', (line, aisle) => {
  expect(listOf([line])).toMatchObject([{ aisle }]);
});

describe('after a swap', () => {
  const editOf = (line, change) => editLine(listOf([line])[0], change, 1000);
  const tick = line => editOf(line, { checked: true });

  test.each([
    ['300 g rice', '0.3 kg rice', true],
    ['300 g rice', '200 g rice', true],
    ['1¼ onions', '2 onions', true],
    ['300 g rice', '301 g rice', false],
    ['300 g rice', '1 cup rice', false],
    ['salt', '2 tsp salt', false],
  ])('a tick on %s holds for %s: %s', (before, after, holds) => {
    expect(listOf([after], [tick(before)])).toMatchObject([
      { checked: holds, needsMore: !holds },
    ]);
  });

  test('a removed food comes back when more of it is needed', () => {
    const edits = [editOf('200 g chicken', { removed: true })];
    expect(listOf(['150 g chicken'], edits)).toMatchObject([{ removed: true }]);
    expect(listOf(['1 kg chicken'], edits)).toMatchObject([{ removed: false }]);
  });

  test('own lines and removed seasonings stay, and what no meal needs goes', () => {
    const edits = [
      typedLine(MENU_ID, 'foil'),
      editOf('1 tsp salt', { removed: true }),
      tick('300 g rice'),
    ];
    expect(listOf(['2 tsp salt'], edits)).toMatchObject([
      { name: 'foil', own: true },
      { name: 'salt', removed: true },
    ]);
  });
});

test.each([
  ['2 l oat milk', { quantity: 2, unit: 'l', name: 'oat milk' }],
  ['2 bottles of wine', { quantity: 2, unit: 'bottles', name: 'wine' }],
  ['milk, lactose free', { quantity: null, name: 'milk, lactose free' }],
  ['2% milk', { quantity: null, name: '2% milk' }],
  ['7up', { quantity: null, name: '7up' }],
])('the cook can add %j', (typed, line) => {
  expect(typedLine(MENU_ID, typed)).toMatchObject(line);
});

test('the shared text has what is still to buy, by aisle', () => {
  const lines = ['300 g rice', '2 leeks', '1 lemon', '1 tsp salt', '2 eggs'];
  const [eggs, , , , salt] = listOf(lines);
  const edits = [
    editLine(eggs, { checked: true }, 1),
    editLine(salt, { removed: true }, 1),
  ];

  expect(shoppingListAsText('This week', listOf(lines, edits))).toBe(
    `Shopping list: This week

Fruit and vegetables
- 2 leeks
- 1 lemon

Pasta, grains and nuts
- 300 g rice`,
  );
});
