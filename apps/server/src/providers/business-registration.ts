import type { Locale } from '@salon/domain/locale';

/** What a provider needs to open an account for a business. */
export interface BusinessRegistration {
  idempotencyKey: string;
  businessId: string;
  name: string;
  email: string;
  locale: Locale;
}
