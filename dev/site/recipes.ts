export interface Part {
  heading?: string;
  lines: string[];
}

export interface SiteRecipe {
  slug: string;
  title: string;
  intro: string;
  /** How the page tells machines about its recipe. */
  markup: 'json-ld' | 'microdata' | 'card';
  yield: string;
  prepMin: number;
  cookMin: number;
  ingredients: Part[];
  steps: Part[];
  note: string;
  colors: { cloth: string; food: string; pieces: string; garnish: string };
}

export const SITE_RECIPES: SiteRecipe[] = [
  {
    slug: 'plum-custard-tart',
    title: 'Plum custard tart',
    intro:
      'For the last week of September, when the tree gives more than anyone can eat.',
    markup: 'json-ld',
    yield: '8 servings',
    prepMin: 40,
    cookMin: 55,
    ingredients: [
      {
        heading: 'For the pastry',
        lines: [
          '200 g plain flour',
          '125 g cold butter, cubed',
          '2 tbsp icing sugar',
          '2–3 tbsp cold water',
        ],
      },
      {
        heading: 'For the custard',
        lines: [
          '3 eggs',
          '250 ml double cream',
          '75 g caster sugar',
          '½ tsp ground cardamom',
          '9 ripe plums, halved and stoned',
        ],
      },
    ],
    steps: [
      {
        heading: 'Pastry',
        lines: [
          'Rub the butter into the flour and icing sugar, bind with the water and chill for 30 minutes.',
          'Line a 24 cm tin with the pastry and bake it blind at 190 °C for 20 minutes.',
        ],
      },
      {
        heading: 'Custard',
        lines: [
          'Whisk the eggs with the cream, sugar and cardamom.',
          'Set the plums in the case, cut side up, and pour the custard around them.',
          'Bake at 170 °C for 30–35 minutes, until the middle barely wobbles.',
        ],
      },
    ],
    note: 'It slices best after an hour on the counter.',
    colors: {
      cloth: '#55707f',
      food: '#f0c873',
      pieces: '#7c2447',
      garnish: '#fffaf0',
    },
  },
  {
    slug: 'red-lentil-soup',
    title: 'Red lentil soup with lemon',
    intro:
      'One pot, half an hour, and nothing that the cupboard does not already hold.',
    markup: 'microdata',
    yield: 'Serves 4',
    prepMin: 10,
    cookMin: 25,
    ingredients: [
      {
        lines: [
          '2 tbsp olive oil',
          '1 onion, finely chopped',
          '2 tsp ground cumin',
          '1 cup (180 g) red lentils, rinsed',
          '1 (400 g) tin chopped tomatoes',
          '1 l vegetable stock',
          '1 lemon',
          'salt, to taste',
        ],
      },
    ],
    steps: [
      {
        lines: [
          'Soften the onion in the oil for 5 minutes, then stir in the cumin.',
          'Add the lentils, tomatoes and stock, and simmer for 20 minutes.',
          'Blend half of the soup, squeeze in the lemon and season.',
        ],
      },
    ],
    note: 'It thickens overnight, so loosen it with water.',
    colors: {
      cloth: '#6f8257',
      food: '#dd7a35',
      pieces: '#f6e7c8',
      garnish: '#3f6b34',
    },
  },
  {
    slug: 'green-shakshuka',
    title: 'Green shakshuka',
    intro:
      'Eggs baked in leeks and spinach, for a slow Sunday with plenty of bread.',
    markup: 'card',
    yield: 'Serves 3',
    prepMin: 10,
    cookMin: 20,
    ingredients: [
      {
        lines: [
          '2 tbsp butter',
          '2 leeks, thinly sliced',
          '300 g spinach',
          '⅓ cup cream',
          '6 eggs',
        ],
      },
      { heading: 'To serve', lines: ['60 g feta', '1 pinch chilli flakes'] },
    ],
    steps: [
      {
        lines: [
          'Melt the butter in a wide pan and cook the leeks gently for 10 minutes.',
          'Wilt in the spinach by the handful, then stir in the cream.',
          'Crack the eggs into six hollows, cover, and cook for 6–8 minutes.',
          'Scatter with the feta and chilli flakes.',
        ],
      },
    ],
    note: 'Chard works too, given five minutes more.',
    colors: {
      cloth: '#b8664a',
      food: '#4f7a3a',
      pieces: '#fff6dd',
      garnish: '#c23b22',
    },
  },
];
