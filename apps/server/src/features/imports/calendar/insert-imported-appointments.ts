import { randomUUID } from 'node:crypto';
import type { ServiceLine } from '@salon/api/routes/appointments';
import { MINUTE_MS } from '@salon/domain/duration';
import { mapInBatches } from '../../../batches';
import type { BusinessWriteContext } from '../../../context';
import { insertAppointmentRows, type AppointmentInput } from '../../appointments/insert-appointment';
import { getUser } from '../../users/get-user';
import { insertInBatches } from '../insert-in-batches';
import type { PlannedOccurrence } from './plan-calendar-import';

const FALLBACK_SERVICE_NAMES = { nl: 'Geïmporteerde afspraak', en: 'Imported appointment' };

type AssignedOccurrence = PlannedOccurrence & { staffId: string };
type PricedService = Pick<ServiceLine, 'name' | 'priceCents' | 'isFromPrice'> & { id: string };

export function isAssigned(occurrence: PlannedOccurrence): occurrence is AssignedOccurrence {
  return occurrence.staffId !== null;
}

/** Stores confirmed appointments in batches: one `insertAppointment` each would hold the business lock too long. */
export async function insertImportedAppointments(
  context: BusinessWriteContext,
  occurrences: AssignedOccurrence[],
): Promise<void> {
  const fallbackService = await ensureFallbackService(context);

  const appointments = await mapInBatches(occurrences, (occurrence): AppointmentInput => ({
    id: randomUUID(),
    services: [createServiceLine(occurrence, occurrence.event.service ?? fallbackService)],
    start: new Date(occurrence.startMs),
    staffId: occurrence.staffId,
    clientId: occurrence.event.client?.id ?? null,
    notes: occurrence.event.notes,
    status: 'confirmed',
    source: 'manual',
  }));
  await insertInBatches(appointments, (batch) => insertAppointmentRows(context, batch));
}

/** The line occupies exactly the event's time, so that consecutive events cannot overlap through a buffer. */
function createServiceLine({ event, startMs, endMs }: PlannedOccurrence, service: PricedService): ServiceLine {
  return {
    serviceId: service.id,
    // A line outlives its client, so it must not contain that name. Without a client, only the title says who comes.
    name: event.client || !event.title ? service.name : event.title,
    durationMin: Math.floor((endMs - startMs) / MINUTE_MS),
    priceCents: service.priceCents,
    isFromPrice: service.isFromPrice,
    processingOffsetMinutes: 0,
    processingDurationMinutes: 0,
    bufferMinutes: 0,
  };
}

/** Returns the archived service, without a price, of the appointments whose title names no service. */
async function ensureFallbackService({ transaction, business }: BusinessWriteContext): Promise<PricedService> {
  const { locale } = await getUser(transaction, business.ownerId);
  const columns = { businessId: business.id, name: FALLBACK_SERVICE_NAMES[locale], priceCents: 0, active: false };

  const storedService = await transaction
    .selectFrom('services')
    .selectAll()
    .where((expression) => expression.and(columns))
    .executeTakeFirst();
  if (storedService) return storedService;

  return transaction
    .insertInto('services')
    .values({ ...columns, durationMin: 30, sortOrder: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
}
