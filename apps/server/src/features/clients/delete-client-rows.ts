import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { DB } from '../../database/tables';

/** Deletes the business's clients that match `filter`. Their appointments stay, without the link. */
export async function deleteClientRows(
  { transaction, business }: BusinessWriteContext,
  filter: (expression: ExpressionBuilder<DB, 'clients'>) => Expression<SqlBool>,
): Promise<void> {
  const clientIds = transaction.selectFrom('clients').select('id').where('businessId', '=', business.id).where(filter);

  await transaction
    .updateTable('appointments')
    .set({ clientId: null, isClientDeleted: true, hasEmailConflict: false })
    .where('clientId', 'in', clientIds)
    .execute();
  await transaction.deleteFrom('clients').where('id', 'in', clientIds).execute();
}
