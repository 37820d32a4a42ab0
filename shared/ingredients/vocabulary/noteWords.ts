import { list } from '../../text/patterns';

/** Phrases that end a food's name and begin the note, even without a comma. */
export const NOTE_OPENERS = list(`
  to taste, or to taste, to serve, to garnish, to decorate, to finish, to cover, to coat, to dust, to glaze, to drizzle,
  to grease, to fry, to make, to yield, available, tied, cut lengthwise, cut crosswise, from a, from about,
  as needed, or as needed, as required, as desired, as necessary, as garnish, as a, as an, if, optional, or more, or less, or so,
  for, plus, such as, like, preferably, ideally, e.g., about, approximately, at room temperature, room temperature,
  cut into, cut in, divided, see, of your choice, of choice, weighing, each,
  nach geschmack, nach belieben, nach bedarf, n. b., zum, zur, für,
  au goût, selon, pour, facultatif, al gusto, para, opcional, a gosto,
  q.b., qb, quanto basta, a piacere, per, facoltativo, naar smaak, voor, om te, optioneel`);

/** What a cook does to a food: "onion, finely chopped". */
export const PREPARATIONS = list(`
  beaten, blanched, boiled, boned, chilled, chopped, cleaned, cooked, cooled, cored, crumbled, crushed,
  cubed, defrosted, deseeded, deveined, diced, dissolved, drained, grated, halved, hulled, juiced, julienned,
  mashed, melted, minced, mixed, packed, peeled, pitted, pounded, quartered, rinsed, roasted, scrubbed, seeded,
  separated, shaved, shelled, shredded, sieved, sifted, skinned, sliced, smashed, soaked, softened, split,
  squeezed, stemmed, thawed, toasted, torn, trimmed, warmed, washed, whisked, zested`);

export const MANNERS = list(`
  very, finely, coarsely, roughly, thinly, thickly, lightly, freshly, firmly, loosely, well`);

/** Words that can't be a food by themselves, so a comma after them ends nothing. */
export const DESCRIPTIONS = list(`
  boneless, skinless, bone-in, skin-on, shell-on, head-on, fresh, frozen, dried, dry, canned, raw, uncooked,
  ripe, firm, soft, hard, crisp, crusty, stale, day-old, lean, young, tender, juicy, sweet, tart, mild, hot, warm, cold,
  plain, natural, organic, free-range, unwaxed, unsalted, salted, unsweetened, sweetened, unpeeled, unbleached,
  seedless, smoked, ground, fine, coarse, smooth, creamy, light, dark, strong, neutral, good-quality, high-quality,
  low-fat, full-fat, fat-free, nonfat, low-sodium, reduced-sodium, red, green, yellow, white, black, brown`);

/** Further words that show a phrase with "or" in it to be a remark, and no list of foods. */
export const NOT_CHOICES = list(
  'or, and, either, any, homemade, store-bought, cut, on, in, add, use',
);

/** After a comma, they begin a remark on the food before it: "leeks, tops and roots off". */
export const PARTS_OF_A_FOOD = list(`
  with, without, both, only, off, intact, leaf, stem, stalk, stalks, root, roots, top, tops, ends, tips, core, ribs, greens, parts,
  bulb, bulbs, fronds, florets, sprigs, skin, bone, bones, fat, head, heads, tail, tails, shells, legs, wings, tentacles`);

/** Before a further amount in a line: "2 eggs and 1 yolk". */
export const BEFORE_MORE = list(
  'or, and, with, from, in, oder, und, mit, ou, et, avec, dans, o, y, e, con, com, en, met',
);
