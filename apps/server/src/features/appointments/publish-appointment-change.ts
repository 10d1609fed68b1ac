import type { ChangeEvent } from '@salon/api/change-events';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';

/** An appointment is part of the calendar and of its client's history. */
export function publishAppointmentChange(
  context: BusinessWriteContext,
  { id, clientId }: { id: string; clientId: string | null },
): Promise<void> {
  const events: ChangeEvent[] = [{ resource: 'calendar', id }];
  if (clientId) events.push({ resource: 'clients', id: clientId });
  return publishChange(context, ...events);
}
