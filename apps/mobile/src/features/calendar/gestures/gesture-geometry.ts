// A function with the 'worklet' directive runs on the UI thread. It can call only worklets that are defined before it.
import { isActionAllowed } from '@salon/domain/appointment-status';
import { MINUTES_PER_DAY } from '@salon/domain/duration';
import { clampValue, toMinutes, type Frame } from '../layout/grid-geometry';
import { toMinuteOffset } from '../layout/minute-ranges';
import type { PageLayout } from '../layout/page-layout';

const AUTO_SCROLL_EDGE_SIZE = 48;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.5;
const SWIPE_PROJECTION_SECONDS = 0.25;
const SWIPE_THRESHOLD_FRACTION = 0.35;

export interface Point {
  x: number;
  y: number;
}

export interface GridPosition {
  columnIndex: number;
  startMinute: number;
}

/** A card that can be dragged. Its `frame` is relative to the page's first column. */
export interface DragSource extends GridPosition {
  appointmentId: string;
  frame: Frame;
}

export interface SnapGrid {
  columnWidth: number;
  columnCount: number;
  stepMinutes: number;
}

export function listDragSources({ columns, columnWidth }: PageLayout): DragSource[] {
  return columns.flatMap(({ date, cards }, columnIndex) =>
    cards
      .filter(({ appointment }) => isActionAllowed('move', appointment.status))
      .map(({ appointment, frame }) => ({
        appointmentId: appointment.id,
        columnIndex,
        startMinute: toMinuteOffset(date, appointment.start),
        frame: { ...frame, left: columnIndex * columnWidth + frame.left },
      })),
  );
}

export function findDragSource(sources: readonly DragSource[], { x, y }: Point): DragSource | undefined {
  'worklet';
  return sources.find(
    ({ frame }) => x >= frame.left && x < frame.left + frame.width && y >= frame.top && y < frame.top + frame.height,
  );
}

export function isSamePosition(first: GridPosition, second: GridPosition): boolean {
  'worklet';
  return first.columnIndex === second.columnIndex && first.startMinute === second.startMinute;
}

/** Returns where `source` lands when the finger has moved from `origin` to `point`. */
export function getDropPosition(source: GridPosition, origin: Point, point: Point, grid: SnapGrid): GridPosition {
  'worklet';
  const { columnWidth, columnCount, stepMinutes } = grid;
  const columnIndex = clampValue(Math.floor(point.x / columnWidth), 0, columnCount - 1);
  const movedMinutes = toMinutes(point.y - origin.y);
  // A start between two steps, such as 10:05, is kept in a sideways drag.
  if (Math.abs(movedMinutes) < stepMinutes / 2) return { columnIndex, startMinute: source.startMinute };

  const snappedMinute = Math.round((source.startMinute + movedMinutes) / stepMinutes) * stepMinutes;
  const earliestMinute = source.startMinute < 0 ? -MINUTES_PER_DAY : 0;
  return { columnIndex, startMinute: clampValue(snappedMinute, earliestMinute, MINUTES_PER_DAY - stepMinutes) };
}

/** Returns points per millisecond: negative near the viewport's start, positive near its end, and 0 in between. */
export function getAutoScrollVelocity(coordinate: number, viewportSize: number): number {
  'worklet';
  const innerCoordinate = clampValue(coordinate, AUTO_SCROLL_EDGE_SIZE, viewportSize - AUTO_SCROLL_EDGE_SIZE);
  return clampValue((coordinate - innerCoordinate) / AUTO_SCROLL_EDGE_SIZE, -1, 1) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 for one that is too short. */
export function getSwipePageOffset(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  return Math.abs(projectedX) < pageWidth * SWIPE_THRESHOLD_FRACTION ? 0 : -Math.sign(projectedX);
}
