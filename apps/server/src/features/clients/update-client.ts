import type { ClientChanges } from '@salon/api/routes/clients';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertNoNotesConflict } from '../../notes-conflict';
import { clearEmailConflicts } from './clear-email-conflicts';
import { getClientRow } from './get-client-row';
import { updateClientRow } from './update-client-row';

export async function updateClient(
  context: BusinessWriteContext,
  clientId: string,
  { previousNotes, ...changes }: ClientChanges,
): Promise<void> {
  const client = await getClientRow(context, clientId);
  assertNoNotesConflict(client.notes, { notes: changes.notes, previousNotes });
  if (Object.keys(changes).length === 0) return;

  await updateClientRow(context, clientId, changes);
  if (changes.email) await clearEmailConflicts(context, clientId, changes.email);
  // Appointments show the client's name.
  if (changes.name && changes.name !== client.name) await publishChange(context, { resource: 'calendar' });
}
