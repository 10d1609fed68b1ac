import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

// Separators, including the dashes and direction marks that a number copied from a contacts app contains.
const SEPARATORS = /[\s()./\-\u200e-\u2015\u202a-\u202e]/g;
const VALID_DIGITS = /^\+?\d{9,15}$/;

/** Converts a typed number to E.164, with NL as the default region. Returns `null` unless it has 9 to 15 digits. */
export function parsePhone(text: string): string | null {
  const digits = text.replace(SEPARATORS, '');
  if (!VALID_DIGITS.test(digits)) return null;

  // A stored number is parsed again when its form is saved, so the result must satisfy the digit rule too.
  const parsedNumber = parseDigits(digits);
  if (parsedNumber && VALID_DIGITS.test(parsedNumber.number)) return parsedNumber.number;
  return digits.startsWith('+') ? digits : `+${digits}`;
}

function parseDigits(digits: string): PhoneNumber | undefined {
  const typedNumber = parsePhoneNumberFromString(digits, 'NL');
  if (typedNumber?.isValid()) return typedNumber;
  // An invalid number with a country code stays as typed: each parse would remove another leading 0.
  if (digits.startsWith('+')) return undefined;

  const internationalNumber = parsePhoneNumberFromString(`+${digits}`);
  return internationalNumber?.isValid() ? internationalNumber : typedNumber;
}

/** Formats an E.164 number for display: national notation for a Dutch number, international for others. */
export function formatPhone(phone: string): string {
  const parsedNumber = parsePhoneNumberFromString(phone);
  if (!parsedNumber?.isValid()) return phone;
  return parsedNumber.country === 'NL' ? parsedNumber.formatNational() : parsedNumber.formatInternational();
}
