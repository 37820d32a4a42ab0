import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { ProgressBar } from '../../components/states/ProgressBar';

interface Props {
  at: number;
  count: number;
  onStartOver?: () => void;
}

export function StepCounter({ at, count, onStartOver }: Props) {
  const [asking, setAsking] = useState(false);

  function startOver() {
    setAsking(false);
    onStartOver?.();
  }

  return (
    <View>
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text role="heading" variant="overline">
          Step {at + 1} of {count}
        </Text>
        {onStartOver && (
          <Button
            label="Start over"
            variant="link"
            onPress={() => setAsking(true)}
          />
        )}
      </View>
      <ProgressBar label="Steps" fraction={(at + 1) / count} />
      <ConfirmDialog
        title="Start over?"
        message="This goes back to step 1 and unticks the ingredients. Timers keep running."
        confirmLabel="Start over"
        cancelLabel="Keep cooking"
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={startOver}
      />
    </View>
  );
}
