import { processAppointmentEventJob } from './features/appointments/appointment-events';
import { expireOverdueHoldsJob } from './features/appointments/expire-overdue-holds';
import { endSubscriptionJob } from './features/billing/end-subscription';
import { reconcileSubscriptionsJob, syncSubscriptionsJob } from './features/billing/sync-subscription';
import { reconcilePaymentsJob } from './features/checkouts/reconcile-payments';
import { checkPushReceiptsJob } from './features/notifications/check-push-receipts';
import { sendEmailJob } from './features/notifications/send-email';
import { sendPushesJob } from './features/notifications/send-pushes';
import { sendRemindersJob } from './features/notifications/send-reminders';
import { expireCheckoutJob } from './features/payments/expire-checkout';
import { syncRefundsJob } from './features/payments/sync-refunds';
import { reconcilePayoutAccountsJob, syncPayoutAccountsJob } from './features/payouts/sync-payout-account';
import { checkWaitlistsJob } from './features/waitlist/check-waitlists';
import { deleteExpiredRecordsJob } from './jobs/delete-expired-records';
import { deleteFailedJobsJob, unlockStaleJobsJob } from './jobs/queue-maintenance';
import type { JobRegistry } from './jobs/worker';

export const jobRegistry: JobRegistry = {
  queuedJobs: [
    endSubscriptionJob,
    expireCheckoutJob,
    processAppointmentEventJob,
    sendEmailJob,
    sendPushesJob,
    syncPayoutAccountsJob,
    syncRefundsJob,
    syncSubscriptionsJob,
  ],
  scheduledJobs: [
    unlockStaleJobsJob,
    deleteFailedJobsJob,
    deleteExpiredRecordsJob,
    reconcilePaymentsJob,
    expireOverdueHoldsJob,
    reconcilePayoutAccountsJob,
    reconcileSubscriptionsJob,
    sendRemindersJob,
    checkPushReceiptsJob,
    checkWaitlistsJob,
  ],
};
