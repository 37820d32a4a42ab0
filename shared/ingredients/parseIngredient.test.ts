import fc from 'fast-check';
import { ingredientSchema } from '../schemas/recipe';
import { formatIngredient } from './formatIngredient';
import { parseIngredient } from './parseIngredient';

const read = line => {
  const { quantity, quantityMax, unit, name, note } = parseIngredient(line);
  return [quantityMax ? [quantity, quantityMax] : quantity, unit, name, note];
};

const reads = (title, rows) =>
  describe(title, () => {
    test.each(
      rows.map(([line, quantity, unit, name, note = null]) => [
        line,
        [quantity, unit, name, note],
      ]),
    )('%s', (line, parts) => {
      expect(read(line)).toEqual(parts);
      expect(read(formatIngredient(parseIngredient(line)))).toEqual(parts);
    });
  });

reads('numbers', [
  ['1½ cups flour, sifted', 1.5, 'cups', 'flour', 'sifted'],
  ['1 ½ cups milk', 1.5, 'cups', 'milk'],
  ['2 1/4 cups oats', 2.25, 'cups', 'oats'],
  ['1-1/2 cups oats', 1.5, 'cups', 'oats'],
  ['1 e 1/2 xícaras de leite', 1.5, 'xícaras', 'leite'],
  ['2/3 cup barley', 2 / 3, 'cup', 'barley'],
  ['½ tsp mace', 0.5, 'tsp', 'mace'],
  ['.5 oz yeast', 0.5, 'oz', 'yeast'],
  ['0,75 l Milch', 0.75, 'l', 'Milch'],
  ['1,250 kg Rinderbraten', 1.25, 'kg', 'Rinderbraten'],
  ['1.500 g Mehl', 1500, 'g', 'Mehl'],
  ['1,000 ml water', 1000, 'ml', 'water'],
  ['two leeks', 2, null, 'leeks'],
  ['half an onion', 0.5, null, 'onion'],
  ['an onion', 1, null, 'onion'],
  ['a pinch of salt', 1, 'pinch', 'salt'],
  ['2 dozen mussels', 24, null, 'mussels'],
  ['media docena de huevos', 6, null, 'huevos'],
  ['ein halber Liter Milch', 0.5, 'Liter', 'Milch'],
  ['trois quarts de litre de lait', 0.75, 'litre', 'lait'],
]);

reads('regional and hurried spellings', [
  ['1 000 g de farine', 1000, 'g', 'farine'],
  ["1 500 ml d'eau", 1500, 'ml', 'eau'],
  ["1'000 g Mehl", 1000, 'g', 'Mehl'],
  ['1.125 g yeast', 1.125, 'g', 'yeast'],
  ['1 250 g steak', 1, null, 'steak', '(250 g)'],
  ['1 - 1/2 cups flour', 1.5, 'cups', 'flour'],
  ['4 - 1/4 lb patties', 4, null, 'patties', '(1/4 lb)'],
  ['11/2 cups flour', 1.5, 'cups', 'flour'],
  ['1¹⁄₂ cups oats', 1.5, 'cups', 'oats'],
  ['1.1/2 xícara de leite', 1.5, 'xícara', 'leite'],
  ['2 tazas y media de leche', 2.5, 'tazas', 'leche'],
  ['2 and a half cups flour', 2.5, 'cups', 'flour'],
  ['1 verre 1/2 de lait', 1.5, 'verre', 'lait'],
  ['un demi-citron', 0.5, null, 'citron'],
  ['1 kg 500 de pommes', 1.5, 'kg', 'pommes'],
  ['0, 5 l Milch', 0.5, 'l', 'Milch'],
  ['gr. 300 di farina', 300, 'gr', 'farina'],
  ['2-15 oz cans beans', 2, 'cans', 'beans', '(15 oz)'],
  ['1 - 8 oz package tofu', 1, 'package', 'tofu', '(8 oz)'],
  ['14-16 oz can beans', 1, 'can', 'beans', '(14-16 oz)'],
]);

reads('ranges', [
  ['3-5 sage leaves', [3, 5], null, 'sage leaves'],
  ['¼ to ½ tsp chilli flakes', [0.25, 0.5], 'tsp', 'chilli flakes'],
  ['100 g – 150 g sugar', [100, 150], 'g', 'sugar'],
  ['2 bis 3 EL Senf', [2, 3], 'EL', 'Senf'],
  ['1.000-1.200 g Fleisch', [1000, 1200], 'g', 'Fleisch'],
  ['30/40 g di burro', [30, 40], 'g', 'burro'],
  ["2/3 spicchi d'aglio", [2, 3], 'spicchi', 'aglio'],
  ['1/2 of an onion', 0.5, null, 'onion'],
  ['1/2 a 400g tin beans', 0.5, 'tin', 'beans', '(400g)'],
  ['1/2 a 1 taza de agua', [0.5, 1], 'taza', 'agua'],
  ['3/4 cups milk', 0.75, 'cups', 'milk'],
  ['3/4 sticks butter', 0.75, 'sticks', 'butter'],
]);

reads('no invented quantity', [
  ['pepper to taste', null, null, 'pepper', 'to taste'],
  ['pinch of salt', null, 'pinch', 'salt'],
  ['a little pepper', null, null, 'a little pepper'],
  ['a few sprigs of thyme', null, 'sprigs', 'thyme', '(a few)'],
  ['00 flour', null, null, '00 flour'],
  ['70% dark chocolate', null, null, '70% dark chocolate'],
  ['80/20 beef', null, null, '80/20 beef'],
  ['5-spice powder', null, null, '5-spice powder'],
  ['half-and-half', null, null, 'half-and-half'],
  ['Mehl Type 405', null, null, 'Mehl Type 405'],
  ['9-inch pie crust', null, null, 'pie crust', '(9-inch)'],
  ['1/0 cup sugar', null, null, '1/0 cup sugar'],
]);

reads('units in seven languages', [
  ['2 EL Rapsöl', 2, 'EL', 'Rapsöl'],
  ['200 g Quark 3,5%', 200, 'g', 'Quark 3,5%'],
  ['1 Pck. Vanillezucker', 1, 'Pck.', 'Vanillezucker'],
  ['2 Zehe(n) Knoblauch', 2, 'Zehe(n)', 'Knoblauch'],
  ['2 Zwiebel(n)', 2, null, 'Zwiebel(n)'],
  ['3 cuillères à soupe de miel', 3, 'cuillères à soupe', 'miel'],
  ["2 c. à s. d'huile d'olive", 2, 'c. à s.', "huile d'olive"],
  ['2 cucharadas de aceite', 2, 'cucharadas', 'aceite'],
  ['una pizca de sal', 1, 'pizca', 'sal'],
  ["2 spicchi d'aglio", 2, 'spicchi', 'aglio'],
  ['30 g di foglie di basilico', 30, 'g', 'foglie di basilico'],
  ['1/4 de cucharadita de comino', 0.25, 'cucharadita', 'comino'],
  ['Sale q.b.', null, null, 'Sale', 'q.b.'],
  ['2 teentjes knoflook', 2, 'teentjes', 'knoflook'],
  ['2 colheres (sopa) de açúcar', 2, 'colheres (sopa)', 'açúcar'],
  ['5 fl. oz. cream', 5, 'fl. oz.', 'cream'],
]);

reads('words that only look like units', [
  ['1 pak choi', 1, null, 'pak choi'],
  ['2 T-bone steaks', 2, null, 'T-bone steaks'],
  ['6 whole cloves, crushed', 6, null, 'whole cloves', 'crushed'],
  ['3 ounces slab bacon', 3, 'ounces', 'slab bacon'],
  ['2 gr. Zwiebeln', 2, null, 'große Zwiebeln'],
  ['500 gr. Zwiebeln', 500, 'gr.', 'Zwiebeln'],
  ['2 L eggs', 2, null, 'L eggs'],
  ['500 g leaf spinach', 500, 'g', 'leaf spinach'],
]);

reads('package sizes and second measures', [
  ['250 g or 9 oz barley', 250, 'g', 'barley', '(or 9 oz)'],
  ['15 g or 3 cloves garlic', 15, 'g', 'garlic', '(or 3 cloves)'],
  ['300 g or 2 large leeks', 300, 'g', 'large leeks', '(or 2)'],
  ['½ cup 1 stick butter', 0.5, 'cup', 'butter', '(1 stick)'],
  ['1 tsp 5 spice powder', 1, 'tsp', '5 spice powder'],
  ['2 + 1 tbsp honey', 2, 'tbsp', 'honey', '(+ 1 tbsp)'],
  ['3 + 1 eggs', 3, null, 'eggs', '(+ 1)'],
  ['1 (400 g) tin beans', 1, 'tin', 'beans', '(400 g)'],
  ['2 x 400g cans tomatoes, drained', 2, 'cans', 'tomatoes', '(400g) drained'],
  ['400g tin of chickpeas', 1, 'tin', 'chickpeas', '(400g)'],
  ['1 Dose Tomaten (400 g)', 1, 'Dose', 'Tomaten', '(400 g)'],
  ['2 (1 oz) squares chocolate', 2, 'squares', 'chocolate', '(1 oz each)'],
  ['1 cup (180 g) lentils', 1, 'cup', 'lentils', '(180 g)'],
  ['250g/9oz long-grain rice', 250, 'g', 'long-grain rice', '(9oz)'],
  ['1 lb 2 oz plums', 1, 'lb', 'plums', '(+ 2 oz)'],
  ['about 1 heaped tbsp cocoa', 1, 'tbsp', 'cocoa', '(about) (heaped)'],
  ['Juice of 2 lemons', 2, null, 'lemons', '(Juice of)'],
]);

reads('names and notes', [
  ['2 large eggs (optional)', 2, null, 'large eggs', 'optional'],
  ['1 cup chopped walnuts', 1, 'cup', 'chopped walnuts'],
  ['1 onion finely chopped', 1, null, 'onion', 'finely chopped'],
  ['4 boneless, skinless thighs', 4, null, 'boneless, skinless thighs'],
  [
    '1 l chicken, beef or vegetable stock, hot',
    1,
    'l',
    'chicken, beef or vegetable stock',
    'hot',
  ],
  [
    '1 tbsp fresh thyme or 1 tsp dried',
    1,
    'tbsp',
    'fresh thyme',
    'or 1 tsp dried',
  ],
  [
    '2 tbsp red chili, garlic and shallot sauce',
    2,
    'tbsp',
    'red chili, garlic and shallot sauce',
  ],
  [
    '1 chili, stem and seeds removed',
    1,
    null,
    'chili',
    'stem and seeds removed',
  ],
  ['1 lime, zest and juice', 1, null, 'lime', 'zest and juice'],
  [
    '4 boneless (skinless thighs, diced)',
    4,
    null,
    'boneless, skinless thighs',
    'diced',
  ],
  ['1 cup cream ((or milk) cold)', 1, 'cup', 'cream', 'or milk, cold'],
  ['Optional: 1 tsp fennel seeds', 1, 'tsp', 'fennel seeds', 'Optional'],
]);

reads('the amount after the food', [
  ['Flour: 200 g', 200, 'g', 'Flour'],
  ['Farina 00 200 g', 200, 'g', 'Farina 00'],
  ['Milk (1 cup, warm)', 1, 'cup', 'Milk', 'warm'],
  ['Uova (medie) 260 g', 260, 'g', 'Uova', 'medie'],
  ['Uova 3', 3, null, 'Uova'],
  ['eggs x2', 2, null, 'eggs'],
  ['豆腐 300g', 300, 'g', '豆腐'],
]);

reads('lines as they are copied', [
  ['  ▢ 200\u00a0g\tbutter\u200b ', 200, 'g', 'butter'],
  ['🥕 3 carrots', 3, null, 'carrots'],
  ['- 1⁄2 CUP SUGAR', 0.5, 'CUP', 'SUGAR'],
  ['1 cuille\u0300re à café de sel', 1, 'cuillère à café', 'sel'],
]);

describe('any line', () => {
  const seeded = { seed: 20, numRuns: 2000 };
  const WORDS = [
    'cup',
    'g',
    'tins',
    'large',
    'about',
    'cloves',
    'leek',
    'chopped',
    'optional',
    'juice',
    'EL',
    'inch',
  ];
  const MARKS = ['(', ')', ',', '-', '/', ':', ';', 'of'];
  const NUMBERS = ['2', '400', '½', '1/3', '0,5'];
  const lineFrom = pieces =>
    fc
      .array(fc.constantFrom(...pieces), {
        minLength: 1,
        maxLength: 12,
        size: 'max',
      })
      .map(all => all.join(' '));
  const wordsOf = text =>
    text
      .split(/[^a-z]+/i)
      .filter(word => WORDS.includes(word))
      .sort();

  test('loses no word', () => {
    fc.assert(
      fc.property(lineFrom([...WORDS, ...MARKS, ...NUMBERS]), line => {
        const { unit, name, note } = parseIngredient(line);
        // A range may name its unit twice: "100 g - 150 g".
        expect(new Set(wordsOf(`${unit} ${name} ${note}`))).toEqual(
          new Set(wordsOf(line)),
        );
      }),
      seeded,
    );
  });

  test('has no quantity unless it has a number', () => {
    fc.assert(
      fc.property(lineFrom([...WORDS, ...MARKS]), line => {
        expect(parseIngredient(line).quantity).toBeNull();
      }),
      seeded,
    );
  });

  test('gives a valid ingredient', () => {
    fc.assert(
      fc.property(
        lineFrom([...NUMBERS, ...WORDS, '0', '9999999']),
        fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
        (start, rest) => {
          expect(
            ingredientSchema.safeParse(parseIngredient(`${start} ${rest}`))
              .error,
          ).toBeUndefined();
        },
      ),
      { ...seeded, numRuns: 500 },
    );
  });
});

test('an elided word is written out before a digit', () => {
  expect(formatIngredient(parseIngredient("le jus d'un citron"))).toBe(
    'le jus de 1 citron',
  );
});
