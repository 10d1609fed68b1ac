import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { CalendarImportPreview, CalendarImportResult, PreviewEvent } from '@salon/api/routes/imports';
import { EVENT_KINDS, type EventKind } from '@salon/domain/calendar-import';
import { sumBy } from '@salon/domain/sum-by';
import { Notice } from '@salon/ui/components/notice';
import { useState, type ReactNode } from 'react';
import { CalendarOwnerField } from './calendar-owner-field';
import { ChosenFileCard } from './chosen-file-card';
import { ConflictSection, EventWarningSection } from './event-problem-sections';
import { EventRow } from './event-row';
import { ImportLayout } from './import-layout';
import { PagedSection } from './paged-section';
import type { ImportFlow, ImportQuery } from './use-import-flow';

type CalendarImportFlow = ImportFlow<CalendarImportPreview, CalendarImportResult>;
type KindByEventNumber = Record<string, EventKind>;

interface CalendarPreviewStepProps {
  flow: CalendarImportFlow;
  upload: NonNullable<CalendarImportFlow['upload']>;
}

export function CalendarPreviewStep({ flow, upload }: CalendarPreviewStepProps): ReactNode {
  const { t } = useLingui();
  const [chosenKinds, setChosenKinds] = useState<KindByEventNumber>({});
  const { preview } = upload;
  const { duplicateCount } = preview;
  const isBusy = flow.isPreviewing || flow.isImporting;

  const events = preview.events.map((event) => ({ ...event, kind: chosenKinds[event.eventNumber] ?? event.kind }));
  const itemCount = sumBy(events, countAddedOccurrences);
  // Whether an overlap inside the file remains depends on `chosenKinds`, which the server gets only with the import.
  const isUpperBound = events.some(hasOverlapInFile);
  const confirmation = {
    label: isUpperBound
      ? t({ message: plural(itemCount, { one: 'Add up to # item', other: 'Add up to # items' }) })
      : t({ message: plural(itemCount, { one: 'Add # item to the calendar', other: 'Add # items to the calendar' }) }),
    query: { ...upload.query, ...toKindQuery(chosenKinds) },
  };
  const duplicateMessage = t({
    message: plural(duplicateCount, { one: '# item was imported before.', other: '# items were imported before.' }),
  });

  function changeStaffId(staffId: string | null): void {
    if (!isBusy) flow.previewUpload({ ...upload, query: staffId ? { staffId } : {} });
  }

  function renderEvent(event: PreviewEvent): ReactNode {
    const changeKind = (kind: EventKind): void => setChosenKinds({ ...chosenKinds, [event.eventNumber]: kind });
    return <EventRow event={event} disabled={isBusy} onChange={changeKind} />;
  }

  return (
    <ImportLayout title={t`Import appointments`} flow={flow} confirmation={itemCount > 0 ? confirmation : undefined}>
      <ChosenFileCard flow={flow} />
      <CalendarOwnerField staffId={upload.query.staffId ?? null} onChange={changeStaffId} />
      {duplicateCount > 0 && <Notice message={duplicateMessage} />}
      {events.length + duplicateCount === 0 && <Notice message={t`This file has no upcoming appointments.`} />}
      <ConflictSection events={events} />
      <EventWarningSection warnings={preview.warnings} />
      <PagedSection title={t`Calendar items`} items={events} initialCount={25} renderItem={renderEvent} />
    </ImportLayout>
  );
}

function countAddedOccurrences({ kind, occurrenceCount, conflicts }: PreviewEvent): number {
  if (kind === 'skipped') return 0;
  if (kind === 'timeBlock') return occurrenceCount;
  return occurrenceCount - conflicts.filter(({ reason }) => reason === 'overlaps_appointment').length;
}

function hasOverlapInFile({ kind, conflicts }: PreviewEvent): boolean {
  return kind === 'appointment' && conflicts.some(({ reason }) => reason === 'overlaps_event');
}

function toKindQuery(chosenKinds: KindByEventNumber): ImportQuery {
  const listEventNumbers = (kind: EventKind): string[] =>
    Object.keys(chosenKinds).filter((eventNumber) => chosenKinds[eventNumber] === kind);
  return Object.fromEntries(EVENT_KINDS.map((kind) => [kind, listEventNumbers(kind).join(',')]));
}
