import type { AppointmentStatus } from '@salon/domain/appointment-status';
import type { Locale } from '@salon/domain/locale';
import { PRODUCT_NAME } from '@salon/domain/product';
import { formatServiceNames } from '@salon/domain/service-names';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { ServerConfig } from '../../config';
import { getManagementUrl } from '../../public-urls';

const EVENT_STATUSES: Record<AppointmentStatus, ICalEventStatus> = {
  pending_payment: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  no_show: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

export interface CalendarFile {
  filename: string;
  contentType: string;
  content: string;
}

interface CalendarAppointment {
  id: string;
  managementToken: string;
  status: AppointmentStatus;
  calendarSequence: number;
  startAt: Date | string;
  endAt: Date | string;
  updatedAt: Date | string;
  services: { name: string }[];
  business: { name: string; addressText: string };
}

/** Creates the client's iCalendar file. An event in a later file has the same UID and a higher SEQUENCE. */
export function createCalendarFile(
  config: ServerConfig,
  appointments: CalendarAppointment[],
  locale: Locale,
): CalendarFile {
  const calendar = new ICalCalendar({
    prodId: { company: PRODUCT_NAME, product: PRODUCT_NAME },
    method: ICalCalendarMethod.PUBLISH,
  });
  for (const { services, business, ...appointment } of appointments) {
    const managementUrl = getManagementUrl(config, appointment.managementToken);
    calendar.createEvent({
      id: appointment.id,
      sequence: appointment.calendarSequence,
      stamp: new Date(appointment.updatedAt),
      status: EVENT_STATUSES[appointment.status],
      start: new Date(appointment.startAt),
      end: new Date(appointment.endAt),
      summary: `${formatServiceNames(services)} – ${business.name}`,
      location: business.addressText,
      // Google Calendar does not show the URL property.
      description: managementUrl,
      url: managementUrl,
    });
  }

  return {
    filename: locale === 'en' ? 'appointment.ics' : 'afspraak.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
