import { useAccount } from '../../contexts/AccountContext';
import { useWatched } from '../useWatched';

export type SyncStatus = ReturnType<typeof useSyncStatus>;

export function useSyncStatus() {
  const { sync, queue, isLoaded } = useAccount();
  const entries = useWatched(queue.entries);
  return {
    ...useWatched(sync.state),
    /** How many changes only this phone has, the refused ones included. */
    unsent: entries.length,
    refused: entries.filter(entry => entry.refusal !== null).length,
    /** Until then, an empty list doesn't mean that the cook has no recipes. */
    loaded: isLoaded(),
  };
}
