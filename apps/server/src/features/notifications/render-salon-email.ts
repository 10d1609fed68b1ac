import { formatPhone } from '@salon/domain/phone';
import type { EmailContent } from '../../email/email-content';
import { renderEmail } from '../../email/render-email';
import type { EmailMessage } from '../../providers/email-sender';
import type { BusinessContact } from '../business/business-contact';

/** Renders an e-mail from a salon to a client. The owner's sign-in address is private, so it is never the Reply-To. */
export function renderSalonEmail(
  { name, addressText, phone, contactEmail }: BusinessContact,
  to: string,
  content: Omit<EmailContent, 'senderName' | 'footerLines'>,
): EmailMessage {
  const footerLines = [name, addressText, formatPhone(phone)];
  return { ...renderEmail(to, { ...content, senderName: name, footerLines }), replyTo: contactEmail ?? undefined };
}
