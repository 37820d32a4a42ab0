import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../base/Text';

interface Props {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
