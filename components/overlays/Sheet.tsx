import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER, PAGE_WIDTH } from '../../theme/measures';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Overlay, type OverlayProps } from './Overlay';

const SLIDE_DISTANCE = 480;
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 800;

export function Sheet(props: OverlayProps) {
  return (
    <Overlay {...props} className="justify-end">
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, visible, onClose, children }: OverlayProps) {
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(SLIDE_DISTANCE);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(drop.get(), 0) }],
  }));

  useEffect(() => {
    drop.set(withTiming(visible ? 0 : SLIDE_DISTANCE, SLIDE));
  }, [drop, visible]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(translationY))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) {
        scheduleOnRN(onClose);
      } else {
        drop.set(withSpring(0));
      }
    });

  return (
    <Animated.View
      style={[{ width: '100%', maxWidth: PAGE_WIDTH, flexShrink: 1 }, position]}
    >
      <View className="shrink rounded-t-3xl bg-canvas">
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="px-gutter pb-2 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-control" />
            <View className="flex-row items-center gap-3 pt-2">
              <Text
                role="heading"
                variant="headline"
                numberOfLines={2}
                className="flex-1"
              >
                {title}
              </Text>
              <IconButton
                icon={X}
                label="Close"
                variant="inset"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={{
            gap: 12,
            paddingTop: 8,
            paddingHorizontal: GUTTER,
            paddingBottom: bottom + GUTTER,
          }}
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
