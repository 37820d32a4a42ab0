import { useEffect, useMemo } from 'react';
import type { HostInstance, LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDevice } from '../../../contexts/DeviceContext';
import type { RowActions } from '../../../hooks/editor/useRows';
import { edgeSpeed, passing } from '../../../services/editor/dragging';
import { usePageScroller } from '../../../components/layout/ScrollBody';

const MAKE_ROOM = { duration: 150 };

/** The dragged row, and those that it has passed, which move by `room` to let it in. */
interface Drag {
  id: string;
  passed: string[];
  room: number;
}

interface Hold {
  id: string;
  pageOffset: number;
  fingerMoved: number;
  follow: (distance: number) => void;
}

/** What the rows of one list share while one of them is dragged. */
export function useReordering({ order, move, inputOf }: RowActions) {
  const drag = useSharedValue<Drag | null>(null);
  const page = usePageScroller();

  const reordering = useMemo(() => {
    const heights = new Map<string, number>();
    const heightOf = (id: string) => heights.get(id) ?? 0;
    const now: { hold: Hold | null } = { hold: null };

    const placeOf = ({ id, fingerMoved, pageOffset }: Hold) =>
      passing(order(), heightOf, id, fingerMoved + page.offset - pageOffset);

    function show(hold: Hold) {
      const { distance, passed } = placeOf(hold);
      hold.follow(distance);
      if (passed.join() === drag.get()?.passed.join()) return;
      const room = -Math.sign(distance) * heightOf(hold.id);
      drag.set({ id: hold.id, passed, room });
    }

    async function scrollAtEdges(hold: Hold, row: HostInstance) {
      const { top } = await page.locate(row);
      while (now.hold === hold) {
        const y = top + placeOf(hold).distance - page.offset;
        const speed = edgeSpeed(y, page.height);
        // A row that is picked up at an edge doesn't set the page off by itself.
        if (speed * hold.fingerMoved > 0) {
          page.scrollBy(speed);
          show(hold);
        }
        await new Promise(requestAnimationFrame);
      }
    }

    return {
      drag,
      setHeight: (id: string, height: number) => void heights.set(id, height),

      pickUp(id: string, follow: Hold['follow']) {
        now.hold = { id, follow, pageOffset: page.offset, fingerMoved: 0 };
        const row = inputOf(id);
        if (row) void scrollAtEdges(now.hold, row);
      },

      dragTo(fingerMoved: number) {
        if (now.hold) show(Object.assign(now.hold, { fingerMoved }));
      },

      letGo(drops: boolean) {
        const { hold } = now;
        now.hold = null;
        drag.set(null);
        if (hold && drops) move(hold.id, placeOf(hold).places);
      },
    };
  }, [drag, inputOf, move, order, page]);

  useEffect(() => () => reordering.letGo(false), [reordering]);
  return reordering;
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
        .onStart(() => {
          haptics.tap();
          reordering.pickUp(id, distance => offset.set(distance));
        })
        .onUpdate(({ translationY }) => reordering.dragTo(translationY))
        .onEnd((_event, wasLetGo) => reordering.letGo(wasLetGo)),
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
