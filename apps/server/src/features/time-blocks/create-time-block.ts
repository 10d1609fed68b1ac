import { createIdTakenError } from '@salon/api/errors';
import type { NewTimeBlock } from '@salon/api/routes/calendar';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertTimeBlockRules } from './assert-time-block-rules';

/** Returns the id. Appointments that overlap the block are left as they are. */
export async function createTimeBlock(context: BusinessWriteContext, newTimeBlock: NewTimeBlock): Promise<string> {
  await assertTimeBlockRules(context, newTimeBlock);

  const { start, end, ...fields } = newTimeBlock;
  const { id } = await context.transaction
    .insertInto('timeBlocks')
    .values({ ...fields, businessId: context.business.id, startAt: start, endAt: end })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdTakenError('Time block', newTimeBlock.id));

  await publishChange(context, { resource: 'calendar', id });
  return id;
}
