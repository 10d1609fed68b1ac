import { PanResponder, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

const MIN_SWIPE_DISTANCE = 20;

type SwipeHandler = ((event: GestureResponderEvent) => void) | null | undefined;

/** Makes a view respond to horizontal swipes. A gesture library would add to the booking page's first load. */
export function createSwipeProps(onSwipeLeft: SwipeHandler, onSwipeRight: SwipeHandler): GestureResponderHandlers {
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) => Math.abs(dx) > Math.max(Math.abs(dy), MIN_SWIPE_DISTANCE),
    onPanResponderRelease(event, { dx }) {
      if (dx < 0) onSwipeLeft?.(event);
      if (dx > 0) onSwipeRight?.(event);
    },
  }).panHandlers;
}
