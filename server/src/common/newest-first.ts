import type { SelectQueryBuilder } from 'typeorm';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import { decodeCursor, timeAndIdSchema, toPage } from './paging';

/** The time and id that all of a page's rows sort below. Without a cursor, every row does. */
export const placeBefore = (cursor?: string) =>
  decodeCursor(cursor, timeAndIdSchema) ?? [
    'infinity',
    '00000000-0000-0000-0000-000000000000',
  ];

/** One page of what a query selects. */
export async function newestFirst<
  Row extends { id: string; createdAt: Date },
  Item,
>(
  query: SelectQueryBuilder<Row>,
  { limit, cursor }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const { alias } = query;
  const [time, id] = placeBefore(cursor);
  const rows = await query
    .andWhere(`(${alias}.createdAt, ${alias}.id) < (:time, :id)`, { time, id })
    .orderBy(`${alias}.createdAt`, 'DESC')
    .addOrderBy(`${alias}.id`, 'DESC')
    .limit(limit + 1)
    .getMany();
  const page = toPage(rows, limit, last => [last.createdAt, last.id]);
  return { ...page, items: page.items.map(toItem) };
}
