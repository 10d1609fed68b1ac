import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LocalDate } from '@salon/domain/local-date';
import type { DateTimeString } from '@salon/domain/wall-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useCalendarWeek } from '../schedule/calendar-queries';
import { listFinishedAppointments } from './day-actions';
import { FloatingButton } from './floating-button';

export function CompleteDayButton({ date, now }: { date: LocalDate; now: DateTimeString }): ReactNode {
  const { t } = useLingui();
  const askConfirmation = useConfirmation();
  const { showSuccess } = useToasts();
  const { runAction, isRunning } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const { data: calendar } = useCalendarWeek(date);
  const appointmentIds = calendar ? listFinishedAppointments(calendar, date, now).map(({ id }) => id) : [];
  const appointmentCount = appointmentIds.length;
  const label = t`${plural(appointmentCount, { one: 'Complete # appointment', other: 'Complete # appointments' })}`;

  async function confirmAndComplete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: label,
      message: t`Each finished appointment counts as a visit. Mark any no-shows first.`,
      confirmLabel: t`Complete`,
    });
    if (!isConfirmed) return;
    await enqueueWrite({ routeKey: 'POST /api/appointments/complete', body: { appointmentIds } });
    showSuccess(t`${plural(appointmentCount, { one: '# appointment completed', other: '# appointments completed' })}`);
  }

  if (appointmentCount === 0) return null;
  return (
    <FloatingButton
      icon={CheckCheck}
      label={label}
      disabled={isRunning}
      onPress={() => runAction(confirmAndComplete)}
    />
  );
}
