import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { IconDisc } from '../../../components/base/IconDisc';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { useShareUsername } from '../../../hooks/friends/useShareUsername';
import { useProfile } from '../../../hooks/profile/useProfile';

export function NoFriends() {
  const { username } = useProfile();
  const shareUsername = useShareUsername();

  return (
    <Card className="gap-4">
      <View className="items-center gap-1.5 pt-2">
        <IconDisc icon={UsersRound} size={56} />
        <Text role="heading" variant="headline" className="pt-1.5 text-center">
          No friends yet
        </Text>
        <Text tone="muted" className="text-center">
          Add a friend above, or send them your username, to see each other’s
          public recipes.
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 rounded-field bg-inset px-4 py-2.5">
        <View className="max-w-full">
          <Text variant="caption">Your username</Text>
          <Text selectable variant="heading">
            @{username}
          </Text>
        </View>
        <Button
          label="Share"
          aria-label="Share your username"
          variant="link"
          onPress={shareUsername}
        />
      </View>
    </Card>
  );
}
