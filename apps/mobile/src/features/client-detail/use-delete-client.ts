import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Client, ClientHistory } from '@salon/api/routes/clients';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import { sumBy } from '@salon/domain/sum-by';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { closeScreen } from '../../components/close-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreClient } from '../clients/client-queries';
import { listUpcomingAppointments } from './history-events';

/** Returns a function that asks, deletes and closes the screen. It needs a connection, because it can start refunds. */
export function useDeleteClient({ id, name }: Client): () => Promise<void> {
  const { t } = useLingui();
  const api = useApi();
  const { getCurrentTime } = useDependencies();
  const { formatPrice } = useFormatters();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();
  const storeClient = useStoreClient();

  function describeEffects(history: ClientHistory, now: Date): string {
    const appointments = listUpcomingAppointments(history, now);
    const appointmentCount = appointments.length;
    const settlements = appointments.map((appointment) =>
      calculateCancellationSettlement(appointment, 'by_salon', now),
    );
    const refundCents = sumBy(settlements, (settlement) => settlement.refundCents);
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

  return async () => {
    await writeQueue.waitUntilDrained();
    const history = await api.request('GET /api/clients/:id/history', { params: { id } });
    const isConfirmed = await askConfirmation({
      title: t`Delete ${name}?`,
      message: describeEffects(history, getCurrentTime()),
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await api.request('DELETE /api/clients/:id', { params: { id } });
    closeScreen();
    storeClient(id, null);
    showSuccess(t`${name} has been deleted`);
  };
}
