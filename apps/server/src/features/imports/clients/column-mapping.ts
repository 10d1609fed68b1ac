import type { ClientField, ColumnMapping } from '@salon/api/routes/imports';
import { normalizeText } from '@salon/domain/normalize-text';

/** In order of preference. */
const HEADERS_BY_FIELD: Record<ClientField, string[]> = {
  fullName: parseHeaders('Full name, Volledige naam, Klantnaam, Name, Naam, Client name, Customer name'),
  firstName: parseHeaders('First name, Given name, Voornaam, Roepnaam, Voorletters'),
  middleName: parseHeaders('Tussenvoegsel, Tussenvoegsels, Voorvoegsel, Middle name, Additional name, Middelste naam'),
  lastName: parseHeaders('Last name, Family name, Achternaam, Surname'),
  phone: parseHeaders(
    `Mobile phone, Mobile number, Mobiele telefoon, Mobiel, Mobiel nummer, Mobiel nr, Mobile, GSM, Phone 1 - Value,
    Phone, Phone number, Telephone, Telefoon, Telefoonnummer, Telefoon 1, Tel, Tel nr, Home phone, Telefoon thuis`,
  ),
  email: parseHeaders('E-mail, E-mail address, E-mailadres, E-mail 1 - Value, Mail, Mailadres'),
  notes: parseHeaders(
    'Alert notes, Note, Notes, Staff alert, Customer notes, Notities, Opmerkingen, Notitie, Opmerking',
  ),
};

/** These hold the name, unless another column does: they can also hold a client number. */
const FALLBACK_NAME_HEADERS = parseHeaders('Klant, Client');

const KNOWN_HEADERS = new Set([...Object.values(HEADERS_BY_FIELD).flat(), ...FALLBACK_NAME_HEADERS]);

export function countKnownHeaders(cells: readonly string[]): number {
  return cells.filter((cell) => KNOWN_HEADERS.has(normalizeHeader(cell))).length;
}

export function detectColumnMapping(headerCells: readonly string[]): ColumnMapping {
  const headers = headerCells.map(normalizeHeader);
  const findColumns = (names: string[]): number[] =>
    names.flatMap((name) => headers.flatMap((header, columnIndex) => (header === name ? [columnIndex] : [])));

  const firstName = findColumns(HEADERS_BY_FIELD.firstName);
  const middleName = findColumns(HEADERS_BY_FIELD.middleName);
  const lastName = findColumns(HEADERS_BY_FIELD.lastName);
  // "Naam" is the last name beside a first name, and beside a middle name that lacks one.
  const needsSurname = firstName.length > 0 || (middleName.length > 0 && lastName.length === 0);
  const surnameColumns = needsSurname ? findColumns(['naam']) : [];
  const fullName = findColumns(HEADERS_BY_FIELD.fullName);
  const hasNameColumn = [...fullName, ...firstName, ...lastName].length > 0;
  return {
    fullName: hasNameColumn
      ? fullName.filter((columnIndex) => !surnameColumns.includes(columnIndex))
      : findColumns(FALLBACK_NAME_HEADERS),
    firstName,
    middleName,
    lastName: [...lastName, ...surnameColumns],
    phone: findColumns(HEADERS_BY_FIELD.phone),
    email: findColumns(HEADERS_BY_FIELD.email),
    notes: findColumns(HEADERS_BY_FIELD.notes),
  };
}

function parseHeaders(commaSeparatedHeaders: string): string[] {
  return commaSeparatedHeaders.split(',').map(normalizeHeader);
}

function normalizeHeader(header: string): string {
  return normalizeText(header).replace(/[ _.:*-]/g, '');
}
