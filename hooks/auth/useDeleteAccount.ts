import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';

export function useDeleteAccount() {
  const session = useSession();
  const account = useAccount();
  return useMutation({ mutationFn: () => session.deleteAccount(account) });
}
