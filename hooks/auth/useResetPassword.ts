import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';
import type { ResetPassword } from '../../shared/schemas/auth';

/** Signs the cook in as well. */
export function useResetPassword() {
  const session = useSession();
  return useMutation({
    mutationFn: (form: ResetPassword) => session.resetPassword(form),
  });
}
