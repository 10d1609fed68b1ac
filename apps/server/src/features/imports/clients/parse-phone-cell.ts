import type { RowWarning } from '@salon/api/routes/imports';
import { isAssignablePhone, parsePhone } from '@salon/domain/phone';

const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i;

interface PhoneCell {
  phone: string | null;
  warning?: RowWarning['reason'];
}

/** Parses a phone number that a spreadsheet may have treated as a number. */
export function parsePhoneCell(cell: string): PhoneCell {
  if (!cell) return { phone: null };

  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(cell) ?? [];
  if (firstDigit && decimals.length !== Number(exponent)) return { phone: null, warning: 'rounded_phone' };

  const text = firstDigit ? firstDigit + decimals : removeCellFormatting(cell);
  // A negative number is what remains when a spreadsheet has evaluated `+31-612345678`.
  const phone = text.startsWith('-') ? null : parsePhone(text);
  if (!phone) return { phone: null, warning: 'invalid_phone' };
  return isAssignablePhone(phone) ? { phone } : { phone, warning: 'unusual_phone' };
}

/** Reads `="0612345678"`, `'0612345678` and `612345678,00` as their digits. */
function removeCellFormatting(cell: string): string {
  return cell
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '')
    .replace(/^(\d{9,})[.,]0{1,2}$/, '$1');
}
