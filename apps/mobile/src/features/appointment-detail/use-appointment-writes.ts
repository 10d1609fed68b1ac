import type { Appointment } from '@salon/api/routes/appointments';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import type { Settlement } from '@salon/domain/settlement';
import type { WriteRequest } from '../../offline/queued-write';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreAppointment } from '../schedule/calendar-queries';

export interface Cancellation {
  reason: 'by_salon' | 'by_client';
  scope: 'single' | 'following';
}

type SettlementRequest = Extract<
  WriteRequest,
  { routeKey: `POST /api/appointments/:id/${'no-show' | 'cancel' | 'cancel-following'}` }
>;

interface AppointmentWrites {
  completeAppointment: () => Promise<void>;
  reopenAppointment: () => Promise<void>;
  markNoShow: (settlement: Settlement) => Promise<void>;
  cancelAppointment: (cancellation: Cancellation, settlement: Settlement) => Promise<void>;
  refundPayment: (settlement: Settlement) => Promise<void>;
}

/** Queues each write, unless it starts a refund or takes a slot: only the server can decide those. */
export function useAppointmentWrites({ id, status }: Appointment): AppointmentWrites {
  const api = useApi();
  const enqueueWrite = useEnqueueWrite();
  const writeQueue = useWriteQueue();
  const storeAppointment = useStoreAppointment();
  const params = { id };

  async function writeOnline(sendRequest: () => Promise<Appointment>): Promise<void> {
    await writeQueue.waitUntilDrained();
    storeAppointment(await sendRequest());
  }

  async function writeSettlement(request: SettlementRequest, { refundCents }: Settlement): Promise<void> {
    if (refundCents === 0) return enqueueWrite(request);

    await writeOnline(() => api.request(request.routeKey, request));
    await writeQueue.removeWritesSupersededBy(request);
  }

  return {
    completeAppointment: () => enqueueWrite({ routeKey: 'POST /api/appointments/:id/complete', params }),

    reopenAppointment() {
      const routeKey = 'POST /api/appointments/:id/reopen';
      // A no-show has released its slot, so undoing it claims the slot again.
      if (status === 'no_show') {
        return writeOnline(() => api.request(routeKey, { params, body: { expectedStatus: status } }));
      }
      return enqueueWrite({ routeKey, params, body: {} });
    },

    markNoShow(settlement) {
      const routeKey = 'POST /api/appointments/:id/no-show';
      const body = toExpectedSettlement(settlement);
      return writeSettlement({ routeKey, params, body }, settlement);
    },

    cancelAppointment({ reason, scope }, settlement) {
      const routeKey =
        scope === 'following' ? 'POST /api/appointments/:id/cancel-following' : 'POST /api/appointments/:id/cancel';
      const body = { reason, ...toExpectedSettlement(settlement) };
      return writeSettlement({ routeKey, params, body }, settlement);
    },

    refundPayment(settlement) {
      const body = toExpectedSettlement(settlement);
      return writeOnline(() => api.request('POST /api/appointments/:id/refund', { params, body }));
    },
  };
}

function toExpectedSettlement({ refundCents, keptCents }: Settlement): ExpectedSettlement {
  return { expectedRefundCents: refundCents, expectedKeptCents: keptCents };
}
