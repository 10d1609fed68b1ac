import type { ClientField, ColumnMapping, ImportedClient, RowWarning, SkippedRow } from '@salon/api/routes/imports';
import { nameSchema } from '@salon/api/schemas/contact';
import { MAX_NOTES_LENGTH } from '@salon/api/schemas/text';
import { normalizeText } from '@salon/domain/normalize-text';
import { type } from 'arktype';
import { truncateText } from '../file-text';
import { parseEmailCell } from './parse-email-cell';
import { parsePhoneCell } from './parse-phone-cell';
import type { ParsedCell, TableRow } from './table';

const MAX_EXCERPT_LENGTH = 60;
/** Matches a whole row such as `Totaal: 912 klanten` or `Pagina 2 van 30`. */
const FOOTER_PATTERN = /^(totaal|total|aantal|pagina)\b[a-z :]*[\d.]{1,6}( klanten| clients| van \d+)?$/i;
/** What English and Dutch spreadsheets show for a formula that fails. */
const FORMULA_ERROR_PATTERN =
  /^#(N\/[AB]|NAME\?|NAAM\?|(DIV\/0|DEEL\/0|REF|VERW|VALUE|WAARDE|NUM|GETAL|NULL|LEEG|SPILL|OVERLOOP|CALC|ERROR)!)$/;
const GARBLED_LETTER_PATTERNS = [
  // Mac OS Roman read as Windows-1252: `Ana•s`, `RenŽe`, `MŸller` and `Dani‘l`.
  /\p{L}[•‡ˆ‰]|\p{Ll}[ŠŽŸ]|Ÿ\p{Ll}|[aeiou]‘(?![aiou])/u,
  // UTF-8 that another program decoded wrongly: `ChloÃ«` and `YÄ±lmaz`.
  /[ÃÄÅ][¡-¿‚–œ]|\ufffd/u,
];

export interface ClientRow extends ImportedClient {
  rowNumber: number;
}

type ParsedRow = { client: ClientRow; warnings: RowWarning[] } | { skippedRow: SkippedRow };

export function parseClientRow(row: TableRow, mapping: ColumnMapping, columnCount: number): ParsedRow {
  const { rowNumber, cells } = row;
  const name = readName(row, mapping);
  const skipReason = findSkipReason(row, name);
  if (skipReason) return { skippedRow: { rowNumber, name: createExcerpt(name), reason: skipReason } };

  const warnings: RowWarning[] = [];
  function addWarning(reason: RowWarning['reason'], value: string): void {
    warnings.push({ rowNumber, name, reason, value: createExcerpt(value) });
  }

  function readContactDetail(field: ClientField, parseCell: (cell: string) => ParsedCell): string | null {
    for (const cell of listValues(row, mapping[field]).map(getFirstJoinedValue)) {
      const { value, warning } = parseCell(cell);
      if (warning) addWarning(warning, cell);
      if (value) return value;
    }
    return null;
  }

  if (GARBLED_LETTER_PATTERNS.some((pattern) => pattern.test(name))) addWarning('garbled_name', name);

  const mappedCells = listCells(row, Object.values(mapping).flat());
  for (const cell of mappedCells.filter(isFormulaError)) addWarning('formula_error', cell);

  const phone = readContactDetail('phone', parsePhoneCell);
  const email = readContactDetail('email', parseEmailCell);

  const [notes = '', ...extraNotes] = listValues(row, mapping.notes);
  if (notes.length > MAX_NOTES_LENGTH) addWarning('truncated_notes', notes.slice(MAX_NOTES_LENGTH));
  for (const extraNote of extraNotes) addWarning('extra_notes', extraNote);

  const extraCell = cells.slice(columnCount).find(Boolean);
  if (extraCell) addWarning('extra_cells', extraCell);
  // A line break in a note without quotes starts a row of one cell.
  if (cells.length === 1 && columnCount > 1) addWarning('missing_cells', name);

  return { client: { rowNumber, name, phone, email, notes: truncateText(notes, MAX_NOTES_LENGTH) }, warnings };
}

export function createExcerpt(text: string): string {
  return truncateText(text, MAX_EXCERPT_LENGTH);
}

/** Lists the distinct cells of the columns, without empty ones. */
function listCells({ cells }: TableRow, columnIndexes: number[]): string[] {
  return [...new Set(columnIndexes.map((index) => cells[index] ?? ''))].filter(Boolean);
}

function listValues(row: TableRow, columnIndexes: number[]): string[] {
  return listCells(row, columnIndexes).filter((cell) => !isFormulaError(cell));
}

function isFormulaError(cell: string): boolean {
  return FORMULA_ERROR_PATTERN.test(cell);
}

function readName(row: TableRow, mapping: ColumnMapping): string {
  const getValue = (field: ClientField): string => listValues(row, mapping[field])[0] ?? '';
  const joinValues = (...fields: ClientField[]): string => fields.map(getValue).join(' ').replace(/\s+/g, ' ').trim();

  const fullName = joinValues('fullName');
  if (!fullName) return joinValues('firstName', 'middleName', 'lastName');

  // With the columns "Naam" and "Achternaam", the former holds either the full name or the first name.
  const isFirstName = mapping.firstName.length === 0 && !containsWords(fullName, getValue('lastName'));
  return isFirstName ? joinValues('fullName', 'middleName', 'lastName') : fullName;
}

function containsWords(text: string, phrase: string): boolean {
  const listWords = (value: string): string[] => normalizeText(value).match(/\p{L}+/gu) ?? [];
  const words = new Set(listWords(text));
  return listWords(phrase).every((word) => words.has(word));
}

function findSkipReason({ cells, hasUnbalancedQuotes }: TableRow, name: string): SkippedRow['reason'] | null {
  if (hasUnbalancedQuotes) return 'unbalanced_quotes';
  const rowText = cells.filter(Boolean).join(' ');
  if (FOOTER_PATTERN.test(rowText)) return 'heading_or_total';
  const isOnlyPunctuation = !/[\p{L}\p{N}]/u.test(rowText);
  if (!name || isOnlyPunctuation) return 'missing_name';
  return nameSchema(name) instanceof type.errors ? 'invalid_name' : null;
}

/** Google Contacts joins several values with ` ::: `. */
function getFirstJoinedValue(cell: string): string {
  return cell.replace(/:::.*/s, '').trim();
}
