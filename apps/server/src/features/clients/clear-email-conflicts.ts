import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

/** One decision about `contactEmail` applies to every booking that the client has with that address. */
export async function clearEmailConflicts(
  context: BusinessWriteContext,
  clientId: string,
  contactEmail: string | null,
): Promise<void> {
  const { numUpdatedRows } = await context.transaction
    .updateTable('appointments')
    .set({ hasEmailConflict: false })
    .where('clientId', '=', clientId)
    .where('contactEmail', 'is not distinct from', contactEmail)
    .where('hasEmailConflict', '=', true)
    .executeTakeFirstOrThrow();

  if (numUpdatedRows > 0) await publishChange(context, { resource: 'calendar' }, { resource: 'clients', id: clientId });
}
