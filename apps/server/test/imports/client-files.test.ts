import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parseClientFile } from '../../src/features/imports/clients/parse-client-file';
import { parsePhoneCell } from '../../src/features/imports/clients/parse-phone-cell';
import { createTextFile } from '../support/import-files';

const LINES = ['Naam;Telefoon;E-mail;Notities', 'Chloë de Wit;0612345678;chloe@example.com;€ 5 korting', 'Bram Bos;;;'];
const TEXT = LINES.join('\n');
const EXPECTED_CLIENTS = [
  { name: 'Chloë de Wit', phone: '+31612345678', email: 'chloe@example.com', notes: '€ 5 korting' },
  { name: 'Bram Bos', phone: null, email: null, notes: '' },
];

function parseFile(file, mapping = {}) {
  return parseClientFile({ file: Buffer.from(file), mapping });
}

function createWorkbook(rows) {
  const formatCell = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const formatRow = (values, rowNumber) =>
    `<row r="${rowNumber}">${values.map((value, index) => formatCell(value, 'ABCD'[index] + rowNumber)).join('')}</row>`;
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

  const entries = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="Klanten" sheetId="1" r:id="r1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="r1" Type="${relationships}/worksheet" Target="sheet.xml"/></Relationships>`,
    ),
    'xl/sheet.xml': strToU8(
      `<worksheet><sheetData>${rows.map((values, index) => formatRow(values, index + 1)).join('')}</sheetData></worksheet>`,
    ),
  };
  return zipSync(entries, { level: 0 });
}

test.each([
  ['semicolons', TEXT],
  ['commas', TEXT.replaceAll(';', ',')],
  ['tabs in UTF-16', Buffer.from(`\ufeff${TEXT.replaceAll(';', '\t')}`, 'utf16le')],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
  ['decomposed accents', TEXT.normalize('NFD')],
  ['a stray control character', TEXT.replace('Bram', 'Bram\0')],
  ['mixed line endings', `${LINES[0]}\r\n${LINES[1]}\r${LINES[2]}\n`],
  ['upper-case headers', TEXT.replace(LINES[0], LINES[0].toUpperCase())],
  ['empty rows', `\n${LINES.join('\n;;;\n\n')}\n\n`],
  ['a title above the header', `Klanten, Knip Studio, juni\n\n${TEXT}`],
  ["Excel's separator line", `sep=;\n${TEXT}`],
  ['a repeated header', [LINES[0], LINES[1], LINES[0], LINES[2]].join('\n')],
  ['XLSX', createWorkbook(LINES.map((line) => line.split(';')))],
])('reads the same clients from a file with %s', async (_description, file) => {
  expect(await parseFile(file)).toMatchObject({ clients: EXPECTED_CLIENTS, warnings: [], skippedRows: [] });
});

describe('phone numbers', () => {
  test.each(['612345678', '31612345678', '+31 (0)6-1234 5678', '612345678,00', '3,1612345678E+10', '="0612345678"'])(
    'recovers %s',
    (cell) => expect(parsePhoneCell(cell)).toEqual({ phone: '+31612345678' }),
  );

  test.each([
    ['3,16123E+10', 'rounded_phone'],
    ['6.12E+08', 'rounded_phone'],
    ['-612345647', 'invalid_phone'],
    ['onbekend', 'invalid_phone'],
  ])('leaves out %s with the warning %s', (cell, warning) => {
    expect(parsePhoneCell(cell)).toEqual({ phone: null, warning });
  });

  test('warns about a number that lacks a digit', () => {
    expect(parsePhoneCell('061234567').warning).toBe('unusual_phone');
  });
});

describe('column mapping', () => {
  test('reads "Naam" beside a first name as the last name', async () => {
    const { clients } = await parseFile('Naam;Tussenvoegsel;Voornaam\nWit;de;Chloë');

    expect(clients[0].name).toBe('Chloë de Wit');
  });

  test('prefers the mobile number, and falls back per row', async () => {
    const { clients } = await parseFile('Naam;Telefoon;Mobiel\nChloë;0301234567;0612345678\nBram;0301234567;');

    expect(clients.map(({ phone }) => phone)).toEqual(['+31612345678', '+31301234567']);
  });

  test("takes the first of Google's joined values", async () => {
    const { clients } = await parseFile('First Name,Phone 1 - Value\nChloë,0612345678 ::: 0301234567');

    expect(clients[0].phone).toBe('+31612345678');
  });

  test('keeps the first row of a file without a header', async () => {
    const { clients } = await parseFile('Chloë;0612345678\nBram;', { fullName: [0], phone: [1] });

    expect(clients.map(({ name }) => name)).toEqual(['Chloë', 'Bram']);
  });

  test('refuses a column that the file does not have', async () => {
    await expect(parseFile(TEXT, { phone: [4] })).rejects.toThrow('phone must be column indexes below 4');
  });
});

describe('row problems', () => {
  test('numbers rows as a spreadsheet does, after a title, empty rows and multi-line notes', async () => {
    const file = createTextFile('Klanten', '', LINES[0], 'Chloë;;;"regel 1\r\nregel 2"', '', 'Bram;;bram@;');

    expect(await parseFile(file)).toMatchObject({
      clients: [{ notes: 'regel 1\nregel 2' }, { email: null }],
      warnings: [{ rowNumber: 6, name: 'Bram', reason: 'invalid_email', value: 'bram@' }],
    });
  });

  test('numbers the rows of a workbook from its first row', async () => {
    const { warnings } = await parseFile(createWorkbook([[], ['Naam', 'Mobiel'], [], ['Bram', 1234]]));

    expect(warnings).toMatchObject([{ rowNumber: 4, reason: 'invalid_phone' }]);
  });

  test.each([
    ['truncated_notes', `Bram;;;${'x'.repeat(2001)}`],
    ['extra_cells', 'Bram;;;kleur 6;met toner'],
  ])('warns about %s', async (reason, line) => {
    expect((await parseFile(createTextFile(LINES[0], line))).warnings).toMatchObject([{ rowNumber: 2, reason }]);
  });

  test.each([
    ['missing_name', ';0612345678;;'],
    ['missing_name', '-----;-----'],
    ['invalid_name', 'x'.repeat(101)],
    ['unbalanced_quotes', 'Bram;;;"kleur 6\nChloë;;;'],
  ])('skips a row for %s', async (reason, line) => {
    expect((await parseFile(createTextFile(LINES[0], line))).skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', ''],
    ['a PDF', '%PDF-1.7\n'],
    ['an image', [0x89, 0x50, 0x4e, 0x47, 0, 0]],
    ['a calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
    ['another ZIP archive', zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ])('refuses %s', async (_description, file) => {
    await expect(parseFile(file)).rejects.toMatchObject({ code: 'invalid_client_file' });
  });

  test('accepts 50,000 rows', async () => {
    expect((await parseFile(`Naam\n${'Bram\n'.repeat(50_000)}`)).clients).toHaveLength(50_000);
  });

  test('refuses 50,001 rows', async () => {
    await expect(parseFile(`Naam\n${'Bram\n'.repeat(50_001)}`)).rejects.toThrow('limit of 50000 rows');
  });

  test('refuses a workbook that declares more than 100 MB, without inflating it', async () => {
    const file = Buffer.from(createWorkbook([['Naam']]));
    const sizeOffset = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(100_000_001, sizeOffset);

    await expect(parseFile(file)).rejects.toThrow('limit of 100000000 decompressed bytes');
  });
});
