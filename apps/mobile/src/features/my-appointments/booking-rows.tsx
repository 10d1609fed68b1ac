import type { Booking } from '@salon/api/routes/bookings';
import { DateTile } from '@salon/booking/components/date-tile';
import { getDatePart } from '@salon/domain/wall-clock';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RebookChip } from './rebook-chip';
import { UpcomingActions } from './upcoming-actions';
import { useDescribeServices } from './use-describe-services';
import { useOpenBooking } from './use-open-booking';

export function UpcomingBookingRow({ booking }: { booking: Booking }): ReactNode {
  const { formatDateTime } = useFormatters();
  const describeServices = useDescribeServices();
  const openBooking = useOpenBooking(booking);
  const { appointment, business } = booking;

  return (
    <Column>
      <ListRow
        leading={<DateTile date={getDatePart(appointment.start)} />}
        title={describeServices(appointment)}
        subtitle={`${formatDateTime(appointment.start)}\n${business.name}`}
        onPress={openBooking}
      >
        {appointment.status === 'pending_payment' && <StatusBadge status={appointment.status} />}
      </ListRow>
      <Column style={styles.actions}>
        <UpcomingActions key={appointment.status} booking={booking} />
      </Column>
    </Column>
  );
}

export function PastBookingRow({ booking }: { booking: Booking }): ReactNode {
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
        subtitle={`${formatDateWithYear(getDatePart(appointment.start))}\n${business.name}`}
        trailing={false}
        onPress={openBooking}
        style={styles.pastRow}
      >
        {(status === 'cancelled' || status === 'no_show') && <StatusBadge status={status} />}
      </ListRow>
      <RebookChip booking={booking} style={styles.pastChip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  pastRow: { flex: 1, paddingHorizontal: 0 },
  pastChip: { maxWidth: '35%' },
});
