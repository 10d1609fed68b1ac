import { ApiError } from '@salon/api/errors';
import { MAX_DECOMPRESSED_BYTES } from '@salon/domain/import-limits';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { cleanText } from '../file-text';
import { findBestItem, scoreHeaders, type TableRow } from './table';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const ERROR_CELL_TYPE_PATTERN = /(<(?:\w+:)?c\b[^<>]*\st=)["']e["']/g;

export function isZipFile(file: Uint8Array): boolean {
  return ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length));
}

/** Reads the sheet with the most known headers, and names the other sheets that are not empty. */
export async function readXlsxRows(file: Uint8Array): Promise<{ rows: TableRow[]; skippedSheetNames: string[] }> {
  const sheets = (await readSheets(file))
    .map((sheet) => ({ name: sheet.sheet, rows: toTableRows(sheet) }))
    .filter(({ rows }) => rows.length > 0);
  const clientSheet = findBestItem(sheets, ({ rows }) => scoreHeaders(rows.map(({ cells }) => cells)));
  return {
    rows: clientSheet?.rows ?? [],
    skippedSheetNames: sheets.filter((sheet) => sheet !== clientSheet).map(({ name }) => name),
  };
}

async function readSheets(file: Uint8Array): Promise<Sheet[]> {
  try {
    if (getDecompressedByteCount(file) <= MAX_DECOMPRESSED_BYTES) return await readXlsxFile(convertErrorsToText(file));
  } catch {
    throw new ApiError('invalid_client_file', 'file is a ZIP archive but not a readable XLSX workbook');
  }
  throw new ApiError('file_too_large', `file exceeds the limit of ${MAX_DECOMPRESSED_BYTES} decompressed bytes`);
}

/** Reads only the archive's directory. */
function getDecompressedByteCount(file: Uint8Array): number {
  let byteCount = 0;
  unzipSync(file, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** read-excel-file reads a cell with an error such as `#N/A` as empty, which would hide that a value is missing. */
function convertErrorsToText(file: Uint8Array): Uint8Array {
  const entries = unzipSync(file, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  for (const [name, bytes] of Object.entries(entries)) {
    entries[name] = Buffer.from(Buffer.from(bytes).toString().replace(ERROR_CELL_TYPE_PATTERN, '$1"str"'));
  }
  return zipSync(entries, { level: 0 });
}

function toTableRows({ data }: Sheet): TableRow[] {
  return data
    .map((values, rowIndex) => ({ rowNumber: rowIndex + 1, cells: values.map(formatCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? cleanText(value) : '';
}
