import type { Job } from '../../jobs/job';

export const endSubscriptionJob: Job<{ customerId: string }> = {
  name: 'end-subscription',
  // With the queue's backoff this lasts about four days. No reconciliation follows, because the business is deleted.
  maxAttempts: 25,
  run: ({ billingProvider }, { customerId }) => billingProvider.endSubscription(customerId),
};
