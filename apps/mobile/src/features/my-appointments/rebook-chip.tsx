import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { getRebookHref } from '@salon/booking/hrefs';
import { Chip } from '@salon/ui/components/chip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getBusinessHref } from '../links/get-business-href';
import { useDescribeServices } from './use-describe-services';

interface RebookChipProps {
  booking: Booking;
  style: StyleProp<ViewStyle>;
}

export function RebookChip({ booking, style }: RebookChipProps): ReactNode {
  const { t } = useLingui();
  const describeServices = useDescribeServices();
  const services = describeServices(booking.appointment);
  if (!booking.business.published) return null;

  return (
    <Chip
      label={t`Rebook`}
      aria-label={t`Rebook ${services}`}
      style={style}
      onPress={() => router.push(getRebookHref(getBusinessHref(booking.business), booking, { isSignedIn: true }))}
    />
  );
}
