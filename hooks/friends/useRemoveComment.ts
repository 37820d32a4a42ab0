import { useMutation } from '@tanstack/react-query';
import { useToastOnError } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { useRefreshSocial } from './useRefreshSocial';

export function useRemoveComment() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (id: string) => api.delete(paths.comment(id)),
    ...useToastOnError(),
    onSettled: useRefreshSocial(),
  });
}
