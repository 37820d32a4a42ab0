import { findUnit } from '../ingredients/units';
import type { Ingredient } from '../schemas/recipe';
import { foldText } from '../search/foldText';
import { aisleOf } from './aisles';
import { amountsOf, type Amount } from './amounts';
import { foodKey } from './foodKey';
import { pieceWeight, withAfterthought, withVariety } from './remarks';
import { shoppingName } from './shoppingName';

/** Some of one food. Purchases with the same key make one line of the list. */
export interface Purchase {
  key: string;
  name: string;
  amounts: Amount[];
}

const SALT_AND_PEPPER =
  /^((?:\S+ ){0,2}(?:salt|salz|sel|sal|sale)) (?:and|&|\+|und|et|y|e) ((?:\S+ ){0,3}(?:pepper|pfeffer|poivre|pimienta|pepe))$/i;
const UNIT_AFTER_FOOD =
  /^(garlic|celery|cinnamon|lemongrass|rosemary|thyme) (cloves?|sprigs?|stalks?|sticks?)$/i;
const CUT_TOMATOES = /^(?:chopped|crushed|diced|peeled) (?=.*tomatoes)/i;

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

function splitSeasoning(line: Ingredient): Ingredient[] {
  const [, salt, pepper] = SALT_AND_PEPPER.exec(line.name) ?? [];
  return salt && pepper && line.quantity === null
    ? [salt, pepper].map(name => ({ ...line, name }))
    : [line];
}

/** "2 garlic cloves" are 2 cloves of garlic, and "2 chopped tomatoes" don't come in a tin. */
function asBought(line: Ingredient): Ingredient {
  const name = shoppingName(line.name);
  if (line.unit || !line.quantity) return { ...line, name };
  const [, food, unit] = UNIT_AFTER_FOOD.exec(name) ?? [];
  return food && unit
    ? { ...line, name: food, unit }
    : { ...line, name: name.replace(CUT_TOMATOES, '') };
}

/** Some names stand for two goods, and only the measure tells which is meant. */
function keyOf({ name, quantity, unit }: Ingredient, written: Ingredient) {
  const key = foodKey(name);
  const unitId = findUnit(unit)?.id;

  const isCounted = (quantity !== null && !unit) || /^peppers$/i.test(name);
  if (isCounted && /^(?:pepper|paprika)s?$/i.test(name)) return 'bell pepper';

  const isSpoonful = unitId === 'teaspoon' && !written.note;
  if (isSpoonful && /^(?:coriander|red pepper)$/i.test(written.name)) {
    return `ground ${key}`;
  }

  // Tinned tomatoes are not tomatoes, but tinned chickpeas are chickpeas.
  const food = key.replace(/^canned /, '');
  if (food === key && unitId !== 'can' && unitId !== 'jar') return key;
  const canned = `canned ${food}`;
  return aisleOf(canned) === aisleOf(food) ? food : canned;
}

function toPurchase(written: Ingredient): Purchase[] {
  const line = asBought(written);
  const key = keyOf(line, written);
  const isBottled = findUnit(line.unit)?.id === 'bottle';
  if (TAP_WATER.test(foldText(key)) && !isBottled) return [];

  // Any onion will do, but a joint of meat has to be the right size.
  const weight = line.unit ? null : pieceWeight(line);
  const size = weight && aisleOf(key) === 'meat' ? weight : null;
  return [{ key, name: line.name, amounts: amountsOf(line, size) }];
}

/** What an ingredient line sends the cook to buy: mostly one thing, and nothing for tap water. */
export const purchasesFor = (ingredient: Ingredient) =>
  splitSeasoning(withVariety(ingredient))
    .flatMap(withAfterthought)
    .flatMap(toPurchase);
