import { randomUUID } from 'node:crypto';
import { createValidationError } from '@salon/api/errors';
import type { NewAppointmentSeries } from '@salon/api/routes/appointment-series';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import type { LocalDate } from '@salon/domain/local-date';
import { getMaxOccurrenceCount, isRepeatAllowed, listRepeatStarts, type Recurrence } from '@salon/domain/recurrence';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import { getAppointmentRow, type AppointmentRow } from '../appointments/appointment-row';
import { loadCalendarSchedule, toAppointmentPeriod } from '../appointments/calendar-schedule';
import { insertManualAppointment } from '../appointments/create-manual-appointment';
import { insertAppointmentRows } from '../appointments/insert-appointment';
import { filterOverlappingAppointments } from '../appointments/overlap';
import { calculateTimeColumns } from '../appointments/time-columns';

interface RepeatPlan {
  freeStarts: Date[];
  skippedDates: LocalDate[];
}

/** Books a manual appointment and repeats it with the same staff member. Returns the id of the series. */
export async function createAppointmentSeries(
  context: BusinessWriteContext,
  newSeries: NewAppointmentSeries,
): Promise<string> {
  const { transaction, business } = context;
  assertAtMostOneYear(newSeries);

  const firstAppointment = await getAppointmentRow(context, await insertManualAppointment(context, newSeries));
  const { freeStarts, skippedDates } = await planRepeats(context, firstAppointment, newSeries);

  const { id: seriesId } = await transaction
    .insertInto('appointmentSeries')
    .values({ businessId: business.id, intervalWeeks: newSeries.intervalWeeks, skippedDates })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.updateTable('appointments').set({ seriesId }).where('id', '=', firstAppointment.id).execute();

  const { services, staffId, clientId, notes, status, source } = firstAppointment;
  const sharedFields = { services, seriesId, staffId, clientId, notes, status, source };
  const repeats = freeStarts.map((start) => ({ ...sharedFields, id: randomUUID(), start }));
  await insertAppointmentRows(context, repeats);
  await publishChange(context, { resource: 'calendar' });

  const appointmentIds = [firstAppointment, ...repeats].map(({ id }) => id);
  await enqueueAppointmentEvents(context, appointmentIds, { type: 'confirmed', actor: 'owner' });
  return seriesId;
}

function assertAtMostOneYear({ intervalWeeks, occurrenceCount }: Recurrence): void {
  const maxCount = getMaxOccurrenceCount(intervalWeeks);
  if (occurrenceCount > maxCount) {
    throw createValidationError({
      occurrenceCount: `must be at most ${maxCount}, which is one year with intervalWeeks ${intervalWeeks}`,
    });
  }
}

async function planRepeats(
  context: BusinessWriteContext,
  firstAppointment: AppointmentRow,
  recurrence: Recurrence,
): Promise<RepeatPlan> {
  const { staffId, services, startAt, endAt } = firstAppointment;
  const firstPeriod = toAppointmentPeriod(staffId, firstAppointment);
  const repeats = listRepeatStarts(startAt, recurrence).map((start) => ({
    staffId,
    ...calculateTimeColumns(services, start),
  }));
  const [schedule, overlappingRepeats] = await Promise.all([
    loadCalendarSchedule(context, { start: startAt, end: repeats.at(-1)?.endAt ?? endAt }),
    filterOverlappingAppointments(context, repeats),
  ]);

  const plan: RepeatPlan = { freeStarts: [], skippedDates: [] };
  for (const repeat of repeats) {
    const isFree =
      isRepeatAllowed(toAppointmentPeriod(staffId, repeat), firstPeriod, schedule) &&
      !overlappingRepeats.includes(repeat);
    if (isFree) {
      plan.freeStarts.push(repeat.startAt);
    } else {
      plan.skippedDates.push(toLocalDate(repeat.startAt));
    }
  }
  return plan;
}
