import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { calculateDurationMinutes, listBusyIntervals, type ServiceTiming } from '@salon/domain/service-timing';

export interface TimeColumns {
  startAt: Date;
  endAt: Date;
  /** A `tstzmultirange` literal. */
  busyRanges: string;
}

export function calculateTimeColumns(services: readonly ServiceTiming[], start: Date): TimeColumns {
  const rangeLiterals = listBusyIntervals(services, start.getTime()).map(
    ({ startMs, endMs }) => `[${new Date(startMs).toISOString()},${new Date(endMs).toISOString()})`,
  );
  return {
    startAt: start,
    endAt: addMilliseconds(start, calculateDurationMinutes(services) * MINUTE_MS),
    busyRanges: `{${rangeLiterals.join(',')}}`,
  };
}
