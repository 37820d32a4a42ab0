import pluralize from 'pluralize';

type Kind =
  | 'vegetable'
  | 'leaf'
  | 'protein'
  | 'egg'
  | 'cheese'
  | 'fruit'
  | 'side'
  | 'staple';

export interface Food {
  name: string;
  kind: Kind;
  /** For one person: grams, or pieces when under 10. */
  amount: number;
  /** Of that amount, in euros. */
  price: number;
  preparation?: string;
}

type Row = [name: string, amount: number, price: number, preparation?: string];

const SHELVES: Record<Kind, Row[]> = {
  vegetable: [
    ['sweet potatoes', 150, 0.45, 'cubed'],
    ['potatoes', 200, 0.25, 'cubed'],
    ['cherry tomatoes', 100, 0.55, 'halved'],
    ['tomatoes', 1, 0.35, 'chopped'],
    ['mushrooms', 100, 0.5, 'sliced'],
    ['leeks', 0.5, 0.35, 'sliced'],
    ['carrots', 1, 0.12, 'diced'],
    ['courgettes', 0.5, 0.35, 'sliced'],
    ['red peppers', 0.5, 0.45, 'cut into strips'],
    ['aubergines', 0.5, 0.55, 'cubed'],
    ['broccoli', 125, 0.45, 'in florets'],
    ['cauliflower', 150, 0.4, 'in florets'],
    ['butternut squash', 175, 0.4, 'cubed'],
    ['cabbage', 100, 0.15, 'shredded'],
    ['asparagus', 100, 1.3, 'trimmed'],
    ['green beans', 75, 0.45, 'trimmed'],
    ['fennel', 100, 0.5, 'sliced'],
    ['beetroot', 100, 0.3, 'cut into wedges'],
    ['sweetcorn', 60, 0.25],
    ['peas', 60, 0.15],
  ],
  leaf: [
    ['spinach', 60, 0.45],
    ['kale', 50, 0.35, 'torn'],
    ['pak choi', 75, 0.55, 'quartered'],
    ['basil', 10, 0.3],
  ],
  protein: [
    ['chicken', 150, 1.6, 'in bite-sized pieces'],
    ['beef', 150, 2.7, 'in bite-sized pieces'],
    ['lamb', 150, 3.2, 'cubed'],
    ['pork', 150, 1.4, 'cut into strips'],
    ['sausages', 2, 1.2],
    ['chorizo', 40, 0.8, 'sliced'],
    ['bacon', 40, 0.55, 'chopped'],
    ['ham', 40, 0.6, 'chopped'],
    ['salmon', 130, 3.1, 'in large chunks'],
    ['cod', 140, 2.8, 'in large chunks'],
    ['prawns', 100, 2.3, 'peeled'],
    ['tuna', 70, 0.95, 'drained'],
    ['tofu', 100, 0.7, 'cubed'],
    ['chickpeas', 120, 0.35, 'drained'],
    ['black beans', 120, 0.4, 'drained'],
    ['white beans', 120, 0.35, 'drained'],
    ['lentils', 120, 0.25, 'cooked'],
  ],
  egg: [['eggs', 2, 0.6]],
  cheese: [
    ['feta', 50, 0.6, 'crumbled'],
    ['cheddar', 30, 0.35, 'grated'],
    ['mozzarella', 60, 0.55, 'torn'],
    ['parmesan', 15, 0.4, 'grated'],
    ['cheese', 30, 0.35, 'grated'],
  ],
  fruit: [
    ['apples', 1, 0.4, 'sliced'],
    ['pears', 1, 0.5, 'sliced'],
    ['bananas', 0.5, 0.15, 'sliced'],
    ['plums', 2, 0.5, 'stoned'],
    ['blueberries', 50, 0.7],
    ['strawberries', 75, 0.7, 'halved'],
    ['chocolate', 20, 0.3, 'chopped'],
  ],
  side: [
    ['bread', 50, 0.2],
    ['yogurt', 40, 0.15],
    ['lemons', 0.25, 0.1, 'in wedges'],
  ],
  staple: [
    ['rice', 75, 0.15],
    ['pasta', 100, 0.2],
    ['noodles', 75, 0.3],
    ['flour', 50, 0.05],
    ['milk', 50, 0.05],
    ['butter', 10, 0.1],
    ['cream', 40, 0.2],
    ['onions', 0.25, 0.05, 'chopped'],
    ['garlic', 10, 0.05, 'crushed'],
  ],
};

const FOODS: Food[] = Object.entries(SHELVES).flatMap(([kind, rows]) =>
  rows.map(([name, amount, price, preparation]) => ({
    name,
    kind: kind as Kind,
    amount,
    price,
    preparation,
  })),
);

const singularWords = (text: string) =>
  ` ${text
    .toLowerCase()
    .split(/[\s,]+/)
    .map(pluralize.singular)
    .join(' ')} `;

export const mentions = (text: string, name: string) =>
  singularWords(text).includes(singularWords(name));

export const foodsIn = (text: string) =>
  FOODS.filter(({ name }) => mentions(text, name)).filter(
    // "Sweet potatoes" aren't also potatoes.
    (food, index, found) =>
      found.findIndex(({ name }) => mentions(name, food.name)) === index,
  );

const AMOUNT = /^((half|an?|some|leftover|bit|of|g|[\d½¼]+g?) )+/i;

/** A food that isn't on the shelves is cooked as a vegetable. */
export const foodCalled = (name: string): Food =>
  foodsIn(name)[0] ?? {
    name: name.replace(AMOUNT, ''),
    kind: 'vegetable',
    amount: 100,
    price: 0.5,
  };
