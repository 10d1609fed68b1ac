import type { Job } from '../../jobs/job';
import type { EmailMessage } from '../../providers/email-sender';

export const sendEmailJob: Job<EmailMessage> = {
  name: 'send-email',
  // The first attempt and three retries.
  maxAttempts: 4,
  hasPersonalData: true,
  run: ({ emailSender }, message) => emailSender.sendEmail(message),
};
