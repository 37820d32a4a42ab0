import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { CookProfile } from '../../shared/schemas/friends';
import { nullIfGone } from './nullIfGone';
import { useSocialOptions } from './useSocialOptions';

/** Its data is null if nobody has the username any more. */
export function useCookProfile(username: string) {
  const { api } = useAccount();
  return useQuery({
    ...useSocialOptions(),
    queryKey: queryKeys.cook(username),
    queryFn: ({ signal }) =>
      api
        .get<CookProfile>(paths.profile(username), { signal })
        .catch(nullIfGone),
  });
}
