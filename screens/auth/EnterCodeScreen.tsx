import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { accountFields } from '../../components/fields/accountFields';
import { FormField, PasswordField } from '../../components/fields/FormField';
import { useToast } from '../../components/overlays/Toast';
import { useForgotPassword } from '../../hooks/auth/useForgotPassword';
import { useResetPassword } from '../../hooks/auth/useResetPassword';
import type { ScreenProps } from '../../navigation/types';
import { resetPasswordSchema } from '../../shared/schemas/auth';
import { AuthPage } from './AuthPage';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email } = route.params;
  const toast = useToast();
  const reset = useResetPassword();
  const mailCode = useForgotPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = handleSubmit(values => reset.mutate(values));

  function mailAgain() {
    reset.reset();
    mailCode.mutate(
      { email },
      { onSuccess: () => toast('A new code is on its way') },
    );
  }

  return (
    <AuthPage
      title="Check your mail"
      lead={`If ${email} has an account, an 8-digit code is on its way.`}
      error={reset.error ?? mailCode.error}
    >
      <FormField
        control={control}
        name="code"
        label="Code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        {...accountFields.newPassword}
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Save and sign in"
        busyLabel="Saving…"
        busy={reset.isPending}
        className="mt-2"
        onPress={submit}
      />
      <Button
        label="Send a new code"
        variant="link"
        busy={mailCode.isPending}
        onPress={mailAgain}
      />
    </AuthPage>
  );
}
