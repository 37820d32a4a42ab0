import pluralize from 'pluralize';
import { inflectFood } from '../ingredients/inflectFood';
import { foldText } from '../search/foldText';
import { trimSeparators } from '../text/cleanText';
import { anyOf, everywhere, list, pattern } from '../text/patterns';

/** Words that change nothing about what is bought. "Cooked", "dried" and "ground" do. */
const IDLE_WORDS = list(`
  beaten, chilled, chopped, cleaned, cored, crumbled, crushed, cubed, deseeded, deveined,
  diced, drained, grated, halved, hulled, julienned, mashed, melted, minced, packed, peeled,
  quartered, rinsed, scrubbed, shaved, shredded, sifted, sliced, smashed, snipped, softened,
  cracked, fresh-squeezed, pressed, seeded, slivered, stemmed, toasted, uncooked, unpeeled,
  squeezed, thawed, torn, trimmed, warmed, washed, whisked,
  coarsely, finely, firmly, freshly, lightly, loosely, roughly, thickly, thinly, tightly, very,
  cold, lukewarm, warm, room-temperature, room temperature, fresh, ripe,
  small, medium, medium-size, medium-sized, large, extra-large, extra large, big, tiny,
  frische, frischer, frisches, gehackte, gehackter, geriebener, große, großer, kleine, kleiner`);

/** Goods whose name holds such a word. */
const SOLD_THAT_WAY = [
  '(?:chopped|crushed|diced|peeled) (?:plum )?tomatoes',
  'minced (?:beef|chicken|lamb|meat|pork|turkey|veal)',
  'crushed (?:red|chil|ice|pineapple)',
  '(?:shredded|grated) (?:coconut|wheat)',
  '(?:sliced|slivered) almond',
  'toasted sesame oil',
  'cracked wheat',
  'seeded (?:bread|bun|loaf|mustard|roll)',
  'mashed potato',
  'cold (?:cut|brew|smoked|pressed)',
  'medium (?:curry|grain|dry|firm)',
  'fresh (?:bay|coconut|lasagne|marjoram|noodle|oregano|pasta|pea(?!ch|r)|sardine|tuna|turmeric|yeast)',
].join('|');

const IDLE_WORD = `(?!${SOLD_THAT_WAY})${anyOf(IDLE_WORDS)}(?=$|[ ,])`;

/** "peeled and diced", but not the "fresh" of "fresh or frozen". */
const IDLE_PHRASE = everywhere(
  pattern`(?<=^| )(?<! (?:and|or) )${IDLE_WORD}(?:,? (?:and |or |to )?${IDLE_WORD})*(?!,? (?:and|or) ),?`,
);

/** Longer ways to name a food; the group is the short way. */
const LONG_NAMES = [
  /^(basil|cilantro|coriander|mint|parsley|rosemary|sage|spinach|thyme) leaf$/,
  /^(cheddar|feta|gruyere|mascarpone|mozzarella|parmesan|ricotta) cheese$/,
  /^(fennel|ginger) (?:bulb|root)$/,
  /^ground ((?:black |white )?pepper)$/,
];

const TAP_WATER = new RegExp(
  `^(?:(?:${[
    'boiled|boiling|cold|cool|cooking|filtered|hot|ice|iced|just|of|pasta|plain',
    'reserved|salted|simmering|tap|tepid|extra|more|additional',
    'heisse|kalte|kochende|lauwarme|warme',
  ].join(
    '|',
  )}) )*(?:water|(?:leitungs|nudel)?wasser|eau|agua|acqua|вод[аы]|水)` +
    '(?: (?:bouillante|chaude|froide|tiede|caliente|fria|tibia|morna|quente|calda|fredda|tiepida))?$',
);

/** The name as it goes on the list: "finely chopped fresh parsley" is parsley. */
export function shoppingName(name: string): string {
  const bare = name.replace(IDLE_PHRASE, '').replace(/\s+/g, ' ');
  return trimSeparators(bare) || name;
}

function singular(word: string) {
  if (/^chil+(?:i|e|ie)s?$/.test(word)) return 'chili';
  return word.endsWith('s') ? pluralize.singular(word) : word;
}

/** The same for every way of writing one name: case, accents, hyphens and plurals. */
export function foodKey(name: string): string {
  const folded = foldText(inflectFood(name, 1)).replace(/['’]/g, '');
  const words = folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [folded];
  const key = words.map(singular).join(' ');
  return LONG_NAMES.reduce((short, long) => short.replace(long, '$1'), key);
}

export const isTapWater = (key: string) => TAP_WATER.test(key);
