import Animated, { useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { clampValue, GRID_HEIGHT, toMinutes, toPoints } from '../layout/grid-geometry';

/** How much of the preceding time stays visible above the minute that the grid scrolls to. */
const LEADING_MINUTES = 45;

export interface VerticalScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  /** Returns the minute in the middle of the viewport. */
  getCenterMinute: () => number;
  scrollToMinute: (minute: number, options: { animated: boolean }) => void;
}

export function useVerticalScroll(): VerticalScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const viewportHeight = useSharedValue(0);

  return {
    scrollViewRef,
    scrollY,
    viewportHeight,
    getCenterMinute: () => toMinutes(scrollY.get() + viewportHeight.get() / 2),
    scrollToMinute(minute, { animated }) {
      const y = clampValue(toPoints(minute - LEADING_MINUTES), 0, GRID_HEIGHT - viewportHeight.get());
      scrollViewRef.current?.scrollTo({ y, animated });
    },
  };
}
