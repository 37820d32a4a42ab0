import { plainLines, plainText } from '../html/plain-text';
import type { Entry } from '../page/page-recipe';
import { firstText, isObject, itemsOf, textsOf } from './json-values';

/** How a site's database prints an amount that was left empty. */
const NO_AMOUNT = /^(?:0(?:[.,]0+)?|null|undefined|NaN) (?=\p{L}{2})/u;

export function ingredientsOf(field: unknown): Entry[] {
  const items = itemsOf(field).flatMap(item => {
    const members = isObject(item)
      ? itemsOf(item.itemListElement ?? item.ingredients ?? item.items)
      : [];
    const section =
      (isObject(item) && firstText(item.name ?? item.title)) || null;
    return members.length > 0
      ? members.map(member => ({ text: lineOf(member), section }))
      : { text: lineOf(item), section: null };
  });
  return items.flatMap(({ text, section }) =>
    (items.length === 1 ? listedInOne(text) : [plainText(text)])
      .filter(Boolean)
      .map(line => ({ text: line.replace(NO_AMOUNT, ''), section })),
  );
}

const lineOf = (item: unknown) =>
  isObject(item)
    ? textsOf([
        item.value ?? item.amount ?? (item.name && item.quantity),
        item.unitText ?? (item.name && item.unit),
        item.name ?? item.text ?? item.item,
      ]).join(' ')
    : String(item);

/** A line break divides a lone string, though it is only layout inside a list's item. */
function listedInOne(field: string): string[] {
  const lines = plainLines(field);
  const pieces = lines.flatMap(line => line.split(/ ?[;|•] /));
  const amounts = pieces.filter(piece => /\p{N}/u.test(piece));
  // "1 kg plums; halved; stoned" is one ingredient.
  const isOne = amounts.length === 1 && amounts[0] === pieces[0];
  return lines.length === 1 && pieces.length > 2 && !isOne ? pieces : lines;
}
