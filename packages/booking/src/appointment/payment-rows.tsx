import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { Notice } from '@salon/ui/components/notice';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { ValueRow } from '../components/value-row';

export function PaymentRows({ appointment }: Pick<Booking, 'appointment'>): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const { status, services, dueCents, failedRefundCents } = appointment;
  const isFromPrice = services.some((service) => service.isFromPrice);
  const amounts = [
    { label: t`Paid online`, cents: appointment.paidCents },
    { label: t`Deposit kept by the salon`, cents: appointment.keptCents },
    { label: t`Refund on its way`, cents: appointment.pendingRefundCents },
    { label: t`Refunded`, cents: appointment.refundedCents },
  ];

  return (
    <>
      {amounts.map(
        ({ label, cents }) => cents > 0 && <ValueRow key={label} label={label} value={formatPrice(cents)} />,
      )}
      {status === 'confirmed' && dueCents > 0 && (
        <ValueRow
          label={t`To pay at the salon`}
          value={describeTotalPrice([{ priceCents: dueCents, isFromPrice }])}
          isStrong
        />
      )}
      {failedRefundCents > 0 && (
        <Notice
          tone="warning"
          message={t`Your refund of ${{ amount: formatPrice(failedRefundCents) }} didn't go through. The salon has been told and can send it again.`}
        />
      )}
    </>
  );
}
