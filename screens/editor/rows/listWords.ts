export const LIST_WORDS = {
  ingredients: {
    title: 'Ingredients',
    item: 'Ingredient',
    firstPlaceholder: '2 leeks, or paste a list',
  },
  steps: {
    title: 'Steps',
    item: 'Step',
    firstPlaceholder: 'What comes first?',
  },
};
