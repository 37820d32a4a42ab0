import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { useFriendships } from '../../hooks/friends/useFriendships';
import { useShareUsername } from '../../hooks/friends/useShareUsername';
import { useOnline } from '../../hooks/sync/useOnline';
import { Suggestions } from '../capture/Suggestions';
import { NotLoaded } from './NotLoaded';
import { AddFriendField } from './tab/AddFriendField';
import { Feed } from './tab/Feed';
import { FriendStrip } from './tab/FriendStrip';
import { NoFriends } from './tab/NoFriends';
import { Requests } from './tab/Requests';

export function FriendsScreen() {
  const online = useOnline();
  const shareUsername = useShareUsername();
  const { data, error } = useFriendships();
  const circle = online ? data : undefined;
  const hasFriends = Boolean(circle?.friends.length);

  return (
    <Screen
      header={
        <TabHeader title="Friends">
          <IconButton
            icon={Share2}
            label="Invite a friend"
            variant="inset"
            onPress={shareUsername}
          />
        </TabHeader>
      }
    >
      <Feed shown={hasFriends}>
        <View className="gap-5">
          <AddFriendField />
          {circle ? (
            <>
              <Requests requests={[...circle.incoming, ...circle.outgoing]} />
              {hasFriends ? (
                <FriendStrip friends={circle.friends} />
              ) : (
                <NoFriends />
              )}
            </>
          ) : (
            <NotLoaded error={error} />
          )}
          <Suggestions />
        </View>
      </Feed>
    </Screen>
  );
}
