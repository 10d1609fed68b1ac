import type { Appointment } from '@salon/api/routes/appointments';
import { calculateDurationMinutes } from '@salon/domain/service-timing';
import { getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import { useColors } from '@salon/ui/theme/colors';
import { FLOATING_SHADOW, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { GridText } from '../grid/grid-text';
import { TimeBadge } from '../grid/time-axis';
import { CARD_RADIUS, NARROW_CARD_WIDTH, TIME_AXIS_WIDTH, toPoints } from '../layout/grid-geometry';
import { useAppointmentText } from '../use-appointment-text';
import { useAutoScroll } from './use-auto-scroll';
import type { DragGesture } from './use-drag-gesture';
import type { Pager } from './use-pager';
import type { VerticalScroll } from './use-vertical-scroll';

const SNAP_ANIMATION = { duration: 70 };

interface DragPreviewProps {
  appointment: Appointment;
  start: DateTimeString;
  columnWidth: number;
  drag: DragGesture;
  pager: Pager;
  verticalScroll: VerticalScroll;
}

/** The dragged appointment at its new position. The new time is on the axis, where the finger does not cover it. */
export function DragPreview({
  appointment,
  start,
  columnWidth,
  drag,
  pager,
  verticalScroll,
}: DragPreviewProps): ReactNode {
  const colors = useColors();
  const { clientName } = useAppointmentText(appointment);
  const { target } = drag;
  const { scrollX } = pager;
  const { scrollY } = verticalScroll;
  useAutoScroll(drag, pager, verticalScroll);

  const top = useDerivedValue(() => withTiming(toPoints(target.get().startMinute), SNAP_ANIMATION));
  const left = useDerivedValue(() => withTiming(target.get().columnIndex * columnWidth, SNAP_ANIMATION));
  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() - scrollY.get() }] }));
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: left.get() - scrollX.get() }] }));
  const size = { width: columnWidth, height: toPoints(calculateDurationMinutes(appointment.services)) };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={verticalStyle}>
        <Animated.View style={[styles.card, size, { backgroundColor: colors.primary }, horizontalStyle]}>
          <GridText color="onPrimary" isStrong isSmall={columnWidth < NARROW_CARD_WIDTH}>
            {clientName}
          </GridText>
        </Animated.View>
        <TimeBadge time={getTimePart(start)} top={0} color="primary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: spacing.xl,
    marginLeft: TIME_AXIS_WIDTH,
    padding: spacing.xs,
    borderRadius: CARD_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
});
