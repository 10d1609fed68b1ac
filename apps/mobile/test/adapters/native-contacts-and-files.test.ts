import { MAX_FILE_BYTES } from '@salon/domain/import-limits';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { listNativeContacts } from '../../src/adapters/native-contacts';
import { pickNativeFile, shareNativeFile } from '../../src/adapters/native-files';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("prefers a contact's mobile number", async () => {
  const phones = [
    { label: 'thuis', number: '030 1234567' },
    { label: 'mobiel', number: '06 12345678' },
  ];
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: 'Bram Bos', phones, emails: [] }]);

  expect(await listNativeContacts()).toEqual([{ id: '1', name: 'Bram Bos', phone: '06 12345678', email: null }]);
});

test('returns null when the contacts permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await listNativeContacts()).toBeNull();
});

test('returns null when the file picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickNativeFile()).toBeNull();
});

test('deletes the cached copy of a picked file after reading it', async () => {
  const cachedCopy = new File(Paths.cache, 'klanten.csv');
  cachedCopy.write(new Uint8Array([1, 2]));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'klanten.csv', uri: cachedCopy.uri }] });

  const bytes = await (await pickNativeFile()).readBytes();

  expect([...bytes]).toEqual([1, 2]);
  expect(cachedCopy.exists).toBe(false);
});

test('deletes the cached copy of a picked file that is too large to import', async () => {
  const cachedCopy = new File(Paths.cache, 'klanten.csv');
  cachedCopy.write(new Uint8Array(MAX_FILE_BYTES + 1));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'klanten.csv', uri: cachedCopy.uri }] });

  await pickNativeFile();

  expect(cachedCopy.exists).toBe(false);
});

test('shares a file that keeps its byte order mark', async () => {
  await shareNativeFile({ type: 'csv', filename: 'klanten.csv', content: '\ufeffë' });

  const [uri] = shareAsync.mock.calls[0];
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xab]);
});
