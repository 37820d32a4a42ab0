import {
  byAisle,
  type ShoppingLine,
} from '../../../shared/shopping/shoppingList';

export interface LineRow {
  line: ShoppingLine;
  isFirst: boolean;
  isLast: boolean;
}

type Row = { key: string } & ({ heading: string } | LineRow);

/** The aisles, then what the cook removed, as one flat list. A ticked line keeps its place. */
export function toRows(lines: ShoppingLine[]): Row[] {
  const removed = lines.filter(line => line.removed);
  const groups = byAisle(lines.filter(line => !line.removed));
  if (removed.length > 0) groups.push({ title: 'Removed', lines: removed });

  return groups.flatMap(({ title, lines }) => [
    { key: title, heading: title },
    ...lines.map((line, index) => ({
      key: line.id,
      line,
      isFirst: index === 0,
      isLast: index === lines.length - 1,
    })),
  ]);
}
