import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import type { ChangePassword } from '../../shared/schemas/auth';

export function useChangePassword() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (form: ChangePassword) => api.post(paths.changePassword, form),
  });
}
