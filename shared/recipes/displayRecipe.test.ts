import fc from 'fast-check';
import { parseIngredient } from '../ingredients/parseIngredient';
import { findUnit } from '../ingredients/units';
import { displayRecipe } from './displayRecipe';
import { scaleRecipe } from './scaleRecipe';
import { tidyRecipe } from './tidyRecipe';

const forEight = raw => tidyRecipe({ servings: 8, ...raw });
const shown = (line, options) =>
  displayRecipe(forEight({ ingredients: [line] }), options).ingredients[0]
    .items[0].text;

describe('scaling', () => {
  test.each([
    ['125 g butter', 1, '125 g butter'],
    ['1 1/8 cups milk', 1, '1⅛ cups milk'],
    ['2/3 cup barley', 1, '⅔ cup barley'],
    ['2/3 cup barley', 3, '2 cups barley'],
    ['125 g butter', 3, '380 g butter'],
    ['1 kg flour', 0.5, '0.5 kg flour'],
    ['2.3 kg flour', 0.5, '1.2 kg flour'],
    ['2 cups milk', 0.25, '½ cup milk'],
    ['2 1/4 cups oats', 2, '4½ cups oats'],
    ['¼ tsp cloves', 1 / 8, '0.031 tsp cloves'],
    ['3-5 sage leaves', 2, '6–10 sage leaves'],
    ['pepper to taste', 2, 'pepper, to taste'],
    ['1 cup (180 g) lentils', 3, '3 cups (540 g) lentils'],
    ['1 (400 g) tin beans', 3, '3 (400 g) tins beans'],
    ['1 tin beans, 240 g drained', 2, '2 tins beans, 240 g drained'],
    ['2 (8 oz) steaks', 2, '4 (8 oz) steaks'],
    ['1 stick (110 g) butter', 2, '2 sticks (220 g) butter'],
    ['4 fillets, about 150 g each', 2, '8 fillets, about 150 g each'],
    ['½ cup plus 2 tbsp sugar', 2, '1 cup plus 4 tbsp sugar'],
    ['3 eggs + 1 yolk', 2, '6 eggs + 2 yolks'],
    ['2 huevos y 1 yema', 2, '4 huevos, y 2 yemas'],
    ['1 cup minus 2 tbsp flour', 2, '2 cups minus 4 tbsp flour'],
    ['750 ml bis 1 l Brühe', 2, '1500 ml bis 2 l Brühe'],
    ['800 g tomatoes (2 x 400 g)', 2, '1600 g tomatoes, 4 x 400 g'],
    ['800 g Mais (2 Dosen à 400 g)', 2, '1600 g Mais, 4 Dosen à 400 g'],
    ['2 cans (15 oz each) beans', 2, '4 cans (15 oz each) beans'],
    ['1 cup - 125 g flour', 2, '2 cups (250 g) flour'],
    ['100 + 20 g sugar', 2, '200 g + 40 g sugar'],
    ['4 Schnitzel à 150 g', 2, '8 Schnitzel, à 150 g'],
    ['1 Liter Wasser (37 Grad)', 2, '2 Liter Wasser, 37 Grad'],
    ['1 cup water, 110 F', 2, '2 cups water, 110 F'],
    ['300 g or 2 leeks', 2, '600 g (or 4) leeks'],
    ['½ cup 1 stick butter', 2, '1 cup (2 sticks) butter'],
    ['3 + 1 eggs', 2, '6 + 2 eggs'],
    ['1 + 1½ cups rye', 2, '2 cups + 3 cups rye'],
    ['200g x 2 tins tuna', 2, '4 (200g) tins tuna'],
    ['1 lb or 3-4 pears', 2, '2 lb (or 6–8) pears'],
    ['1 large or 2 small leeks', 2, '2 large or 4 small leeks'],
    ['1 big or 2 small cloves garlic', 2, '2 big or 4 small cloves garlic'],
    ['1 lb beef, lean or 93/7 blend', 2, '2 lb beef, lean or 93/7 blend'],
    ['1 cup 2 tbsp rye', 2, '2 cups + 4 tbsp rye'],
    ['¼ cup 4 tbsp rye', 2, '½ cup (8 tbsp) rye'],
    ['1 can or 400 g beans', 2, '2 cans (or 800 g) beans'],
    ['1 (400 g) can or 2 cups beans', 2, '2 (400 g) cans (or 4 cups) beans'],
    ['1 sachet yeast (or 2 tsp)', 2, '2 sachets yeast, or 4 tsp'],
    ['1 Dose oder 300 g Mais', 2, '2 Dosen (oder 600 g) Mais'],
    ['1 cup or 2 (4 oz) sticks lard', 2, '2 cups (or 4 x 4 oz sticks) lard'],
    ['2 lb 8 piece chicken', 2, '4 lb 8 piece chicken'],
    ['4 plums, firm or 2 peaches', 2, '8 plums, firm or 4 peaches'],
    ['4 tbsp juice (juice of 2 limes)', 2, '8 tbsp juice, juice of 4 limes'],
    ['100 g flour, type 1 or 2 only', 2, '200 g flour, type 1 or 2 only'],
    ['¼ tsp (.5 g) mace', 2, '½ tsp (1 g) mace'],
    ['½ cup sugar +1 tsp', 2, '1 cup sugar, +2 tsp'],
    ['2 Forellen à je 300 g', 2, '4 Forellen, à je 300 g'],
    [
      '1 cup rye or 2 cups bran (90 g)',
      2,
      '2 cups rye, or 4 cups bran (180 g)',
    ],
    ['1 tbsp thyme or 1 tsp dried', 2, '2 tbsp thyme, or 2 tsp dried'],
    ['1 kg swede, in 2 cm cubes', 2, '2 kg swede, in 2 cm cubes'],
    ['200 g beans (8 hours in water)', 2, '400 g beans, 8 hours in water'],
    ['250 ml water (40 C)', 2, '500 ml water, 40 C'],
    ['200 ml cream (30%)', 2, '400 ml cream, 30%'],
    ['Juice of 1 lemon', 2, 'Juice of 2 lemons'],
    ['2 large eggs', 0.5, '1 large egg'],
    ['1 Dose Tomaten', 2, '2 Dosen Tomaten'],
    ['1 Zwiebel', 2, '2 Zwiebeln'],
    ['1 cuillère à soupe de miel', 3, '3 cuillères à soupe de miel'],
  ])('%s times %d is %s', (line, factor, expected) => {
    expect(shown(line, { servings: 8 * factor })).toBe(expected);
  });

  test.each([
    ['Makes 1.5 litres', 'Makes 3 litres'],
    ['12 cookies', '24 cookies'],
    ['3 x 450g jars', '6 x 450g jars'],
    ['1 cake (20 x 30 cm)', '2 cakes (20 x 30 cm)'],
    ['1 loaf', '2 loaves'],
    ['one 9-inch pie', '2 9-inch pies'],
    ['2 jars (250 ml each)', '4 jars (250 ml each)'],
    ['Serves 6-8', 'Serves 12–16'],
  ])('the yield %s doubles to %s', (yieldText, expected) => {
    expect(
      displayRecipe(forEight({ yieldText }), { servings: 16 }).yieldText,
    ).toBe(expected);
  });

  test('is exact for menus, and within two significant digits on screen', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 4000 }).map(quarters => quarters / 4),
        fc.constantFrom('g', 'kg', 'cup', 'tsp', ''),
        fc.integer({ min: 1, max: 50 }),
        (quantity, unit, servings) => {
          const line = `${quantity} ${unit} rice`;
          const exact = (quantity * servings) / 8;
          expect(
            scaleRecipe(forEight({ ingredients: [line] }), servings)
              .ingredients[0].quantity,
          ).toBe(exact);
          expect(
            Math.abs(
              parseIngredient(shown(line, { servings })).quantity / exact - 1,
            ),
          ).toBeLessThan(0.05);
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('metric and US display', () => {
  test.each([
    ['1 cup flour', 'metric', '240 ml flour'],
    ['8 oz cheddar', 'metric', '230 g cheddar'],
    ['3 lb pork', 'metric', '1.4 kg pork'],
    ['1 lb 2 oz plums', 'metric', '510 g plums'],
    ['2 tbsp oil', 'metric', '2 tbsp oil'],
    ['1 cup sugar (200 g)', 'metric', '200 g (1 cup) sugar'],
    ['1 cup (2 sticks/226 g) butter', 'metric', '226 g (1 cup) butter'],
    ['1 (14 oz) can tomatoes', 'metric', '1 (400 g) can tomatoes'],
    [
      '½ cup (120 ml) plus 2 tbsp milk',
      'metric',
      '120 ml (½ cup) plus 2 tbsp milk',
    ],
    [
      '½ cup plus 2 tbsp (150 ml) milk',
      'metric',
      '150 ml (½ cup plus 2 tbsp) milk',
    ],
    ['1 cup water (110°F)', 'metric', '240 ml water, 43°C'],
    ['2 c. de azúcar', 'metric', '2 c. de azúcar'],
    ['1 c.s. de miel', 'metric', '1 c.s. de miel'],
    ['1 cc sel', 'us', '1 cc sel'],
    ['800g/1lb 12oz potatoes', 'us', '1 lb + 12oz (800 g) potatoes'],
    ['200 g flour', 'us', '7 oz flour'],
    ['1 kg potatoes', 'us', '2¼ lb potatoes'],
    ['250-500 ml stock', 'us', '1–2 cups stock'],
    ['30 ml rum', 'us', '2 tbsp rum'],
    ['2 g saffron', 'us', '2 g saffron'],
    ['2 Tassen Reis', 'metric', '2 Tassen Reis'],
    ['1 cup flour', 'asWritten', '1 cup flour'],
  ])('%s in %s is %s', (line, unitSystem, expected) => {
    expect(shown(line, { unitSystem })).toBe(expected);
  });

  test.each([
    ['Heat the oven to 180°C.', 'us', 'Heat the oven to 350°F.'],
    ['Oven at 220C/200C fan.', 'us', 'Oven at 425°F/400°F fan.'],
    ['Ofen auf 180 Grad heizen.', 'us', 'Ofen auf 350°F heizen.'],
    ['Boil the syrup to 118 °C.', 'us', 'Boil the syrup to 244°F.'],
    ['Bake at 350 degrees.', 'metric', 'Bake at 180°C.'],
    [
      'Roast until it reads 160-165°F.',
      'metric',
      'Roast until it reads 71-74°C.',
    ],
    ['Bake at 350°F (175°C).', 'metric', 'Bake at 350°F (175°C).'],
    [
      'Bake, turning it 180 degrees once.',
      'us',
      'Bake, turning it 180 degrees once.',
    ],
    ['Bake at 220°C (fan 200).', 'us', 'Bake at 425°F (fan 400°F).'],
    ['Lower the oven by 25°F.', 'metric', 'Lower the oven by 14°C.'],
    ['Add 2 C flour.', 'us', 'Add 2 C flour.'],
  ])('"%s" in %s is "%s"', (step, unitSystem, expected) => {
    expect(
      displayRecipe(forEight({ steps: [step] }), { unitSystem }).steps[0]
        .items[0].text,
    ).toBe(expected);
  });

  test.each([
    ['200 g flour', '1 pint milk'],
    ['2 cups flour', '470 ml milk'],
  ])('a pint beside %s is %s in metric', (other, expected) => {
    const recipe = forEight({ ingredients: ['1 pint milk', other] });
    expect(
      displayRecipe(recipe, { unitSystem: 'metric' }).ingredients[0].items[0]
        .text,
    ).toBe(expected);
  });

  test('keeps weight as weight and volume as volume, and leaves the recipe alone', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2000 }),
        fc.constantFrom('g', 'kg', 'oz', 'lb', 'ml', 'dl', 'cups', 'fl oz'),
        fc.constantFrom('metric', 'us'),
        (quantity, unit, unitSystem) => {
          const recipe = forEight({
            ingredients: [`${quantity} ${unit} rice`],
          });
          Object.freeze(recipe.ingredients[0]);
          const converted = parseIngredient(
            displayRecipe(recipe, { unitSystem }).ingredients[0].items[0].text,
          );
          const [before, after] = [findUnit(unit), findUnit(converted.unit)];
          expect(after.kind).toBe(before.kind);
          expect(
            Math.abs(
              (converted.quantity * after.factor) / (quantity * before.factor) -
                1,
            ),
          ).toBeLessThan(0.061);
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('groups lines by section and numbers them through the recipe', () => {
  const { steps } = displayRecipe(
    forEight({ steps: ['Heat the oven.\nPastry:\nRub in.\nChill.'] }),
  );
  expect(steps).toEqual([
    { title: null, items: [{ index: 0, text: 'Heat the oven.' }] },
    {
      title: 'Pastry',
      items: [
        { index: 1, text: 'Rub in.' },
        { index: 2, text: 'Chill.' },
      ],
    },
  ]);
});

test.each([
  [
    '200 g de farine',
    'Mettre la farine dans un bol avec les œufs et mélanger.',
  ],
  [
    '200 g di farina',
    'Versare il latte nella farina, poi mescolare fino a che è liscio.',
  ],
  ['200 g de harina', 'Batir los huevos y el azúcar hasta que doblen.'],
])('%s keeps its linking word', (line, step) => {
  expect(
    displayRecipe(forEight({ ingredients: [line], steps: [step] }))
      .ingredients[0].items[0].text,
  ).toBe(line);
});
