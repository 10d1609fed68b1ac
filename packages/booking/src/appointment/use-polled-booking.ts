import type { Booking } from '@salon/api/routes/bookings';
import { SECOND_MS } from '@salon/domain/duration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBookingContext } from '../booking-provider';
import { getBookingQueryOptions } from '../queries';
import { canReceiveLatePayment } from './late-payment';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 60 * SECOND_MS;

interface PolledBooking {
  query: UseQueryResult<Booking>;
  hasPollingTimedOut: boolean;
  restartPolling: () => void;
}

/** Reads a booking, and polls it while it awaits payment, because the provider's event can arrive after the client. */
export function usePolledBooking(managementToken: string): PolledBooking {
  const { api } = useBookingContext();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [timedOutAttemptNumber, setTimedOutAttemptNumber] = useState(0);
  const hasPollingTimedOut = timedOutAttemptNumber === attemptNumber;

  const query = useQuery({
    ...getBookingQueryOptions(api, managementToken),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) =>
      state.data && isAwaitingPayment(state.data) && !hasPollingTimedOut ? POLL_INTERVAL_MS : false,
  });

  useEffect(() => {
    const timer = setTimeout(() => setTimedOutAttemptNumber(attemptNumber), POLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attemptNumber]);

  function restartPolling(): void {
    setAttemptNumber((previousNumber) => previousNumber + 1);
    void query.refetch();
  }

  return { query, hasPollingTimedOut, restartPolling };
}

function isAwaitingPayment({ appointment }: Booking): boolean {
  return appointment.status === 'pending_payment' || canReceiveLatePayment(appointment);
}
