import type { ApiClient } from '../../services/api/ApiClient';
import type { Page } from '../../shared/schemas/common';

const LARGEST_PAGE = 200;

/** For lists that the phone counts, sorts or searches itself. */
export async function fetchWholeList<Item>(
  api: ApiClient,
  path: string,
  signal: AbortSignal,
) {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, {
      params: { cursor, limit: LARGEST_PAGE },
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
