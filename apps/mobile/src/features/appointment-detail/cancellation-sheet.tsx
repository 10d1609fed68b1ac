import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Notice } from '@salon/ui/components/notice';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet';
import { SelectableRow } from '../../components/selectable-row';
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
    { value: 'by_salon', label: t`The salon cancels` },
    { value: 'by_client', label: t`The client cancels` },
  ] as const;
  const scopeOptions = [
    { value: 'single', label: t`Only this one` },
    { value: 'following', label: t`This and the following` },
  ] as const;

  return (
    <BottomSheet title={t`Who cancels?`} onClose={onClose}>
      <ListCard>
        {reasonOptions.map(({ value, label }) => (
          <SelectableRow
            key={value}
            role="radio"
            title={label}
            subtitle={describeSettlement(calculateCancellationSettlement(appointment, value, now))}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ListCard>
      {appointment.series && (
        <ChoiceGroup label={t`Which appointments`} options={scopeOptions} value={scope} onChange={setScope} />
      )}
      {cancellation.error && <Notice tone="danger" message={t(getErrorMessage(cancellation.error))} />}
      <Button
        variant="destructive"
        label={t`Cancel appointment`}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </BottomSheet>
  );
}
