import { useFriendships } from './useFriendships';

// Nothing is pushed to the phone, so the badge has to ask.
const EVERY_MINUTE = { refetchInterval: 60_000 };

/** How many friend requests wait for the cook's answer. */
export const useWaitingRequests = () =>
  useFriendships(EVERY_MINUTE).data?.incoming.length ?? 0;
