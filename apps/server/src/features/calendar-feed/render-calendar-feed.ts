import { ApiError } from '@salon/api/errors';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { PRODUCT_NAME } from '@salon/domain/product';
import { foldLines, ICalCalendar, ICalEvent } from 'ical-generator';
import { mapInBatches } from '../../batches';
import type { ServerContext } from '../../context';
import { listPeriodAppointments } from '../exports/list-period-appointments';
import { listActiveStaffMembers } from '../staff/read-staff-members';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 366;
const REFRESH_INTERVAL_SECONDS = 15 * 60;
const CALENDAR_END = 'END:VCALENDAR';

/** The feed is stored by the owner's calendar provider, so it has no notes and no contact details. */
export async function renderCalendarFeed({ database, clock }: ServerContext, token: string): Promise<string> {
  const business = await database
    .selectFrom('calendarFeeds')
    .innerJoin('businesses', 'businesses.id', 'businessId')
    .select(['id', 'name'])
    .where('token', '=', token)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No calendar feed has this token'));

  const now = clock.getCurrentTime();
  const today = toLocalDate(now);
  const dateRange = { from: addDays(today, -PAST_DAY_COUNT), to: addDays(today, FUTURE_DAY_COUNT) };
  const rows = await listPeriodAppointments(database, business.id, dateRange);
  const hasTeam = (await listActiveStaffMembers(database, business.id)).length > 1;

  const calendar = new ICalCalendar({
    prodId: { company: PRODUCT_NAME, product: PRODUCT_NAME },
    name: business.name.replace(/\s+/g, ' '),
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  // `calendar.toString()` would block the event loop on thousands of events, so they are rendered separately.
  const events = await mapInBatches(
    rows.filter(({ appointment: { status } }) => status === 'confirmed' || status === 'completed'),
    ({ appointment: { id, start, end, clientName }, serviceNames, staffName }) => {
      const summary = [clientName, serviceNames, hasTeam && staffName].filter(Boolean).join(' – ');
      const event = new ICalEvent({ id, summary, stamp: now, start: new Date(start), end: new Date(end) }, calendar);
      return foldLines(event.toString());
    },
  );
  return `${calendar.toString().slice(0, -CALENDAR_END.length)}${events.join('')}${CALENDAR_END}\r\n`;
}
