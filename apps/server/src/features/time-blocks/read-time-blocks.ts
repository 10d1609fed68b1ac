import { createNotFoundError } from '@salon/api/errors';
import type { TimeBlock } from '@salon/api/routes/calendar';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { TimeBlocks } from '../../database/tables';

/** Lists the time blocks that overlap the range from `start` to `end`, earliest first. */
export async function listTimeBlocks(
  database: Database,
  businessId: string,
  { start, end }: { start: Date; end: Date },
): Promise<TimeBlock[]> {
  const rows = await database
    .selectFrom('timeBlocks')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('endAt', '>', start)
    .where('startAt', '<', end)
    .orderBy('startAt')
    .execute();
  return rows.map(toTimeBlock);
}

/** Lists a staff member's own time blocks that end after `after`, earliest first. */
export async function listUpcomingTimeBlocks(
  database: Database,
  businessId: string,
  { staffId, after }: { staffId: string; after: Date },
): Promise<TimeBlock[]> {
  const rows = await database
    .selectFrom('timeBlocks')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('staffId', '=', staffId)
    .where('endAt', '>', after)
    .orderBy('startAt')
    .execute();
  return rows.map(toTimeBlock);
}

export async function getTimeBlock(database: Database, businessId: string, timeBlockId: string): Promise<TimeBlock> {
  const row = await database
    .selectFrom('timeBlocks')
    .selectAll()
    .where('id', '=', timeBlockId)
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Time block', timeBlockId));
  return toTimeBlock(row);
}

function toTimeBlock({ startAt, endAt, ...row }: Selectable<TimeBlocks>): TimeBlock {
  return { ...row, start: toDateTimeString(startAt), end: toDateTimeString(endAt) };
}
