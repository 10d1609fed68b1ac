import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { Client } from '@salon/api/routes/clients';
import { isUpcoming } from '@salon/domain/appointment-status';
import { calculateSalonRefundCents } from '@salon/domain/settlement';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useQueryClient } from '@tanstack/react-query';
import { closeScreen } from '../../components/close-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { getVisibleData } from '../../offline/read-cache';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreClient } from '../clients/client-queries';

/** Returns a function that asks, deletes and closes the screen. The deletion is queued unless it starts a refund. */
export function useDeleteClient({ id, name }: Client): () => Promise<void> {
  const { t } = useLingui();
  const api = useApi();
  const { getCurrentTime } = useDependencies();
  const { formatPrice } = useFormatters();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const queryClient = useQueryClient();
  const enqueueWrite = useEnqueueWrite();
  const writeQueue = useWriteQueue();
  const storeClient = useStoreClient();

  function describeEffects(appointmentCount: number, refundCents: number): string {
    const refund = formatPrice(refundCents);

    const cancellationText = t({
      message: plural(appointmentCount, {
        one: '# upcoming appointment will be cancelled.',
        other: '# upcoming appointments will be cancelled.',
      }),
    });
    const effects = [];
    if (appointmentCount > 0) effects.push(cancellationText);
    if (refundCents > 0) effects.push(t`The client gets ${refund} back.`);
    effects.push(t`Past appointments stay in your calendar, without personal details. This can't be undone.`);
    return effects.join(' ');
  }

  async function deleteClient(appointments: Appointment[], refundCents: number): Promise<void> {
    const routeKey = 'DELETE /api/clients/:id';
    // The cache can lack an appointment or a payment, so the server checks what the owner has confirmed.
    const body = {
      cancellableAppointmentIds: appointments.map((appointment) => appointment.id),
      maxRefundCents: refundCents,
    };
    const request = { routeKey, params: { id }, body } as const;
    if (refundCents === 0) return enqueueWrite(request);

    await writeQueue.waitUntilDrained();
    await api.request(routeKey, request);
    await writeQueue.removeWritesSupersededBy(request);
    storeClient(id, null);
  }

  return async () => {
    const now = getCurrentTime();
    const { appointments } = getVisibleData(queryClient, writeQueue.getState().pendingWrites);
    const upcomingAppointments = appointments.filter(
      (appointment) => appointment.clientId === id && isUpcoming(appointment, now),
    );
    const refundCents = calculateSalonRefundCents(upcomingAppointments, now);
    const isConfirmed = await askConfirmation({
      title: t`Delete ${name}?`,
      message: describeEffects(upcomingAppointments.length, refundCents),
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteClient(upcomingAppointments, refundCents);
    closeScreen();
    showSuccess(t`${name} has been deleted`);
  };
}
