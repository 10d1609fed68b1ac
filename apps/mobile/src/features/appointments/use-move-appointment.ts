import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreAppointment } from '../schedule/calendar-queries';
import { useConfirmBookingWarnings } from './use-confirm-booking-warnings';

export interface AppointmentSlot {
  /** Without an offset, this is Amsterdam time. */
  start: DateTimeString;
  staffId: string;
}

/** Returns a function that moves an appointment. It resolves to `false` if the owner declines after a warning. */
export function useMoveAppointment(): (appointment: Appointment, slot: AppointmentSlot) => Promise<boolean> {
  const { t } = useLingui();
  const api = useApi();
  const writeQueue = useWriteQueue();
  const confirmBookingWarnings = useConfirmBookingWarnings();
  const storeAppointment = useStoreAppointment();

  return async ({ id, services }, { start, staffId }) => {
    await writeQueue.waitUntilDrained();
    const isConfirmed = await confirmBookingWarnings({ start, staffId, services }, t`Move anyway`);
    if (!isConfirmed) return false;

    const request = { params: { id }, body: { start, staffId } };
    storeAppointment(await api.request('POST /api/appointments/:id/move', request));
    return true;
  };
}
