import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useDevice } from '../../../contexts/DeviceContext';

const MAKE_ROOM = { duration: 150 };

/** Where a row lands when dragged by `distance`: past each row whose middle it has crossed. */
function landingPlace(
  heights: Reordering['heights'],
  from: number,
  distance: number,
) {
  const direction = Math.sign(distance);
  let to = from;
  let left = Math.abs(distance);
  for (
    let next = heights.get(to + direction)?.get();
    next && left > next / 2;
    next = heights.get(to + direction)?.get()
  ) {
    left -= next;
    to += direction;
  }
  return to;
}

/** What the rows of one list share while one of them is dragged. */
export function useReordering(onMove: (from: number, to: number) => void) {
  const drag = useSharedValue<{
    from: number;
    to: number;
    height: number;
  } | null>(null);
  return useMemo(
    () => ({ drag, onMove, heights: new Map<number, SharedValue<number>>() }),
    [drag, onMove],
  );
}

export type Reordering = ReturnType<typeof useReordering>;

/** A row's part in it: the gesture for its handle, and the style that moves it. */
export function useDraggableRow(
  { drag, heights, onMove }: Reordering,
  index: number,
) {
  const { haptics } = useDevice();
  const height = useSharedValue(0);
  const offset = useSharedValue(0);

  useEffect(() => {
    heights.set(index, height);
    return () => void heights.delete(index);
  }, [heights, index, height]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart(() => haptics.tap())
        .onUpdate(({ translationY }) => {
          offset.set(translationY);
          const to = landingPlace(heights, index, translationY);
          if (to !== drag.get()?.to)
            drag.set({ from: index, to, height: height.get() });
        })
        .onEnd(({ translationY }, wasDropped) => {
          drag.set(null);
          if (wasDropped)
            onMove(index, landingPlace(heights, index, translationY));
        }),
    [drag, haptics, height, heights, index, offset, onMove],
  );

  const style = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (now.from === index)
      return { zIndex: 1, transform: [{ translateY: offset.get() }] };
    const isPassed =
      index >= Math.min(now.from, now.to) &&
      index <= Math.max(now.from, now.to);
    const shift = isPassed ? Math.sign(now.from - now.to) * now.height : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, MAKE_ROOM) }],
    };
  });

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    height.set(nativeEvent.layout.height);
  return { gesture, style, onLayout };
}
