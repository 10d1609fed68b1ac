import type { CsvFile } from '@salon/api/routes/exports';
import { getFormatters } from '@salon/domain/formatters';
import type { Locale } from '@salon/domain/locale';
import Papa from 'papaparse';
import { mapInBatches } from '../../batches';
import type { Database } from '../../database/connection';
import { FORMULA_PATTERN } from '../../formula-escaping';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';

export interface ExportContext {
  database: Database;
  businessId: string;
  /** The language of the file name, the headers and the labels. Separators are always those of Dutch Excel. */
  locale: Locale;
}

type Cell = string | number | null;

export interface CsvColumn<Row> {
  header: Record<Locale, string>;
  getValue: (row: Row, locale: Locale) => Cell;
}

interface CsvTable<Row> {
  baseName: Record<Locale, string>;
  columns: CsvColumn<Row>[];
  rows: Row[];
}

export async function createCsvFile<Row>(locale: Locale, { baseName, columns, rows }: CsvTable<Row>): Promise<CsvFile> {
  const headerLine = formatLine(columns.map(({ header }) => header[locale]));
  const lines = await mapInBatches(rows, (row) => formatLine(columns.map(({ getValue }) => getValue(row, locale))));
  return {
    filename: `${baseName[locale]}.csv`,
    content: BYTE_ORDER_MARK + headerLine + lines.join(''),
  };
}

export function formatEuros(cents: number): string {
  return getFormatters('nl').formatAmount(cents);
}

function formatLine(cells: Cell[]): string {
  return `${Papa.unparse([cells], { delimiter: ';', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
