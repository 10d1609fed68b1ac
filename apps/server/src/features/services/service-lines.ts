import type { ServiceLine } from '@salon/api/routes/appointments';
import type { Service } from '@salon/api/routes/services';
import { sql } from 'kysely';

/** A subquery for the service lines of the enclosing query's `appointments` row, which has at least one. */
export const serviceLinesJson = sql<[ServiceLine, ...ServiceLine[]]>`to_json(array(
  select json_build_object(
    'serviceId', service_id,
    'name', name,
    'durationMin', duration_min,
    'priceCents', price_cents,
    'isFromPrice', is_from_price,
    'processingOffsetMinutes', processing_offset_minutes,
    'processingDurationMinutes', processing_duration_minutes,
    'bufferMinutes', buffer_minutes
  )
  from appointment_services
  where appointment_id = appointments.id
  order by line_index
))`;

export function toServiceLine(service: Service): ServiceLine {
  return {
    serviceId: service.id,
    name: service.name,
    durationMin: service.durationMin,
    priceCents: service.priceCents,
    isFromPrice: service.isFromPrice,
    processingOffsetMinutes: service.processingOffsetMinutes,
    processingDurationMinutes: service.processingDurationMinutes,
    bufferMinutes: service.bufferMinutes,
  };
}
