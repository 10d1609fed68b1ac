import { createValidationError } from '@salon/api/errors';
import type { CalendarImportOptions } from '@salon/api/routes/imports';
import type { Service } from '@salon/api/routes/services';
import { EVENT_KINDS, suggestEventKind, TitleMatcher, type EventKind } from '@salon/domain/calendar-import';
import { MINUTE_MS } from '@salon/domain/duration';
import { MAX_APPOINTMENT_MINUTES } from '@salon/domain/service-timing';
import { mapInBatches } from '../../../batches';
import type { BusinessWriteContext } from '../../../context';
import { listServices } from '../../services/list-services';
import { visitStoredClients } from '../visit-stored-clients';
import type { CalendarEvent } from './parse-calendar-file';

interface NamedClient {
  id: string;
  name: string;
}

export interface ClassifiedEvent extends CalendarEvent {
  kind: EventKind;
  canBeAppointment: boolean;
  client: NamedClient | undefined;
  service: Service | undefined;
}

/** Matches each event to a client and a service, and gives it the kind from `options` or else the suggested one. */
export async function classifyEvents(
  { transaction, business }: BusinessWriteContext,
  events: CalendarEvent[],
  options: CalendarImportOptions,
): Promise<ClassifiedEvent[]> {
  const matcher = new TitleMatcher<NamedClient, Service>(await listServices(transaction, business.id));
  await visitStoredClients(transaction, business.id, ({ id, name }) => matcher.addClient({ id, name }));

  return mapInBatches(events, (event) => {
    const canBeAppointment = event.occurrences.every(
      ({ startMs, endMs }) => endMs - startMs <= MAX_APPOINTMENT_MINUTES * MINUTE_MS,
    );
    const chosenKind = EVENT_KINDS.find((kind) => options[kind]?.includes(event.eventNumber));
    if (chosenKind === 'appointment' && !canBeAppointment) {
      throw createValidationError({
        appointment: `includes event ${event.eventNumber}, which exceeds ${MAX_APPOINTMENT_MINUTES} minutes`,
      });
    }

    const matchedEvent = { ...event, ...matcher.matchTitle(event.title), canBeAppointment };
    return { ...matchedEvent, kind: chosenKind ?? suggestEventKind(matchedEvent) };
  });
}
