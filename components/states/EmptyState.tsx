import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hue } from '../../theme/palette';
import type { Glyph } from '../base/Icon';
import { IconDisc } from '../base/IconDisc';
import { Text } from '../base/Text';

interface Props {
  icon: Glyph;
  hue?: Hue;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, hue, title, message, children }: Props) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-2 py-10">
      <IconDisc icon={icon} hue={hue} size={80} />
      <Text role="heading" variant="headline" className="pt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="pb-3 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
