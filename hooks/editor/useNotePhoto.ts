import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';

/** A scanned note's URI. It has no placeholder as other photos do, so a failure must show. */
export function useNotePhoto(photo: string) {
  const { photoCache } = useAccount();
  return useQuery({
    queryKey: queryKeys.photo(photo, 'full'),
    queryFn: ({ signal }) => photoCache.uri(photo, 'full', signal),
  });
}
