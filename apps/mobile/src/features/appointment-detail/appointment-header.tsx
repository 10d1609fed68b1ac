import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { CancellationReason } from '@salon/domain/appointment-status';
import { capitalizeText, formatTimeRange } from '@salon/domain/formatters';
import { formatServiceNames } from '@salon/domain/service-names';
import { getDatePart } from '@salon/domain/wall-clock';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDescribeInterval } from '../appointments/use-describe-interval';
import { useDescribeClient } from '../schedule/use-describe-client';
import { useStaff } from '../staff/staff-queries';

const CANCELLATION_MESSAGES: Record<CancellationReason, MessageDescriptor> = {
  by_salon: msg`Cancelled by the salon`,
  by_client: msg`Cancelled by the client`,
  hold_expired: msg`Cancelled: not paid in time`,
  checkout_failed: msg`Cancelled: the payment failed`,
};

export function AppointmentHeader({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatLongDate } = useFormatters();
  const { status, cancellationReason, start, services } = appointment;
  const { tone, icon, label } = STATUS_APPEARANCE[status];
  const { foreground, fill } = TONES[tone];
  const year = start.slice(0, 4);

  return (
    <Column gap="sm" style={[styles.header, { backgroundColor: colors[fill], borderLeftColor: colors[foreground] }]}>
      <Row gap="xs">
        <Icon icon={icon} color={foreground} size={16} />
        <Text variant="detail" color={foreground} isStrong aria-live="polite" style={styles.status}>
          {t(cancellationReason ? CANCELLATION_MESSAGES[cancellationReason] : label)}
        </Text>
      </Row>
      <Column>
        <Text variant="title" isNumeric headingLevel={1}>
          {formatTimeRange(appointment)}
        </Text>
        <Text>{`${capitalizeText(formatLongDate(getDatePart(start)))} ${year}`}</Text>
      </Column>
      <Column>
        <Text isStrong>{formatServiceNames(services)}</Text>
        <BookingDetails appointment={appointment} />
      </Column>
    </Column>
  );
}

function BookingDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const { data: staff = [] } = useStaff();
  const describeClient = useDescribeClient();
  const describeInterval = useDescribeInterval();
  const { clientId, staffId, series, source } = appointment;
  const staffName = staff.find(({ id }) => id === staffId)?.name;
  const hasOtherStaff = staff.some(({ id, active }) => active && id !== staffId);

  const details = [];
  if (!clientId) details.push(describeClient(appointment));
  if (staffName && hasOtherStaff) details.push(t`With ${staffName}`);
  if (series) details.push(describeInterval(series.intervalWeeks));
  if (source === 'online') details.push(t`Booked online`);
  if (details.length === 0) return null;

  return (
    <Text variant="detail" color="textMuted">
      {details.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, borderLeftWidth: 4, borderRadius: BORDER_RADIUS },
  status: { flexShrink: 1 },
});
