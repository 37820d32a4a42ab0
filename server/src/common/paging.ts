import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  idSchema,
  type Page,
  pageQuerySchema,
  timestampSchema,
} from '../../../shared/schemas/common';
import { ApiError } from './api-error';

export class PageQueryDto extends createZodDto(pageQuerySchema) {}

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The place in a list that is sorted by time, with the id breaking ties. */
export const timeAndIdSchema = z.tuple([timestampSchema, idSchema]);

export const encodeCursor = (place: unknown) =>
  Buffer.from(JSON.stringify(place)).toString('base64url');

export function decodeCursor<Place>(
  cursor: string | undefined,
  schema: z.ZodType<Place>,
): Place | null {
  if (!cursor) return null;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw ApiError.invalid('cursor', 'Not a valid cursor');
  }
}

/** Takes up to `limit + 1` rows: the extra one tells that there is a next page. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  placeOf: (last: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor:
      last && rows.length > limit ? encodeCursor(placeOf(last)) : null,
  };
}
