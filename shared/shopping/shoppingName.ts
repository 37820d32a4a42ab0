import { OTHER_SIZE } from '../ingredients/scaleIngredient';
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
  'fresh (?:bay|cheese|coconut|lasagne|marjoram|noodle|oregano|pasta|pea(?!ch|r)|sardine|tuna|turmeric|yeast)',
].join('|');

const IDLE_WORD = `(?!${SOLD_THAT_WAY})${anyOf(IDLE_WORDS)}(?=$|[ ,])`;

/** "peeled and diced", but not the "fresh" of "fresh or frozen". */
const IDLE_PHRASE = everywhere(
  pattern`(?<=^| )(?<! (?:and|or) )${IDLE_WORD}(?:,? (?:and |or |to )?${IDLE_WORD})*(?!,? (?:and|or) ),?`,
);

/** "Zwiebel(n)", "egg(s)". */
const OPTIONAL_PLURAL = /(?<=\S)\((?:e?[nrs]|e|x)\)/g;

/** The name as it goes on the list: "finely chopped fresh parsley" is parsley. */
export function shoppingName(name: string): string {
  // Of "1 large or 2 small onions" only the first count is added up, so its size stays.
  if (OTHER_SIZE.test(name)) return name.replace(OTHER_SIZE, '$1');
  const bare = name.replace(OPTIONAL_PLURAL, '').replace(IDLE_PHRASE, '');
  return trimSeparators(bare.replace(/\s+/g, ' ')) || name;
}
