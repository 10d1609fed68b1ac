import { expireOverdueHoldsJob } from './features/appointments/expire-overdue-holds';
import { endSubscriptionJob } from './features/billing/end-subscription';
import { reconcileSubscriptionsJob } from './features/billing/sync-subscription';
import { reconcilePaymentsJob } from './features/checkouts/reconcile-payments';
import { expireCheckoutJob } from './features/payments/expire-checkout';
import { syncRefundsJob } from './features/payments/sync-refunds';
import { reconcilePayoutAccountsJob } from './features/payouts/sync-payout-account';
import { deleteExpiredRecordsJob } from './jobs/delete-expired-records';
import { deleteFailedJobsJob, unlockStaleJobsJob } from './jobs/queue-maintenance';
import type { JobRegistry } from './jobs/worker';

export const jobRegistry: JobRegistry = {
  queuedJobs: [endSubscriptionJob, expireCheckoutJob, syncRefundsJob],
  scheduledJobs: [
    unlockStaleJobsJob,
    deleteFailedJobsJob,
    deleteExpiredRecordsJob,
    reconcilePaymentsJob,
    expireOverdueHoldsJob,
    reconcilePayoutAccountsJob,
    reconcileSubscriptionsJob,
  ],
};
