/** Most of what follows a food's name is for the kitchen. This reads the parts that matter in the shop. */
import { formatAmount } from '../ingredients/formatIngredient';
import { readMeasure } from '../ingredients/measures';
import {
  measureIn,
  saysEach,
  unpackNote,
  withoutHedge,
} from '../ingredients/qualifiers';
import { findUnit } from '../ingredients/units';
import type { Ingredient } from '../schemas/recipe';
import { FRACTION_SIGNS } from '../text/numbers';
import { anyOf, list, pattern } from '../text/patterns';
import { shoppingName } from './shoppingName';

const VARIETIES = list(`
  canned, tinned, jarred, frozen, dried, ground, minced, pickled, smoked, unsmoked,
  red, green, yellow, white, black, brown, dark, light, milk, plain, sweet, mild,
  unsalted, sweetened, unsweetened, full-fat, low-fat, skimmed, semi-skimmed,
  wholemeal, whole wheat, wholegrain, self-raising, gluten-free, lactose-free, vegan,
  rote, roter, grüne, grüner, gelbe, weiße, weißer, schwarze, schwarzer, brauner, saure,
  getrocknete, getrockneter, gemahlene, gemahlener, geräucherter, passierte, stückige, TK`);

// "Red, yellow or green" leaves the choice open.
const VARIETY = pattern`^(?:${anyOf(VARIETIES)}|(?:type|typ|tipo) \d+)(?=$|[,;])(?!.* (?:or|oder) )`;

// After another amount, as in "2 cups plus 1 tbsp", it only restates the line's.
const PLUS = pattern`(?:^|[,;] )(?:[^\d${FRACTION_SIGNS},;()]* )?(?:plus |\+ ?)((?:[^,;()]|,(?=\d))+)`;
const PURPOSE = pattern` (?:more|extra|for|to|if|as|zum|für|pour|para|per)(?: .*|$)`;

/** Nobody picks meatballs by the weight of one. */
const SMALLEST_PIECE_GRAMS = 100;

const remarkOn = ({ note, unit }: Ingredient) =>
  note ? unpackNote(note, findUnit(unit)).remark : '';

/** "Chocolate, dark" is dark chocolate. */
export function withVariety(line: Ingredient): Ingredient {
  const variety = VARIETY.exec(remarkOn(line))?.[0];
  return variety ? { ...line, name: `${variety} ${line.name}` } : line;
}

/** The line, and another for its "plus 20 g for the tin" or "plus 1 yolk". */
export function withAfterthought(line: Ingredient): Ingredient[] {
  const more = withoutHedge(PLUS.exec(remarkOn(line))?.[1] ?? '');
  const measure = more && readMeasure(more);
  // "Plus a little" is no count.
  if (!measure || /^an?$/i.test(measure.text)) return [line];

  const { quantity, quantityMax, writtenUnit } = measure;
  const rest = shoppingName(
    more.slice(measure.text.length).replace(PURPOSE, '').trim(),
  );
  const what =
    rest && !findUnit(rest)
      ? { unit: writtenUnit, name: rest }
      : { unit: writtenUnit ?? (rest || line.unit) };
  return [line, { ...line, quantity, quantityMax, ...what, note: null }];
}

/** The weight of one piece, for "1 leg of lamb, about 2 kg" or "2 steaks, 200 g each". */
export function pieceWeight(line: Ingredient): string | null {
  const [remark = ''] = remarkOn(line).split(/[,;] /);
  const weight = remark && measureIn(remark);
  const count = line.quantityMax ?? line.quantity;
  if (!weight || weight.unit?.kind !== 'mass' || !count) return null;

  const most = weight.quantityMax ?? weight.quantity;
  const each = saysEach(remark) ? most : most / count;
  if (each * weight.unit.factor < SMALLEST_PIECE_GRAMS) return null;
  return formatAmount({
    quantity: Number(each.toPrecision(3)),
    unit: weight.writtenUnit,
  });
}
