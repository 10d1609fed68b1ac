import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { memoize } from './memoize';

// Separators, including the dashes and direction marks that a number copied from a contacts app contains.
const SEPARATORS = /[\s()./\-\u200e-\u2015\u202a-\u202e]/g;
const VALID_DIGITS = /^\+?\d{9,15}$/;
const MAX_SEARCH_LENGTH = 100;

export function hasValidDigitCount(text: string): boolean {
  return VALID_DIGITS.test(text.replace(SEPARATORS, ''));
}

/** Converts a typed number to E.164, with NL as the default region. Returns `null` unless it has 9 to 15 digits. */
export function parsePhone(text: string): string | null {
  if (!hasValidDigitCount(text)) return null;

  const digits = text.replace(SEPARATORS, '');
  const dutchNumber = parsePhoneNumberFromString(digits, 'NL');
  const digitsWithPlus = digits.startsWith('+') ? digits : `+${digits}`;
  const internationalNumber = dutchNumber?.isValid() ? undefined : parsePhoneNumberFromString(digitsWithPlus);
  const parsedNumber = internationalNumber?.isValid() ? internationalNumber : dutchNumber;

  // A stored number is parsed again when its form is saved, so the result must satisfy the digit rule and parse to
  // itself. Each parse removes only one leading 0 from an invalid number.
  const phone = parsedNumber && VALID_DIGITS.test(parsedNumber.number) ? parsedNumber.number : digitsWithPlus;
  return phone === digits ? phone : parsePhone(phone);
}

/** Returns the first assignable number in a short text such as `06-12345678 (moeder)`, in E.164. */
export function findFirstPhone(text: string): string | undefined {
  if (text.length > MAX_SEARCH_LENGTH) return undefined;

  const phones = findPhoneNumbersInText(text, 'NL').map((match) => match.number.number);
  return phones.find(hasValidDigitCount);
}

/** Returns whether an E.164 number fits its country's numbering plan, which `parsePhone` does not require. */
export function isAssignablePhone(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.isValid() ?? false;
}

/** Formats an E.164 number for display: national notation for a Dutch number, international for others. */
export const formatPhone = memoize((phone: string): string => {
  const parsedNumber = parsePhoneNumberFromString(phone);
  if (!parsedNumber?.isValid()) return phone;
  return parsedNumber.country === 'NL' ? parsedNumber.formatNational() : parsedNumber.formatInternational();
});
