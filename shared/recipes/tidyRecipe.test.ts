import fc from 'fast-check';
import { draftSchema } from '../schemas/recipe';
import { RecipeTooLongError, tidyRecipe } from './tidyRecipe';

/** Text of about `length` characters in which no word comes twice. */
const distinctWords = (prefix, length) =>
  Array.from(
    { length: Math.ceil(length / 8) },
    (_, at) => `${prefix}${10000 + at}z`,
  ).join(' ');
const wordsIn = value => new Set(JSON.stringify(value).match(/[a-z]\d{5}z/g));

function expectWhole(raw) {
  const draft = tidyRecipe(raw);
  expect(draftSchema.safeParse(draft).error).toBeUndefined();
  expect([...wordsIn(draft)].sort()).toEqual([...wordsIn(raw)].sort());
  return draft;
}

test('finds headings, bullets and step numbers', () => {
  const { ingredients, steps } = tidyRecipe({
    ingredients: [
      'Ingredients',
      'For the pastry',
      '• 200 g flour',
      '',
      'Custard:',
      '3-5 eggs\n1 pint milk',
    ],
    steps: [
      'Step 1: Rub in.',
      '2',
      { text: '2) Bake 1.5 hours.', section: 'Custard' },
      { text: 'Cool.', section: 'Step 3' },
    ],
  });
  expect(ingredients.map(({ name, section }) => [name, section])).toEqual([
    ['flour', 'For the pastry'],
    ['eggs', 'Custard'],
    ['milk', 'Custard'],
  ]);
  expect(steps).toEqual([
    { text: 'Rub in.', section: null },
    { text: 'Bake 1.5 hours.', section: 'Custard' },
    { text: 'Cool.', section: null },
  ]);
});

test('keeps a heading that has nothing under it', () => {
  expect(tidyRecipe({ steps: ['Bake.', 'Serve with:'] }).steps[1].text).toBe(
    'Serve with:',
  );
});

test('checks ingredients that the source has parsed', () => {
  const { ingredients } = tidyRecipe({
    ingredients: [
      { name: ' salt ', quantity: 0, unit: '' },
      { name: '', note: '2 leeks, sliced' },
    ],
  });
  expect(ingredients).toMatchObject([
    { quantity: null, unit: null, name: 'salt' },
    { quantity: 2, name: 'leeks', note: 'sliced' },
  ]);
});

test.each([
  ['6', 6, null, false],
  ['Serves 2', 2, null, false],
  ['Für 6 Personen', 6, null, false],
  [['8', '8 servings'], 8, null, false],
  ['Serves 4-6', 6, 'Serves 4-6', false],
  ['Serves 6 (makes 12 patties)', 6, 'Serves 6 (makes 12 patties)', false],
  ['12 cookies', 4, '12 cookies', true],
  [['12', '12 cookies'], 4, '12 cookies', true],
  ['6 (as a side dish)', 6, '6 (as a side dish)', false],
  ['3 (12 pancakes)', 3, '3 (12 pancakes)', false],
  ['12 (cookies)', 4, '12 (cookies)', true],
  ['2 (9 inches)', 4, '2 (9 inches)', true],
  ['Makes 12', 4, 'Makes 12', true],
  ['Makes 1.5 litres', 4, 'Makes 1.5 litres', true],
  ['60 servings', 4, '60 servings', true],
  ['0', 4, null, true],
  [null, 4, null, true],
])('reads the yield %j', (yieldText, servings, words, servingsAssumed) => {
  expect(tidyRecipe({ yieldText })).toMatchObject({
    servings,
    yieldText: words,
    servingsAssumed,
  });
});

test('keeps as tips a time or a source that has no field to go in', () => {
  expect(
    tidyRecipe({
      prepTime: '20 mins, plus overnight soaking',
      totalTime: 'PT1H',
      sourceUrl: 'Gran’s notebook',
    }),
  ).toMatchObject({
    prepMin: 20,
    cookMin: 40,
    sourceUrl: null,
    tips: 'Prep time: 20 mins, plus overnight soaking\n\nSource: Gran’s notebook',
  });
});

test.each([
  ['12 min at 220C', 'Cook time: 12 min at 220C'],
  ['6 h on low', 'Cook time: 6 h on low'],
  ['3 min a side', 'Cook time: 3 min a side'],
  ['about 20 mins.', null],
  ['1 h 30 min', null],
  ['Cook: 20 minute(s)', null],
  ['20 min total', null],
  ['PT1H 30M', null],
  ['PT-480000H5M', null],
])('a cook time of %s leaves the tip %p', (cookTime, tips) => {
  expect(tidyRecipe({ cookTime }).tips).toBe(tips);
});

test('a source link loses its password, whether tidied or saved as typed', () => {
  const sourceUrl = 'https://may:secret@pies.example/@may/tart';
  const draft = tidyRecipe({ sourceUrl });
  expect([draft, draftSchema.parse({ ...draft, sourceUrl })]).toMatchObject(
    Array(2).fill({ sourceUrl: 'https://pies.example/@may/tart' }),
  );
});

describe('text over a limit', () => {
  test('a title of 150 characters and an ingredient of 130 survive', () => {
    const title = distinctWords('t', 150);
    const draft = expectWhole({
      title,
      ingredients: [`2 cups ${distinctWords('i', 130)}`],
    });
    expect(draft.tips).toBe(title);
    expect(draft.ingredients).toMatchObject([{ quantity: 2, unit: 'cups' }]);
  });

  test('more ingredients and steps than a recipe has room for survive', () => {
    expectWhole({
      ingredients: distinctWords('i', 3200).split(' '),
      steps: distinctWords('s', 3200).split(' '),
    });
  });

  test('survives in any field', () => {
    const text = prefix =>
      fc.nat(3000).map(length => distinctWords(prefix, length));
    fc.assert(
      fc.property(
        fc.record({
          title: text('t'),
          yieldText: text('y'),
          tips: text('p'),
          ingredients: fc.tuple(
            text('i'),
            fc.record({
              name: fc.constant('salt'),
              unit: text('u'),
              note: text('o'),
              section: text('h'),
            }),
          ),
          steps: fc.tuple(
            text('s'),
            fc.record({ text: fc.constant('Stir.'), section: text('k') }),
          ),
        }),
        raw => void expectWhole(raw),
      ),
      { seed: 11, numRuns: 40 },
    );
  });

  test('is refused only when no recipe could hold it', () => {
    expect(() => tidyRecipe({ steps: [distinctWords('s', 400_000)] })).toThrow(
      RecipeTooLongError,
    );
  });
});

test('makes a valid draft of any text', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom('\0', '\ud83d', '\n', ' ', ':', '-', '1', '.', '😀'),
      fc.string({ unit: 'binary' }),
    ),
  });
  fc.assert(
    fc.property(
      fc.record({
        title: text,
        servings: fc.oneof(text, fc.double()),
        prepTime: fc.oneof(text, fc.double()),
        ingredients: fc.array(
          fc.oneof(
            text,
            fc.record({
              name: text,
              unit: text,
              quantity: fc.double(),
              quantityMax: fc.double(),
            }),
          ),
        ),
        steps: fc.array(fc.oneof(text, fc.record({ text, section: text }))),
        tips: text,
        sourceUrl: text,
      }),
      raw => {
        expect(draftSchema.safeParse(tidyRecipe(raw)).error).toBeUndefined();
      },
    ),
    { seed: 11, numRuns: 200 },
  );
});

describe('headings among the steps', () => {
  const stepsOf = (...steps) =>
    tidyRecipe({ steps }).steps.map(({ section, text }) => [section, text]);

  test.each(['Directions:', '1. Directions —', '# Preparation'])(
    '%s is no step and no section',
    heading => {
      expect(stepsOf(heading, 'Stir.')).toEqual([[null, 'Stir.']]);
    },
  );

  test('"Preparation" is a section when another follows', () => {
    expect(stepsOf('# Preparation', 'Chop.', '# Cooking', 'Fry.')).toEqual([
      ['Preparation', 'Chop.'],
      ['Cooking', 'Fry.'],
    ]);
  });

  test('a citation in brackets is no section', () => {
    const citation = '["Some Book"; An Author; ISBN 0-394-55798-0]';
    expect(stepsOf(citation, 'Stir.')).toEqual([
      [null, citation],
      [null, 'Stir.'],
    ]);
  });
});

test.each([
  [
    ['1 flatbread', 'sauce', 'cheese'],
    ['flatbread', 'sauce', 'cheese'],
  ],
  [
    ['1 flatbread', 'Sauce', '2 tomatoes'],
    ['flatbread', 'tomatoes'],
  ],
])(
  'a sauce is a heading only above what it is made from: %j',
  (lines, names) => {
    const { ingredients } = tidyRecipe({ ingredients: lines });
    expect(ingredients.map(({ name }) => name)).toEqual(names);
  },
);

test.each(['PTNaNM', 'PTHM'])('the empty time code %s is no tip', prepTime => {
  expect(tidyRecipe({ prepTime })).toMatchObject({ prepMin: null, tips: null });
});
