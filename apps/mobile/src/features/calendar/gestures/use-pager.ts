import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '../layout/grid-geometry';
import { getSwipePageOffset } from './gesture-geometry';

const ACTIVATION_DISTANCE = 10;
const PAGE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

interface PagerOptions {
  pageIndex: number;
  pageWidth: number;
  /** For content that is wider than a page. A swipe scrolls it, and changes the page only from its edge. */
  maxScrollX?: number;
  onPageChange: (pageIndex: number) => void;
}

export interface Pager extends Required<Omit<PagerOptions, 'onPageChange'>> {
  /** The index of the visible page, with a fraction during a swipe. */
  position: SharedValue<number>;
  scrollX: SharedValue<number>;
  swipeGesture: PanGesture;
}

/** Swipes through an unbounded sequence of pages on the UI thread. `PagerPages` renders them. */
export function usePager({ pageIndex, pageWidth, maxScrollX = 0, onPageChange }: PagerOptions): Pager {
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);
  const scrollX = useSharedValue(0);
  const isScrolling = useSharedValue(false);

  useEffect(() => {
    if (targetIndex.get() === pageIndex) return;
    targetIndex.set(pageIndex);
    // Only adjacent pages are rendered, so the animation to a distant page starts from one of those.
    position.set(clampValue(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, PAGE_ANIMATION));
  }, [pageIndex, position, targetIndex]);

  useEffect(() => {
    if (scrollX.get() > maxScrollX) scrollX.set(maxScrollX);
  }, [maxScrollX, scrollX]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ velocityX }) => {
      const remainingDistance = velocityX < 0 ? maxScrollX - scrollX.get() : scrollX.get();
      isScrolling.set(remainingDistance >= 1);
    })
    .onChange(({ changeX }) => {
      if (isScrolling.get()) {
        scrollX.set(clampValue(scrollX.get() - changeX, 0, maxScrollX));
      } else {
        position.set(position.get() - changeX / pageWidth);
      }
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isScrolling.get()) {
        scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, maxScrollX] }));
        return;
      }
      const pageOffset = isCompleted ? getSwipePageOffset(translationX, velocityX, pageWidth) : 0;
      const newIndex = targetIndex.get() + pageOffset;
      targetIndex.set(newIndex);
      position.set(withTiming(newIndex, PAGE_ANIMATION));
      if (pageOffset !== 0) scheduleOnRN(onPageChange, newIndex);
    });

  return { pageIndex, pageWidth, maxScrollX, position, scrollX, swipeGesture };
}
