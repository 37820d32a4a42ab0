import type { SampleRecipe } from './SampleRecipe';

export const mayasRecipes: SampleRecipe[] = [
  {
    title: 'Slow tomato and butter bean stew',
    categories: ['Weeknights'],
    isPublic: true,
    favorite: true,
    stars: 5,
    colors: {
      cloth: '#3f5d4a',
      food: '#b8401f',
      pieces: '#f3e3c0',
      garnish: '#2f5a25',
    },
    servings: 4,
    prepTime: 10,
    cookTime: 40,
    ingredients: `3 tbsp olive oil
      1 large onion, thinly sliced
      4 garlic cloves, crushed
      1½ tsp smoked paprika
      600 g ripe tomatoes, roughly chopped
      2 (400 g) tins butter beans, drained
      250 ml vegetable stock
      1 handful parsley
      salt and pepper, to taste`,
    steps: `Warm the oil in a wide pot and soften the onion with a pinch of salt for 8 minutes.
      Stir in the garlic and paprika. When they smell sweet, add the tomatoes and let them collapse.
      Add the beans and stock, and simmer uncovered for 20–25 minutes, until a spoon leaves a trail.
      Season well, scatter with parsley and serve with toast.`,
    tips: 'Mash a ladleful of the beans back in for a creamier stew. It is better still the next day.',
  },
  {
    title: 'Grandma’s cardamom buns',
    categories: ['Baking'],
    favorite: true,
    stars: 5,
    servings: 8,
    yieldText: '16 buns',
    prepTime: 130,
    cookTime: 12,
    ingredients: `Dough:
      500 g strong white flour
      7 g dried yeast
      60 g sugar
      300 ml milk, lukewarm
      75 g butter, soft
      Filling:
      100 g butter, soft
      80 g brown sugar
      1 tbsp cardamom seeds, coarsely ground`,
    steps: `Dough:
      Knead everything for the dough for 10 minutes, then cover it and leave it for 1 hour.
      Shaping:
      Roll it into a large rectangle, spread it with the filling and fold it in three.
      Cut it into strips, wind each around two fingers into a knot, and let them rise for 45 minutes.
      Bake at 220 °C for 10–12 minutes.`,
    tips: 'Grind the seeds yourself. She could always tell.',
  },
  {
    title: 'Lemon chicken with orzo',
    categories: ['Weeknights'],
    isPublic: true,
    stars: 4,
    colors: {
      cloth: '#34566e',
      food: '#ecd08a',
      pieces: '#b06a2c',
      garnish: '#4c7a34',
    },
    servings: 4,
    prepTime: 10,
    cookTime: 35,
    ingredients: `6 chicken thighs
      2 shallots, chopped
      300 g orzo
      700 ml chicken stock
      1 lemon, zest and juice
      2 tbsp chopped dill`,
    steps: `Brown the chicken, skin side down, for 8 minutes and lift it out.
      Soften the shallots in the fat, then stir in the orzo, stock and zest.
      Lay the chicken on top and bake at 200 °C for 25 minutes.
      Finish with lemon juice and dill.`,
  },
  {
    title: 'Pea and mint soup',
    categories: ['Soups', 'Weeknights'],
    isPublic: true,
    stars: 4,
    servings: 4,
    prepTime: 5,
    cookTime: 15,
    ingredients: `30 g butter
      1 leek, sliced
      750 g frozen peas
      900 ml vegetable stock
      10–12 mint leaves
      4 tbsp crème fraîche`,
    steps: `Sweat the leek in the butter for 6 minutes.
      Add the peas and stock and simmer for 5 minutes, no longer.
      Blend with the mint and swirl in the crème fraîche.`,
  },
  {
    title: 'Brown butter oat cookies',
    categories: ['Baking'],
    isPublic: true,
    servings: 6,
    yieldText: '18 cookies',
    prepTime: 20,
    cookTime: 12,
    ingredients: `½ cup (115 g) butter
      ⅔ cup brown sugar
      1 egg
      ¾ cup flour
      1½ cups rolled oats
      ½ tsp baking soda
      ¼ tsp flaky salt`,
    steps: `Cook the butter until it smells of nuts, and let it cool for 10 minutes.
      Beat in the sugar and egg, then fold in the rest.
      Bake spoonfuls at 350 °F for 11 minutes.`,
  },
  {
    title: 'Fennel and orange salad',
    stars: 3,
    servings: 2,
    prepTime: 15,
    ingredients: `1 fennel bulb, shaved
      2 oranges
      50 g black olives
      2 tbsp olive oil`,
    steps: `Slice the oranges over a bowl to catch the juice.
      Whisk the juice with the oil and toss everything in it.`,
  },
  {
    title: 'Gruyère and onion tart',
    categories: ['Baking'],
    isPublic: true,
    servings: 6,
    prepTime: 20,
    cookTime: 65,
    ingredients: `1 sheet shortcrust pastry
      4 onions, sliced
      30 g butter
      3 eggs
      200 ml cream
      150 g Gruyère, grated`,
    steps: `Cook the onions in the butter over low heat for 30 minutes.
      Line a tin with the pastry and fill it with the onions and cheese.
      Pour over the eggs beaten with the cream, and bake at 180 °C for 35 minutes.`,
  },
  {
    title: 'Miso salmon with rice',
    categories: ['Weeknights'],
    servings: 2,
    prepTime: 5,
    cookTime: 20,
    ingredients: `150 g rice
      2 salmon fillets
      2 tbsp white miso
      1 tbsp honey
      2 spring onions, sliced`,
    steps: `Cook the rice.
      Brush the salmon with the miso and honey and grill it for 8 minutes.
      Serve on the rice with the spring onions.`,
  },
];
