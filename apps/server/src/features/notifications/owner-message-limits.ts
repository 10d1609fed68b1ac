import { DAY_MS } from '@salon/domain/duration';
import type { WriteContext } from '../../context';
import { removeSubaddress } from '../../email-limits';
import { tryConsumeRateLimit } from '../../rate-limits';
import type { AppointmentSnapshot } from './appointment-snapshot';

/**
 * Returns whether the client may be notified of a change that the owner made. Anyone can register a business and
 * enter any address for a client, so these messages need a limit. The change itself is never refused.
 */
export async function tryConsumeOwnerMessageLimits(
  context: WriteContext,
  { business, recipientEmail, source, status }: AppointmentSnapshot,
): Promise<boolean> {
  // An online booking has passed the limits on booking and is cancelled once, so its client is always notified.
  const isCancelledBooking = source === 'online' && status === 'cancelled';
  if (!recipientEmail || isCancelledBooking) return true;

  return tryConsumeRateLimit(
    context,
    { name: 'messages per business', subject: [business.id], maxCount: 2000, windowMs: DAY_MS },
    {
      name: 'messages per business and recipient',
      subject: [business.id, removeSubaddress(recipientEmail)],
      maxCount: 20,
      windowMs: DAY_MS,
    },
  );
}
