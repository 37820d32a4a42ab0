import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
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
  const alarm = hue === 'info' ? undefined : hue;
  const count = status.refused || status.unsent;
  return (
    <Touchable
      aria-label={`Sync: ${brief}`}
      className="flex-row items-center justify-center gap-1"
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon glyph={icon} tone={alarm ?? 'muted'} />
      {count > 0 && (
        <Text variant="smallLabel" tone={alarm}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}
