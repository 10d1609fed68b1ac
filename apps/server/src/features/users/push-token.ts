import { sql } from 'kysely';
import type { WriteContext } from '../../context';
import { lockKey } from '../../database/locks';

/** A token identifies a device, so an earlier session on that device loses it, whichever account that belongs to. */
export async function registerPushToken(
  { transaction }: WriteContext,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await lockKey(transaction, `push-token:${pushToken}`);
  await transaction.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
  await transaction.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
}

export async function removePushToken({ transaction }: WriteContext, sessionId: string): Promise<void> {
  await transaction.updateTable('sessions').set({ pushToken: null }).where('id', '=', sessionId).execute();
}

/** Removes tokens that the push service has reported as unregistered. */
export async function clearPushTokens({ transaction }: WriteContext, pushTokens: string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await transaction
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', sql<string>`any(${pushTokens})`)
    .execute();
}
