import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/base/Text';
import { usePalette } from '../../../theme/usePalette';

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
        <Grip />
        {stepNumber !== null && (
          <Text variant="cardTitle" tone="accent" className="pr-1">
            {stepNumber}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
});

/** Six dots as one path. The icon would be a view for each dot, in every row. */
function Grip() {
  return (
    <Svg width={16} height={16} viewBox="0 0 24 24">
      <Path
        d="M9 5h.01M9 12h.01M9 19h.01M15 5h.01M15 12h.01M15 19h.01"
        stroke={usePalette().control}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
