import { wordPattern } from './foodWords';

const OF = '(?:de |di |d )';
const PLANT = wordPattern(`coconut, almond, oat, soy, soya, rice, cashew, *nut,
  cocoa, apple, plant, hemp, seed, sunflower, kokos, mandel, hafer, soja, reis,
  erdnuss, haver, amandel, coco, cocco, amande, avoine, riz, cacahuete, almendra,
  avena, arroz, mandorl*, soia, riso, arachid*, aveia, amendoa, amendoim, cassis`);
const MILK = wordPattern(
  'milk, cream, butter, yogurt, yoghurt, milch, sahne, joghurt, creme, melk, boter',
);
const LATIN_MILK = wordPattern(`lait, leche, latte, leite, creme, nata, panna,
  yaourt, yogur, yogurt, iogurte, beurre, mantequilla, burro, manteiga`);
const OTHER_GRAIN = wordPattern(`rice, corn, almond, chickpea, gram, coconut,
  buckwheat, potato, chestnut, glass, cellophane, lentil, quinoa, tapioca,
  cassava, sorghum, millet, soy, zucchini, courgette, riz, mais, maiz, sarrasin,
  amande, arroz, garbanzo, almendra, riso, ceci, mandorl*, milho, mandioca, coco`);

/** Names that sound like another food. The captured part is what they are. */
const LOOKALIKES = [
  `(${PLANT})s? ?${MILK}`,
  `${LATIN_MILK} ${OF}(${PLANT})`,
  `(${OTHER_GRAIN})(?: vermicelli| stick)? ${wordPattern('flour, noodle, pasta, tortilla, cracker')}`,
  `${wordPattern('farine, harina, farina, farinha, tortilla')} ${OF}(${OTHER_GRAIN})`,
  `${wordPattern('noix, nuez')} ${OF}?${wordPattern('muscade, moscada')}()`,
  'noix de (coco|beurre|saint jacque)',
  '(?:oyster|chestnut) (mushroom)',
  '(?:butter|beef|lamb s?|grape|fleisch) ?(bean|tomato|tomaten?|lettuce)',
  '(?:wine|sherry|cider|champagne) (vinegar|vinaigrette)',
  `(vinaigre|vinagre|aceto) ${OF}\\S+`,
  'olive (oil)',
  `(huile|aceite|olio|azeite)(?: \\S+){0,2} ${OF}oliv\\S+`,
  '(tuna|salmon|cod|\\S*fish|cauliflower|cabbage|celeriac|tofu|pork|lamb) steak',
  '(crab|lobster|coconut|walnut) meat',
  '(?:poultry|steak) (seasoning)',
  '(?:pasta|pizza) (sauce|(?:cooking )?water)',
  '(?:quail|duck|chicken) (egg)',
  'sugar (snap)',
  '(vanilla|coffee) bean',
  '(masa) harina',
  '(ginger|root) (?:beer|ale)',
  'cream of (tartar)',
  'red (pepper flake)',
  'butternut (squash)',
  '(buck)wheat',
  '(pine)apple',
  '(pepper)corn',
  '(\\S+) paste',
  'pasta de (tomate|curry|ajo|alho|amendoim)',
  '(\\S*frucht|vrucht)(?:fleisch|vlee)',
  '(?:trigo|ble) (sarraceno|noir)',
].map(name => new RegExp(` ${name}(?= )`, 'g'));

const THE = wordPattern(
  'the, den, die, das, le, la, les, l, el, los, las, il, lo, de, het, o, a',
);
export const WITHOUT = wordPattern(
  'no, not, without, ohne, kein, keine, sans, sin, senza, zonder, sem',
);

/** Where a line names a food that it doesn't contain: "salt for the pasta", "in place of eggs". */
const ASIDES = [
  `${wordPattern('instead of, in place of, to replace, statt, anstatt, anstelle, au lieu, en lugar, en vez, al posto, in plaats, em vez')}(?: \\S+)+`,
  `${wordPattern('for, for *ing, from, fur, pour, para, per, voor')} ${THE} \\S+`,
  `${WITHOUT} \\S+`,
  '\\S+ free(?! range)',
].map(aside => new RegExp(` ${aside}(?= )`, 'g'));

/** A clause with only the foods that it really holds. */
export function realFoods(words: string): string {
  const direct = ASIDES.reduce((text, aside) => text.replace(aside, ''), words);
  return LOOKALIKES.reduce((text, name) => text.replace(name, ' $1'), direct);
}
