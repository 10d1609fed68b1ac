import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { formatServiceNames } from '@salon/domain/service-names';

/** Returns a function that gives, for example, `Cut + Colour · with Noor · for Tim`. */
export function useDescribeServices(): (appointment: Booking['appointment']) => string {
  const { t } = useLingui();

  return ({ services, staffName, attendeeName }) => {
    const serviceNames = formatServiceNames(services);
    const parts = [serviceNames, staffName && t`with ${staffName}`, attendeeName && t`for ${attendeeName}`];
    return parts.filter(Boolean).join(' · ');
  };
}
