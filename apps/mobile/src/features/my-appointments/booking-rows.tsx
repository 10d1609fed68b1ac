import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { DateTile } from '@salon/booking/components/date-tile';
import { getRebookHref } from '@salon/booking/hrefs';
import { getDatePart } from '@salon/domain/wall-clock';
import { Chip } from '@salon/ui/components/chip';
import { Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getBusinessHref } from '../links/get-business-href';
import { useDescribeServices } from './use-describe-services';
import { useOpenBooking } from './use-open-booking';

export function UpcomingBookingRow({ booking }: { booking: Booking }): ReactNode {
  const { formatDateTime } = useFormatters();
  const describeServices = useDescribeServices();
  const openBooking = useOpenBooking(booking);
  const { appointment, business } = booking;

  return (
    <ListRow
      leading={<DateTile date={getDatePart(appointment.start)} />}
      title={describeServices(appointment)}
      subtitle={`${formatDateTime(appointment.start)}\n${business.name}`}
      onPress={openBooking}
    >
      {appointment.status === 'pending_payment' && <StatusBadge status={appointment.status} />}
    </ListRow>
  );
}

export function PastBookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  const describeServices = useDescribeServices();
  const openBooking = useOpenBooking(booking);
  const { appointment, business } = booking;
  const { status } = appointment;
  const services = describeServices(appointment);

  return (
    <Row gap="md">
      <ListRow
        title={services}
        subtitle={`${formatDateWithYear(getDatePart(appointment.start))} · ${business.name}`}
        trailing={false}
        onPress={openBooking}
        style={styles.pastRow}
      >
        {(status === 'cancelled' || status === 'no_show') && <StatusBadge status={status} />}
      </ListRow>
      <Chip
        label={t`Rebook`}
        aria-label={t`Rebook ${services}`}
        onPress={() => router.push(getRebookHref(getBusinessHref(business), appointment))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pastRow: { flex: 1, paddingHorizontal: 0 } });
