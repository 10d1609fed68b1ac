import { parsePhone } from '@salon/domain/phone';
import { countKnownHeaders } from './column-mapping';

/** The header is among this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** A row that is not empty. */
export interface TableRow {
  /** Counts from 1 and includes empty rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
  hasUnbalancedQuotes?: boolean;
}

/** Returns the first of the `items` with the highest score. */
export function findBestItem<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the number of known headers in the row that has the most. */
export function scoreHeaders(rows: readonly string[][]): number {
  return Math.max(0, ...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countKnownHeaders));
}

/** Separates the header from the data, and drops titles above it. `headers` is empty for a table without one. */
export function splitTable(rows: TableRow[]): { headers: string[]; dataRows: TableRow[] } {
  const headerRow = findHeaderRow(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  if (!headerRow) return { headers: [], dataRows: rows };

  // A paginated report repeats its header.
  const headerText = headerRow.cells.join();
  const dataRows = rows.filter(
    ({ rowNumber, cells }) => rowNumber > headerRow.rowNumber && cells.join() !== headerText,
  );
  return { headers: headerRow.cells, dataRows };
}

function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const firstContactIndex = rows.findIndex(({ cells }) => cells.some((cell) => cell.includes('@') || parsePhone(cell)));
  const knownRow = findBestItem(rows, ({ cells }) => countKnownHeaders(cells));
  if (knownRow && countKnownHeaders(knownRow.cells) > 1) return knownRow;

  // One known word can also be a value or a title, so the header is then the widest row above the contact details.
  const leadingRows = firstContactIndex === -1 ? rows : rows.slice(0, firstContactIndex);
  const scoreRow = ({ cells }: TableRow): number =>
    2 * countKnownHeaders(cells) + Number(cells.filter(Boolean).length > 1);
  const headerRow = findBestItem(leadingRows, scoreRow);
  return headerRow && scoreRow(headerRow) > 0 ? headerRow : undefined;
}
