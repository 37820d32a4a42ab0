import { expectTart, INGREDIENTS, read, STEPS } from '../../../test/tart-page';

const STATE = JSON.stringify({
  checkoutSteps: ['Choose a day.', 'Pay for your box.'],
  recipe: {
    cookingSteps: STEPS.map((body, at) => ({ title: `Step ${at + 1}`, body })),
  },
});

test.each([
  ['a script of JSON', `<script type="application/json">${STATE}</script>`],
  [
    'a string in code',
    `<script>chunks.push(${JSON.stringify(STATE)})</script>`,
  ],
  [
    'an attribute',
    `<div data-page='${JSON.stringify({ method: STEPS.join('<br>') })}'></div>`,
  ],
])('a method that JavaScript draws is read from %s', (_where, state) => {
  expectTart(INGREDIENTS + state);
});

test("another dish's method is left alone", () => {
  const steps = ['Soften the leeks in butter.', 'Simmer them in stock.'];
  expect(
    read(`${INGREDIENTS}<script>${JSON.stringify({ steps })}</script>`),
  ).toBeNull();
});

const OTHER = { steps: ['Beat the butter, eggs, cream and flour.'] };

test.each([
  ["a related recipe's", { related: [OTHER] }],
  ['one of two', { parts: [OTHER, { steps: STEPS }] }],
])('so is %s', (_which, state) => {
  expect(
    read(`${INGREDIENTS}<script>${JSON.stringify(state)}</script>`),
  ).toBeNull();
});
