import type { Cook } from './cooks';

/** Every item of a list, fetched a few at a time. */
export async function allPages(cook: Cook, path: string, limit = 2) {
  const items = [];
  let cursor;
  do {
    const { body } = await cook.get(path).query({ limit, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
