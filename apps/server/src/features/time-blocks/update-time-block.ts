import type { TimeBlockChanges } from '@salon/api/routes/calendar';
import { parseDateTime } from '@salon/domain/amsterdam-time';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertTimeBlockRules } from './assert-time-block-rules';
import { getTimeBlock } from './read-time-blocks';

export async function updateTimeBlock(
  context: BusinessWriteContext,
  timeBlockId: string,
  changes: TimeBlockChanges,
): Promise<void> {
  const timeBlock = await getTimeBlock(context.transaction, context.business.id, timeBlockId);
  const { start = parseDateTime(timeBlock.start), end = parseDateTime(timeBlock.end), ...fields } = changes;
  await assertTimeBlockRules(context, { ...fields, start, end });

  await context.transaction
    .updateTable('timeBlocks')
    .set({ ...fields, startAt: start, endAt: end })
    .where('id', '=', timeBlockId)
    .execute();

  await publishChange(context, { resource: 'calendar', id: timeBlockId });
}
