import type { ClientImportPreview, ClientImportResult, SkippedRow } from '@salon/api/routes/imports';
import { publishChange } from '../../../change-events/publish-change';
import type { BusinessWriteContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { insertRows } from '../../../database/insert-rows';
import { insertInBatches } from '../insert-in-batches';
import { findDuplicateRows } from './find-duplicate-rows';
import type { ClientFile } from './parse-client-file';

export async function previewClientImport(
  database: Database,
  businessId: string,
  clientFile: ClientFile,
): Promise<ClientImportPreview> {
  const { clients, columns, mapping } = clientFile;
  const duplicateRowNumbers = await findDuplicateRows(database, businessId, clients);
  const rows = clients.filter(({ rowNumber }) => !duplicateRowNumbers.has(rowNumber));
  return { rows, columns, mapping, ...summarizeImport(clientFile, duplicateRowNumbers) };
}

/** Adds the clients that the business does not have yet, and returns the id of the import. */
export async function importClients(context: BusinessWriteContext, { clients }: ClientFile): Promise<string> {
  const { transaction, business, now } = context;
  const duplicateRowNumbers = await findDuplicateRows(transaction, business.id, clients);

  const newClients = clients
    .filter(({ rowNumber }) => !duplicateRowNumbers.has(rowNumber))
    .map(({ name, phone, email, notes }) => ({ name, phone, email, notes, businessId: business.id, createdAt: now }));
  await insertInBatches(newClients, (batch) => insertRows(transaction, 'clients', batch));
  await publishChange(context, { resource: 'clients' });

  const { id } = await transaction
    .insertInto('clientImports')
    .values({ businessId: business.id, duplicateRowNumbers: [...duplicateRowNumbers] })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getClientImportResult(
  database: Database,
  importId: string,
  clientFile: ClientFile,
): Promise<ClientImportResult> {
  const { duplicateRowNumbers } = await database
    .selectFrom('clientImports')
    .select('duplicateRowNumbers')
    .where('id', '=', importId)
    .executeTakeFirstOrThrow();
  return summarizeImport(clientFile, new Set(duplicateRowNumbers));
}

function summarizeImport(
  { clients, skippedRows, skippedSheetNames, warnings }: ClientFile,
  duplicateRowNumbers: Set<number>,
): ClientImportResult {
  const duplicateRows = clients
    .filter(({ rowNumber }) => duplicateRowNumbers.has(rowNumber))
    .map(({ rowNumber, name }): SkippedRow => ({ rowNumber, name, reason: 'duplicate' }));
  return {
    newClientCount: clients.length - duplicateRows.length,
    skippedRows: [...skippedRows, ...duplicateRows].sort((first, second) => first.rowNumber - second.rowNumber),
    skippedSheetNames,
    warnings,
  };
}
