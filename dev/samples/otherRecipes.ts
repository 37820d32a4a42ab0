import type { SampleRecipe } from './SampleRecipe';

export const theosRecipes: SampleRecipe[] = [
  {
    title: 'Spinach curry with paneer',
    isPublic: true,
    stars: 5,
    colors: {
      cloth: '#8c3b2a',
      food: '#4d7330',
      pieces: '#f6e9c8',
      garnish: '#c9381c',
    },
    servings: 4,
    prepTime: 15,
    cookTime: 25,
    ingredients: `500 g spinach
      250 g paneer, cubed
      1 onion, chopped
      1 tbsp grated ginger
      2 tsp garam masala
      80 ml cream`,
    steps: `Wilt the spinach and blend it.
      Fry the paneer until golden and set it aside. Soften the onion with the ginger and spices.
      Add the spinach, cream and paneer, and simmer for 5 minutes.`,
    tips: 'Shock the spinach in cold water and it stays bright green.',
  },
  {
    title: 'Käsespätzle mit Röstzwiebeln',
    isPublic: true,
    servings: 4,
    prepTime: 25,
    cookTime: 25,
    ingredients: `400 g Mehl
      4 Eier
      0,15 l Mineralwasser
      250 g Bergkäse, gerieben
      3 Zwiebeln
      2 EL Butter`,
    steps: `Mehl, Eier und Wasser schlagen, bis der Teig Blasen wirft.
      Die Zwiebeln in der Butter 20 Minuten goldbraun rösten.
      Den Teig in Salzwasser hobeln, abschöpfen und mit Käse und Zwiebeln schichten.`,
  },
  {
    title: 'Birthday cake for Maya',
    servings: 10,
    ingredients: `6 eggs
      200 g sugar
      200 g ground hazelnuts`,
    steps: `Whisk the eggs and sugar until pale, and fold in the nuts.
      Bake at 170 °C for 40 minutes.`,
    tips: 'Private until the day.',
  },
];

export const noorsRecipes: SampleRecipe[] = [
  {
    title: 'Lentils and rice with crisp onions',
    isPublic: true,
    servings: 4,
    prepTime: 10,
    cookTime: 45,
    ingredients: `1 cup (180 g) brown lentils
      ¾ cup rice
      3 onions, sliced
      2 tsp cumin
      6 tbsp olive oil`,
    steps: `Simmer the lentils for 15 minutes, add the rice and cumin, and cook covered for 20 minutes.
      Meanwhile fry the onions in the oil until dark and crisp, and heap them on top.`,
  },
];
