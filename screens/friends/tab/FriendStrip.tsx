import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Button } from '../../../components/controls/Button';
import { Section } from '../../../components/layout/Section';
import { Avatar } from '../../../components/pictures/Avatar';
import { useStack } from '../../../navigation/types';
import type { PublicProfile } from '../../../shared/schemas/profile';

const MOST_IN_STRIP = 12;
const ALWAYS_IN_VIEW = 3;

export const FriendStrip = memo(function FriendStrip({
  friends,
}: {
  friends: PublicProfile[];
}) {
  const stack = useStack();
  return (
    <Section
      title="Your friends"
      action={
        friends.length > ALWAYS_IN_VIEW && (
          <Button
            label={`See all ${friends.length}`}
            variant="link"
            onPress={() => stack.navigate('FriendList')}
          />
        )
      }
    >
      <View className="-mx-gutter">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="flex-row gap-4 px-gutter">
            {friends.slice(0, MOST_IN_STRIP).map(friend => (
              <Touchable
                key={friend.id}
                aria-label={friend.displayName}
                className="max-w-[5rem] items-center gap-1.5"
                onPress={() =>
                  stack.navigate('FriendCollection', {
                    username: friend.username,
                  })
                }
              >
                <Avatar profile={friend} size={64} />
                <Text variant="smallLabel" numberOfLines={1}>
                  {friend.displayName.split(' ')[0]}
                </Text>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
    </Section>
  );
});
