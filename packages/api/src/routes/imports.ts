import { EVENT_KINDS } from '@salon/domain/calendar-import';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idSchema } from '../schemas/id';

const numberListSchema = type(/^(\d{1,5}(,\d{1,5})*)?$/)
  .describe('comma-separated whole numbers')
  .pipe((text) => (text ? text.split(',').map(Number) : []));

export const CLIENT_FIELDS = ['fullName', 'firstName', 'middleName', 'lastName', 'phone', 'email', 'notes'] as const;

const clientFieldSchema = type.enumerated(...CLIENT_FIELDS);

/** The column indexes of each field, from 0. Per row, the first of them that has a value is used. */
const columnMappingSchema = type.Record(clientFieldSchema, 'number[]');

/** A field that is left out keeps its detected columns, and an empty value unmaps it. */
const mappingQuerySchema = type.Record(clientFieldSchema, numberListSchema).partial();

const importedClientSchema = type({ name: 'string', phone: 'string | null', email: 'string | null', notes: 'string' });

/** `rowNumber` counts from 1, as in a spreadsheet. */
const skippedRowSchema = type({
  rowNumber: 'number',
  name: 'string',
  reason: "'duplicate' | 'heading_or_total' | 'missing_name' | 'invalid_name' | 'unbalanced_quotes'",
});

/** The row is imported, but `value` needs the owner's attention. */
const rowWarningSchema = skippedRowSchema.merge({
  reason: type.enumerated(
    'garbled_name',
    'invalid_phone',
    'rounded_phone',
    'unusual_phone',
    'invalid_email',
    'partial_value',
    'formula_error',
    'truncated_notes',
    'extra_notes',
    'extra_cells',
    'missing_cells',
  ),
  value: 'string',
});

const clientImportResultSchema = type({
  newClientCount: 'number',
  skippedRows: skippedRowSchema.array(),
  /** The sheets of a workbook that have content and were not read. */
  skippedSheetNames: 'string[]',
  warnings: rowWarningSchema.array(),
});

const clientImportPreviewSchema = clientImportResultSchema.merge({
  /** The clients that the import would add. */
  rows: importedClientSchema.array(),
  columns: type({ header: 'string', example: 'string' }).array(),
  mapping: columnMappingSchema,
});

/** Each list holds the numbers of the events that get that kind instead of the suggested one. */
const calendarImportOptionsSchema = type
  .Record(type.enumerated(...EVENT_KINDS), numberListSchema)
  .partial()
  .merge({
    /** By default an appointment goes to a free staff member, and a time block to the whole business. */
    'staffId?': idSchema,
  });

/** An occurrence with one of the first two reasons cannot become an appointment. */
const eventConflictSchema = type({
  start: 'string',
  reason:
    "'overlaps_appointment' | 'overlaps_event' | 'over_time_block' | 'outside_opening_hours' | 'outside_working_hours'",
});

const previewEventSchema = type({
  /** The position of the event in the file, from 1. */
  eventNumber: 'number',
  title: 'string',
  /** `start` and `end` are those of the first occurrence. */
  start: 'string',
  end: 'string',
  isAllDay: 'boolean',
  occurrenceCount: 'number',
  kind: type.enumerated(...EVENT_KINDS),
  canBeAppointment: 'boolean',
  clientName: 'string | null',
  serviceName: 'string | null',
  conflicts: eventConflictSchema.array(),
});

/** The event is left out. */
const eventWarningSchema = type({
  eventNumber: 'number',
  title: 'string',
  reason: "'invalid_time' | 'unknown_time_zone' | 'unsupported_recurrence'",
});

const calendarImportPreviewSchema = type({
  events: previewEventSchema.array(),
  /** The occurrences that were imported before. */
  duplicateCount: 'number',
  warnings: eventWarningSchema.array(),
});

const calendarImportResultSchema = type({
  appointmentCount: 'number',
  timeBlockCount: 'number',
  /** Left out because they overlap another appointment. */
  overlappingOccurrences: type({ title: 'string', start: 'string' }).array(),
  warnings: eventWarningSchema.array(),
});

export type ClientField = typeof clientFieldSchema.infer;
export type ColumnMapping = typeof columnMappingSchema.infer;
export type ImportedClient = typeof importedClientSchema.infer;
export type SkippedRow = typeof skippedRowSchema.infer;
export type RowWarning = typeof rowWarningSchema.infer;
export type ClientImportResult = typeof clientImportResultSchema.infer;
export type ClientImportPreview = typeof clientImportPreviewSchema.infer;
export type CalendarImportOptions = typeof calendarImportOptionsSchema.infer;
export type EventConflict = typeof eventConflictSchema.infer;
export type PreviewEvent = typeof previewEventSchema.infer;
export type EventWarning = typeof eventWarningSchema.infer;
export type CalendarImportPreview = typeof calendarImportPreviewSchema.infer;
export type CalendarImportResult = typeof calendarImportResultSchema.infer;

const uploadRoute = { access: 'owner', file: type('TypedArray.Uint8') } as const;

/** The server stores no file, so an import sends the same file as its preview. */
export const importRoutes = {
  'POST /api/client-imports/preview': {
    ...uploadRoute,
    query: mappingQuerySchema.merge({ 'rowLimit?': type('string.integer.parse').to('number >= 0') }),
    response: clientImportPreviewSchema,
  },
  'POST /api/client-imports': { ...uploadRoute, query: mappingQuerySchema, response: clientImportResultSchema },
  'POST /api/calendar-imports/preview': {
    ...uploadRoute,
    query: calendarImportOptionsSchema,
    response: calendarImportPreviewSchema,
  },
  'POST /api/calendar-imports': {
    ...uploadRoute,
    query: calendarImportOptionsSchema,
    response: calendarImportResultSchema,
  },
} satisfies RouteDefinitions;
