import { MINUTES_PER_DAY } from '@salon/domain/duration';
import { MIN_TOUCH_SIZE } from '@salon/ui/theme/metrics';
import type { MinuteRange } from './minute-ranges';

/** Makes a 30-minute appointment a full touch target. */
export const HOUR_HEIGHT = 96;
export const GRID_HEIGHT = 24 * HOUR_HEIGHT;
export const TIME_AXIS_WIDTH = 48;
export const FLOATING_BUTTON_CLEARANCE = 88;
/** Text in the grid has a fixed space. The detail screens scale without a limit. */
export const MAX_GRID_FONT_SCALE = 1.25;

export const CARD_RADIUS = 6;
/** Below this width, a card uses small text and no icon beside it. */
export const NARROW_CARD_WIDTH = 72;

const MIN_STAFF_COLUMN_WIDTH = 80;

/** A rectangle in points. */
export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function toPoints(minutes: number): number {
  'worklet';
  return (minutes * HOUR_HEIGHT) / 60;
}

export function toMinutes(points: number): number {
  'worklet';
  return (points * 60) / HOUR_HEIGHT;
}

export function toVerticalFrame({ start, end }: MinuteRange): Pick<Frame, 'top' | 'height'> {
  return { top: toPoints(start), height: toPoints(end - start) };
}

/** Returns the start of the slot that contains the point `y` of a column. */
export function getSlotMinute(y: number, stepMinutes: number): number {
  return clampValue(Math.floor(toMinutes(y) / stepMinutes) * stepMinutes, 0, MINUTES_PER_DAY - stepMinutes);
}

/** Whether each of seven days across `pageWidth` is a full touch target. */
export function canFitWeek(pageWidth: number): boolean {
  return pageWidth >= 7 * MIN_TOUCH_SIZE;
}

/** When the columns do not fit, the last visible one is cut in half to show that there are more. */
export function getStaffColumnWidth(pageWidth: number, columnCount: number): number {
  const fittingCount = Math.floor(pageWidth / MIN_STAFF_COLUMN_WIDTH);
  return pageWidth / (columnCount <= fittingCount ? columnCount : fittingCount - 0.5);
}
