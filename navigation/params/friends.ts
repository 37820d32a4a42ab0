export type FriendsParams = {
  FriendCollection: { username: string };
  FriendList: undefined;
};
