import { useLingui } from '@lingui/react/macro';
import type { AppointmentSeries } from '@salon/api/routes/appointment-series';
import type { Service } from '@salon/api/routes/services';
import { selectByIds } from '@salon/domain/select-by-ids';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { KEEP_FORM_OPEN } from '../../components/form-screen';
import { useToasts } from '../../components/use-toasts';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useIdempotencyKey } from '../../session/use-idempotency-key';
import { useConfirmBookingWarnings } from '../appointments/use-confirm-booking-warnings';
import { useStoreAppointment } from '../schedule/calendar-queries';
import type { AppointmentFormValues } from './appointment-form-schema';
import { describeBookedSeries } from './describe-booked-series';

/** Returns the form's submit action. After `onDatesSkipped`, the screen stays open so that it can list the dates. */
export function useSubmitAppointment(
  services: Service[],
  onDatesSkipped: (series: AppointmentSeries) => void,
): (values: AppointmentFormValues) => Promise<unknown> {
  const { t } = useLingui();
  const api = useApi();
  const idempotencyKey = useIdempotencyKey();
  const { formatDateTime } = useFormatters();
  const { showSuccess } = useToasts();
  const writeQueue = useWriteQueue();
  const confirmBookingWarnings = useConfirmBookingWarnings();
  const storeAppointment = useStoreAppointment();

  return async ({ recurrence, ...newAppointment }) => {
    await writeQueue.waitUntilDrained();
    const proposal = { ...newAppointment, services: selectByIds(services, newAppointment.serviceIds) };
    const isConfirmed = await confirmBookingWarnings(proposal, t`Book anyway`);
    if (!isConfirmed) return KEEP_FORM_OPEN;

    if (recurrence) {
      const body = { ...newAppointment, ...recurrence };
      const series = await api.request('POST /api/appointment-series', { body, idempotencyKey });
      for (const appointment of series.appointments) storeAppointment(appointment);
      if (series.skippedDates.length > 0) {
        onDatesSkipped(series);
        return KEEP_FORM_OPEN;
      }
      return showSuccess(t(describeBookedSeries(series)));
    }

    storeAppointment(await api.request('POST /api/appointments', { body: newAppointment, idempotencyKey }));
    const dateTime = formatDateTime(newAppointment.start);
    return showSuccess(t`Booked for ${dateTime}`);
  };
}
