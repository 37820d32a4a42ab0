import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { PhotoCache } from '../../services/photos/PhotoCache';
import type { PhotoSize } from '../../services/photos/photoNames';
import { queryKeys } from '../../services/queryKeys';

// Long enough to scroll back, short enough that friends' photos don't fill the memory.
const KEPT = { staleTime: Infinity, gcTime: 30_000 };

/** The best first. A stored thumbnail stands in for a full photo that is on its way. */
function copiesOf(photo: string, size: PhotoSize, cache: PhotoCache) {
  const wanted = {
    ...KEPT,
    queryKey: queryKeys.photo(photo, size),
    queryFn: ({ signal }: { signal: AbortSignal }) =>
      cache.uri(photo, size, signal),
  };
  const standIn = {
    ...KEPT,
    queryKey: queryKeys.photo(photo, 'standIn'),
    queryFn: () => cache.storedUri(photo, 'thumb'),
  };
  return size === 'full' ? [wanted, standIn] : [wanted];
}

/** A URI that `Image` can show, or null while there is none. */
export function usePhotoUri(photo?: string | null, size: PhotoSize = 'full') {
  const { photoCache } = useAccount();
  const copies = useQueries({
    queries: photo ? copiesOf(photo, size, photoCache) : [],
  });
  return copies.find(copy => copy.data)?.data ?? null;
}
