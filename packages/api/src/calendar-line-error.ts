import { ApiError } from './errors';

const FIELD_PATH_PREFIX = 'file.lines.';

/** The error for a malformed line of an iCalendar file. Its field path has `lineNumber`, which starts at 1. */
export function createCalendarLineError(lineNumber: number, message: string): ApiError {
  return new ApiError('invalid_calendar_file', `line ${lineNumber} of file ${message}`, {
    [`${FIELD_PATH_PREFIX}${lineNumber}`]: message,
  });
}

/** Returns the `lineNumber` of an error from `createCalendarLineError`, and `null` for any other error. */
export function findErrorLineNumber(error: unknown): number | null {
  if (!(error instanceof ApiError)) return null;
  const fieldPath = Object.keys(error.fields ?? {}).find((path) => path.startsWith(FIELD_PATH_PREFIX));
  return fieldPath ? Number(fieldPath.slice(FIELD_PATH_PREFIX.length)) : null;
}
