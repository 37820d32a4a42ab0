import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '../../../components/controls/IconButton';
import { useNotePhoto } from '../../../hooks/editor/useNotePhoto';
import { AbsentNote } from './AbsentNote';

const MOST_ZOOM = 8;
const ZOOM_STEP = 2;

/** A scanned note that pinches, drags and double-taps, with buttons for one free finger. */
export function ZoomableNote({ photo }: { photo: string }) {
  const { data: uri, isFetching, refetch } = useNotePhoto(photo);
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** The view after zooming about a point and moving, with the note kept in its frame. */
  function changed(
    by: number,
    about: { x: number; y: number } | null,
    move = { x: 0, y: 0 },
  ) {
    'worklet';
    const { width, height } = frame.get();
    const now = view.get();
    const zoom = clamp(now.zoom * by, 1, MOST_ZOOM);
    const along = (axis: 'x' | 'y', size: number) => {
      const anchor = about ? about[axis] - size / 2 : 0;
      const room = (size * (zoom - 1)) / 2;
      return clamp(
        anchor + ((now[axis] - anchor) * zoom) / now.zoom + move[axis],
        -room,
        room,
      );
    };
    return { zoom, x: along('x', width), y: along('y', height) };
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      view.set(changed(scaleChange, { x: focalX, y: focalY })),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        view.set(changed(1, null, { x: changeX, y: changeY })),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) =>
        view.set(withTiming(changed(view.get().zoom > 1 ? 0 : 3, { x, y }))),
      ),
  );
  const placement = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });
  const zoomBy = (by: number) => view.set(withTiming(changed(by, null)));

  if (!uri) return <AbsentNote isLoading={isFetching} onRetry={refetch} />;
  return (
    <View
      className="flex-1 overflow-hidden bg-inset"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => frame.set({ width, height })}
    >
      <GestureDetector gesture={gestures}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, placement]}>
            <Image
              aria-label="Scanned note"
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-2 top-2 gap-2">
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          variant="raised"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          variant="raised"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
