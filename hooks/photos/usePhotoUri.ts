import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { PhotoSize } from '../../services/photos/photoNames';
import { queryKeys } from '../../services/queryKeys';

// Long enough to scroll back, short enough that friends' photos don't fill the memory.
const KEPT = { staleTime: Infinity, gcTime: 30_000 };

/** A URI that `Image` can show, or null while there is none. A stored thumbnail stands in for a full photo on its way. */
export function usePhotoUri(
  photo: string | null = null,
  size: PhotoSize = 'full',
) {
  const { photoCache } = useAccount();
  const wanted = useQuery({
    ...KEPT,
    queryKey: queryKeys.photo(photo, size),
    queryFn: photo
      ? ({ signal }) => photoCache.uri(photo, size, signal)
      : skipToken,
  });
  const standIn = useQuery({
    ...KEPT,
    queryKey: queryKeys.photo(photo, `stand-in for ${size}`),
    queryFn:
      photo && size === 'full'
        ? () => photoCache.storedUri(photo, 'thumb')
        : skipToken,
  });
  return wanted.data ?? standIn.data ?? null;
}
