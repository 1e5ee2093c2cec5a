import { type RefObject, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type {
  CarouselPanGesture,
  CarouselProps,
  CarouselRef,
} from 'react-native-reanimated-carousel';

/** A swipe must be this many points sideways before it turns the page instead of scrolling. */
const SWIPE_THRESHOLD = 12;

export interface PhotoPager {
  index: number;
  count: number;
  showPhoto(index: number, isAnimated?: boolean): void;
  carouselProps: Pick<
    CarouselProps<string>,
    'data' | 'defaultIndex' | 'renderWindowSize' | 'onSnapToItem' | 'onConfigurePanGesture'
  > & { ref: RefObject<CarouselRef | null> };
}

function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

/** The current photo of a `Carousel` over `paths`, which both swipes and buttons change. */
export function usePhotoPager(paths: string[], initialIndex = 0): PhotoPager {
  const ref = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const isMotionReduced = useReducedMotion();

  return {
    index,
    count: paths.length,
    showPhoto(nextIndex, isAnimated = true) {
      setIndex(nextIndex);
      ref.current?.scrollTo({ index: nextIndex, animated: isAnimated && !isMotionReduced });
    },
    carouselProps: {
      ref,
      data: paths,
      defaultIndex: initialIndex,
      // The current photo and its neighbours: a dealer can send dozens.
      renderWindowSize: 3,
      onSnapToItem: setIndex,
      onConfigurePanGesture: configurePanGesture,
    },
  };
}
