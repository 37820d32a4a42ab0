import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageScroller } from '../../components/layout/PageScroller';
import { ScrollBody } from '../../components/layout/ScrollBody';

const TURNING_DRAG = 64;
const FADED_AT = 240;
const SETTLE = { duration: 200 };

export interface PagingProps {
  at: number;
  count: number;
  onGoTo: (position: number) => void;
}

interface Props extends PagingProps {
  /** Scrolls with the page, but doesn't turn with it. */
  header: ReactNode;
  children: ReactNode;
}

/** A page that scrolls down, and turns when it is swiped sideways. */
export function StepPager({ at, count, onGoTo, header, children }: Props) {
  const scroller = useRef<PageScroller>(null);
  const shown = useRef(at);
  const shift = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(shift.get()) / FADED_AT),
    transform: [{ translateX: shift.get() }],
  }));

  useLayoutEffect(() => {
    const entry = Math.sign(at - shown.current) * TURNING_DRAG;
    shown.current = at;
    scroller.current?.scrollTo(0);
    shift.set(
      withSequence(withTiming(entry, { duration: 0 }), withTiming(0, SETTLE)),
    );
  }, [at, shift]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX }, completed) => {
      const target = at - Math.sign(translationX);
      const turns = completed && Math.abs(translationX) > TURNING_DRAG;
      if (turns && target >= 0 && target < count) scheduleOnRN(onGoTo, target);
      else shift.set(withTiming(0, SETTLE));
    });

  return (
    <ScrollBody ref={scroller}>
      {header}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ flexGrow: 1 }, slide]}>
          <View className="gap-6">{children}</View>
        </Animated.View>
      </GestureDetector>
    </ScrollBody>
  );
}
