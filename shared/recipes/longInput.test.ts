import { findDurations } from './durations';
import { findRecipeInText } from './findRecipeInText';
import { readPastedRecipe } from './readPastedRecipe';
import { recipeAsText } from './recipeAsText';
import { RecipeTooLongError, tidyRecipe } from './tidyRecipe';

// Nothing here is timed: an expression that backtracks on these would never finish.
test.each([
  '1',
  '1 ',
  '1/2',
  '1 g ',
  '1 min ',
  'a',
  'large, ',
  'a, b or ',
  '(',
  '()',
  '- ',
  ', ',
  '*',
  '.',
])('reads and shows a long run of %j', piece => {
  const text = `${piece.repeat(30_000 / piece.length)}!end`;
  const draft = tidyRecipe({
    title: text,
    yieldText: text,
    prepTime: text,
    ingredients: [text],
    steps: [text],
  });

  expect(recipeAsText(draft, 9, 'us')).toContain('end');
  expect(recipeAsText(readPastedRecipe(`${text}\n${text}`))).toContain('end');
  expect(findRecipeInText(text)).toBeNull();
  expect(findDurations(text)).toHaveLength(piece === '1 min ' ? 5000 : 0);
});

test('refuses a pasted book', () => {
  expect(() => readPastedRecipe('1 egg\n'.repeat(100_000))).toThrow(
    RecipeTooLongError,
  );
});
