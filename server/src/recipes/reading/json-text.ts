// PostgreSQL writes the JSON of long replies, and the server sends it on as text.
// Parsing it only to write it again would take most of the server's time for a sync.
import { applyDecorators, Header, type Type } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Page } from '../../../../shared/schemas/common';
import { toPage } from '../../common/paging';

declare const holds: unique symbol;

export type JsonText<Value> = string & { [holds]: Value };

export interface JsonRow<Value> {
  json: JsonText<Value>;
}

/** Makes the column of a `JsonRow` from a select list. */
export const jsonColumn = (columns: string) =>
  `(SELECT row_to_json(item)::text FROM (SELECT ${columns}) item) AS json`;

export const parseRow = <Value>({ json }: JsonRow<Value>) =>
  JSON.parse(json) as Value;

/** An object with the rows as a list under `name`, and one or more other fields. */
export function jsonWithList<Name extends string, Item, Rest extends object>(
  name: Name,
  rows: JsonRow<Item>[],
  rest: Rest,
) {
  const items = rows.map(({ json }, index) => (index > 0 ? `,${json}` : json));
  // One join, since each copy of a sync page is half a megabyte.
  const pieces = [
    `{"${name}":[`,
    ...items,
    '],',
    JSON.stringify(rest).slice(1),
  ];
  return pieces.join('') as JsonText<Record<Name, Item[]> & Rest>;
}

/** Like `toPage`. */
export function toJsonPage<Item, Row>(
  rows: (Row & JsonRow<Item>)[],
  limit: number,
  placeOf: (last: Row) => unknown,
): JsonText<Page<Item>> {
  const { items, nextCursor } = toPage(rows, limit, placeOf);
  return jsonWithList('items', items, { nextCursor });
}

/** A row's place in a list that has the newest first. */
export function timeAndIdOf(row: JsonRow<{ createdAt: string; id: string }>) {
  const { createdAt, id } = parseRow(row);
  return [createdAt, id];
}

/** In place of `@ZodResponse`, for a route that returns `JsonText`. */
export const JsonTextResponse = (dto: { Output: Type }) =>
  applyDecorators(
    Header('Content-Type', 'application/json'),
    ApiOkResponse({ type: dto.Output }),
  );
