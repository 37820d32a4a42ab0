import fc from 'fast-check';
import { sampleRecipe } from '../../test/device/sampleRecipe';
import { toListed } from '../store/listedRecipe';
import { listRecipes } from './listRecipes';

const titles = (recipes, filter) =>
  listRecipes(recipes.map(toListed), filter).map(({ title }) => title);

describe('search', () => {
  const recipes = [
    sampleRecipe('Quiche', ['leeks', 'Gruyère', 'eggs']),
    sampleRecipe('Gruyère tart', ['flour']),
    sampleRecipe('Leek soup', ['potatoes']),
    sampleRecipe('Klöße'),
    sampleRecipe('Rødgrød med fløde'),
    sampleRecipe('Bœuf à l’ail'),
    sampleRecipe('Солянка'),
    sampleRecipe('麻婆豆腐'),
    sampleRecipe('Toast'),
    sampleRecipe('Roast 🍗'),
  ];

  test.each([
    ['gruyere', ['Gruyère tart', 'Quiche']],
    ['GRUYE\u0300RE', ['Gruyère tart', 'Quiche']],
    ['klosse', ['Klöße']],
    ['kloesse', ['Klöße']],
    ['rodgrod', ['Rødgrød med fløde']],
    ["boeuf l'ail", ['Bœuf à l’ail']],
    ['солянка', ['Солянка']],
    ['豆腐', ['麻婆豆腐']],
    ['lee', ['Leek soup', 'Quiche']],
    ['leeks', ['Leek soup', 'Quiche']],
    ['  soup   leek ', ['Leek soup']],
    ['soup potato', ['Leek soup']],
    ['qiuche', ['Quiche']],
    ['toast', ['Toast']],
    ['oup', []],
    ['soup eggs', []],
    ['🍗', ['Roast 🍗']],
    ['(.*', []],
  ])('%s', (search, expected) => {
    expect(titles(recipes, { search })).toEqual(expected);
  });

  test('a chip doesn’t turn a right word into a typo of another', () => {
    const both = [
      sampleRecipe('Toast'),
      sampleRecipe('Roast', [], { favorite: true }),
    ];
    expect(titles(both, { search: 'toast', favorites: true })).toEqual([]);
  });

  test('any one slip in a longer word is forgiven', () => {
    const slips = [
      (word, at) => word.slice(0, at) + word.slice(at + 1),
      (word, at) => `${word.slice(0, at)}x${word.slice(at)}`,
      (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
      (word, at) =>
        word.slice(0, at) +
        (word[at + 1] ?? '') +
        word[at] +
        word.slice(at + 2),
    ];
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z]{5,20}$/),
        fc.nat(),
        fc.constantFrom(...slips),
        (word, at, slip) => {
          const search = slip(word, at % word.length);
          expect(titles([sampleRecipe(word)], { search })).toEqual([word]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('any title finds itself', () => {
    const anyTitle = fc
      .string({ unit: 'grapheme', minLength: 1 })
      .filter(text => text.trim() !== '');
    fc.assert(
      fc.property(anyTitle, search => {
        expect(titles([sampleRecipe(search)], { search })).toHaveLength(1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('chips and order', () => {
  const rated = (average, count) => ({
    rating: { mine: null, average, count },
  });
  const categoryId = '00000000-0000-4000-8000-000000000001';
  const recipes = [
    sampleRecipe('Pie', [], { favorite: true, ...rated(4, 1) }),
    sampleRecipe('Éclairs', [], { categoryIds: [categoryId] }),
    sampleRecipe('apple cake', [], {
      visibility: 'public',
      favorite: true,
      ...rated(4, 3),
    }),
  ];

  test.each([
    [{}, ['Pie', 'Éclairs', 'apple cake']],
    [{ sort: 'title' }, ['apple cake', 'Éclairs', 'Pie']],
    [{ sort: 'rating' }, ['apple cake', 'Pie', 'Éclairs']],
    [{ categoryId }, ['Éclairs']],
    [{ favorites: true, visibility: 'private' }, ['Pie']],
  ])('%j', (filter, expected) => {
    expect(titles(recipes, filter)).toEqual(expected);
  });
});
