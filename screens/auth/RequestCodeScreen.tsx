import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { accountFields } from '../../components/fields/accountFields';
import { FormField } from '../../components/fields/FormField';
import { useForgotPassword } from '../../hooks/auth/useForgotPassword';
import type { ScreenProps } from '../../navigation/types';
import { forgotPasswordSchema } from '../../shared/schemas/auth';
import { AuthPage } from './AuthPage';

export function RequestCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestCode'>) {
  const mailCode = useForgotPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const submit = handleSubmit(values =>
    mailCode.mutate(values, {
      onSuccess: () => navigation.navigate('EnterCode', values),
    }),
  );

  return (
    <AuthPage
      title="Forgot your password?"
      lead="We’ll mail you a code to set a new one."
      error={mailCode.error}
    >
      <FormField
        {...accountFields.email}
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label="Send code"
        busyLabel="Sending…"
        busy={mailCode.isPending}
        className="mt-2"
        onPress={submit}
      />
    </AuthPage>
  );
}
