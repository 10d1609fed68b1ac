import type { Selectable } from 'kysely';
import { mapInBatches } from '../../batches';
import type { Database } from '../../database/connection';
import type { Clients } from '../../database/tables';

// Receiving all of a large salon's clients from one query would block the event loop.
const CLIENTS_PER_QUERY = 1000;

type StoredClient = Pick<Selectable<Clients>, 'id' | 'name' | 'phone' | 'email' | 'sequenceNumber'>;

/** Calls `visit` for every client of the business, with the fields that an import matches on. */
export async function visitStoredClients(
  database: Database,
  businessId: string,
  visit: (client: StoredClient) => void,
): Promise<void> {
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const clients: StoredClient[] = await database
      .selectFrom('clients')
      .select(['id', 'name', 'phone', 'email', 'sequenceNumber'])
      .where('businessId', '=', businessId)
      .where('sequenceNumber', '>', cursor)
      .orderBy('sequenceNumber')
      .limit(CLIENTS_PER_QUERY)
      .execute();
    await mapInBatches(clients, visit);
    cursor = clients.at(-1)?.sequenceNumber;
  }
}
