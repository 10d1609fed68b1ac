import type { ChangeEvent } from '@salon/api/change-events';
import { sql } from 'kysely';
import type { WriteContext } from '../context';

export const CHANGE_CHANNEL = 'business_changes';

export interface ChangeNotification {
  businessId: string;
  events: ChangeEvent[];
}

/** Notifies the owner's connected devices, through every server process, when the transaction commits. */
export async function publishChange(
  { transaction, business }: Pick<WriteContext, 'transaction'> & { business: { id: string } },
  ...events: ChangeEvent[]
): Promise<void> {
  const notification: ChangeNotification = { businessId: business.id, events };
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(notification)})`.execute(transaction);
}
