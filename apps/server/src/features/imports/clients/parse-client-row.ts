import type { ClientField, ColumnMapping, ImportedClient, RowWarning, SkippedRow } from '@salon/api/routes/imports';
import { emailSchema, nameSchema } from '@salon/api/schemas/contact';
import { MAX_NOTES_LENGTH } from '@salon/api/schemas/text';
import { type } from 'arktype';
import { truncateText } from '../file-text';
import { parsePhoneCell } from './parse-phone-cell';
import type { TableRow } from './table';

const MAX_EXCERPT_LENGTH = 60;

export interface ClientRow extends ImportedClient {
  rowNumber: number;
}

type ParsedRow = { client: ClientRow; warnings: RowWarning[] } | { skippedRow: SkippedRow };

export function parseClientRow(row: TableRow, mapping: ColumnMapping, columnCount: number): ParsedRow {
  const { rowNumber, cells } = row;
  const getValue = (field: ClientField): string => mapping[field].map((index) => cells[index]).find(Boolean) ?? '';

  const nameParts = [getValue('firstName'), getValue('middleName'), getValue('lastName')];
  const name = (getValue('fullName') || nameParts.join(' ')).replace(/\s+/g, ' ').trim();
  const skipReason = findSkipReason(row, name);
  if (skipReason) return { skippedRow: { rowNumber, name: createExcerpt(name), reason: skipReason } };

  const warnings: RowWarning[] = [];
  function addWarning(reason: RowWarning['reason'], value: string): void {
    warnings.push({ rowNumber, name, reason, value: createExcerpt(value) });
  }

  const phoneText = getFirstValue(getValue('phone'));
  const { phone, warning: phoneWarning } = parsePhoneCell(phoneText);
  if (phoneWarning) addWarning(phoneWarning, phoneText);

  const emailText = getFirstValue(getValue('email'));
  const email = emailText ? parseEmail(emailText) : null;
  if (emailText && !email) addWarning('invalid_email', emailText);

  const notes = getValue('notes');
  if (notes.length > MAX_NOTES_LENGTH) addWarning('truncated_notes', notes.slice(MAX_NOTES_LENGTH));

  const extraCell = cells.slice(columnCount).find(Boolean);
  if (extraCell) addWarning('extra_cells', extraCell);

  return { client: { rowNumber, name, phone, email, notes: truncateText(notes, MAX_NOTES_LENGTH) }, warnings };
}

export function createExcerpt(text: string): string {
  return truncateText(text, MAX_EXCERPT_LENGTH);
}

function findSkipReason({ cells, hasUnbalancedQuotes }: TableRow, name: string): SkippedRow['reason'] | null {
  if (hasUnbalancedQuotes) return 'unbalanced_quotes';
  const isOnlyPunctuation = !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
  if (!name || isOnlyPunctuation) return 'missing_name';
  return nameSchema(name) instanceof type.errors ? 'invalid_name' : null;
}

/** Google Contacts joins several values with ` ::: `. */
function getFirstValue(cell: string): string {
  return cell.replace(/:::.*/s, '').trim();
}

function parseEmail(text: string): string | null {
  const email = emailSchema(text);
  return email instanceof type.errors ? null : email;
}
