import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { useCookProfile } from '../../hooks/friends/useCookProfile';
import { usePullToRefresh } from '../../hooks/friends/usePullToRefresh';
import { useOnline } from '../../hooks/sync/useOnline';
import type { ScreenProps } from '../../navigation/types';
import { Collection } from './cook/Collection';
import { NonFriend } from './cook/NonFriend';
import { UnfriendButton } from './cook/UnfriendButton';
import { NotLoaded } from './NotLoaded';

/** Another cook: a friend with their public recipes, anyone else with a name alone. */
export function FriendCollectionScreen({
  route,
}: ScreenProps<'FriendCollection'>) {
  const online = useOnline();
  const refresh = usePullToRefresh();
  const { data, error } = useCookProfile(route.params.username);
  const cook = online ? data : undefined;

  if (cook?.friendship?.status === 'accepted') {
    return (
      <Screen
        header={
          <BackHeader>
            <UnfriendButton friendship={cook.friendship} />
          </BackHeader>
        }
      >
        <Collection key={cook.id} cook={cook} />
      </Screen>
    );
  }
  return (
    <Screen header={<BackHeader />}>
      <ScrollBody onRefresh={refresh}>
        {cook && <NonFriend cook={cook} />}
        {cook === undefined && <NotLoaded error={error} />}
        {cook === null && (
          <EmptyState
            icon={UserRoundX}
            title="This cook isn’t here"
            message="They changed their username or deleted their account."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
