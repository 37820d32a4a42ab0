import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { accountFields } from '../../components/fields/accountFields';
import { FormField, PasswordField } from '../../components/fields/FormField';
import { Banner } from '../../components/states/Banner';
import { useSessionState } from '../../hooks/auth/useSessionState';
import { useSignIn } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { signInSchema } from '../../shared/schemas/auth';
import { AuthPage } from './AuthPage';

const ENDINGS = {
  forcedOut: {
    title: 'You were signed out',
    message:
      'Sign in again to carry on. Changes that weren’t sent yet are still on this phone.',
  },
  deleted: {
    title: 'Your account was deleted',
    message: 'Everything in it has been erased from this phone too.',
  },
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { ending } = useSessionState();
  const signIn = useSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit(values => signIn.mutate(values));

  return (
    <AuthPage
      first
      title="Ladlebook"
      lead="Every recipe you love, in one book."
      error={signIn.error}
    >
      {ending && !signIn.error && <Banner hue="info" {...ENDINGS[ending]} />}
      <FormField
        {...accountFields.email}
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <PasswordField
          {...accountFields.password}
          control={control}
          name="password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button
          label="Forgot password?"
          variant="link"
          className="self-end"
          onPress={() =>
            navigation.navigate('RequestCode', { email: getValues('email') })
          }
        />
      </View>
      <Button
        label="Sign in"
        busyLabel="Signing in…"
        busy={signIn.isPending}
        onPress={submit}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text tone="muted">New to Ladlebook?</Text>
        <Button
          label="Sign up"
          variant="link"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </AuthPage>
  );
}
