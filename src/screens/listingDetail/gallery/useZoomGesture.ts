import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  DOUBLE_TAP_SCALE,
  scaleAround,
  UNZOOMED,
} from '../../../services/listings/zoom';
import type { Size } from '../../../utils/size';

/** A finger that moves further than this many points between two taps is swiping. */
const MAX_TAP_DISTANCE = 30;

export interface ZoomOptions {
  /** The photo's size when it is not zoomed. */
  photo: Size;
  viewport: Size;
  /** A photo that is no longer the current one zooms out. */
  isCurrent: boolean;
  /** While zoomed, a drag moves the photo. Otherwise it belongs to the carousel. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch, double-tap and drag, on the UI thread. */
export function useZoomGesture(options: ZoomOptions): Zoom {
  const { photo, viewport, isCurrent, isZoomed, onZoomChange } = options;
  const transform = useSharedValue(UNZOOMED);

  useEffect(() => {
    if (!isCurrent) transform.set(UNZOOMED);
  }, [isCurrent, transform]);

  useAnimatedReaction(
    () => transform.get().scale > 1,
    (isScaled, wasScaled) => {
      if (isScaled !== (wasScaled ?? false)) scheduleOnRN(onZoomChange, isScaled);
    },
  );

  function computeZoom(scale: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampOffset(scaleAround(transform.get(), scale, focus), photo, viewport);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(computeZoom(transform.get().scale * scaleChange, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(computeZoom(scale, x, y)));
    });

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), zoomStyle };
}
