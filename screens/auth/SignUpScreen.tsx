import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { accountFields } from '../../components/fields/accountFields';
import { FormField, PasswordField } from '../../components/fields/FormField';
import { useSignUp } from '../../hooks/auth/useSignUp';
import { signUpSchema } from '../../shared/schemas/auth';
import { AuthPage } from './AuthPage';

export function SignUpScreen() {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submit = handleSubmit(values => signUp.mutate(values));

  return (
    <AuthPage
      title="Start your book"
      lead="Your recipes stay private until you share them."
      error={signUp.error}
    >
      <FormField
        {...accountFields.displayName}
        control={control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        {...accountFields.email}
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        {...accountFields.newPassword}
        control={control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Create account"
        busyLabel="Creating your account…"
        busy={signUp.isPending}
        className="mt-2"
        onPress={submit}
      />
    </AuthPage>
  );
}
