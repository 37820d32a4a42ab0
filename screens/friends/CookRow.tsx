import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Avatar } from '../../components/pictures/Avatar';
import { useStack } from '../../navigation/types';
import type { PublicProfile } from '../../shared/schemas/profile';

interface Props {
  cook: PublicProfile;
  detail?: string;
  className?: string;
  trailing?: ReactNode;
}

/** A cook's avatar and name, which lead to their profile. */
export function CookRow({
  cook,
  detail = `@${cook.username}`,
  className,
  trailing,
}: Props) {
  const stack = useStack();
  return (
    <Touchable
      aria-label={`${cook.displayName}, ${detail}`}
      className={clsx('flex-row items-center gap-3', className)}
      onPress={() =>
        stack.navigate('FriendCollection', { username: cook.username })
      }
    >
      <Avatar profile={cook} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {cook.displayName}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}
