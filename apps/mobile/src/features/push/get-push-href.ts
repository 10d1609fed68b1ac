import type { PushData } from '@salon/api/push-data';
import { getAppointmentHref, getWaitlistPickTimeHref } from '@salon/booking/hrefs';
import { getBusinessHref } from '../links/get-business-href';

export function getPushHref(data: PushData): string {
  switch (data.screen) {
    case 'appointment_detail':
      return `/appointments/${data.appointmentId}`;
    case 'booking':
      return getAppointmentHref(data.managementToken);
    case 'my_appointments':
      return '/my-appointments';
    case 'pick_time':
      return getWaitlistPickTimeHref(getBusinessHref(data), data);
  }
}
