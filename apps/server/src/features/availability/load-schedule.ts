import { createNotFoundError } from '@salon/api/errors';
import type { AvailabilityQuery } from '@salon/api/routes/public-business';
import { toInstantRange } from '@salon/domain/amsterdam-time';
import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import type { Schedule, StaffSchedule } from '@salon/domain/availability';
import { addMilliseconds } from '@salon/domain/duration';
import { MAX_BUSY_SPAN_MS, MAX_TOTAL_BUFFER_MS, type ServiceTiming } from '@salon/domain/service-timing';
import { performsServices, type StaffServices } from '@salon/domain/staff-services';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { openingHoursJson, selectDateHoursJson } from '../business/opening-hours';
import { excludeOverdueHolds } from './exclude-overdue-holds';

export interface ScheduleQuery extends AvailabilityQuery {
  slug: string;
  /** A payment hold that has expired by this time no longer blocks its slot. */
  now: Date;
  /** An appointment that is being moved does not block its own new time. */
  ignoredAppointmentId?: string;
}

interface BusinessSchedule extends Schedule {
  published: boolean;
  services: (ServiceTiming & { id: string })[];
  staff: (StaffSchedule & StaffServices)[];
}

/** Loads the input of `listAvailableSlots` in one round trip, for the staff members who match the query. */
export async function loadSchedule(database: Database, query: ScheduleQuery): Promise<BusinessSchedule> {
  const { slug, serviceIds, staffId, ignoredAppointmentId = null } = query;
  const { start, end } = toInstantRange(query);

  // Merging consecutive appointments leaves far fewer intervals to serialize and compare.
  const busyRanges = sql`(
    select range_agg(busy_ranges)
    from appointments
    where business_id = businesses.id and staff_id = staff_members.id
      and start_at > ${addMilliseconds(start, -MAX_BUSY_SPAN_MS)}
      and start_at < ${addMilliseconds(end, MAX_TOTAL_BUFFER_MS)}
      and status = any(${SLOT_HOLDING_STATUSES})
      and ${excludeOverdueHolds(query.now)}
      and id is distinct from ${ignoredAppointmentId}
  )`;
  const { rows } = await sql<BusinessSchedule>`
    select published, min_notice_minutes, booking_horizon_days, slot_step_minutes,
      ${openingHoursJson} as opening_hours,
      ${selectDateHoursJson(query)} as date_hours,
      to_json(array(
        select json_build_object(
          'id', id,
          'durationMin', duration_min,
          'processingOffsetMinutes', processing_offset_minutes,
          'processingDurationMinutes', processing_duration_minutes,
          'bufferMinutes', buffer_minutes
        )
        from services
        where business_id = businesses.id and active and id = any(${serviceIds})
      )) as services,
      to_json(array(
        select json_build_object(
          'id', id,
          'serviceIds', service_ids,
          'workingHours', working_hours,
          'busyIntervals', array(
            select interval_to_json(lower(busy_range), upper(busy_range)) from unnest(${busyRanges}) as busy_range
          ),
          'timeBlocks', array(
            select interval_to_json(start_at, end_at)
            from time_blocks
            where business_id = businesses.id and end_at > ${start} and start_at < ${end}
              and (staff_id is null or staff_id = staff_members.id)
          )
        )
        from staff_members
        where business_id = businesses.id and active
        order by sort_order
      )) as staff
    from businesses
    where slug = ${slug}
  `.execute(database);

  const [schedule] = rows;
  if (!schedule) throw createNotFoundError('Business', slug);

  const requestedStaff = schedule.staff.filter(({ id }) => !staffId || id === staffId);
  if (staffId && requestedStaff.length === 0) throw createNotFoundError('Staff member', staffId);

  return { ...schedule, staff: requestedStaff.filter((staffMember) => performsServices(staffMember, serviceIds)) };
}
