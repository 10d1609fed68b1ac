import { listIdentityKeys } from '@salon/domain/client-matching';
import { mapInBatches } from '../../../batches';
import type { Database } from '../../../database/connection';
import { visitStoredClients } from '../visit-stored-clients';
import type { ClientRow } from './parse-client-row';

/** Returns the numbers of the `rows` that repeat a stored client or an earlier row. */
export async function findDuplicateRows(
  database: Database,
  businessId: string,
  rows: readonly ClientRow[],
): Promise<Set<number>> {
  const knownKeys = new Set<string>();
  await visitStoredClients(database, businessId, (client) => {
    listIdentityKeys(client).forEach((key) => knownKeys.add(key));
  });

  const duplicateRowNumbers = new Set<number>();
  await mapInBatches(rows, (row) => {
    const keys = listIdentityKeys(row);
    if (keys.some((key) => knownKeys.has(key))) duplicateRowNumbers.add(row.rowNumber);
    else keys.forEach((key) => knownKeys.add(key));
  });
  return duplicateRowNumbers;
}
