import type { CalendarFeed } from '@salon/api/routes/exports';
import type { BusinessWriteContext, ServerContext } from '../../context';
import { createRandomToken } from '../../secrets';

export const FEED_PATH = '/api/public/calendar-feeds/:token/calendar.ics';

export async function getCalendarFeed({ database, config }: ServerContext, businessId: string): Promise<CalendarFeed> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('token')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  return { url: feed ? config.publicUrl + FEED_PATH.replace(':token', feed.token) : null };
}

export async function replaceFeedToken(context: BusinessWriteContext): Promise<void> {
  await revokeFeedToken(context);
  await context.transaction
    .insertInto('calendarFeeds')
    .values({ businessId: context.business.id, token: createRandomToken() })
    .execute();
}

export async function revokeFeedToken(context: BusinessWriteContext): Promise<void> {
  await context.transaction.deleteFrom('calendarFeeds').where('businessId', '=', context.business.id).execute();
}
