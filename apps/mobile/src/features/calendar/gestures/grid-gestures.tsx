import type { Appointment } from '@salon/api/routes/appointments';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useToasts } from '../../../components/use-toasts';
import { useDependencies } from '../../../dependencies';
import { useMoveAppointment } from '../../appointments/use-move-appointment';
import { toWallClock } from '../layout/minute-ranges';
import type { PageLayout } from '../layout/page-layout';
import { DragPreview } from './drag-preview';
import type { GridPosition } from './gesture-geometry';
import { useDragGesture } from './use-drag-gesture';
import type { Pager } from './use-pager';
import type { VerticalScroll } from './use-vertical-scroll';

interface GridGesturesProps {
  layout: PageLayout;
  stepMinutes: number;
  pager: Pager;
  verticalScroll: VerticalScroll;
  children: ReactNode;
}

interface Move {
  appointment: Appointment;
  start: DateTimeString;
  staffId: string;
}

/** Adds swiping and dragging to the grid. The drag state is kept here, so that it does not re-render `children`. */
export function GridGestures({ layout, stepMinutes, pager, verticalScroll, children }: GridGesturesProps): ReactNode {
  const { haptics } = useDependencies();
  const { showError } = useToasts();
  const moveAppointment = useMoveAppointment();
  const [previewedMove, setPreviewedMove] = useState<Move | null>(null);

  function previewMove(appointmentId: string, position: GridPosition): void {
    haptics.signalSelection();
    setPreviewedMove(findMove(layout, appointmentId, position));
  }

  function closePreview(): void {
    setPreviewedMove(null);
  }

  async function saveMove(appointmentId: string, position: GridPosition): Promise<void> {
    const move = findMove(layout, appointmentId, position);
    try {
      const isMoved = move && (await moveAppointment(move.appointment, { start: move.start, staffId: move.staffId }));
      if (isMoved) haptics.signalSuccess();
    } catch (error) {
      showError(error);
    }
    closePreview();
  }

  const drag = useDragGesture({
    layout,
    stepMinutes,
    scrollX: pager.scrollX,
    scrollY: verticalScroll.scrollY,
    onSnap: previewMove,
    onDrop: saveMove,
    onCancel: closePreview,
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(drag.gesture, pager.swipeGesture.withTestId('swipe-grid'))}
      touchAction="pan-y"
    >
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => verticalScroll.viewportHeight.set(nativeEvent.layout.height)}
      >
        {children}
        {previewedMove && (
          <DragPreview
            appointment={previewedMove.appointment}
            start={previewedMove.start}
            columnWidth={layout.columnWidth}
            drag={drag}
            pager={pager}
            verticalScroll={verticalScroll}
          />
        )}
      </View>
    </GestureDetector>
  );
}

/** Returns `null` when a change from another device has removed the appointment or the column during the drag. */
function findMove({ columns }: PageLayout, appointmentId: string, position: GridPosition): Move | null {
  const appointment = columns.flatMap((column) => column.appointments).find(({ id }) => id === appointmentId);
  const column = columns[position.columnIndex];
  if (!appointment || !column) return null;
  return {
    appointment,
    start: toWallClock(column.date, position.startMinute),
    staffId: column.staffMember?.id ?? appointment.staffId,
  };
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
