import { ApiError } from '@salon/api/errors';
import type { AppointmentStatus } from '@salon/domain/appointment-status';
import { PRODUCT_NAME } from '@salon/domain/product';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { ServerContext } from '../../context';
import { getManagementUrl } from '../../public-urls';
import { serviceLinesJson } from '../services/service-lines';

const EVENT_STATUSES: Record<AppointmentStatus, ICalEventStatus> = {
  pending_payment: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  no_show: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

interface CalendarFile {
  filename: string;
  contentType: string;
  content: string;
}

/** Creates the client's iCalendar file. A later file has the same UID and a higher SEQUENCE, and replaces this one. */
export async function createCalendarFile(
  { database, config }: ServerContext,
  managementToken: string,
): Promise<CalendarFile> {
  const appointment = await database
    .selectFrom('appointments')
    .innerJoin('businesses', 'businesses.id', 'appointments.businessId')
    .selectAll('appointments')
    .select(['businesses.name as businessName', 'addressText', serviceLinesJson.as('services')])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No appointment has this managementToken'));
  const managementUrl = getManagementUrl(config, managementToken);

  const calendar = new ICalCalendar({
    prodId: { company: PRODUCT_NAME, product: PRODUCT_NAME },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: appointment.id,
    sequence: appointment.calendarSequence,
    stamp: appointment.updatedAt,
    status: EVENT_STATUSES[appointment.status],
    start: appointment.startAt,
    end: appointment.endAt,
    summary: `${appointment.services.map(({ name }) => name).join(' + ')} – ${appointment.businessName}`,
    location: appointment.addressText,
    // Google Calendar does not show the URL property.
    description: managementUrl,
    url: managementUrl,
  });

  return {
    filename: appointment.contactLocale === 'en' ? 'appointment.ics' : 'afspraak.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
