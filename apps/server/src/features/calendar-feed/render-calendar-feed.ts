import { ApiError } from '@salon/api/errors';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { PRODUCT_NAME } from '@salon/domain/product';
import { foldLines, ICalCalendar, ICalEvent } from 'ical-generator';
import { mapInBatches } from '../../batches';
import type { ServerContext } from '../../context';
import { readAppointmentBatches, type ExportedAppointment } from '../exports/read-appointment-batches';
import { listActiveStaffMembers } from '../staff/read-staff-members';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 366;
const REFRESH_INTERVAL_SECONDS = 15 * 60;
const MAX_LINE_BYTES = 75;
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
  const hasTeam = (await listActiveStaffMembers(database, business.id)).length > 1;

  const calendar = new ICalCalendar({
    prodId: { company: PRODUCT_NAME, product: PRODUCT_NAME },
    name: business.name.replace(/\s+/g, ' '),
    ttl: REFRESH_INTERVAL_SECONDS,
  });

  function renderEvent({ appointment, serviceNames, staffName }: ExportedAppointment): string {
    const { id, start, end, clientName } = appointment;
    const summary = [clientName, serviceNames, hasTeam && staffName].filter(Boolean).join(' – ');
    const event = new ICalEvent({ id, summary, stamp: now, start: new Date(start), end: new Date(end) }, calendar);
    return foldLongLines(event.toString());
  }

  // `calendar.toString()` would block the event loop on thousands of events, so they are rendered separately.
  let content = calendar.toString().slice(0, -CALENDAR_END.length);
  for await (const rows of readAppointmentBatches(database, business.id, dateRange)) {
    const listedRows = rows.filter(({ appointment: { status } }) => status === 'confirmed' || status === 'completed');
    const events = await mapInBatches(listedRows, renderEvent);
    content += events.join('');
  }
  return `${content}${CALENDAR_END}\r\n`;
}

/** `foldLines` encodes each character separately, which is too slow to apply to every line. */
function foldLongLines(text: string): string {
  return text
    .split('\r\n')
    .map((line) => (Buffer.byteLength(line) > MAX_LINE_BYTES ? foldLines(line) : line))
    .join('\r\n');
}
