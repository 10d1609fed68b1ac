import { createValidationError } from '@salon/api/errors';
import type { NewAppointmentSeries } from '@salon/api/routes/appointment-series';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import type { LocalDate } from '@salon/domain/local-date';
import { getMaxOccurrenceCount, isRepeatAllowed, listRepeatStarts, type Recurrence } from '@salon/domain/recurrence';
import type { BusinessWriteContext } from '../../context';
import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import { getAppointmentRow, type AppointmentRow } from '../appointments/appointment-row';
import { loadCalendarSchedule, toAppointmentPeriod } from '../appointments/calendar-schedule';
import { insertManualAppointment } from '../appointments/create-manual-appointment';
import { insertAppointment } from '../appointments/insert-appointment';
import { hasOverlappingAppointment } from '../appointments/overlap';
import { calculateTimeColumns } from '../appointments/time-columns';
import { listServices } from '../services/list-services';
import { selectAppointmentServices } from '../services/select-appointment-services';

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

  const services = selectAppointmentServices(await listServices(transaction, business.id), newSeries.serviceIds);
  const { staffId, clientId, notes, status, source } = firstAppointment;
  const appointmentIds = [firstAppointment.id];
  for (const start of freeStarts) {
    const repeat = { services, start, seriesId, staffId, clientId, notes, status, source };
    appointmentIds.push(await insertAppointment(context, repeat));
  }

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
  const repeats = listRepeatStarts(startAt, recurrence).map((start) => calculateTimeColumns(services, start));
  const schedule = await loadCalendarSchedule(context, { start: startAt, end: repeats.at(-1)?.endAt ?? endAt });

  const plan: RepeatPlan = { freeStarts: [], skippedDates: [] };
  for (const repeat of repeats) {
    const isFree =
      isRepeatAllowed(toAppointmentPeriod(staffId, repeat), firstPeriod, schedule) &&
      !(await hasOverlappingAppointment(context, { staffId, ...repeat }));
    if (isFree) {
      plan.freeStarts.push(repeat.startAt);
    } else {
      plan.skippedDates.push(toLocalDate(repeat.startAt));
    }
  }
  return plan;
}
