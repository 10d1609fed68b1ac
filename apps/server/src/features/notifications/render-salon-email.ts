import { formatPhone } from '@salon/domain/phone';
import type { EmailContent } from '../../email/email-content';
import { renderEmail } from '../../email/render-email';
import type { EmailMessage } from '../../providers/email-sender';
import type { BusinessContact } from '../business/business-contact';
import { getWording } from './get-wording';

/**
 * Renders an e-mail from a salon to a client. The owner's sign-in address is private, so without `contactEmail`
 * there is no Reply-To, and the footer asks the client to call instead.
 */
export function renderSalonEmail(
  { name, addressText, phone, contactEmail }: BusinessContact,
  to: string,
  content: Omit<EmailContent, 'senderName' | 'footerLines'>,
): EmailMessage {
  const { texts } = getWording(content.locale);
  const footerLines = [name, addressText, formatPhone(phone), contactEmail ?? texts.client.noReplyNote];
  return { ...renderEmail(to, { ...content, senderName: name, footerLines }), replyTo: contactEmail ?? undefined };
}
