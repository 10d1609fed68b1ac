import type { UserChanges } from '@salon/api/routes/users';
import type { WriteContext } from '../../context';

export async function updateUser({ transaction }: WriteContext, userId: string, changes: UserChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
}
