import {
  AFTER_THE_RECIPE,
  PART_HEADINGS,
  STEP_WORDS,
} from '../../../../shared/recipes/vocabulary/headings';
import { anyOf, list, pattern } from '../../../../shared/text/patterns';

export type Part = keyof typeof PART_HEADINGS | 'other';

/** Pages come in more languages, and head their lists more freely, than pasted text. */
const PAGE_HEADINGS = {
  ingredients: list(`
    ingredients needed, list of ingredients, ingredients you'll need,
    zutatenliste, zutatenübersicht, du brauchst, ingrediëntenlijst, dit heb je nodig, wat heb je nodig,
    ingredienser, ingredience, ingrediente, składniki, hozzávalók, suroviny, sastojci, sestavine,
    ainekset, malzemeler, υλικά, υλικα, συστατικά, συστατικα, ингредиенты, продукты, інгредієнти, 材料, 食材, 用料, 재료`),
  steps: list(`
    instruction, direction, methods, preparation steps, step-by-step, step-by-step instructions,
    here's how to make it,
    how to cook, how to prepare, réalisation, comment c'est fait, passo a passo, paso a paso, instruktioner,
    so wird's gemacht, zo maak je het, bereiden, fremgangsmåde,
    fremgangsmåte, framgangsmåte, sådan gør du, slik gjør du, gör så här, tillagning, przygotowanie,
    sposób przygotowania, wykonanie, příprava, príprava, postup přípravy, ohje, valmistusohje,
    способ приготовления, спосіб приготування, 手順, 作法, 조리순서,
    elkészítés, elkészítése, postup, priprema, priprava, mod de preparare, valmistus, yapılışı,
    hazırlanışı, εκτέλεση, εκτελεση, приготовление, приготування, 作り方, 做法, 步骤, 만드는 법`),
  tips: list(
    'cooks notes, storage, uwaga, uwagi, wskazówki, variante, varianten, variantes, trucos',
  ),
  other: list(`
    allergens, allergene, allergènes, per serving, share on, share recipe, reader interactions,
    faq, faqs, frequently asked, questions fréquentes, häufige fragen, recommended products,
    valeurs nutritionnelles, valor nutricional, información nutricional, valori nutrizionali, voedingswaarden`),
};

const TOOLS = list(`
  equipment, tools, utensils, accessories, utensilien, küchengeräte, küchenhelfer, zubehör, ustensiles, matériel,
  accessoires, utensilios, utensílios, acessórios, utensili, strumenti, keukengerei, keukenhulpjes`);

/** Not just any word, since "asparagus tips" are a food. */
const KINDS_OF_TIPS = list(
  'top, pro, expert, helpful, extra, recipe, cooking, baking, storage, serving, kitchen',
);

const HOW_TO = list(`
  how to make, how to cook, how to prepare, comment faire, comment préparer,
  cómo hacer, cómo preparar, come fare, come preparare, como fazer`);

/** A heading may go on a little: "Ingredients (serves 4)", "Zutaten für 12 Stück". */
const heading = (words: string[]) =>
  new RegExp(
    String.raw`^\P{L}{0,4}(?:the |les |la |recipe )?${anyOf(words)}(?:[^\p{L}\d]*| ?[(（].*|:? (?!.*\d ?(?:mi?n|h)|.*\p{Ll}{4}(?<!pers)\.$).*\d.*| (?:for|pour|für|voor|para|de la recette))$`,
    'iu',
  );

const HEADINGS: [Part, RegExp][] = [
  [
    'ingredients',
    heading([...PART_HEADINGS.ingredients, ...PAGE_HEADINGS.ingredients]),
  ],
  ['steps', heading([...PART_HEADINGS.steps, ...PAGE_HEADINGS.steps])],
  ['steps', new RegExp(String.raw`^\P{L}*${anyOf(HOW_TO)} [^.?]+$`, 'iu')],
  ['tips', heading([...PART_HEADINGS.tips, ...PAGE_HEADINGS.tips])],
  [
    'tips',
    pattern`^\W{0,4}(?:(?:${anyOf(KINDS_OF_TIPS)}|\w+['’]s) ){1,2}(?:tips|notes)\W*$|^tips (?:for|and|&) `,
  ],
  [
    'other',
    pattern`^\W{0,4}(?:${anyOf(AFTER_THE_RECIPE)}(?![a-z]| yeast)[^.]*|(?:${anyOf(PAGE_HEADINGS.other)}|(?:[a-z]+ )?${anyOf(TOOLS)})(?:[ /][^\s.]+){0,2}[^\w.]*|(?:share|partager)\W*|(?:more|other) .* recipes\W*)$`,
  ],
];

const LONGEST_HEADING = 60;

const partAmong = (headings: [Part, RegExp][], text: string) =>
  text.length <= LONGEST_HEADING
    ? headings.find(([, words]) => words.test(text))?.[0]
    : undefined;

/** The part of a recipe that a line such as "Method" opens. */
export const partHeadedBy = (text: string) => partAmong(HEADINGS, text);

export function headsAside(text: string) {
  const part = partHeadedBy(text);
  return part === 'tips' || part === 'other';
}

/** "Ingredients (dough)" names a group too, unlike "Ingredients (serves 4)". */
export const headsGroup = (text: string) =>
  text.length <= LONGEST_HEADING &&
  /^\D+[(（]\D+$/.test(text) &&
  partHeadedBy(text) === 'ingredients';

const MENTIONS: [Part, RegExp][] = [
  [
    'ingredients',
    /^\P{L}*(?:ingr[eé]di[eë]n|zutaten)|^(?:dry|wet|main) ingredients/iu,
  ],
  [
    'steps',
    pattern`^${anyOf(STEP_WORDS)} 1\b|^(?:method|instructions|directions) for `,
  ],
];

/** The part that a freer heading is about: "Ingredients for the filling", "Step 1: the dough". */
export const partMentionedBy = (text: string) => partAmong(MENTIONS, text);

const OPENS_A_TIP = pattern`^(?:\S+ )?\W{0,3}${anyOf(PART_HEADINGS.tips)} ?[:!|]`;

export const opensTip = (text: string) =>
  OPENS_A_TIP.test(text.slice(0, LONGEST_HEADING));

export const ABOUT_THE_SITE =
  /affiliate|commission|instagram|pinterest|facebook|newsletter|subscri|a comment|comments|rate this|\brating|(?:log|sign) in|melde dich|estimate|copyright|©/i;

/** The writer speaks of themselves, or to the reader. */
export const isChat = (text: string) =>
  /[!?]\W{0,3}$|\b(?:i|me|my|we|our|thanks?|this recipe|ich|mein\w*|wir|je|mon|nous|ik|mijn|mi|meu)\b/i.test(
    text,
  );

const CONTROL_LABELS = list(`
  recipe, 1/2x, 0.5x, 1x, 2x, 3x, 4x, us, customary, imperial, metric, units, scale, original, print,
  print recipe, save, save recipe, pin it, cook mode, keep screen awake, mark as complete,
  scale to, adjust servings, edit, edit source,
  prevent your screen from going dark, add to shopping list, add to grocery list`);

/** A line that belongs to the page's controls, not to the recipe. */
export const CONTROLS = new RegExp(
  String.raw`^(?:[^\p{L}\p{N}]|${anyOf(CONTROL_LABELS)})*$`,
  'iu',
);

export const STEP_NUMBER = pattern`^${anyOf(STEP_WORDS)}? ?\d{1,2}(?: ?(?:/|of) ?\d+)?[.:)]?$`;
