import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import { useSession } from '../../contexts/SessionContext';
import type { SignUp } from '../../shared/schemas/auth';

export function useSignUp() {
  const session = useSession();
  const { currency } = useDevice().locale;
  return useMutation({
    mutationFn: (form: SignUp) =>
      session.signUp({ ...form, currency: form.currency ?? currency }),
  });
}
