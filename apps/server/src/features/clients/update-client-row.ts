import { sql, type Updateable } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import type { Clients } from '../../database/tables';

export async function updateClientRow(
  context: BusinessWriteContext,
  clientId: string,
  changes: Updateable<Clients>,
): Promise<void> {
  await context.transaction
    .updateTable('clients')
    .set({ ...changes, version: sql`default` })
    .where('id', '=', clientId)
    .where('businessId', '=', context.business.id)
    .execute();
  await publishChange(context, { resource: 'clients', id: clientId });
}
