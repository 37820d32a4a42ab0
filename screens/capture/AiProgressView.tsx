import clsx from 'clsx';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/states/ProgressBar';
import { Spinner } from '../../components/states/Spinner';
import { useKeepAwake } from '../../hooks/cook/useKeepAwake';
import { useOnline } from '../../hooks/sync/useOnline';
import type { AiProgress } from '../../shared/schemas/ai';

const STAGES: Record<AiProgress['stage'], string> = {
  queued: 'Waiting for its turn',
  reading: 'This can take a minute',
  writing: 'Writing it down',
  retrying: 'Taking a second look',
};

// An empty bar looks stuck.
const LEAST_FRACTION = 0.04;

interface Props {
  /** What is being done, such as "Reading handwriting…". */
  label: string;
  progress?: AiProgress | null;
  onCancel?: () => unknown;
}

/** A slow call's progress, without a card of its own. Offline, it says that the call waits. */
export function AiProgressView({ label, progress, onCancel }: Props) {
  const waiting = !useOnline() && !progress;
  const detail = progress
    ? (progress.title ?? STAGES[progress.stage])
    : 'Just a moment';

  return (
    <View>
      {progress && <StayAwake />}
      <View className="flex-row items-center gap-3">
        {waiting ? <Icon glyph={WifiOff} tone="info" /> : <Spinner />}
        <View role="status" aria-live="polite" className="flex-1">
          <Text variant="label">{waiting ? 'Needs connection' : label}</Text>
          <Text variant="small" numberOfLines={2}>
            {waiting ? 'It carries on once you’re online' : detail}
          </Text>
        </View>
      </View>
      <View
        className={clsx(
          'flex-row items-center gap-4',
          onCancel ? '-mb-2.5' : 'pt-3',
        )}
      >
        <View className="flex-1">
          <ProgressBar
            label={label}
            hue={waiting ? 'info' : 'accent'}
            fraction={Math.max(progress?.fraction ?? 0, LEAST_FRACTION)}
          />
        </View>
        {onCancel && (
          <Button label="Cancel" variant="link" onPress={onCancel} />
        )}
      </View>
    </View>
  );
}

/** A phone locks sooner than a slow model answers, and locking drops the call. */
function StayAwake() {
  useKeepAwake();
  return null;
}
