import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useBookingContext } from '../booking-provider';
import type { StepParams } from '../hrefs';

/** Moves `rebookingToken` from the URL to memory, so that a shared link gives no access to the earlier appointment. */
export function useRebookingParam(slug: string): void {
  const { rebookingToken } = useLocalSearchParams<StepParams>();
  const { api, setDraft, setPreviousBooking } = useBookingContext();

  useEffect(() => {
    if (!rebookingToken) return;
    setPreviousBooking({ slug, managementToken: rebookingToken });
    router.setParams({ rebookingToken: undefined });
    api.request('GET /api/public/bookings/:managementToken', { params: { managementToken: rebookingToken } }).then(
      ({ appointment: { attendeeName } }) => setDraft((draft) => ({ ...draft, attendeeName })),
      // Confirm then asks for all details.
      () => setPreviousBooking(null),
    );
  }, [api, slug, rebookingToken, setDraft, setPreviousBooking]);
}
