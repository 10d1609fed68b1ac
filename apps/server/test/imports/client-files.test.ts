import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parseClientFile } from '../../src/features/imports/clients/parse-client-file';
import { parseEmailCell } from '../../src/features/imports/clients/parse-email-cell';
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

function formatCell(value, address) {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value.startsWith('#')) return `<c r="${address}" t="e"><f>Z1</f><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Returns a workbook with one sheet per list of rows, named Blad1, Blad2 and so on. */
function createWorkbook(...sheets) {
  const formatRow = (values, rowNumber) =>
    `<row r="${rowNumber}">${values.map((value, index) => formatCell(value, 'ABCD'[index] + rowNumber)).join('')}</row>`;
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

  const sheetIds = sheets.map((_rows, index) => index + 1);
  const sheetTags = sheetIds.map((id) => `<sheet name="Blad${id}" sheetId="${id}" r:id="r${id}"/>`);
  const relationshipTags = sheetIds.map(
    (id) => `<Relationship Id="r${id}" Type="${relationships}/worksheet" Target="sheet${id}.xml"/>`,
  );

  const entries = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationshipTags.join('')}</Relationships>`),
  };
  for (const [sheetIndex, rows] of sheets.entries()) {
    const rowTags = rows.map((values, index) => formatRow(values, index + 1));
    entries[`xl/sheet${sheetIndex + 1}.xml`] = strToU8(
      `<worksheet><sheetData>${rowTags.join('')}</sheetData></worksheet>`,
    );
  }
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

describe('accented letters', () => {
  test.each([
    ['Renée', 'Ren\x8ee'],
    ['Chloë', 'Chlo\x91'],
    ['Aïcha', 'A\x95cha'],
    ['Müller', 'M\x9fller'],
  ])('warns about %s in Mac OS Roman', async (_name, bytes) => {
    const { warnings } = await parseFile(Buffer.from(`Naam\n${bytes}`, 'latin1'));

    expect(warnings).toMatchObject([{ rowNumber: 2, reason: 'garbled_name' }]);
  });

  test.each(['ChloÃ«', 'Ã–zlem', 'YÄ±lmaz', 'MichaÅ‚', 'Chlo\ufffd'])(
    'warns about %s, which another program decoded wrongly',
    async (name) => {
      expect((await parseFile(`Naam\n${name}`)).warnings).toMatchObject([{ reason: 'garbled_name', value: name }]);
    },
  );

  test.each([
    'Anne van ‘t Hof',
    'Hedy d‘Ancona',
    'Sa‘id',
    'DE BRUŸN',
    'O’Brien',
    'Željko Šarić',
    'MILOŠ',
    'JOÃO',
    'Anna • kleur',
  ])('reads %s without a warning', async (name) =>
    expect(await parseFile(`Naam\n${name}`)).toMatchObject({ clients: [{ name }], warnings: [] }),
  );
});

describe('phone numbers', () => {
  test.each([
    '612345678',
    '31612345678',
    '+31 (0)6-1234 5678',
    '612345678,00',
    '612,345,678',
    '3.16123456780E+10',
    '3,1612345678E+10',
    '="0612345678"',
  ])('recovers %s', (cell) => expect(parsePhoneCell(cell)).toEqual({ value: '+31612345678' }));

  test.each([
    ['3,16123E+10', 'rounded_phone'],
    ['31612300000', 'rounded_phone'],
    ['6.12E+08', 'rounded_phone'],
    ['-612345647', 'invalid_phone'],
    ['31-12-1980', 'invalid_phone'],
    ['onbekend', 'invalid_phone'],
  ])('leaves out %s with the warning %s', (cell, warning) => {
    expect(parsePhoneCell(cell)).toEqual({ value: null, warning });
  });

  test.each(['0612345678 / 0201234567', '06-12345678, 020-1234567', '0612345678 0201234567', '06-12345678 (moeder)'])(
    'takes the first number of %s, with a warning',
    (cell) => expect(parsePhoneCell(cell)).toEqual({ value: '+31612345678', warning: 'partial_value' }),
  );

  test('warns about a number that lacks a digit', () => {
    expect(parsePhoneCell('061234567').warning).toBe('unusual_phone');
  });
});

describe('e-mail addresses', () => {
  test('takes the first of two addresses, with a warning', () => {
    expect(parseEmailCell('a@example.com; b@example.com')).toEqual({
      value: 'a@example.com',
      warning: 'partial_value',
    });
  });

  test('does not take the end of an address that contains a space', () => {
    expect(parseEmailCell('de wit@example.com')).toEqual({ value: null, warning: 'invalid_email' });
  });
});

test('names the sheets of a workbook that it does not read', async () => {
  const file = createWorkbook([['Uitleg']], [['Naam'], ['Anna']], [['Naam'], ['Zoë']]);

  expect(await parseFile(file)).toMatchObject({ clients: [{ name: 'Anna' }], skippedSheetNames: ['Blad1', 'Blad3'] });
});

describe('column mapping', () => {
  test.each([
    ['Naam;Tussenvoegsel;Voornaam', 'Wit;de;Chloë', 'Chloë de Wit'],
    ['Naam;Tussenvoegsel;Achternaam', 'Chloë;de;Wit', 'Chloë de Wit'],
    ['Naam;Achternaam', 'Chloë de Wit;Wit', 'Chloë de Wit'],
    ['Naam;Achternaam', 'Lisa;Li', 'Lisa Li'],
    ['Klant;Voornaam;Achternaam', '1001;Chloë;de Wit', 'Chloë de Wit'],
    ['Klant;Mobiel', 'Chloë de Wit;', 'Chloë de Wit'],
    ['Voorletters;Voorvoegsel;Achternaam', 'C.;de;Wit', 'C. de Wit'],
    ['Naam;Tussenvoegsel', 'Wit;de', 'de Wit'],
  ])('reads the name from the columns %s with the values %s', async (header, line, expectedName) => {
    const { clients } = await parseFile(createTextFile(header, line));

    expect(clients[0].name).toBe(expectedName);
  });

  test('prefers the mobile number, and falls back per row', async () => {
    const { clients } = await parseFile('Naam;Telefoon;Mobiel\nChloë;0301234567;0612345678\nBram;0301234567;');

    expect(clients.map(({ phone }) => phone)).toEqual(['+31612345678', '+31301234567']);
  });

  test('falls back to the next phone column after an invalid value', async () => {
    const { clients } = await parseFile('Naam;Mobiel;Telefoon\nBram;nvt;0301234567');

    expect(clients[0].phone).toBe('+31301234567');
  });

  test('warns about a note in a second notes column', async () => {
    const { warnings } = await parseFile('Name;Note;Staff alert\nBram;kleur 6;allergie');

    expect(warnings).toMatchObject([{ rowNumber: 2, reason: 'extra_notes', value: 'allergie' }]);
  });

  test("takes the first of Google's joined values", async () => {
    const { clients } = await parseFile('First Name,Phone 1 - Value\nChloë,0612345678 ::: 0301234567');

    expect(clients[0].phone).toBe('+31612345678');
  });

  test.each([
    'Chloë;0612345678\nBram;',
    'Chloë;;vast\nBram;0612345678;',
    'Chloë;vast\nBram;',
    'Chloë;0612345678;mobiel;mail\nBram;',
  ])('keeps the first row of %j, which has no header', async (text) => {
    const { clients } = await parseFile(text, { fullName: [0] });

    expect(clients.map(({ name }) => name)).toEqual(['Chloë', 'Bram']);
  });

  test('lists a header without a known word as a skipped row, since it can be a client', async () => {
    const { skippedRows } = await parseFile('Chloë;geen\nBram;0612345678', { fullName: [0] });

    expect(skippedRows).toEqual([{ rowNumber: 1, name: 'Chloë geen', reason: 'heading_or_total' }]);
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
    ['missing_cells', 'tweede regel van een notitie'],
    ['extra_cells', 'Bram;;;kleur 6;met toner'],
  ])('warns about %s', async (reason, line) => {
    expect((await parseFile(createTextFile(LINES[0], line))).warnings).toMatchObject([{ rowNumber: 2, reason }]);
  });

  test.each([
    ['missing_name', ';0612345678;;'],
    ['missing_name', '-----;-----'],
    ['heading_or_total', 'Totaal: 912 klanten'],
    ['heading_or_total', 'Aantal klanten;912;;'],
    ['invalid_name', 'x'.repeat(101)],
    ['unbalanced_quotes', 'Bram;;;"kleur 6\nChloë;;;'],
    ['unbalanced_quotes', 'Bram;;;"\nChloë;;;"'],
    ['unbalanced_quotes', 'Bram;";;\nChloë;";;'],
  ])('skips a row for %s', async (reason, line) => {
    expect((await parseFile(createTextFile(LINES[0], line))).skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });
});

describe.each([
  { format: 'CSV', createFile: (...rows) => createTextFile(...rows.map((cells) => cells.join(';'))) },
  { format: 'XLSX', createFile: (...rows) => createWorkbook(rows) },
])('formula errors in $format', ({ createFile }) => {
  test.each([
    ['Achternaam', '#REF!'],
    ['Telefoon', '#NAME?'],
    ['E-mail', '#N/A'],
    ['Notities', '#N/B'],
  ])('leaves out the %s %s, with a warning', async (header, value) => {
    expect(await parseFile(createFile(['Voornaam', header], ['Chloë', value]))).toMatchObject({
      clients: [{ name: 'Chloë', phone: null, email: null, notes: '' }],
      warnings: [{ rowNumber: 2, reason: 'formula_error', value }],
    });
  });

  test('skips a row whose name is an error', async () => {
    const { skippedRows } = await parseFile(createFile(['Naam', 'Telefoon'], ['#N/A', '#N/A']));

    expect(skippedRows).toMatchObject([{ rowNumber: 2, reason: 'missing_name' }]);
  });

  test('ignores an error in an unmapped column', async () => {
    expect((await parseFile(createFile(['Naam', 'Omzet'], ['Chloë', '#DIV/0!']))).warnings).toEqual([]);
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
