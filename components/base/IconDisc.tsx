import { clsx } from 'clsx';
import { View } from 'react-native';
import { tintClass } from '../../theme/classes';
import type { Hue } from '../../theme/palette';
import { Icon, type Glyph } from './Icon';

interface Props {
  icon: Glyph;
  hue?: Hue;
  size?: number;
}

export function IconDisc({ icon, hue = 'accent', size = 40 }: Props) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        tintClass[hue],
      )}
      style={{ width: size, height: size }}
    >
      <Icon glyph={icon} tone={hue} size={size / 2} />
    </View>
  );
}
