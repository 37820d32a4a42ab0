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
    ainekset, malzemeler, υλικά, ингредиенты, продукты, інгредієнти, 材料, 食材, 用料, 재료`),
  steps: list(`
    instruction, direction, methods, preparation steps, step-by-step, step-by-step instructions,
    here's how to make it,
    how to cook, how to prepare, réalisation, comment c'est fait, passo a passo, paso a paso, instruktioner,
    so wird's gemacht, zo maak je het, bereiden, fremgangsmåde,
    fremgangsmåte, framgangsmåte, sådan gør du, slik gjør du, gör så här, tillagning, przygotowanie,
    elkészítés, elkészítése, postup, priprema, priprava, mod de preparare, valmistus, yapılışı,
    hazırlanışı, εκτέλεση, приготовление, приготування, 作り方, 做法, 步骤, 만드는 법`),
  other: list(`
    equipment, special equipment, tools, kitchen tools, utensils, utensilien, küchengeräte, zubehör,
    ustensiles, matériel, utensilios, utensílios, utensili, keukengerei,
    allergens, allergene, allergènes, per serving, share, reader interactions, partager`),
};

const HOW_TO = list(`
  how to make, how to cook, how to prepare, comment faire, comment préparer,
  cómo hacer, cómo preparar, come fare, come preparare, como fazer`);

/** A heading may go on a little: "Ingredients (serves 4)", "Zutaten für 12 Stück". */
const heading = (words: string[]) =>
  new RegExp(
    String.raw`^\P{L}{0,4}(?:the |les |la |recipe )?${anyOf(words)}(?:[^\p{L}\d]*| ?[(（].*|:? (?!.*\d ?(?:mi?n|h)).*\d.*| (?:for|pour|für|voor|para|de la recette))$`,
    'iu',
  );

const HEADINGS: [Part, RegExp][] = [
  [
    'ingredients',
    heading([...PART_HEADINGS.ingredients, ...PAGE_HEADINGS.ingredients]),
  ],
  ['steps', heading([...PART_HEADINGS.steps, ...PAGE_HEADINGS.steps])],
  ['steps', new RegExp(String.raw`^\P{L}*${anyOf(HOW_TO)} [^.?]+$`, 'iu')],
  ['tips', heading(PART_HEADINGS.tips)],
  [
    'other',
    pattern`^\W{0,4}(?:${anyOf(AFTER_THE_RECIPE)}(?![a-z])[^.]*|${anyOf(PAGE_HEADINGS.other)}(?:[ /]\S+){0,2}\W*|(?:more|other) .* recipes\W*)$`,
  ],
];

const LONGEST_HEADING = 60;

const partAmong = (headings: [Part, RegExp][], text: string) =>
  text.length <= LONGEST_HEADING
    ? headings.find(([, words]) => words.test(text))?.[0]
    : undefined;

/** The part of a recipe that a line such as "Method" opens. */
export const partHeadedBy = (text: string) => partAmong(HEADINGS, text);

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

export const OPENS_A_TIP = pattern`^\*|^\W*(?:\S+ )?${anyOf(PART_HEADINGS.tips)} ?[:!]`;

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
