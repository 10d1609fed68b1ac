import { ApiError } from '@salon/api/errors';
import type { PublicWaitlistEntry, WaitlistEntry } from '@salon/api/routes/waitlist';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { ServerContext } from '../../context';
import { getBookingPageUrl, getPickTimeUrl, getWaitlistUrl } from '../../public-urls';
import { listWaitlistRows, type WaitlistFilter } from './waitlist-row';

/** Each route's response schema selects the fields that its caller may see. */
type WaitlistEntryFields = WaitlistEntry & PublicWaitlistEntry;

export async function listWaitlistEntries(
  { database, clock, config }: ServerContext,
  filter: WaitlistFilter,
): Promise<WaitlistEntryFields[]> {
  const rows = await listWaitlistRows(database, clock.getCurrentTime(), filter);
  return rows.map((row) => ({
    ...row,
    business: { ...row.business, bookingPageUrl: getBookingPageUrl(config, row.business.slug) },
    waitlistUrl: getWaitlistUrl(config, row.token),
    pickTimeUrl: getPickTimeUrl(config, row.business.slug, row),
    notifiedAt: row.notifiedAt && toDateTimeString(row.notifiedAt),
    createdAt: toDateTimeString(row.createdAt),
  }));
}

export async function getWaitlistEntry(
  context: ServerContext,
  key: { id: string } | { token: string },
): Promise<WaitlistEntryFields> {
  const [entry] = await listWaitlistEntries(context, (expression) => expression.and(key));
  if (!entry) throw new ApiError('not_found', 'The waitlist entry does not exist or has ended');
  return entry;
}
