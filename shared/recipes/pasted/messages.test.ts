import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { formatIngredient } from '../../ingredients/formatIngredient';
import { readPastedRecipe } from '../readPastedRecipe';

const MESSAGES = readFileSync(join(__dirname, 'messages.txt'), 'utf8')
  .split(/^=== /m)
  .slice(1)
  .map(entry => /^(.+)\n([^]+)\n>>>\n([^]+)/.exec(entry.trim()).slice(1));

function summaryOf(draft) {
  const rows = (list, textOf) =>
    list
      .map(row => (row.section ? `[${row.section}] ` : '') + textOf(row))
      .join(' | ');
  return Object.entries({
    title: draft.title,
    servings: !draft.servingsAssumed && draft.servings,
    prepMin: draft.prepMin,
    cookMin: draft.cookMin,
    ingredients: rows(draft.ingredients, formatIngredient),
    steps: rows(draft.steps, step => step.text),
    tips: draft.tips,
  })
    .filter(([, value]) => value)
    .map(([field, value]) => `${field}: ${value}`.replace(/\n+/g, ' / '))
    .join('\n');
}

test.each(MESSAGES)('%s', (_name, text, recipe) => {
  expect(summaryOf(readPastedRecipe(text))).toBe(recipe);
});

test('a count at the start of a step is not taken for its number', () => {
  const steps = ['1 Zwiebel fein würfeln', '2 Eier verquirlen'];
  expect(
    readPastedRecipe(`Rührei\nZubereitung\n${steps.join('\n')}`).steps,
  ).toMatchObject(steps.map(text => ({ text })));
});

test('a recipe reads the same at whatever width it was wrapped', () => {
  const text = `Leek soup

3 large leeks, washed well and cut into rings
50 g butter
1 l stock (home-made or from a cube)

Melt the butter in a heavy pan and soften the leeks in it for about 10 minutes without letting them brown.

Pour in the stock, bring it to the boil and simmer gently until the leeks fall apart.`;
  const whole = readPastedRecipe(text);
  expect([whole.ingredients.length, whole.steps.length]).toEqual([3, 2]);

  for (let width = 28; width <= 100; width++) {
    const lineEnd = new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g');
    const wrapped = text.replace(lineEnd, '$1\n');
    expect([wrapped, readPastedRecipe(wrapped)]).toEqual([wrapped, whole]);
  }
});

test('keeps every word that a person wrote, in whatever order the lines come', () => {
  const LINES = `
    Hi X,|Here's the recipe for X:|Subject: X|Love, X|Enjoy your X|#X #X|X 🍋 X X|X!|PS X|Storage: X|Equipment|.||
    Ingredients|Method|Notes|Ingredients for the X:|You need 1 X, 2 X and 3 X. Mix the X.|X: 1 X, 2 X, 3 X|
    X Ingredients: X Method: X #X|• X • X|1. X 2. X|1 Heat the X|2 Add the X.|2 cups X and|X X|X:|*X*|
    Stir the X with a spoon until it is thick and|Would you make this X?|Cook time: 9 min at 200C X|X 🍹 1 X 🍋 2 X 🌿 3 X`;
  const anyLine = fc.constantFrom(...LINES.split('|').map(line => line.trim()));
  const wordsIn = text => new Set(text.toLowerCase().match(/kept[a-j]+z/g));
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 14, size: 'max' }), lines => {
      const text = lines.join('\n').replace(/X/g, (_x, at) => {
        const letters = [...String(at)].map(digit => 'abcdefghij'[digit]);
        return `kept${letters.join('')}z`;
      });
      expect(wordsIn(JSON.stringify(readPastedRecipe(text)))).toEqual(
        wordsIn(text),
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});
