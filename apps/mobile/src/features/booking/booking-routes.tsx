// The booking page takes the slug from its host name, and the app from the path.
import { BusinessScreen } from '@salon/booking/business/business-screen';
import { ConfirmForm } from '@salon/booking/confirm/confirm-form';
import { ConfirmScreen } from '@salon/booking/confirm/confirm-screen';
import { PickTimeScreen } from '@salon/booking/pick-time/pick-time-screen';
import { JoinWaitlistScreen } from '@salon/booking/waitlist/join-waitlist-screen';
import { WaitlistForm } from '@salon/booking/waitlist/waitlist-form';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

export function BusinessRoute(): ReactNode {
  return <BusinessScreen slug={useSlug()} />;
}

export function PickTimeRoute(): ReactNode {
  return <PickTimeScreen slug={useSlug()} />;
}

export function ConfirmRoute(): ReactNode {
  return <ConfirmScreen slug={useSlug()} Form={ConfirmForm} />;
}

export function JoinWaitlistRoute(): ReactNode {
  return <JoinWaitlistScreen slug={useSlug()} Form={WaitlistForm} />;
}

function useSlug(): string {
  return useLocalSearchParams<{ slug: string }>().slug;
}
