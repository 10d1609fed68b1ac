import { createTransport } from 'nodemailer';
import type { EmailSender } from '../providers/email-sender';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpOptions {
  smtpUrl: string;
  senderAddress: string;
}

export function createSmtpEmailSender({ smtpUrl, senderAddress }: SmtpOptions): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail({ senderName, ...message }) {
      try {
        await transport.sendMail({ ...message, from: { name: senderName, address: senderAddress } });
      } catch (error) {
        // The original message can quote the recipient's address, which must not reach the log.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed (code: ${code}, responseCode: ${responseCode})`);
      }
    },
    close: () => transport.close(),
  };
}
