import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDevice } from '../../../contexts/DeviceContext';
import type { RowActions } from '../../../hooks/editor/useRows';

const MAKE_ROOM = { duration: 150 };

/** The dragged row, and those that it has passed, which move by `room` to let it in. */
interface Drag {
  id: string;
  passed: string[];
  room: number;
}

/** What the rows of one list share while one of them is dragged. */
export function useReordering({ order, move }: RowActions) {
  const drag = useSharedValue<Drag | null>(null);

  return useMemo(() => {
    const heights = new Map<string, number>();

    /** A row is passed once its middle is crossed. */
    function passedBy(id: string, distance: number) {
      const ids = distance < 0 ? [...order()].reverse() : order();
      const passed: string[] = [];
      let left = Math.abs(distance);
      for (const other of ids.slice(ids.indexOf(id) + 1)) {
        const height = heights.get(other) ?? 0;
        if (left <= height / 2) break;
        left -= height;
        passed.push(other);
      }
      return passed;
    }

    return {
      drag,
      setHeight: (id: string, height: number) => void heights.set(id, height),

      dragTo(id: string, distance: number) {
        const passed = passedBy(id, distance);
        if (passed.join() === drag.get()?.passed.join()) return;
        drag.set({
          id,
          passed,
          room: -Math.sign(distance) * (heights.get(id) ?? 0),
        });
      },

      drop(id: string, distance: number) {
        drag.set(null);
        move(id, Math.sign(distance) * passedBy(id, distance).length);
      },
    };
  }, [drag, move, order]);
}

export type Reordering = ReturnType<typeof useReordering>;

/** A row's part in it: the gesture for its handle, and the style that moves it. */
export function useDraggableRow(reordering: Reordering, id: string) {
  const { drag } = reordering;
  const { haptics } = useDevice();
  const offset = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart(() => haptics.tap())
        .onUpdate(({ translationY }) => {
          offset.set(translationY);
          reordering.dragTo(id, translationY);
        })
        .onEnd(({ translationY }, wasLetGo) =>
          reordering.drop(id, wasLetGo ? translationY : 0),
        ),
    [haptics, id, offset, reordering],
  );

  const style = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (now.id === id)
      return { zIndex: 1, transform: [{ translateY: offset.get() }] };
    const shift = now.passed.includes(id) ? now.room : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, MAKE_ROOM) }],
    };
  });

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    reordering.setHeight(id, nativeEvent.layout.height);
  return { gesture, style, onLayout };
}
