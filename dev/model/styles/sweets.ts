import type { Style } from './style';

export const SWEETS: Style[] = [
  {
    name: 'pancakes',
    course: 'sweet',
    cookMin: 15,
    basePrice: 0.45,
    base: [
      '200 g flour',
      '2 tsp baking powder',
      '2 eggs',
      '240 ml milk',
      '20 g butter',
    ],
    steps: [
      'Whisk the flour, baking powder, eggs and milk to a thick batter.',
      'Fold in the {fruit}.',
      'Fry spoonfuls in the butter for 2 minutes a side, until golden.',
    ],
    tip: 'Turn them when bubbles stay open on top.',
    pairings: ['blueberries', 'bananas, chocolate'],
  },
  {
    name: 'crumble',
    course: 'sweet',
    cookMin: 35,
    basePrice: 0.5,
    base: [
      '160 g flour',
      '100 g butter, cold',
      '80 g brown sugar',
      '40 g oats',
    ],
    steps: [
      'Heat the oven to 190 °C.',
      'Spread the {fruit} in a baking dish.',
      'Rub the butter into the flour, stir in the sugar and oats, and scatter on top.',
      'Bake for 35 minutes, until golden and bubbling.',
    ],
    tip: 'Chill the topping first for more crunch.',
    pairings: ['apples', 'pears, chocolate', 'plums'],
  },
];
