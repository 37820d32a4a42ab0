import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Avatar } from '../../../components/pictures/Avatar';
import type { PublicProfile } from '../../../shared/schemas/profile';

export function CookHeading({
  cook,
  detail,
}: {
  cook: PublicProfile;
  detail?: string;
}) {
  return (
    <View className="items-center gap-0.5">
      <Avatar profile={cook} size={88} />
      <Text role="heading" variant="title" className="pt-2.5 text-center">
        {cook.displayName}
      </Text>
      <Text tone="muted" className="text-center">
        <Text selectable variant="label" tone="accent">
          @{cook.username}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
    </View>
  );
}
