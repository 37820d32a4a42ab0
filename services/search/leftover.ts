import pluralize from 'pluralize';
import {
  joinClauses,
  toClauses,
  wordPattern,
} from '../../shared/diet/foodWords';
import { realFoods } from '../../shared/diet/lookalikes';
import { parseIngredient } from '../../shared/ingredients/parseIngredient';
import { searchNeedles } from '../../shared/search/searchText';

/** A cook who has chicken or rice has no chicken stock or rice vinegar yet. */
const PRODUCT = new RegExp(
  ` ${wordPattern(`stock, broth, bouillon, gravy, vinegar, oil, sauce, ketchup,
    paste, puree, powder, flour, starch, noodle, extract, essence, seasoning, syrup, jam, wine, paper,
    vinaigre, huile, farine, fecule, concentre, fond de, caldo, vinagre, aceite, harina, salsa,
    brodo, aceto, olio, farina, concentrato, oleo, molho, farinha, extrato`)} `,
);
/** Short for the product itself: "miso" is miso paste. */
const SHORT_NAME = new RegExp(
  `^ ${wordPattern(`soy, hoisin, worcestershire, tabasco, sriracha, teriyaki, marinara, pesto, balsamic, maple, agave,
    miso, tahini, harissa, gochujang, tamarind, wasabi, cocoa, vanilla, udon, soba, ramen, lasagna, butternut`)} $`,
);
/** Words that would mislead about what an ingredient is. */
const BESIDE_THE_POINT = [
  // In "chicken or beef stock" both are stock, unlike in "butter or olive oil".
  / or(?= \S+ (?:stock|broth))/,
  // "Tuna in oil" is tuna.
  / (?:in|a l|au|sott|all|em) .*/,
  // "Flour tortillas" are tortillas.
  / \S+(?= (?:tortilla|pasta|cracker)s? ?$)/,
];
const STATE =
  /^(?:(?:some|left-?over|cooked|fresh|frozen|old|stale|ripe|etwas|restes? de|restos? de|sobras? de|avanzi di|restje) )+/i;

/** A whole word in either number, so "egg" finds eggs and not eggplant. */
function inEitherNumber(needle: string) {
  if (!needle.startsWith(' ')) return new RegExp(needle);
  const word = needle.trim();
  const forms = [
    word,
    pluralize.singular(word),
    pluralize.plural(word),
    // "Tomaten", "Eier", "poireaux", "limones"
    word.replace(/(..)(n|er|x|(?<=on)es?)$/, '$1'),
    // "pomodoro" and "pomodori". In a shorter word the vowel tells foods apart.
    word.replace(/(.{5})[aeio]$/, '$1[aeio]'),
  ];
  return new RegExp(` (${forms.join('|')})(e?s|e?n|er|eren|x)?( |$)`);
}

/** Tests for a food as the cook wrote it ("2 lemons"), on `searchText`. Null if it has no words. */
export function leftoverOf(name: string) {
  const food = parseIngredient(name).name.replace(STATE, '');
  const words = searchNeedles(food).map(inEitherNumber);
  if (words.length === 0) return null;
  const isNamedIn = (text: string) => words.every(word => word.test(text));

  const own = joinClauses(toClauses(food));
  const isItselfAProduct =
    PRODUCT.test(own) || SHORT_NAME.test(own) || realFoods(own) !== own;
  const isMeantBy = (ingredient: string) =>
    isItselfAProduct ||
    toClauses(
      BESIDE_THE_POINT.reduce(
        (text, part) => text.replace(part, ''),
        ingredient,
      ),
    ).some(clause => !PRODUCT.test(clause) && isNamedIn(realFoods(clause)));

  // A collection repeats its ingredients many times.
  const known = new Map<string, boolean>();
  function servesAs(ingredient: string) {
    if (!isNamedIn(ingredient)) return false;
    const serves = known.get(ingredient) ?? isMeantBy(ingredient);
    known.set(ingredient, serves);
    return serves;
  }
  return { name, isNamedIn, servesAs };
}
