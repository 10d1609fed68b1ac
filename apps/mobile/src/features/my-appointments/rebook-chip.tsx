import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { getRebookHref } from '@salon/booking/hrefs';
import { Chip } from '@salon/ui/components/chip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getBusinessHref } from '../links/get-business-href';
import { useDescribeServices } from './use-describe-services';

export function RebookChip({ booking: { appointment, business } }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const describeServices = useDescribeServices();
  const services = describeServices(appointment);

  return (
    <Chip
      label={t`Rebook`}
      aria-label={t`Rebook ${services}`}
      onPress={() => router.push(getRebookHref(getBusinessHref(business), appointment))}
    />
  );
}
