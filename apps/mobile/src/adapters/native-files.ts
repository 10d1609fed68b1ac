import { MAX_FILE_BYTES } from '@salon/domain/import-limits';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { PickedFile, SharedFile } from '../dependencies';

const EXPORT_DIRECTORY_NAME = 'exports';
const SHARING_OPTIONS_BY_TYPE: Record<SharedFile['type'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export async function pickNativeFile(): Promise<PickedFile | null> {
  // No type filter: providers report CSV and iCalendar files under many types, and the server checks the content.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const cachedCopy = new File(asset.uri);
  const byteCount = cachedCopy.size;
  // The copy holds personal data, and an import refuses a file of this size without calling `readBytes`.
  if (byteCount > MAX_FILE_BYTES) cachedCopy.delete();
  return {
    name: asset.name,
    byteCount,
    readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
  };
}

export function deleteNativeSharedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export async function shareNativeFile({ type, filename, content }: SharedFile): Promise<void> {
  // The receiving app can read the file after the sheet has closed, so it stays until the next export.
  deleteNativeSharedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();

  const file = new File(directory, filename);
  if (type === 'png') {
    file.write(content, { encoding: 'base64' });
  } else {
    file.write(new TextEncoder().encode(content));
  }
  await shareAsync(file.uri, SHARING_OPTIONS_BY_TYPE[type]);
}
