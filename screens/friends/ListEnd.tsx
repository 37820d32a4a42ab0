import type { PagedList } from '../../hooks/friends/usePagedList';
import { NotLoaded } from './NotLoaded';

/** Closes a list whose first or next page is yet to come. */
export function ListEnd({
  list: { items, hasMore, error },
}: {
  list: PagedList<unknown>;
}) {
  return !items || hasMore || error ? <NotLoaded error={error} /> : null;
}
