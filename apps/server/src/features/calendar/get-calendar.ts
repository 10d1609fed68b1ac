import type { Calendar } from '@salon/api/routes/calendar';
import type { DateRange } from '@salon/api/schemas/time';
import { toDateTimeString, toInstantRange } from '@salon/domain/amsterdam-time';
import { addMilliseconds } from '@salon/domain/duration';
import { MAX_BUSY_SPAN_MS } from '@salon/domain/service-timing';
import type { Database } from '../../database/connection';
import { listAppointments } from '../appointments/read-appointments';

/** Returns the appointments and time blocks that overlap `dateRange`. */
export async function getCalendar(database: Database, businessId: string, dateRange: DateRange): Promise<Calendar> {
  const { start, end } = toInstantRange(dateRange);

  const [appointments, timeBlockRows] = await Promise.all([
    listAppointments(database, businessId, (expression) =>
      expression.and([
        // The lower bound keeps the index scan independent of the size of the history.
        expression('startAt', '>', addMilliseconds(start, -MAX_BUSY_SPAN_MS)),
        expression('startAt', '<', end),
        expression('endAt', '>', start),
      ]),
    ),
    database
      .selectFrom('timeBlocks')
      .selectAll()
      .where('businessId', '=', businessId)
      .where('endAt', '>', start)
      .where('startAt', '<', end)
      .orderBy('startAt')
      .execute(),
  ]);

  const timeBlocks = timeBlockRows.map((row) => ({
    ...row,
    start: toDateTimeString(row.startAt),
    end: toDateTimeString(row.endAt),
  }));
  return { appointments, timeBlocks };
}
