import { findFirstPhone, isAssignablePhone, parsePhone } from '@salon/domain/phone';
import type { ParsedCell } from './table';

const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i;
/** Excel saves 31612345678 as `3,16123E+10`, and reads that back as 31612300000. */
const ROUNDED_NUMBER_PATTERN = /^[1-9]\d{5}0{5,}$/;

/** Parses a phone number that a spreadsheet may have treated as a number. */
export function parsePhoneCell(cell: string): ParsedCell {
  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(cell) ?? [];
  if (firstDigit && decimals.length < Number(exponent)) return { value: null, warning: 'rounded_phone' };

  const text = firstDigit ? firstDigit + decimals.slice(0, Number(exponent)) : removeCellFormatting(cell);
  if (ROUNDED_NUMBER_PATTERN.test(text)) return { value: null, warning: 'rounded_phone' };
  // A negative number is what remains when a spreadsheet has evaluated `+31-612345678`.
  if (text.startsWith('-')) return { value: null, warning: 'invalid_phone' };

  const phone = parsePhone(text);
  if (phone && isAssignablePhone(phone)) return { value: phone };

  const firstPhone = findFirstPhone(text);
  if (firstPhone) return { value: firstPhone, warning: 'partial_value' };
  return { value: phone, warning: phone ? 'unusual_phone' : 'invalid_phone' };
}

/** Reads `="0612345678"`, `'0612345678`, `612,345,678` and `612345678,00` as their digits. */
function removeCellFormatting(cell: string): string {
  return cell
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['=]/, '')
    .replace(/^\d{1,3}(,\d{3})+$/, (number) => number.replaceAll(',', ''))
    .replace(/^(\d{9,})[.,]0{1,2}$/, '$1');
}
