import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { FormField } from '../../../components/fields/FormField';
import { Spinner } from '../../../components/states/Spinner';
import { useFindCook } from '../../../hooks/friends/useFindCook';
import { useProfile } from '../../../hooks/profile/useProfile';
import { useOnline } from '../../../hooks/sync/useOnline';
import { useStack } from '../../../navigation/types';
import { messageOf } from '../../../services/AppError';
import { friendRequestSchema } from '../../../shared/schemas/friends';

/** Opens the cook's profile first, so that a typo doesn't ask a stranger. */
export function AddFriendField() {
  const stack = useStack();
  const online = useOnline();
  const own = useProfile();
  const findCook = useFindCook();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(friendRequestSchema),
    defaultValues: { username: '' },
  });
  const refuse = (message: string) => setError('username', { message });

  const find = handleSubmit(({ username }) => {
    if (username === own.username) return refuse('That’s your own username');
    findCook.mutate(username, {
      onSuccess() {
        reset();
        Keyboard.dismiss();
        stack.navigate('FriendCollection', { username });
      },
      onError: error => refuse(messageOf(error)),
    });
  });

  return (
    <FormField
      control={control}
      name="username"
      label="Add friend"
      placeholder="username"
      icon={AtSign}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={find}
      trailing={
        findCook.isPending ? (
          <View className="w-touch">
            <Spinner />
          </View>
        ) : (
          <IconButton
            icon={UserRoundSearch}
            label="Find cook"
            tone="accent"
            disabled={!online}
            onPress={find}
          />
        )
      }
    />
  );
}
