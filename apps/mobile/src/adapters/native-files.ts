import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { PickedFile, TextFile } from '../dependencies';

const EXPORT_DIRECTORY_NAME = 'exports';

export async function pickNativeFile(): Promise<PickedFile | null> {
  // No type filter: providers report CSV and iCalendar files under many types, and the server checks the content.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const cachedCopy = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
  };
}

export function shareNativeCsvFile(file: TextFile): Promise<void> {
  return shareTextFile(file, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function shareNativeJsonFile(file: TextFile): Promise<void> {
  return shareTextFile(file, { mimeType: 'application/json', UTI: 'public.json' });
}

export function deleteNativeSharedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function shareTextFile({ filename, content }: TextFile, options: SharingOptions): Promise<void> {
  // The receiving app can read the file after the sheet has closed, so it stays until the next export.
  deleteNativeSharedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();

  const file = new File(directory, filename);
  file.write(new TextEncoder().encode(content));
  await shareAsync(file.uri, options);
}
