import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';

/** Tells a waiting cook that the job goes on without them. Its children are link buttons. */
export function FreeToLeave({ children }: { children?: ReactNode }) {
  return (
    <View>
      <Text variant="small" className="text-center">
        No need to wait here. You’ll find it in Recipes.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-8">
        {children}
      </View>
    </View>
  );
}
