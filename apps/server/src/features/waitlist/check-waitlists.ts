import { ApiError } from '@salon/api/errors';
import { getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import { publishChange } from '../../change-events/publish-change';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import { getAvailability } from '../availability/get-availability';
import { getBookableServices, lockBookableBusiness } from '../public-business/online-booking';
import { notifyWaitingClients } from './notify-waiting-clients';
import { listWaitlistRows, type WaitlistFilter } from './waitlist-row';

/** The entries that wait for the same services and staff member on the same day. */
interface EntryGroup {
  /** The id of the business. */
  id: string;
  slug: string;
  date: string;
  serviceIds: string[];
  staffId: string | null;
  entryIds: string[];
}

/** Polls availability, so every cause of a free slot counts and no write has to know about the waitlist. */
export const checkWaitlistsJob: ScheduledJob = {
  name: 'check-waitlists',
  cronPattern: '* * * * *',
  async run(context) {
    const groups = await context.database
      .selectFrom('waitlistEntries')
      .innerJoin('businesses', 'businesses.id', 'waitlistEntries.businessId')
      .select(['businesses.id', 'slug', 'date', 'serviceIds', 'staffId'])
      .select(({ fn }) => fn.agg<string[]>('array_agg', ['waitlistEntries.id']).as('entryIds'))
      .where('notifiedAt', 'is', null)
      .where('expiresAt', '>', context.clock.getCurrentTime())
      .groupBy(['businesses.id', 'date', 'serviceIds', 'staffId'])
      .execute();
    await processEach(context, groups, (group) => checkGroup(context, group));
  },
};

async function checkGroup(serverContext: ServerContext, group: EntryGroup): Promise<void> {
  const { slug, date, serviceIds, staffId } = group;
  try {
    const query = { serviceIds, staffId: staffId ?? undefined, from: date, to: date };
    const { days } = await getAvailability(serverContext, slug, query);
    const firstStart = days[0]?.slots[0];
    if (firstStart) await runTransaction(serverContext, (context) => notifyGroup(context, group, firstStart));
  } catch (error) {
    // A booking would be refused too, as for an archived service or a paused plan, so the entries keep waiting.
    if (!(error instanceof ApiError)) throw error;
  }
}

async function notifyGroup(writeContext: WriteContext, group: EntryGroup, firstStart: DateTimeString): Promise<void> {
  const context = await lockBookableBusiness(writeContext, group.slug);
  const { transaction, now } = context;
  await getBookableServices(context, group.serviceIds);

  // Another process may have notified these entries before this one got the lock.
  const isWaiting: WaitlistFilter = (expression) =>
    expression('id', 'in', group.entryIds).and('notifiedAt', 'is', null);
  const entries = await listWaitlistRows(transaction, now, isWaiting);
  await transaction.updateTable('waitlistEntries').set({ notifiedAt: now }).where(isWaiting).execute();

  await notifyWaitingClients(context, entries, { type: 'slot_opened', firstTime: getTimePart(firstStart) });
  await publishChange(context, { resource: 'waitlist' });
}
