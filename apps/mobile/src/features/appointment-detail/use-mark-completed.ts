import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { getDatePart } from '@salon/domain/wall-clock';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useConfirmation } from '../../components/use-confirmation';
import { useDependencies } from '../../dependencies';
import { useAppointmentWrites } from './use-appointment-writes';

/** Returns a function that completes the appointment. Before the appointment's day, it asks for confirmation. */
export function useMarkCompleted(appointment: Appointment): () => Promise<void> {
  const { t } = useLingui();
  const { getCurrentTime, haptics } = useDependencies();
  const { formatDateTime } = useFormatters();
  const askConfirmation = useConfirmation();
  const { completeAppointment } = useAppointmentWrites(appointment);
  const dateTime = formatDateTime(appointment.start);

  return async () => {
    if (getDatePart(appointment.start) > toLocalDate(getCurrentTime())) {
      const isConfirmed = await askConfirmation({
        title: t`This appointment isn't until ${dateTime}`,
        message: t`If you complete it now, the client gets no reminder and can no longer move or cancel it.`,
        confirmLabel: t`Complete anyway`,
      });
      if (!isConfirmed) return;
    }

    await completeAppointment();
    haptics.signalSuccess();
  };
}
