import type { RowWarning } from '@salon/api/routes/imports';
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

export interface ParsedCell {
  value: string | null;
  warning?: RowWarning['reason'];
}

interface Table {
  /** Empty for a table without a header. */
  headers: string[];
  dataRows: TableRow[];
  /** A header without a known word, and the rows above it. They can be clients, so the owner must see them. */
  guessedHeadingRows: TableRow[];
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

/** Separates the header from the data, and drops titles above it. */
export function splitTable(rows: TableRow[]): Table {
  const headerRow = findHeaderRow(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  if (!headerRow) return { headers: [], dataRows: rows, guessedHeadingRows: [] };

  const firstDataIndex = rows.indexOf(headerRow) + 1;
  const headerText = headerRow.cells.join();
  return {
    headers: headerRow.cells,
    // A paginated report repeats its header.
    dataRows: rows.slice(firstDataIndex).filter(({ cells }) => cells.join() !== headerText),
    guessedHeadingRows: countKnownHeaders(headerRow.cells) === 0 ? rows.slice(0, firstDataIndex) : [],
  };
}

function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const candidateRows = rows.filter(({ cells }) => !cells.some(isContactDetail));
  const knownRow = findBestItem(candidateRows, ({ cells }) => countKnownHeaders(cells));
  const knownHeaderCount = countKnownHeaders(knownRow?.cells ?? []);
  if (knownHeaderCount > 1) return knownRow;

  const firstContactRow = rows.find(({ cells }) => cells.some(isContactDetail));
  if (!firstContactRow) return knownHeaderCount > 0 ? knownRow : undefined;

  // One known word can also be a value or a title, so the header must then label the first contact detail.
  const contactIndex = firstContactRow.cells.findIndex(isContactDetail);
  const labellingRows = rows.slice(0, rows.indexOf(firstContactRow)).filter(({ cells }) => cells[contactIndex]);
  return findBestItem(labellingRows, ({ cells }) => countKnownHeaders(cells));
}

function isContactDetail(cell: string): boolean {
  return cell.includes('@') || parsePhone(cell) !== null;
}
