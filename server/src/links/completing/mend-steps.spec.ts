import {
  read,
  sectionsOf,
  STEPS,
  stepsOf,
  tartWith,
} from '../../../test/tart-page';

const stepsFrom = recipeInstructions =>
  stepsOf(read(tartWith({ recipeInstructions })));

test.each([
  [
    'line breaks',
    'Rub the butter into\nthe flour.\nBake with the eggs\nand cream.',
    STEPS,
  ],
  [
    'commas between paragraphs',
    STEPS.map(step => `<p>${step}</p>`).join(),
    STEPS,
  ],
  [
    'an abbreviation',
    ['Bake until brown (gas no.', '4) and cool.'],
    ['Bake until brown (gas no. 4) and cool.'],
  ],
  [
    'its commas',
    [{ text: ['Stone the plums', 'halve them.'] }],
    ['Stone the plums, halve them.'],
  ],
])('a method that is cut at %s is mended', (_where, field, steps) => {
  expect(stepsFrom(field)).toEqual(steps);
});

test.each([
  [['Rub the butter into the flour', 'Bake with the eggs']],
  [['rub the butter into the flour', 'bake with the eggs']],
  [['Fill the tin with', 'one layer of plums', 'one layer of cream']],
])('the steps %j stay apart', steps => {
  expect(stepsFrom(steps)).toEqual(steps);
});

test("a step's shortened text is no heading", () => {
  const recipeInstructions = STEPS.map((text, at) => ({
    name: `Step ${at + 1}: ${text.slice(0, 12)}…`,
    text,
  }));
  const { steps } = read(tartWith({ recipeInstructions }));
  expect(sectionsOf(steps)).toEqual([null, null]);
});
