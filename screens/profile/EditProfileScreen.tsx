import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import { Controller, useForm } from 'react-hook-form';
import { accountFields } from '../../components/fields/accountFields';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { FormField } from '../../components/fields/FormField';
import { useProfile } from '../../hooks/profile/useProfile';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { profileSchema } from '../../shared/schemas/profile';
import { AvatarField } from './AvatarField';
import { FormScreen } from './FormScreen';

const formSchema = profileSchema.pick({
  avatarUrl: true,
  displayName: true,
  username: true,
  currency: true,
});

export function EditProfileScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: profile,
  });

  return (
    <FormScreen
      title="Edit profile"
      edited={formState.isDirty}
      saving={updateProfile}
      savedMessage="Profile saved"
      onSave={handleSubmit(values => updateProfile.mutate(values))}
    >
      <Controller
        control={control}
        name="avatarUrl"
        render={({ field }) => (
          <AvatarField
            profile={{ ...profile, avatarUrl: field.value }}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        {...accountFields.displayName}
        control={control}
        name="displayName"
      />
      <FormField
        control={control}
        name="username"
        label="Username"
        hint="Friends find you by it"
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField
            hint="New menus start in it"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
