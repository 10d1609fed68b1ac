import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TIME_AXIS_WIDTH } from '../layout/grid-geometry';
import type { PageLayout } from '../layout/page-layout';
import {
  findDragSource,
  getDropPosition,
  isSamePosition,
  listDragSources,
  type DragSource,
  type GridPosition,
  type Point,
} from './gesture-geometry';

const LONG_PRESS_MS = 350;

interface DragGestureOptions {
  layout: PageLayout;
  stepMinutes: number;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** Called when the drag starts and each time that it snaps to another position. */
  onSnap: (appointmentId: string, position: GridPosition) => void;
  onDrop: (appointmentId: string, position: GridPosition) => unknown;
  onCancel: () => void;
}

export interface DragGesture {
  gesture: PanGesture;
  /** The finger's position in the viewport, or `null` until it has moved and after it is lifted. */
  pointer: SharedValue<Point | null>;
  target: SharedValue<GridPosition>;
  /** A worklet that snaps `target` to a point in the viewport. */
  updateTarget: (viewportPoint: Point) => void;
}

/** One gesture for the whole viewport. It finds the card under the finger, so that cards need no handlers. */
export function useDragGesture(options: DragGestureOptions): DragGesture {
  const { layout, stepMinutes, scrollX, scrollY, onSnap, onDrop, onCancel } = options;
  const sources = useMemo(() => listDragSources(layout), [layout]);
  const grid = { columnWidth: layout.columnWidth, columnCount: layout.columns.length, stepMinutes };
  const activeDrag = useSharedValue<{ source: DragSource; origin: Point } | null>(null);
  const pointer = useSharedValue<Point | null>(null);
  const target = useSharedValue<GridPosition>({ columnIndex: 0, startMinute: 0 });

  const toPagePoint = ({ x, y }: Point): Point => {
    'worklet';
    return { x: x - TIME_AXIS_WIDTH + scrollX.get(), y: y + scrollY.get() };
  };

  const updateTarget = (viewportPoint: Point): void => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    const position = getDropPosition(drag.source, drag.origin, toPagePoint(viewportPoint), grid);
    if (isSamePosition(position, target.get())) return;
    target.set(position);
    scheduleOnRN(onSnap, drag.source.appointmentId, position);
  };

  const gesture = Gesture.Pan()
    .withTestId('drag-appointment')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
      // Leaves a touch outside the cards to the slots and the scroll view, however long it lasts.
      if (touch && !activeDrag.get() && !findDragSource(sources, toPagePoint(touch))) stateManager.fail();
    })
    .onStart((event) => {
      const origin = toPagePoint(event);
      const source = findDragSource(sources, origin);
      if (!source) return;
      activeDrag.set({ source, origin });
      target.set(source);
      scheduleOnRN(onSnap, source.appointmentId, source);
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
      updateTarget({ x, y });
    })
    .onEnd((_event, isCompleted) => {
      const drag = activeDrag.get();
      activeDrag.set(null);
      pointer.set(null);
      if (drag && isCompleted && !isSamePosition(drag.source, target.get())) {
        scheduleOnRN(onDrop, drag.source.appointmentId, target.get());
      } else {
        scheduleOnRN(onCancel);
      }
    });

  return { gesture, pointer, target, updateTarget };
}
