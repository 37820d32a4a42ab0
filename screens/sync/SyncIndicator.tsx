import { Badge } from '../../components/base/Badge';
import { Touchable } from '../../components/base/Touchable';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useLasting } from '../../hooks/useLasting';
import { useStack } from '../../navigation/types';
import { describeStatus } from './describeStatus';

// A sync that goes as it should is over by then, and is never mentioned.
const USUAL_SYNC_MS = 2000;

/** Shows only when there is something to know. */
export function SyncIndicator() {
  const navigation = useStack();
  const status = useSyncStatus();
  const slow = useLasting(status.unsent > 0 || !status.loaded, USUAL_SYNC_MS);
  const troubled = !status.online || !!status.problem || status.refused > 0;
  if (!slow && !troubled) return null;

  const { icon, hue, brief } = describeStatus(status);
  return (
    <Touchable
      aria-label={`Sync: ${brief}`}
      className="justify-center"
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Badge label={brief} icon={icon} hue={hue === 'info' ? undefined : hue} />
    </Touchable>
  );
}
