import { scrollTo, useFrameCallback } from 'react-native-reanimated';
import { clampValue, GRID_HEIGHT, TIME_AXIS_WIDTH } from '../layout/grid-geometry';
import { getAutoScrollVelocity } from './gesture-geometry';
import type { DragGesture } from './use-drag-gesture';
import type { Pager } from './use-pager';
import type { VerticalScroll } from './use-vertical-scroll';

const TYPICAL_FRAME_MS = 16;

/** Scrolls the grid on each frame in which the dragging finger is near an edge of the viewport. */
export function useAutoScroll(drag: DragGesture, pager: Pager, verticalScroll: VerticalScroll): void {
  // A worklet copies each variable that it captures to the UI thread, and a gesture object cannot be copied.
  const { pointer, updateTarget } = drag;
  const { scrollX, maxScrollX, pageWidth } = pager;
  const { scrollViewRef, scrollY, viewportHeight } = verticalScroll;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = pointer.get();
    if (!point) return;

    // The callback registers again at each snap, and has no previous frame then.
    const elapsedMs = timeSincePreviousFrame ?? TYPICAL_FRAME_MS;
    const distanceX = getAutoScrollVelocity(point.x - TIME_AXIS_WIDTH, pageWidth) * elapsedMs;
    const distanceY = getAutoScrollVelocity(point.y, viewportHeight.get()) * elapsedMs;
    if (distanceX !== 0) scrollX.set(clampValue(scrollX.get() + distanceX, 0, maxScrollX));
    if (distanceY !== 0) {
      scrollY.set(clampValue(scrollY.get() + distanceY, 0, GRID_HEIGHT - viewportHeight.get()));
      scrollTo(scrollViewRef, 0, scrollY.get(), false);
    }
    updateTarget(point);
  });
}
