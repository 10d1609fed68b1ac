import { ApiError, createValidationError } from '@salon/api/errors';
import {
  CLIENT_FIELDS,
  type ClientImportPreview,
  type ColumnMapping,
  type SkippedRow,
} from '@salon/api/routes/imports';
import { assertRowLimit } from '../assert-row-limit';
import { detectColumnMapping } from './column-mapping';
import { createExcerpt, parseClientRow, type ClientRow } from './parse-client-row';
import { readCsvRows } from './read-csv-rows';
import { isZipFile, readXlsxRows } from './read-xlsx-rows';
import { splitTable, type TableRow } from './table';

const MAX_COLUMN_COUNT = 500;

export interface ClientFileInput {
  file: Uint8Array;
  /** Overrides the detected columns. */
  mapping: Partial<ColumnMapping>;
}

export interface ClientFile extends Omit<ClientImportPreview, 'rows' | 'newClientCount'> {
  /** Includes duplicates. */
  clients: ClientRow[];
}

export async function parseClientFile({ file, mapping: editedMapping }: ClientFileInput): Promise<ClientFile> {
  const { rows, skippedSheetNames } = isZipFile(file)
    ? await readXlsxRows(file)
    : { rows: readCsvRows(file), skippedSheetNames: [] };
  if (rows.length === 0) throw new ApiError('invalid_client_file', 'file is empty');

  const { headers, dataRows, guessedHeadingRows } = splitTable(rows);
  assertRowLimit(dataRows.length, 'rows');
  const columns = describeColumns(headers, dataRows);
  const mapping = { ...detectColumnMapping(headers), ...editedMapping };
  assertColumnsExist(mapping, columns.length);

  const skippedRows = guessedHeadingRows.map(toSkippedHeading);
  const clientFile: ClientFile = { columns, mapping, skippedSheetNames, skippedRows, clients: [], warnings: [] };
  for (const row of dataRows) {
    const parsedRow = parseClientRow(row, mapping, columns.length);
    if ('skippedRow' in parsedRow) {
      clientFile.skippedRows.push(parsedRow.skippedRow);
    } else {
      clientFile.clients.push(parsedRow.client);
      clientFile.warnings.push(...parsedRow.warnings);
    }
  }
  return clientFile;
}

function toSkippedHeading({ rowNumber, cells }: TableRow): SkippedRow {
  return { rowNumber, name: createExcerpt(cells.filter(Boolean).join(' ')), reason: 'heading_or_total' };
}

function describeColumns(headers: string[], dataRows: TableRow[]): ClientFile['columns'] {
  const columnCount = headers.length || Math.max(...dataRows.map(({ cells }) => cells.length));
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ApiError('file_too_large', `file exceeds the limit of ${MAX_COLUMN_COUNT} columns`);
  }

  return Array.from({ length: columnCount }, (_, index) => ({
    header: createExcerpt(headers[index] ?? ''),
    example: createExcerpt(dataRows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
  }));
}

function assertColumnsExist(mapping: ColumnMapping, columnCount: number): void {
  const invalidField = CLIENT_FIELDS.find((field) => mapping[field].some((index) => index >= columnCount));
  if (invalidField) throw createValidationError({ [invalidField]: `must be column indexes below ${columnCount}` });
}
