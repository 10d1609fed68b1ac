import { ApiError, createValidationError } from '@salon/api/errors';
import { MAX_NOTES_LENGTH } from '@salon/api/schemas/text';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { clearEmailConflicts } from '../clients/clear-email-conflicts';
import { getClientRow } from '../clients/get-client-row';
import { updateClientRow } from '../clients/update-client-row';

/** The client keeps its name and contact details, and takes from the duplicate only those that it lacks. */
export async function mergeClients(
  context: BusinessWriteContext,
  clientId: string,
  duplicateId: string,
): Promise<void> {
  const { transaction } = context;
  const client = await getClientRow(context, clientId);
  const duplicate = await getClientRow(context, duplicateId);
  if (clientId === duplicateId) throw createValidationError({ duplicateId: 'must be the id of another client' });

  const email = client.email ?? duplicate.email;
  await updateClientRow(context, clientId, {
    email,
    phone: client.phone ?? duplicate.phone,
    notes: combineNotes(client.notes, duplicate.notes),
    blocked: client.blocked || duplicate.blocked,
    visitCount: client.visitCount + duplicate.visitCount,
    stampCount: client.stampCount + duplicate.stampCount,
    createdAt: client.createdAt < duplicate.createdAt ? client.createdAt : duplicate.createdAt,
  });
  await transaction.updateTable('appointments').set({ clientId }).where('clientId', '=', duplicateId).execute();
  await transaction.updateTable('rewardRedemptions').set({ clientId }).where('clientId', '=', duplicateId).execute();
  await transaction.deleteFrom('clients').where('id', '=', duplicateId).execute();
  if (email) await clearEmailConflicts(context, clientId, email);

  await publishChange(context, { resource: 'clients', id: duplicateId }, { resource: 'calendar' });
}

function combineNotes(clientNotes: string, duplicateNotes: string): string {
  const notes = clientNotes === duplicateNotes ? clientNotes : `${clientNotes}\n\n${duplicateNotes}`.trim();
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new ApiError(
      'notes_too_long',
      `The combined notes have ${notes.length} characters, which exceeds the limit of ${MAX_NOTES_LENGTH}`,
    );
  }
  return notes;
}
