import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type Glyph } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import {
  isPaused,
  secondsLeft,
  type Timer,
} from '../../services/cooking/timer';
import { formatCountdown, timerName } from '../../services/cooking/timerWords';
import { usePalette } from '../../theme/usePalette';

const RING = { cx: 20, cy: 20, r: 18, strokeWidth: 4, fill: 'none' };
const ROUND = 2 * Math.PI * RING.r;

export interface TimerProps {
  timer: Timer;
  now: number;
}

/** A ring that empties, beside the time that is left. */
export function Countdown({ timer, now }: TimerProps) {
  const left = secondsLeft(timer, now);
  const waitingGlyph = isPaused(timer) ? Pause : TimerIcon;

  return (
    <View className="shrink flex-row items-center gap-2.5">
      <Ring
        fraction={left / timer.seconds}
        glyph={left === 0 ? BellRing : waitingGlyph}
      />
      <View className="shrink">
        <Text variant="heading">{formatCountdown(left)}</Text>
        <Text variant="caption">
          {isPaused(timer)
            ? `Step ${timer.step + 1} · paused`
            : timerName(timer)}
        </Text>
      </View>
    </View>
  );
}

function Ring({ fraction, glyph }: { fraction: number; glyph: Glyph }) {
  const palette = usePalette();
  return (
    <View className="h-10 w-10 items-center justify-center">
      <Svg aria-hidden viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={palette.separator} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeDasharray={[ROUND * fraction, ROUND]}
          transform="rotate(-90 20 20)"
        />
      </Svg>
      <Icon glyph={glyph} size={16} tone="accent" />
    </View>
  );
}
