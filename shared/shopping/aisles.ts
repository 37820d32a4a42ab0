import { foldText } from '../search/foldText';
import { list } from '../text/patterns';
import {
  DRIED_HERBS,
  FOODS_BY_AISLE,
  HERBS,
  TRANSLATED_FOODS,
} from './aisleFoods';
import { foodKey } from './foodKey';

/** In the order of a walk through the shop. */
export const AISLE_TITLES = {
  produce: 'Fruit and vegetables',
  bakery: 'Bakery',
  meat: 'Meat and fish',
  dairy: 'Dairy and eggs',
  dry: 'Pasta, grains and nuts',
  tins: 'Tins and jars',
  sauces: 'Oils and sauces',
  spices: 'Spices',
  baking: 'Baking',
  drinks: 'Drinks',
  frozen: 'Frozen',
  other: 'Other',
};

export type Aisle = keyof typeof AISLE_TITLES;

export const AISLES = Object.keys(AISLE_TITLES) as Aisle[];

const LONGEST_PHRASE = 3;
const SHORTEST_ENDING = 4;

const keysIn = (foods: string) => list(foods).map(foodKey);

function readLexicon() {
  const entries = [TRANSLATED_FOODS, FOODS_BY_AISLE].flatMap(table =>
    Object.entries(table).flatMap(([aisle, foods]) =>
      keysIn(foods).map(food => [food, aisle as Aisle] as const),
    ),
  );
  return {
    aisles: new Map(entries),
    herbs: new Set(keysIn(`${HERBS}, ${DRIED_HERBS}`)),
  };
}

// Read on first use, to keep it out of the app's start.
let lexicon: ReturnType<typeof readLexicon> | undefined;

/** What a name could be a kind of, likeliest first. Chicken stock is stock. */
function* kindsOf(words: string[]) {
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start++) {
      yield words.slice(start, end).join(' ');
    }
  }
  // A monkfish is a fish, and Weizenmehl is Mehl.
  for (const word of [...words].reverse()) {
    for (let start = 3; start <= word.length - SHORTEST_ENDING; start++) {
      yield word.slice(start);
    }
  }
}

function knownKind(words: string[], known: Map<string, Aisle>) {
  for (const kind of kindsOf(words)) if (known.has(kind)) return kind;
  return '';
}

/** Where a shop keeps the food with this `foodKey`. */
export function aisleOf(key: string): Aisle {
  const { aisles, herbs } = (lexicon ??= readLexicon());
  // Tuna in oil is tuna.
  const words = foldText(key)
    .replace(/(?<!bone) (?:in|with|for) .*/, '')
    .split(' ');
  const says = (...signs: string[]) => signs.some(sign => words.includes(sign));
  const food = knownKind(words, aisles);
  const usual = aisles.get(food) ?? 'other';
  const perishable = ['produce', 'meat', 'frozen', 'other'].includes(usual);

  if (says('frozen')) return 'frozen';
  if (perishable && says('canned', 'jarred', 'pickled')) return 'tins';
  if (herbs.has(food) && says('dried', 'ground', 'powdered')) return 'spices';
  if (herbs.has(food) && says('fresh')) return 'produce';
  if ((usual === 'produce' || /bean|chickpea/.test(food)) && says('dried'))
    return 'dry';
  if (says('candied', 'crystallised', 'crystallized')) return 'baking';
  return usual === 'other' && says('clove') ? 'spices' : usual;
}
