import { ErrorState, OfflineState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { useRefreshSocial } from '../../hooks/friends/useRefreshSocial';
import { useOnline } from '../../hooks/sync/useOnline';
import { messageOf } from '../../services/AppError';

/** Stands where friends' data belongs, and says why it isn't there. */
export function NotLoaded({ error }: { error: Error | null }) {
  const online = useOnline();
  const retry = useRefreshSocial();

  if (!online) {
    return (
      <OfflineState message="Friends and their recipes aren’t kept on this phone. They show again once you’re online." />
    );
  }
  return error ? (
    <ErrorState message={messageOf(error)} onRetry={retry} />
  ) : (
    <LoadingState />
  );
}
