export type FriendsParams = {
  FriendCollection: { username: string };
};
