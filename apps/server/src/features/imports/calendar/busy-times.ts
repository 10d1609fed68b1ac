import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import { hasOverlap, type Interval } from '@salon/domain/intervals';
import { MAX_BUSY_SPAN_MS } from '@salon/domain/service-timing';
import { sql } from 'kysely';
import type { BusinessWriteContext } from '../../../context';

/** Busy intervals, indexed by day so that checking thousands of occurrences needs no query for each. */
export class BusyTimes {
  private readonly intervalsByEpochDay = new Map<number, (Interval & { staffId: string })[]>();

  addInterval(staffId: string, { startMs, endMs }: Interval): void {
    const epochDay = toEpochDay(startMs);
    const intervals = this.intervalsByEpochDay.get(epochDay) ?? [];
    intervals.push({ staffId, startMs, endMs });
    this.intervalsByEpochDay.set(epochDay, intervals);
  }

  isFree(staffId: string, interval: Interval): boolean {
    for (let day = toEpochDay(interval.startMs - MAX_BUSY_SPAN_MS); day <= toEpochDay(interval.endMs); day++) {
      const intervals = this.intervalsByEpochDay.get(day);
      if (intervals?.some((busy) => busy.staffId === staffId && hasOverlap(busy, interval))) return false;
    }
    return true;
  }
}

/** Loads the appointments that an appointment which has not ended yet can overlap. */
export async function loadBusyTimes({ transaction, business, now }: BusinessWriteContext): Promise<BusyTimes> {
  const { rows } = await sql<{ staffId: string; interval: Interval }>`
    select staff_id, interval_to_json(lower(busy_range), upper(busy_range)) as interval
    from appointments, unnest(busy_ranges) as busy_range
    where business_id = ${business.id}
      and start_at > ${addMilliseconds(now, -2 * MAX_BUSY_SPAN_MS)}
      and status = any(${SLOT_HOLDING_STATUSES})
  `.execute(transaction);

  const busyTimes = new BusyTimes();
  for (const { staffId, interval } of rows) busyTimes.addInterval(staffId, interval);
  return busyTimes;
}

function toEpochDay(epochMs: number): number {
  return Math.floor(epochMs / DAY_MS);
}
