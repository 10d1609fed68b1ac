import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { CancelConfirmation } from '@salon/booking/appointment/cancel-confirmation';
import { Chip } from '@salon/ui/components/chip';
import { Row } from '@salon/ui/components/layout';
import { spacing } from '@salon/ui/theme/metrics';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RebookChip } from './rebook-chip';
import { useDescribeServices } from './use-describe-services';

/** Give it the status as its key, so that a payment closes an open confirmation: cancelling then has another effect. */
export function UpcomingActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const describeServices = useDescribeServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const services = describeServices(booking.appointment);

  return (
    <>
      <Row gap="sm" canWrap>
        <RebookChip booking={booking} style={styles.chip} />
        {booking.appointment.canCancel && (
          <Chip
            label={t`Cancel`}
            aria-label={t`Cancel ${services}`}
            style={styles.chip}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      {isConfirming && <CancelConfirmation booking={booking} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.sm } });
