import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import type { Job } from '../../jobs/job';
import type { EmailMessage } from '../../providers/email-sender';

export const sendEmailJob: Job<EmailMessage> = {
  name: 'send-email',
  // The first attempt and three retries.
  maxAttempts: 4,
  // The default delays would use up the retries in an outage of 30 seconds.
  retryDelaysMs: [10 * SECOND_MS, 2 * MINUTE_MS, HOUR_MS],
  hasPersonalData: true,
  run: ({ emailSender }, message) => emailSender.sendEmail(message),
};
