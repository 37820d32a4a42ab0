import { findRecipeInText } from './findRecipeInText';

const MENU =
  'Home\nRecipes\nIngredients\nAbout us\nMy summer was long, and I thought of soup all through it.';
const LIST = '2 leeks\n1 l stock\n50 g butter\nSalt';
const STEPS = 'Soften the leeks in the butter.\nAdd the stock and simmer.';
const FOOTER = 'Comments\nI made this twice and we all loved it.';

test.each([
  [
    'with headings',
    `${MENU}\nServes 2\nIngredients\n${LIST}\nMethod\n${STEPS}\n${FOOTER}`,
  ],
  [
    'without headings',
    `${MENU}\nServes 2\n${LIST}\n${STEPS}\nHome\nShop\nContact\nAll of our text is our own.`,
  ],
])('takes the recipe from a page %s, and leaves the rest', (_kind, page) => {
  expect(findRecipeInText(page)).toMatchObject({
    servings: 'Serves 2',
    ingredients: LIST.split('\n'),
    steps: STEPS.split('\n'),
  });
});

test.each([
  [
    'news',
    `${MENU}\nThe council met on Monday to cut its budget.\n3 members voted against it.\n${FOOTER}`,
  ],
  [
    'an index',
    `${MENU}\n10 best soups\n25 quick dinners\n5 ways with leeks\nCook something new with our newsletter.`,
  ],
  ['a list without steps', `Ingredients\n${LIST}\n${FOOTER}`],
  ['steps without a list', `Method\n${STEPS}`],
])('finds none in %s', (_kind, page) => {
  expect(findRecipeInText(page)).toBeNull();
});
