import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { hostedPageSchema } from '../schemas/hosted-page';

const payoutAccountSchema = type({
  /** `incomplete` waits for details from the owner, and `in_review` waits for the provider. */
  status: "'not_connected' | 'incomplete' | 'in_review' | 'ready'",
  /** Where the owner sees the balance and the payouts. `null` while not connected. */
  dashboardUrl: 'string | null',
});

export type PayoutAccount = typeof payoutAccountSchema.infer;

export const payoutRoutes = {
  'GET /api/payout-account': { access: 'owner', response: payoutAccountSchema },
  /** Starts or resumes the onboarding. Its last page links to `PAYMENTS_APP_URL`. */
  'POST /api/payout-account/connect': { access: 'owner', response: hostedPageSchema },
  /** Asks the provider for the status. The app calls this when the browser closes. */
  'POST /api/payout-account/refresh': { access: 'owner', response: payoutAccountSchema },
} satisfies RouteDefinitions;
