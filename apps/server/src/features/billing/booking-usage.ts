import { toEpochMs, toLocalDate } from '@salon/domain/amsterdam-time';
import { findBookingPauseReason } from '@salon/domain/plans';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { BusinessRow } from '../../database/locks';
import { excludeOverdueHolds } from '../availability/exclude-overdue-holds';

/** Counts the online bookings that were made in the Amsterdam month of `now` and are not cancelled. */
export async function countMonthlyBookings(database: Database, businessId: string, now: Date): Promise<number> {
  const firstDateOfMonth = `${toLocalDate(now).slice(0, 7)}-01`;
  const { bookingCount } = await database
    .selectFrom('appointments')
    .select(({ fn }) => fn.countAll<number>().as('bookingCount'))
    .where('businessId', '=', businessId)
    .where('source', '=', sql.lit('online'))
    .where('createdAt', '>=', new Date(toEpochMs(firstDateOfMonth, '00:00')))
    .where('status', '!=', 'cancelled')
    .where(excludeOverdueHolds(now))
    .executeTakeFirstOrThrow();
  return bookingCount;
}

export async function isOnlineBookingAvailable(database: Database, business: BusinessRow, now: Date): Promise<boolean> {
  // Pro has no limit, which saves the query.
  const monthlyBookingCount = business.plan === 'free' ? await countMonthlyBookings(database, business.id, now) : 0;
  return findBookingPauseReason({ ...business, monthlyBookingCount }) === null;
}
