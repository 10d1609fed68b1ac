import { createNotFoundError } from '@salon/api/errors';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

export async function deleteTimeBlock(context: BusinessWriteContext, timeBlockId: string): Promise<void> {
  await context.transaction
    .deleteFrom('timeBlocks')
    .where('id', '=', timeBlockId)
    .where('businessId', '=', context.business.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Time block', timeBlockId));

  await publishChange(context, { resource: 'calendar', id: timeBlockId });
}
