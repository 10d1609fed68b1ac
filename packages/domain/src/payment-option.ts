import { MIN_PAYMENT_CENTS } from './deposit';

/** With `deposit`, an appointment that has no deposit is paid at the salon. */
export const PAYMENT_OPTIONS = ['deposit', 'full'] as const;
export type PaymentOption = (typeof PAYMENT_OPTIONS)[number];

/** How long an unpaid booking holds its slot. */
export const PAYMENT_HOLD_MINUTES = 15;

interface BookingPrice {
  priceCents: number;
  depositCents: number;
}

/** Returns what the client pays online at booking. */
export function calculateCheckoutCents({ priceCents, depositCents }: BookingPrice, option: PaymentOption): number {
  return option === 'full' ? priceCents : depositCents;
}

export function canPayOnline(amountCents: number, payoutReady: boolean): boolean {
  return payoutReady && amountCents >= MIN_PAYMENT_CENTS;
}

/** Lists the options to offer. `full` is left out when it equals the deposit. */
export function listPaymentOptions({ priceCents, depositCents }: BookingPrice, payoutReady: boolean): PaymentOption[] {
  return priceCents > depositCents && canPayOnline(priceCents, payoutReady) ? ['deposit', 'full'] : ['deposit'];
}
