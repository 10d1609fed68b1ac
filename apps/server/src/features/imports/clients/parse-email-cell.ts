import { emailSchema } from '@salon/api/schemas/contact';
import { type } from 'arktype';
import type { ParsedCell } from './table';

/** Reads only an address that starts the cell: the `wit@example.com` in `de wit@example.com` is someone else's. */
export function parseEmailCell(cell: string): ParsedCell {
  const firstWord = cell.replace(/[\s,;/].*/s, '');
  const email = emailSchema(firstWord);
  if (email instanceof type.errors) return { value: null, warning: 'invalid_email' };
  return firstWord === cell ? { value: email } : { value: email, warning: 'partial_value' };
}
