import Grip from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';

interface Props {
  gesture: PanGesture;
  stepNumber: number | null;
}

/** Screen readers skip it: a row's options have buttons that move it. */
export const DragHandle = memo(function DragHandle({
  gesture,
  stepNumber,
}: Props) {
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="drag-handle"
        collapsable={false}
        className="min-h-12 min-w-touch flex-row items-center justify-center px-1.5"
      >
        <Icon glyph={Grip} size={16} tone="control" />
        {stepNumber !== null && (
          <Text variant="cardTitle" tone="accent" className="pr-1">
            {stepNumber}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
});
