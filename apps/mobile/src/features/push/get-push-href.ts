import type { PushData } from '@salon/api/push-data';
import { getAppointmentHref, getStepHref } from '@salon/booking/hrefs';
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
      return getStepHref(getBusinessHref(data), 'time', {
        serviceIds: data.serviceIds.join(','),
        staffId: data.staffId ?? undefined,
        date: data.date,
      });
  }
}
