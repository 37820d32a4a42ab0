import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/pictures/Avatar';
import { useFriendships } from '../../hooks/friends/useFriendships';
import { useProfile } from '../../hooks/profile/useProfile';
import { useRecipeCounts } from '../../hooks/recipes/useRecipeCounts';

export function ProfileCard() {
  const profile = useProfile();
  const { data: counts } = useRecipeCounts();
  const friends = useFriendships().data?.friends;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <Avatar profile={profile} size={68} />
        <View className="flex-1">
          <Text variant="headline">{profile.displayName}</Text>
          <Text selectable variant="label" tone="accent">
            @{profile.username}
          </Text>
          <Text variant="small">
            Since {dayjs(profile.createdAt).format('MMMM YYYY')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Count label="Recipes" value={counts?.recipes} />
        <Count label="Favorites" value={counts?.favorites} />
        <Count label="Shared" value={counts?.public} />
        <Count label="Friends" value={friends?.length} />
      </View>
    </Card>
  );
}

const Count = memo(function Count({
  label,
  value,
}: {
  label: string;
  value?: number;
}) {
  return (
    <View
      accessible
      className="min-w-[20%] grow items-center rounded-field bg-inset px-1 py-2.5"
    >
      <Text variant="headline">{value ?? '–'}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
});
