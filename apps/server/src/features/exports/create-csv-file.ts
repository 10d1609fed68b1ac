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
  /** Each batch becomes text before the next is read: holding every row causes long garbage collections. */
  rowBatches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

export async function createCsvFile<Row>(
  locale: Locale,
  { baseName, columns, rowBatches }: CsvTable<Row>,
): Promise<CsvFile> {
  let content = BYTE_ORDER_MARK + formatLine(columns.map(({ header }) => header[locale]));
  for await (const rows of rowBatches) {
    const lines = await mapInBatches(rows, (row) => formatLine(columns.map(({ getValue }) => getValue(row, locale))));
    content += lines.join('');
  }
  return { filename: `${baseName[locale]}.csv`, content };
}

export function formatEuros(cents: number): string {
  return getFormatters('nl').formatAmount(cents);
}

function formatLine(cells: Cell[]): string {
  return `${Papa.unparse([cells], { delimiter: ';', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
