import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { calculateOwnerRefundSettlement } from '@salon/domain/settlement';
import { Button } from '@salon/ui/components/button';
import { Chip } from '@salon/ui/components/chip';
import { Notice } from '@salon/ui/components/notice';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { useAppointmentWrites } from './use-appointment-writes';

/** Offers to retry a failed refund, or else to refund what the salon has retained. */
export function RefundControls({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const { runAction, isRunning } = useActionRunner();
  const { refundPayment } = useAppointmentWrites(appointment);
  const askConfirmation = useConfirmation();
  const settlement = calculateOwnerRefundSettlement(appointment);
  const refund = formatPrice(settlement.refundCents);

  async function confirmAndRefund(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Refund ${refund}?`,
      message: t`The money goes back to the client's bank account. This can't be undone.`,
      confirmLabel: t`Refund ${refund}`,
      isDestructive: true,
    });
    if (isConfirmed) await refundPayment(settlement);
  }

  if (settlement.refundCents === 0) return null;
  if (appointment.refundStatus === 'failed') {
    return (
      <Notice tone="danger" message={t`The refund of ${refund} failed. The client hasn't received it.`}>
        <Chip label={t`Retry refund`} disabled={isRunning} onPress={() => runAction(() => refundPayment(settlement))} />
      </Notice>
    );
  }
  return (
    <Button
      variant="plain"
      label={t`Refund ${refund}`}
      isLoading={isRunning}
      onPress={() => runAction(confirmAndRefund)}
    />
  );
}
