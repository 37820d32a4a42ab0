import { useMutation } from '@tanstack/react-query';
import { useToastOnError } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { useRefreshSocial } from './useRefreshSocial';

type Change =
  | { step: 'ask'; username: string }
  | { step: 'accept' | 'decline' | 'end'; id: string };

/** Stays pending until the screen shows the result. */
export function useChangeFriendship() {
  const { api } = useAccount();

  function send(change: Change) {
    switch (change.step) {
      case 'ask':
        return api.post(paths.friendships, { username: change.username });
      case 'accept':
        return api.patch(paths.friendship(change.id), { status: 'accepted' });
      case 'decline':
        return api.patch(paths.friendship(change.id), { status: 'declined' });
      case 'end':
        return api.delete(paths.friendship(change.id));
    }
  }

  return useMutation({
    mutationFn: send,
    ...useToastOnError(),
    // Also after a refusal, which mostly means that the other cook got there first.
    onSettled: useRefreshSocial(),
  });
}
