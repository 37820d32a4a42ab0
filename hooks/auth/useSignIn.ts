import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';
import type { SignIn } from '../../shared/schemas/auth';

export function useSignIn() {
  const session = useSession();
  return useMutation({ mutationFn: (form: SignIn) => session.signIn(form) });
}
