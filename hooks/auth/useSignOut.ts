import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';

/** Wipes the phone's copy, so warn first if `useSyncStatus` has anything unsent. */
export function useSignOut() {
  const session = useSession();
  return useMutation({ mutationFn: () => session.signOut() });
}
