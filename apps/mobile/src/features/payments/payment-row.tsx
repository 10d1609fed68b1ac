import { useLingui } from '@lingui/react/macro';
import type { Payment } from '@salon/api/routes/payments';
import { joinServiceNames } from '@salon/domain/service-names';
import { Badge } from '@salon/ui/components/badge';
import { Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listPaymentBadges } from './payment-badges';

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatDateTime, formatPrice } = useFormatters();
  const { appointmentId, appointmentStart, clientName, serviceNames, paidCents } = payment;
  const details = [joinServiceNames(serviceNames), appointmentStart && formatDateTime(appointmentStart)];
  const isRefunded = payment.paymentStatus === 'refunded';

  return (
    <ListRow
      title={clientName ?? t`Deleted client`}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        <Text
          isStrong
          isNumeric
          color={isRefunded ? 'textMuted' : 'text'}
          style={[styles.amount, isRefunded && styles.refundedAmount]}
        >
          {formatPrice(paidCents)}
        </Text>
      }
      onPress={appointmentId ? () => router.push(`/appointments/${appointmentId}`) : undefined}
      style={{ backgroundColor: colors.surface }}
    >
      <Row gap="xs" canWrap style={styles.badges}>
        {listPaymentBadges(payment).map(({ label, tone, amountCents }) => (
          <Badge
            key={label.id}
            tone={tone}
            label={amountCents === paidCents ? t(label) : `${t(label)} ${formatPrice(amountCents)}`}
          />
        ))}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'flex-start' },
  refundedAmount: { textDecorationLine: 'line-through' },
  badges: { marginTop: spacing.xs },
});
