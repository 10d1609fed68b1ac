import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import { Button } from '@salon/ui/components/button';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet';
import { RadioList } from '../../components/radio-list';
import { useCurrentTime } from '../../components/use-current-time';
import { useAppointmentWrites, type Cancellation } from './use-appointment-writes';
import { useDescribeSettlement } from './use-describe-settlement';

interface CancellationSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

export function CancellationSheet({ appointment, onClose }: CancellationSheetProps): ReactNode {
  const { t } = useLingui();
  const now = useCurrentTime();
  const describeSettlement = useDescribeSettlement();
  const { cancelAppointment } = useAppointmentWrites(appointment);
  const [reason, setReason] = useState<Cancellation['reason']>('by_salon');
  const [scope, setScope] = useState<Cancellation['scope']>('single');
  const cancellation = useMutation({
    mutationFn: () => cancelAppointment({ reason, scope }, calculateCancellationSettlement(appointment, reason, now)),
    onSuccess: onClose,
  });

  const reasonOptions = [
    {
      value: 'by_salon',
      label: t`The salon cancels`,
      description: describeSettlement(calculateCancellationSettlement(appointment, 'by_salon', now)),
    },
    {
      value: 'by_client',
      label: t`The client cancels`,
      description: describeSettlement(calculateCancellationSettlement(appointment, 'by_client', now)),
    },
  ] as const;
  const scopeOptions = [
    { value: 'single', label: t`Only this one` },
    { value: 'following', label: t`This and the following` },
  ] as const;

  return (
    <BottomSheet title={t`Who is cancelling?`} onClose={onClose}>
      <RadioList options={reasonOptions} value={reason} onChange={setReason} />
      {appointment.series && (
        <ChoiceGroup label={t`Which appointments`} options={scopeOptions} value={scope} onChange={setScope} />
      )}
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="destructive"
        label={t`Cancel appointment`}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </BottomSheet>
  );
}
