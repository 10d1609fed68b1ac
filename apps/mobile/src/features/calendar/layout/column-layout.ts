import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import { MINUTE_MS, MINUTES_PER_DAY } from '@salon/domain/duration';
import type { LocalDate } from '@salon/domain/local-date';
import { calculateDurationMinutes, listBusyIntervals } from '@salon/domain/service-timing';
import { sumBy } from '@salon/domain/sum-by';
import { MIN_TOUCH_SIZE } from '@salon/ui/theme/metrics';
import type { CalendarColumn } from './calendar-columns';
import { clampValue, NARROW_CARD_WIDTH, toVerticalFrame, type Frame } from './grid-geometry';
import { assignLanes, groupOverlappingItems, type Lane } from './lanes';
import {
  clipRanges,
  hasRangeOverlap,
  subtractRanges,
  toMinuteRange,
  WHOLE_DAY,
  type MinuteRange,
} from './minute-ranges';

/** The height of one line of text. */
const MIN_VISIBLE_MINUTES = 15;
/** The height of a touch target. */
const MIN_MARKER_MINUTES = 30;
const MARKER_WIDTH_FRACTION = 0.3;

/** A part of an appointment. Processing time and midnight divide an appointment into several. */
export interface CardLayout {
  appointment: Appointment;
  /** Counts the appointment's cards in this column, from 0. */
  partIndex: number;
  frame: Frame;
}

/** Overlapping cancelled and no-show appointments, at the column's edge so that their slot stays bookable. */
export interface MarkerLayout {
  appointments: [Appointment, ...Appointment[]];
  /** In a column that is too narrow for two touch targets, the marker covers its slot. */
  isFullWidth: boolean;
  frame: Frame;
}

export interface GapLayout {
  appointment: Appointment;
  kind: 'processing' | 'buffer';
  range: MinuteRange;
}

export interface TimeBlockLayout {
  timeBlock: TimeBlock;
  frame: Frame;
}

export interface ColumnLayout {
  cards: CardLayout[];
  markers: MarkerLayout[];
  gaps: GapLayout[];
  blocks: TimeBlockLayout[];
}

export function isHoldingSlot({ status }: Appointment): boolean {
  return SLOT_HOLDING_STATUSES.includes(status);
}

export function layOutColumn({ date, appointments, timeBlocks }: CalendarColumn, width: number): ColumnLayout {
  const holdingAppointments = appointments.filter(isHoldingSlot);
  const parts = holdingAppointments.flatMap((appointment) =>
    listWorkRanges(date, appointment).map((range, partIndex) => ({
      appointment,
      partIndex,
      range: toVisibleRange(range),
    })),
  );
  const cardRanges = parts.map(({ range }) => range);
  const blocks = timeBlocks.map((timeBlock) => ({ timeBlock, range: toVisibleRange(toMinuteRange(date, timeBlock)) }));

  const isFullWidth = width < NARROW_CARD_WIDTH;
  const markerWidth = isFullWidth ? width : Math.max(width * MARKER_WIDTH_FRACTION, MIN_TOUCH_SIZE);
  const isOccupied = (range: MinuteRange): boolean =>
    [...parts, ...blocks].some((item) => hasRangeOverlap(item.range, range));
  const releasedGroups = groupOverlappingItems(
    appointments
      .filter((appointment) => !isHoldingSlot(appointment))
      .filter((appointment) => !isFullWidth || !isOccupied(toMinuteRange(date, appointment)))
      .map((appointment) => ({
        ...appointment,
        range: toVisibleRange(toMinuteRange(date, appointment), MIN_MARKER_MINUTES),
      })),
  );

  return {
    cards: assignLanes(parts).map(({ appointment, partIndex, ...position }) => {
      const isBesideMarker =
        !isFullWidth && releasedGroups.some((group) => hasRangeOverlap(group.range, position.range));
      return { appointment, partIndex, frame: toFrame(position, isBesideMarker ? width - markerWidth : width) };
    }),
    markers: releasedGroups.map(({ items, range }) => ({
      appointments: items,
      isFullWidth,
      frame: { ...toVerticalFrame(range), left: width - markerWidth, width: markerWidth },
    })),
    gaps: holdingAppointments.flatMap((appointment) => listGaps(date, appointment, cardRanges)),
    blocks: layOutTimeBlocks(blocks, width),
  };
}

/** Each block extends to the column's right edge, below the next lanes, so that a day off never looks half free. */
function layOutTimeBlocks(blocks: { timeBlock: TimeBlock; range: MinuteRange }[], width: number): TimeBlockLayout[] {
  return assignLanes(blocks)
    .sort((first, second) => first.laneIndex - second.laneIndex)
    .map(({ timeBlock, ...position }) => {
      const frame = toFrame(position, width);
      return { timeBlock, frame: { ...frame, width: width - frame.left } };
    });
}

function listProcessingRanges(date: LocalDate, appointment: Appointment): MinuteRange[] {
  const { start } = toMinuteRange(date, appointment);
  const busyRanges = listBusyIntervals(appointment.services, start * MINUTE_MS).map(({ startMs, endMs }) => ({
    start: startMs / MINUTE_MS,
    end: endMs / MINUTE_MS,
  }));
  return subtractRanges({ start, end: start + calculateDurationMinutes(appointment.services) }, busyRanges);
}

function listWorkRanges(date: LocalDate, appointment: Appointment): MinuteRange[] {
  const ranges = subtractRanges(toMinuteRange(date, appointment), listProcessingRanges(date, appointment));
  return clipRanges(ranges, WHOLE_DAY);
}

/** Leaves out what `cardRanges` cover, so that a card never hides part of a gap's label. */
function listGaps(date: LocalDate, appointment: Appointment, cardRanges: MinuteRange[]): GapLayout[] {
  const { end } = toMinuteRange(date, appointment);
  const bufferRange = { start: end, end: end + sumBy(appointment.services, (service) => service.bufferMinutes) };
  const createGaps = (kind: GapLayout['kind'], ranges: MinuteRange[]): GapLayout[] =>
    clipRanges(ranges, WHOLE_DAY)
      .flatMap((range) => subtractRanges(range, cardRanges))
      .map((range) => ({ appointment, kind, range }));
  return [...createGaps('processing', listProcessingRanges(date, appointment)), ...createGaps('buffer', [bufferRange])];
}

/** Limits `range` to the day, and extends it to `minMinutes`. */
function toVisibleRange(range: MinuteRange, minMinutes = MIN_VISIBLE_MINUTES): MinuteRange {
  const start = clampValue(range.start, 0, MINUTES_PER_DAY - minMinutes);
  return { start, end: clampValue(range.end, start + minMinutes, MINUTES_PER_DAY) };
}

function toFrame({ range, laneIndex, laneCount }: Lane & { range: MinuteRange }, availableWidth: number): Frame {
  const width = availableWidth / laneCount;
  return { ...toVerticalFrame(range), left: laneIndex * width, width };
}
