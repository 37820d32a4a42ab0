import { View } from 'react-native';
import { Text } from '../base/Text';
import { Spinner } from './Spinner';

export function LoadingState({ label = 'Loading…' }: { label?: string }) {
  return (
    <View
      role="status"
      className="grow items-center justify-center gap-3 py-10"
    >
      <Spinner size="large" />
      <Text variant="small" className="text-center">
        {label}
      </Text>
    </View>
  );
}
