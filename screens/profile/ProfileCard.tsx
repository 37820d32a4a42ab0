import dayjs from 'dayjs';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/pictures/Avatar';
import { useProfile } from '../../hooks/profile/useProfile';
import { useRecipeCounts } from '../../hooks/recipes/useRecipeCounts';

export function ProfileCard() {
  const profile = useProfile();
  const { data: counts } = useRecipeCounts();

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
      <View className="flex-row flex-wrap gap-2">
        <Count label="Recipes" value={counts?.recipes} />
        <Count label="Favorites" value={counts?.favorites} />
        <Count label="Shared" value={counts?.public} />
      </View>
    </Card>
  );
}

function Count({ label, value }: { label: string; value?: number }) {
  return (
    <View
      accessible
      className="min-w-[28%] grow items-center rounded-field bg-inset px-2 py-2.5"
    >
      <Text variant="headline">{value ?? '–'}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
