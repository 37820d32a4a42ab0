import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tintClass } from '../../theme/classes';
import type { Hue } from '../../theme/palette';
import { Icon, type Glyph } from '../base/Icon';
import { Text } from '../base/Text';

interface Props {
  title: string;
  message?: string;
  hue?: Hue;
  icon?: Glyph;
  /** Link buttons for what to do next. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  hue = 'danger',
  icon = CircleAlert,
  children,
}: Props) {
  return (
    <View
      role={hue === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row gap-3 rounded-field p-3.5', tintClass[hue])}
    >
      <Icon glyph={icon} tone={hue} size={22} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={hue}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="body">
            {message}
          </Text>
        ) : null}
        {children ? (
          <View className="-mb-2.5 flex-row flex-wrap gap-x-5">{children}</View>
        ) : null}
      </View>
    </View>
  );
}
