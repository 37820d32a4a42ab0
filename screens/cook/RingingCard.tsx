import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { IconDisc } from '../../components/base/IconDisc';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import type { Timer } from '../../services/cooking/timer';
import { formatLength, timerName } from '../../services/cooking/timerWords';
import { shadows } from '../../theme/shadows';

interface Props {
  timer: Timer;
  onExtend: () => void;
  onStop: () => void;
}

export function RingingCard({ timer, onExtend, onStop }: Props) {
  return (
    <View
      role="alert"
      className="w-full max-w-dialog rounded-3xl bg-accent p-1"
      style={shadows.floating}
    >
      <View className="flex-row items-center gap-3.5 p-3">
        <IconDisc icon={BellRing} size={56} />
        <View className="flex-1">
          <Text variant="headline" tone="on-fill">
            Time’s up
          </Text>
          <Text variant="label" tone="on-fill" numberOfLines={1}>
            {timer.recipeTitle}
          </Text>
          <Text variant="small" tone="on-fill">
            {timerName(timer)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2 rounded-[20px] bg-surface p-3">
        <Button
          label={`${formatLength(timer.extraSeconds)} more`}
          variant="outline"
          className="grow"
          onPress={onExtend}
        />
        <Button
          label="Stop timer"
          variant="dark"
          className="grow"
          onPress={onStop}
        />
      </View>
    </View>
  );
}
