import { deleteExpiredRecordsJob } from './jobs/delete-expired-records';
import type { JobRegistry } from './jobs/worker';

export const jobRegistry: JobRegistry = {
  queuedJobs: [],
  scheduledJobs: [deleteExpiredRecordsJob],
};
