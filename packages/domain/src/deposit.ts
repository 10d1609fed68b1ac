export const DEPOSIT_TYPES = ['none', 'fixed', 'percent'] as const;

/** The payment provider's smallest charge. */
export const MIN_PAYMENT_CENTS = 50;

export interface DepositTerms {
  priceCents: number;
  depositType: (typeof DEPOSIT_TYPES)[number];
  /** Cents when `depositType` is `fixed`, a percentage when it is `percent`. */
  depositValue: number;
}

export function calculateDepositCents({ priceCents, depositType, depositValue }: DepositTerms): number {
  if (depositType === 'none') return 0;

  const depositCents = depositType === 'fixed' ? depositValue : Math.round((priceCents * depositValue) / 100);
  return Math.min(depositCents, priceCents);
}
