import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { tintClass } from '../../theme/classes';
import type { Hue } from '../../theme/palette';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: Glyph;
  hue?: Hue;
}

/** A fact that can't be tapped. */
export const Badge = memo(function Badge({ label, icon, hue }: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 self-start rounded-full px-3 py-1.5',
        hue ? tintClass[hue] : 'bg-inset',
      )}
    >
      {icon && <Icon glyph={icon} size={14} tone={hue} />}
      <Text variant="smallLabel" tone={hue} className="shrink">
        {label}
      </Text>
    </View>
  );
});
