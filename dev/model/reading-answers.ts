import { findRecipeInText } from '../../shared/recipes/findRecipeInText';
import { type Random, shuffled } from './random';

const NOTES = [
  {
    title: "Gran's apple cake",
    servings: 'Serves 8',
    cookTime: '45 min',
    ingredients: [
      '3 sharp apples',
      '125 g butter, soft',
      '125 g sugar',
      '2 eggs',
      '200 g flour',
      '1½ tsp baking powder',
      'For the top:',
      '1 tbsp sugar',
      '½ tsp cinnamon',
    ],
    steps: [
      'Cream butter and sugar, beat in the eggs.',
      'Fold in flour and baking powder. Spread in the round tin.',
      'Press in the sliced apples, sprinkle with sugar and cinnamon.',
      'Bake 45 minutes at 180 °C.',
    ],
    tips: 'Better on the second day!',
  },
  {
    title: 'Cheese scones',
    servings: 'Makes 10',
    ingredients: [
      '8 oz self-raising flour',
      '2 oz butter',
      '4 oz strong cheddar, grated',
      '1 tsp [?] powder',
      '¼ pint milk',
    ],
    steps: [
      'Rub the butter into the flour. Add most of the cheese.',
      'Bind with milk, pat out thickly and cut.',
      'Top with the rest of the cheese. Hot oven, 12-15 minutes.',
    ],
  },
  {
    title: 'Caldo verde',
    servings: '4 pessoas',
    ingredients: [
      '600 g de batatas',
      '1 cebola',
      '2 dentes de alho',
      '200 g de couve',
      '3 colheres de sopa de azeite',
    ],
    steps: [
      'Cozer as batatas com a cebola e o alho durante 20 minutos.',
      'Triturar, juntar a couve cortada fina e ferver 5 minutos.',
      'Regar com o azeite.',
    ],
  },
];

function copyRecipe({ page }: { page: string[] }) {
  const found = findRecipeInText(page.join('\n'));
  if (!found) return { none: true };
  const texts = entries => entries.map(entry => entry.text ?? entry);
  return {
    title: page[0],
    ingredients: texts(found.ingredients),
    steps: texts(found.steps),
  };
}

export const readingAnswers = {
  /** It can't see, so each photo is taken for one of a few notes. */
  scan: (_data: unknown, random: Random) => shuffled(NOTES, random)[0],
  page: copyRecipe,
};
