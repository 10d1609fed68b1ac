import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { getTimePart } from '@salon/domain/wall-clock';
import { Card } from '@salon/ui/components/card';
import { Row } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RefundControls } from './refund-controls';

export function PaymentSection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const { status, services, holdExpiresAt } = appointment;

  const paymentLines = [
    { label: t`Paid online`, cents: appointment.paidCents },
    { label: t`Deposit kept`, cents: appointment.keptCents },
    { label: t`Refund pending`, cents: appointment.pendingRefundCents },
    { label: t`Refunded`, cents: appointment.refundedCents },
  ].filter(({ cents }) => cents > 0);

  return (
    <Card gap="sm">
      {services.length > 1 &&
        services.map((service, index) => (
          <AmountLine key={index} label={service.name} amount={describeTotalPrice([service])} />
        ))}
      <AmountLine label={t`Total`} amount={describeTotalPrice(services)} isEmphasized />
      {paymentLines.map(({ label, cents }) => (
        <AmountLine key={label} label={label} amount={formatPrice(cents)} />
      ))}
      {status === 'pending_payment' && holdExpiresAt && <HoldNotice time={getTimePart(holdExpiresAt)} />}
      <RefundControls appointment={appointment} />
    </Card>
  );
}

export function DueAmount({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const describeTotalPrice = useDescribeTotalPrice();
  const { status, services, dueCents } = appointment;
  const isSettled = status === 'completed' && dueCents > 0;
  if (status !== 'confirmed' && !isSettled) return null;

  const isFromPrice = services.some((service) => service.isFromPrice);
  const amount = describeTotalPrice([{ priceCents: dueCents, isFromPrice }]);
  const label = isSettled ? t`Settled at the salon` : t`Due at the salon`;
  return <AmountLine label={label} amount={amount} isEmphasized />;
}

function HoldNotice({ time }: { time: string }): ReactNode {
  const { t } = useLingui();
  return <Notice tone="warning" message={t`Not paid yet. Without a payment, this time is released at ${time}.`} />;
}

interface AmountLineProps {
  label: string;
  amount: string;
  isEmphasized?: boolean;
}

function AmountLine({ label, amount, isEmphasized }: AmountLineProps): ReactNode {
  const textProps = { variant: isEmphasized ? 'body' : 'detail', isStrong: isEmphasized } as const;
  return (
    <Row accessible aria-label={`${label}: ${amount}`} gap="md" align="flex-start">
      <Text {...textProps} color={isEmphasized ? 'text' : 'textMuted'} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps} isNumeric>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
