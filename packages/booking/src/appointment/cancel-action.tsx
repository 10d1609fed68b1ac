import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { Button } from '@salon/ui/components/button';
import { useState, type ReactNode } from 'react';
import { CancelConfirmation } from './cancel-confirmation';

export function CancelAction({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  const { canCancel, status } = booking.appointment;
  if (!canCancel) return null;

  return (
    <>
      <Button
        variant="plain"
        label={status === 'pending_payment' ? t`Release this time` : t`Cancel appointment`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CancelConfirmation booking={booking} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
