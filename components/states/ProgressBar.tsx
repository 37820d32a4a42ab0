import { clsx } from 'clsx';
import { View } from 'react-native';
import { fillClass } from '../../theme/classes';
import type { Hue } from '../../theme/palette';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  hue?: Hue;
}

export function ProgressBar({ label, fraction, hue = 'accent' }: Props) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-separator"
    >
      <View
        className={clsx('h-full rounded-full', fillClass[hue])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
