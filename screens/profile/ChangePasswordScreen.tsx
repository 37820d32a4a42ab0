import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Text } from '../../components/base/Text';
import { accountFields } from '../../components/fields/accountFields';
import { PasswordField } from '../../components/fields/FormField';
import { useChangePassword } from '../../hooks/auth/useChangePassword';
import { changePasswordSchema } from '../../shared/schemas/auth';
import { FormScreen } from './FormScreen';

export function ChangePasswordScreen() {
  const changePassword = useChangePassword();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const save = handleSubmit(values => changePassword.mutate(values));

  return (
    <FormScreen
      title="Change password"
      edited={formState.isDirty}
      saving={changePassword}
      savedMessage="Password changed"
      onSave={save}
    >
      <Text tone="muted">
        This phone stays signed in. Any others will be signed out.
      </Text>
      <PasswordField
        {...accountFields.password}
        control={control}
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        {...accountFields.newPassword}
        control={control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormScreen>
  );
}
