import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { calculateNoShowSettlement } from '@salon/domain/settlement';
import { useConfirmation } from '../../components/use-confirmation';
import { useAppointmentWrites } from './use-appointment-writes';
import { useDescribeSettlement } from './use-describe-settlement';

/** Returns a function that states what happens to the money, and marks the no-show if the owner agrees. */
export function useMarkNoShow(appointment: Appointment): () => Promise<void> {
  const { t } = useLingui();
  const askConfirmation = useConfirmation();
  const describeSettlement = useDescribeSettlement();
  const { markNoShow } = useAppointmentWrites(appointment);

  return async () => {
    const settlement = calculateNoShowSettlement(appointment);
    const isConfirmed = await askConfirmation({
      title: t`Didn't the client show up?`,
      message: describeSettlement(settlement),
      confirmLabel: t`Mark no-show`,
      isDestructive: true,
    });
    if (isConfirmed) await markNoShow(settlement);
  };
}
