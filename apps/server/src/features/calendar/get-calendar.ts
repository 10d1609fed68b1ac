import type { Calendar } from '@salon/api/routes/calendar';
import type { DateRange } from '@salon/api/schemas/time';
import { toInstantRange } from '@salon/domain/amsterdam-time';
import { addMilliseconds } from '@salon/domain/duration';
import { MAX_BUSY_SPAN_MS } from '@salon/domain/service-timing';
import type { Database } from '../../database/connection';
import { listAppointments } from '../appointments/read-appointments';
import { listTimeBlocks } from '../time-blocks/read-time-blocks';

/** Returns the appointments and time blocks that overlap `dateRange`. */
export async function getCalendar(database: Database, businessId: string, dateRange: DateRange): Promise<Calendar> {
  const { start, end } = toInstantRange(dateRange);

  const [appointments, timeBlocks] = await Promise.all([
    listAppointments(database, businessId, (expression) =>
      expression.and([
        // The lower bound keeps the index scan independent of the size of the history.
        expression('startAt', '>', addMilliseconds(start, -MAX_BUSY_SPAN_MS)),
        expression('startAt', '<', end),
        expression('endAt', '>', start),
      ]),
    ),
    listTimeBlocks(database, businessId, { start, end }),
  ]);
  return { appointments, timeBlocks };
}
