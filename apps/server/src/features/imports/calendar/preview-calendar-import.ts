import type { CalendarImportOptions, CalendarImportPreview, PreviewEvent } from '@salon/api/routes/imports';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { sumBy } from '@salon/domain/sum-by';
import type { BusinessWriteContext } from '../../../context';
import type { CalendarFile } from './parse-calendar-file';
import { planCalendarImport, type PlannedOccurrence } from './plan-calendar-import';

export async function previewCalendarImport(
  context: BusinessWriteContext,
  { events, warnings }: CalendarFile,
  options: CalendarImportOptions,
): Promise<CalendarImportPreview> {
  const occurrences = await planCalendarImport(context, events, options);

  const eventsByNumber = new Map<number, PreviewEvent>();
  for (const occurrence of occurrences) {
    const { event, startMs, conflict } = occurrence;
    const previewEvent = eventsByNumber.get(event.eventNumber) ?? createPreviewEvent(occurrence);
    previewEvent.occurrenceCount++;
    if (conflict) previewEvent.conflicts.push({ start: toDateTimeString(startMs), reason: conflict });
    eventsByNumber.set(event.eventNumber, previewEvent);
  }

  const duplicateCount = sumBy(events, (event) => event.occurrences.length) - occurrences.length;
  return { events: [...eventsByNumber.values()], duplicateCount, warnings };
}

function createPreviewEvent({ event, startMs, endMs }: PlannedOccurrence): PreviewEvent {
  return {
    eventNumber: event.eventNumber,
    title: event.title,
    start: toDateTimeString(startMs),
    end: toDateTimeString(endMs),
    isAllDay: event.isAllDay,
    kind: event.kind,
    canBeAppointment: event.canBeAppointment,
    clientName: event.client?.name ?? null,
    serviceName: event.service?.name ?? null,
    occurrenceCount: 0,
    conflicts: [],
  };
}
