import type { TimeRange } from '@salon/domain/opening-hours';

/** Returns an empty string for a closed day. */
export function formatHours(ranges: TimeRange[], separator: string): string {
  return ranges
    .map(({ start, end }) => `${start}–${end}`)
    .sort()
    .join(separator);
}
