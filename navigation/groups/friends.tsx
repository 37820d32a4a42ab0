import { FriendCollectionScreen } from '../../screens/friends/FriendCollectionScreen';
import { FriendListScreen } from '../../screens/friends/FriendListScreen';
import { Stack } from '../stack';

export const friendsScreens = (
  <Stack.Group>
    <Stack.Screen name="FriendList" component={FriendListScreen} />
    <Stack.Screen name="FriendCollection" component={FriendCollectionScreen} />
  </Stack.Group>
);
