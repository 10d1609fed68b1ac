import { ApiError } from '@salon/api/errors';
import { MAX_IMPORT_ROW_COUNT } from '@salon/domain/import-limits';

export function assertRowLimit(rowCount: number, unit: 'rows' | 'events' | 'occurrences'): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('file_too_large', `file exceeds the limit of ${MAX_IMPORT_ROW_COUNT} ${unit}`);
  }
}
