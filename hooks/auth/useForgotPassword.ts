import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';

export function useForgotPassword() {
  const session = useSession();
  return useMutation({
    mutationFn: (form: { email: string }) => session.forgotPassword(form),
  });
}
