import { createNotFoundError } from '@salon/api/errors';
import type { Selectable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Clients } from '../../database/tables';

export function getClientRow(
  { transaction, business }: BusinessWriteContext,
  clientId: string,
): Promise<Selectable<Clients>> {
  return transaction
    .selectFrom('clients')
    .selectAll()
    .where('id', '=', clientId)
    .where('businessId', '=', business.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Client', clientId));
}
