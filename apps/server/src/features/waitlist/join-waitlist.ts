import { ApiError, createValidationError } from '@salon/api/errors';
import type { NewWaitlistEntry } from '@salon/api/routes/waitlist';
import { toEpochMs } from '@salon/domain/amsterdam-time';
import { canSlotOpen, listAvailableSlots } from '@salon/domain/availability';
import { DAY_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext, WriteContext } from '../../context';
import { getEmailLimits } from '../../email-limits';
import { consumeRateLimit } from '../../rate-limits';
import { createRandomToken } from '../../secrets';
import { loadSchedule } from '../availability/load-schedule';
import { isContactBlocked } from '../clients/match-booking-client';
import { createUnavailableError, getBookableServices, lockBookableBusiness } from '../public-business/online-booking';
import { notifyWaitingClients } from './notify-waiting-clients';
import { listWaitlistRows } from './waitlist-row';

interface JoinRequest extends NewWaitlistEntry {
  slug: string;
  ipAddress: string;
}

/** Returns the id of the entry. */
export async function joinWaitlist(
  writeContext: WriteContext,
  { slug, ipAddress, ...entry }: JoinRequest,
): Promise<string> {
  const context = await lockBookableBusiness(writeContext, slug);
  const { transaction, business, now } = context;
  await assertFullDay(context, entry);
  await enforceJoinLimits(context, entry.email, ipAddress);
  if (await isContactBlocked(context, entry)) throw createUnavailableError(slug);

  const renewedId = await renewIdenticalEntry(context, entry);
  if (renewedId) return renewedId;

  const expiresAt = new Date(toEpochMs(entry.date, '24:00'));
  const { id } = await transaction
    .insertInto('waitlistEntries')
    .values({ ...entry, businessId: business.id, token: createRandomToken(), createdAt: now, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  const rows = await listWaitlistRows(transaction, now, (expression) => expression('id', '=', id));
  await notifyWaitingClients(context, rows, { type: 'joined' });
  await publishChange(context, { resource: 'waitlist', id });
  return id;
}

async function assertFullDay(
  context: BusinessWriteContext,
  { date, serviceIds, staffId }: NewWaitlistEntry,
): Promise<void> {
  const { transaction, business, now } = context;
  const services = await getBookableServices(context, serviceIds);
  const schedule = await loadSchedule(transaction, {
    slug: business.slug,
    serviceIds,
    staffId,
    from: date,
    to: date,
    now,
  });

  if (schedule.staff.length === 0) {
    throw createValidationError({ serviceIds: 'must all be performed by one staff member who matches staffId' });
  }
  if (!canSlotOpen({ schedule, services, date, now })) {
    throw createValidationError({
      date: `must be a bookable day with enough working hours left for serviceIds (was ${date})`,
    });
  }
  if (listAvailableSlots({ schedule, services, date, now }).length > 0) {
    throw new ApiError('slots_available', `date ${date} has an available slot`);
  }
}

function enforceJoinLimits(context: BusinessWriteContext, email: string, ipAddress: string): Promise<void> {
  const { business, config } = context;
  const entryLimit = {
    name: 'waitlist entries per business and IP',
    subject: [business.id, ipAddress],
    maxCount: config.maxDailyBookingsPerIp,
    windowMs: DAY_MS,
  };
  return consumeRateLimit(context, entryLimit, ...getEmailLimits(config, email, ipAddress));
}

/**
 * Lets a client who was too late for a slot wait for the next one. Every detail has to match, because the response
 * contains the entry's token. Returns the id of the entry, if there is one.
 */
async function renewIdenticalEntry(
  context: BusinessWriteContext,
  { date, name, phone, email, serviceIds, staffId }: NewWaitlistEntry,
): Promise<string | undefined> {
  const entry = await context.transaction
    .updateTable('waitlistEntries')
    .set({ notifiedAt: null })
    .where((expression) => expression.and({ businessId: context.business.id, date, name, phone, email }))
    .where('serviceIds', '=', sql.val(serviceIds))
    .where('staffId', 'is not distinct from', staffId ?? null)
    .returning('id')
    .executeTakeFirst();

  if (entry) await publishChange(context, { resource: 'waitlist', id: entry.id });
  return entry?.id;
}
