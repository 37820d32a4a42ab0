import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import type { CookProfile } from '../../shared/schemas/friends';

/** Looks an exact username up when asked to. */
export function useFindCook() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (username: string) =>
      api.get<CookProfile>(paths.profile(username)),
  });
}
